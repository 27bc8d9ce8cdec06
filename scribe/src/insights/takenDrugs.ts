import type { Fact } from '@chartwren/core';
import type { NoteReading } from '../codes/noteReading';
import type { DrugName } from '../drugs/drugTable';
import { findDrugs } from '../drugs/lexicon';
import type { HistoryItem } from '../history';
import { covers, drugKey } from '../note/reading/currentDrugs';
import { readDosing, type Dosing } from '../note/reading/dosing';
import {
  OUT_OF_USE,
  readDrugActions,
  type DrugAction,
} from '../note/reading/drugActions';
import type { Sourced } from './insight';

/** A drug that the patient is on, or was given, as of the end of the visit. */
export interface Taken extends Sourced, Dosing {
  name: string;
  drug: DrugName;
  /** Started, raised or given at this visit. */
  isNew: boolean;
  /** It acts where it is put: skin, eye, ear or airway. */
  isLocal: boolean;
  directions: string;
  fact?: Fact;
}

const LOCAL_FORM =
  /\b(?:topical(?:ly)?|cream|ointment|gel|lotion|shampoo|(?:eye|ear) ?drops?|drops|ophthalmic|otic|vaginal(?:ly)?(?! ring))\b/i;

function isLocal(drug: DrugName, wording: string): boolean {
  return drug.classes.includes('local') || LOCAL_FORM.test(wording);
}

/** A brand is followed by its ingredients, which are what a rule is about. */
function nameOf({ name, kind, ingredients }: DrugName): string {
  return kind === 'brand' ? `${name} (${ingredients.join('/')})` : name;
}

function fromAction(taken: DrugAction, drug: DrugName): Taken {
  const { action, dose, route, frequency, directions, fact } = taken;
  const lead = fact.text.slice(0, taken.drug?.start).split(' ').slice(-3);
  return {
    name: nameOf(drug),
    drug,
    isNew: ['start', 'increase', 'given'].includes(action),
    isLocal: isLocal(drug, `${lead.join(' ')} ${directions}`),
    dose,
    route,
    frequency,
    directions,
    fact,
    evidence: fact.evidence,
  };
}

/** One product from all the names in a text, such as an entry of the chart. */
export function productNamed(text: string): DrugName | undefined {
  const [name = ''] = text.split(/ (?:for|instead of|with|while) /);
  const mentions = findDrugs(name);
  const parts = mentions.filter(({ kind }) => kind !== 'class');
  const [first] = parts;
  const ingredients = [...new Set(parts.flatMap((it) => it.ingredients))];
  if (!first || first.ingredients.length === ingredients.length) {
    return first ?? mentions[0];
  }
  const classes = parts.flatMap((it) => it.classes);
  const combined = { name: ingredients.join('/'), ingredients, classes };
  return { ...first, ...combined, kind: 'ingredient' };
}

export function recordedDrugs(items: HistoryItem[]): Taken[] {
  const all = items.flatMap((item): Taken | [] => {
    const { text } = item;
    const drug = productNamed(text);
    if (!drug || text.endsWith('(on hold)')) return [];
    return {
      name: nameOf(drug),
      drug,
      isNew: false,
      isLocal: isLocal(drug, text),
      ...readDosing(text),
      directions: text,
      evidence: [],
      item,
    };
  });
  return all.filter(
    ({ drug }, at) =>
      all.findIndex((other) => drugKey(other.drug) === drugKey(drug)) === at,
  );
}

/** What was said today goes before the record. */
export function takenDrugs(
  { drugs, facts }: Pick<NoteReading, 'drugs' | 'facts'>,
  record: HistoryItem[],
  identify: (name: string) => DrugName | undefined,
): Taken[] {
  const actions = readDrugActions(facts);
  const given = actions.filter(({ action }) => action === 'given');
  const spoken = [...drugs, ...given].flatMap((taken) => {
    const drug = taken.drug ?? identify(taken.name);
    return drug && taken.action !== 'hold' ? fromAction(taken, drug) : [];
  });
  const ended = actions.filter(
    ({ action, fact }) => OUT_OF_USE.includes(action) && fact.kind !== 'story',
  );
  const recorded = recordedDrugs(record).filter(
    ({ drug }) =>
      !ended.some((ending) => ending.drug && covers(ending.drug, drug)) &&
      !spoken.some((said) => drugKey(said.drug) === drugKey(drug)),
  );
  return [...spoken, ...recorded];
}
