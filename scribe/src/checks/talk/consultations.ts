import { findDrugs } from '../../drugs/lexicon';
import type { Line } from '../../findings/finding';
import { OF_ANOTHER } from '../people';
import { CONDITIONS, SYMPTOMS, termsIn } from '../terms';
import { linesIn, only, textIn, turnOf } from './passage';
import { isOwnAffair } from './whose';

const SENDS_ELSEWHERE =
  /\b(?:your own (?:\w+ )?(?:doctor|physician|provider|PCP|GP|appointment|visit)|(?:call|see) your \w+ologist|(?:appointment|visit) for yourself|separate (?:appointment|visit)|(?:not|\w+n't) (?:my patient|your (?:visit|appointment)))\b/i;
const TURNS_BACK =
  /\b(?:back to|as for|now,? (?:for|you)|anyway|where were we)\b|^now\b/i;

export function ailmentsIn(text: string, ...groups: string[]) {
  return [
    ...findDrugs(text),
    ...termsIn(text, ...groups).map(({ term, start, end }) => ({
      name: term.name,
      start,
      end,
    })),
  ];
}

/** The clinician sends a companion elsewhere with a trouble of their own. */
export function advisesCompanion(lines: Line[], index: number): boolean {
  if (lines[index]?.role !== 'clinician') return false;
  const reply = turnOf(lines, index);
  if (
    lines[reply.first - 1]?.role !== 'other' ||
    !SENDS_ELSEWHERE.test(textIn(lines, reply))
  )
    return false;
  const turn = turnOf(lines, reply.first - 1);
  const own = linesIn(lines, turn).find(([, { text }]) =>
    ailmentsIn(text, ...CONDITIONS, ...SYMPTOMS, 'site').some(
      ({ start }) =>
        isOwnAffair(text.slice(0, start)) &&
        !/\b(?:the|about) $/i.test(text.slice(0, start)),
    ),
  );
  if (!own || OF_ANOTHER.test(textIn(lines, { ...turn, first: own[0] })))
    return false;
  const soFar = linesIn(lines, { ...reply, last: index });
  if (
    soFar.some(([, it]) => OF_ANOTHER.test(it.text) || TURNS_BACK.test(it.text))
  )
    return false;
  const text = textIn(lines, only(index));
  if (SENDS_ELSEWHERE.test(text)) return true;
  const theirs = ailmentsIn(textIn(lines, turn), ...CONDITIONS).map(
    ({ name }) => name,
  );
  const named = ailmentsIn(text, ...CONDITIONS).map(({ name }) => name);
  return named.length > 0
    ? named.every((name) => theirs.includes(name))
    : /^they\b|\bon your own\b/i.test(text);
}
