import type { FactKind } from '@chartwren/core';
import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { namesProblem } from '../../findings/format';
import { spliced, wordsOf } from '../../text/words';
import { isPlain } from '../plainWords';
import { inOwnWords } from '../talk/ownWords';
import { around, textIn } from '../talk/passage';
import { unsaidParts, type UnsaidPart } from '../talk/unsaid';
import { ideasOf, termsIn } from '../terms';
import { GUESSED, type Check, type Fault } from './fault';
import { withoutPartAt } from './listItems';

/** Below this, the writer's own doubt confirms that of the words. */
const UNSURE = 0.7;
const CERTAIN = 0.85;
const DISPENSABLE: FactKind[] = [
  'reason',
  'story',
  'negative',
  'social',
  'reasoning',
];
const DISPENSABLE_IF_GUESSED: FactKind[] = ['plan', 'history', 'exam'];
const DEGREE = /^(?:moderate|severe|large|marked)(?:ly)?$/i;

/** The one body part that was spoken of, for one that was not. */
function withSpokenSite(
  finding: Finding,
  part: UnsaidPart,
  lines: Line[],
): string | undefined {
  const { text } = finding;
  const [site, another] = new Set(
    termsIn(textIn(lines, finding), 'site').map(({ term }) => term.name),
  );
  const isSite = termsIn(text.slice(part.start, part.end), 'site').length > 0;
  return isSite && site && !another && !ideasOf(text).has(site)
    ? spliced(text, part, site)
    : undefined;
}

/** "Large pustules" without a "large" that nobody said. */
function withoutModifier(text: string, part: UnsaidPart): string | undefined {
  const word = text.slice(part.start, part.end);
  const [next] = wordsOf(text.slice(part.end));
  const isModifier =
    part.start === 0
      ? !/(?:s|ed|ing)$|^(?:Poor|Good|Less|Low)$/.test(word)
      : DEGREE.test(word);
  if (
    part.clinical ||
    !isModifier ||
    !next ||
    isPlain(next.stem) ||
    /^\d/.test(next.stem)
  )
    return undefined;
  return spliced(text, { ...part, end: part.end + next.start }, '');
}

function mended(
  finding: Finding,
  part: UnsaidPart,
  lines: Line[],
): Finding[] | undefined {
  const { kind, text, confidence } = finding;
  const shorter =
    withSpokenSite(finding, part, lines) ??
    withoutModifier(text, part) ??
    (namesProblem(kind) ? '' : withoutPartAt(text, part.start));
  if (shorter !== undefined) return [{ ...finding, text: shorter }];
  if (findDrugs(text).length > 0)
    return DISPENSABLE.includes(kind) ? [] : undefined;
  const own = inOwnWords(finding, lines);
  // A drug in a plan's loose words would be read as an order.
  if (own && (kind !== 'plan' || findDrugs(own.text).length === 0))
    return [own];
  const isGuess = confidence < GUESSED && DISPENSABLE_IF_GUESSED.includes(kind);
  return DISPENSABLE.includes(kind) || isGuess ? [] : undefined;
}

/** The less sure the writer was, the less it takes to doubt a word. */
function worstPart(
  { kind, confidence }: Finding,
  unsaid: UnsaidPart[],
  share: number,
) {
  const invented = unsaid.filter(({ elsewhere }) => !elsewhere);
  // A denial is of what was asked just then, whatever was said elsewhere.
  const clinical = (kind === 'negative' ? unsaid : invented).find(
    (part) => part.clinical,
  );
  if (confidence >= UNSURE)
    return DISPENSABLE.includes(kind) ? undefined : clinical;
  if (confidence >= GUESSED)
    return clinical ?? (share >= 0.5 ? invented[0] : undefined);
  return (
    clinical ??
    invented[0] ??
    unsaid.find((part) => part.clinical && kind === 'allergy')
  );
}

/** A complaint is not of a part that nobody named. */
function siteFault(
  finding: Finding,
  unsaid: UnsaidPart[],
  lines: Line[],
): Fault | undefined {
  const { kind, text, confidence } = finding;
  const [site] = termsIn(text, 'site').filter(({ start }) =>
    unsaid.some((part) => part.start === start && !part.elsewhere),
  );
  const own =
    site &&
    kind === 'story' &&
    confidence < CERTAIN &&
    inOwnWords(finding, lines);
  return own
    ? { doubt: `"${site.term.name}" was not heard.`, mend: [own] }
    : undefined;
}

/** Nothing of substance is written that nobody said, in any words. */
export const checkWording: Check = (finding, lines) => {
  const { kind, text } = finding;
  // A reaction is often asked about well after its drug is named.
  const unsaid = unsaidParts(
    text,
    around(finding, 0, kind === 'allergy' ? 8 : 0),
    lines,
  );
  const share =
    unsaid.filter(({ elsewhere }) => !elsewhere).length / ideasOf(text).size;
  const part = worstPart(finding, unsaid, share);
  if (!part) return siteFault(finding, unsaid, lines);
  const mend = mended(finding, part, lines);
  // One everyday word is no reason to lose or mark a fact.
  const isMinor = mend
    ? mend.length === 0 && share < 0.5
    : share <= 0.5 || !['medication', 'allergy'].includes(kind);
  if (isMinor && !part.clinical) return siteFault(finding, unsaid, lines);
  return {
    doubt: `"${text.slice(part.start, part.end)}" was not heard.`,
    mend,
  };
};
