import { wordAfter, wordsBefore, type SpokenWord } from './spokenWords';

export interface Command {
  /** A `mark` clings to the word before it, an `opening` to the one after. */
  type: 'mark' | 'opening' | 'break' | 'scratch';
  text: string;
}

interface Rule extends Command {
  said: string[];
  /** Whether it is meant as ordinary words, given the words around it. */
  isWords?: (before: string, after: string) => boolean;
}

const endsWith = (source: string) => new RegExp(`(?:^| )(?:${source})$`, 'i');

/** The "A" of "vitamin A" is no article. */
const ARTICLE =
  '(?<!(?:vitamin|hepatitis|influenza|flu|type|group|plan|grade|strep) )a|an|the';
const OWNER = 'her|his|my|your|their|each|every|another|any';
const OVER = 'during|in|over|for|throughout|within|after|across';
const KIND_OF_PERIOD =
  'last|first|next|previous|most|recent|normal|regular|irregular|late|heavy|light|painful|' +
  'brief|short|long|longer|extended|prolonged|entire|whole|initial|early|immediate|difficult|stressful|' +
  'time|recovery|healing|waiting|trial|grace|rest|observation|monitoring|treatment|study|washout|window';

const PERIOD_AS_NOUN = endsWith(
  [
    `(?:${ARTICLE}|${OWNER})(?: (?:${KIND_OF_PERIOD}))*`,
    `(?:${ARTICLE}|${OWNER}|this|that) (?:\\d[\\d.-]*|\\d+ to \\d+|one|two|three|four|five|six|ten)[ -](?:minute|hour|day|week|month|year)`,
    `(?:${OVER}) (?:this|that|the same|that same)`,
    'menstrual|missed|incubation|refractory|neonatal|(?:post|peri|pre)-?(?:operative|natal|ictal)',
    `(?:${ARTICLE}|${OWNER}) (?:postpartum|newborn|post-?op)`,
    '^(?:last|first|no)(?: normal)?',
    '(?:has|had) no',
  ].join('|'),
);
/** "Thank you for seeing her, period." */
const HER_AS_OBJECT = endsWith(
  '(?:see|saw|seen|seeing|(?:refer|examin|evaluat|review|assess|contact|call|help|treat|advis|reassur|meet|follow)\\w*|car(?:e|ing) (?:for|of)|' +
    '(?:discuss|sp[eo]|talk|review|follow|agree|explain|sen[dt]|g[ai]ve|help|work)\\w*(?: \\S+){0,4} (?:with|to|for)) her',
);
const AFTER_NOUN =
  /^(?:of|was|is|has|had|came|comes|began|start(?:ed|s)|last(?:ed|s)|ended|stopped|pains?|cramps?|placed|inserted)$/;
const NAMED = endsWith(`${ARTICLE}|his|my|your|their`);
const HEADING = endsWith(
  'follows|following|includes?|re|regarding|subject|dear \\S+(?: \\S+)*|concern|name|birth|date|' +
    'assessment|plan|impression|diagnos[ie]s|problems?|complaint|history|illness|systems|' +
    'subjective|objective|medications?|allergies|exam(?:ination)?|vitals|signs|findings|' +
    'results|labs|imaging|recommendations?|instructions|summary|reason|referral|note|cc',
);
const AFTER_ORGAN =
  /^(?:cancer|polyps?|resection|surgery|screening|mass|biops\w+|was|is)$/i;

/** "Told her not to scratch that", "we will insert ear tubes". */
export const BEFORE_VERB = endsWith(
  "to|not|never|\\w+n['’]t|cannot|will|\\w+['’]ll|would|may|might|can|could|should|must|i|we|you|they",
);

const isNoun: Rule['isWords'] = (before, after) =>
  NAMED.test(before) || AFTER_NOUN.test(after);

const pair = (side: string, names: string[]) =>
  names.map((name) => `${side} ${name}`);
const BRACKETS = ['parenthesis', 'parentheses', 'paren', 'bracket', 'brackets'];
const QUOTES = ['quote', 'quotes'];

const RULES: Rule[] = [
  {
    said: ['period'],
    type: 'mark',
    text: '.',
    isWords: (before, after) =>
      AFTER_NOUN.test(after) ||
      (PERIOD_AS_NOUN.test(before) && !HER_AS_OBJECT.test(before)),
  },
  {
    said: ['full stop'],
    type: 'mark',
    text: '.',
    isWords: (before) => NAMED.test(before),
  },
  {
    said: ['comma'],
    type: 'mark',
    text: ',',
    isWords: (before) => NAMED.test(before),
  },
  { said: ['question mark'], type: 'mark', text: '?', isWords: isNoun },
  { said: pair('exclamation', ['mark', 'point']), type: 'mark', text: '!' },
  { said: ['semicolon', 'semi colon', 'semi-colon'], type: 'mark', text: ';' },
  {
    said: ['colon'],
    type: 'mark',
    text: ':',
    isWords: (before, after) =>
      AFTER_ORGAN.test(after) || !HEADING.test(before),
  },
  { said: pair('open', BRACKETS), type: 'opening', text: '(' },
  {
    said: [...pair('close', BRACKETS), ...pair('closed', BRACKETS)],
    type: 'mark',
    text: ')',
  },
  { said: pair('open', QUOTES), type: 'opening', text: '"' },
  {
    said: [...pair('close', QUOTES), ...pair('end', QUOTES)],
    type: 'mark',
    text: '"',
  },
  {
    said: ['new line', 'newline', 'new-line', 'next line'],
    type: 'break',
    text: '\n',
    isWords: (before, after) =>
      isNoun(before, after) || /^(?:therapy|treatment|agent)/.test(after),
  },
  {
    said: ['new paragraph', 'next paragraph'],
    type: 'break',
    text: '\n\n',
    isWords: isNoun,
  },
  {
    said: ['scratch that'],
    type: 'scratch',
    text: '',
    isWords: (before, after) =>
      BEFORE_VERB.test(before) ||
      /^(?:area|spot|rash|itch|lesion|mole|scab|wound|site|skin|patch|bite|eye|ear|arm|leg)$/.test(
        after,
      ),
  },
];

const BY_WORDS = new Map(
  RULES.flatMap((rule) => rule.said.map((said) => [said, rule] as const)),
);

/** The command that starts at `words[at]`, and how many words it takes. */
export function commandAt(
  words: SpokenWord[],
  at: number,
): (Command & { length: number }) | undefined {
  for (const length of [2, 1]) {
    const said = words
      .slice(at, at + length)
      .map(({ text }) => text.toLowerCase());
    const rule = said.length === length && BY_WORDS.get(said.join(' '));
    if (!rule) continue;
    // The recogniser sets a spoken "colon" off with commas: "Plan, colon, rest".
    const before =
      wordsBefore(words, at) ||
      (rule.text === ':' ? (words[at - 1]?.text ?? '') : '');
    if (rule.isWords?.(before, wordAfter(words, at + length - 1)))
      return undefined;
    return { type: rule.type, text: rule.text, length };
  }
  return undefined;
}
