import type { FactKind } from './fact';

export const BULLET = '• ';

/** Heads the actions that belong to the whole visit, not to one problem. */
export const GENERAL_LABEL = 'General';

/** Heads them when they are only the next visit and when to seek care. */
export const CLOSING_LABEL = 'Instructions';

export const PART_LABELS: Record<FactKind, string> = {
  reason: 'Chief complaint',
  story: 'History of present illness',
  negative: 'Review of systems',
  history: 'Medical history',
  medication: 'Medications',
  allergy: 'Allergies',
  family: 'Family history',
  social: 'Social history',
  exam: 'Physical exam',
  result: 'Results',
  diagnosis: 'Assessment',
  suspected: 'Assessment',
  reasoning: 'Assessment',
  plan: 'Plan',
};

/** The kinds that are filed under a problem. */
export const ASSESSMENT_PLAN_KINDS: readonly FactKind[] = [
  'diagnosis',
  'suspected',
  'reasoning',
  'plan',
];

const NOT_DISCUSSED = 'Not discussed.';
const NO_EXAM = 'No exam documented.';

/** What a section that collects these kinds reads when it has no facts. */
export function emptyBody(kinds: readonly FactKind[]): string {
  const objective = kinds.every((kind) => kind === 'exam' || kind === 'result');
  return objective && kinds.includes('exam') ? NO_EXAM : NOT_DISCUSSED;
}

export function isEmptyBody(body: string): boolean {
  return ['', NOT_DISCUSSED, NO_EXAM].includes(body.trim());
}

export interface ProblemBlock {
  /** The numbered line, without its number. */
  heading: string;
  /** The numbered line and the lines under it. */
  text: string;
  /** Where `text` begins in the body. */
  start: number;
}

const NUMBERED = /^[ \t]*(?:\d{1,2}[.)]|#\d{1,2}[.):]?)[ \t]+(\S.*)/gm;
const LABEL_AFTER_BLANK =
  /\n[ \t]*\r?\n(?=(?:General|Instructions|Follow-up):)/;

export function problemBlocks(body: string): ProblemBlock[] {
  return [...body.matchAll(NUMBERED)].map((match, index, matches) => {
    const rest = body.slice(match.index, matches[index + 1]?.index);
    const [text = ''] = rest.split(LABEL_AFTER_BLANK);
    const heading = match[1]?.trim() ?? '';
    return { heading, text: text.trimEnd(), start: match.index };
  });
}
