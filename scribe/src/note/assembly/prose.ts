import type { Sentence } from '@chartwren/core';
import { asSentence, listed } from '../../text/words';
import { PATIENT, toClause } from './clauses';
import type { Pronoun } from './grammar';
import { areNear, runsOf, sentence, type CheckedFact } from './pieces';

interface Told {
  subject: string;
  predicate: string;
  fact: CheckedFact;
}

/** Whether two things said of the patient belong in one sentence. */
type Related = (first: CheckedFact, second: CheckedFact) => boolean;

const LONGEST_JOINED = 120;
const MOST_JOINED = 3;
const REPORTING = ['reports', 'also notes', 'reports', 'also reports'];
const ADDS_ON = /^(?:tried|took|feels|noticed|takes|uses)$/;
/** A denial or an aside would seem to reach whatever is joined on after it. */
const REACHES_ON =
  /,|\b(?:no|not|cannot|never|without|denies|which|that|when|if|whether|thinks|thought|unsure|may|might|used to)\b/;
/** "Lives alone" and "lives in a condo" are one home. */
const HOUSEHOLD = /^(lives (\w+)\b.*)\nlives (?!\2)(?=in |with |alone)/m;
const PLAIN_NEGATIVE = /^does not \w+(?: \w+){0,2}$/;

const isReport = (predicate: string) => /^reports (?!no\b)/.test(predicate);
const isOneThing = (subject: string) =>
  subject !== PATIENT && /^The .*(?:[^s]|ss)$/.test(subject);

function continuesSubject(first: Told, next: Told): boolean {
  if (first.subject === next.subject) return first.subject !== '';
  return (
    isOneThing(first.subject) &&
    (next.subject === 'It' ||
      (next.subject === 'The pain' && first.subject.endsWith(' pain')))
  );
}

function canJoin(run: Told[], next: Told, related: Related): boolean {
  const [first = next] = run;
  const last = run.at(-1) ?? next;
  const predicates = [...run, next].map(({ predicate }) => predicate);
  const all = predicates.join(' ');
  if (!continuesSubject(first, next) || last.fact.doubt || next.fact.doubt)
    return false;
  if (run.length >= MOST_JOINED || all.length > LONGEST_JOINED) return false;
  if (/[;"]|\b(?:and|but)\b/.test(all)) return false;
  if (arePlainNegatives(predicates)) return true;
  if (REACHES_ON.test(last.predicate)) return false;
  // "Without relief" after two remedies would be said of both.
  if (/\b(tried|took|used|began) .* \1 (?!while|after|when)/.test(all))
    return false;
  if (first.subject !== PATIENT) return true;
  // "Smokes and drinks daily" would say how often of both.
  if (!last.predicate.includes(' ')) return false;
  if (predicates.some(isReport))
    return run.length === 1 && predicates.every(isReport);
  return related(last.fact, next.fact);
}

/** "Does not drink much" would lend its "much" to the others. */
function arePlainNegatives(predicates: string[]): boolean {
  return predicates.every(
    (it) =>
      PLAIN_NEGATIVE.test(it) &&
      !/ (?:much|often|now|anymore|well|at|in|on|to|\w+ly)\b/.test(it),
  );
}

/** Predicates in one, with a verb that they share said once. */
function together(predicates: string[]): string {
  const [first = '', ...others] = predicates;
  const without = (shared: RegExp) => [
    first,
    ...others.map((it) => it.replace(shared, '')),
  ];
  if (predicates.every(isReport))
    return without(/^reports /).join(', as well as ');
  if (predicates.every((it) => it.startsWith('began ')))
    return without(/^began /).join(', ');
  if (arePlainNegatives(predicates)) {
    const sharesUse = predicates.every((it) => it.startsWith('does not use '));
    return listed(without(sharesUse ? /^does not use / : /^does not /), 'or');
  }
  const sharesIs =
    predicates.every((it) => it.startsWith('is ')) &&
    predicates.slice(0, -1).every((it) => /^is \w+$/.test(it));
  if (sharesIs) return listed(without(/^is /));
  return listed(predicates.join('\n').replace(HOUSEHOLD, '$1 ').split('\n'));
}

/** A sentence as it was written, for the next one to vary or lean on. */
interface Written {
  subject: string;
  wording: string;
  verb: string;
}

function subjectWording(
  { subject, fact }: Told,
  pronoun: Pronoun,
  before?: Written,
): string {
  if (subject !== PATIENT)
    return isOneThing(subject) && before?.wording === subject ? 'It' : subject;
  if (pronoun || !before) return pronoun ?? PATIENT;
  // With no pronoun to use, "The patient" in every sentence would drone.
  if (fact.kind === 'social') return '';
  return before.wording === PATIENT ? 'Patient' : PATIENT;
}

/** Findings as running prose: each gets a subject, and related ones share it. */
export function prose(
  facts: CheckedFact[],
  pronoun: Pronoun,
  related: Related = areNear,
): Sentence[] {
  const told = facts.map((fact) => ({ ...toClause(fact, pronoun), fact }));
  let reports = 0;
  let before: Written | undefined;
  return runsOf(told, (run, next) => canJoin(run, next, related)).map((run) => {
    const [{ subject, fact }] = run;
    const wording = subjectWording(run[0], pronoun, before);
    let predicate = together(run.map((it) => it.predicate));
    const [verb = ''] = predicate.split(' ');
    if (subject === PATIENT && !wording) {
      predicate = predicate.replace(/^(?:is|reports) (?:a )?/, '');
    } else if (subject === PATIENT && isReport(predicate)) {
      predicate = predicate.replace(
        verb,
        REPORTING[reports++ % REPORTING.length] ?? verb,
      );
    } else if (
      before?.subject === subject &&
      before.verb === verb &&
      ADDS_ON.test(verb)
    ) {
      predicate = `also ${predicate}`;
    }
    // A marked sentence may be removed, so the next does not lean on it.
    before = fact.doubt ? undefined : { subject, wording, verb };
    return sentence(
      asSentence(`${wording} ${predicate}`.trim()),
      run.map((it) => it.fact),
    );
  });
}
