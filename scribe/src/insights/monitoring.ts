import dayjs from 'dayjs';
import { findConcerns } from '../brief/results';
import { isAmong } from '../drugs/drugTable';
import { capitalised } from '../text/words';
import { clinicianTalk, decisions } from './discussed';
import { withSource, type Flag } from './insight';
import { drugRules, findingRules } from './insightRules';
import type { Patient } from './patient';
import type { Taken } from './takenDrugs';

type Rule = ReturnType<typeof drugRules>['monitoring'][number];

function lapseOf(patient: Patient, rule: Rule, taken: Taken) {
  const { results, history, date } = patient;
  const last = results.find(({ test }) => rule.tests.includes(test));
  const done = last?.result.date;
  if (done && dayjs(date).diff(done, 'month') < rule.months) return undefined;
  if (rule.atStart && taken.isNew) return 'none is planned';
  // Earlier notes hold only the results that were read aloud.
  const hasChart = history.results.some(({ source }) => source === 'chart');
  if (!hasChart || taken.isNew) return undefined;
  return done ? `the last was on ${done}` : 'the chart has none';
}

export function missingMonitoring(patient: Patient): Flag[] {
  return drugRules().monitoring.flatMap((rule): Flag | [] => {
    const taken = patient.drugs.find(
      ({ drug, isLocal }) => !isLocal && isAmong(drug, rule.drugs),
    );
    const lapse = taken && lapseOf(patient, rule, taken);
    if (!taken || !lapse) return [];
    const said = `${decisions(patient)} ${clinicianTalk(patient)}`;
    if (rule.said.test(said) || findingRules().anyTest.test(said)) return [];
    const name = capitalised(withSource(taken.name, taken));
    return {
      kind: 'monitoring',
      severity: 'info',
      subject: rule.needs,
      text: `${name} needs ${rule.needs}, and ${lapse}; consider ordering it.`,
      sources: [taken],
    };
  });
}

/** An abnormal result that was read out today and that the plan passes over. */
export function unplannedResults(patient: Patient): Flag[] {
  const { results, age, reading } = patient;
  if (!reading.facts.some(({ kind }) => kind === 'plan')) return [];
  const spoken = results.filter(({ item }) => !item);
  const latest = new Map(spoken.map((known) => [known.test, known]));
  return [...latest.values()].flatMap((known): Flag | [] => {
    const planned = findingRules().abnormalResults[known.test];
    const [concern] = findConcerns([known.result], [], age ?? null);
    if (!planned || !concern || planned.test(decisions(patient))) return [];
    const isSlight = findingRules().worthNotingFrom[known.test]?.every(
      (from, at) => (known.result.values[at] ?? 0) < from,
    );
    if (isSlight && !concern.urgent) return [];
    return {
      kind: 'result',
      severity: 'info',
      subject: known.test,
      text: `${capitalised(concern.reading)} is abnormal and the plan does not mention it; consider a recheck or work-up.`,
      sources: [known],
    };
  });
}
