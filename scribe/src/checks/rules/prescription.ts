import { findDrugs } from '../../drugs/lexicon';
import { covers } from '../../note/reading/currentDrugs';
import type { DrugVerb } from '../../note/reading/drugActions';
import { answerTo, NEGATIVE } from '../talk/answers';
import { around, isClinician, runningOn, textIn } from '../talk/passage';
import { firstValue } from '../talk/quantities';
import { spokenDrugs, type Intent } from '../talk/spokenDrugs';
import type { Fault } from './fault';
import {
  forEachDrug,
  isNewlyOffered,
  movesDose,
  rewritten,
  type Held,
} from './heldDrug';
import { ambiguousFault, currentFault, endedFault } from './inUse';
import { stopFault } from './stopping';

/** For each written action, the spoken ones that it cannot stand beside. */
const CONTRARY: Partial<Record<DrugVerb, Intent[]>> = {
  start: ['stop', 'hold', 'rejected', 'continue', 'increase', 'decrease'],
  continue: ['stop', 'hold', 'rejected', 'increase', 'decrease'],
  refill: ['stop', 'hold', 'rejected'],
  increase: ['decrease', 'stop', 'continue'],
  decrease: ['increase', 'continue'],
  stop: ['continue', 'start', 'increase', 'refill'],
  hold: ['continue', 'increase'],
  declined: ['continue'],
  avoid: ['continue'],
  takes: ['past', 'rejected'],
};

/** The writer is overruled only by one of these; on weaker words it is marked. */
const OUTRIGHT: Partial<Record<Intent, RegExp>> = {
  stop: /\b(?:stop|discontinu)/i,
  hold: /\bhold/i,
  continue: /\b(?:continu|stay|keep)/i,
  increase: /\b(?:increas|rais)/i,
  decrease: /\b(?:decreas|lower|reduc)/i,
  past: /\b(?:stopped|quit|finished|me off)/i,
};
const OFFERS = /(?:'d|'ll|will|would|to|gonna) (?:start|prescribe) (?!with\b)/i;
const UP =
  /\b(?:increas|rais|up\b|upping|higher|doubl|bump|boost|more\b|stronger|add)/i;
const DOWN =
  /\b(?:decreas|reduc|down\b|lower|hal[fv]|cut|less\b|taper|wean|drop|off\b|back (?:off|to))/i;
const ASSENT =
  /\b(?:yes|yeah|yep|sure|okay|fine|of course|absolutely|can do|will do|good idea|i'll|let's|refill\w*|sen[dt]|done)\b|\d/i;

/** The words beside the drug plainly do something else with it. */
function contraryFault(held: Held): Fault | undefined {
  const { finding, lines, written, said } = held;
  const own = said.filter(
    ({ index, asked, intent }) =>
      (!asked || intent === 'past') &&
      (finding.kind !== 'plan' || isClinician(lines, index)),
  );
  const last = own.findLast(
    ({ intent, conditional }) => intent && !conditional,
  );
  // "Change" says that the dose is new, and nothing of which way it went.
  if (finding.text.startsWith('Change ') && last?.intent !== 'stop')
    return undefined;
  if (
    finding.text.startsWith('Advised ') &&
    written.action === 'start' &&
    last?.intent === 'continue'
  )
    return undefined;
  if (!last?.intent || !CONTRARY[written.action]?.includes(last.intent))
    return undefined;
  const isReversal = ['stop', 'rejected', 'past'].includes(last.intent);
  if (!isReversal && own.some(({ intent }) => intent === written.action))
    return undefined;
  const line = lines[last.index]?.text ?? '';
  if (
    last.index === finding.last &&
    OUTRIGHT[last.intent]?.test(runningOn(lines, last.index).text) &&
    !NEGATIVE.test(line)
  ) {
    return rewritten(held, last.intent, last);
  }
  return finding.corrects && last.index < finding.last
    ? undefined
    : { doubt: `What was said of ${written.name} differs from this.` };
}

