import type { Fact } from '@chartwren/core';
import { closest, distance } from 'fastest-levenshtein';
import { evidenceOf, type Problem } from '../../note/reading/problems';
import { citedSentences } from './asserted';
import { codedFrom, type Coded, type Visit } from './coded';
import { codeName, codeSentence, STATUS_ONLY } from './codeName';
import { isDisease, isSymptom } from './codingRules';
import type { Match } from './matchTerms';
import { isAssessed } from './reasonCodes';
import { isQualifier, isTelling, wordsOf } from './vocabulary';

/** Longer sentences are unpunctuated talk, which runs on to other subjects. */
const LONGEST_SENTENCE = 160;
const ANSWERS =
  /(?:\b(?:is|are|was|from|have|has|got|due|caused|because|means|call|called|shows?)|['’]s|, an?) [^,;]*$/i;
const AFTER_INFARCT =
  /\b(?:after|since) (?:\w+ )?(?:heart attack|myocardial infarction|MI)\b/i;
const OLD_INFARCT =
  /\b(?:heart attack|myocardial infarction|MI) [^.;,]{0,20}(?:months|years?) ago\b/i;

function partialWarning(name: string, matches: Match[]): string | undefined {
  const told = matches.flatMap(({ tokens }) => tokens.map(({ word }) => word));
  const telling = wordsOf(name).filter(isTelling);
  const untold = telling.filter((word) => !told.includes(word));
  return untold.length * 2 >= telling.length && untold.length > 0
    ? `This is the nearest match for "${name}". Search for a closer one.`
    : undefined;
}

/** The writer misspells rare words, so the spelling that was heard is used. */
function asSpoken(name: string, spoken: string[]): string {
  const heard = spoken
    .join(' ')
    .toLowerCase()
    .match(/[a-z]{7,}/g);
  return name.replace(/[a-z]{8,}/gi, (word) => {
    const near = closest(word.toLowerCase(), heard ?? [word]);
    const isSame = near.slice(0, 5) === word.slice(0, 5).toLowerCase();
    return isSame && distance(near, word.toLowerCase()) === 1 ? near : word;
  });
}

/** Whether a sentence gives the match as the answer to what the heading names. */
function isAnswer({ tokens }: Match, sentence: string, own: string[]): boolean {
  const first = tokens.find(({ word }) => !own.includes(word));
  return ANSWERS.test(sentence.slice(0, first?.end ?? 0));
}

/** In "That blister is a cold sore", the heading may be only the blister. */
function explanation(
  named: Match[],
  { spoken, assessed }: { spoken: string[]; assessed: string[] },
  { reading, table }: Visit,
): Match | undefined {
  const isSettled = named.some(
    ({ rows: [row], term }) => !isSymptom(row) && term.isOurs,
  );
  if (isSettled) return undefined;
  const own = named.flatMap(({ term }) => term.words);
  const doubted = reading.problems
    .filter(({ status }) => status === 'suspected')
    .flatMap(({ name }) => wordsOf(name));
  return [...spoken, ...assessed]
    .filter((text) => text.length <= LONGEST_SENTENCE)
    .flatMap((text) =>
      codeSentence(text, reading.facts, table).filter(
        (match) =>
          own.length === 0 ||
          assessed.includes(text) ||
          isAnswer(match, text, own),
      ),
    )
    .find(
      ({ rows: [row], term }) =>
        isDisease(row) &&
        (term.isOurs || named.every(({ rows }) => isSymptom(rows[0]))) &&
        !term.words.every((word) => [...own, ...doubted].includes(word)),
    );
}

/** With several problems, there is no telling which one it led to. */
function complaintOf({
  reading: { facts, problems },
}: Visit): string | undefined {
  if (problems.filter(isAssessed).length > 1) return undefined;
  return facts.find(({ kind }) => kind === 'reason')?.text;
}

/** A heart attack is acute for four weeks. One that the plan looks back on may be older. */
function isOldInfarct({ name, facts: own }: Problem, facts: Fact[]): boolean {
  return (
    /^(?:heart attack|myocardial infarction)$/i.test(name) &&
    own.some(({ text }) => AFTER_INFARCT.test(text)) &&
    facts.some(({ kind, text }) => kind === 'history' && OLD_INFARCT.test(text))
  );
}

/** A heading is often shorter than what was said, so its sources are read too. */
export function establishedCodes(problem: Problem, visit: Visit): Coded[] {
  const { name: basis, evidence } = problem;
  const { facts } = visit.reading;
  const assessment = problem.facts.filter(({ kind }) => kind !== 'plan');
  const isTyped = (fact: Fact) => fact.evidence.length === 0;
  const cited = assessment.some(isTyped)
    ? []
    : citedSentences(evidence, visit.utterances);
  const assessed = assessment
    .filter((fact) => fact.text && (fact.kind === 'diagnosis' || isTyped(fact)))
    .map(({ text }) => text);
  const name = isOldInfarct(problem, facts)
    ? `History of ${basis}`
    : asSpoken(basis, cited);
  const complaint = complaintOf(visit);
  const named = codeName(
    { name, assessed, spoken: cited, facts, complaint },
    visit.table,
  );
  const about = cited.filter(
    (text) => cited.length === 1 || mentions(text, name),
  );
  const explained =
    !STATUS_ONLY.test(name) &&
    explanation(named, { spoken: about, assessed }, visit);
  if (explained) return codedFrom([explained], { basis, evidence });
  const warning = partialWarning(name, named);
  return codedFrom(named, { basis, evidence, warning });
}

/** What is over takes a history code, or none. */
export function resolvedCodes(problem: Problem, { table }: Visit): Coded[] {
  const name = `Personal history of ${problem.name}`;
  const matches = codeName({ name }, table);
  const basis = `${problem.name}, resolved`;
  return codedFrom(matches, { basis, evidence: problem.evidence });
}

export function nameCodes(problem: Problem, { table }: Visit): Coded[] {
  const { name, evidence } = problem;
  return codedFrom(codeName({ name }, table), { basis: name, evidence });
}

function mentions(text: string, name: string): boolean {
  const words = wordsOf(text);
  const own = wordsOf(name).filter((word) => !isQualifier(word));
  const telling = own.filter(isTelling);
  return telling.length > 0
    ? telling.some((word) => words.includes(word))
    : own.length > 0 && own.every((word) => words.includes(word));
}

/** The parts of the plan that take up a condition from the history. */
export function plansFor({ name }: Problem, facts: Fact[]): Fact[] {
  return facts.filter(({ kind, problem, text }) => {
    const [, purpose = ''] = text.split(/\b(?:for|given|because of)\b/);
    return kind === 'plan' && mentions(`${problem ?? ''} ${purpose}`, name);
  });
}

/** A symptom that heads a part of the plan without any diagnosis. */
export function headingCodes({ reading, table }: Visit): Coded[] {
  const { facts, problems } = reading;
  const settled = problems.filter(({ status }) => status !== 'suspected');
  const headings = new Set(facts.flatMap(({ problem }) => problem ?? []));
  return [...headings]
    .filter((name) => !settled.some((problem) => problem.name === name))
    .filter((name) => !reading.isStruckOff(name))
    .flatMap((name) => {
      const own = facts.filter(({ problem }) => problem === name);
      const matches = codeName({ name, facts }, table);
      const isSuspected = own.some(({ kind }) => kind === 'suspected');
      if (isSuspected && partialWarning(name, matches)) return [];
      return codedFrom(matches, { basis: name, evidence: evidenceOf(own) });
    })
    .filter(isSymptom);
}
