import type { FactKind } from '@chartwren/core';
import { distance } from 'fastest-levenshtein';
import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { namesProblem } from '../../findings/format';
import { inOwnWords } from '../talk/ownWords';
import { around, stemsIn, textIn, type Span } from '../talk/passage';
import { findTerms, ideasOf, isSupported, otherWords, termsIn } from '../terms';
import { capitalised, isPlain, spliced, stemsOf, wordsOf } from '../words';
import { GUESSED, type Check } from './fault';
import { withoutPartAt } from './listItems';

export interface UnsaidPart {
  start: number;
  end: number;
  /** It names a symptom, sign, disease, test or treatment. */
  clinical: boolean;
  /** It was said in another part of the visit. */
  elsewhere: boolean;
}

const FAR = 400;
/** Below this, the writer's own doubt confirms that of the words. */
const UNSURE = 0.7;
const DISPENSABLE: FactKind[] = [
  'reason',
  'story',
  'negative',
  'social',
  'reasoning',
];
const ACTION_WORD =
  /^(?:avoid|stop|hold|increas|decreas|refil|call|left|right|bilater|allerg|intoler|nightli|weekli|bedtim|mg|mcg|ml|year|\d)/;

const DEGREE = /^(?:mild|slight|moderate|severe|large|marked)(?:ly)?$/i;

function isHeard(stem: string, said: Set<string>): boolean {
  if (said.has(stem)) return true;
  for (const heard of said) {
    const shared = Math.min(stem.length, heard.length);
    if (
      shared >= 4 &&
      (stem.includes(heard) || heard.startsWith(stem)) &&
      shared * 2 >= stem.length
    )
      return true;
    if (
      shared >= 6 &&
      stem[0] === heard[0] &&
      distance(stem, heard) <= shared / 4
    )
      return true;
  }
  return false;
}

/** The words of `text` that the lines around the span give no ground for. */
export function unsaidParts(
  text: string,
  span: Span,
  lines: Line[],
): UnsaidPart[] {
  const drugs = findDrugs(text);
  const terms = findTerms(text);
  const parts = [
    ...terms.map(({ term, start, end }) => ({
      start,
      end,
      clinical:
        !['site', 'word', 'vital'].includes(term.group) && term.name !== 'pain',
      isIn: (said: Set<string>) =>
        term.group === 'vital' ||
        term.name === 'medication' ||
        isSupported(term, said) ||
        stemsOf(text.slice(start, end)).every((stem) => isHeard(stem, said)),
    })),
    ...otherWords(text, terms)
      .filter(({ stem }) => !ACTION_WORD.test(stem))
      .map(({ stem, start, end }) => ({
        start,
        end,
        clinical: false,
        isIn: (said: Set<string>) => isHeard(stem, said),
      })),
  ].filter(
    ({ start }) =>
      !drugs.some((drug) => drug.start <= start && start < drug.end),
  );
  const near = stemsIn(lines, around(span, 4, 2));
  const unsaid = parts.filter(({ isIn }) => !isIn(near));
  const far = unsaid.length > 0 ? stemsIn(lines, around(span, FAR, 10)) : near;
  return unsaid.map(({ isIn, ...part }) => ({ ...part, elsewhere: isIn(far) }));
}

function mended(
  finding: Finding,
  part: UnsaidPart,
  lines: Line[],
): Finding[] | undefined {
  const { text } = finding;
  const [next] = wordsOf(text.slice(part.end));
  const [site, another] = new Set(
    termsIn(textIn(lines, finding), 'site').map(({ term }) => term.name),
  );
  if (
    site &&
    !another &&
    termsIn(text.slice(part.start, part.end), 'site').length > 0 &&
    !ideasOf(text).has(site)
  ) {
    return [{ ...finding, text: spliced(text, part, site) }];
  }
  const isModifier =
    !part.clinical &&
    next &&
    !isPlain(next.stem) &&
    !/^\d/.test(next.stem) &&
    (part.start === 0
      ? !/(?:s|ed|ing)$/.test(text.slice(0, part.end))
      : DEGREE.test(text.slice(part.start, part.end)));
  if (isModifier) {
    const rest = spliced(text, { ...part, end: part.end + next.start }, '');
    return [{ ...finding, text: capitalised(rest) }];
  }
  if (namesProblem(finding.kind)) return [{ ...finding, text: '' }];
  const shorter = withoutPartAt(finding.text, part.start);
  if (shorter) return [{ ...finding, text: shorter }];
  const own = inOwnWords(finding, lines);
  if (
    own &&
    findDrugs(`${finding.text} ${own.kind === 'plan' ? own.text : ''}`)
      .length === 0
  )
    return [own];
  return DISPENSABLE.includes(finding.kind) ||
    (finding.confidence < GUESSED &&
      findDrugs(text).length === 0 &&
      ['plan', 'history', 'exam'].includes(finding.kind))
    ? []
    : undefined;
}

/** Nothing of substance is written that nobody said, in any words. */
export const checkWording: Check = (finding, lines) => {
  const { text, confidence } = finding;
  // A reaction is often asked about well after its drug is named.
  const span = around(finding, 0, finding.kind === 'allergy' ? 8 : 0);
  const unsaid = unsaidParts(text, span, lines);
  const invented = unsaid.filter(({ elsewhere }) => !elsewhere);
  const size = findTerms(text).length + otherWords(text).length;
  const part =
    invented.find(
      ({ clinical }) =>
        clinical &&
        (confidence < UNSURE || !DISPENSABLE.includes(finding.kind)),
    ) ??
    (confidence < GUESSED
      ? (invented[0] ??
        unsaid.find(({ clinical }) => clinical && finding.kind === 'allergy'))
      : undefined) ??
    (confidence < UNSURE && invented.length * 2 >= size
      ? invented[0]
      : undefined);
  if (!part) return undefined;
  const mend = mended(finding, part, lines);
  const isTolerable =
    mend === undefined
      ? !['medication', 'allergy'].includes(finding.kind) ||
        invented.length * 2 <= size
      : mend.length === 0 && invented.length * 3 < size;
  if (!part.clinical && isTolerable) return undefined;
  return {
    doubt: `"${text.slice(part.start, part.end)}" was not heard.`,
    mend,
  };
};
