import type { Fact } from '@chartwren/core';
import type { Result } from '../brief/chart';
import { testOf } from '../brief/results';
import { contextAt } from '../checks/context';
import type { HistoryResult } from '../history';
import type { Sourced } from './insight';

export interface KnownResult extends Sourced {
  /** An id from brief/tests.tsv. */
  test: string;
  result: Result;
}

const SPOKEN_RESULT =
  /\b(potassium|sodium|calcium|INR|blood pressure|BP|A1c|glucose|e?GFR|creatinine|hemoglobin|platelets|TSH|LDL|ALT|PSA|PHQ-9|WBC)\b(?: (?:is|was|of|at|level|count|today|now|still|about|around|low|high|elevated|down to|up to|dropped to))*[:,]? (\d+(?:\.\d+)?)(?:\/(\d+))?(?![\d,]*\d| (?:year|month|week|day|mg(?!\/)|mEq(?!\/)))/gi;

function known(
  fields: Pick<Result, 'text' | 'date' | 'loinc' | 'values' | 'unit'>,
  source: Sourced,
): KnownResult[] {
  const result = { ...fields, source: '', words: null, flag: null };
  const test = testOf(result)?.id;
  return test ? [{ test, result, ...source }] : [];
}

export function spokenResults(facts: Fact[], date: string): KnownResult[] {
  return facts
    .filter(({ kind }) => kind !== 'plan' && kind !== 'family')
    .flatMap(({ text, evidence }) =>
      [...text.matchAll(SPOKEN_RESULT)].flatMap((match) => {
        const [whole, name = '', ...figures] = match;
        const held = contextAt(text, match.index, match.index + whole.length);
        if (held.other || held.conditional || /goal|target/i.test(text))
          return [];
        const values = figures.filter(Boolean).map(Number);
        const fields = { text: name, date, loinc: [], values, unit: null };
        return known(fields, { evidence });
      }),
    );
}

export function recordedResults(items: HistoryResult[]): KnownResult[] {
  return items.flatMap((item) => {
    const { text, date, unit } = item;
    const loinc = item.loinc ? [item.loinc] : [];
    const values = item.value === null ? [] : [item.value];
    return known({ text, date, loinc, values, unit }, { evidence: [], item });
  });
}
