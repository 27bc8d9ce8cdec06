import type { Sentence } from '@chartwren/core';
import { findDrugs } from '../../drugs/lexicon';
import { actionSentences, frameOf, inOneVoice } from './actionWording';
import { groupedBy, runsOf, type CheckedFact } from './pieces';
import { toActions, type Action } from './sameAction';
import { inEvenParts } from './series';
import type { Pronoun } from './voice';

/** An action, with those that make sense only after it. */
type Run = [Action, ...Action[]];

/** The steps of a plan in order. Those that close it are written on one line. */
const STEPS: { opening: RegExp; closes?: true }[] = [
  { opening: /^(?:Administered|Performed)\b/ },
  {
    opening:
      /^(?:Start|Stop|Hold|Increase|Decrease|Switch|Resume|Do not start)\b/,
  },
  { opening: /^(?:Continue|Refill|No changes?)\b/ },
  { opening: /^(?:Order|Schedule)\b/ },
  { opening: /^Refer\b/ },
  { opening: /^(?:Consider|Declined|No(?! change))\b/ },
  { opening: /^(?:Advised|Recommended)\b/ },
  { opening: /^Avoid\b/ },
  { opening: /^Discussed\b/ },
  { opening: /^If\b|^Consider .* if\b/ },
  {
    opening:
      /^(?:Follow up|Return (?:in|next)|Schedule (?:a )?follow-up (?:in|visit|app))/,
    closes: true,
  },
  {
    opening:
      /^(?:If .*, )?(?:call|return(?! in| next| to (?!clinic|the))|seek|go to)\b/i,
    closes: true,
  },
];
/** An action with no usual opening goes with the options. */
const OTHER_STEP = 5;
/** Help that is wanted now, not in case of something, comes before all else. */
const EMERGENCY =
  /^(?:Call|Order|Go to|Refer to) (?:an |the )?(?:ambulance|911|999|emergency (?:room|department))(?: now| immediately| today| for (?:transfer|transport))?\.$/;
const LONGEST_LINE = 320;
/** Only an "if" about the illness's course can stand apart from the action before. */
const LEANS_BACK =
  /^(?:Then|Otherwise|If(?![^,]*(?:persist|improv|wors|better|recur|resolv|still|not work)))\b|^(?:If [^,]+, )?(?:\S+ ){1,3}(?:it(?! easy)|them|this(?! week| month| year| time)|these)\b|\b(?:instead(?! of)|afterwards?|the (?:medication|dose|test|results?|procedure|injection))\b/;
/** The risks that were discussed are those of the drug, operation or refusal before. */
const RISKS =
  /^(?:Discussed|Advised|Recommended) (?:\w+ ){0,3}(?:side effects?|risks?)\b/;
const HAS_RISKS = /^(?:Start|Increase|Schedule|Consider|Declined)\b/;

function stepOf({ text }: Pick<Action, 'text'>): number {
  if (EMERGENCY.test(text)) return -1;
  const step = STEPS.findLastIndex(({ opening }) => opening.test(text));
  return step < 0 ? OTHER_STEP : step;
}

/** The next visit, or when to seek care. */
export function isClosing(action: Pick<Action, 'text'>): boolean {
  return STEPS[stepOf(action)]?.closes ?? false;
}

function leansOn([leader]: Run, { text }: Action): boolean {
  if (RISKS.test(text)) return HAS_RISKS.test(leader.text);
  return (
    LEANS_BACK.test(text) &&
    stepOf({ text }) >= OTHER_STEP &&
    !/^(?:Follow up|Return)/.test(text)
  );
}

/** Advice on one drug joins the action that prescribes it. */
function withDrugsTogether(runs: Run[]): Run[] {
  const prescribed = new Map<string, Run>();
  return runs.filter((run) => {
    const [{ text }] = run;
    const [drug, another] = findDrugs(text);
    if (!drug || another) return true;
    if (/^(?:Start|Increase|Decrease|Continue) /.test(text))
      prescribed.set(drug.name, run);
    const home =
      /^(?:Advised|Recommended|Discussed|Consider|Refill) /.test(text) &&
      prescribed.get(drug.name);
    if (home) home.push(...run);
    return !home;
  });
}

function lineOf(run: Run): unknown {
  const [action, follower] = run;
  if (follower || action.facts.some(({ doubt }) => doubt)) return run;
  return isClosing(action) || frameOf(action);
}

/** A line for each drug, then tests, referrals, counseling and when to come back. */
export function actionLines(
  facts: CheckedFact[],
  pronoun: Pronoun,
): Sentence[][] {
  const actions = toActions(facts).map((it) => ({
    ...it,
    text: inOneVoice(it.text, pronoun),
  }));
  const runs = withDrugsTogether(runsOf(actions, leansOn)).sort(
    ([a], [b]) => stepOf(a) - stepOf(b),
  );
  return [...groupedBy(runs, lineOf).values()]
    .flatMap((line) =>
      inEvenParts(line.flat(), ({ text }) => text, LONGEST_LINE),
    )
    .map(actionSentences);
}
