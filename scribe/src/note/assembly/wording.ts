import type { FactKind } from '@chartwren/core';
import { items, lazy, readTable } from '../../tables';
import { capitalised } from '../../text/words';
import { LINK, lowered } from './grammar';

const PHRASE_END = String.raw`(?=$|[.,;)]| (?:${LINK}|than)\b)`;

const spellings = lazy(
  () =>
    new Map(
      readTable('note/spellings.txt', ['words'])
        .flatMap(({ words }) => words.split(' '))
        .map((word) => [word.toLowerCase(), word]),
    ),
);

const wordings = lazy(() =>
  readTable('note/wordings.tsv', ['lay', 'clinical', 'kinds']).map((row) => ({
    lay: new RegExp(`\\b(?:${row.lay.replaceAll('¶', PHRASE_END)})\\b`, 'g'),
    clinical: row.clinical,
    kinds: items(row.kinds),
  })),
);

/** Abbreviations and eponyms get their capitals: "b12", "colles". */
export function withCapitals(text: string): string {
  return text
    .replace(
      /[\p{L}\d]+/gu,
      (word) => spellings().get(word.toLowerCase()) ?? word,
    )
    .replace(/\b[a-z]+(?=-[A-Z][a-z]+ (?:syndrome|disease))/g, capitalised);
}

/** Lay words give way to the chart's, where those are certain. Quotes and abbreviations stay. */
export function inChartWords(text: string, kind?: FactKind): string {
  if (text.includes('"')) return text;
  const charted = wordings()
    .filter(({ kinds }) => kinds.length === 0 || kinds.includes(kind ?? ''))
    .reduce(
      (worded, { lay, clinical }) => worded.replace(lay, clinical),
      lowered(text),
    );
  return capitalised(withCapitals(charted));
}
