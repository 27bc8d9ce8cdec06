import { findDrugs } from '../drugs/lexicon';
import { readDosing } from '../note/reading/dosing';
import type { Claim } from './claim';

const UNNAMED =
  /\b(?:the|that|this) (?:[\w-]+ ){0,2}(?:medication|medicine|pill|one)s?\b/;
const DURATION = /\bfor (?:about )?\d+ (?:day|week|month)s?\b/;

/** "Start the medication for 7 days" changes one part of an order given before. */
function named(claim: Claim, before: Claim[]): Claim {
  const { kind, corrects } = claim;
  const text = claim.text.replace(
    /^Start ((?:about )?\d+ \w+) of (the medication)\./,
    'Start $2 for $1.',
  );
  const goesOn =
    text.startsWith('Start the medication') &&
    before.at(-1)?.text.startsWith('Start');
  const isAboutEarlier =
    corrects || goesOn || /^(?:Declined|Do not start)/.test(text);
  if (!isAboutEarlier || !UNNAMED.test(text) || findDrugs(text).length > 0)
    return claim;
  const candidates = before
    .slice(goesOn && !corrects ? -1 : 0)
    .filter(
      (it) =>
        it.kind === kind &&
        /^(?:Start|Increase|Decrease|Takes)\b/.test(it.text) &&
        findDrugs(it.text).length === 1,
    );
  const meant = candidates.at(-1);
  const [drug] = findDrugs(meant?.text ?? '');
  if (!meant || !drug) return claim;
  if (candidates.length > 1)
    return { ...claim, doubt: 'It is not clear which drug this changes.' };
  if (!/^(?:Start|Takes|Increase|Decrease)/.test(text))
    return { ...claim, text: text.replace(UNNAMED, drug.spoken) };
  const parts = (words: string) => {
    const { dose, frequency } = readDosing(words);
    return [dose, frequency, DURATION.exec(words)?.[0]];
  };
  const old = parts(meant.text.slice(drug.end));
  const merged = parts(text.split(UNNAMED)[1] ?? '').reduce<string>(
    (order, part, at) => {
      if (!part) return order;
      return old[at]
        ? order.replace(old[at], part)
        : order.replace(/\.$/, ` ${part}.`);
    },
    meant.text,
  );
  return { ...claim, text: merged, first: meant.first, corrects: true };
}

export function withDrugsNamed(claims: Claim[]): Claim[] {
  return claims.map((claim, at) => named(claim, claims.slice(0, at)));
}
