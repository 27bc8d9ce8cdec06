import type { Word } from '../../text/words';
import { contextAt, FIGURE_OF_SPEECH } from '../context';
import { NEGATIVE } from '../talk/answers';
import { asCharted } from '../talk/ownWords';
import { around, lineTerms, lineWords, only, textIn } from '../talk/passage';
import { stancesOn } from '../talk/stance';
import { whose } from '../talk/whose';
import { termsOfGroup, type Term } from '../terms';
import { isCovered, recovered, type Heard, type Recovery } from './recovered';

const CUE_SPREAD = 7;
const ORGAN_TROUBLE =
  /\b(?:stage \d|failing|failure|dialysis|transplant|shot\b|\d+%|weak|bad|scarr|damage)/i;
const ORGANS: Record<string, RegExp> = {
  kidney: /kidney|renal|CKD/i,
  liver: /liver|hepat|cirrho/i,
};

/** The first and last word of a cue, if all its words lie close together. */
function placeOf(cue: string[], words: Word[]): [Word, Word] | undefined {
  const places = cue.map((stem) =>
    words.findIndex((word) => word.stem === stem),
  );
  const [from, to] = [Math.min(...places), Math.max(...places)];
  const [first, last] = [words[from], words[to]];
  return first && last && to - from <= CUE_SPREAD ? [first, last] : undefined;
}

function isOwnedTo(
  { lines, index, text }: Heard,
  term: Term,
  cue: string[],
  [first, last]: [Word, Word],
): boolean {
  const { negated, conditional, asked } = contextAt(text, last.start, last.end);
  if (conditional || asked || whose(lines, index, first.start, last.end))
    return false;
  // "Can't feel" and "without trying" are the complaint, not its denial.
  if (
    cue.includes('without') ||
    /\bcan(?:'t|not) (?:really )?$/i.test(text.slice(0, first.start))
  )
    return true;
  return (
    !negated &&
    !NEGATIVE.test(text.slice(first.start, last.end)) &&
    !stancesOn(term, lines, around(only(index), 2, 0)).has('absent')
  );
}

/** A red flag is charted in the patient's words, even if nobody took it up. */
export const recoverRedFlags: Recovery = (heard) => {
  const { lines, index, text, byClinician } = heard;
  const line = lines[index];
  if (byClinician || !line || FIGURE_OF_SPEECH.test(text)) return [];
  const flags = termsOfGroup('red flag').filter((term) =>
    term.cues.some((cue) => {
      const place = placeOf(cue, lineWords(line));
      return place && isOwnedTo(heard, term, cue, place);
    }),
  );
  if (flags.length === 0) return [];
  // An earlier denial, a warning or a doubtful sentence does not say that it happened.
  const claims = heard.claims.filter(
    ({ kind, last, doubt }) =>
      !doubt && kind !== 'plan' && (kind !== 'negative' || last >= index - 1),
  );
  const flag = flags.find((term) => !isCovered({ claims, index }, term));
  if (!flag) return [];
  const subject =
    line.role === 'other' ? /\b(?:s?he|his|her)\b/i : /\b(?:i|my|me|myself)\b/i;
  const quoted = asCharted(text, false);
  // "I fainted." is too short to quote, and as plain as can be.
  const isTerse = /^I \w+ed(?: (?:\w*day|once|twice|again))?\.$/.test(text);
  return [
    recovered(
      'story',
      quoted ?? `Reports ${flag.name}.`,
      only(index),
      subject.test(text) && (quoted !== undefined || isTerse),
    ),
  ];
};

/** "The kidney doctor says stage 4": a failing organ, told in no set words. */
export const recoverOrganTrouble: Recovery = ({
  lines,
  index,
  text,
  claims,
  byClinician,
}) => {
  const line = lines[index];
  const organ = line && lineTerms(line).find(({ term }) => term.name in ORGANS);
  if (!organ || byClinician || whose(lines, index, organ.start, organ.end))
    return [];
  if (line.role === 'patient' && /^s?he\b/i.test(text)) return [];
  if (
    claims.some((claim) =>
      ORGANS[organ.term.name]?.test(`${claim.problem} ${claim.text}`),
    )
  )
    return [];
  const goesOn =
    !ORGAN_TROUBLE.test(text) && lines[index + 1]?.role === line.role;
  const span = around(only(index), 0, Number(goesOn));
  const words = textIn(lines, span).replace('\n', ' ');
  const quoted = ORGAN_TROUBLE.test(words) && asCharted(words, false);
  return quoted ? [recovered('history', quoted, span)] : [];
};
