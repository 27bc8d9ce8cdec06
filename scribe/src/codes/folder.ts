import { join, resolve } from 'node:path';
import envPaths from 'env-paths';

/** Where imported code tables are kept. They hold no patient data. */
export function codesFolder(env = process.env): string {
  const { data } = envPaths('chartwren', { suffix: 'codes' });
  return resolve(env.CHARTWREN_CODES_DIR || data);
}

export function tablesFile(folder: string): string {
  return join(folder, 'tables.sqlite');
}
