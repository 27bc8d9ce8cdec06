import { LIMITS, type BriefLine } from '@chartwren/core';
import { capitalised } from '../text/words';
import { wordsOf } from './wording';

/** What stays when there is not room for everything: the highest. */
export const RANK = {
  always: 9,
  allergy: 8,
  danger: 7,
  major: 6,
  plan: 5,
  drug: 4,
  result: 3,
  usual: 2,
  minor: 1,
  background: 0,
};

export interface Statement {
  text: string;
  detail?: string;
  when?: string;
  sources: string[];
  /** The drugs that are listed with a problem. */
  drugs?: Statement[];
}

export type RankedStatement = Statement & { rank: number };

export interface Topic {
  title: string | null;
  statements: RankedStatement[];
  /** Left out without a word when none of it fits. */
  optional?: boolean;
}

function phrase({ text, detail, when }: Statement, known?: string): string {
  const aside = [when === known ? '' : when, detail].filter(Boolean).join(', ');
  if (!aside) return text;
  return text.endsWith(')')
    ? `${text.slice(0, -1)}, ${aside})`
    : `${text} (${aside})`;
}

/** A date that several statements share is written once. */
function sharedDate(statements: Statement[]): string | undefined {
  const [first, ...others] = statements.map(({ when }) => when);
  const isShared = others.length && others.every((when) => when === first);
  return isShared ? first : undefined;
}

function withDrugs(statement: Statement, known?: string): string {
  const { drugs = [] } = statement;
  const own = phrase(statement, known);
  if (!drugs.length) return own;
  const shared = sharedDate(drugs);
  const names = drugs.map((drug) => phrase(drug, shared)).join(', ');
  const each = drugs.length > 2 ? 'all' : 'both';
  return `${own} on ${names}${shared ? ` (${each} ${shared})` : ''}`;
}

function lineOf(topic: Topic, kept: Set<Statement>): BriefLine[] {
  const shown = topic.statements.filter((statement) => kept.has(statement));
  const hidden = topic.statements.length - shown.length;
  if (!shown.length && (topic.optional || !hidden)) return [];
  const shared = sharedDate(shown);
  const parts = shown.map((statement) => withDrugs(statement, shared));
  if (hidden) parts.push(`${hidden} ${shown.length ? 'more' : 'not shown'}`);
  return [
    {
      title: shared ? `${topic.title} (${shared})` : topic.title,
      text: `${capitalised(parts.join('; '))}.`,
      facts: shown
        .flatMap((statement) => [statement, ...(statement.drugs ?? [])])
        .filter(({ sources }) => sources.length)
        .map((fact) => ({ text: phrase(fact), sources: fact.sources })),
    },
  ];
}

export function summaryText(lines: BriefLine[]): string {
  return lines
    .map(({ title, text }) => (title ? `${title}: ${text}` : text))
    .join('\n');
}

/**
 * Drops statements from the lowest rank up until the rest fit the word limit.
 * `lostRank` is that of the weightiest one dropped.
 */
export function fit(topics: Topic[]): { lines: BriefLine[]; lostRank: number } {
  const ranked = topics
    .flatMap(({ statements }) => statements)
    .toSorted((a, b) => b.rank - a.rank);
  for (let count = Math.min(ranked.length, LIMITS.briefWords); ; count--) {
    const kept = new Set(ranked.slice(0, count));
    const lines = topics.flatMap((topic) => lineOf(topic, kept));
    if (wordsOf(summaryText(lines)).length <= LIMITS.briefWords) {
      return { lines, lostRank: ranked[count]?.rank ?? -1 };
    }
  }
}
