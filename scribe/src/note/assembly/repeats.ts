import type { FactKind } from '@chartwren/core';
import { findTerms, ideasOf, shareWithin } from '../../checks/terms';
import { findDrugs } from '../../drugs/lexicon';
import { stemsOf } from '../../text/words';
import { evidenceOf } from '../reading/problems';
import type { CheckedFact } from './pieces';

/** Words that `ideasOf` passes over, though they change what is stated. */
const STANCE =
  /\b(?:no|not|never|without|denies|declined|if|consider|avoid|unlikely|twice|once|daily|before|after|former|possible|as needed|unsure)\b/gi;

const PURPOSE = /(?<!^Refer) (?:to|for) /;
const NEARLY_ALL = 0.75;

/** Descriptions, in which every detail is a fact of its own. */
const DESCRIPTIVE: FactKind[] = [
  'story',
  'negative',
  'history',
  'social',
  'exam',
  'result',
];
/** More words that `ideasOf` passes over, and that a description turns on. */
const NUANCE =
  /\b(?:only|any|okay|prior|previous(?:ly)?|similar|new|same|again|still|now|comes|used to|thinks|concerned|wants)\b/gi;
const GLUE = new Set(
  stemsOf(
    'a an the is are has have had been of in with and some feels history reports',
  ),
);

interface Entry {
  fact: CheckedFact;
  ideas: Set<string>;
  /** The ideas that no paraphrase may lose: terms, drugs, numbers and sides. */
  essentials: Set<string>;
  stance: Set<string>;
  /** The stems that a description may not lose. */
  nuances: string[];
  stems: Set<string>;
  verb: string | undefined;
  /** What a test or referral is, apart from the reasons for it. */
  ordered: Set<string>;
}

function entryOf(fact: CheckedFact): Entry {
  const words = fact.text.toLowerCase().match(STANCE) ?? [];
  const stance = words.map((word) =>
    word.replace(/^(?:not|never|without|denies)$/, 'no'),
  );
  const text = fact.text
    .replace(/\b(?:a (?:little|bit)(?: bit)?|slightly|mildly)\b/gi, 'mild')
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
  const verb = (/^(?:Start|Continue|Order|Refer|Discussed)\b/.exec(text) ??
    /\b(?:follow(?=.up)|call\b)/.exec(text.toLowerCase()))?.[0];
  const ideas = ideasOf(text);
  // "Symptoms began a few days ago" has few ideas, and is its wording.
  const isItsWording =
    fact.kind === 'story' && (ideas.size < 2 || findTerms(text).length === 0);
  const nuances = isItsWording ? text : (text.match(NUANCE)?.join(' ') ?? '');
  const isOrder = verb === 'Order' || verb === 'Refer';
  return {
    fact,
    ideas,
    nuances: stemsOf(nuances).filter((stem) => !GLUE.has(stem)),
    stems: new Set(stemsOf(text)),
    essentials,
    stance: new Set(stance),
    verb,
    ordered: ideasOf(isOrder ? (text.split(PURPOSE)[0] ?? '') : ''),
  };
}

function listedIdeas({ fact }: Entry): string[] {
  return fact.text
    .split(/[,;]| (?:or|and|with no|without) /)
    .map((item) => [...ideasOf(item)].sort().join())
    .filter(Boolean);
}

function describesAllOf(fuller: Entry, part: Entry): boolean {
  if (part.nuances.some((stem) => !fuller.stems.has(stem))) return false;
  // "17 right, 24 left" has the words of "24 right, 17 left".
  const values = ({ stems }: Entry) =>
    [...stems]
      .filter((stem) => /^\d/.test(stem) && part.stems.has(stem))
      .join();
  if (values(fuller) !== values(part)) return false;
  if (!/^(?:No|Not|Never|Denies|Does not)\b/.test(part.fact.text)) return true;
  // A longer denial denies less: "no pain at rest" does not say "no pain".
  const denied = listedIdeas(fuller);
  return listedIdeas(part).every((item) => denied.includes(item));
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
  if (shared < NEARLY_ALL && part.ordered.size === 0) return false;
  const turns = (word: string) =>
    /no|declined|if|consider|avoid|unlikely/.test(word);
  const sameStance =
    [...part.stance].every((word) => fuller.stance.has(word)) &&
    [...fuller.stance].filter(turns).every((word) => part.stance.has(word));
  const sameVerb =
    fuller.verb === part.verb || (!part.verb && fuller.verb !== 'Discussed');
  if (!sameStance || !sameVerb) return false;
  if (DESCRIPTIVE.includes(b.kind))
    return shared === 1 && describesAllOf(fuller, part);
  // One test or referral is one action, whatever reasons are given for it.
  const isSameOrder = shareWithin(part.ordered, fuller.ideas) === 1;
  const isParaphrase =
    (shared >= NEARLY_ALL || isSameOrder) &&
    fuller.ideas.size >= part.ideas.size &&
    shareWithin(part.essentials, fuller.ideas) === 1;
  return shared === 1 || isParaphrase;
}

/** The two as one, or nothing when both have to stand. */
function merged(old: Entry, next: Entry): Entry | undefined {
  const isSame = contains(old, next) && contains(next, old);
  const prefersNext = isSame ? Boolean(old.fact.doubt) : contains(next, old);
  const [winner, loser] = prefersNext ? [next, old] : [old, next];
  // What was checked never disappears into a sentence that is in doubt.
  if (winner.fact.doubt && !loser.fact.doubt) return undefined;
  const evidence = evidenceOf([old.fact, next.fact]);
  const problem = next.fact.problem ?? old.fact.problem;
  return { ...winner, fact: { ...winner.fact, problem, evidence } };
}

/** A recap merges into the first telling, which keeps the evidence of both. */
export function mergeRepeats(facts: CheckedFact[]): CheckedFact[] {
  const kept: Entry[] = [];
  // Only facts of a kind that share an idea, or their whole text, are compared.
  const places = new Map<string, Set<number>>();
  for (const next of facts.map(entryOf)) {
    const keys = [next.fact.text, ...next.ideas].map(
      (key) => `${next.fact.kind.replace('suspected', 'reasoning')} ${key}`,
    );
    const alike = new Set(keys.flatMap((key) => [...(places.get(key) ?? [])]));
    const repeated = [...alike].filter((place) => {
      const old = kept[place];
      return old && (contains(old, next) || contains(next, old));
    });
    const first = Math.min(...repeated);
    const old = kept[first];
    const both = old && merged(old, next);
    const at = both ? first : kept.length;
    kept[at] = both ?? next;
    for (const key of keys)
      places.set(key, (places.get(key) ?? new Set<number>()).add(at));
  }
  return kept.map(({ fact }) => fact);
}
