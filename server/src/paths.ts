import { fileURLToPath } from 'node:url';

const fromSource = import.meta.url.endsWith('.ts');

/** Relative to `server/src/` in a checkout, and to `dist/bin/` once built. */
const locate = (source: string, built: string): string =>
  fileURLToPath(new URL(fromSource ? source : built, import.meta.url));

export const MIGRATIONS_FOLDER = locate('../migrations', '../migrations');

export const WEB_APP_FOLDER = locate('../../dist/web', '../web');

/** What `fork` needs to start the child process that runs the models. */
export const MODEL_PROCESS = {
  file: locate('work/modelProcess.ts', 'modelProcess.js'),
  execArgv: fromSource ? ['--import', 'tsx'] : [],
};
