import type { Sentence } from '@chartwren/core';
import { asSentence, listed } from '../../text/words';
import { toClause, type Clause } from './clauses';
import { SOMEONE_ELSE } from './determiners';
import { LINK } from './grammar';
import { areNear, runsOf, sentence, type CheckedFact } from './pieces';
import { PATIENT, said, type Pronoun } from './voice';

interface Told extends Clause {
  fact: CheckedFact;
}

interface Setting {
  /** Whether two things said of the patient belong in one sentence. */
  related?: (first: CheckedFact, second: CheckedFact) => boolean;
  /** The reader already knows that the patient is meant. */
  introduced?: boolean;
}

const LONGEST_JOINED = 120;
const MOST_JOINED = 3;
const MOST_PRONOUNS_IN_A_ROW = 2;
const REPORTING = ['reports', 'also notes', 'describes', 'also reports'];
const ADDS_ON =
  /^(?:tried|took|feels|noticed|takes|uses|has(?! n| been| had)) /;
/** A denial or an aside would seem to reach whatever is joined on after it. */
const REACHES_ON =
  /,|\b(?:no|not|cannot|never|without|denies|who|which|that|when|if|whether|thinks|thought|unsure|may|might|used to)\b/;
/** A word that would seem to be said of a whole list of symptoms. */
const QUALIFIER = new RegExp(
  String.raw`[;("\d]|\b(?!and\b)(?:${LINK}|no|not|mild|slight|little|lot|some|severe|left|right|possible|occasional|intermittent|constant|chronic|new|\w+ly)\b`,
);
/** "Lives alone" and "lives in a condo" are one home, as two "works" are one job. */
const ONE_SETTING =
  /^((lives|works) (\w+)\b.*)\n\2 (?!\3)(?=(?:in|at|with) |alone)/m;
/** With no subject, these would read as the clinician's. */
const OPINION =
  /^(?:(?:is|was|does|not|also|still) )*(?:concerned|worrie[sd]|think|thought|believe|suspect|wonder|unsure)/;
const MAIN_VERB = /^(?:has )?(?:been )?(?!is |was |had )(\w{4})/;
const PLAIN_DENIAL = new RegExp(
  `^denies (?!.*(?:,| ${LINK} | (?:\\w*day|now|lately|recently)\\b))`,
);
const PLAIN_NEGATIVE = /^does not \w+(?: \w+){0,2}$/;

const isReport = (predicate: string) => /^reports (?!no\b)/.test(predicate);
const isBareReport = (it: string) => isReport(it) && !QUALIFIER.test(it);
const isOneThing = (subject: string) =>
  subject !== PATIENT && /^The .*(?:[^s]|ss)$/.test(subject);

/** What stands for a subject that was just named. */
function standIn(subject: string): string {
  if (isOneThing(subject)) return 'It';
  return /^(?:The [\w -]+[^su]|(?:His |Her )?[Ss]ymptom)s$/.test(subject)
    ? 'They'
    : subject;
}

function continuesSubject(first: Told, next: Told): boolean {
  if (first.subject === next.subject) return first.subject !== '';
  return (
    isOneThing(first.subject) &&
    (next.subject === 'It' ||
      (next.subject === 'The pain' && first.subject.endsWith(' pain')))
  );
}

/** "Does not drink much" would lend its "much" to the others. */
function arePlainNegatives(predicates: string[]): boolean {
  return predicates.every(
    (it) =>
      PLAIN_NEGATIVE.test(it) &&
      !/ (?:much|often|now|anymore|well|at|in|on|to|\w+ly)\b/.test(it),
  );
}

