import { editedLists, type Fact, type Note } from '@chartwren/core';
import { contextAt, isStated } from '../checks/context';
import { CONDITIONS, SYMPTOMS, termsIn } from '../checks/terms';
import { capitalised, withoutStop } from '../text/words';
import { readAllergies } from './reading/allergies';
import { currentDrugs, stoppedDrugs } from './reading/currentDrugs';
import type { DrugAction } from './reading/drugActions';
import { readFamilyHistory } from './reading/family';
import { readProblems } from './reading/problems';
import { standingFacts } from './standingFacts';

const REMARK =
  /,? (?:but|because|which|though|without|with (?:\w+ )?relief|to (?:see|help|reduce|prevent))\b.*/;
const FOLLOWED =
  /^(?:follow-up|recheck)(?: \d+ \w+)? (?:of|for|after(?=.* fracture\.$)) (?:an? )?([\w' -]{1,40})\.$/i;
const COMPLAINT_END = /[,;(]| (?:for|since|after|when|that|with|and follow)\b/;

/** The complaint stands in for a diagnosis that is not yet certain. */
function complaints(facts: Fact[]): string[] {
  return facts.flatMap(({ kind, text }) => {
    if (kind !== 'reason') return [];
    const [name = ''] = withoutStop(text).split(COMPLAINT_END);
    const [symptom] = termsIn(name, ...SYMPTOMS, 'sign');
    if (!symptom || termsIn(name, ...CONDITIONS).length > 0) return [];
    const { negated, other, uncertain } = contextAt(
      name,
      symptom.start,
      symptom.end,
    );
    return negated || other || uncertain
      ? []
      : capitalised(name.replace(/^(?:follow-up|evaluation) of /i, ''));
  });
}

/** With no complaint either, it is what the plan is for or the reasoning is about. */
function subjects(facts: Fact[]): string[] {
  return facts.flatMap(({ kind, text }) =>
    termsIn(text, ...SYMPTOMS).flatMap(({ start, end }) => {
      const isSubject =
        kind === 'plan'
          ? text.slice(0, start).endsWith(' for the ') &&
            text.slice(end) === '.'
          : kind === 'reasoning' && start === 0 && text.startsWith(' is ', end);
      return isSubject ? capitalised(text.slice(start, end)) : [];
    }),
  );
}

/** "Follow-up 4 weeks after left wrist fracture" names a problem that is known. */
function followed(facts: Fact[]): string[] {
  return facts.flatMap(({ kind, text }) => {
    const [, name = ''] = (kind === 'reason' && FOLLOWED.exec(text)) || [];
    const last = termsIn(name, ...CONDITIONS).at(-1);
    return last?.end === name.length &&
      isStated(contextAt(name, last.start, last.end))
      ? capitalised(name)
      : [];
  });
}

function problemList(facts: Fact[]): string[] {
  const problems = readProblems(facts);
  const isExplained = problems[0]?.status === 'established';
  const active = problems.filter(
    ({ status, name }) =>
      status === 'established' ||
      (status === 'history' && termsIn(name, 'chronic condition').length > 0),
  );
  const listed = [
    ...(isExplained ? [] : complaints(facts)),
    ...active.map(({ name }) => name),
  ];
  if (listed.length > 0 || problems.some(({ status }) => status !== 'history'))
    return listed;
  return [...followed(facts), ...subjects(facts)].slice(0, 1);
}

function allergyList(facts: Fact[]): string[] {
  return readAllergies(facts)
    .filter(({ status }) => status === 'allergy' || status === 'intolerance')
    .map(({ status, substance, reaction, uncertain }) => {
      const kind = [
        uncertain && 'possible',
        status === 'intolerance' && status,
      ];
      const remarks = [kind.filter(Boolean).join(' '), reaction].filter(
        Boolean,
      );
      const name = capitalised(substance);
      return remarks.length > 0 ? `${name} (${remarks.join(': ')})` : name;
    });
}

function medicationItem({ name, directions, action }: DrugAction): string {
  const item = `${capitalised(name)} ${directions}`.replace(REMARK, '').trim();
  return action === 'hold' ? `${item} (on hold)` : item;
}

function familyList(facts: Fact[]): string[] {
  return readFamilyHistory(facts).map(
    ({ relative, condition, age }) =>
      `${relative}: ${condition}${age === null ? '' : ` (age ${age})`}`,
  );
}

/** Reads the lists from the note's text, then lays the clinician's edits over. */
export function withLists(note: Note): Note {
  const facts = standingFacts(note);
  const distinct = (items: string[]) => [...new Set(items)];
  const lists = {
    problems: distinct(problemList(facts)),
    allergies: allergyList(facts),
    medications: currentDrugs(facts).map(medicationItem),
    familyHistory: distinct(familyList(facts)),
  };
  return {
    ...note,
    ...editedLists(lists, note.listEdits),
    stoppedMedications: stoppedDrugs(facts).map(({ name }) =>
      capitalised(name),
    ),
  };
}
