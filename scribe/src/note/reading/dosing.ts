export interface Dosing {
  /** "20 mg", "2 puffs", or a bare "875" when no unit was spoken. */
  dose: string | null;
  route: string | null;
  frequency: string | null;
}

const NUMBER = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
const AMOUNT = String.raw`(?<![\w./-])${NUMBER}(?:(?:[/-]| to | or )${NUMBER})?`;
const TIME = 'minute|hour|day|night|week|month|year';

const STRENGTH_UNIT = String.raw`(?:mg|mcg|g|mL|mEq|units?)\b(?!/d?L)`;

const STRENGTH = new RegExp(`${AMOUNT} ?(?:${STRENGTH_UNIT}(?:/kg)?|%)`, 'i');
const COUNT = new RegExp(
  String.raw`${AMOUNT} (?:tablet|pill|capsule|puff|drop|spray|patch|capful|teaspoon)e?s?\b`,
  'i',
);
const BARE = new RegExp(
  String.raw`(?<=^[ ,]*(?:(?:to|at|the) )?)${AMOUNT}(?![\d./:-]*\d| ?(?:[ap]m\b|times|x\b|more|(?:${TIME}|refill|dose)s?\b))\b(?!-)`,
  'i',
);
const ROUTE =
  /\b(?:by mouth|orally|oral|PO|IV|IM|intra(?:venous|muscular|nasal)(?:ly)?|subcutaneous(?:ly)?|sublingual(?:ly)?|under the tongue|topical(?:ly)?|inhaled|rectal(?:ly)?|vaginal(?:ly)?|in (?:each|both|the (?:left|right)) (?:eye|ear|nostril)s?)\b/i;

const OFTEN = [
  String.raw`(?:once|twice|\d+(?:(?:-| to | or )\d+)? times)(?: (?:a|per|each|every) (?:${TIME})| daily| weekly| monthly)`,
  String.raw`(?:every|each) (?:other |\d+(?:(?:-| to | or )\d+)? )?(?:${TIME}|morning|evening)s?`,
  'daily|nightly|weekly|monthly|(?:a|per) day|most (?:days|nights)',
  '(?:at|before) (?:bedtime|bed|night)|in the (?:morning|evening)|morning and (?:night|evening)',
  '(?:with|before|after) (?:each meal|meals|breakfast|lunch|dinner|supper)',
  String.raw`(?:as|if|when) needed|prn|[bt]id|qid|q\d+h`,
].join('|');
const FREQUENCY = new RegExp(
  String.raw`\b(?:${OFTEN})\b(?:,? (?:and )?(?:${OFTEN})\b)*`,
  'i',
);

/** Reads the words that follow a drug's name. */
export function readDosing(directions: string): Dosing {
  const first = (pattern: RegExp) => pattern.exec(directions)?.[0] ?? null;
  return {
    dose: first(STRENGTH) ?? first(COUNT) ?? first(BARE),
    route: first(ROUTE),
    frequency: first(FREQUENCY),
  };
}
