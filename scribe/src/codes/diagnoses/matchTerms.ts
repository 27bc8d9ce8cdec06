import type { DiagnosisTable, Term } from '../tables/diagnosisTable';
import { isCause, isSymptom } from './codingRules';
import { pickCode, titleAgainst, type Details, type Picked } from './pickCode';
import { isQualifier, weightOf, wordsOf, type Token } from './vocabulary';

export interface Match extends Picked {
  term: Term;
  /** The tokens that it accounts for. */
  tokens: Token[];
  score: number;
}

/** How many other words may stand among a term's words in running talk. */
const SLACK = { ours: 4, imported: 2 };
/** An imported name must say a whole qualifier more than ours to beat it. */
const OURS_BONUS = 1.5;
const MOST_TRIED = 24;

/** The closest tokens that hold all the words, and the gap between them. */
function tightest(words: string[], tokens: Token[]) {
  let best: { tokens: Token[]; gap: number } | undefined;
  for (const [from, { word: first }] of tokens.entries()) {
    if (!words.includes(first)) continue;
    const places = words.map((word) =>
      tokens.findIndex((token, at) => at >= from && token.word === word),
    );
    if (places.includes(-1)) break;
    const gap = Math.max(...places) - from + 1 - words.length;
    if (!best || gap < best.gap) {
      best = { tokens: tokens.filter((_, at) => places.includes(at)), gap };
    }
  }
  return best;
}

/** An imported name is trusted like ours when one of ours leads to its code. */
function vouchedFor(match: Match, _: number, all: Match[]): Match {
  const isOurs = all.some(
    ({ term, rows }) => term.isOurs && rows[0].code === match.rows[0].code,
  );
  return { ...match, term: { ...match.term, isOurs } };
}

/** Every term that the tokens spell and that leads to a code, best first. */
export function matchesIn(
  tokens: Token[],
  details: Details,
  table: DiagnosisTable,
  { anyOrder = false } = {},
): Match[] {
  const said = new Set(tokens.map(({ word }) => word));
  return table
    .termsFor([...said])
    .filter(({ words }) => words.every((word) => said.has(word)))
    .flatMap((term) => {
      const place = tightest(term.words, tokens);
      const slack = term.isOurs ? SLACK.ours : SLACK.imported;
      if (!place || (place.gap > slack && !anyOrder)) return [];
      const bonus = term.isOurs ? OURS_BONUS : 0;
      const score = weightOf(term.words) + bonus - place.gap / 10;
      return { term, tokens: place.tokens, score };
    })
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_TRIED)
    .flatMap(({ term, tokens: own, score }): Match | [] => {
      const picked = pickCode(term, details, table);
      if (!picked) return [];
      const [row] = picked.rows;
      const titled = wordsOf(row.label).filter(
        (word) => said.has(word) && !term.words.includes(word),
      );
      const { assumed } = titleAgainst(row.label, details.words);
      // The index often stops at a category, under which every code says more.
      const isDescended = !term.isOurs && !term.codes.includes(row.code);
      const doubt =
        assumed.length * (isDescended ? 0.75 : 0.01) +
        (isSymptom(row) ? 0.2 : 0);
      return {
        ...picked,
        term,
        tokens: tokens.filter(
          (token) => own.includes(token) || titled.includes(token.word),
        ),
        score: score + 0.8 * weightOf(titled) - doubt,
      };
    })
    .map(vouchedFor)
    .sort((a, b) => b.score - a.score);
}

export function namesCause({ rows }: Match): boolean {
  return isCause(rows[0]);
}

/** The best match, then each that names something the earlier ones did not. */
export function distinctMatches(matches: Match[]): Match[] {
  const kept: Match[] = [];
  for (const match of matches) {
    const told = kept
      .filter((other) => namesCause(other) === namesCause(match))
      .flatMap(({ tokens }) => tokens.map(({ word }) => word));
    const own = match.term.words.filter((word) => !isQualifier(word));
    if (!own.some((word) => told.includes(word))) kept.push(match);
  }
  return kept.sort((a, b) => Number(namesCause(a)) - Number(namesCause(b)));
}
