import { findingRules } from '../../insights/insightRules';
import type { Word } from '../../text/words';
import { contextAt, FIGURE_OF_SPEECH, isStated } from '../context';
import { isTakenBack, NEGATIVE } from '../talk/answers';
import { asCharted } from '../talk/ownWords';
import { around, lineTerms, lineWords, only, textIn } from '../talk/passage';
import { isEchoed } from '../talk/echoes';
import { literally } from '../talk/figures';
import { stancesOn } from '../talk/stance';
import { whose } from '../talk/whose';
import { termsOfGroup, type Term } from '../terms';
import {
  citing,
  isCovered,
  recovered,
  type Heard,
  type Recovery,
} from './recovered';

const CUE_SPREAD = 7;
const ORGAN_TROUBLE =
  /\b(?:stage \d|failing|failure|dialysis|transplant|shot\b|\d+%|weak|bad|scarr|damage)/i;
const NEAR = 12;
const LONG = 100;
const FIREARM = /\b(?:(?:hand|shot)?gun|firearm|pistol|revolver|rifle)s?\b/i;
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

/** Where the line has the words of a caution, if no sound finding holds them. */
function cautionAt({ lines, index, text, claims }: Heard): number | undefined {
  const near = (reach: number) =>
    textIn(lines, around(only(index), reach, reach));
  const { redFlags } = findingRules();
  const weapon = FIREARM.exec(text);
  const isMeans =
    weapon &&
    redFlags.some(
      ({ name, words }) => /^suicid/i.test(name) && words.test(near(2)),
    ) &&
    !claims.some((it) => !it.doubt && FIREARM.test(it.text));
  if (isMeans) return weapon.index;
  for (const { words, alongside, drugs } of redFlags) {
    const said = !drugs && words.exec(text);
    if (!said || (alongside && !alongside.test(near(NEAR)))) continue;
    const end = said.index + said[0].length;
    const isMissed =
      isStated(contextAt(text, said.index, end), 'uncertain') &&
      !whose(lines, index, said.index, end) &&
      !citing(claims, index).some(({ doubt }) => !doubt) &&
      !claims.some((it) => !it.doubt && words.test(it.text));
    if (isMissed) return said.index;
  }
  return undefined;
}

/** A sentence that is too long to quote is quoted from the clause at `offset`. */
function quotedAt(text: string, offset: number): string | undefined {
  const cut = text.lastIndexOf(', ', offset);
  return (
    asCharted(text, false) ??
    (cut > 0 && text.length > LONG
      ? asCharted(text.slice(cut + 2), false)
      : undefined)
  );
}

/** A red flag is charted in the patient's words, even if nobody took it up. */
export const recoverRedFlags: Recovery = (heard) => {
  const { lines, index, text, byClinician } = heard;
  const line = lines[index];
  if (byClinician || !line || FIGURE_OF_SPEECH.test(text)) return [];
  if (
    literally(text) !== text ||
    isTakenBack(lines, index) ||
    isEchoed(lines, index)
  )
    return [];
  const flags = termsOfGroup('red flag').filter((term) =>
    term.cues.some((cue) => {
      const place = placeOf(cue, lineWords(line));
      return place && isOwnedTo(heard, term, cue, place);
    }),
  );
  const flag = flags.find((term) => {
    // An earlier denial, a warning or a doubtful sentence does not say that it happened.
    const claims = heard.claims.filter(
      ({ kind, last, doubt }) =>
        !doubt && kind !== 'plan' && (kind !== 'negative' || last >= index - 1),
    );
    return !isCovered({ claims, index }, term);
  });
  const subject =
    line.role === 'other' ? /\b(?:s?he|his|her)\b/i : /\b(?:i|my|me|myself)\b/i;
  const offset = subject.test(text) ? cautionAt(heard) : undefined;
  if (!flag && offset === undefined) return [];
  const quoted = quotedAt(text, offset ?? 0);
  const words = quoted ?? (flag && `Reports ${flag.name}.`);
  // "I fainted." is too short to quote, and as plain as can be.
  const isTerse = /^I \w+ed(?: (?:\w*day|once|twice|again))?\.$/.test(text);
  const isSure = subject.test(text) && (quoted !== undefined || isTerse);
  return words ? [recovered('story', words, only(index), isSure)] : [];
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
