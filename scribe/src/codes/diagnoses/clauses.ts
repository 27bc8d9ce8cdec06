import type { Fact } from '@chartwren/core';
import { isQualifier, isTelling, wordsOf } from './vocabulary';

const DESCRIBING: Fact['kind'][] = ['reason', 'history', 'exam', 'result'];
/** A denial reaches over the commas of its list. */
const CLAUSE_END = /;|(?:,| and )(?<!\b(?:no|not|without)\b.{0,200})/i;

/** Each problem asks of the same facts. */
const clauses = new WeakMap<Fact[], { text: string; words: string[] }[]>();

function readClauses(facts: Fact[]) {
  return facts
    .filter(({ kind }) => DESCRIBING.includes(kind))
    .flatMap(({ text }) => text.split(CLAUSE_END))
    .map((text) => ({ text, words: wordsOf(text) }));
}

/** Where else the note names a condition, as a result or the history may. */
export function clausesNaming(name: string[], facts: Fact[]): string[] {
  const own = name.filter((word) => !isQualifier(word));
  const needed = own.some(isTelling) ? own.filter(isTelling) : own;
  if (needed.length === 0) return [];
  const all = clauses.get(facts) ?? readClauses(facts);
  clauses.set(facts, all);
  return all
    .filter(({ words }) => needed.every((word) => words.includes(word)))
    .map(({ text }) => text);
}
