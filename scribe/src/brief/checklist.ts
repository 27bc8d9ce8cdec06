import { LIMITS, type ChecklistItem } from '@chartwren/core';
import { createHash } from 'node:crypto';
import { isPlain } from '../checks/plainWords';
import { capitalised, listed, stemsOf } from '../text/words';
import { firstOfEach } from './chart';
import { drugLabel } from './drugNames';
import { drugTasks } from './drugTasks';
import { dueTasks } from './due';
import { SETTING_NAMES, type Picture } from './picture';
import { resultTasks } from './resultTasks';
import type { Task } from './task';
import { dated, elapsed, several, shortName } from './wording';

const REFILL_NOTICE_DAYS = 30;

function unreadLists({ chart }: Picture): Task[] {
  const unread = (['allergies', 'medications'] as const).filter(
    (part) => chart.gaps[part],
  );
  if (!unread.length) return [];
  const text = `Ask about ${listed(unread)}`;
  const reason = 'They could not be read in full, so conflicts may be missed.';
  return [{ priority: 1, text, reason, sources: [] }];
}

function afterAcuteCare({ acuteCare }: Picture): Task[] {
  const stay =
    acuteCare.find(({ setting }) => setting === 'inpatient') ??
    acuteCare.find(({ setting }) => setting === 'emergency');
  if (!stay) return [];
  const cause = stay.text && ` (${shortName(stay.text)})`;
  return [
    {
      key: stay.source,
      priority: 1,
      text: 'Reconcile medications after discharge',
      reason: `${SETTING_NAMES[stay.setting]}, ${dated(stay.date, 'day')}${cause}; not seen since.`,
      sources: [stay.source],
    },
  ];
}

function todaysReason({ chart: { reason } }: Picture): Task[] {
  if (!reason) return [];
  return [
    {
      priority: 2,
      text: `Address: ${shortName(reason.text)}`,
      reason: 'The reason for this appointment.',
      sources: [reason.source],
    },
  ];
}

function openLoops({ chart, planSteps }: Picture): Task[] {
  const orders = chart.orders.map(({ text, date, source }): Task => ({
    key: source,
    priority: 2,
    text: `Follow up: ${shortName(text)}`,
    reason: `Still open (ordered ${dated(date, 'month')}).`,
    sources: [source],
  }));
  // An order or a later result that names the step's subject has taken it up.
  const loops = planSteps.filter(({ kind, text, date }) => {
    const later = chart.results.filter(
      (one) => (one.date ?? '') > (date ?? ''),
    );
    const known = [...chart.orders, ...later].map((one) => one.text).join(' ');
    const [, ...subject] = stemsOf(text.replace(/ (?:in|for|before) .*/, ''));
    const stems = new Set(stemsOf(known));
    const isTakenUp = subject.every((stem) => stems.has(stem) || isPlain(stem));
    return kind === 'loop' && !(known && isTakenUp);
  });
  return orders.concat(
    loops.map(({ text, date, source }) => ({
      priority: 2,
      text: `Check the outcome: ${text}`,
      reason: `In the plan of ${dated(date, 'day')}.`,
      sources: [source],
    })),
  );
}

function drugChanges({ planSteps }: Picture): Task[] {
  const changes = planSteps.filter(({ kind }) => kind === 'change');
  const [first] = changes;
  if (!first) return [];
  const steps = several(changes.map(({ text }) => text));
  return [
    {
      priority: 2,
      text: 'Ask how the medication change went',
      reason: `${steps} (${dated(first.date, 'day')}).`,
      sources: [first.source],
    },
  ];
}

function refills({ medications, today }: Picture): Task[] {
  const ending = medications.filter(
    ({ validUntil }) =>
      validUntil && elapsed(validUntil, today, 'day') >= -REFILL_NOTICE_DAYS,
  );
  if (!ending.length) return [];
  const dates = ending.map(
    ({ text, validUntil }) =>
      `${drugLabel(text).name} valid until ${dated(validUntil, 'day')}`,
  );
  return [
    {
      priority: 2,
      text: 'Renew prescriptions',
      reason: `${capitalised(several(dates))}.`,
      sources: ending.map(({ source }) => source),
    },
  ];
}

/** Within a priority, items keep this order. */
const RULES = [
  unreadLists,
  todaysReason,
  resultTasks,
  afterAcuteCare,
  drugTasks,
  drugChanges,
  dueTasks,
  openLoops,
  refills,
];

export function checklistFor(picture: Picture): Omit<ChecklistItem, 'done'>[] {
  const items = RULES.flatMap((rule) => rule(picture))
    .toSorted((a, b) => a.priority - b.priority)
    .map(({ key, ...task }) => {
      const hash = createHash('sha256').update(key ?? task.text);
      const sources = [...new Set(task.sources)];
      return { ...task, sources, id: hash.digest('hex').slice(0, 16) };
    });
  return firstOfEach(items, ({ id }) => id).slice(0, LIMITS.checklistItems);
}
