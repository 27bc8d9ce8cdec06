import type { Fact, FactKind } from '@chartwren/core';
import { remembered } from '../../checks/talk/passage';
import { askedOnce } from '../../tables';
import { withoutStop } from '../../text/words';
import { assertedTokens, citedSentences, isClinician } from './asserted';
import { codedFrom, type Coded, type Visit } from './coded';
import { codeSentence } from './codeName';
import { isCause, isDisease, isSymptom } from './codingRules';
import { distinctMatches, type Match } from './matchTerms';
import { isQualifier, isTelling, regionOf, wordsOf } from './vocabulary';

export const NOT_ASSESSED =
  'The assessment does not list this. Add it there before you accept the code.';
const PURPOSE =
  /\b(?:for|to (?:evaluate|assess|treat|follow|monitor)) (?:the |that |this )?/i;
const WORK_UP = /^(?:order|refer|schedule)\b/i;
const TREATMENT = /^(?:start|continue|refill|increase|decrease)\b/i;
const DIAGNOSING =
  /^(?:you|s?he|it|this|that|the baby)(?:['’](?:s|ve|re)| (?:have|has|is|broke|tore|pulled|sprained))\b/i;
const SUREST_FIRST: FactKind[][] = [
  ['reason', 'result', 'exam'],
  ['story', 'history', 'social', 'allergy', 'reasoning'],
];
const MOST_FACTS_READ = 20;
/** The index also codes loose descriptions, such as "fluid in the lungs". */
const TECHNICAL_LETTERS = 9;
const EXPLAINED =
  /^(.{1,40}?) (?:is|was) (?:\w+ ){0,2}(?:caused by|due to|secondary to)\b/;

function sourceOf({ text, evidence }: Fact) {
  return { basis: withoutStop(text), evidence };
}

function startOf({ tokens }: Match): number {
  return tokens[0]?.start ?? 0;
}

/** Many facts cite the same long utterance. */
const matcherOf = remembered(({ reading, table }: Visit) =>
  askedOnce((text) =>
    reading.isStruckOff(text) ? [] : codeSentence(text, reading.facts, table),
  ),
);

function matchesOf(text: string, visit: Visit): readonly Match[] {
  return matcherOf(visit)(text);
}

const inheritedIn = remembered(({ reading }: Visit) =>
  reading.family.map(({ condition }) => wordsOf(condition)),
);

/** What talk states, less any disease that the note gives to a relative. */
function spokenMatches(sentence: string, visit: Visit): Match[] {
  const inherited = inheritedIn(visit);
  return matchesOf(sentence, visit).filter(({ term }) => {
    const telling = term.words.filter(isTelling);
    const own = telling.length > 0 ? telling : term.words;
    return !inherited.some((words) => own.every((it) => words.includes(it)));
  });
}

/** Whatever a sentence states, in its order. */
export function factCodes(fact: Fact, visit: Visit): Coded[] {
  const matches = matchesOf(fact.text, visit).toSorted(
    (a, b) => startOf(a) - startOf(b),
  );
  return codedFrom(matches, sourceOf(fact));
}

/** "Echocardiogram for the murmur", but not "CT for appendicitis". */
function purposeMatches(text: string, visit: Visit): Match[] {
  const purpose = PURPOSE.exec(text);
  if (!purpose || /as needed|prevent|prophyla/i.test(text)) return [];
  const isKnown = /(?:the|that|this) $/i.test(purpose[0]);
  const fits = WORK_UP.test(text)
    ? ({ rows: [row] }: Match) => isSymptom(row) || (isKnown && isDisease(row))
    : ({ rows: [row] }: Match) => TREATMENT.test(text) && isDisease(row);
  const rest = text.slice(purpose.index + purpose[0].length);
  return matchesOf(rest, visit).filter(
    (match) => match.term.isOurs && fits(match),
  );
}

/** A finding is incidental unless the talk comes back to it. */
function isReturnedTo({ tokens }: Match, fact: Fact, visit: Visit): boolean {
  const later = visit.utterances
    .slice(fact.evidence[0])
    .map(({ text }) => text)
    .join(' ')
    .toLowerCase();
  const telling = tokens.filter(({ word }) => isTelling(word));
  return (
    telling.length > 0 &&
    telling.every(
      ({ start, end }) =>
        later.split(fact.text.slice(start, end).toLowerCase()).length > 2,
    )
  );
}

function isNamedDisease({ rows, term, tokens }: Match): boolean {
  const isTechnical = tokens.some(
    ({ start, end }) => end - start >= TECHNICAL_LETTERS,
  );
  return isDisease(rows[0]) && (term.isOurs || isTechnical);
}

function takenUpMatches(fact: Fact, visit: Visit): Match[] {
  const { kind, text } = fact;
  const diseasesIn = (words: string) =>
    matchesOf(words, visit).filter(isNamedDisease);
  if (kind === 'plan') return purposeMatches(text, visit);
  if (kind === 'result') {
    return diseasesIn(text).filter((match) => isReturnedTo(match, fact, visit));
  }
  // "CHF is likely caused by salt" is sure of the CHF.
  const subject = kind === 'reasoning' && EXPLAINED.exec(text)?.[1];
  return subject ? diseasesIn(subject) : [];
}

/** Conditions that the visit dealt with, though no heading names them. */
export function takenUpCodes(visit: Visit): Coded[] {
  return visit.reading.facts.flatMap((fact) =>
    codedFrom(takenUpMatches(fact, visit), {
      ...sourceOf(fact),
      warning: NOT_ASSESSED,
    }),
  );
}

/** The talk may add detail to what the note has, but never a condition. */
function statedCodes(fact: Fact, visit: Visit, isDictated: boolean): Coded[] {
  const { text, evidence } = fact;
  const cited = evidence.flatMap((index) => visit.utterances[index] ?? []);
  if (!cited.every(isClinician) || visit.reading.isStruckOff(text)) return [];
  const written = assertedTokens(text).map(({ word }) => word);
  const isWritten = (word: string) =>
    !isQualifier(word) && written.some((own) => own.startsWith(word));
  const matches = [
    ...matchesOf(text, visit),
    ...citedSentences(evidence, visit.utterances).flatMap((sentence) =>
      spokenMatches(sentence, visit),
    ),
  ]
    .filter(({ term }) => term.words.some(isWritten))
    .filter((match) => isDictated || match.term.isOurs || isNamedDisease(match))
    .sort((a, b) => b.score - a.score);
  return codedFrom(distinctMatches(matches), {
    ...sourceOf(fact),
    warning: NOT_ASSESSED,
  });
}

/** A diagnosis that the clinician spoke and the writer passed over. */
function spokenCodes(visit: Visit, isDictated: boolean): Coded[] {
  const { reading, utterances, unsettled } = visit;
  const stated = reading.facts.filter(
    ({ kind }) => !['negative', 'family', 'plan'].includes(kind),
  );
  const written = wordsOf(stated.map(({ text }) => text).join(' '));
  const subjects = new Set([
    ...written.filter(isTelling),
    ...regionOf(written),
  ]);
  return unsettled.slice(-MOST_FACTS_READ).flatMap((index) =>
    citedSentences([index], utterances)
      .filter((sentence) => sentence.endsWith('.'))
      .flatMap((sentence) => {
        const isTold = isDictated || DIAGNOSING.test(sentence);
        const matches = spokenMatches(sentence, visit).filter((match) =>
          isNamedDisease(match)
            ? isTold || match.term.words.some((word) => subjects.has(word))
            : isDictated && match.term.isOurs,
        );
        const source = {
          basis: `"${sentence}"`,
          evidence: [index],
          warning: NOT_ASSESSED,
        };
        return codedFrom(matches, source);
      }),
  );
}

/**
 * For a note with no assessment: what the clinician stated elsewhere, as in
 * "The x-ray shows a broken collarbone". The surest kinds of fact go first.
 */
export function unassessedCodes(visit: Visit): Coded[] {
  const isDictated = visit.utterances.every(isClinician);
  const byKind = SUREST_FIRST.map((kinds) =>
    visit.reading.facts
      .filter(({ kind }) => kinds.includes(kind))
      .slice(0, MOST_FACTS_READ)
      .flatMap((fact) => statedCodes(fact, visit, isDictated)),
  );
  const tiers = [
    ...byKind,
    takenUpCodes(visit),
    spokenCodes(visit, isDictated),
  ];
  const conditions = tiers
    .map((codes) => codes.filter((coded) => !isSymptom(coded)))
    .find((codes) => !codes.every(isCause));
  return conditions ?? (isDictated ? tiers.flat() : []);
}
