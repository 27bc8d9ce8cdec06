import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openTerminology } from '@chartwren/scribe/codes/terminology';
import { NO_HISTORY } from '@chartwren/scribe/history';
import { reviewNote, type ReviewSource } from '@chartwren/scribe/review';
import { labelledTalk, noteFrom } from './labelledTalk';

export const STARTER = openTerminology(join(tmpdir(), 'chartwren-no-tables'));

/** The codes and insights for labelled talk. */
export function reviewOf(script: string, source: Partial<ReviewSource> = {}) {
  return reviewNote({
    note: noteFrom(script),
    utterances: labelledTalk(script).utterances,
    history: NO_HISTORY,
    date: '2027-01-15',
    terminology: STARTER,
    ...source,
  });
}

const PATIENTS_OWN =
  /^(?:reason|story|negative|history|medication|allergy|family|social)/;

/**
 * Labelled talk in which each finding, such as "plan [Gout] Start colchicine.",
 * was said in its very words. A row that begins "D " or "P " is only said.
 */
export function verbatim(...rows: string[]): string {
  return rows
    .map((row) => {
      if (/^[DPO>] /.test(row)) return row;
      const [, problem, text] = /^\w+(?: \[(.+?)\])? ?(.*)$/.exec(row)!;
      const said = row.startsWith('diagnosis')
        ? `We are dealing with ${problem}${text ? `, ${text.toLowerCase()}` : '.'}`
        : text;
      return `${PATIENTS_OWN.test(row) ? 'P' : 'D'} ${said}\n> 1 ${row}`;
    })
    .join('\n');
}

export function codesOf(
  kind: string,
  script: string,
  source?: Partial<ReviewSource>,
) {
  return reviewOf(script, source)
    .codes.filter((code) => code.kind === kind)
    .map(({ code }) => code);
}
