import { suggestCode, type CodeSuggestion, type Fact } from '@chartwren/core';
import { withoutStop } from '../text/words';
import { starterProcedures } from './tables/starterProcedures';
import type { Terminology } from './terminology';

const FURTHER_VACCINE = '90472';

const DONE = /^(?:administered|performed|gave|injected|removed|applied)\b/i;
const DONE_HERE =
  /\b(?:today(?:'s)?|in[- ](?:the )?(?:office|clinic)|point[- ]of[- ]care|rapid|dipstick|urine dip|wet mount)\b/i;
const NOT_DONE_HERE =
  /\b(?:at home|home|last|ago|yesterday|previous\w*|prior|outside|urgent care|emergency|ER|ED|hospital|pharmacy|pending|declined|deferred|not (?:done|performed))\b/i;

function wasDoneToday({ kind, text }: Fact): boolean {
  if (NOT_DONE_HERE.test(text)) return false;
  if (kind === 'plan') return DONE.test(text);
  return (kind === 'result' || kind === 'exam') && DONE_HERE.test(text);
}

/** What was done must be in the sentence; its site may be in the heading. */
function proceduresIn({ text, problem }: Fact) {
  const fitting = starterProcedures().filter(
    ({ words: [action, detail] }) =>
      action?.test(text) && (detail?.test(`${text} ${problem ?? ''}`) ?? true),
  );
  return fitting.filter(
    (row) => fitting.find(({ group }) => group === row.group) === row,
  );
}

/** Work that was done at this visit, never what was only ordered. */
export function suggestProcedures(
  facts: Fact[],
  date: string,
  terminology: Terminology,
): CodeSuggestion[] {
  const done = facts
    .filter(wasDoneToday)
    .flatMap((fact) => proceduresIn(fact).map((row) => ({ ...row, fact })));
  const byCode = new Map(done.map(({ code, fact }) => [code, fact]));
  const vaccines = done.filter(({ group }) => group.startsWith('vaccine-'));
  const further = vaccines.find(({ group }) => group !== vaccines[0]?.group);
  if (further) byCode.set(FURTHER_VACCINE, further.fact);

  return [...byCode].flatMap(([code, { text, evidence }]) => {
    const entry = terminology.entry('CPT', code, date);
    return entry
      ? { ...suggestCode(entry, evidence), basis: withoutStop(text) }
      : [];
  });
}
