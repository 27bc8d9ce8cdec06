import type { Fact, SectionText, Sentence } from '@chartwren/core';
import { evidenceOf } from '../reading/problems';
import { inChartWords } from './wording';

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

/** A marked sentence keeps its words, since its mark speaks of them. */
function charted(piece: Sentence | string): Sentence | string {
  if (typeof piece === 'string' || piece.doubt) return piece;
  return { ...piece, text: inChartWords(piece.text, piece.facts[0]?.kind) };
}

export function toSectionText(written: Pieces): SectionText {
  const pieces = written.map(charted);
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

/** Cuts a list wherever an item does not continue the run before it. */
export function runsOf<T>(
  items: T[],
  continues: (run: [T, ...T[]], next: T) => boolean,
): [T, ...T[]][] {
  const runs: [T, ...T[]][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continues(run, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** Groups in the order of their first items. */
export function groupedBy<T, Key>(
  items: T[],
  keyOf: (item: T) => Key,
): Map<Key, [T, ...T[]]> {
  const groups = new Map<Key, [T, ...T[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Sorts by rank. An item with none stays behind the one that it followed. */
export function ranked<T>(
  items: T[],
  rankOf: (item: T) => number | undefined,
): T[] {
  let rank = 0;
  return items
    .map((item) => ({ item, rank: (rank = rankOf(item) ?? rank) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

/** True when `second` was said with `first`, or just after it. */
export function areNear(first: Fact, second: Fact, utterances = 2): boolean {
  const start = second.evidence[0] ?? Infinity;
  return first.evidence.some((at) => start >= at && start - at <= utterances);
}
