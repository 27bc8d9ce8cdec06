import { around, textIn } from '../talk/passage';
import { SECOND_THOUGHT } from '../talk/retractions';
import { termsIn } from '../terms';
import { followedBy, forEachDrug, movesDose, type Held } from './heldDrug';

const TIMES_A_DAY: [string, RegExp][] = [
  [
    'twice daily',
    /\b(?:twice|2 times|2x)(?! (?:a |per )?(?:week|month|year))|\bb\.?i\.?d\b|every 12|(?:morning|breakfast|wake).*(?:night|evening|bed|dinner|supper)/is,
  ],
  [
    '3 times daily',
    /\b3 times(?! (?:a |per )?(?:week|month))|\bt\.?i\.?d\b|every 8|(?<!day .*|daily .*)\bmeals?\b|lunch|\bnoon/i,
  ],
  [
    '4 times daily',
    /\b4 times(?! (?:a |per )?(?:week|month))|\bq\.?i\.?d\b|every 6/i,
  ],
  ['every other day', /\b(?:every other|alternate) day/i],
  [
    'weekly',
    /\bweekly|(?<!\b(?:for|in|after) )\b(?:a|per|every|each) week|(?:mon|tues|wednes|thurs|fri|satur|sun)day/i,
  ],
  [
    'daily',
    /(?<!\b(?:twice|times|for|in) )\b(?:daily|(?:a|per|every|each|at|in the) (?:single )?(?:day|morning|night|evening)|everyday|nightly|bedtime|breakfast|dinner|supper|q\.?d)\b/i,
  ],
];
const WRITTEN_TIMES =
  /(?<![\d-]|to |or |times |twice |once )\b(?:(?:once |twice |[34] times )?daily|every other day|(?:once )?weekly)\b/;

const LATER_LINES = 6;
const LONGEST_SCHEDULE = 5;
const BARE_SCHEDULE =
  /^\W*(?:(?:no|god|oh|sorry|i meant?|it's|that's|make (?:it|that)|just|only)\W+)*(?:once|twice|\d times|every|weekly|daily)\b/i;

const IN_STEPS =
  /\b(?:for (?:\d|an?\b|the first)|then|after|until|if|needed|extra|except)/;

/** The one schedule of written directions. A course in steps has none. */
export function scheduleIn(directions: string): string | undefined {
  return IN_STEPS.test(directions)
    ? undefined
    : WRITTEN_TIMES.exec(directions)?.[0].replace('once ', '');
}

function schedulesIn(talk: string): string[] {
  const words = talk.replaceAll('\n', ' ');
  return TIMES_A_DAY.filter(([, cue]) => cue.test(words)).map(([name]) => name);
}

/** "Once a day. No, sorry. Once a week." */
function correctedSchedule(held: Held): string | undefined {
  const { said, lines } = held;
  const last = said.at(-1);
  if (!last) return undefined;
  const own = followedBy(held, last, LATER_LINES)
    .split('\n')
    .filter(
      (_, at) => lines[last.index + at]?.role === lines[last.index]?.role,
    );
  const [, ...afterthoughts] = own.join('\n').split(SECOND_THOUGHT);
  const correction = afterthoughts.findLast((words) =>
    BARE_SCHEDULE.test(words),
  );
  const [corrected] = schedulesIn(
    correction?.replace(/^\W+/, '').split('\n')[0] ?? '',
  );
  // A schedule said alone, some lines on, is the last word. "Every day" only insists.
  const turn = own.findIndex(
    (text) => termsIn(text, 'test', 'service', 'treatment', 'vital').length > 0,
  );
  const restated = own
    .slice(2, turn < 0 ? undefined : turn)
    .filter(
      (text) =>
        BARE_SCHEDULE.test(text) && text.split(' ').length <= LONGEST_SCHEDULE,
    )
    .flatMap((text) => schedulesIn(text).slice(0, 1))
    .findLast((schedule) => schedule !== 'daily');

  return corrected ?? (afterthoughts.length > 0 ? restated : undefined);
}

/** The schedule said right after the drug, unless that may be an old or mistaken one. */
function ownSchedule({
  finding,
  lines,
  written,
  said,
}: Held): string | undefined {
  const isUnsettled =
    written.directions.includes('then') ||
    SECOND_THOUGHT.test(textIn(lines, around(finding, 2, 2))) ||
    said.some(
      ({ asked, intent }) =>
        asked || (movesDose(written.action) && intent !== written.action),
    );
  return isUnsettled
    ? undefined
    : schedulesIn(said.map(({ directions }) => directions).join(' '))[0];
}

/** A drug is taken as often as was said. */
export const checkFrequency = forEachDrug((held) => {
  const { finding, lines, written } = held;
  const times = WRITTEN_TIMES.exec(written.directions)?.[0];
  if (!times || !written.drug) return undefined;
  const schedule = times.replace('once ', '');
  const last = held.said.at(-1);
  const isLastSaid =
    last &&
    followedBy(held, last, 0).match(new RegExp(WRITTEN_TIMES, 'g'))?.at(-1) ===
      times;
  const corrected = correctedSchedule(held);
  const spoken =
    corrected ??
    (isLastSaid && schedule !== 'daily' ? schedule : ownSchedule(held));
  const heard = spoken
    ? [spoken]
    : schedulesIn(textIn(lines, around(finding, 2, 2)));
  if (heard.includes(schedule)) return undefined;

  const doubt = `"${times}" was not heard for ${written.name}.`;
  // With no schedule said at all, a "daily" was only assumed.
  const isAssumed =
    schedule === 'daily' &&
    !finding.text.includes(`to ${times}`) &&
    schedulesIn(textIn(lines, finding)).length === 0;
  if (!spoken && !isAssumed) return { doubt };
  // The "daily" that was said last may be putting an earlier "weekly" right.
  if (isLastSaid && spoken === 'weekly' && !corrected)
    return { doubt: `"weekly" was also heard for ${written.name}.` };
  const { end } = written.drug;
  const rest = finding.text
    .slice(end)
    .replace(` ${times}`, spoken ? ` ${spoken}` : '');
  return {
    doubt,
    mend: [{ ...finding, text: finding.text.slice(0, end) + rest }],
  };
});

const FOR_ALL =
  /, (?:each|all|both)(?: \d| one)?(?: of (?:them|those))? (?:taken )?((?:once|twice|\d times) (?:a day|daily))/i;

/** A schedule said once, for "each of them", is that of every drug in the list. */
export const checkSharedFrequency = forEachDrug(
  ({ finding, lines, written, said }) => {
    const last = said.at(-1);
    const { dose, frequency, name } = written;
    if (!last || !dose || frequency || schedulesIn(last.directions).length > 0)
      return undefined;
    const shared = FOR_ALL.exec(
      lines[last.index]?.text.slice(last.drug.end) ?? '',
    );
    const [schedule] = schedulesIn(shared?.[1] ?? '');
    const order = `${name} ${dose}`;
    if (!schedule || !finding.text.includes(order)) return undefined;
    const text = finding.text.replace(order, () => `${order} ${schedule}`);
    return {
      doubt: `"${schedule}" was heard for ${name}.`,
      mend: [{ ...finding, text }],
    };
  },
);
