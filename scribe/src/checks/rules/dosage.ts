import { around, textIn } from '../talk/passage';
import { findQuantities } from '../talk/quantities';
import { SECOND_THOUGHT } from '../talk/retractions';
import { spokenDrugs } from '../talk/spokenDrugs';
import type { Fault } from './fault';
import { followedBy, forEachDrug, type Held } from './heldDrug';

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
const LATER_LINES = 6;
const SCHEDULE =
  /^,? (?:once|twice|\d times|a day|daily|every|in the morning|at (?:night|bed))/i;
const ANOTHER_OCCASION =
  /\b(?:if|then|up|down|max\w*|than|total|later|after|was|used to|increas\w+|decreas\w+|level|sugar|could|might)\b|\?$/i;
const WRITTEN_TIMES =
  /(?<![\d-]|to |or |times |twice |once )\b(?:(?:once |twice |[34] times )?daily|every other day|(?:once )?weekly)\b/;

function doseFault({ finding, lines, written, said }: Held): Fault | undefined {
  const valueOf = (dose: string | null) => findQuantities(dose ?? '')[0]?.value;
  const dosed = said.filter(({ dose }) => dose);
  const last = dosed.at(-1);
  const value = valueOf(written.dose);
  if (!written.drug || value === undefined) return undefined;
  if (!last) {
    const times = findQuantities(textIn(lines, around(finding, 2, 2))).filter(
      (it) => it.value === value,
    );
    const owner = spokenDrugs(lines, finding).find(
      ({ drug, dose }) => drug.kind !== 'class' && valueOf(dose) === value,
    );
    return owner &&
      times.length === 1 &&
      !finding.corrects &&
      !SECOND_THOUGHT.test(textIn(lines, finding))
      ? { doubt: `${written.dose} was heard for ${owner.drug.spoken}.` }
      : undefined;
  }
  if (dosed.some(({ dose }) => valueOf(dose) === value)) return undefined;
  const rest = textIn(lines, {
    first: last.index,
    last: finding.last + 6,
  }).slice(last.drug.end);
  const again = findQuantities(rest).find((it) => it.value === value);
  const lead = rest.slice(0, again?.start ?? 0);
  const isChanged =
    SECOND_THOUGHT.test(lead) ||
    /(?:\b(?:to|now|is|not|take|better,)|'s) $/i.test(lead) ||
    (lead.includes('\n') && spokenDrugs(lines, finding).length === said.length);
  if (again && isChanged) return undefined;
  const doubt = `The dose heard for ${written.name} was ${last.dose}.`;
  const isAccountedFor = spokenDrugs(lines, finding).some(({ directions }) =>
    findQuantities(directions).some((it) => it.value === value),
  );
  const isOldDose =
    /crease$/.test(written.action) && last.intent !== written.action;
  const isPlain =
    last.index === finding.last && !SECOND_THOUGHT.test(textIn(lines, finding));
  if (isOldDose || !isPlain || (again && !isAccountedFor)) return { doubt };
  const joint = /crease$/.test(written.action) ? ' to ' : ' ';
  const text = `${finding.text.slice(0, written.drug.end)}${joint}${last.directions}.`;
  return { doubt, mend: [{ ...finding, text }] };
}

/** Another dose for the same drug comes later, and nobody goes back to this one. */
function laterDoseFault(held: Held): Fault | undefined {
  const { written, said, finding, lines } = held;
  const [dose] = findQuantities(written.dose ?? '');
  const last = said.at(-1);
  if (!dose || !last) return undefined;
  const role = lines[last.index]?.role;
  const talk = followedBy(held, last, LATER_LINES)
    .split('\n')
    .filter(
      (text, at) =>
        (finding.kind !== 'plan' || lines[last.index + at]?.role === role) &&
        !ANOTHER_OCCASION.test(text),
    )
    .join('\n');
  const doses = findQuantities(talk).filter(
    (it) =>
      it.value === dose.value ||
      (it.unit
        ? it.unit === dose.unit
        : dose.value >= 10 &&
          it.value >= 10 &&
          SCHEDULE.test(talk.slice(it.end))),
  );
  const final = doses.at(-1);
  const isWritten = findQuantities(finding.text).some(
    ({ value }) => value === final?.value,
  );
  if (
    !final ||
    isWritten ||
    (finding.kind !== 'plan' && !SECOND_THOUGHT.test(talk))
  )
    return undefined;
  return {
    doubt: `${talk.slice(final.start, final.unitEnd)} was heard later for ${written.name}.`,
  };
}

function frequencyFault({
  finding,
  lines,
  written,
  said,
}: Held): Fault | undefined {
  const times = WRITTEN_TIMES.exec(written.directions)?.[0];
  if (!times || !written.drug) return undefined;
  const heardIn = (talk: string) =>
    TIMES_A_DAY.filter(([, words]) =>
      words.test(talk.replaceAll('\n', ' ')),
    ).map(([name]) => name);
  const talk = textIn(lines, around(finding, 2, 2));
  const own =
    SECOND_THOUGHT.test(talk) ||
    said.some(
      ({ asked, intent }) =>
        asked || (/crease$/.test(written.action) && intent !== written.action),
    )
      ? []
      : heardIn(said.map(({ directions }) => directions).join('\n'));
  const heard =
    own.length > 0
      ? own.slice(0, written.directions.includes('then') ? undefined : 1)
      : heardIn(talk);
  if (heard.includes(times.replace('once ', ''))) return undefined;
  const doubt = `"${times}" was not heard for ${written.name}.`;
  const [instead = '', another] =
    own.length > 0 ? heard : heardIn(textIn(lines, finding));
  if (
    another ||
    (own.length === 0 && (instead || !/^(?:once )?daily$/.test(times)))
  )
    return { doubt };
  const { end } = written.drug;
  const text =
    finding.text.slice(0, end) +
    finding.text.slice(end).replace(` ${times}`, instead && ` ${instead}`);
  return { doubt, mend: [{ ...finding, text }] };
}

/** Each drug has the dose and frequency that were spoken for it, not its neighbour's. */
export const checkDosage = forEachDrug(
  (held) => doseFault(held) ?? frequencyFault(held) ?? laterDoseFault(held),
);
