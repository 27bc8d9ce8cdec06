import { termsIn } from './terms';

export type Side = 'left' | 'right' | 'bilateral';

export interface SideMention {
  side: Side;
  /** The body part that it is said of, when one is next to it. */
  site: string | null;
  start: number;
  end: number;
}

const SIDE_WORD = /\b(?:left|right|bilateral(?:ly)?|both)\b/gi;
const POINTS_TO_SIDE =
  /\b(?:the|my|your|his|her|their|an?|on|of|in|with|for|that|this|lower|upper|mild|acute|chronic|bottom|top) $/i;
/** "Right here", "all right", "left work", "3 pills left". */
const OTHER_SENSE_AFTER =
  /^(?: (?:here|there|now|away|then|after\w*|before|when|where|about|around|at|on|in|into|over|under|up|down|off|out|through|back\b(?! pain)|next|by|behind|below|above|to|for|so|yeah|okay|thing|way|dose|time|direction|track|amount|medic\w+|it|me|him|her|them|a|an|the|my|your|this|that|work|home|school|alone|untreated|i|you|we)\b|[- ]hand(?:ed|[- ]dominant))/i;
const NEVER_A_SIDE =
  /^(?: (?:thing|way|dose|time|direction|track|amount|place|call|medic\w+)\b|[- ]hand(?:ed|[- ]dominant))/i;
const SITE_REACH = 24;

function siteBeside(text: string, start: number, end: number): string | null {
  const [ahead = ''] = text
    .slice(end, end + SITE_REACH)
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

/** Each word that names a side of the body. "Right" is mostly something else. */
export function findSides(text: string): SideMention[] {
  return [...text.matchAll(SIDE_WORD)].flatMap(({ 0: written, index }) => {
    const word = written.toLowerCase();
    const end = index + word.length;
    const [before, after] = [text.slice(0, index), text.slice(end)];
    if (NEVER_A_SIDE.test(after) || /\ball $/i.test(before)) return [];
    const isOtherSense = OTHER_SENSE_AFTER.test(after);
    const site = isOtherSense ? null : siteBeside(text, index, end);
    const place = { site, start: index, end };
    if (word !== 'left' && word !== 'right') {
      const isSide = word !== 'both' || site || /^ sides\b/.test(after);
      return isSide ? { side: 'bilateral' as const, ...place } : [];
    }
    const standsAlone =
      word === 'left'
        ? !/\b(?:i|he|she|they|we|has|have|is|\d+|pills|refills|none|nothing) $/i.test(
            before,
          )
        : /^[- ]\p{L}/u.test(after) &&
          !/(?:'s|'re|\b(?:is|not|feel|look|sound)s?) $/i.test(before);
    const isSide =
      POINTS_TO_SIDE.test(before) ||
      after.startsWith("'s") ||
      (/\b(?:sorry|i mean|wait),? $/i.test(before) && !isOtherSense) ||
      (word === 'right' && /\d $/.test(before) && after.startsWith(',')) ||
      (!isOtherSense && standsAlone);
    return isSide ? { side: word, ...place } : [];
  });
}

export function sidesOf(text: string): Set<Side> {
  return new Set(findSides(text).map(({ side }) => side));
}