function canJoin(run: Told[], next: Told, { related = areNear }: Setting) {
  const [first = next] = run;
  const last = run.at(-1) ?? next;
  const predicates = [...run, next].map(({ predicate }) => predicate);
  const all = predicates.join(' ');
  if (!continuesSubject(first, next) || last.fact.doubt || next.fact.doubt)
    return false;
  if (all.replaceAll('reports ', '').length > LONGEST_JOINED) return false;
  if (predicates.every(isBareReport)) return true;
  if (run.length >= MOST_JOINED || /[;"]|\b(?:and|but)\b/.test(all))
    return false;
  if (arePlainNegatives(predicates)) return true;
  if (predicates.every((it) => /^reports no [^,]+$/.test(it))) return true;
  if (predicates.some((it) => it.startsWith('denies ')))
    return predicates.every((it) => PLAIN_DENIAL.test(it));
  if (REACHES_ON.test(last.predicate)) return false;
  // "Without relief" after two remedies would be said of both.
  if (/\b(tried|took|used|began) .* \1 (?!while|after|when)/.test(all))
    return false;
  if (first.subject !== PATIENT) return true;
  // "Smokes and drinks daily" would say how often of both.
  if (!last.predicate.includes(' ')) return false;
  if (predicates.some((it) => it.startsWith('reports '))) return false;
  // "Smokes at parties and smokes weekly" is one habit told twice.
  const verbs = new Set(predicates.map((it) => MAIN_VERB.exec(it)?.[1] ?? it));
  return (
    (verbs.size === predicates.length ||
      ONE_SETTING.test(predicates.join('\n'))) &&
    related(last.fact, next.fact)
  );
}

/** Predicates in one, with a verb that they share said once. */
function together(predicates: string[]): string {
  const [first = '', ...others] = predicates;
  const without = (shared: RegExp) => [
    first,
    ...others.map((it) => it.replace(shared, '')),
  ];
  const allOpen = (opening: string) =>
    predicates.every((it) => it.startsWith(opening));
  if (others.length === 0) return first;
  if (predicates.every(isBareReport))
    return listed(without(/^reports /).flatMap((it) => it.split(/,? and /)));
  if (allOpen('reports no ')) return listed(without(/^reports /));
  if (allOpen('denies ')) return listed(without(/^denies (?:any )?/), 'or');
  if (allOpen('began ')) return without(/^began /).join(', ');
  if (arePlainNegatives(predicates)) {
    const sharesUse = allOpen('does not use ');
    return listed(without(sharesUse ? /^does not use / : /^does not /), 'or');
  }
  if (
    allOpen('is ') &&
    predicates.slice(0, -1).every((it) => /^is \w+$/.test(it))
  )
    return listed(without(/^is /));
  return listed(predicates.join('\n').replace(ONE_SETTING, '$1 ').split('\n'));
}

/** After a sentence about a relative, a pronoun or a missing subject could be theirs. */
function isClear(pronoun: Pronoun, next: Told, before?: Clause): boolean {
  if (!before) return pronoun !== null;
  const { subject, predicate } = before;
  const mayBeTheirs =
    pronoun === null &&
    (next.fact.kind !== 'social' || /^(?:is|was|has) /.test(next.predicate));
  if (subject === PATIENT)
    return !(mayBeTheirs ? SOMEONE_ELSE : /\bwho\b/).test(predicate);
  // After "The pain is sharp", a bare "Woke at night" would be said of the pain.
  if (pronoun === null && next.fact.kind === 'story') return false;
  return !SOMEONE_ELSE.test(subject || predicate);
}

/** Findings as running prose: each gets a subject, and related ones share it. */
export function prose(
  facts: CheckedFact[],
  pronoun: Pronoun,
  setting: Setting = {},
): Sentence[] {
  const told = facts.map((fact) => ({ ...toClause(fact, pronoun), fact }));
  let before = setting.introduced
    ? { subject: PATIENT, predicate: '' }
    : undefined;
  let reports = 0;
  let pronouns = 0;

  const varied = (predicate: string) => {
    if (isReport(predicate)) {
      reports = isReport(before?.predicate ?? '') ? reports + 1 : 0;
      return predicate.replace(
        /^\w+/,
        REPORTING[reports % REPORTING.length] ?? '',
      );
    }
    const verb = ADDS_ON.exec(predicate)?.[0];
    const repeats = verb && verb === ADDS_ON.exec(before?.predicate ?? '')?.[0];
    return repeats ? `also ${predicate}` : predicate;
  };

  return runsOf(told, (run, next) => canJoin(run, next, setting)).map((run) => {
    const [first] = run;
    const predicate = together(run.map((it) => it.predicate));
    const subject =
      first.subject === before?.subject
        ? standIn(first.subject)
        : first.subject;
    const worded = subject === PATIENT ? varied(predicate) : predicate;
    const usesPronoun =
      subject === PATIENT &&
      isClear(pronoun, first, before) &&
      (pronoun !== null || !OPINION.test(worded)) &&
      (pronouns < MOST_PRONOUNS_IN_A_ROW || first.fact.kind === 'social');
    const text = usesPronoun ? said(pronoun, worded) : `${subject} ${worded}`;
    pronouns = usesPronoun ? pronouns + 1 : 0;
    // A marked sentence may be removed, so the next does not lean on it.
    before = first.fact.doubt
      ? undefined
      : { subject, predicate: isReport(predicate) ? predicate : worded };
    return sentence(
      asSentence(text.trim()),
      run.map(({ fact }) => fact),
    );
  });
}
