const SIG_WORD = new RegExp(
  `^(?:[\\d.,/-]+%?|${`mg mcg g ml mils meq units? tablets? pills? capsules? puffs? drops? sprays?
  patch capful teaspoons? gel cream ointment inhaler wash er xl xr sr ds half one
  once twice times a an per each every other both day days daily night nights
  nightly week weeks weekly month months year years hour hours minutes morning evening
  bedtime bed breakfast lunch dinner supper meals? food at in the with before
  after for then today tonight tomorrow more and or to of as needed by mouth
  nostril eyes? ears? left right up down`.replace(/\s+/g, '|')})$`,
  'i',
);
const LOOSE_END =
  /(?:[ ,]+(?:a|an|at|in|the|with|before|after|for|then|and|or|to|of|as|by|each|every|both|more|up|down|left|right|per|other))+$/i;

const CHART_WORDING: [RegExp, string][] = [
  [
    /\b(?:if|when|as) (?:you|he|she|i) needs? (?:it|them|to)\b|\b(?:if|when) needed\b/gi,
    'as needed',
  ],
  [/\b(twice|\d+ times) (?:a|per|each|every) day\b/gi, '$1 daily'],
  [/(?<!\b(?:for|in|after) )\b(?:once )?(?:a|per|each|every) day\b/gi, 'daily'],
  [/\bonce a week\b/gi, 'weekly'],
  [
    /(?<=\b\d\d?) (?:(?:of (?:the|those) )?(?:little|small|tiny|big|white|yellow|pink|blue) (?:ones|pills|tablets)|of (?:them|those))\b/gi,
    ' tablets',
  ],
  [/\b\d+ (?:dollars|bucks|copay|out of pocket)(?: a month)?/gi, ''],
  [/\bmils\b/gi, 'mL'],
];

/** The dose and schedule that these spoken words begin with, as a chart puts them. */
export function spokenDirections(after: string): string {
  const words = CHART_WORDING.reduce(
    (text, [spoken, written]) => text.replace(spoken, written),
    after.replace(/[.?!]$/, ''),
  )
    .replace(/^[ ,]*(?:for (?:the|my|your) \w+(?: \w+)?, )?/i, '')
    .split(' ');
  const end = words.findIndex((word) => !SIG_WORD.test(word.replace(/,$/, '')));
  return ` ${words.slice(0, end < 0 ? undefined : end).join(' ')}`
    .replace(/,$/, '')
    .replace(LOOSE_END, '')
    .replace(/^(?: (?:the|up|down|to|at(?= \d)))+/i, '')
    .replace(/^ (?:and|or)\b.*/i, '')
    .replace(/(?<!\d),(?! then)|,(?= [a-z])(?! then| one)/g, '')
    .trim();
}
