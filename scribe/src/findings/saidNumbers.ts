/** Digits inside a name (A1c, B12, COVID-19) are not a quantity. */
const QUANTITY = /(?<![\p{L}\d]|\p{L}-|\d[.,])\d+(?:,\d{1,3})*(?:\.\d+)?/gu;
const ANY_NUMBER = /\d+(?:,\d{3})*(?:\.\d+)?/g;

/** Words that state a number, and stay words in a transcript. */
const IMPLIED: [RegExp, string[]][] = [
  [/\b(?:an?|one|once|first|single|last|next|yesterday)\b/i, ['1']],
  [/\b(?:two|twice|second|couple|both|fortnight)\b/i, ['2']],
  [/\b(?:three|third)\b/i, ['3']],
  [/\b(?:four|fourth|quarter)\b/i, ['4']],
  [/\b(?:five|fifth)\b/i, ['5']],
  [/\bhalf\b/i, ['0.5', '1.5', '1', '2']],
  [/\bhundred/i, ['100']],
  ...['twen', 'thir', 'for', 'fif', 'six', 'seven', 'eigh', 'nine'].map(
    (stem, i): [RegExp, string[]] => [
      new RegExp(`\\b${stem}t(?:y|ies)\\b`, 'i'),
      [`${i + 2}0`, `1${i + 2}0`],
    ],
  ),
];

const plain = (number: string) => number.replaceAll(',', '');

export function saidNumbers(talk: string): string[] {
  return [
    ...(talk.match(ANY_NUMBER) ?? []).map(plain),
    ...IMPLIED.flatMap(([words, numbers]) => (words.test(talk) ? numbers : [])),
  ];
}

/**
 * Whether each quantity in a sentence was said. While the sentence is still
 * being written, its last digits need only begin one that was.
 */
export function keepsToNumbers(
  sentence: string,
  said: string[],
  isFinished: boolean,
): boolean {
  return [...sentence.matchAll(QUANTITY)].every(({ 0: written, index }) => {
    const isScale = written === '10' && sentence[index - 1] === '/';
    if (isScale || said.includes(plain(written))) return true;
    const rest = plain(sentence.slice(index));
    return !isFinished && said.some((number) => number.startsWith(rest));
  });
}
