import type { Fact } from '@chartwren/core';
import { termsIn } from '../../checks/terms';
import type { Problem } from '../../note/reading/problems';
import { citedSentences } from './asserted';
import type { Coded, Visit } from './coded';
import {
  codingRules,
  isDisease,
  isStatus,
  isSymptom,
  isUnder,
} from './codingRules';
import { factCodes } from './mentionCodes';

const FOLLOW_UP = /^(?:follow[- ]?up|recheck|management) (?:of|for|on) /i;
/** "Your chest pain could be angina" doubts the angina, and not the pain. */
const TAKEN_AS_GIVEN =
  /\b(?:your|his|her|this|these|the) (?:(?!(?:is|are|may|might|could|as|so)\b)[\w-]+ ?){1,5}/gi;

export function isAssessed({ status }: Problem): boolean {
  return status === 'established' || status === 'suspected';
}

function isChronic(name: string): boolean {
  return termsIn(name, 'chronic condition').length > 0;
}

function isOnlyChronic(name: string): boolean {
  return termsIn(name, 'chronic condition').some(
    ({ start, end }) => end - start === name.length,
  );
}

/** The first symptom of the story, or else the one that a suspicion explains. */
function firstSymptoms(visit: Visit): Coded[] {
  const { facts } = visit.reading;
  const explained = facts
    .filter(({ kind }) => kind === 'suspected' || kind === 'reasoning')
    .flatMap((fact): Fact[] =>
      citedSentences(fact.evidence, visit.utterances)
        .flatMap((sentence) => sentence.match(TAKEN_AS_GIVEN) ?? [])
        .map((text) => ({ ...fact, text: text.trim() })),
    );
  const story = facts.filter(({ kind }) => kind === 'story');
  for (const fact of [...story, ...explained]) {
    const symptoms = factCodes(fact, visit).filter(isSymptom);
    if (symptoms.length > 0) return symptoms;
  }
  return [];
}

function statedReasons(visit: Visit): Coded[] {
  return visit.reading.facts
    .filter(({ kind }) => kind === 'reason')
    .flatMap((fact) => factCodes(fact, visit));
}

/** The complaint is coded for as long as no diagnosis accounts for it. */
export function reasonCodes(visit: Visit): Coded[] {
  const { problems } = visit.reading;
  const isOpen =
    problems.some(({ status }) => status === 'suspected') ||
    problems.every(
      ({ status, name }) => status !== 'established' || isChronic(name),
    );
  const stated = statedReasons(visit).filter(
    (coded) =>
      isUnder(coded, codingRules().encounters) || (isOpen && isSymptom(coded)),
  );
  const needsSymptom =
    stated.every(isStatus) &&
    (problems[0]?.status === 'suspected' ||
      (!problems.some(isAssessed) &&
        [...stated, ...followedCodes(visit)].length === 0));
  return needsSymptom ? [...stated, ...firstSymptoms(visit)] : stated;
}

/** A known condition that the patient came about, unlike a guess at a new one. */
export function followedCodes(visit: Visit): Coded[] {
  const isAnswered = visit.reading.problems.some(
    ({ status }) => status === 'established',
  );
  return statedReasons(visit).filter(
    (coded) =>
      isDisease(coded) &&
      (FOLLOW_UP.test(coded.basis) ||
        (!isAnswered && isOnlyChronic(coded.basis))),
  );
}
