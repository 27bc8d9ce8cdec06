// Fits the weights that foretell a reviewer's verdict on the writer's findings.
//   node --import tsx training/fitVerdicts.ts SHEETS_FOLDER

import { faultsOf } from '@chartwren/scribe/checks/faults';
import { signsOf } from '@chartwren/scribe/checks/risk/signs';
import {
  byVerdict,
  likelyVerdicts,
  VERDICTS,
  WEIGHTS_FILE,
  type ByVerdict,
} from '@chartwren/scribe/checks/risk/verdicts';
import { writtenVisits } from './labelledVisits';
import { writeTable } from './writeTable';

const PASSES = 150;
const RATE = 0.02;
/** Pulls each weight toward 0 as much as this many findings could move it. */
const SHRINK = 2;

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder of reviewed sheets.');

const reviewed = writtenVisits(folder).flatMap(
  ({ lines, findings, mistakes }) =>
    [...findings, ...mistakes]
      .sort((a, b) => a.last - b.last)
      .flatMap((label) => {
        if (!label.chances) return [];
        // The product never shows this sign: it asks what is left once the checks have had their say.
        const caught = {
          'fails a check': Number(faultsOf(label, lines).length > 0),
        };
        return {
          judged: label.judged,
          signs: { ...signsOf(label, label.chances, lines), ...caught },
        };
      }),
);

const weights = new Map<string, ByVerdict>();
for (let pass = 0; pass < PASSES; pass++) {
  const rate = RATE * (1 - pass / PASSES);
  for (const { judged, signs } of reviewed) {
    const chances = likelyVerdicts(signs, weights);
    for (const [sign, value] of Object.entries(signs)) {
      const own = weights.get(sign) ?? byVerdict(() => 0);
      for (const verdict of VERDICTS)
        own[verdict] +=
          rate * value * (Number(verdict === judged) - chances[verdict]);
      weights.set(sign, own);
    }
  }
  for (const [sign, own] of weights)
    weights.set(
      sign,
      byVerdict((verdict) => own[verdict] * (1 - rate * SHRINK)),
    );
}

await writeTable(
  WEIGHTS_FILE,
  `Made by training/fitVerdicts.ts from ${reviewed.length} findings: a sign, and its weight for ${VERDICTS.join(', ')}.`,
  [...weights].map(([sign, own]) =>
    [sign, ...VERDICTS.map((verdict) => own[verdict].toFixed(3))].join('\t'),
  ),
);
