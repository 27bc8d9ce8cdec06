import { stemmer } from 'stemmer';
import { z } from 'zod';
import { ruleFile } from '../../rules';
import { items, lazy, readTable } from '../../tables';

/** A word as it is matched, and where its wording stands in the text. */
export interface Token {
  word: string;
  start: number;
  end: number;
}

interface Synonym {
  said: { stem: string; capitals: string | null }[];
  reads: string[];
}

const wordLists = ruleFile(
  'codes/words.yaml',
  z.object({
    ignored: z.string(),
    qualifiers: z.string(),
    vague: z.string(),
    fillers: z.string(),
    regions: z.array(z.string()),
  }),
);

/** Stemming would make "hepatitis" and "hepatic", "burning" and "burn", or CTS and CT, one. */
const KEPT_WHOLE =
  /itis$|^(?:burning|ringing|generali[sz]ed|severe|alcoholism|personality|[^aeiouy]+)$/;

/** Titles repeat a few thousand words, and stemming is most of the work. */
const stems = new Map<string, string>();
const MOST_STEMS = 20_000;

function stemOf(written: string): string {
  const known = stems.get(written);
  if (known) return known;
  const plain = written.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
  const stem = KEPT_WHOLE.test(plain) ? plain : stemmer(plain);
  if (stems.size === MOST_STEMS) stems.clear();
  stems.set(written, stem);
  return stem;
}

function stemmed(text: string): (Token & { written: string })[] {
  const words = text.matchAll(/([\p{L}\d]+)(?:['’]\p{L}*)?/gu);
  return Array.from(words, ({ 0: whole, 1: written = '', index: start }) => {
    return { word: stemOf(written), written, start, end: start + whole.length };
  });
}

const stemsOf = (text: string) => stemmed(text).map(({ word }) => word);

const synonyms = lazy(() => {
  const numerals = new Map<string, string>();
  const byFirstStem = new Map<string, Synonym[]>();
  for (const row of readTable('codes/synonyms.tsv', ['reads', 'said'])) {
    for (const wording of items(row.said)) {
      const said = stemmed(wording).map(({ word, written }) => ({
        stem: word,
        capitals: /[A-Z]/.test(written) ? written : null,
      }));
      const first = said[0]?.stem ?? '';
      if (/^\d$/.test(row.reads)) numerals.set(first, row.reads);
      const known = byFirstStem.get(first) ?? [];
      known.push({ said, reads: stemsOf(row.reads) });
      known.sort((a, b) => b.said.length - a.said.length);
      byFirstStem.set(first, known);
    }
  }
  const ignored = new Set(stemsOf(wordLists().ignored));
  return { numerals, byFirstStem, ignored };
});

/** Lay words, abbreviations and inflections all come out as the same words. */
export function tokensOf(text: string): Token[] {
  const { numerals, byFirstStem, ignored } = synonyms();
  const raw = stemmed(text);
  for (const token of raw) token.word = numerals.get(token.word) ?? token.word;
  const tokens: Token[] = [];
  let readTo = 0;
  for (const [at, { word, start, end }] of raw.entries()) {
    if (start < readTo) continue;
    const synonym = byFirstStem.get(word)?.find(({ said }) =>
      said.every(({ stem, capitals }, offset) => {
        const token = raw[at + offset];
        return capitals ? token?.written === capitals : token?.word === stem;
      }),
    );
    readTo = (synonym && raw[at + synonym.said.length - 1]?.end) ?? end;
    for (const read of synonym?.reads ?? [word]) {
      if (!ignored.has(read)) tokens.push({ word: read, start, end: readTo });
    }
  }
  return tokens;
}

export function wordsOf(text: string): string[] {
  return [...new Set(tokensOf(text).map(({ word }) => word))];
}

const kinds = lazy(() => {
  const { qualifiers, vague, fillers, regions } = wordLists();
  const listed = (list: string) => list.split(' ').flatMap(wordsOf);
  return {
    qualifiers: new Set(listed(qualifiers)),
    fillers: new Set(listed(fillers)),
    general: new Set([vague, fillers, ...regions].flatMap(listed)),
    regions: regions.map(listed),
  };
});

export function isQualifier(word: string): boolean {
  return kinds().qualifiers.has(word);
}

/** A word that can name a condition by itself, unlike "acute" or "knee". */
export function isTelling(word: string): boolean {
  return !isQualifier(word) && !kinds().general.has(word);
}

export function weightOf(words: Iterable<string>): number {
  let weight = 0;
  for (const word of words) {
    if (isQualifier(word) || kinds().fillers.has(word)) weight += 1;
    else weight += isTelling(word) ? 4 : 3;
  }
  return weight;
}

/** The body parts among these words, with their neighbours. */
export function regionOf(words: string[]): Set<string> {
  const named = kinds().regions.filter((region) =>
    region.some((part) => words.includes(part)),
  );
  return new Set(named.flat());
}
