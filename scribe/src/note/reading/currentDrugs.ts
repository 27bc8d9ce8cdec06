import type { Fact } from '@chartwren/core';
import { vaccinesIn } from '../../checks/talk/vaccines';
import type { DrugName } from '../../drugs/drugTable';
import { readDrugActions, type DrugAction } from './drugActions';

/** Equal for a brand and its generic, and for two words for one class. */
export function drugKey({ ingredients, classes }: DrugName): string {
  return ingredients.toSorted().join('/') || (classes[0] ?? '');
}

/** True when `wide` is the same drug as `drug`, or a class that holds it. */
export function covers(wide: DrugName, drug: DrugName): boolean {
  if (wide.kind === 'class') return drug.classes.includes(drugKey(wide));
  return (
    wide.ingredients.length === drug.ingredients.length &&
    wide.ingredients.every((part) => drug.ingredients.includes(part))
  );
}

export function isSameDrug(a: DrugAction, b: DrugAction): boolean {
  if (a.drug && b.drug) return drugKey(a.drug) === drugKey(b.drug);
  return a.name.toLowerCase() === b.name.toLowerCase();
}

function isEndedBy(taken: DrugAction, ending: DrugAction): boolean {
  const isNew = taken.action === 'start';
  if (isSameDrug(taken, ending)) {
    if (ending.action === 'declined') return isNew;
    if (ending.action === 'past') {
      const { kind, text } = ending.fact;
      return (
        kind === 'medication' ||
        (kind === 'plan' && text.startsWith('No longer') && !ending.directions)
      );
    }
    // A switch of salt or strength starts one and stops the other.
    const differs =
      taken.drug?.name !== ending.drug?.name ||
      (ending.dose !== null && ending.dose !== taken.dose);
    return !(isNew && differs);
  }
  const ordered = ending.action === 'stop' || ending.action === 'avoid';
  if (!ordered || taken.fact.kind === 'plan') return false;
  return Boolean(ending.drug && taken.drug && covers(ending.drug, taken.drug));
}

/** "Continue lisinopril" keeps the dose that the patient gave for it. */
function updated(taken: DrugAction, next: DrugAction): DrugAction {
  const restates = ['takes', 'continue', 'refill', 'start'].includes(
    next.action,
  );
  const isRescheduled =
    taken.dose !== null && !next.dose && next.directions === next.frequency;
  const keepsDose =
    next.action === 'hold' ||
    isRescheduled ||
    (restates && !next.dose && (taken.dose !== null || !next.frequency));
  if (!keepsDose) return next;
  const { dose, route } = taken;
  const changed =
    next.action !== 'hold' &&
    next.frequency !== null &&
    next.frequency !== taken.frequency;
  return changed
    ? { ...next, dose, directions: `${dose} ${next.directions}` }
    : {
        ...next,
        dose,
        route,
        frequency: taken.frequency,
        directions: taken.directions,
      };
}

/** The plan has the last word, and typed text is later than any talk. */
function inOrderOfEffect(facts: Fact[]): Fact[] {
  const rank = ({ kind }: Fact) =>
    ['story', 'medication', 'plan'].indexOf(kind);
  const time = ({ evidence }: Fact) => evidence.at(-1) ?? Number.MAX_VALUE;
  return facts.toSorted((a, b) => rank(a) - rank(b) || time(a) - time(b));
}

/** What is taken after the visit, each drug once. A held drug is included. */
export function currentDrugs(facts: Fact[]): DrugAction[] {
  let current: DrugAction[] = [];
  for (const next of readDrugActions(inOrderOfEffect(facts))) {
    if (['conditional', 'given', 'mentioned'].includes(next.action)) continue;
    if (['stop', 'avoid', 'declined', 'past'].includes(next.action)) {
      current = current.filter((taken) => !isEndedBy(taken, next));
    } else if (current.some((taken) => isSameDrug(taken, next))) {
      current = current.map((taken) =>
        isSameDrug(taken, next) ? updated(taken, next) : taken,
      );
    } else current.push(next);
  }
  const isNamedElsewhere = (wide: DrugName) =>
    current.some(
      ({ drug }) => drug?.kind !== 'class' && drug && covers(wide, drug),
    );
  // "Continue the inhaler" adds nothing to "Flovent inhaler".
  const describesAnother = (words: string) =>
    current.some(
      ({ drug, name, directions }) =>
        drug && ` ${name} ${directions} `.toLowerCase().includes(` ${words} `),
    );
  return current.filter(
    ({ drug, name, dose }) =>
      vaccinesIn(name).length === 0 &&
      (drug
        ? drug.kind !== 'class' || !isNamedElsewhere(drug)
        : dose !== null || !describesAnother(name)),
  );
}

/** What this visit's plan takes the patient off. */
export function stoppedDrugs(facts: Fact[]): DrugAction[] {
  const current = currentDrugs(facts);
  const before = currentDrugs(facts.filter(({ kind }) => kind !== 'plan'));
  const stops = readDrugActions(facts).filter(
    ({ action }) => action === 'stop',
  );
  return [...before, ...stops].filter(
    (drug, at, all) =>
      all.findIndex((other) => isSameDrug(other, drug)) === at &&
      !current.some(
        (taken) =>
          isSameDrug(taken, drug) ||
          (drug.action !== 'stop' &&
            drug.drug &&
            taken.drug &&
            covers(drug.drug, taken.drug)),
      ),
  );
}
