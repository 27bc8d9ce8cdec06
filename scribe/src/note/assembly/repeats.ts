import type { FactKind } from '@chartwren/core';
import { shareWithin, termsIn } from '../../checks/terms';
import { namesProblem } from '../../findings/format';
import { evidenceOf } from '../reading/problems';
import { meaningOf, saysAllOf, type Meaning } from './containment';
import type { CheckedFact } from './pieces';

/** The other kinds that a fact may be merged into. The more specific kind stays. */
const GIVES_WAY: Partial<Record<FactKind, FactKind[]>> = {
  story: ['history', 'medication', 'negative', 'social', 'exam', 'result'],
  reasoning: ['diagnosis', 'suspected', 'plan', 'result', 'exam'],
};

/** An idea that more facts than this share is looked up among the latest only. */
const MOST_ALIKE = 50;

function holds(fuller: Meaning, part: Meaning): boolean {
  const [a, b] = [fuller.fact, part.fact];
  if (a.kind === b.kind) {
    const isElsewhere = a.problem !== b.problem && namesProblem(a.kind);
    const isOtherStory =
      a.kind === 'story' && a.problem !== b.problem && part.ideas.size < 3;
    return !isElsewhere && !isOtherStory && saysAllOf(fuller, part);
  }
  if (!GIVES_WAY[b.kind]?.includes(a.kind) || !saysAllOf(fuller, part))
    return false;
  if (b.kind === 'reasoning' && namesProblem(a.kind)) return true;
  // Today's "Chest pain" is not in "Chest pain in 2019", unless both tell the same words.
  const isSameTalk = b.evidence.every((at) => a.evidence.includes(at));
  return a.text === b.text
    ? a.kind !== 'exam' || b.kind === 'reasoning' || isSameTalk
    : isSameTalk && (part.ideas.size > 2 || saysAllOf(part, fuller));
}

/** The two as one, or nothing when both have to stand. */
function merged(old: Meaning, next: Meaning): Meaning | undefined {
  const [keepsOld, takesNext] = [holds(old, next), holds(next, old)];
  if (!keepsOld && !takesNext) return undefined;
  const prefersNext = takesNext && (!keepsOld || old.fact.doubt);
  const [winner, loser] = prefersNext ? [next, old] : [old, next];
  // What was checked never disappears into a sentence that is in doubt.
  if (winner.fact.doubt && !loser.fact.doubt) return undefined;
  const evidence = evidenceOf([old.fact, next.fact]);
  const problem =
    old.fact.kind === next.fact.kind
      ? (next.fact.problem ?? old.fact.problem)
      : winner.fact.problem;
  return { ...winner, fact: { ...winner.fact, problem, evidence } };
}

/** A diagnosis keeps its heading, but not a sentence that Results already has. */
function withoutResultsRetold(meanings: Meaning[]): CheckedFact[] {
  const results = meanings.filter(
    ({ fact }) => fact.kind === 'result' && !fact.doubt,
  );
  return meanings.map((meaning) => {
    const { fact, ideas } = meaning;
    const isRetold =
      fact.kind === 'diagnosis' &&
      termsIn(fact.text, 'test').length > 0 &&
      results.some(
        (it) => shareWithin(ideas, it.ideas) === 1 && saysAllOf(it, meaning),
      );
    return isRetold ? { ...fact, text: '' } : fact;
  });
}

/** A recap merges into the first telling, which keeps the evidence of both. */
export function mergeRepeats(facts: CheckedFact[]): CheckedFact[] {
  const kept: (Meaning | undefined)[] = [];
  // Only facts that share an idea, or their whole text, are compared.
  const places = new Map<string, number[]>();
  for (const fact of facts) {
    let next = meaningOf(fact);
    let at = kept.length;
    const keys = [fact.text, ...next.implied];
    const alike = new Set(keys.flatMap((key) => places.get(key) ?? []));
    for (const place of [...alike].sort((a, b) => a - b)) {
      const old = kept[place];
      const both = old && merged(old, next);
      if (!both) continue;
      kept[place] = undefined;
      if (both.fact.kind === old.fact.kind) at = Math.min(at, place);
      next = both;
      // Only a fuller telling goes on to take in others.
      if (both.fact.text === old.fact.text) break;
    }
    kept[at] = next;
    for (const key of keys)
      places.set(key, [...(places.get(key) ?? []), at].slice(-MOST_ALIKE));
  }
  return withoutResultsRetold(kept.filter((it) => it !== undefined));
}
