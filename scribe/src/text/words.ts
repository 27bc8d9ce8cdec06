import { stemmer } from 'stemmer';

export interface Word {
  stem: string;
  start: number;
  end: number;
}

/** Without these endings, "tendonitis" would be a tendon and "alcoholism" alcohol. */
const ITS_OWN_STEM = /(?:itis|ism|ology)$/i;

export function wordsOf(text: string): Word[] {
  const words = text.matchAll(
    /(\d+(?:\.\d+)?|\p{L}[\p{L}\d&]*)(?:['’]\p{L}+)?/gu,
  );
  return Array.from(words, ({ 0: whole, 1: word = '', index }) => ({
    stem: ITS_OWN_STEM.test(word) ? word.toLowerCase() : stemmer(word),
    start: index,
    end: index + whole.length,
  }));
}

export function stemsOf(text: string): string[] {
  return wordsOf(text).map(({ stem }) => stem);
}

export function capitalised(text: string): string {
  // "eGFR" and "pH" keep their spelling.
  if (/^\p{Ll}\p{Lu}/u.test(text)) return text;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "COPD" keeps its capitals. */
export function uncapitalised(text: string): string {
  return text.replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase());
}

export function withoutStop(text: string): string {
  return text.trim().replace(/[.;,]$/, '');
}

export function asSentence(text: string): string {
  return /[.?!]"$/.test(text)
    ? capitalised(text)
    : `${capitalised(withoutStop(text))}.`;
}

/** "A", "A and B", "A, B and C". */
export function listed(items: string[], joint: 'and' | 'or' = 'and'): string {
  const last = items.at(-1) ?? '';
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} ${joint} ${last}`
    : last;
}

export function spliced(
  text: string,
  { start, end }: { start: number; end: number },
  replacement: string,
): string {
  return (text.slice(0, start) + replacement + text.slice(end))
    .replace(/ +(?=[ .,;)])/g, '')
    .trim();
}
