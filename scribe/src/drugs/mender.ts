import { findDrugs } from './lexicon';
import { isDrugWord, isOrdinaryWord } from './realWords';
import { closestDrug, type SoundAlike } from './soundAlike';

export interface MendOptions {
  /** Entries of the patient's medication list. */
  knownDrugs?: string[];
  /** Imported tables protect every other drug name and medical term too. */
  terminology?: { knowsWord(word: string): boolean; knowsEveryDrug(): boolean };
}

export interface Mended {
  text: string;
  mended: { heard: string; written: string }[];
}

interface Word {
  text: string;
  start: number;
  end: number;
  isReal: boolean;
}

type FindDrug = (heard: string) => SoundAlike | undefined;

interface Mend {
  start: number;
  end: number;
  written: string;
  score: number;
}

const WORD = /[\p{L}\d]+(?:['’]\p{L}+)*/gu;
const MIN_LETTERS = 5;
const MAX_LETTERS = 30;
const BRAND_LETTERS = { tooFewToTell: 6, most: 10 };
const NEARBY_CHARACTERS = 80;
const LEAST_SCORE = {
  beforeDose: 0.93,
  amidDrugTalk: 0.99,
  elsewhere: 1.06,
  joined: 1.06,
};
const NEARLY_THE_SAME = {
  charted: { likeness: 0.75, score: LEAST_SCORE.amidDrugTalk },
  other: { likeness: 0.8, score: LEAST_SCORE.elsewhere },
};

const DRUG_TALK =
  /\b(?:tak(?:e[sn]?|ing)|took|tr(?:y|ied|ying)|us(?:e[ds]?|ing)|(?:am|is|was|been|[a-z]+['’](?:m|s|re)|me|you|also|still) on|start\w*|stop\w*|continu\w+|giv\w+|gave|called|prescri\w+|refill\w*|medic\w+|meds?|pills?|tablets?|inhalers?|puffers?|cream|dos\w+|allerg\w+|mg|milligrams?)\b/i;
const DOSE = /^,? [\d.]+ ?(?:mg|mcg|units|m[a-z]+grams?)\b/i;
const BEFORE_A_NAME =
  /\b(?:dr|doctor|mr|mrs|ms|miss|nurse|name is|name['’]s|named|hi|hello|hey|thanks|thank you|morning|bye|wife|husband|son|daughter|friend|call me)[.,]? $/i;

function wordsOf(text: string, { terminology }: MendOptions): Word[] {
  return [...text.matchAll(WORD)].map(({ 0: word, index: start }) => {
    const lower = word.toLowerCase();
    const isReal =
      !/^[a-z]+$/.test(lower) ||
      lower.length === 1 ||
      lower.length > MAX_LETTERS ||
      isDrugWord(lower) ||
      isOrdinaryWord(lower) ||
      (terminology?.knowsWord(lower) ?? false);
    return { text: word, start, end: start + word.length, isReal };
  });
}

function amidDrugTalk(text: string, { start, end }: Word): boolean {
  const from = Math.max(0, start - NEARBY_CHARACTERS);
  const nearby = text.slice(from, end + NEARBY_CHARACTERS);
  return DRUG_TALK.test(nearby) || findDrugs(nearby).length > 0;
}

function leastScore(text: string, word: Word): number {
  if (DOSE.test(text.slice(word.end, word.end + 30)))
    return LEAST_SCORE.beforeDose;
  return LEAST_SCORE[amidDrugTalk(text, word) ? 'amidDrugTalk' : 'elsewhere'];
}

/** After a title or greeting, with or without a first name between. */
function isPersonsName(text: string, { start }: Word): boolean {
  const before = text.slice(Math.max(0, start - 40), start);
  return (
    BEFORE_A_NAME.test(before) ||
    BEFORE_A_NAME.test(before.replace(/[A-Z][a-z]+ $/, ''))
  );
}

/**
 * Brands are short, coined words, and thousands crowd around each drug. So a
 * short word is surely a mishearing only of a common drug with its very rhythm.
 */
function mayBeBrand(heard: string, match: SoundAlike): boolean {
  if (match.likeness === 1 || heard.length > BRAND_LETTERS.most) return false;
  const isPlainSlip = match.hasSameRhythm && match.drug.tier === 1;
  return !isPlainSlip || heard.length <= BRAND_LETTERS.tooFewToTell;
}

/**
 * Without RxNorm an unknown word may be a rare drug, and a dose beside it is no
 * sign that it was misheard. It must then sound nearly the same as a known one.
 */
function drugFinder({ knownDrugs, terminology }: MendOptions): FindDrug {
  const chart = new Set(
    knownDrugs?.flatMap(findDrugs).flatMap((drug) => drug.ingredients),
  );
  return (heard) => {
    const match = closestDrug(heard, chart);
    if (!match) return undefined;
    const isCharted = match.drug.ingredients.some((part) => chart.has(part));
    const { likeness, score } =
      NEARLY_THE_SAME[isCharted ? 'charted' : 'other'];
    const isNear =
      match.likeness >= likeness &&
      match.score >= score &&
      (isCharted || !mayBeBrand(heard, match));
    return isNear || terminology?.knowsEveryDrug() ? match : undefined;
  };
}

function mendWord(
  text: string,
  word: Word,
  findDrug: FindDrug,
): Mend | undefined {
  if (word.isReal || word.text.length < MIN_LETTERS) return undefined;
  const match = findDrug(word.text);
  if (!match || match.score < leastScore(text, word)) return undefined;
  return { ...word, written: match.drug.name, score: match.score };
}

function mendSplit(
  text: string,
  [first, second]: [Word, Word],
  findDrug: FindDrug,
): Mend | undefined {
  const heard = text.slice(first.start, second.end);
  if (!/^[a-z]+[ -][a-z]+$/i.test(heard)) return undefined;
  const joined = (first.text + second.text).toLowerCase();
  if (joined.length <= MIN_LETTERS) return undefined;
  // Two real words are joined only when they spell the drug exactly.
  const bothReal = first.isReal && second.isReal;
  if (bothReal && !(isDrugWord(joined) && amidDrugTalk(text, first))) {
    return undefined;
  }
  if (findDrugs(heard).length > 0) return undefined;
  const match = findDrug(joined);
  if (!match || match.score < LEAST_SCORE.joined) return undefined;
  const written = match.drug.name;
  if (isDrugWord(joined) && written.toLowerCase() !== joined) return undefined;
  if (bothReal && match.drug.kind === 'class') return undefined;
  return { start: first.start, end: second.end, written, score: match.score };
}

/** Rewrites misheard drug names. A word or a drug that is known is never changed. */
export function mendDrugNames(text: string, options: MendOptions = {}): Mended {
  const findDrug = drugFinder(options);
  const words = wordsOf(text, options);
  const mends: Mend[] = [];
  for (const [at, word] of words.entries()) {
    const next = words[at + 1];
    const candidates = [
      mendWord(text, word, findDrug),
      next && mendSplit(text, [word, next], findDrug),
    ];
    for (const mend of candidates) {
      if (!mend || isPersonsName(text, word)) continue;
      const last = mends.at(-1);
      if (!last || last.end <= mend.start) mends.push(mend);
      else if (mend.score > last.score) mends.splice(-1, 1, mend);
    }
  }
  return {
    text: mends.reduceRight(
      (result, { start, end, written }) =>
        result.slice(0, start) + written + result.slice(end),
      text,
    ),
    mended: mends.map(({ start, end, written }) => ({
      heard: text.slice(start, end),
      written,
    })),
  };
}
