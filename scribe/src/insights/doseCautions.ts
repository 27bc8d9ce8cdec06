import { milligramsIn } from '../drugs/strength';
import { capitalised } from '../text/words';
import type { Flag } from './insight';
import { drugRules } from './insightRules';
import type { Patient } from './patient';
import type { Taken } from './takenDrugs';

/** 0 when it is not taken every day, or how often was not said. */
function timesDaily(frequency: string): number {
  if (/week|month|other/i.test(frequency)) return 0;
  const hours = /(\d+) ?h(?:ours?)?\b/i.exec(frequency)?.[1];
  if (hours) return 24 / Math.max(1, Number(hours));
  const times = /(\d+)(?:(?:-| to | or )\d+)? times/i.exec(frequency)?.[1];
  if (times) return Number(times);
  if (/twice|bid|morning and/i.test(frequency)) return 2;
  if (/\b[tq]id\b/i.test(frequency)) return /qid/i.test(frequency) ? 4 : 3;
  return /daily|day|night|bed|morning|evening/i.test(frequency) ? 1 : 0;
}

function doubtOn({ drug, dose, frequency, directions }: Taken) {
  const [ingredient = '', other] = drug.ingredients;
  const { mostMilligrams, weeklyFrom } = drugRules();
  const [mg = 0] = milligramsIn(dose ?? '');
  const times = timesDaily(frequency ?? '');
  const isWeekly = mg >= (weeklyFrom[ingredient] ?? Infinity);
  if (isWeekly && times > 0 && !/week(?:ly)?\b/i.test(directions)) {
    return 'is dosed daily, but is taken once weekly';
  }
  const [once, daily] = mostMilligrams[ingredient] ?? [];
  if (other || !once || !daily) return undefined;
  // "3000 mg a day" may be the day's total.
  if (times === 1 && mg <= daily) return undefined;
  if (mg > once) return `is above the usual maximum dose of ${once} mg`;
  // "Every 4 hours as needed" is seldom taken around the clock.
  const isCapped = /needed|prn|max|no more than|up to/i.test(directions);
  return mg * times > daily && !isCapped
    ? `comes to ${mg * times} mg a day, above the usual maximum of ${daily} mg`
    : undefined;
}

export function doseCautions({ drugs }: Patient): Flag[] {
  return drugs.flatMap((taken): Flag | [] => {
    const { name, dose, frequency, item, isLocal } = taken;
    const doubt = !item && !isLocal && doubtOn(taken);
    if (!doubt) return [];
    const said = [capitalised(name), dose, frequency].filter(Boolean).join(' ');
    return {
      kind: 'dose',
      severity: 'caution',
      subject: said,
      text: `${said} ${doubt}; confirm the dose.`,
      sources: [taken],
    };
  });
}
