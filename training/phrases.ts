// Writes the table from which the writer guesses its next tokens.
//   node --import tsx training/phrases.ts DATA_FOLDER

import { writeFile } from 'node:fs/promises';
import { dataFile } from '@chartwren/scribe/dataFile';
import { targetText } from '@chartwren/scribe/findings/format';
import { phraseKeys } from '@chartwren/scribe/findings/guessing';
import { loadVocabulary } from '@chartwren/scribe/findings/network';
import { prepareModel } from '@chartwren/scribe/models/prepareModels';
import { MODELS } from '@chartwren/scribe/models/specs';
import { isHeldOut, publicVisits, writtenVisits } from './labelledVisits';

const LEAST_COUNT = 4;
const LEAST_CHANCE = 0.25;

const [dataFolder] = process.argv.slice(2);
if (!dataFolder) throw new Error('Name the data folder.');

const { split } = await loadVocabulary(await prepareModel(MODELS.writer));
const findings = [...writtenVisits(), ...publicVisits(dataFolder)]
  .filter((visit) => !isHeldOut(visit))
  .flatMap((visit) => visit.findings);

const successors = new Map<string, Map<string, number>>();
for (const finding of findings) {
  // Without the two marks and the end token.
  const pieces = split(targetText([finding], finding.problem)).slice(2, -1);
  pieces.slice(1).forEach((piece, index) => {
    for (const key of new Set(phraseKeys(pieces.slice(0, index + 1)))) {
      const counts = successors.get(key) ?? new Map<string, number>();
      successors.set(key, counts.set(piece, (counts.get(piece) ?? 0) + 1));
    }
  });
}

const rows = [...successors].flatMap(([key, counts]) => {
  const [piece, count] = [...counts].reduce((a, b) => (b[1] > a[1] ? b : a));
  const chance = count / [...counts.values()].reduce((a, b) => a + b, 1);
  const isUsual = count >= LEAST_COUNT && chance >= LEAST_CHANCE;
  return isUsual ? [`${key}\t${piece}\t${chance.toFixed(2)}`] : [];
});
const title = '# Made by training/phrases.ts: tokens, what follows, how often.';
await writeFile(
  dataFile('writer/phrases.tsv'),
  [title, ...rows.sort(), ''].join('\n'),
);
