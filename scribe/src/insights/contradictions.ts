import { contextAt } from '../checks/context';
import { termsIn } from '../checks/terms';
import { findDrugs } from '../drugs/lexicon';
import { milligramsIn } from '../drugs/strength';
import type { HistoryItem } from '../history';
import { covers, drugKey } from '../note/reading/currentDrugs';
import { readDrugActions } from '../note/reading/drugActions';
import { capitalised } from '../text/words';
import { recordName, type Flag, type Sourced } from './insight';
import { recordedAllergies, type Patient } from './patient';
import { recordedDrugs } from './takenDrugs';

function flag(
  said: string,
  listed: string,
  from: Sourced,
  item: HistoryItem,
): Flag {
  return {
    kind: 'contradiction',
    severity: 'info',
    subject: item.text,
    text: `${said}, but ${recordName(item)} lists ${listed}; confirm which is right.`,
    sources: [from, { evidence: [], item }],
  };
}

function onAllergies({ reading, history }: Patient): Flag[] {
  return recordedAllergies(history.allergies).flatMap(
    ({ substance, status, item }) => {
      const [allergen] = findDrugs(substance);
      if (!allergen || status !== 'allergy') return [];
      const denial = reading.allergies.find(
        (said) =>
          said.status === 'noneKnown' ||
          (said.status === 'denied' &&
            findDrugs(said.substance).some((drug) => covers(drug, allergen))),
      );
      const listed = `an allergy to ${allergen.name}`;
      return denial
        ? flag('Drug allergy was denied', listed, denial.fact, item)
        : [];
    },
  );
}

function onDrugs({ reading, history }: Patient): Flag[] {
  const reported = readDrugActions(
    reading.facts.filter(({ kind }) => kind === 'medication'),
  );
  return recordedDrugs(history.medications).flatMap(({ drug, dose, item }) => {
    const said = reported.findLast(
      (it) => it.drug && drugKey(it.drug) === drugKey(drug),
    );
    if (!said || !item) return [];
    const name = capitalised(said.name);
    if (said.action === 'past') {
      return flag(`${name} is said not to be taken`, 'it', said.fact, item);
    }
    const [spoken] = milligramsIn(said.dose ?? '');
    const [listed] = milligramsIn(dose ?? '');
    const differs =
      drug.ingredients.length === 1 &&
      spoken &&
      listed &&
      Math.abs(spoken / listed - 1) > 0.01;
    return differs
      ? flag(
          `${name} is said to be ${said.dose}`,
          `${listed} mg`,
          said.fact,
          item,
        )
      : [];
  });
}

function onProblems({ reading, history }: Patient): Flag[] {
  const denials = reading.facts
    .filter(({ kind }) => kind === 'history' || kind === 'negative')
    .flatMap((fact) =>
      termsIn(fact.text, 'chronic condition')
        .filter(({ start, end }) => contextAt(fact.text, start, end).negated)
        .filter(({ end }) => /^(?:[.,]| or |$)/.test(fact.text.slice(end)))
        .map(({ term }) => ({ term, fact })),
    );
  return denials.flatMap(({ term, fact }) => {
    const item = history.problems.find(({ text }) =>
      termsIn(text, 'chronic condition').some((it) => it.term === term),
    );
    const said = `${capitalised(term.name)} was denied`;
    return item ? flag(said, 'it', fact, item) : [];
  });
}

/** What was said today, against the chart and earlier notes. */
export function contradictions(patient: Patient): Flag[] {
  return [onAllergies, onDrugs, onProblems].flatMap((find) => find(patient));
}
