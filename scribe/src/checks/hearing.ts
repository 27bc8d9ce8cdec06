import type { Utterance } from '@chartwren/core';
import { findDrugs } from '../drugs/lexicon';
import type { Line } from '../findings/finding';
import { readDrugActions } from '../note/reading/drugActions';
import type { Claim } from './claim';
import { linesIn } from './talk/passage';
import { findTerms, otherWords } from './terms';
import { spliced } from './words';

const SHORTEST_DOUBTED = 5;
const EVERYDAY_REMEDY =
  /(?:s|tion|ing|cream|ointment|gel|spray|inhaler|patch|oxygen|water|fiber|honey|tea|oil|saline|ice|heat|something)$/i;

function unknownDrug(claim: Claim): string | undefined {
  if (claim.kind !== 'medication' && claim.kind !== 'plan') return undefined;
  return readDrugActions([{ ...claim, evidence: [0] }]).find(
    ({ drug, name }) =>
      !drug &&
      /^\p{L}+$/u.test(name) &&
      !EVERYDAY_REMEDY.test(name) &&
      findTerms(name).length === 0,
  )?.name;
}

/** Marks a drug name that is none we know, and flags words that were barely heard. */
export function withHearingDoubts(
  claim: Claim,
  lines: Line[],
  utterances: Utterance[],
): Claim {
  const cited = linesIn(lines, claim).flatMap(
    ([, line]) => utterances[line.utterance] ?? [],
  );
  // A typed transcript was not misheard.
  if (cited.every(({ end }) => end === 0)) return claim;
  const name = unknownDrug(claim);
  if (name)
    return {
      ...claim,
      doubt:
        claim.doubt ?? `"${name}" is not a known drug, and may be misheard.`,
    };
  const unsure = cited
    .flatMap((it) => it.unsure ?? [])
    .map((word) => word.toLowerCase());
  const text = otherWords(claim.text).reduceRight((written, word) => {
    const heard = written.slice(word.start, word.end);
    const isDoubted =
      heard.length >= SHORTEST_DOUBTED &&
      unsure.includes(heard.toLowerCase()) &&
      findDrugs(heard).length === 0;
    return isDoubted ? spliced(written, word, `${heard} [unclear]`) : written;
  }, claim.text);
  return { ...claim, text };
}
