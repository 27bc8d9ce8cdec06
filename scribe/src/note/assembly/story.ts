import type { Sentence } from '@chartwren/core';
import { ideasOf, shareWithin, SYMPTOMS, termsIn } from '../../checks/terms';
import { asSentence, withoutStop } from '../../checks/words';
import { isVerb, lowered, said, shapeOf, type Pronoun } from './grammar';
import {
  joined,
  paragraph,
  sentence,
  type CheckedFact,
  type Pieces,
} from './pieces';

/** A finding cut after its subject, so that two of them can share one. */
interface Clause {
  subject: string;
  predicate: string;
  facts: CheckedFact[];
}

const PATIENT = 'the patient';
const LONGEST_JOINED = 120;
const SHARED_VERB_JOINTS: Record<string, string> = {
  'reports ': ', as well as',
  'began ': ',',
};
const REPORTING = ['reports', 'also notes', 'reports', 'also reports'];

const ONSET =
  /^(?:\w+ ){0,3}(?:began|started|onset|appeared)\b|^(?:\w+ ){1,4}(?:for (?:about |the (?:past|last) |almost |over )?(?:\d|a few|a couple|several)|since )/i;
const TRIED =
  /^(?:has )?(?:tried|took|taken|used|been (?:taking|using|icing))\b/i;
const BARE_TOPIC =
  /^(?:pain|cough|rash|headache|swelling|numbness|lump|injury|dizziness|discomfort|spot|area)$/i;

/** Onset, then character and course as they were told, then what was tried. */
function inTellingOrder(facts: CheckedFact[]): CheckedFact[] {
  // "Began on Monday" must stay with the symptom that it follows.
  const runs: { symptoms: Set<string>; facts: CheckedFact[] }[] = [];
  for (const fact of facts) {
    const [named] = termsIn(fact.text, ...SYMPTOMS);
    const symptom = named?.term.name.replace(/.* pain$|injury|fall/, 'pain');
    const run = runs.at(-1);
    if (
      run &&
      (!symptom || run.symptoms.size === 0 || run.symptoms.has(symptom))
    ) {
      run.facts.push(fact);
    } else runs.push({ symptoms: new Set(), facts: [fact] });
    if (symptom) runs.at(-1)?.symptoms.add(symptom);
  }
  const rank = ({ text }: CheckedFact) =>
    TRIED.test(text) ? 2 : Number(!ONSET.test(text));
  return runs.flatMap(({ facts: run }, at) => {
    const fixed = at === 0 ? 0 : 1;
    const rest = run.slice(fixed).sort((a, b) => rank(a) - rank(b));
    return [...run.slice(0, fixed), ...rest];
  });
}

function toClause(fact: CheckedFact): Clause {
  const text = withoutStop(fact.text);
  const clause = (subject: string, predicate: string) => ({
    subject,
    predicate,
    facts: [fact],
  });
  switch (shapeOf(text)) {
    case 'patientVerb':
      return clause(PATIENT, lowered(text));
    case 'state':
      return clause(PATIENT, `is ${lowered(text)}`);
    case 'noun':
      return clause(PATIENT, `reports ${lowered(text)}`);
    case 'symptomVerb':
      return clause('It', lowered(text));
    case 'whole': {
      const [first = '', second = '', ...rest] = text.split(' ');
      if (!isVerb(second)) return clause('', text);
      const subject = BARE_TOPIC.test(first) ? `The ${lowered(first)}` : first;
      return clause(subject, [second, ...rest].join(' '));
    }
  }
}

function canJoin(first: Clause, second: Clause): boolean {
  const both = `${first.predicate} ${second.predicate}`;
  const isSameSubject =
    first.subject === second.subject ||
    (second.subject === 'It' && first.subject.startsWith('The '));
  return (
    first.subject !== '' &&
    isSameSubject &&
    first.facts.length === 1 &&
    !/^(tried|began) .* \1 (?!while|after|when)/.test(both) &&
    [...first.facts, ...second.facts].every(({ doubt }) => !doubt) &&
    both.length <= LONGEST_JOINED &&
    !/[;"]|\b(?:and|but)\b/.test(both) &&
    // A denial or an aside in the first half would seem to reach the second.
    !/,|\b(?:no|not|never|without|denies|which|that|when|if|thinks)\b/.test(
      first.predicate,
    )
  );
}

function joinedClauses(clauses: Clause[]): Clause[] {
  const result: Clause[] = [];
  for (const clause of clauses) {
    const last = result.at(-1);
    if (last && canJoin(last, clause)) {
      const [verb = ''] = /^(?:reports|began) /.exec(last.predicate) ?? [];
      const added = clause.predicate.startsWith(verb)
        ? clause.predicate.slice(verb.length)
        : clause.predicate;
      last.predicate += `${added === clause.predicate ? ' and' : SHARED_VERB_JOINTS[verb]} ${added}`;
      last.facts.push(...clause.facts);
    } else result.push(clause);
  }
  return result;
}

/** Findings as running prose: each gets a subject, and short ones pair up. */
function prose(facts: CheckedFact[], pronoun: Pronoun): Sentence[] {
  let reports = 0;
  let mentions = 0;
  return joinedClauses(facts.map(toClause)).map((clause, at, clauses) => {
    const { facts: stated } = clause;
    // A marked sentence may be removed, so no "it" leans on one.
    const previous = clauses[at - 1];
    const isRepeat =
      at % 3 !== 0 &&
      clause.subject.startsWith('The ') &&
      previous?.subject === clause.subject &&
      !previous.facts[0]?.doubt;
    const subject = isRepeat ? 'It' : clause.subject;
    if (subject !== PATIENT) {
      return sentence(
        asSentence(`${subject} ${clause.predicate}`.trim()),
        stated,
      );
    }
    const predicate = clause.predicate.replace(
      /^reports\b/,
      () => REPORTING[reports++ % REPORTING.length] ?? '',
    );
    // With no pronoun to use, "The patient" in every sentence would drone.
    if (!pronoun && (mentions++ % 3 === 1 || /^(?:is|was) /.test(predicate))) {
      return sentence(asSentence(`${PATIENT} ${predicate}`), stated);
    }
    return sentence(asSentence(said(pronoun, predicate)), stated);
  });
}

function regarding(problem: string, [first, ...rest]: Sentence[]): Sentence[] {
  if (!first) return [];
  if (shareWithin(ideasOf(problem), ideasOf(first.text)) > 0)
    return [first, ...rest];
  const text = `Regarding ${lowered(problem)}, ${lowered(first.text)}`;
  return [{ ...first, text }, ...rest];
}

/** The main complaint, then a paragraph for each other problem gone over. */
export function storyPieces(
  opening: Sentence[],
  facts: CheckedFact[],
  pronoun: Pronoun,
): Pieces {
  const about = (name: string | null) =>
    facts.filter(({ problem }) => problem === name);
  const others = new Set(facts.flatMap(({ problem }) => problem ?? []));
  const main = [...opening, ...prose(inTellingOrder(about(null)), pronoun)];
  const reviewed = [...others].map((name) =>
    regarding(name, prose(about(name), pronoun)),
  );
  return joined([main, ...reviewed].map(paragraph), '\n');
}
