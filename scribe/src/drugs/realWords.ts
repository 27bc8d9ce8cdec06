import { readFileSync } from 'node:fs';
import dictionary from 'dictionary-en';
import wordListPath from 'word-list';
import { lazy, readTable } from '../tables';
import { drugNames } from './drugTable';

const english = lazy(() => readFileSync(wordListPath));

/** Searched in place: a Set of its 270,000 sorted lines is slow to build. */
function isEnglish(word: string): boolean {
  const lines = english();
  let low = 0;
  let high = lines.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const start = middle && lines.lastIndexOf('\n', middle - 1) + 1;
    const lineEnd = lines.indexOf('\n', start);
    const end = lineEnd < 0 ? lines.length : lineEnd;
    const line = lines.toString('latin1', start, end);
    if (line === word) return true;
    if (line < word) low = end + 1;
    else high = start;
  }
  return false;
}

/** The spelling dictionary adds names of people and places. */
const names = lazy(() => Buffer.from(dictionary.dic));

function isName(word: string): boolean {
  const name = word.charAt(0).toUpperCase() + word.slice(1);
  return names().includes(`\n${name}/`) || names().includes(`\n${name}\n`);
}

function wordSet(lines: string[]): Set<string> {
  return new Set(
    lines
      .join(' ')
      .toLowerCase()
      .match(/[a-z]+/g),
  );
}

function wordsIn(file: string): string[] {
  return readTable(file, ['words']).map(({ words }) => words);
}

const clinicalWords = lazy(() => wordSet(wordsIn('drugs/clinicalWords.txt')));

const otherDrugs = lazy(() => wordSet(wordsIn('drugs/otherDrugs.txt')));

const drugWords = lazy(() => wordSet(drugNames().map(({ name }) => name)));

/** Whether a lower-case word is English, clinical, or somebody's name. */
export function isOrdinaryWord(word: string): boolean {
  return isEnglish(word) || clinicalWords().has(word) || isName(word);
}

/** Whether a lower-case word is, or is part of, the name of a real drug. */
export function isDrugWord(word: string): boolean {
  return (
    isOtherDrug(word) ||
    drugWords().has(word) ||
    drugWords().has(word.replace(/s$/, ''))
  );
}

/** Whether a lower-case word is a real drug that the drug table leaves out. */
export function isOtherDrug(word: string): boolean {
  return otherDrugs().has(word);
}
