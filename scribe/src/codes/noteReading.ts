import type { Fact, FactKind, ListName, Note } from '@chartwren/core';
import { readAllergies, type Allergy } from '../note/reading/allergies';
import { currentDrugs } from '../note/reading/currentDrugs';
import type { DrugAction } from '../note/reading/drugActions';
import {
  readFamilyHistory,
  type FamilyCondition,
} from '../note/reading/family';
import { readProblems, type Problem } from '../note/reading/problems';

/** What a note states, with the clinician's changes to its lists laid over. */
export interface NoteReading {
  facts: Fact[];
  problems: Problem[];
  drugs: DrugAction[];
  allergies: Allergy[];
  family: FamilyCondition[];
  /** Whether the clinician took a problem that this text names off the list. */
  isStruckOff(text: string): boolean;
}

const ITEM_KINDS = {
  problems: 'diagnosis',
  medications: 'medication',
  allergies: 'allergy',
  familyHistory: 'family',
} as const satisfies Record<ListName, FactKind>;

export function listItemFact(list: ListName, item: string): Fact {
  const kind = ITEM_KINDS[list];
  return kind === 'diagnosis'
    ? { kind, text: '', problem: item, evidence: [] }
    : { kind, text: item, problem: null, evidence: [] };
}

export function readNote(
  facts: Fact[],
  listEdits: Note['listEdits'],
): NoteReading {
  const edited = (list: ListName, action: 'add' | 'remove') =>
    listEdits
      .filter((edit) => edit.list === list && edit.action === action)
      .map(({ item }) => item);

  function listOf<T>(
    list: ListName,
    read: (facts: Fact[]) => T[],
    opening: (entry: T) => string,
  ): T[] {
    const removed = edited(list, 'remove').map((item) => item.toLowerCase());
    const kept = read(facts).filter(
      (entry) =>
        !removed.some((item) => item.startsWith(opening(entry).toLowerCase())),
    );
    const added = edited(list, 'add').map((item) => listItemFact(list, item));
    return [...kept, ...read(added)];
  }

  return {
    facts,
    problems: listOf('problems', readProblems, ({ name }) => name),
    drugs: listOf('medications', currentDrugs, ({ name }) => name),
    allergies: listOf('allergies', readAllergies, ({ substance, status }) =>
      status === 'noneKnown' ? 'no known' : substance,
    ),
    family: listOf(
      'familyHistory',
      readFamilyHistory,
      ({ relative, condition }) => `${relative}: ${condition}`,
    ),
    isStruckOff: (text) =>
      edited('problems', 'remove').some((item) =>
        text.toLowerCase().includes(item.toLowerCase()),
      ),
  };
}

/** The patient's age in years: from the chart, else as it was spoken. */
export function ageOf(
  facts: Fact[],
  birthDate: string | null,
  date: string,
): number | undefined {
  if (birthDate) {
    const years = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
    return years - (date.slice(5) < birthDate.slice(5) ? 1 : 0);
  }
  for (const { kind, text } of facts) {
    if (kind !== 'story' && kind !== 'reason') continue;
    const [, count, unit] =
      /^(?:an? )?(\d{1,3})[- ](year|month|week|day)s?[- ]old\b/i.exec(text) ??
      [];
    if (unit === 'year') return Number(count);
    if (unit) return unit === 'month' ? Math.floor(Number(count) / 12) : 0;
  }
  return undefined;
}
