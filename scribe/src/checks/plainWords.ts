import { lazy, readTable } from '../tables';
import { stemsOf } from '../text/words';

/** The rows of a one-column table under `data/note/`. */
export function tableRows(name: string): string[] {
  return readTable(`note/${name}`, ['row']).map(({ row }) => row);
}

const plainStems = lazy(
  () => new Set(stemsOf(tableRows('plainWords.txt').join(' '))),
);

export function isPlain(stem: string): boolean {
  return plainStems().has(stem);
}
