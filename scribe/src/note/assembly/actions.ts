import { topicsOf, type Sentence, type Topic } from '@chartwren/core';
import { findDrugs } from '../../drugs/lexicon';
import { listed, withoutStop } from '../../text/words';
import { withArticle, withArticleAfter, withPossessives } from './determiners';
import { lowered, said, type Pronoun } from './grammar';
import {
  groupedBy,
  ranked,
  runsOf,
  sentence,
  type CheckedFact,
} from './pieces';

/** One line of a plan. */
interface Action {
  text: string;
  facts: CheckedFact[];
}

/** These close a plan. */
export const CLOSING: Topic[] = ['followUp', 'precautions'];
const ORDER: Topic[] = [
  'prescriptions',
  'orders',
  'referrals',
  'advice',
  ...CLOSING,
];
const LONGEST_LINE = 130;
/** It makes sense only after the action that it was spoken after. */
const LEANS_BACK =
  /^(?:If|Then|Otherwise|Consider)\b|\b(?:it|them|this(?! week| month)|these|then|instead|afterwards?|the (?:medication|dose|test|results?|procedure|injection)|side effects?|risks?)\b/;
/** Openings that several actions can share, and the word that joins them. */
const SHARED: [opening: RegExp, joint: 'and' | 'or'][] = [
  [/^(?:Call|Return|Seek \w+ care) (?=(?:if|for) )/, 'or'],
  [/^Advised (?=to )/, 'and'],
  [/^Discussed (?!that|possible|risk|no )/, 'and'],
];
const ADVICE = /^Advised (?:to|that|not|against|on) /;
const DRUG_DETAIL =
  /^,? (?:for|to|as needed|with (?:food|meals)|at (?:night|bedtime))\b/;

function placeOf(fact: CheckedFact): number | undefined {
  const places = topicsOf(fact).map((topic) => ORDER.indexOf(topic));
  const place = Math.max(...places);
  const closes = place >= ORDER.length - CLOSING.length;
  const isOfResult =
    /^If (?:\w+ ){0,2}(?:normal|abnormal|positive|negative)\b/.test(fact.text);
  if (place < 0 || isOfResult) return undefined;
  return !closes && LEANS_BACK.test(fact.text) ? undefined : place;
}

/** "Start meloxicam", when that is how a sound action about one drug opens. */
function drugOpening({ text, doubt }: CheckedFact): string | undefined {
  const [drug, another] = findDrugs(text);
  if (
    doubt ||
    !drug ||
    another ||
    /;|\b(?:if|then|after|until|not)\b/.test(text)
  )
    return undefined;
  return /^(?:Start|Continue|Refill) $/.test(text.slice(0, drug.start))
    ? text.slice(0, drug.end)
    : undefined;
}

/** Advice on one drug follows the line that prescribes it. */
function withDrugsTogether(facts: CheckedFact[]): CheckedFact[] {
  const prescribed = new Map<string, CheckedFact>();
  const leaderOf = (fact: CheckedFact) => {
    const [drug, another] = findDrugs(fact.text);
    if (!drug || another) return fact;
    const name = drug.spoken.toLowerCase();
    if (drugOpening(fact)) prescribed.set(name, fact);
    return /^(?:Advised|Discussed) /.test(fact.text)
      ? (prescribed.get(name) ?? fact)
      : fact;
  };
  const runs = runsOf(
    facts,
    (_, next) =>
      placeOf(next) === undefined && findDrugs(next.text).length === 0,
  );
  return [...groupedBy(runs, ([first]) => leaderOf(first)).values()].flat(2);
}

/** A drug's duration or purpose, said apart from its dose, joins it. */
function withDrugDetails(facts: CheckedFact[]): Action[] {
  const groups = groupedBy(facts, (fact) => drugOpening(fact) ?? fact);
  const merged = new Map<CheckedFact, Action[]>();
  for (const [opening, [first, second, third]] of groups) {
    if (typeof opening !== 'string' || !second || third) continue;
    const [dose = '', detail = ''] = [first, second]
      .map(({ text }) => withoutStop(text).slice(opening.length))
      .sort(
        (a, b) => Number(DRUG_DETAIL.test(a)) - Number(DRUG_DETAIL.test(b)),
      );
    const disagree = [
      /\bfor (?:about )?(?:\d|a )/,
      /daily|needed|night|bedtime|every/,
    ].some((part) => part.test(dose) && part.test(detail));
    if (!DRUG_DETAIL.test(detail) || disagree) continue;
    merged.set(first, [
      { text: `${opening}${dose}${detail}.`, facts: [first, second] },
    ]);
    merged.set(second, []);
  }
  return facts.flatMap(
    (fact) => merged.get(fact) ?? { text: fact.text, facts: [fact] },
  );
}

function withThe(topic: string): string {
  return topic.replace(
    /^(?=(?:risks?|possibility|importance|use|need|option|goal|benefits?) (?:of|for|to|and benefits)\b)/,
    'the ',
  );
}

/** Drugs, orders, lists and conditions keep their own lines. */
function sharable({ text, facts }: Action) {
  if (facts.some(({ doubt }) => doubt) || /[,;]| (?:and|or|but) /.test(text))
    return undefined;
  if (findDrugs(text).length > 0) return undefined;
  for (const [pattern, joint] of SHARED) {
    const opening = pattern.exec(text)?.[0];
    if (
      !opening ||
      (joint === 'and' &&
        /\b(?:if|when|until|for|as needed|not|avoid|stop)\b/.test(text))
    )
      continue;
    return { opening, joint, item: withoutStop(text).slice(opening.length) };
  }
  return undefined;
}

/** "Call if A." and "Call if B." are one instruction. */
function withOpeningsShared(actions: Action[]): Action[] {
  const parsed = actions.map((action) => ({ ...action, ...sharable(action) }));
  return runsOf(
    parsed,
    (run, next) =>
      next.opening !== undefined &&
      next.opening === run[0].opening &&
      [...run, next].map(({ item }) => item).join(', ').length <= LONGEST_LINE,
  ).map((run) => {
    const [first] = run;
    if (run.length === 1) return first;
    const items = run.map(({ item = '' }) => withArticle(withThe(item)));
    return {
      text: `${first.opening}${listed(items, first.joint)}.`,
      facts: run.flatMap(({ facts }) => facts),
    };
  });
}

/** Counseling gets a subject. Other actions keep the verb that a brief finds them by. */
function worded(text: string, pronoun: Pronoun, before = ''): string {
  if (text.startsWith('Discussed '))
    return `We discussed ${withThe(text.slice('Discussed '.length))}`;
  if (ADVICE.test(text)) {
    const advised = withPossessives(lowered(text), pronoun);
    return ADVICE.test(before)
      ? `Also ${advised}`
      : said(pronoun, `was ${advised}`);
  }
  return withArticleAfter(
    /(?:^|^If [^,]+, )(?:order|schedule|advised|declined|consider(?: ordering)?) /i,
    text,
  );
}

/** A line per action: drugs, tests, referrals, advice, then when to come back. */
export function actionSentences(
  facts: CheckedFact[],
  pronoun: Pronoun,
): Sentence[] {
  const inOrder = withDrugsTogether(ranked(facts, placeOf));
  return withOpeningsShared(withDrugDetails(inOrder)).map((action, at, all) =>
    sentence(worded(action.text, pronoun, all[at - 1]?.text), action.facts),
  );
}
