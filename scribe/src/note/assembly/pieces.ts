import type { Fact, SectionText, Sentence } from '@chartwren/core';
import { evidenceOf } from '../reading/problems';

export interface CheckedFact extends Fact {
  /** Why it is marked. A marked fact is never merged into another sentence. */
  doubt: string | null;
}

/** A run of a section: sentences, and the layout between them as strings. */
export type Pieces = (Sentence | string)[];

export function sentence(text: string, facts: CheckedFact[]): Sentence {
  const doubt = facts.find((fact) => fact.doubt)?.doubt ?? null;
  return {
    text,
    evidence: evidenceOf(facts),
    supported: doubt === null,
    doubt,
    origin: 'generated',
    facts: facts.map(({ doubt, ...fact }) => fact),
  };
}

export function asWritten(fact: CheckedFact): Sentence {
  return sentence(fact.text, [fact]);
}

export function joined(runs: Pieces[], layout: string): Pieces {
  return runs
    .filter((run) => run.length > 0)
    .flatMap((run, at) => (at > 0 ? [layout, ...run] : run));
}

export function paragraph(sentences: Sentence[]): Pieces {
  return joined(
    sentences.map((each) => [each]),
    ' ',
  );
}

export function prefixed(layout: string, run: Pieces): Pieces {
  return run.length > 0 ? [layout, ...run] : [];
}

export function toSectionText(pieces: Pieces): SectionText {
  return {
    body: pieces.map((it) => (typeof it === 'string' ? it : it.text)).join(''),
    sentences: pieces.filter((piece) => typeof piece !== 'string'),
  };
}

export function partition<T>(
  items: T[],
  test: (item: T) => unknown,
): [T[], T[]] {
  const passed = new Set(items.filter(test));
  return [[...passed], items.filter((item) => !passed.has(item))];
}
