import { NO_HISTORY, type HistoryItem, type PatientHistory } from '../history';
import { newestFirst, type Allergy, type Entry } from './chart';
import type { Picture } from './picture';
import { testOf } from './results';
import { shortName } from './wording';

/** Worded as in a note's list: "Lisinopril (intolerance: cough)". */
function allergyText({ text, intolerance, reactions }: Allergy): string {
  const effects = reactions.map(shortName).join(', ').toLowerCase();
  const aside = [intolerance && 'intolerance', effects]
    .filter(Boolean)
    .join(': ');
  return aside ? `${shortName(text)} (${aside})` : shortName(text);
}

/**
 * The chart as the caution rules read it, after what is `known` from elsewhere.
 * `sources` leads from each of its items back to the chart.
 */
export function historyOf(
  { chart, problems, medications }: Picture,
  known = NO_HISTORY,
): { history: PatientHistory; sources: Map<HistoryItem, string> } {
  const sources = new Map<HistoryItem, string>();
  const source = chart.origin === 'chart' ? 'chart' : 'note';
  function item<More>(entry: Entry, more: More): HistoryItem & More {
    const made = {
      text: entry.text,
      date: entry.date,
      source,
      ...more,
    } as const;
    sources.set(made, entry.source);
    return made;
  }
  const results = chart.results.map((result) =>
    item(result, {
      text: testOf(result)?.name ?? result.text,
      loinc: result.loinc[0] ?? null,
      value: result.values[0] ?? null,
      unit: result.unit,
    }),
  );
  const history = {
    birthDate: chart.patient?.birthDate ?? known.birthDate,
    problems: known.problems.concat(problems.map((one) => item(one, {}))),
    allergies: known.allergies.concat(
      chart.allergies.map((one) => item(one, { text: allergyText(one) })),
    ),
    medications: known.medications.concat(
      medications.map((one) => item(one, {})),
    ),
    familyHistory: known.familyHistory.concat(
      chart.familyHistory.map((one) => item(one, {})),
    ),
    results: newestFirst([...known.results, ...results]),
  };
  return { history, sources };
}
