import type { FactKind } from '@chartwren/core';
import type { Finding, Line } from '../../findings/finding';
import { stemsOf } from '../../text/words';
import type { Claim } from '../claim';
import { contextAt, isQuestion } from '../context';
import { OF_ANOTHER, OTHER_PERSON } from '../people';
import { lineTerms, remembered, type Span } from '../talk/passage';
import { isOnlyPossible } from '../talk/spokenDrugs';
import { findTerms, isSupported, type Term, type TermMention } from '../terms';

/** A finding that code read from the talk. */
export interface Recovered extends Finding {
  /** It goes into the note. Otherwise it is offered under the note. */
  sure: boolean;
}

export interface Heard {
  lines: Line[];
  /** The line that is being read. */
  index: number;
  text: string;
  byClinician: boolean;
  /** What the note holds so far. */
  claims: Claim[];
}

export type Recovery = (heard: Heard) => Recovered[];

export function recovered(
  kind: FactKind,
  text: string,
  span: Span,
  sure = true,
): Recovered {
  const { first, last } = span;
  return {
    kind,
    text,
    problem: null,
    first,
    last,
    corrects: false,
    confidence: 1,
    sure,
  };
}

const claimTerms = remembered(
  ({ problem, text }: Claim) =>
    new Set(findTerms(`${problem ?? ''}. ${text}`).map(({ term }) => term)),
);

export function namesTerm(claim: Claim, term: Term): boolean {
  return claimTerms(claim).has(term);
}

export function citing(claims: Claim[], index: number): Claim[] {
  return claims.filter(({ first, last }) => first <= index && index <= last);
}

export function isCovered(
  { claims, index }: Pick<Heard, 'claims' | 'index'>,
  term: Term,
): boolean {
  if (claims.some((claim) => namesTerm(claim, term))) return true;
  const nearby = citing(claims, index).map(({ text }) => text);
  return isSupported(term, new Set(stemsOf(nearby.join(' '))));
}

/** The clinician's last words before the turn that holds this line. */
export function prompt({ lines, index }: Heard): {
  first: number;
  asked: string;
} {
  let first = index;
  while (
    first > 0 &&
    index - first < 4 &&
    lines[first]?.role === lines[index]?.role
  )
    first--;
  const line = lines[first];
  return line && line.role !== lines[index]?.role
    ? { first, asked: line.text }
    : { first: index, asked: '' };
}

const OF_OTHERS = new RegExp(`\\b(?:they|${OTHER_PERSON})\\b`, 'i');

/** True when a patient speaks of themselves or answers a clinical question, or a companion speaks of them. */
export function isOfPatient(heard: Heard): boolean {
  const { lines, index, text } = heard;
  if (lines[index]?.role === 'other') return OF_ANOTHER.test(text);
  if (OF_ANOTHER.test(text) || OF_OTHERS.test(text)) return false;
  return (
    /\b(?:i|me|my)\b/i.test(text) || findTerms(prompt(heard).asked).length > 0
  );
}

export function clinicianStates({ text, byClinician }: Heard): boolean {
  return byClinician && !isQuestion(text);
}

/** Reads each term that the clinician states outright: not denied, and under no "if". */
export function eachStatedTerm(
  read: (heard: Heard, mention: TermMention) => Recovered[],
): Recovery {
  return (heard) => {
    const line = heard.lines[heard.index];
    if (!line || !clinicianStates(heard)) return [];
    return lineTerms(line).flatMap((mention) => {
      const { start, end } = mention;
      const found = read(heard, mention);
      const isOutright =
        found.length > 0 &&
        !contextAt(line.text, start, end).negated &&
        !isOnlyPossible(line.text, start);
      return isOutright ? found : [];
    });
  };
}
