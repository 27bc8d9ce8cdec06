import dayjs from 'dayjs';
import { lazy, readTable } from '../tables';
import { capitalised, withoutStop } from '../text/words';

const LONGEST_FACT = 20;
const MOST_NAMED = 5;

const shortenings = lazy(() =>
  readTable('brief/names.tsv', ['pattern', 'short']).map((row) => ({
    pattern: new RegExp(row.pattern, 'i'),
    short: row.short,
  })),
);

/** Words as a reader counts them. */
export function wordsOf(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** On one line, and cut short so that one long entry cannot fill the brief. */
export function clipped(text: string): string {
  const words = wordsOf(text);
  const kept = words.slice(0, LONGEST_FACT).join(' ');
  return words.length > LONGEST_FACT ? `${kept}…` : withoutStop(kept);
}

/** "Essential hypertension (disorder)" as a clinician would write it. */
export function shortName(term: string): string {
  return capitalised(
    shortenings().reduce(
      (name, { pattern, short }) => name.replace(pattern, short),
      clipped(term),
    ),
  );
}

const FORMATS = { day: 'D MMM YYYY', month: 'MMM YYYY', year: 'YYYY' };

/** Never more exact than the chart was. */
export function dated(date: string | null, to: keyof typeof FORMATS): string {
  if (!date) return 'undated';
  const [year = '', month, day] = date.split('-');
  if (!month) return year;
  return dayjs(date).format(FORMATS[to === 'day' && !day ? 'month' : to]);
}

/** Whole units from `date` to `today`; negative for a date still to come. */
export function elapsed(
  date: string,
  today: string,
  unit: 'day' | 'month' | 'year',
): number {
  return dayjs(today).diff(date, unit);
}

export function several(names: string[]): string {
  const rest = names.length - MOST_NAMED;
  const more = rest > 0 ? [`${rest} more`] : [];
  return [...names.slice(0, MOST_NAMED), ...more].join('; ');
}
