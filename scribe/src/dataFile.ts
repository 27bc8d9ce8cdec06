import { fileURLToPath } from 'node:url';

/** `data/` lies beside `src/` in a checkout, and beside `bin/` in `dist/`. */
export function dataFile(path: string): string {
  return fileURLToPath(new URL(`../data/${path}`, import.meta.url));
}
