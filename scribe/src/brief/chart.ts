export interface Entry {
  text: string;
  /** YYYY-MM-DD, or as much of it as is known. */
  date: string | null;
  /** The record that says so, such as "Condition/<id>". */
  source: string;
}

export interface Problem extends Entry {
  icd10: string[];
  /** False for the diagnosis of one visit, which nobody marks as resolved. */
  ongoing: boolean;
}

export interface Allergy extends Entry {
  reactions: string[];
  severe: boolean;
  intolerance: boolean;
}

export interface Medication extends Entry {
  rxnorm: string[];
  /** The sources of the problems that the chart says it is for. */
  treats: string[];
  /** The last day on which the prescription is valid. */
  validUntil: string | null;
}

export interface Result extends Entry {
  loinc: string[];
  /** One number; or systolic and diastolic; or none, with `words` instead. */
  values: number[];
  words: string | null;
  unit: string | null;
  /** The laboratory's own judgement. */
  flag: 'normal' | 'abnormal' | 'critical' | null;
}

export interface Encounter extends Entry {
  setting: 'office' | 'urgent' | 'emergency' | 'inpatient';
}

/** What is current for a patient. Each list is newest first. */
export interface ChartLists {
  allergies: Allergy[];
  problems: Problem[];
  medications: Medication[];
  familyHistory: Entry[];
  results: Result[];
  encounters: Encounter[];
  /** Each text is a whole Assessment & Plan. */
  plans: Entry[];
  /** Tests and referrals that are still open. */
  orders: Entry[];
  procedures: Entry[];
  vaccines: Entry[];
}

export type ChartPart = keyof ChartLists;

export interface Chart extends ChartLists {
  /** Only a chart can show that something was never done. */
  origin: 'chart' | 'notes';
  patient: {
    birthDate: string | null;
    sex: 'female' | 'male' | null;
    deceased: boolean;
    source: string;
  } | null;
  /** Why the patient is coming. */
  reason: Entry | null;
  /** Lists that are not whole, so that absence from them proves nothing. */
  gaps: Partial<Record<ChartPart, 'unavailable' | 'cutOff'>>;
}

export const EMPTY_CHART: Chart = {
  origin: 'chart',
  patient: null,
  reason: null,
  gaps: {},
  allergies: [],
  problems: [],
  medications: [],
  familyHistory: [],
  results: [],
  encounters: [],
  plans: [],
  orders: [],
  procedures: [],
  vaccines: [],
};

export function newestFirst<T extends Pick<Entry, 'date'>>(entries: T[]): T[] {
  return entries.toSorted((a, b) => (b.date ?? '').localeCompare(a.date ?? ''));
}

/** The first of the items that share a key, in their order. */
export function firstOfEach<T>(items: T[], keyOf: (item: T) => string): T[] {
  const seen = new Set<string>();
  return items.filter((item) => {
    const key = keyOf(item).toLowerCase();
    return !seen.has(key) && seen.add(key);
  });
}
