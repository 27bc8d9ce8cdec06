import { DOSE_FORM, NUMBER_WORD, readNumber, TIME_UNIT } from './numberWords';

const UNITS: [spoken: string, written: string][] = [
  ['millimet(?:er|re)s of mercury', 'mmHg'],
  ['milligram(?:me)?s?|mgs', 'mg'],
  ['microgram(?:me)?s?|mics|mcgs', 'mcg'],
  ["millilit(?:er|re)s?|mls?|cc(?:'?s)?", 'mL'],
  ['milliequivalents?', 'mEq'],
  ['kilogram(?:me)?s?|kilos?', 'kg'],
  ['gram(?:me)?s?', 'g'],
  ['centimet(?:er|re)s?', 'cm'],
  ['millimet(?:er|re)s?', 'mm'],
  ['international units', 'units'],
];
const UNIT = [...UNITS.flat(), 'units?|percent|pounds?|ounces?|degrees?'].join(
  '|',
);
const UNIT_RULES = UNITS.map(
  ([spoken, written]) =>
    [new RegExp(`(?<=\\d)[ -]?(?:${spoken})\\b`, 'gi'), ` ${written}`] as const,
);

/** Words joined by single spaces or hyphens: punctuation ends a number. */
const PHRASE = /[\p{L}\d']+(?:[ -][\p{L}\d']+)*/gu;
const HAS_NUMBER_WORD = new RegExp(`\\b(?:${NUMBER_WORD})\\b`, 'i');
const BEFORE_UNIT = new RegExp(`^(?:${UNIT})\\b`, 'i');
const ONE_MEASURES = new RegExp(
  `^(?:(?!second)(?:${UNIT}|${TIME_UNIT}|${DOSE_FORM}|packs?|plus|inch)\\b|(?:to|or|out of|over) (?:\\d|(?:${NUMBER_WORD})\\b))`,
  'i',
);
const POINT_IN_TIME = new RegExp(`^(?:of|${TIME_UNIT})\\b`);
/** No decimal point, whatever follows: "at this point ten milligrams". */
const AT_THIS_POINT = new RegExp(
  `(\\bat (?:this|that|some|which|any) point |\\bat one point (?=\\w+ (?:hundred|thousand)|(?:ten|\\w+ty) (?!${NUMBER_WORD})))`,
  'i',
);
/** "Two eighty one milligram aspirin" may be 281 mg, or two of 81 mg. */
const COUNT_OR_HUNDREDS = {
  said: /^(?:one|two|three|four) (?!fifty$|(?:twenty|seventy) five$|.*point)(?:ten|twelve|\w+teen|\w+ty)\b/,
  after:
    /^(?:milligram|ounce) (?!once|twice|daily|nightly|every|each|three|four|with|before|after|dose)\w{4}/,
};
/** Transcripts that space out punctuation give "a . 5 cm stone". */
const SPACED_POINT =
  /(?<=\b(?:an?|the|of|to|at|about|takes?|measures|measuring) )\. (?=\d+ (?:mg|mcg|mL|g|cm|mm)\b)/gi;
const FRACTION_OR_ORDINAL =
  /^(?:first|third|fourth|fifth|sixth|seventh|eighth|ninth|half|quarter|hundred)s?\b/;
const DECADE = /^(?:teens|(?:twen|thir|for|fif|six|seven|eigh|nine)ties)\b/;
const PRESSURE = new RegExp(
  `(?<![\\d.])(\\d{1,3}) over (\\d{1,3})\\b(?!\\.\\d|(?: (?:to|or) \\d+)?[ -]${TIME_UNIT}\\b)`,
  'gi',
);

interface Spoken {
  said: string;
  before: string;
  after: string;
}

/** "No one", "at that point five people", "twenty first", "a few hundred". */
function isNotAQuantity({ said, before, after }: Spoken): boolean {
  if (FRACTION_OR_ORDINAL.test(after) || DECADE.test(after)) return true;
  if (/^(?:twenty|thirty)$/.test(said) && /^second\b/.test(after)) return true;
  if (/^(?:hundred|thousand)/.test(said)) {
    return /(?:few|couple|couple of|several|per|\d)$/.test(before);
  }
  if (said.startsWith('point') && /\d$/.test(before)) return false;
  if (BEFORE_UNIT.test(after)) {
    return (
      COUNT_OR_HUNDREDS.said.test(said) && COUNT_OR_HUNDREDS.after.test(after)
    );
  }
  if (said.startsWith('point')) {
    return /\b(?:this|that|some|which|any|what|good)$/.test(before);
  }
  if (said.startsWith('one point')) {
    return /\bat$/.test(before) && POINT_IN_TIME.test(after);
  }
  if (said !== 'one' || /\b(?:type|stage|grade|class)$/.test(before)) {
    return false;
  }
  const isPronoun = /\b(?:no|this|that|which|the|other|any)$/.test(before);
  return isPronoun || !ONE_MEASURES.test(after);
}

