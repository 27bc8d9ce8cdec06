import type { Finding, Line } from '../../findings/finding';
import { covers } from '../../note/reading/currentDrugs';
import {
  readDrugActions,
  type DrugAction,
} from '../../note/reading/drugActions';
import { around, isClinician, textIn } from '../talk/passage';
import { findQuantities } from '../talk/quantities';
import { SECOND_THOUGHT } from '../talk/retractions';
import { spokenDrugs, type Intent, type SpokenDrug } from '../talk/spokenDrugs';
import { answerTo, NEGATIVE } from '../talk/stance';
import { capitalised } from '../words';
import { firstFault, type Check, type Fault } from './fault';

interface Held {
  finding: Finding;
  lines: Line[];
  written: DrugAction;
  /** Each time that the drug comes up in the cited lines. */
  said: SpokenDrug[];
}

/** For each written action, the spoken ones that it cannot stand beside. */
const CONTRARY: Partial<Record<DrugAction['action'], Intent[]>> = {
  start: ['stop', 'hold', 'rejected', 'continue', 'increase', 'decrease'],
  continue: ['stop', 'hold', 'rejected', 'increase', 'decrease'],
  refill: ['stop', 'hold', 'rejected'],
  increase: ['decrease', 'stop', 'continue'],
  decrease: ['increase', 'continue'],
  stop: ['continue', 'start', 'increase', 'refill'],
  hold: ['continue', 'start', 'increase'],
  takes: ['past', 'rejected'],
};

const TIMES_A_DAY: [string, RegExp][] = [
  [
    'twice daily',
    /\b(?:twice|2 times|2x)(?! (?:a |per )?(?:week|month|year))|\bb\.?i\.?d\b|every 12|(?:morning|breakfast|wake).*(?:night|evening|bed|dinner|supper)/is,
  ],
  [
    '3 times daily',
    /\b3 times(?! (?:a |per )?(?:week|month))|\bt\.?i\.?d\b|every 8|\bmeals?\b|lunch|\bnoon/i,
  ],
  [
    '4 times daily',
    /\b4 times(?! (?:a |per )?(?:week|month))|\bq\.?i\.?d\b|every 6/i,
  ],
  ['every other day', /\b(?:every other|alternate) day/i],
  [
    'weekly',
    /\bweekly|(?<!for |in |after )\b(?:a|per|every|each) week|(?:mon|tues|wednes|thurs|fri|satur|sun)day/i,
  ],
  [
    'daily',
    /(?<!twice |times |for |in )\b(?:daily|(?:a|per|every|each|at|in the) (?:single )?(?:day|morning|night|evening)|everyday|nightly|bedtime|breakfast|dinner|supper|q\.?d)\b/i,
  ],
];
const WRITTEN_TIMES =
  /(?<![\d-]|to |or |times |twice |once )\b(?:(?:once |twice |[34] times )?daily|every other day|(?:once )?weekly)\b/;

function actionFault({
  finding,
  lines,
  written,
  said,
}: Held): Fault | undefined {
  const isPlan = finding.kind === 'plan';
  const own = said.filter(
    ({ index, asked }) => !asked && (!isPlan || isClinician(lines, index)),
  );
  const last = own.findLast(({ intent }) => intent);
  const contrary = CONTRARY[written.action] ?? [];
  if (
    !last?.intent ||
    last.conditional ||
    own.some(({ intent }) => intent && !contrary.includes(intent))
  )
    return undefined;
  const doubt = `What was said of ${written.name} differs from this.`;
  const later = textIn(lines, { first: last.index, last: finding.last }).slice(
    last.drug.end,
  );
  if (SECOND_THOUGHT.test(later) || finding.corrects) return undefined;
  const { intent, directions } = last;
  // Only the plainest sentence is rewritten; a person judges the rest.
  if (
    !/^\w+ $/.test(finding.text.slice(0, written.drug?.start)) ||
    last.index < finding.last
  )
    return { doubt };
  const keepsDose = [
    'continue',
    'start',
    'increase',
    'decrease',
    'refill',
  ].includes(intent);
  const joint = /crease$/.test(intent) && last.dose ? ' to ' : ' ';
  const verb = isPlan
    ? capitalised(intent.replace('rejected', 'no'))
    : intent === 'past'
      ? 'Previously took'
      : 'Does not take';
  const text = `${`${verb} ${written.name}${keepsDose ? joint + directions : ''}`.trim()}.`;
  return { doubt, mend: [{ ...finding, text }] };
}

/** A drug that only the patient asked for is no plan until the clinician agrees. */
function requestFault({
  finding,
  lines,
  written,
  said,
}: Held): Fault | undefined {
  const last = said.at(-1);
  if (
    finding.kind !== 'plan' ||
    !['start', 'increase', 'refill'].includes(written.action)
  )
    return undefined;
  const nearby = spokenDrugs(lines, around(finding, 12, 4)).filter(
    ({ drug }) => last && covers(drug, last.drug),
  );
  if (!last || nearby.some(({ index }) => isClinician(lines, index)))
    return undefined;
  const reply = answerTo(lines, last.index);
  const words = reply ? (lines[reply.first]?.text ?? '') : '';
  if (
    /\b(?:yes|yeah|yep|sure|okay|fine|of course|absolutely|can do|will do|good idea|i'll|let's|refill|sen[dt]|done)\b|\d/i.test(
      words,
    ) &&
    !NEGATIVE.test(words)
  )
    return undefined;
  return { doubt: `The clinician was not heard to agree to ${written.name}.` };
}

function doseFault({ finding, lines, written, said }: Held): Fault | undefined {
  const valueOf = (dose: string | null) => findQuantities(dose ?? '')[0]?.value;
  const dosed = said.filter(({ dose }) => dose);
  const last = dosed.at(-1);
  const value = valueOf(written.dose);
  if (!last || !written.drug || value === undefined) return undefined;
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
  if (isOldDose || (again && !isAccountedFor)) return { doubt };
  const joint = /crease$/.test(written.action) ? ' to ' : ' ';
  const text = `${finding.text.slice(0, written.drug.end)}${joint}${last.directions}.`;
  return { doubt, mend: [{ ...finding, text }] };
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
    /crease$/.test(written.action) ||
    finding.first < finding.last
      ? []
      : heardIn(said.map(({ directions }) => directions).join('\n'));
  const heard = own.length > 0 ? own : heardIn(talk);
  if (heard.includes(times.replace('once ', ''))) return undefined;
  const doubt = `"${times}" was not heard for ${written.name}.`;
  const [instead = '', another] =
    own.length > 0 ? own : heardIn(textIn(lines, finding));
  if (another || (instead && own.length === 0)) return { doubt };
  const { end } = written.drug;
  const text =
    finding.text.slice(0, end) +
    finding.text.slice(end).replace(` ${times}`, instead && ` ${instead}`);
  return { doubt, mend: [{ ...finding, text }] };
}

/** What is done with each drug, and its dose and frequency, are as spoken. */
export const checkPrescription: Check = (finding, lines) => {
  const cited = spokenDrugs(lines, finding);
  return firstFault(
    readDrugActions([{ ...finding, evidence: [0] }]),
    (written) => {
      const said = cited.filter(
        ({ drug }) => written.drug && covers(written.drug, drug),
      );
      const held = { finding, lines, written, said };
      return (
        actionFault(held) ??
        requestFault(held) ??
        doseFault(held) ??
        frequencyFault(held)
      );
    },
  );
};
