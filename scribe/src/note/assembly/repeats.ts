import { findTerms, ideasOf, shareWithin } from '../../checks/terms';
import { findDrugs } from '../../drugs/lexicon';
import { evidenceOf } from '../reading/problems';
import type { CheckedFact } from './pieces';

/** Words that `ideasOf` passes over, though they change what is stated. */
const STANCE =
  /\b(?:no|not|never|without|denies|declined|if|consider|avoid|unlikely|twice|once|daily|before|after|former|possible)\b/gi;

const PURPOSE = /(?<!^Refer) (?:to|for) /;
const NEARLY_ALL = 0.75;

interface Entry {
  fact: CheckedFact;
  ideas: Set<string>;
  /** The ideas that no paraphrase may lose: terms, drugs, numbers and sides. */
  essentials: Set<string>;
  stance: Set<string>;
}

function entryOf(fact: CheckedFact): Entry {
  const words = fact.text.toLowerCase().match(STANCE) ?? [];
  const stance = words.map((word) =>
    word.replace(/^(?:not|never|without|denies)$/, 'no'),
  );
  const text = fact.text
    .replace(/\ba (?:little|bit)(?: bit)?\b/g, 'mild')
    .replace(
      /(?<=^Tenderness) (?:with|to|on) (?:touch|palpation|exam\w*)\.$/,
      '',
    );
  const essentials = new Set([
    ...findTerms(text).map(({ term }) => term.name),
    ...findDrugs(text).flatMap(({ spoken }) => [...ideasOf(spoken)]),
    ...ideasOf(
      text
        .match(
          /[\d.]+|\b(?:left|right|bilateral|stop|hold|increase|decrease|refill)\b/gi,
        )
        ?.join(' ') ?? '',
    ),
  ]);
  return { fact, ideas: ideasOf(text), essentials, stance: new Set(stance) };
}

/** True when `fuller` says everything that `part` does. */
function contains(fuller: Entry, part: Entry): boolean {
  const [a, b] = [fuller.fact, part.fact];
  if (a.kind !== b.kind && !(b.kind === 'reasoning' && a.kind === 'suspected'))
    return false;
  const isNaming = b.kind === 'diagnosis' || b.kind === 'suspected';
  const isElsewhere = a.problem !== b.problem;
  if (isElsewhere && (isNaming || a.kind === 'story')) return false;
  if (a.text === b.text) return true;
  const shared = shareWithin(part.ideas, fuller.ideas);
  if (shared === 0) return false;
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
  if (!sameStance || !sameVerb) return false;
  // One test or referral is one action, whatever reasons are given for it.
  const isSameOrder =
    /^(?:Refer|Order)\b/.test(b.text) &&
    shareWithin(ideasOf(b.text.split(PURPOSE)[0] ?? ''), fuller.ideas) === 1;
  const isParaphrase =
    (shared >= NEARLY_ALL || isSameOrder) &&
    fuller.ideas.size >= part.ideas.size &&
    shareWithin(part.essentials, fuller.ideas) === 1;
  return shared === 1 || isParaphrase;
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
