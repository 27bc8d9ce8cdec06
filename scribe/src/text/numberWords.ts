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
const KEEPS_APART = startsWith(`${TIME_UNIT}|times|out of|percent`);
const STRENGTH_OF_FORM = startsWith(
  `\\w*(?:gram|unit|mg|mcg) (?:(?!${NUMBER_WORD})\\w{6,} )?${DOSE_FORM}`,
);
const SCHEDULE = startsWith('(?:a|per) day|daily|twice');
const AGO = startsWith(`${TIME_UNIT} ago`);
const MEASURE = startsWith(
  `(?:milli|micro)grams?|mg|mcg|over (?:${NUMBER_WORD})`,
);
/** These take a number of their own: "on day two thirty milligrams". */
const LABEL =
  /(?:\b(?:type|stage|grade)|(?:^|\b(?:on|for|in|then|and) )(?:day|week))$/;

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
  // "One forty over ninety three weeks ago".
  const endsPressure =
    words[at - 1] === 'over' &&
    [ONES, TEENS, TENS].some((table) => lookUp(table, words, at - 2)) &&
    AGO.test(ahead(words, at + 2));
  return ones && !endsPressure && !beginsCount(words, at + 1, false)
    ? { value: tens.value + ones.value, next: ones.next }
    : tens;
};

const belowHundred: Parser = (words, at) =>
  twoFigures(words, at) ?? lookUp(ONES, words, at);

/** The last two figures of "one forty" or "one oh two". */
const lastFigures: Parser = (words, at) =>
  DIGITS.get(words[at] ?? '') === 0
    ? lookUp(ONES, words, at + 1)
    : twoFigures(words, at);

/** "<lower> hundred [and] <lower>", and the same for thousands. */
function scaled(name: string, scale: number, lower: Parser): Parser {
  return (words, at) => {
    const implied = words[at] === 'a' ? at + 1 : at;
    const head =
      words[implied] === name ? { value: 1, next: implied } : lower(words, at);
    if (!head) return undefined;
    if (words[head.next] !== name) {
      // "Four to six hundred" starts at four hundred.
      const isRange = ['to', 'or'].includes(words[head.next] ?? '');
      const end = isRange ? lower(words, head.next + 1) : undefined;
      const ratio =
        end && words[end.next] === name ? end.value / head.value : 0;
      return ratio > 1 && ratio <= 3
        ? { ...head, value: head.value * scale }
        : head;
    }
    const round = { value: head.value * scale, next: head.next + 1 };
    const from = round.next + (words[round.next] === 'and' ? 1 : 0);
    const tail = words[from] === 'a' ? undefined : lower(words, from);
    if (!tail || beginsCount(words, from, true)) return round;
    // "Five hundred two a day", though not a fever of "a hundred two daily".
    const beginsSchedule =
      head.value > 1 &&
      tail.value <= 4 &&
      SCHEDULE.test(ahead(words, tail.next));
    const beginsAnother =
      words[tail.next] === name ||
      (from > round.next && words[tail.next] === 'thousand') ||
      (from === round.next && beginsSchedule) ||
      (tail.value < 10 && lastFigures(words, tail.next));
    return beginsAnother
      ? round
      : { value: round.value + tail.value, next: tail.next };
  };
}

const cardinal = scaled('thousand', 1000, scaled('hundred', 100, belowHundred));

/**
 * "Two fifty milligram tablets" are two. Not so "a two fifty milligram tablet",
 * or "eight seventy five milligram tablets".
 */
function countsDoses(words: Words, count: Parsed, strength: Parsed): boolean {
  const [form] = STRENGTH_OF_FORM.exec(ahead(words, strength.next)) ?? [];
  if (!form || form.endsWith('s') === (count.value === 1)) return false;
  const isCounted = ONES.has(words[count.next - 2] ?? '');
  return strength.value % 25 !== 0 || (count.value <= 4 && !isCounted);
}

/** "One two five micrograms", "one four zero over nine zero". */
const figureByFigure: Parser = (words, at) => {
  if (!ONES.has(words[at] ?? '')) return undefined;
  let [figures, next] = ['', at];
  for (; next < at + 3 && DIGITS.has(words[next] ?? ''); next++) {
    figures += DIGITS.get(words[next] ?? '');
  }
  const isOneNumber =
    figures.endsWith('0') ||
    (figures.length === 3 && !'123456789'.includes(figures));
  const isMeasured =
    MEASURE.test(ahead(words, next)) || words[at - 1] === 'over';
  return isOneNumber && isMeasured && !STRENGTH_OF_FORM.test(ahead(words, next))
    ? { value: Number(figures), next }
    : undefined;
};

/** "One forty", "one oh one", "nineteen ninety": the hundred goes unsaid. */
const paired: Parser = (words, at) => {
  const head = belowHundred(words, at);
  const before = words.slice(Math.max(0, at - 2), at).join(' ');
  if (!head || LABEL.test(before)) return undefined;
  const tail = lastFigures(words, head.next);
  if (!tail || words[tail.next] === 'hundred') return undefined;
  if (words[tail.next] === 'thousand') return undefined;
  if (KEEPS_APART.test(ahead(words, tail.next))) return undefined;
  if (countsDoses(words, head, tail)) return undefined;
  const value = head.value * 100 + tail.value;
  // "Five ten" is a height, and "eight ten" a guess.
  const loose = head.value >= 4 && tail.value >= 10 && tail.value <= 12;
  const isYear = value >= 1900 && value < 2030 && words[tail.next] !== 'point';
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
      : (paired(words, at) ?? figureByFigure(words, at) ?? cardinal(words, at));
  if (!whole && words[at] !== 'point') return undefined;
  const fraction = decimals(words, whole?.next ?? at);
  if (!fraction) return whole && { ...whole, value: String(whole.value) };
  const value = `${whole?.value ?? 0}.${fraction.value}`;
  return words[fraction.next] === 'thousand'
    ? { value: String(Number(`${value}e3`)), next: fraction.next + 1 }
    : { value, next: fraction.next };
}
