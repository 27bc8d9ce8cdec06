export interface VaccineMention {
  start: number;
  end: number;
  /** The disease that it prevents, which its names share. */
  against: string;
}

/** A vaccine's own names, then those that need a word such as "shot". */
const VACCINES = [
  ['influenza', 'fluzone|flumist', 'flu|influenza'],
  ['tetanus', 'tdap|dtap|boostrix', 'tetanus|whooping cough|pertussis'],
  ['HPV', 'gardasil', 'hpv'],
  ['measles', 'mmr', 'measles'],
  ['shingles', 'shingrix', 'shingles|zoster'],
  ['pneumonia', 'prevnar|pneumovax', 'pneumonia|pneumococcal'],
  ['meningitis', 'menveo|menactra', 'meningitis|meningococcal'],
  ['COVID', 'comirnaty|spikevax', 'covid(?:-19)?'],
  ['RSV', 'arexvy|abrysvo', 'rsv'],
] as const;
const VACCINE = new RegExp(
  VACCINES.map(
    ([, names, diseases]) =>
      String.raw`\b((?:${names})(?: vaccine| shot)?|(?:${diseases}) (?:vaccin\w+|shots?|jab|booster|one))\b`,
  ).join('|'),
  'gi',
);

export function vaccinesIn(text: string): VaccineMention[] {
  return [...text.matchAll(VACCINE)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
    against: VACCINES[match.slice(1).findIndex(Boolean)]?.[0] ?? '',
  }));
}
