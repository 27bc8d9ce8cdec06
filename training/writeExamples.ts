// Writes the examples that train.py reads. The same corpus gives the same files.
//   node --import tsx training/writeExamples.ts DATA_FOLDER RUN_FOLDER [PASSES] [GROUP...]

import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { examplesOf, trainingPass } from './examples';
import { visitsLabelledApart, writtenVisits } from './labelledVisits';

const [dataFolder, runFolder, passes = '3', ...groups] = process.argv.slice(2);
if (!dataFolder || !runFolder)
  throw new Error('Name the data folder and a folder for the run.');

let draws = 0;
const random = () =>
  createHash('sha256').update(String(draws++)).digest().readUInt32LE() /
  2 ** 32;

const visits = [...writtenVisits(), ...visitsLabelledApart(dataFolder)];
const learned = visits.filter(
  ({ isHeldOut, group }) =>
    !isHeldOut && (groups.length === 0 || groups.includes(group)),
);
const files = {
  'train.jsonl': Array.from({ length: Number(passes) }, () =>
    trainingPass(learned, random),
  ).flat(),
  'held-out.jsonl': visits
    .filter(({ isHeldOut }) => isHeldOut)
    .flatMap((visit) => examplesOf(visit)),
};

await mkdir(runFolder, { recursive: true });
for (const [name, examples] of Object.entries(files)) {
  const rows = examples.map((example) => `${JSON.stringify(example)}\n`);
  await writeFile(join(runFolder, name), rows.join(''));
  console.log(`${name}: ${rows.length} examples`);
}
