import { milligramsIn } from '../drugs/strength';
import type { Row } from './tables/diagnosisTable';

/** What is said for each word of an RxNorm dose form. */
const FORMS: [string, RegExp][] = [
  ['Tablet', /\btab(?:let)?s?\b|\bODT\b/i],
  ['Capsule', /\bcap(?:sule)?s?\b/i],
  ['Suspension', /\bsuspension\b/i],
  ['Oral Solution', /\b(?:syrup|oral solution)\b/i],
  ['Ophthalmic Solution', /\beye ?drops?\b/i],
  ['Otic', /\bear ?drops?\b/i],
  ['Topical Cream', /\bcream\b/i],
  ['Topical Ointment', /\bointment\b/i],
  ['Topical Gel', /\bgel\b/i],
  ['Lotion', /\blotion\b/i],
  ['Shampoo', /\bshampoo\b/i],
  ['Suppository', /\bsuppositor(?:y|ies)\b/i],
  ['Nasal Spray', /\bnasal spray\b/i],
  ['Inhaler', /\binhaler\b/i],
];

const VARIANTS: [string, RegExp][] = [
  [
    'Extended Release',
    /\b(?:(?:extended|sustained)[- ]release|ER|X[LR]|SR)\b/i,
  ],
  ['Delayed Release', /\b(?:delayed[- ]release|enteric)\b/i],
  ['Chewable', /\bchewable\b/i],
  ['Disintegrating', /\b(?:disintegrating|dissolving|ODT)\b/i],
  ['Sublingual', /\b(?:sublingual\w*|under the tongue)\b/i],
  ['Effervescent', /\beffervescent\b/i],
  ['Abuse-Deterrent', /\babuse.deterrent\b/i],
  ['for Oral Suspension', /\bdispersible\b/i],
];

const STRENGTH = /([\d.]+) MG(?:\/(\w+))?/g;

/** The spoken strengths, in the unit that a product's name uses. */
function spokenStrengths(said: string, per: string | undefined): number[] {
  const percent = /([\d.]+) ?(?:%|percent)/.exec(said)?.[1];
  if (percent) return [Number(percent) * (per === 'MG' ? 0.01 : 10)];
  const volume = /mg ?(?:\/|per) ?([\d.]*) ?mL/i.exec(said);
  if (Boolean(volume) !== (per === 'ML')) return [];
  return milligramsIn(said).map((mg) => mg / Number(volume?.[1] || 1));
}

function hasStrength({ label }: Row, said: string): boolean {
  const own = [...label.matchAll(STRENGTH)];
  const spoken = spokenStrengths(said, own[0]?.[2]);
  const isOwn = (mg: number) =>
    own.some(([, figure]) => Math.abs(Number(figure) - mg) < mg / 1000);
  return spoken.length > 0 && spoken.every(isOwn);
}

/** The one product that has the spoken strength and form, if there is one. */
export function spokenProduct(products: Row[], said: string): Row | undefined {
  const form = FORMS.find(([, words]) => words.test(said))?.[0];
  if (!form) return undefined;
  const fitting = products.filter(
    (row) =>
      row.label.includes(form) &&
      hasStrength(row, said) &&
      VARIANTS.every(
        ([variant, words]) => !words.test(said) || row.label.includes(variant),
      ),
  );
  const plain = fitting.filter(({ label }) =>
    VARIANTS.every(
      ([variant, words]) => words.test(said) || !label.includes(variant),
    ),
  );
  const choices = plain.length > 0 ? plain : fitting;
  return choices.length === 1 ? choices[0] : undefined;
}
