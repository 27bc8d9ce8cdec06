import { capitalised } from '../text/words';
import type { Picture } from './picture';
import type { Concern } from './results';
import type { Task } from './task';
import { dated, several } from './wording';

function measured({ reading, trend, result }: Concern): string {
  const aside = [dated(result.date, 'month'), trend?.text].filter(Boolean);
  return `${reading} (${aside.join(', ')})`;
}

/** Results that are urgent, off their goal, or abnormal and not dealt with. */
export function resultTasks({ chart, concerns, lastSeen }: Picture): Task[] {
  const isNew = ({ result }: Concern) =>
    (result.date ?? '') > (lastSeen?.date ?? '');
  const isInAPlan = ({ name, result }: Concern) =>
    chart.plans.some(
      ({ text, date }) =>
        (date ?? '') >= (result.date ?? '') &&
        text.toLowerCase().includes(name.toLowerCase()),
    );

  const single = concerns.filter(({ urgent, goal }) => urgent || goal);
  const tasks = single.map((concern): Task => {
    const { name, goal, urgent, result } = concern;
    const reasons = [
      measured(concern),
      goal?.words ?? 'no later result',
      ...(lastSeen && isNew(concern) ? ['new since the last visit'] : []),
    ];
    return {
      key: `${name} ${result.source}`,
      priority: urgent || isNew(concern) ? 1 : 2,
      text: goal?.action ?? `Address the ${name} result`,
      reason: `${capitalised(reasons.join('; '))}.`,
      sources: [result.source],
    };
  });

  const open = concerns.filter(
    (one) =>
      !single.includes(one) &&
      !isInAPlan(one) &&
      (isNew(one) || !one.explained || one.trend?.worse),
  );
  if (!open.length) return tasks;
  const sources = open.map(({ result }) => result.source);
  const isPressing = (one: Concern) =>
    isNew(one) || (one.vital && (one.trend?.worse || !one.explained));
  return tasks.concat({
    key: sources.join(),
    priority: open.some(isPressing) ? 1 : 2,
    text: 'Review abnormal results',
    reason: `${capitalised(several(open.map(measured)))}.`,
    sources,
  });
}
