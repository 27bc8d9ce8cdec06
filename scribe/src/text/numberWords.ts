const numbered = (words: string, first: number, step = 1) =>
  new Map(words.split(' ').map((word, i) => [word, first + i * step]));

const ONES = numbered('one two three four five six seven eight nine', 1);
const TEENS = numbered(
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
  10,
);
const TENS = numbered(
  'twenty thirty forty fifty sixty seventy eighty ninety',
  20,
  10,
);
const DIGITS = new Map([...ONES, ['zero', 0], ['oh', 0], ['o', 0]]);

export const NUMBER_WORD = [...ONES, ...TEENS, ...TENS]
  .map(([word]) => word)
  .concat('zero', 'hundred', 'thousand')
  .join('|');
export const TIME_UNIT = '(?:second|minute|hour|day|night|week|month|year)s?';
export const DOSE_FORM =
  '(?:tablet|tab|pill|capsule|puff|spray|drop|patch|patche|dose|shot)s?';

const startsWith = (pattern: string) => new RegExp(`^(?:${pattern})\\b`);
/** After these, a last small number is a count: "eight hundred three times". */
const COUNTED = startsWith(
  `times? (?:a|per|each|every|daily|weekly|with)|(?:to|or) (?:two|three|four) (?:times|${DOSE_FORM})`,
);
const FORM = startsWith(DOSE_FORM);
/** Before these, two numbers in a row are two: "five ten minutes". */
const KEEPS_APART = startsWith(
  `${TIME_UNIT}|times|out of|percent|\\w*(?:gram|unit|mg|mcg) ${DOSE_FORM}`,
);

/** A number, and the index of the word after it. */
interface Parsed<T = number> {
  value: T;
  next: number;
}
type Words = readonly string[];
type Parser = (words: Words, at: number) => Parsed | undefined;

const ahead = (words: Words, at: number) => words.slice(at, at + 4).join(' ');

function lookUp(table: Map<string, number>, words: Words, at: number) {
  const value = table.get(words[at] ?? '');
  return value === undefined ? undefined : { value, next: at + 1 };
}

/** Whether the word at `at` begins "two times a day" or "one tablet". */
function beginsCount(words: Words, at: number, anyForm: boolean): boolean {
  const value = ONES.get(words[at] ?? '') ?? Infinity;
  const rest = ahead(words, at + 1);
  if (value > 4) return false;
  if (COUNTED.test(rest)) return true;
  const singular = value === 1 && !words[at + 1]?.endsWith('s');
  return FORM.test(rest) && (anyForm || singular);
}

const twoFigures: Parser = (words, at) => {
  const tens = lookUp(TENS, words, at);
  if (!tens) return lookUp(TEENS, words, at);
  const ones = lookUp(ONES, words, at + 1);
  return ones && !beginsCount(words, at + 1, false)
    ? { value: tens.value + ones.value, next: ones.next }
    : tens;
};

const belowHundred: Parser = (words, at) =>
  twoFigures(words, at) ?? lookUp(ONES, words, at);

/** "<lower> hundred [and] <lower>", and the same for thousands. */
function scaled(name: string, scale: number, lower: Parser): Parser {
  return (words, at) => {
    const implied = words[at] === 'a' ? at + 1 : at;
    const head =
      words[implied] === name ? { value: 1, next: implied } : lower(words, at);
    if (!head || words[head.next] !== name) return head;
    const round = { value: head.value * scale, next: head.next + 1 };
    const from = round.next + (words[round.next] === 'and' ? 1 : 0);
    const tail = words[from] === 'a' ? undefined : lower(words, from);
    if (!tail || beginsCount(words, from, true)) return round;
    const beginsAnother =
      words[tail.next] === name ||
      (from > round.next && words[tail.next] === 'thousand') ||
      (tail.value < 10 && twoFigures(words, tail.next));
    return beginsAnother
      ? round
      : { value: round.value + tail.value, next: tail.next };
  };
}

const cardinal = scaled('thousand', 1000, scaled('hundred', 100, belowHundred));

/** "One forty", "one oh one", "nineteen ninety": the hundred goes unsaid. */
const paired: Parser = (words, at) => {
  const head = belowHundred(words, at);
  if (!head) return undefined;
  const tail =
    DIGITS.get(words[head.next] ?? '') === 0
      ? lookUp(ONES, words, head.next + 1)
      : twoFigures(words, head.next);
  if (!tail || words[tail.next] === 'hundred') return undefined;
  if (words[tail.next] === 'thousand') return undefined;
  if (KEEPS_APART.test(ahead(words, tail.next))) return undefined;
  const value = head.value * 100 + tail.value;
  // "Five ten" is a height, and "eight ten" a guess.
  const loose = head.value >= 4 && tail.value >= 10 && tail.value <= 12;
  const isYear = value >= 1900 && value < 2030;
  return (head.value < 10 && !loose) || isYear
    ? { value, next: tail.next }
    : undefined;
};

function decimals(words: Words, at: number): Parsed<string> | undefined {
  const rest = ahead(words, at);
  if (/^and a half\b/.test(rest)) return { value: '5', next: at + 3 };
  if (/^and a quarter\b/.test(rest)) return { value: '25', next: at + 3 };
  if (words[at] !== 'point') return undefined;
  const pair = twoFigures(words, at + 1);
  if (pair) return { value: String(pair.value), next: pair.next };
  let value = '';
  let next = at + 1;
  for (; DIGITS.has(words[next] ?? ''); next++) {
    const beginsAnother =
      beginsCount(words, next, true) ||
      words[next + 1] === 'hundred' ||
      twoFigures(words, next + 1);
    if (value && beginsAnother) break;
    value += DIGITS.get(words[next] ?? '');
  }
  // A last "oh" after other digits is the interjection.
  if (value.length > 1 && words[next - 1] === 'oh') {
    return { value: value.slice(0, -1), next: next - 1 };
  }
  return value ? { value, next } : undefined;
}

/** The number that lower-case `words` spell from `at` on, as digits. */
export function readNumber(
  words: Words,
  at: number,
): Parsed<string> | undefined {
  const whole =
    words[at] === 'zero'
      ? { value: 0, next: at + 1 }
      : (paired(words, at) ?? cardinal(words, at));
  if (!whole && words[at] !== 'point') return undefined;
  const fraction = decimals(words, whole?.next ?? at);
  if (!fraction) return whole && { ...whole, value: String(whole.value) };
  return { ...fraction, value: `${whole?.value ?? 0}.${fraction.value}` };
}
