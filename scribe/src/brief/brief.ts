import type { Brief, ChecklistItem } from '@chartwren/core';
import type { Chart } from './chart';
import { checklistFor } from './checklist';
import { summaryText } from './fit';
import { pictureOf } from './picture';
import { summarise } from './summary';

const FIRST_VISIT = 'You have no earlier final notes for this patient.';

/** `today` is YYYY-MM-DD. Items that were ticked `before` stay ticked. */
export function writeBrief(
  chart: Chart,
  today: string,
  before: ChecklistItem[] = [],
): Pick<Brief, 'summary' | 'lines' | 'checklist'> {
  const picture = pictureOf(chart, today);
  const isFirstVisit = chart.origin === 'notes' && !picture.lastSeen;
  const lines = isFirstVisit
    ? [{ title: null, text: FIRST_VISIT, facts: [] }]
    : summarise(picture);
  const checklist = checklistFor(picture).map((item) => ({
    ...item,
    done: before.some(({ id, done }) => done && id === item.id),
  }));
  return { summary: summaryText(lines), lines, checklist };
}
