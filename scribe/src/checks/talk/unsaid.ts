import { distance } from 'fastest-levenshtein';
import { findDrugs } from '../../drugs/lexicon';
import type { Line } from '../../findings/finding';
import { stemsOf } from '../../text/words';
import { findTerms, isSupported, otherWords } from '../terms';
import { around, FAR, stemsIn, textIn, type Span } from './passage';

export interface UnsaidPart {
  start: number;
  end: number;
  /** It names a symptom, sign, disease, test or treatment. */
  clinical: boolean;
  /** It was said in another part of the visit. */
  elsewhere: boolean;
}

const SPELLED_OUT = /\b[A-Z](?: [A-Z]\b)+/g;
/** Talk has endless ways to say these. */
const BROAD = [
  'pain',
  'injury',
  'sensation',
  'infection',
  'lesion',
  'blood work',
];
/** Words that other checks answer for, or that a chart adds as a matter of course. */
const CHART_WORDS = new Set(
  stemsOf(`avoid stop hold increase decrease refill call left right bilateral
    bilaterally allergic allergy intolerance nightly weekly bedtime mg mcg ml year
    works lives stay requires absent risk elsewhere mildly slightly`),
);

/** "Nontender" for "tender", or a word that the recogniser misspelled. */
function isAlike(stem: string, heard: string): boolean {
  const shared = Math.min(stem.length, heard.length);
  const isWithin = stem.includes(heard) || heard.startsWith(stem);
  if (isWithin && shared >= Math.max(4, stem.length / 2)) return true;
  return (
    shared >= 6 && stem[0] === heard[0] && distance(stem, heard) <= shared / 4
  );
}

function isHeard(stem: string, said: Set<string>): boolean {
  return said.has(stem) || [...said].some((heard) => isAlike(stem, heard));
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
        !['site', 'word', 'vital'].includes(term.group) &&
        !BROAD.includes(term.name),
      isIn: (said: Set<string>) =>
        term.group === 'vital' ||
        term.name === 'medication' ||
        isSupported(term, said) ||
        stemsOf(text.slice(start, end)).every((stem) => isHeard(stem, said)),
    })),
    ...otherWords(text, terms)
      .filter(({ stem }) => !CHART_WORDS.has(stem) && !/^(?:\d|s$)/.test(stem))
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
  const nearby = around(span, 4, 2);
  const spelled = textIn(lines, nearby).match(SPELLED_OUT) ?? [];
  const near = new Set([
    ...stemsIn(lines, nearby),
    ...spelled.flatMap((letters) => stemsOf(letters.replaceAll(' ', ''))),
  ]);
  const unsaid = parts.filter(({ isIn }) => !isIn(near));
  const far = unsaid.length > 0 ? stemsIn(lines, around(span, FAR, 10)) : near;
  return unsaid.map(({ isIn, ...part }) => ({ ...part, elsewhere: isIn(far) }));
}
