import { findTerms, termsIn } from './terms';

export type Side = 'left' | 'right' | 'bilateral';

export interface SideMention {
  side: Side;
  /** The body part that it is said of, when one is next to it. */
  site: string | null;
  start: number;
  end: number;
}

export const PAIRED_PART =
  /\b(?:eye|ear|shoulder|arm|elbow|wrist|hand|thumb|breast|hip|thigh|knee|leg|calf|ankle|heel|foot)\b/gi;

const PAIRED_SITE = new RegExp(
  `^(?:${PAIRED_PART.source}|finger|toe|shin|forearm)$`,
);
const WELL =
  /^\s*(?:no|denies)\b|(?<!\b(?:not|less|\w+n't) (?:\w+ )?)\b(?:normal|fine|okay|good|clear|intact|healthy|strong|unaffected|asymptomatic|resolved|never|20\/?20|no (?:pain|problems?|trouble)|exam\w* of both|(?<!since )last (?:year|month))\b/i;
const CLAUSE_END = /[,;.?](?: |$)| (?:and|but|with|without) /;
const CLAUSE_REACH = 80;
const SIDE_WORD = /\b(?:left|right|bilateral(?:ly)?|both)\b/gi;
const POINTS_TO_SIDE =
  /\b(?:the|my|your|his|her|their|an?|on|of|in|with|for|that|this|lower|upper|mild|acute|chronic|bottom|top) $/i;
/** "Right here", "all right", "left work", "3 pills left". */
const OTHER_SENSE_AFTER =
  /^(?: (?:here|there|now|away|then|after\w*|before|when|where|about|around|at|on|in|into|over|under|up|down|off|out|through|back\b(?! pain)|next|by|behind|below|above|to|for|so|yeah|okay|thing|way|dose|time|direction|track|amount|medic\w+|it|me|him|her|them|a|an|the|my|your|this|that|work|home|school|alone|un(?:\w+e[dn])|i|you|we)\b|[- ]hand(?:ed|[- ]dominant))/i;
const NEVER_A_SIDE =
  /^(?: (?:thing|way|dose|time|direction|track|amount|place|call|medic\w+)\b|[- ]hand(?:ed|[- ]dominant))/i;
const LEAVES = /\b(?:i|he|she|they|we|\d+|pills|refills|none|nothing) $/i;
const MEANS_CORRECT = /(?:'s|'re|\b(?:is|not|feel|look|sound)s?) $/i;
const SITE_REACH = 28;

function siteBeside(text: string, start: number, end: number): string | null {
  const [ahead = ''] = text
    .slice(end, end + SITE_REACH)
    .replace(/^ of (?=(?:my|your|his|her) )/, ' ')
    .split(/[,;.?]| (?:and|but|is|was|with|of|to|than) /);
  const behind = text.slice(Math.max(0, start - SITE_REACH), start);
  const trailing = /(?:, | on |, on )(?:the |my |your )?$/.test(behind);
  const [site] = [
    ...termsIn(ahead, 'site'),
    ...(trailing ? termsIn(behind, 'site').slice(-1) : []),
  ];
  // "Ear pain" and "ear infection" are terms of their own.
  return site?.term.name ?? (/^ ear/.test(ahead) ? 'ear' : null);
}

function namesSide(word: string, before: string, after: string): boolean {
  if (NEVER_A_SIDE.test(after) || /\ball $/i.test(before)) return false;
  if (POINTS_TO_SIDE.test(before) || after.startsWith("'s")) return true;
  if (OTHER_SENSE_AFTER.test(after)) return false;
  const isCorrection = /\b(?:sorry|i mean|wait),? $/i.test(before);
  const qualifiesTerm = findTerms(after.slice(0, SITE_REACH))[0]?.start === 1;
  if (isCorrection || qualifiesTerm) return true;
  const goesOn = /^[- ]\p{L}/u.test(after);
  if (word === 'left')
    return (
      (!LEAVES.test(before) || /\d right, \d+ $/.test(before)) &&
      (goesOn || !/\b(?:has|have|is) $/i.test(before))
    );
  // "17 right, 24 left".
  return (
    (goesOn && !MEANS_CORRECT.test(before)) ||
    (/\d $/.test(before) && after.startsWith(','))
  );
}

/** Each word that names a side of the body. "Right" is mostly something else. */
export function findSides(text: string): SideMention[] {
  return [...text.matchAll(SIDE_WORD)].flatMap(
    ({ 0: written, index: start }) => {
      const word = written.toLowerCase();
      const end = start + word.length;
      const after = text.slice(end);
      const site = OTHER_SENSE_AFTER.test(after)
        ? null
        : siteBeside(text, start, end);
      if (word === 'left' || word === 'right') {
        return namesSide(word, text.slice(0, start), after)
          ? { side: word, site, start, end }
          : [];
      }
      const isSide = word !== 'both' || site || /^ sides\b/.test(after);
      return isSide ? { side: 'bilateral' as const, site, start, end } : [];
    },
  );
}

export function sidesOf(text: string): Set<Side> {
  return new Set(findSides(text).map(({ side }) => side));
}

export function isPaired(site: string): boolean {
  return PAIRED_SITE.test(site);
}

/** "The right knee is fine", "No pain on the left", "worse than the right". */
export function isUnaffected(
  text: string,
  { start, end }: Pick<SideMention, 'start' | 'end'>,
): boolean {
  const before = text.slice(Math.max(0, start - CLAUSE_REACH), start);
  const lead = before.split(/[,;.?] |\n| but /).at(-1) ?? '';
  const [sentence = ''] = text.slice(end, end + CLAUSE_REACH).split(/[.?] |\n/);
  const [own = '', next = ''] = sentence.split(CLAUSE_END);
  // "The right heel, skin's intact."
  const isBare = /^(?:(?:the|your) )? ?\w*$/i.test(lead + own);
  return (
    lead.endsWith('than the ') ||
    WELL.test(`${lead}${text.slice(start, end)}${own} ${isBare ? next : ''}`)
  );
}

/** The sides of a text that something is wrong with. */
export function affectedSides(text: string): SideMention[] {
  return findSides(text).filter((it) => !isUnaffected(text, it));
}
