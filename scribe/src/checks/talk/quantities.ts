export interface Quantity {
  value: number;
  /** Singular, as a chart writes it: "mg", "week". */
  unit: string | null;
  start: number;
  /** Where the number ends, and where its unit does. */
  end: number;
  unitEnd: number;
}

const DOSE_UNITS = ['mg', 'mcg', 'g', 'ml', 'meq', 'unit'];
const TIME_UNITS = ['second', 'minute', 'hour', 'day', 'week', 'month', 'year'];
const FAMILIES = [
  DOSE_UNITS,
  TIME_UNITS,
  ['kg', 'pound'],
  ['mm', 'cm', 'inch'],
];

const QUANTITY = new RegExp(
  String.raw`(?<![\p{L}\d]|\d[.,])(\d+(?:,\d{3})*(?:\.\d+)?)(?:[ -]?(?:more )?(${FAMILIES.flat().join('|')}|mil(?!e))(?:e?s)?\b)?`,
  'giu',
);

/** After a number, these make it a count and no strength. */
export const COUNTED = /^ (?:tablet|pill|capsule|puff|time)s?\b/;

/** Words that give a number without being one. */
const IMPLIED: [RegExp, number[]][] = [
  [
    /\b(?:an?|one|once|single|first|daily|next|last|yesterday|tomorrow|every|per|another)\b/i,
    [1],
  ],
  [
    /\b(?:two|twice|couple|both|second|double|pair|other|fortnight|bid)\b/i,
    [2],
  ],
  [/\b(?:three|third|triple|tid)\b|breakfast.*lunch|\bmeals?\b/i, [3]],
  [/\b(?:four|fourth|qid)\b/i, [4]],
  [/\b(?:five|fifth)\b/i, [5]],
  [/\btype i\b/i, [1]],
  [/\btype ii\b/i, [2]],
  [/\bhalf\b/i, [0.5, 1, 2, 1.5, 2.5, 30, 50]],
  [/\bquarter\b/i, [0.25, 1, 4, 15, 25]],
  [/\b(?:dozen|noon|midnight)\b/i, [12]],
  [/\b(?:pain|scale|rate|score)\b/i, [10]],
  [/\bambulance\b/i, [911]],
  [/\bhundreds\b/i, [100, 200, 300, 400]],
];

const DECADES =
  'twenties thirties forties fifties sixties seventies eighties nineties'.split(
    ' ',
  );

export function findQuantities(text: string): Quantity[] {
  return [...text.matchAll(QUANTITY)].map(
    ({ 0: whole, 1: digits = '', 2: unit, index }) => ({
      value: Number(digits.replaceAll(',', '')),
      unit: unit?.toLowerCase().replace(/^mil$/, 'ml') ?? null,
      start: index,
      end: index + digits.length,
      unitEnd: index + whole.length,
    }),
  );
}

export function firstValue(text: string | null): number | undefined {
  return findQuantities(text ?? '')[0]?.value;
}

export function valuesSaid(talk: string): Set<number> {
  return new Set([
    ...findQuantities(talk).map(({ value }) => value),
    ...DECADES.flatMap((decade, at) =>
      talk.includes(decade) ? [20 + at * 10, 120 + at * 10] : [],
    ),
    ...IMPLIED.flatMap(([words, values]) => (words.test(talk) ? values : [])),
  ]);
}

export function isDoseUnit(unit: string | null): boolean {
  return DOSE_UNITS.includes(unit ?? '');
}

export function isSameFamily(a: string | null, b: string | null): boolean {
  return FAMILIES.some(
    (units) => units.includes(a ?? '') && units.includes(b ?? ''),
  );
}

/** True when one could be a slip for the other. A dose is often said bare. */
export function areComparable(a: Quantity, b: Quantity): boolean {
  const isDose = ({ unit }: Quantity) => unit === null || isDoseUnit(unit);
  return isSameFamily(a.unit, b.unit) || (isDose(a) && isDose(b));
}
