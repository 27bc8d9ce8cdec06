/** One entry of the chart, or of an earlier final note. */
export interface HistoryItem {
  text: string;
  /** YYYY-MM-DD, when known. */
  date: string | null;
  source: 'chart' | 'note';
}

export interface HistoryResult extends HistoryItem {
  loinc: string | null;
  value: number | null;
  unit: string | null;
}

/**
 * What was known of a patient before the visit. It feeds cautions and helps
 * to mend drug names, and never writes into the note.
 */
export interface PatientHistory {
  birthDate: string | null;
  problems: HistoryItem[];
  allergies: HistoryItem[];
  medications: HistoryItem[];
  familyHistory: HistoryItem[];
  /** Newest first; `text` names the test. */
  results: HistoryResult[];
}

export const NO_HISTORY: PatientHistory = {
  birthDate: null,
  problems: [],
  allergies: [],
  medications: [],
  familyHistory: [],
  results: [],
};
