import { findDrugs } from '../drugs/lexicon';
import type { HistoryItem } from '../history';
import { chartInsights } from '../insights/chartInsights';
import { drugKey } from '../note/reading/currentDrugs';
import { capitalised, listed } from '../text/words';
import { drugLabel } from './drugNames';
import { historyOf } from './history';
import type { Picture } from './picture';
import type { Task } from './task';
import { dated } from './wording';

/** Joins groups that share a drug: four opioids are one task, not six. */
function joined(groups: HistoryItem[][]): HistoryItem[][] {
  return groups.reduce<HistoryItem[][]>((all, group) => {
    const touching = all.filter((one) => one.some((d) => group.includes(d)));
    const apart = all.filter((one) => !touching.includes(one));
    return [...apart, [...new Set([...touching.flat(), ...group])]];
  }, []);
}

/** One drug that is active at two strengths, or as two salts. */
function listedTwice(drugs: HistoryItem[]): HistoryItem[][] {
  const keys = drugs.map(({ text }) =>
    findDrugs(drugLabel(text).name)
      .filter(({ kind }) => kind !== 'class')
      .map(drugKey)
      .join(),
  );
  return [...new Set(keys)]
    .map((key) => drugs.filter((_, at) => key && keys[at] === key))
    .filter((same) => same.length > 1);
}

/** What the rules behind a visit's cautions find in the record alone. */
export function drugTasks(picture: Picture): Task[] {
  const { history, sources } = historyOf(picture);
  const insights = chartInsights(history, picture.today);
  const cited = (items: HistoryItem[]) =>
    items.flatMap((item) => sources.get(item) ?? []);
  const named = (items: HistoryItem[], label: 'name' | 'withDose' = 'name') => {
    const drugs = items.filter((item) => history.medications.includes(item));
    return listed([
      ...new Set(drugs.map(({ text }) => drugLabel(text)[label])),
    ]);
  };

  const conflicts = insights
    .filter(
      ({ kind, severity }) => severity === 'caution' && kind !== 'duplicate',
    )
    .map(({ id, text, items }): Task => ({
      key: id,
      priority: 1,
      text: `Review ${named(items)}`,
      reason: text,
      sources: cited(items),
    }));

  const overlaps = joined([
    ...insights.filter(({ kind }) => kind === 'duplicate').map((i) => i.items),
    ...listedTwice(history.medications),
  ]).map((items): Task => ({
    priority: 1,
    key: `duplicate ${named(items)}`,
    text: 'Check for duplicate therapy',
    reason: `${capitalised(named(items, 'withDose'))} are active together.`,
    sources: cited(items),
  }));

  const tasks = [...conflicts, ...overlaps];
  const lapses = insights.filter(({ kind }) => kind === 'monitoring');
  if (!lapses.length) return tasks;
  const watched = lapses.flatMap(({ items }) => items);
  const reasons = lapses.map(({ text }) =>
    text
      .replace(/;.*/, '.')
      .replace(/\d{4}-\d\d-\d\d/, (day) => dated(day, 'day')),
  );
  return tasks.concat({
    priority: 2,
    text: `Monitor ${named(watched)}`,
    reason: reasons.join(' '),
    sources: cited(watched),
  });
}
