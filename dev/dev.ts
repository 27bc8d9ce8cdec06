import { readSettings } from '@chartwren/server/settings';
import envPaths from 'env-paths';
import { join, resolve } from 'node:path';
import { readBundles } from './emr/bundles';
import { EMR_LOGINS, PRACTICE_ID } from './emr/logins';
import { startEmr } from './emr/standIn';

// Runs the server beside the EMR stand-in. Arguments name FHIR bundles to load.

const EMR_PORT = 4402;
const USUAL_PORT = 4400;

const { port, publicUrl } = readSettings();
const emr = await startEmr(port === USUAL_PORT ? EMR_PORT : 0);
emr.register(publicUrl ?? `http://127.0.0.1:${port}`);

for (const path of process.argv.slice(2)) {
  const bundles = readBundles(resolve(process.env.INIT_CWD ?? '.', path));
  for (const bundle of bundles) {
    for (const { name } of await emr.load(bundle)) {
      console.error(`Loaded a chart: search for ${name?.[0]?.family}`);
    }
  }
}

console.error(
  [
    `The EMR stand-in is at ${emr.baseUrl}`,
    `In Settings, connect with practice ID ${PRACTICE_ID}, then sign in as:`,
    ...Object.entries(EMR_LOGINS).map(
      ([role, { email, password }]) => `  ${email} / ${password} (${role})`,
    ),
    '',
  ].join('\n'),
);

// Invented patients stay out of the data that `npm start` uses.
const folders = envPaths('chartwren-dev', { suffix: '' });
process.env.CHARTWREN_DATA_DIR ??= join(folders.data, 'records');
process.env.CHARTWREN_KEY_FILE ??= join(folders.config, 'master.key');
Object.assign(process.env, emr.env);

await import('./start');
await emr.stop();
