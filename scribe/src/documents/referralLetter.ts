import {
  ASSESSMENT_PLAN_KINDS,
  topicsOf,
  type Fact,
  type FactKind,
  type LetterDetails,
  type Note,
  type Topic,
} from '@chartwren/core';
import { isPlain } from '../checks/plainWords';
import { readProblems } from '../note/reading/problems';
import { asSentence, stemsOf } from '../text/words';
import { headedList, paragraphs, signature } from './layout';
import { isPromised, planSteps } from './planSteps';

/** The rest of a social history is more than a consultant needs to be told. */
const HABITS: Topic[] = ['tobacco', 'alcohol'];

/** Of several referrals, those that the recipient or the reason points to. */
function referralsMeant(
  facts: Fact[],
  { recipient, reason }: LetterDetails,
): Fact[] {
  const all = planSteps(facts)
    .filter((step) => isPromised(step, 'referrals'))
    .map(({ fact }) => fact);
  const asked = stemsOf(`${recipient} ${reason}`).filter(
    (stem) => !isPlain(stem),
  );
  const meant = all.filter(({ text, problem }) =>
    stemsOf(`${text} ${problem ?? ''}`).some((stem) => asked.includes(stem)),
  );
  return meant.length > 0 ? meant : all;
}

function withCertainty(name: string, facts: Fact[]): string {
  const problem = readProblems(facts).find((each) => each.name === name);
  return problem?.status === 'suspected' ? `${name} (suspected)` : name;
}

function reasonOf({ text, problem }: Fact, facts: Fact[]): string {
  const referred = text.replace(
    /^refer(?:ral)? (?=to|for|back)/i,
    'I am referring ',
  );
  return problem
    ? `${asSentence(withCertainty(problem, facts))} ${referred}`
    : referred;
}

/** The note's own sentences for these facts, which read better than the facts. */
function asTold(facts: Fact[], note: Note): string {
  const sentences = note.sections
    .flatMap((section) => section.sentences)
    .filter(({ supported }) => supported);
  const told = facts.map(
    (fact) =>
      sentences.findLast((sentence) =>
        sentence.facts.some(
          ({ kind, text }) => kind === fact.kind && text === fact.text,
        ),
      )?.text ?? fact.text,
  );
  return [...new Set(told)].map(asSentence).join(' ');
}

function assessment(facts: Fact[], referrals: Fact[]): string[] {
  const decided = facts.filter(({ kind }) =>
    ASSESSMENT_PLAN_KINDS.includes(kind),
  );
  const problems = new Set(
    [...referrals, ...decided].map(({ problem }) => problem),
  );
  return [...problems].map((name) => {
    const texts = decided
      .filter(({ problem }) => problem === name)
      .map(({ text }) => text);
    const sentences = [name ? withCertainty(name, decided) : '', ...texts]
      .filter(Boolean)
      .map(asSentence);
    return [...new Set(sentences)].join(' ');
  });
}

export function referralLetter(
  note: Note,
  facts: Fact[],
  details: LetterDetails & { clinician: string },
): string {
  const of = (...kinds: FactKind[]) =>
    facts.filter(({ kind }) => kinds.includes(kind));
  const lines = (some: Fact[]) => some.map(({ text }) => asSentence(text));
  const referrals = referralsMeant(facts, details);
  const reason =
    details.reason ||
    referrals.map((fact) => reasonOf(fact, facts)).join(' ') ||
    '***';
  const habits = of('social').filter((fact) =>
    topicsOf(fact).some((topic) => HABITS.includes(topic)),
  );

  return paragraphs(
    `Dear ${details.recipient || 'Colleague'},`,
    `Thank you for seeing this patient.\nReason for referral: ${reason}`,
    asTold(of('reason', 'story', 'negative'), note),
    headedList('Background', lines([...of('history', 'family'), ...habits])),
    headedList('Medications', note.medications),
    headedList('Allergies', note.allergies),
    headedList('Examination', lines(of('exam'))),
    headedList('Results', lines(of('result'))),
    headedList('Assessment and plan', assessment(facts, referrals)),
    signature(details.clinician),
  );
}
