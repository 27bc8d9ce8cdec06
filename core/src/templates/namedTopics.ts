import { isBroadTopic, topicKinds, type Topic } from './topics';
import { THE_BACKGROUND } from './wordings/background';
import { THE_DECISIONS } from './wordings/decisions';
import { THE_FINDINGS } from './wordings/findings';
import { QUALIFIED } from './wordings/qualified';
import { THE_STORY } from './wordings/story';
import { WHOLE_PARTS } from './wordings/wholeParts';
import type { Wording } from './wordings/wording';

const WORDINGS = [
  ...WHOLE_PARTS,
  ...THE_STORY,
  ...THE_BACKGROUND,
  ...THE_FINDINGS,
  ...THE_DECISIONS,
  ...QUALIFIED,
];

const SAME_WORD = new Map(
  Object.entries({
    hx: 'history',
    examination: 'exam',
    diagnose: 'diagnosis',
    pt: 'patient',
    client: 'patient',
    appt: 'appointment',
    hist: 'history',
    prev: 'previous',
    earlier: 'previous',
    former: 'previous',

    programme: 'program',
  }),
);
const SKIPPED = new Set(['the', 'their', 'his', 'her', 'our']);
/** Abbreviations that only look like plurals. */
const SINGULAR = /^(?:.{1,2}|ros|obs|cvs|cns|avs|.*(?:ss|is|us))$/;

function plainWord(word: string): string {
  const singular = SINGULAR.test(word)
    ? word
    : word.replace(/ies$/, 'y').replace(/(?<=ss|x|sh)es$|s$/, '');
  const american = singular
    .replace(/isation$/, 'ization')
    .replace(/(?<=.)[ao]e/, 'e')
    .replace(/(?<=...)our(?=$|al)/, 'or')
    .replace(/ll(?=ing$|ed$)/, 'l');
  return SAME_WORD.get(american) ?? american;
}

