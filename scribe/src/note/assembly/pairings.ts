import { OTHER_PERSON } from '../../checks/people';
import { ideasOf, shareWithin, termsIn } from '../../checks/terms';
import { findDrugs } from '../../drugs/lexicon';

const OWNER = new RegExp(
  `(?<=^(?:(?:his|her|their|[mp]aternal|older|younger) )?)${OTHER_PERSON}\\b`,
  'i',
);
/** A sentence with two of one of these may say something different of each. */
const RIVALS = [
  /\b(?:left|right)\b/g,
  /\b(?:better|worse)\b/g,
  /\b(?:positive|negative|normal|elevated|high|low)\b/g,
  new RegExp(`\\b${OTHER_PERSON}\\b`, 'g'),
];
const RIVAL_TERMS = [['site'], ['test', 'vital']];

/** Whom a finding opens with: "mother" in "Mom has gout". Empty for the patient. */
export function ownerOf(text: string): string {
  return [...ideasOf(OWNER.exec(text)?.[0] ?? '')].join(' ');
}

function clausesOf(text: string): Set<string>[] {
  return text
    .split(/[,;] | (?:and|but|than|instead of) /)
    .map(ideasOf)
    .filter(({ size }) => size > 0);
}

/** "Right knee and left hip" has the words of "left knee", but not together. */
export function pairsOtherwise(fuller: string, part: string): boolean {
  const hasRivals = [
    findDrugs(fuller).map(({ name }) => name),
    ...RIVAL_TERMS.map((groups) =>
      termsIn(fuller, ...groups).map(({ term }) => term.name),
    ),
    ...RIVALS.map((rivals) => fuller.toLowerCase().match(rivals)),
  ].some((found) => new Set(found).size > 1);
  if (!hasRivals) return false;
  const clauses = clausesOf(fuller);
  return clausesOf(part).some((ideas) =>
    clauses.every((clause) => shareWithin(ideas, clause) < 1),
  );
}
