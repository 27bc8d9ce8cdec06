import type { FactKind } from '@chartwren/core';
import { ideasOf, shareWithin } from '../../checks/terms';
import { evidenceOf } from '../reading/problems';
import type { CheckedFact } from './pieces';

/** Words that `ideasOf` passes over, though they change what is stated. */
const STANCE =
  /\b(?:no|not|never|without|denies|declined|if|consider|avoid|unlikely|twice|once|daily|before|after|former|possible)\b/gi;

interface Entry {
  fact: CheckedFact;
  ideas: Set<string>;
  stance: Set<string>;
}

function entryOf(fact: CheckedFact): Entry {
  const words = fact.text.toLowerCase().match(STANCE) ?? [];
  const stance = words.map((word) =>
    word.replace(/^(?:not|never|without|denies)$/, 'no'),
  );
  return { fact, ideas: ideasOf(fact.text), stance: new Set(stance) };
}

function family(kind: FactKind): FactKind {
  return kind === 'reasoning' ? 'suspected' : kind;
}

/** True when `fuller` says everything that `part` does. */
function contains(fuller: Entry, part: Entry): boolean {
  const [a, b] = [fuller.fact, part.fact];
  if (
    a.kind !== b.kind &&
    !(b.kind === 'reasoning' && a.kind === family(b.kind))
  )
    return false;
  const isNaming = b.kind === 'diagnosis' || b.kind === 'suspected';
  const isElsewhere = a.problem !== b.problem;
  if (isElsewhere && (isNaming || a.kind === 'story')) return false;
  if (a.text === b.text) return true;
  const turns = (word: string) =>
    /no|declined|if|consider|avoid|unlikely/.test(word);
  const sameStance =
    [...part.stance].every((word) => fuller.stance.has(word)) &&
    [...fuller.stance].filter(turns).every((word) => part.stance.has(word));
  const verb = (text: string) =>
    /^(?:Start|Continue|Order|Refer|Discussed)\b/.exec(text)?.[0];
  const sameVerb =
    verb(a.text) === verb(b.text) ||
    (!verb(b.text) && verb(a.text) !== 'Discussed');
  return sameStance && sameVerb && shareWithin(part.ideas, fuller.ideas) === 1;
}

/** A recap merges into the first telling, which keeps the evidence of both. */
export function mergeRepeats(facts: CheckedFact[]): CheckedFact[] {
  const kept: Entry[] = [];
  for (const next of facts.map(entryOf)) {
    const at = kept.findIndex(
      (old) => contains(old, next) || contains(next, old),
    );
    const old = kept[at];
    if (!old) {
      kept.push(next);
      continue;
    }
    const isSame = contains(old, next) && contains(next, old);
    const prefersNext = isSame ? Boolean(old.fact.doubt) : contains(next, old);
    const [winner, loser] = prefersNext ? [next, old] : [old, next];
    // What was checked never disappears into a sentence that is in doubt.
    if (winner.fact.doubt && !loser.fact.doubt) {
      kept.push(next);
      continue;
    }
    const evidence = evidenceOf([old.fact, next.fact]);
    const problem = next.fact.problem ?? old.fact.problem;
    kept[at] = { ...winner, fact: { ...winner.fact, problem, evidence } };
  }
  return kept.map(({ fact }) => fact);
}