/** Words with case, plurals and spelling levelled, and "," for each break. */
export function plainWords(text: string): string[] {
  const levelled = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/\bwhat['’]s next/g, 'what next')
    .replace(/\bwhat['’]s been/g, 'what has been')
    .replace(/\bwhat['’]s/g, 'what is')
    .replace(/['’]ve\b/g, ' have')
    .replace(/['’]re\b/g, ' are')
    .replace(/['’]ll\b/g, ' will')
    .replace(/['’]s?\b|\(s\)|(?<=\b[a-z])\./g, '')
    .replace(/\b(to|in|for|of) your\b/g, '$1')
    .replace(/\ba ?(?:[&+/]|and) ?p\b/g, 'ap')
    .replace(/^\W*a\W*$/, 'assessment')
    .replace(/\b([a-z])\/([a-z])\b/g, '$1$2')
    .replace(/[&+]/g, ' and ')
    .replace(/[/:;.()[\]|–—\n]| - /g, ',');
  return (levelled.match(/[\p{L}\p{N}]+|,/gu) ?? [])
    .filter((word) => !SKIPPED.has(word))
    .map(plainWord);
}

const LONGEST_WORDING = 6;
const STEM_LETTERS = 7;
let index: Record<'whole' | 'stems', Map<string, Wording>> | undefined;

/** Long words that begin alike are forms of one word: "obstetric", "obstetrical". */
const stemOf = (word: string) =>
  /^\S{8,}$/.test(word) ? word.slice(0, STEM_LETTERS) : undefined;

function indexWordings(): NonNullable<typeof index> {
  const whole = new Map<string, Wording>();
  const stems = new Map<string, Wording>();
  for (const wording of WORDINGS) {
    for (const written of wording.says.split(',')) {
      const said = plainWords(written.trim()).join(' ');
      const stem = stemOf(said);
      whole.set(said, wording);
      if (stem && !stems.has(stem)) stems.set(stem, { ...wording, weak: true });
    }
  }
  return { whole, stems };
}

function wordingAt(words: string[], start: number, byStem: boolean) {
  index ??= indexWordings();
  const most = Math.min(LONGEST_WORDING, words.length - start);
  for (let length = most; length > 0; length--) {
    const said = words.slice(start, start + length).join(' ');
    const wording = byStem
      ? index.stems.get(stemOf(said) ?? '')
      : index.whole.get(said);
    if (wording) return { wording, length };
  }
  return undefined;
}

const JOINS = new Set(['and', 'or']);
const STARTS_ANEW = /^(?:,|any|plus|also|then|well|including|along|together)$/;
const STARTS_DETAIL =
  /^(?:of|to|for|with|in|on|from|about|at|by|behind|since|after|before|if|regarding|under)$/;

/** Beside another name these add nothing: "lab review", "sleep assessment". */
const GENERIC =
  /^(?:review|appointment|outcome|assessment|screening|performed|found)$/;

export interface Naming {
  /** Each thing named, as its wordings: "lab results" is one, of two. */
  items: Wording[][];
  /** The words that are in no wording. */
  unknown: string[];
}

/**
 * Finds the things that a text names. What follows a preposition only
 * describes the thing before it: "reactions to medicines" names no medicines.
 */
export function findNamings(text: string, byStem = false): Naming {
  const words = plainWords(text);
  const items: Wording[][] = [];
  const unknown: string[] = [];
  let item: Wording[] = [];
  let inDetail = false;
  for (let at = 0; at < words.length;) {
    const word = words[at] ?? '';
    const found = wordingAt(words, at, byStem);
    at += found?.length ?? 1;
    if (found) {
      // "With what we are doing" goes on to name something more.
      if (inDetail && word === 'what') [item, inDetail] = [[], false];
      if (inDetail && !item.every(({ weak }) => weak)) continue;
      if (item.length > 0 && found.length === 1 && GENERIC.test(word)) continue;
      if (item.length === 0) items.push(item);
      item.push(found.wording);
    } else if (STARTS_ANEW.test(word) || (JOINS.has(word) && !inDetail)) {
      item = [];
      inDetail = false;
    } else if (STARTS_DETAIL.test(word)) {
      inDetail = item.length > 0;
    } else {
      unknown.push(word);
    }
  }
  return items.length > 0 || byStem
    ? { items, unknown }
    : findNamings(text, true);
}

/** Whether `topic` is `whole` or a narrow part of it. */
export function isWithin(topic: Topic, whole: Topic): boolean {
  if (topic === whole) return true;
  if (isBroadTopic(topic) || !isBroadTopic(whole)) return false;
  return topicKinds(whole)[0] === topicKinds(topic)[0];
}

function senseOf({ means, beside = {} }: Wording, context: Topic[]): Topic[] {
  const fits = means.some((topic) =>
    context.some((whole) => isWithin(topic, whole)),
  );
  if (fits) return means;
  const other = (Object.keys(beside) as Topic[]).find((whole) =>
    context.some((topic) => isWithin(topic, whole)),
  );
  return (other && beside[other]) ?? means;
}

/**
 * The topics of one thing named. Its last word leads ("diet advice"), unless
 * an earlier one narrows it ("imaging results").
 */
export function topicsNamed(item: Wording[], context: Topic[]): Topic[] {
  const clear = item.filter(({ weak }) => !weak);
  const [head, ...modifiers] = [...(clear.length > 0 ? clear : item)].reverse();
  if (!head) return [];
  const asides = item.filter((wording) => wording.weak && wording !== head);
  // "Family" makes any illness a relative's, and "review" decides nothing.
  if (
    modifiers.some(({ means }) => means.join() === 'family') &&
    !head.means.some(
      (topic) => isWithin(topic, 'social') || isWithin(topic, 'plan'),
    )
  )
    return ['family'];
  const around = [
    ...context,
    ...asides
      .flatMap(({ means }) => means)
      .filter((topic) => topic !== 'followUp'),
  ];
  const topics = modifiers.reduce(
    (wholes, modifier) => {
      const parts = senseOf(modifier, wholes).filter((topic) =>
        wholes.some(
          (whole) => isWithin(topic, whole) || cutsAcross(topic, whole),
        ),
      );
      return parts.length > 0 ? parts : wholes;
    },
    senseOf(head, around),
  );
  return topics.length > 0 || context.length > 0
    ? topics
    : topicsNamed(asides, context);
}

/** Vaccines belong to any part of a plan, and drugs or referrals are ordered. */
function cutsAcross(topic: Topic, whole: Topic): boolean {
  if (whole === 'orders' && isWithin(topic, 'plan'))
    return topic !== 'plan' && topic !== 'procedures';
  return isWithin(whole, 'plan') && topicKinds(topic).indexOf('plan') > 0;
}
