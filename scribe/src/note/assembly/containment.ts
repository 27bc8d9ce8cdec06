import type { FactKind } from '@chartwren/core';
import { areTwoDiseases } from '../../checks/talk/namings';
import { findTerms, ideasOf, shareWithin } from '../../checks/terms';
import { findDrugs } from '../../drugs/lexicon';
import { lazy, readTable } from '../../tables';
import { stemsOf } from '../../text/words';
import { areTwoOccasions } from './occasions';
import { ownerOf, pairsOtherwise } from './pairings';
import type { CheckedFact } from './pieces';
import { isTurn, stanceOf } from './stanceWords';

/** Beside terms and drugs, what a paraphrase may not lose. */
const EXACT =
  /[\d.]+|\b(?:left|right|bilateral|stop|hold|increase|decrease|refill|urgent\w*|mg|mcg|units|topical|morning|bedtime|(?:minute|hour|day|night|week|month|year)(?:s|ly)?)\b/gi;
/** What is added after one of these takes nothing from what came before it. */
const ADDITION =
  /(?:;|,? (?:with no|without|and no|(?:or )?sooner)|, (?:no|which|with|well|stable)) .*/;

/** What an action is of ends at its reason or its time. */
const OBJECT_END =
  /(?<!^Refer|referral) (?:to|for|once|after|before|until|when|if|because|given|instead|rather|pending) /;
/** "No relief from ice" says that ice was tried. */
const BARE_TRIAL = /^Tried \w+\.$/;
const OUTCOME = /\b(?:relief|relieve[sd]|help(?:s|ed)|not help)\b/;
const TODAY = /\b(?:today|now)\b/;
const NEARLY_ALL = 0.75;
/** The openings that mean one kind of action. */
const VERBS = {
  visit:
    /^(?:Follow.up|Return in|Schedule follow-up (?:visit|app|in))|^If .*follow up/,
  arrange:
    /^(?:Order|Schedule|Refer|Start (?:physical|occupational) therapy)\b/,
  start: /^Start\b/,
  perform: /^(?:Performed|Administered)\b/,
  continue: /^Continue\b/,
  discuss: /^Discussed\b/,
  call: /\bcall\b/i,
};

/** Descriptions, in which every detail is a fact of its own. */
const DESCRIPTIVE: FactKind[] = [
  'story',
  'negative',
  'history',
  'family',
  'social',
  'exam',
  'result',
];
/** More words that `ideasOf` passes over, and that a description turns on. */
const NUANCE =
  /\b(?:only|any|okay|prior|previous(?:ly)?|similar|new|same|again|still|now|comes?|used to|thinks|concerned|wants|well)\b/gi;
const GLUE = new Set(
  stemsOf(
    'a an the is are has have had been of in with and some feels history reports',
  ),
);

const widerNames = lazy(() =>
  readTable('note/wider.tsv', ['name', 'narrower']).map((row) => ({
    name: row.name,
    narrower: new RegExp(row.narrower, 'i'),
  })),
);

/** A fact, read once for all the comparisons that it takes part in. */
export interface Meaning {
  fact: CheckedFact;
  ideas: Set<string>;
  /** Its ideas and their wider names: a CBC is blood work. */
  implied: Set<string>;
  /** The ideas that no paraphrase may lose: terms, drugs, numbers, sides, units and times. */
  essentials: Set<string>;
  owner: string;
  stance: Set<string>;
  /** The stems that a description may not lose. */
  nuances: string[];
  stems: Set<string>;
  verb: string | undefined;
  /** What an action is of, apart from the reasons for it. */
  object: Set<string>;
  /** Its first part, if the rest only adds to that. */
  opening: string | undefined;
}

const isDecided = (verb?: string) => verb === 'arrange' || verb === 'start';

function widerIdeas(text: string): Set<string> {
  const names = widerNames().flatMap(({ name, narrower }) =>
    narrower.test(text) ? name : [],
  );
  const classes = findDrugs(text).flatMap((drug) => drug.classes);
  return ideasOf(
    [...names, ...classes.filter((it) => !it.includes('-'))].join('. '),
  );
}

function wordingOf(text: string): string {
  return text.replace(/\b(?:an?|the|about) |\.$/g, '');
}

function inPlainWords({ kind, text }: CheckedFact): string {
  return (
    kind === 'history'
      ? text.replace(/^(?:Prior|Previous|Status post) /, '')
      : text
  )
    .replace(
      /\b(?:a (?:little|bit)(?: bit)?|slight(?:ly)?|mildly|small(?= effusion))\b/gi,
      'mild',
    )
    .replace(/\bheart (?=murmur)/i, '')
    .replace(/\bheard before\b/, 'heard in the past')
    .replace(
      /\b(?:inside|inner side|medial (?:aspect|side))(?= of the (?:\w+ )?(?:knee|ankle|elbow))/,
      'medial',
    )
    .replace(/\bpain (?:to|with|on) palpation\b/i, 'tenderness')
    .replace(/\bno evidence of\b/, 'no')
    .replace(/(?<=\bin )14 days/, '2 weeks')
    .replace(/(?<=\bin )7 days/, '1 week')
    .replace(/\b(?:(?:every|each) day|(?<=twice |times )a day)\b/g, 'daily')
    .replace(
      /(?<=^Tenderness) (?:with|to|on) (?:touch|palpation|exam\w*)\.$/,
      '',
    );
}

