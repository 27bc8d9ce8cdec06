import { ChartwrenError, type CodeSuggestion } from '@chartwren/core';
import { listed } from '../text/words';
import { codingRules, isUnder } from './diagnoses/codingRules';
import type { DiagnosisTable } from './tables/diagnosisTable';
import type { Terminology } from './terminology';

/** A target is a code's beginning, or a range such as "A00-A09". */
function isWithin(code: string, target: string): boolean {
  const [from = '', to = from] = target.split('-');
  return code >= from && code.slice(0, to.length) <= to;
}

function excludes(a: string, b: string, table: DiagnosisTable): boolean {
  const own = codingRules()
    .neverTogether.filter(({ from }) => isUnder({ code: a }, from))
    .flatMap(({ to }) => to);
  return [...own, ...table.excludedBy(a)].some((target) => isWithin(b, target));
}

/**
 * Sets each code's `conflict`: it is not valid on the date, or an Excludes1
 * note sets it against another. Unrelated conditions are exempt from those
 * notes, so they only warn.
 */
export function withConflicts(
  codes: CodeSuggestion[],
  date: string,
  terminology: Terminology,
): CodeSuggestion[] {
  const table = terminology.diagnosesOn(date);
  const diagnoses = codes.filter(
    ({ kind, state }) => kind === 'diagnosis' && state !== 'rejected',
  );
  const conflictOf = (suggestion: CodeSuggestion) => {
    const { system, code } = suggestion;
    if (!terminology.entry(system, code, date)) {
      return `${code} is not a valid code on ${date}.`;
    }
    if (!diagnoses.includes(suggestion)) return undefined;
    const other = diagnoses.find(
      (it) =>
        it.code !== code &&
        (excludes(code, it.code, table) || excludes(it.code, code, table)),
    );
    return (
      other &&
      `Not billed with ${other.code}, unless the two conditions are unrelated.`
    );
  };
  return codes.map((code) => ({ ...code, conflict: conflictOf(code) }));
}

/** Tables may have been replaced since a code was accepted. */
export function assertCodesValid(
  codes: CodeSuggestion[],
  date: string,
  terminology: Terminology,
): void {
  const invalid = codes
    .filter(({ state }) => state === 'accepted')
    .filter(({ system, code }) => !terminology.entry(system, code, date))
    .map(({ code }) => code);
  if (invalid.length === 0) return;
  throw new ChartwrenError(
    'invalid_input',
    `Not valid on ${date}: ${listed(invalid)}. Reject or replace before you finalise.`,
  );
}