function withClockOrChart(digits: string, { said, before, after }: Spoken) {
  const [, head = '', tail = ''] = /^(\d{1,2})(\d\d)$/.exec(digits) ?? [];
  if (!head || /hundred|thousand/.test(said)) return digits;
  if (head.length === 2 && BEFORE_UNIT.test(after)) return `${head}-${tail}`;
  if (head === '20' && /\b(?:vision|acuity)\b/.test(`${before} ${after}`)) {
    return `20/${tail}`;
  }
  // Up to three, "at one thirty" is as often a pressure or a sugar.
  const atAnHour =
    /\b(?:at|until|till|by)(?: about| around)?$/.test(before) &&
    /^[4-9](?:15|30|45)$/.test(digits) &&
    !BEFORE_UNIT.test(after);
  const isClock = atAnHour || /^(?:[ap] ?m|o'clock)\b/.test(after);
  return isClock && Number(tail) < 60 ? `${head}:${tail}` : digits;
}

/** Two numbers in a row must never read as one. */
function adjoin(said: string, first: string, second: string, after: string) {
  const [a, b] = [Number(first), Number(second)];
  const isCountOfDoses =
    a < 10 && new RegExp(`^(?:\\S+ ){1,2}${DOSE_FORM}\\b`).test(after);
  if (isCountOfDoses) return `${said} `;
  return b > a && b <= 2 * a ? `${first}-` : `${first}, `;
}

function convertPhrase(phrase: string): string {
  if (!HAS_NUMBER_WORD.test(phrase)) return phrase;
  // Words stand at the even places, with their separators between them.
  const parts = phrase.split(/([ -])/);
  const words = parts
    .filter((_, i) => i % 2 === 0)
    .map((word) => word.toLowerCase());
  const span = (from: number, to: number) =>
    words.slice(Math.max(0, from), to).join(' ');

  let result = '';
  for (let at = 0; at < words.length;) {
    const number = readNumber(words, at);
    const next = number?.next ?? at + 1;
    const original = parts.slice(2 * at, 2 * next - 1).join('');
    const separator = parts[2 * next - 1] ?? '';
    const spoken = number && {
      said: span(at, next),
      before: span(at - 3, at),
      after: span(next, next + 3),
    };
    if (!number || !spoken || isNotAQuantity(spoken)) {
      result += original + separator;
    } else if (spoken.said.startsWith('point') && /\d$/.test(spoken.before)) {
      result = result.slice(0, -1) + number.value.slice(1) + separator;
    } else {
      const digits = withClockOrChart(number.value, spoken);
      const second = words[next] === 'a' ? undefined : readNumber(words, next);
      result += second
        ? adjoin(
            original,
            digits,
            second.value,
            span(second.next, second.next + 3),
          )
        : digits + separator;
    }
    at = next;
  }
  return result;
}

function asRatio(whole: string, upper: string, lower: string): string {
  const [a, b] = [Number(upper), Number(lower)];
  const isPressure = a >= 50 && b >= 20 && a > b;
  const isGrade = a <= b && (b === 5 || b === 6);
  return isPressure || isGrade ? `${a}/${b}` : whole;
}

/**
 * Writes spoken numbers and their units as a chart would, never changing a
 * value: "point five milligrams" gives "0.5 mg". Other words stay as they are.
 */
export function toDigits(text: string): string {
  const digits = text
    .replace(/\bnine[ -]one[ -]one\b/gi, '911')
    .replace(/\bnine[ -]eight[ -]eight\b/gi, '988')
    .replace(/\ba[ -](?:one|1)[ -]?c\b/gi, 'A1c')
    .replace(/(?<=ty)[\u2010-\u2013](?=[a-z])/gi, '-')
    .replace(PHRASE, (phrase) =>
      phrase.split(AT_THIS_POINT).map(convertPhrase).join(''),
    );
  if (!/\d/.test(digits)) return digits;
  return UNIT_RULES.reduce(
    (result, [spoken, written]) => result.replace(spoken, written),
    digits,
  )
    .replace(/(?<=\d) point (?=\d)/gi, '.')
    .replace(
      /(?<!\bat \w+ )\bpoint (?=\d+ (?:mg|mcg|mL|g|cm|mm|percent)\b)/gi,
      '0.',
    )
    .replace(/(?<=^|[\s(])\.(?=\d)/g, '0.')
    .replace(SPACED_POINT, '0.')
    .replace(/(?<=\d) per ?cent\b/gi, '%')
    .replace(/\b(?:b 12|o 2)\b(?!\.\d)/gi, (name) =>
      name.replace(' ', '').toUpperCase(),
    )
    .replace(PRESSURE, asRatio);
}

/**
 * Some recognisers write a spoken "point" as a stop ("two . five"). In a turn
 * that has no punctuation of its own, a stop between numbers ends no sentence.
 */
export function withPoints(turn: string): string {
  const read = turn.replace(
    /\b(\w+) \. (?=(\w+))/g,
    (stop, whole: string, part: string) =>
      /\d\.\d/.test(toDigits(`${whole} point ${part}`))
        ? `${whole} point `
        : stop,
  );
  return /[.,?!](?!\w)/.test(read) ? turn : read;
}
