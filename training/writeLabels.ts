// Prints the labels that a folder's reviews give, for a file in corpus/labels.
//   node --import tsx training/writeLabels.ts SHEETS_FOLDER

import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { labelsOf } from './reviews';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder of reviewed sheets.');

const read = (name: string) => readFileSync(join(folder, name), 'utf8');
for (const name of readdirSync(folder).sort()) {
  if (!name.endsWith('.review')) continue;
  const id = basename(name, '.review');
  const labels = labelsOf(read(`${id}.txt`), read(name));
  console.log([`## ${id}`, ...labels, ''].join('\n'));
}
