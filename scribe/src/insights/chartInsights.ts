import { readNote } from '../codes/noteReading';
import type { HistoryItem, PatientHistory } from '../history';
import { allergyCautions } from './allergyCautions';
import { conditionCautions } from './conditionCautions';
import { drugPairCautions } from './drugPairCautions';
import { withoutSources, type Flag } from './insight';
import { missingMonitoring } from './monitoring';
import { patientOf } from './patient';

export interface ChartInsight extends Pick<Flag, 'kind' | 'severity' | 'text'> {
  id: string;
  /** The very entries of the history that it rests on. */
  items: HistoryItem[];
}

const RULES = [
  allergyCautions,
  conditionCautions,
  drugPairCautions,
  missingMonitoring,
];

/** What the record alone shows, before any visit. The worst comes first. */
export function chartInsights(
  history: PatientHistory,
  date: string,
): ChartInsight[] {
  const reading = readNote([], []);
  const patient = patientOf({ reading, utterances: [], history, date });
  return RULES.flatMap((rule) => rule(patient)).map(
    ({ kind, severity, subject, text, sources }) => ({
      id: `${kind} ${subject}`,
      kind,
      severity,
      text: withoutSources(text),
      items: sources.flatMap(({ item }) => item ?? []),
    }),
  );
}
