import type { CodeQuestion } from '@chartwren/core';
import type { Side } from '../../checks/sides';
import { capitalised } from '../../text/words';
import type { DiagnosisTable, Row, Term } from '../tables/diagnosisTable';
import { sideOfTitle, spokenPart, withoutSide } from './titles';
import { weightOf, wordsOf } from './vocabulary';

/** What is known of a condition, beyond its name. */
export interface Details {
  words: ReadonlySet<string>;
  /** The wording that tells the phase of an injury's care. */
  text: string;
  /** The side that was stated for the part that these words name. */
  sideOf(words: string[]): Side | undefined;
}

export interface Picked {
  /** Two when both sides are affected and no code says so. */
  rows: [Row, ...Row[]];
  question?: CodeQuestion;
}

/** The 7th characters to try. A means active treatment, not a first visit. */
const PHASES: [RegExp, string][] = [
  [/\b(?:sequelae?|late effects?)\b/i, 'S'],
  [/\bnon-?union\b/i, 'KD'],
  [/\bmal-?union\b/i, 'PD'],
  [/\bdelayed (?:healing|union)\b/i, 'GD'],
  [
    /\b(?:healing|healed|subsequent|recovering|aftercare|(?:cast|suture|stitch|staple)s? remov\w+)\b/i,
    'D',
  ],
  [/\b(?:open|compound) (?:\w+ ){0,4}fracture\b/i, 'BA'],
];

const PAIRED_ORGAN = /\b(?:ears?|eyes?|limbs?|arm|leg)\b/gi;

export function inPhase(rows: Row[], text: string): Row[] {
  const wanted = PHASES.find(([wording]) => wording.test(text))?.[1] ?? 'A';
  const isPhased = ({ label }: Row) => /encounter\b|, sequela$/.test(label);
  for (const seventh of wanted) {
    const fitting = rows.filter(
      (row) => !isPhased(row) || row.code.endsWith(seventh),
    );
    if (fitting.length > 0) return fitting;
  }
  return [];
}

/** The words of a title that were said, and those that it would assume. */
export function titleAgainst(label: string, said: ReadonlySet<string>) {
  const words = wordsOf(withoutSide(spokenPart(label)));
  return {
    supported: words.filter((word) => said.has(word)),
    assumed: words.filter((word) => !said.has(word)),
  };
}

function bestTitled(rows: Row[], said: ReadonlySet<string>): Row | undefined {
  if (rows.length < 2) return rows[0];
  const scored = rows.map((row) => {
    const { supported, assumed } = titleAgainst(row.label, said);
    const isDefault = /unspecified|uncomplicated|without/i.test(row.label);
    const fit = weightOf(supported) - 2 * assumed.length;
    return { row, score: fit + (isDefault ? 0.5 : 0) };
  });
  return scored.reduce((a, b) => (b.score > a.score ? b : a)).row;
}

/** The codes that differ from this one by a digit, and in nothing but side. */
function otherSides(row: Row, table: DiagnosisTable): Row[] {
  if (!/right|left|bilateral|unspecified/i.test(row.label)) return [];
  const skeleton = ({ label }: Row) =>
    wordsOf(withoutSide(label).replace(PAIRED_ORGAN, '')).sort().join();
  const own = skeleton(row);
  const codes = [4, 5, 6].flatMap((at) =>
    [...'0123456789'].map(
      (digit) => row.code.slice(0, at) + digit + row.code.slice(at + 1),
    ),
  );
  return [...new Set(codes)]
    .flatMap((code) => table.row(code) ?? [])
    .filter((other) => skeleton(other) === own);
}

function sideQuestion(rows: Row[]): CodeQuestion {
  const choices = rows.flatMap(({ code, label }) => {
    const side = sideOfTitle(label);
    if (!side) return [];
    const answer = side === 'bilateral' ? 'Both' : capitalised(side);
    return { answer, code, label };
  });
  return { text: 'Which side?', choices };
}

/** The billable code for a term that assumes least. A side is never guessed. */
export function pickCode(
  term: Term,
  details: Details,
  table: DiagnosisTable,
): Picked | undefined {
  const under = term.codes.flatMap((code) => table.rowsUnder(code));
  const pool = inPhase(under, details.text);
  const best = bestTitled(pool, details.words);
  if (!best) return undefined;

  const variants = term.isOurs ? pool : otherSides(best, table);
  const onSide = (side?: Side) =>
    variants.find(({ label }) => sideOfTitle(label) === side);
  const [right, left] = [onSide('right'), onSide('left')];
  if (!right || !left) return { rows: [best] };

  const side = details.sideOf([...term.words, ...wordsOf(best.label)]);
  const row = onSide(side);
  if (!row) return side === 'bilateral' ? { rows: [right, left] } : undefined;
  return side
    ? { rows: [row] }
    : { rows: [row], question: sideQuestion(variants) };
}