function directionFault({
  finding,
  lines,
  written,
  said,
}: Held): Fault | undefined {
  const { action, name, dose } = written;
  if (
    !/^(?:In|De)crease\b/.test(finding.text) ||
    !movesDose(action) ||
    said.some(({ intent }) => intent === action)
  )
    return undefined;
  const [same, opposite] = action === 'increase' ? [UP, DOWN] : [DOWN, UP];
  const [cited, near] = [
    textIn(lines, finding),
    textIn(lines, around(finding, 1, 1)),
  ];
  if (same.test(cited) || (same.test(near) && !opposite.test(cited)))
    return undefined;
  const earlier = spokenDrugs(lines, {
    first: 0,
    last: finding.first - 1,
  }).findLast((it) => it.dose && written.drug && covers(written.drug, it.drug));
  const change =
    Number(firstValue(dose)) - Number(firstValue(earlier?.dose ?? null));
  if (action === 'increase' ? change > 0 : change < 0) return undefined;
  const text = finding.text.replace(/^\w+/, 'Change');
  return {
    doubt: `No ${action} of ${name} was heard.`,
    mend: dose ? [{ ...finding, text }] : undefined,
  };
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
    !last ||
    !['start', 'increase', 'refill'].includes(written.action)
  )
    return undefined;
  const nearby = spokenDrugs(lines, around(finding, 12, 4)).filter(({ drug }) =>
    covers(drug, last.drug),
  );
  if (nearby.some(({ index }) => isClinician(lines, index))) return undefined;
  const isDosed =
    isClinician(lines, finding.last) &&
    written.dose &&
    lines[finding.last]?.text.includes(written.dose);
  if (isDosed && !NEGATIVE.test(lines[finding.last]?.text ?? ''))
    return undefined;
  const reply = lines[answerTo(lines, last.index)?.first ?? -1]?.text ?? '';
  if (ASSENT.test(reply) && !NEGATIVE.test(reply)) return undefined;
  return { doubt: `The clinician was not heard to agree to ${written.name}.` };
}

/** "I'd start a statin. Crestor, 10 at night" tells of nothing that is taken yet. */
function offerFault({ finding, lines, said }: Held): Fault | undefined {
  const [first] = said;
  if (!first || !finding.text.startsWith('Takes ')) return undefined;
  const [offer, ...rest] = spokenDrugs(lines, around(finding, 12, 0)).filter(
    ({ drug }) => covers(drug, first.drug),
  );
  const isOffered =
    offer?.intent === 'start' &&
    offer.index >= first.index - 1 &&
    OFFERS.test(lines[offer.index]?.text ?? '') &&
    rest.every(({ intent }) => !intent) &&
    [offer, ...rest].every((it) => isClinician(lines, it.index) && !it.asked);
  return isOffered
    ? { doubt: 'This may have been offered, and not yet be taken.' }
    : undefined;
}

/** "Keep that and add Zetia" continues something else. */
function addedFault(held: Held): Fault | undefined {
  const { finding, lines, said } = held;
  const [first] = said;
  if (!first || !finding.text.startsWith('Continue ')) return undefined;
  const lead = lines[first.index]?.text.slice(0, first.drug.start) ?? '';
  return /\b(?:add|adding|start)(?: on| you on)? $/i.test(lead) &&
    !first.conditional &&
    first.index === finding.last &&
    findDrugs(finding.text).length === 1 &&
    isNewlyOffered(first, lines)
    ? {
        doubt: 'This drug was heard as new.',
        mend: [{ ...finding, text: finding.text.replace('Continue', 'Start') }],
      }
    : undefined;
}

/** What is done with each drug is what was said. */
export const checkPrescription = forEachDrug(
  (held) =>
    contraryFault(held) ??
    addedFault(held) ??
    endedFault(held) ??
    stopFault(held) ??
    currentFault(held) ??
    ambiguousFault(held) ??
    directionFault(held) ??
    offerFault(held) ??
    requestFault(held),
);