export function meaningOf(fact: CheckedFact): Meaning {
  const text = inPlainWords(fact);
  const stance = stanceOf(text);
  const terms = findTerms(text).map(({ term }) => term.name);
  const drugs = findDrugs(text);
  const exact = text.match(EXACT);
  const verb = Object.entries(VERBS).find(([, words]) => words.test(text))?.[0];
  const ideas = ideasOf(text);
  const [object = ''] = text.split(OBJECT_END);
  // To stop ibuprofen is not to stop NSAIDs, so only what is done has wider names.
  const isDone =
    isDecided(verb) || (fact.kind === 'history' && !stance.has('no'));
  // "Symptoms began a few days ago" has few ideas, and is its wording.
  const isItsWording =
    fact.kind === 'story' && (ideas.size < 2 || terms.length === 0);
  const nuances = isItsWording ? text : (text.match(NUANCE)?.join(' ') ?? '');
  return {
    fact,
    ideas,
    implied: new Set([...ideas, ...(isDone ? widerIdeas(object) : [])]),
    essentials: new Set([
      ...terms,
      ...ideasOf(
        [...drugs.map(({ spoken }) => spoken), ...(exact ?? [])].join(' '),
      ),
    ]),
    owner: ownerOf(text),
    stance,
    nuances: stemsOf(nuances).filter((stem) => !GLUE.has(stem)),
    stems: new Set(stemsOf(text)),
    verb,
    object: ideasOf(fact.kind === 'plan' ? object : ''),
    opening:
      drugs.length > 0 && fact.kind !== 'story'
        ? undefined
        : wordingOf(fact.text.replace(ADDITION, '')),
  };
}

function listedIdeas({ fact }: Meaning): string[] {
  return fact.text
    .split(/[,;]| (?:or|and|with no|without) /)
    .map((item) => [...ideasOf(item)].sort().join())
    .filter(Boolean);
}

function describesAllOf(fuller: Meaning, part: Meaning): boolean {
  if (part.nuances.some((stem) => !fuller.stems.has(stem))) return false;
  // "17 right, 24 left" has the words of "24 right, 17 left".
  const values = ({ stems }: Meaning) =>
    [...stems]
      .filter((stem) => /^\d/.test(stem) && part.stems.has(stem))
      .join();
  if (values(fuller) !== values(part)) return false;
  if (!/^(?:No|Not|Never|Denies|Does not)\b/.test(part.fact.text)) return true;
  // A longer denial denies less: "no pain at rest" does not say "no pain".
  const denied = listedIdeas(fuller);
  return listedIdeas(part).every((item) => denied.includes(item));
}

/** "Discussed surgery" and "Consider surgery" end in a later "Schedule surgery". */
function settles(decision: Meaning, option: Meaning): boolean {
  return (
    isDecided(decision.verb) &&
    /^(?:Discussed|Consider) /.test(option.fact.text) &&
    [...option.stance].every((word) => word === 'consider') &&
    ![...decision.stance].some(isTurn) &&
    Math.max(...option.fact.evidence) <= Math.max(...decision.fact.evidence)
  );
}

/** "Refer to therapy after the MRI" names an MRI, but orders none. */
function onlyMentions(fuller: Meaning, part: Meaning): boolean {
  const [named = ''] = part.object;
  return (
    isDecided(fuller.verb) &&
    fuller.ideas.has(named) &&
    !fuller.object.has(named)
  );
}

/** True when `fuller` says everything that `part` does. */
export function saysAllOf(fuller: Meaning, part: Meaning): boolean {
  if (fuller.fact.text === part.fact.text) return true;
  const shared = shareWithin(part.ideas, fuller.implied);
  // One test or referral is one action, whatever reasons are given for it.
  const isSameOrder =
    part.verb === 'arrange' && shareWithin(part.object, fuller.ideas) === 1;
  const isDescription = DESCRIPTIVE.includes(part.fact.kind);
  if (
    (shared < (isDescription ? 1 : NEARLY_ALL) && !isSameOrder) ||
    fuller.owner !== part.owner ||
    onlyMentions(fuller, part) ||
    (fuller.verb === part.verb &&
      areTwoOccasions(fuller.fact.text, part.fact.text)) ||
    (part.fact.kind !== 'plan' &&
      areTwoDiseases(fuller.fact.text, part.fact.text)) ||
    pairsOtherwise(fuller.fact.text, part.fact.text)
  )
    return false;
  if (
    shared === 1 &&
    BARE_TRIAL.test(part.fact.text) &&
    OUTCOME.test(fuller.fact.text)
  )
    return true;
  if (shared === 1 && settles(fuller, part)) return true;
  if (fuller.opening === wordingOf(part.fact.text)) return true;
  const sameStance =
    [...part.stance].every((word) => fuller.stance.has(word)) &&
    [...fuller.stance].every((word) => !isTurn(word) || part.stance.has(word));
  const sameVerb =
    fuller.verb === part.verb || (!part.verb && fuller.verb !== 'discuss');
  const losesToday =
    part.verb === 'arrange' &&
    TODAY.test(part.fact.text) &&
    !TODAY.test(fuller.fact.text);
  if (!sameStance || !sameVerb || losesToday) return false;
  if (isDescription) return describesAllOf(fuller, part);
  const isParaphrase =
    fuller.ideas.size >= part.ideas.size &&
    shareWithin(part.essentials, fuller.ideas) === 1;
  return shared === 1 || isParaphrase;
}
