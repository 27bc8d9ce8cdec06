import type { Utterance } from '@chartwren/core';
import { findDrugs } from '../drugs/lexicon';
import type { Line } from '../findings/finding';
import { namesProblem } from '../findings/format';
import { toDigits } from '../text/numbers';
import { spliced } from '../text/words';
import { drugActionsOf, type Claim } from './claim';
import { findSides } from './sides';
import { linesIn } from './talk/passage';
import { findTerms, otherWords } from './terms';

const SHORTEST_DOUBTED = 5;
const EVERYDAY_REMEDY =
  /(?:s|tion|ing|cream|ointment|gel|spray|inhaler|patch|oxygen|water|fiber|honey|tea|oil|saline|ice|heat|something)$/i;

function unknownDrug(claim: Claim): string | undefined {
  if (claim.kind !== 'medication' && claim.kind !== 'plan') return undefined;
  return drugActionsOf(claim).find(
    ({ drug, name }) =>
      !drug &&
      /^\p{L}+$/u.test(name) &&
      !EVERYDAY_REMEDY.test(name) &&
      findTerms(name).length === 0,
  )?.name;
}

/** A drug, dose, side or diagnosis that may have been misheard. */
function weightyDoubt(
  claim: Claim,
  unsure: string[],
  lines: Line[],
): string | null {
  const name = namesProblem(claim.kind) ? (claim.problem ?? '') : '';
  const drugs = findDrugs(claim.text).map(({ spoken }) => spoken);
  const doses = drugs.length > 0 ? (claim.text.match(/\d+/g) ?? []) : [];
  const sides = findSides(claim.text).map(({ side }) => side);
  const weighty = [
    ...drugs,
    ...doses,
    ...sides,
    ...(name.match(/\p{L}{4,}/gu) ?? []),
  ];
  const word = weighty.find((it) =>
    unsure.some((heard) => toDigits(heard) === it.toLowerCase()),
  );
  if (word) return `"${word}" was hard to hear.`;
  const [said, prefix, root] = /\b(hyper|hypo)(\p{L}+)/iu.exec(name) ?? [];
  const opposite = `${prefix?.toLowerCase() === 'hypo' ? 'hyper' : 'hypo'}${root}`;
  const isConfusable =
    said && lines.some(({ text }) => text.toLowerCase().includes(opposite));
  return isConfusable
    ? `Both "${said.toLowerCase()}" and "${opposite}" were heard.`
    : null;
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
  const doubt = claim.doubt ?? weightyDoubt(claim, unsure, lines);
  const text = otherWords(claim.text).reduceRight((written, word) => {
    const heard = written.slice(word.start, word.end);
    const isDoubted =
      heard.length >= SHORTEST_DOUBTED &&
      unsure.includes(heard.toLowerCase()) &&
      findDrugs(heard).length === 0;
    return isDoubted ? spliced(written, word, `${heard} [unclear]`) : written;
  }, claim.text);
  return { ...claim, text, doubt };
}
