import type { Topic } from '../topics';

/** Ways of naming some topics in a section's title or instruction. */
export interface Wording {
  /** Parted by commas. Case, plurals, hyphens and UK spellings do not matter. */
  says: string;
  means: Topic[];
  /** What it means beside another topic: in a plan, "labs" are orders. */
  beside?: Partial<Record<Topic, Topic[]>>;
  /** As a title it has several senses, and an instruction may pick one. */
  open?: true;
  /** An everyday word, which counts only where nothing clearer is said. */
  weak?: true;
}

export const PRESENT: Topic[] = ['reason', 'story', 'negatives'];
export const BACKGROUND: Topic[] = [
  'history',
  'medications',
  'allergies',
  'family',
  'social',
];
export const SUBJECTIVE = [...PRESENT, ...BACKGROUND];
export const OBJECTIVE: Topic[] = ['exam', 'results'];
export const ASSESSMENT: Topic[] = ['diagnoses', 'reasoning'];
export const SUBSTANCES: Topic[] = ['tobacco', 'alcohol', 'drugUse'];
export const ORDERED: Wording['beside'] = { plan: ['orders'] };
export const ADVISED: Wording['beside'] = { plan: ['advice'], family: [] };
/** Parts of the body name an exam, except where the patient is telling. */
export const SYSTEM: Wording['beside'] = {
  negatives: [],
  story: [],
  history: [],
  family: [],
  results: [],
  diagnoses: [],
  plan: [],
};
