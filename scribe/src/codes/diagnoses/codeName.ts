import type { Fact } from '@chartwren/core';
import type { DiagnosisTable } from '../tables/diagnosisTable';
import { assertedTokens } from './asserted';
import { clausesNaming } from './clauses';
import { isStatus, isSymptom } from './codingRules';
import {
  distinctMatches,
  matchesIn,
  namesCause,
  type Match,
} from './matchTerms';
import { narrowed } from './narrow';
import { titleAgainst, type Details } from './pickCode';
import { statedSide } from './statedSide';
import {
  isQualifier,
  regionOf,
  tokensOf,
  wordsOf,
  type Token,
} from './vocabulary';

/** A condition as the note names it, with all that may add detail. */
export interface Named {
  name: string;
  /** The note's own assessment of it. */
  assessed?: string[];
  /** The sentences of talk that the note cites for it. */
  spoken?: string[];
  /** The whole note, in which its side or site may be stated. */
  facts?: Fact[];
  /** The complaint that it answers, which may be alone in naming the site. */
  complaint?: string;
}

/** How far from a condition's name, in words, talk still describes it. */
const REACH = { sameCategory: 7, otherCategory: 4 };
/** Longer text is no name for a condition, and would be slow to match. */
const MOST_TOKENS = 80;

/** The index has entries for everyday words too, such as "bends" and "crisis". */
const LEAST_LETTERS = 8;

const TURNS_TO_PLAN =
  /\b(?:let['’]?s|(?:i|we)(?:['’](?:ll|d)| will| want| wan na| wanna| need| should| can| recommend| would)|going to|gon ?na|go ahead)\b/i;
/** Such a name mentions a disease that the patient does not have. */
export const STATUS_ONLY =
  /\b(?:(?:family|personal) history|screening|exposure|risk|worry|scare|question|prevention|prophylaxis|vaccin\w+|counseling|status post|repair|release|removal)\b/i;
const SEVERAL = /\b(?:and|with|due to|secondary to|from)\b|[,/&;+]/i;

function wordsIn(tokens: Token[]): string[] {
  return tokens.map(({ word }) => word);
}

/** The stretches of talk that name the condition, cut where a plan begins. */
function stretchesAbout(name: Token[], spoken: string[]) {
  const own = wordsIn(name).filter((word) => !isQualifier(word));
  return spoken
    .flatMap((sentence) => sentence.split(TURNS_TO_PLAN))
    .flatMap((text) => {
      const tokens = tokensOf(text);
      const places = tokens.flatMap(({ word }, at) =>
        own.includes(word) ? at : [],
      );
      const within = (reach: number) =>
        tokens.filter((_, at) =>
          places.some((place) => Math.abs(place - at) <= reach),
        );
      const wide = within(REACH.sameCategory);
      if (wide.length === 0) return [];
      const asserted = assertedTokens(text, wide);
      const from = Math.max(0, (wide[0]?.start ?? 0) - 12);
      return {
        text: text.slice(from, (wide.at(-1)?.end ?? 0) + 12),
        wide: asserted,
        near: within(REACH.otherCategory).filter((it) => asserted.includes(it)),
      };
    });
}

/** The complaint's site, unless the name has another. */
function siteTokens(complaint: string, name: Token[]): Token[] {
  const tokens = assertedTokens(complaint);
  const region = regionOf(wordsIn(tokens));
  const parts = wordsIn(name).filter((word) => regionOf([word]).size > 0);
  if (parts.some((part) => !region.has(part))) return [];
  return tokens.filter(
    ({ word }, at) => region.has(word) || tokens[at + 1]?.word === 'finger',
  );
}

/** The index leads from loose words to codes that say more than was said. */
function assumesMore(
  { term, rows }: Match,
  base: Match,
  said: Details,
): boolean {
  const known = wordsOf(base.rows[0].label);
  const { assumed } = titleAgainst(rows[0].label, said.words);
  return !term.isOurs && assumed.some((word) => !known.includes(word));
}

/** Whether `fuller` is the same condition as `base`, told in more detail. */
function refines(fuller: Match, base: Match, near: string[]): boolean {
  const [from, to] = [base.rows[0], fuller.rows[0]];
  const told = wordsIn(fuller.tokens);
  if (!base.term.words.every((word) => told.includes(word))) return false;
  if (from.code.slice(0, 3) === to.code.slice(0, 3)) return true;
  return (
    isStatus(from) === isStatus(to) &&
    isSymptom(from) === isSymptom(to) &&
    fuller.term.words.every((word) => near.includes(word))
  );
}

/** The codes for a problem's name. A name may hold more than one condition. */
export function codeName(named: Named, table: DiagnosisTable): Match[] {
  const {
    name,
    assessed = [],
    spoken = [],
    facts = [],
    complaint = '',
  } = named;
  const isStatusOnly = STATUS_ONLY.test(name);
  const tokens = tokensOf(name).slice(0, MOST_TOKENS);
  const own = isStatusOnly ? tokens : assertedTokens(name, tokens);
  const direct = stretchesAbout(own, [...assessed, ...spoken]);
  const stretches = [
    ...direct,
    ...stretchesAbout(own, clausesNaming(wordsIn(own), facts)),
  ];
  const described = assessed.flatMap((text) => assertedTokens(text));
  const all = [
    ...own,
    ...stretches.flatMap(({ wide }) => wide),
    ...described,
    ...siteTokens(complaint, own),
  ].slice(0, MOST_TOKENS);
  const near = wordsIn([
    ...own,
    ...stretches.flatMap((it) => it.near),
    ...described.slice(0, REACH.otherCategory),
  ]);
  const about = [...assessed, ...direct.map(({ text }) => text)];
  const details: Details = {
    words: new Set(wordsIn(all)),
    text: [name, ...about].join('. '),
    sideOf: (words) => statedSide(words, { name, about, facts }),
  };

  const anyOrder = { anyOrder: true };
  const plain = distinctMatches(
    matchesIn(own, details, table, anyOrder).filter(
      ({ rows }) => !isStatusOnly || isStatus(rows[0]),
    ),
  );
  const bases = SEVERAL.test(name) ? plain : plain.slice(0, 1);
  const fuller =
    all.length > own.length ? matchesIn(all, details, table, anyOrder) : [];
  const closeBy = { ...details, words: new Set(near) };
  // A tick bite's site, if it was said, gives the injury that it caused.
  const injury =
    bases.length > 0 &&
    bases.every(namesCause) &&
    fuller.find(({ rows }) => rows[0].code.startsWith('S'));
  return [...(injury ? [injury] : []), ...bases]
    .map(
      (base) =>
        fuller.find(
          (match) =>
            refines(match, base, near) && !assumesMore(match, base, details),
        ) ?? base,
    )
    .map((match) => narrowed(match, closeBy, table));
}

/** The conditions that a sentence states as fact, best match first. */
export function codeSentence(
  text: string,
  facts: Fact[],
  table: DiagnosisTable,
): Match[] {
  const tokens = assertedTokens(text, tokensOf(text).slice(0, MOST_TOKENS));
  const details: Details = {
    words: new Set(wordsIn(tokens)),
    text,
    sideOf: (words) => statedSide(words, { name: '', about: [text], facts }),
  };
  const matches = matchesIn(tokens, details, table).filter(
    ({ term, tokens: own }) =>
      term.isOurs ||
      term.words.length > 1 ||
      own.some(({ start, end }) => end - start >= LEAST_LETTERS),
  );
  return distinctMatches(matches).map((match) =>
    narrowed(match, details, table),
  );
}
