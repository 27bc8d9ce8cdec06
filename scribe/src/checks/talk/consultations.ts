import { findDrugs } from '../../drugs/lexicon';
import type { Line } from '../../findings/finding';
import { OF_ANOTHER } from '../people';
import { CONDITIONS, SYMPTOMS, termsIn } from '../terms';
import { linesIn, textIn, turnOf } from './passage';
import { isOwnAffair } from './whose';

const SENDS_ELSEWHERE =
  /\b(?:your own|(?:call|see|ask|tell|with|to) your (?:\w+ )?(?:doctor|physician|provider|PCP|GP|dentist|surgeon|\w+(?:ologist|iatrist))|(?:appointment|visit) for yourself|separate (?:appointment|visit)|not my patient|n't my patient|else's (?:visit|appointment)|not your (?:visit|appointment))\b/i;
const TURNS_BACK =
  /\b(?:back to|as for|now,? (?:for|you)|anyway|where were we)\b|^now\b/i;

function ailmentsIn(text: string, ...groups: string[]) {
  return [
    ...findDrugs(text),
    ...termsIn(text, ...groups).map(({ term, start }) => ({ ...term, start })),
  ];
}

/** The clinician's answer to a companion who brought up a trouble of their own. */
export function advisesCompanion(lines: Line[], index: number): boolean {
  if (lines[index]?.role !== 'clinician') return false;
  const reply = turnOf(lines, index);
  if (lines[reply.first - 1]?.role !== 'other') return false;
  const turn = turnOf(lines, reply.first - 1);
  const [asked, answer] = [textIn(lines, turn), textIn(lines, reply)];
  const own = linesIn(lines, turn).find(([, { text }]) =>
    ailmentsIn(text, ...CONDITIONS, ...SYMPTOMS, 'site').some(({ start }) =>
      isOwnAffair(text.slice(0, start)),
    ),
  );
  if (!own || OF_ANOTHER.test(textIn(lines, { ...turn, first: own[0] })))
    return false;
  const theirs = ailmentsIn(asked, ...CONDITIONS).map(({ name }) => name);
  const soFar = textIn(lines, { ...reply, last: index });
  const named = ailmentsIn(soFar, ...CONDITIONS).map(({ name }) => name);
  if (
    OF_ANOTHER.test(soFar) ||
    soFar.split('\n').some((it) => TURNS_BACK.test(it))
  )
    return false;
  const isSentAway = SENDS_ELSEWHERE.test(
    textIn(lines, { first: index, last: reply.last }),
  );
  const keepsToIt =
    named.every((name) => theirs.includes(name)) &&
    !/\b(?:see you|come back|follow[- ]up|recheck)\b/i.test(soFar);
  return (
    isSentAway ||
    (keepsToIt &&
      (SENDS_ELSEWHERE.test(answer) ||
        (asked.endsWith('?') &&
          !/\bgiv/i.test(asked) &&
          findDrugs(lines[index].text).length > 0)))
  );
}
