import { clipped } from './wording';

/** RxNorm writes units in capitals; a clinician's own words are left alone. */
const RXNORM_STRENGTH = /\d (?:MG|MEQ|UNT)\b/;
const PACKAGING =
  /^(?:(?:A?NDA\d+|Abuse-Deterrent|[\d.]+ (?:HR|ACTUAT|ML|DAY)) )+/;
const SALT =
  /(?<!ium|ous|zinc) (?:sulfate|phosphate|hydrochloride|hydrobromide|bitartrate|maleate|besylate|mesylate|propionate|sodium|potassium|calcium)$/;
const INGREDIENT = /^(.+?) ([\d.]+) (MG|MEQ|UNT)(\/)?/;
const ROUTE = /\b(?:topical|transdermal|ophthalmic|nasal|vaginal|otic)\b/i;

export interface DrugLabel {
  name: string;
  withDose: string;
}

function rxnormLabel(text: string): DrugLabel {
  const parts = text
    .replace(PACKAGING, '')
    .split(' / ')
    .map((part) => {
      const [, name = part, amount, unit, per] = INGREDIENT.exec(part) ?? [];
      // A concentration is not a dose, so it is not shown as one.
      const milligrams = unit === 'MG' && !per ? amount : undefined;
      const plain = name
        .toLowerCase()
        .replace(SALT, '')
        .replace(/(?<=^vitamin )\w/, (letter) => letter.toUpperCase());
      return { name: plain, milligrams };
    });
  const route = ROUTE.exec(text)?.[0].toLowerCase();
  const brand = /\[(.+)\]$/.exec(text)?.[1];
  const names = parts.map(({ name }) => name);
  const isInsulinMix =
    names.length > 1 && names.every((name) => name.includes('insulin'));
  const name = isInsulinMix
    ? `${brand ?? ''} insulin mix`.trim()
    : `${names.join('/')} ${route ?? ''}`.trim();
  const doses = parts.map(({ milligrams }) => milligrams);
  const dose = doses.every(Boolean) ? ` ${doses.join('/')} mg` : '';
  return { name, withDose: name + dose };
}

/** "24 HR Metformin hydrochloride 500 MG Oral Tablet" is "metformin 500 mg". */
export function drugLabel(text: string): DrugLabel {
  if (RXNORM_STRENGTH.test(text) && !text.startsWith('{')) {
    return rxnormLabel(text);
  }
  const withDose = /^\{.*\[(.+)\]$/.exec(text)?.[1] ?? clipped(text);
  const name = withDose.replace(/ [\d.,/-]+ ?(?:mc?g|units?|mL|mEq)\b.*/i, '');
  return { name, withDose };
}
