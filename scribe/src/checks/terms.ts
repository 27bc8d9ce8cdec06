import { lazy } from '../tables';
import { stemsOf, wordsOf } from '../text/words';
import { isPlain, tableRows } from './plainWords';

export interface Term {
  /** The name that a chart uses. */
  name: string;
  /** The part of the table that lists it: "symptom", "test", "site"… */
  group: string;
  /** The stems of each wording that supports it. */
  cues: string[][];
}

export interface TermMention {
  term: Term;
  start: number;
  end: number;
}

export const SYMPTOMS = ['red flag', 'symptom'];
export const CONDITIONS = ['chronic condition', 'condition'];

const SKIPPED = new Set(stemsOf('the my your his her their'));

function phraseStems(phrase: string): string[] {
  return stemsOf(phrase).filter((stem) => !SKIPPED.has(stem));
}

/** Each term's names by their first stem, longest first. */
const termNames = lazy(() => {
  const names = new Map<string, { stems: string[]; term: Term }[]>();
  let group = '';
  for (const row of tableRows('terms.txt')) {
    if (row.startsWith('[')) {
      group = row.slice(1, -1);
      continue;
    }
    const [same = [], loose = []] = row.split(' ~ ').map((s) => s.split(' | '));
    const cues = [...same, ...loose].map(phraseStems);
    const term = { name: same[0] ?? '', group, cues };
    for (const stems of cues.slice(0, same.length)) {
      const [first = ''] = stems;
      // "Continuous" and "continue" have the same stem.
      if (stems.length === 1 && isPlain(first)) continue;
      const known = [...(names.get(first) ?? []), { stems, term }];
      names.set(
        first,
        known.sort((a, b) => b.stems.length - a.stems.length),
      );
    }
  }
  return names;
});

const groups = lazy(() => {
  const terms = [...termNames().values()].flat().map(({ term }) => term);
  const byGroup = new Map<string, Term[]>();
  for (const term of new Set(terms)) {
    byGroup.set(term.group, [...(byGroup.get(term.group) ?? []), term]);
  }
  return byGroup;
});

export function termsOfGroup(group: string): Term[] {
  return groups().get(group) ?? [];
}

/** The terms that a text names, left to right, none inside another. */
export function findTerms(text: string): TermMention[] {
  const words = wordsOf(text).filter(({ stem }) => !SKIPPED.has(stem));
  const mentions: TermMention[] = [];
  for (const [at, { stem, start }] of words.entries()) {
    if (start < (mentions.at(-1)?.end ?? 0)) continue;
    const name = termNames()
      .get(stem)
      ?.find(({ stems }) =>
        stems.every((wanted, offset) => words[at + offset]?.stem === wanted),
      );
    const end = name && words[at + name.stems.length - 1]?.end;
    if (name && end) mentions.push({ term: name.term, start, end });
  }
  return mentions;
}

export function termsIn(text: string, ...groups: string[]): TermMention[] {
  return findTerms(text).filter(({ term }) => groups.includes(term.group));
}

export function isSupported(term: Term, said: ReadonlySet<string>): boolean {
  return term.cues.some((cue) => cue.every((stem) => said.has(stem)));
}

/** The words of a text that name no term and are not plain. */
export function otherWords(text: string, terms = findTerms(text)) {
  return wordsOf(text).filter(
    ({ stem, start }) =>
      !isPlain(stem) &&
      !terms.some((term) => term.start <= start && start < term.end),
  );
}

/** What a text is about, with each term under one name, for comparing. */
export function ideasOf(text: string): Set<string> {
  const terms = findTerms(text);
  return new Set([
    ...terms.map(({ term }) => term.name),
    ...otherWords(text, terms).map(({ stem }) => stem),
  ]);
}

/** The share of `ideas` that `others` also holds; 0 when there are none. */
export function shareWithin(
  ideas: ReadonlySet<string>,
  others: ReadonlySet<string>,
): number {
  let held = 0;
  for (const idea of ideas) held += Number(others.has(idea));
  return held / Math.max(1, ideas.size);
}
