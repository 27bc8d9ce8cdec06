import { findDrugs } from '../../drugs/lexicon';
import type { Line } from '../../findings/finding';
import { OF_ANOTHER } from '../people';
import { CONDITIONS, SYMPTOMS, termsIn } from '../terms';
import { linesIn, only, textIn, turnOf } from './passage';
import { isOwnAffair } from './whose';

const SENDS_ELSEWHERE =
  /\b(?:(?<!on )your own|(?:call|see|ask|tell|with|to) your (?:\w+ )?(?:doctor|physician|provider|PCP|GP|dentist|surgeon|\w+(?:ologist|iatrist))|(?:appointment|visit) for yourself|separate (?:appointment|visit)|not my patient|n't my patient|else's (?:visit|appointment)|not your (?:visit|appointment))\b/i;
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
  const asked = textIn(lines, turn);
  const own = linesIn(lines, turn).find(([, { text }]) =>
    ailmentsIn(text, ...CONDITIONS, ...SYMPTOMS, 'site').some(({ start }) =>
      isOwnAffair(text.slice(0, start)),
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
  const theirs = ailmentsIn(asked, ...CONDITIONS).map(({ name }) => name);
  const named = ailmentsIn(text, ...CONDITIONS).map(({ name }) => name);
  if (named.some((name) => !theirs.includes(name))) return false;
  const [sentAt] =
    linesIn(lines, reply).find(([, it]) => SENDS_ELSEWHERE.test(it.text)) ?? [];
  // After the sending away, only what "they" will do is still for the companion.
  return sentAt === undefined
    ? findDrugs(text).length > 0 && asked.endsWith('?') && !/\bgiv/i.test(asked)
    : index === sentAt - 1 || named.length > 0 || /^they\b/i.test(text);
}
