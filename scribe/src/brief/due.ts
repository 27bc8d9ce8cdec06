import { items, lazy, readTable } from '../tables';
import { capitalised } from '../text/words';
import { firstOfEach, newestFirst, type Chart, type Entry } from './chart';
import type { Picture } from './picture';
import { problemOfKind } from './problems';
import { testOf } from './results';
import type { Task } from './task';
import { dated, elapsed } from './wording';

/** One way to satisfy a rule, and how long it lasts. */
function proofOf(cell: string) {
  const [what = '', months = Infinity] = cell.split('=');
  const pattern = new RegExp(what, 'i');
  const isResult = what.startsWith('@');
  return {
    months: Number(months),
    latest: (chart: Chart): Entry | undefined =>
      isResult
        ? chart.results.find((result) => `@${testOf(result)?.id}` === what)
        : newestFirst([...chart.vaccines, ...chart.procedures]).find(
            ({ text }) => pattern.test(text),
          ),
    gaps: ({ gaps }: Chart) =>
      isResult ? [gaps.results] : [gaps.vaccines, gaps.procedures],
  };
}

const rules = lazy(() =>
  readTable('brief/due.tsv', [
    'priority',
    'action',
    'name',
    'sex',
    'ages',
    'with',
    'unless',
    'proofs',
  ]).map((row) => ({
    ...row,
    priority: Number(row.priority) as Task['priority'],
    ages: items(row.ages, '-').map(Number),
    with: items(row.with),
    unless: row.unless ? new RegExp(row.unless, 'i') : null,
    proofs: items(row.proofs, ';').map(proofOf),
  })),
);
type Rule = ReturnType<typeof rules>[number];

function applies(rule: Rule, { chart, age, problems }: Picture): boolean {
  const [from = 0, to = Infinity] = rule.ages;
  const history = [...chart.problems, ...chart.procedures];
  return (
    age !== null &&
    age >= from &&
    age <= to &&
    (!rule.sex || rule.sex === chart.patient?.sex) &&
    (!rule.with.length || Boolean(problemOfKind(problems, rule.with))) &&
    !history.some(({ text }) => rule.unless?.test(text))
  );
}

function whyDue(rule: Rule, { chart, today, problems }: Picture) {
  const found = rule.proofs.flatMap(({ latest, months }) => {
    const entry = latest(chart);
    return entry ? { ...entry, months } : [];
  });
  const isCurrent = found.some(
    ({ date, months }) => !date || elapsed(date, today, 'month') < months,
  );
  const [last] = newestFirst(found);
  const mayBeUnread = rule.proofs
    .flatMap(({ gaps }) => gaps(chart))
    .some((gap) => gap === 'unavailable' || (gap && !last));
  if (isCurrent || mayBeUnread) return [];

  const problem = problemOfKind(problems, rule.with);
  const state = last ? `last ${dated(last.date, 'month')}` : 'not in chart';
  const cause = problem ? ` (${problem.name})` : '';
  const records = [last, problem ?? chart.patient];
  const sources = records.flatMap((record) => record?.source ?? []);
  return [{ ...rule, reason: `${rule.name} ${state}${cause}`, sources }];
}

/** Monitoring, screening and vaccines that the chart shows to be due. */
export function dueTasks(picture: Picture): Task[] {
  const { origin, patient } = picture.chart;
  if (origin !== 'chart' || patient?.deceased) return [];
  const due = firstOfEach(
    rules()
      .filter((rule) => applies(rule, picture))
      .flatMap((rule) => whyDue(rule, picture)),
    ({ name }) => name,
  );
  return firstOfEach(due, ({ action }) => action).map(
    ({ action, priority }) => {
      const parts = due.filter((part) => part.action === action);
      const reasons = parts.map(({ reason }) => reason).join('; ');
      return {
        key: action,
        priority,
        text: `${action}: ${parts.map(({ name }) => name).join(', ')}`,
        reason: `${capitalised(reasons)}.`,
        sources: parts.flatMap(({ sources }) => sources),
      };
    },
  );
}
