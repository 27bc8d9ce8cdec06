import { findDrugs } from '../../drugs/lexicon';
import { covers } from '../../note/reading/currentDrugs';
import { around, isClinician, runningOn, textIn } from '../talk/passage';
import { isOnlyPossible, spokenDrugs } from '../talk/spokenDrugs';
import { occurrences } from '../talk/stance';
import { termsIn } from '../terms';
import { type Check } from './fault';

const AS_POSSIBILITY: Record<string, string> = {
  Start: 'starting',
  Stop: 'stopping',
  Increase: 'increasing',
  Decrease: 'decreasing',
  Order: 'ordering',
  Schedule: 'scheduling',
  Refer: 'referral',
  'Advised avoiding': 'stopping',
  'Advised stopping': 'stopping',
  'Advised starting': 'starting',
};
const IF_CLAUSE =
  /\bif (?:(?!\b(?:then|we|i|let's|you(?:'d|'ll| can| could| should| would))\b)[^,.])+/i;
/** A condition that is addressed to someone, or that breaks off. */
const UNCHARTABLE =
  /\byou\b| (?:an?|the|to|of|and|or|but|that|with|for|is|was)$/;
const IF_AFTER =
  /^(?:[\w-]+,? ){1,4}(?<!see |check |out |and )(?:only )?if (?![^,.]*\bthen (?:we|i)\b)(?:we need to|needed|(?:\S+ ){1,3}(?:still|not|no better|doesn't|don't|worse|persists?|positive))/i;
const DID_NOT_HAPPEN =
  /\b(?:had (?:it|that|this) been|(?:ideally|normally|usually|ordinarily),? (?:i|we)(?:'d| would)(?=.*\bbut\b)|if (?:it|that|this)(?: had|'d) been|would(?:'ve| have) (?:been|\w+ed))\b/i;
const AGREED =
  /\b(?:let's (?:do|try|go)|i'll (?:send|order|put|write|call|try|take)|sounds good|go ahead|sure|yes|please)\b/i;

/** A plan that was spoken under an "if" stays conditional. */
export const checkCondition: Check = (finding, lines) => {
  const { kind, text } = finding;
  const [verb = ''] = /^Advised (?:avoid|stopp|start)ing|^\w+/.exec(text) ?? [];
  const action = AS_POSSIBILITY[verb];
  if (
    kind !== 'plan' ||
    !action ||
    /\b(?:if|unless|as needed|when|for any|possibl\w+|tentativ\w+)\b/i.test(
      text,
    )
  )
    return undefined;
  const [drug] = findDrugs(text);
  const [ordered] = termsIn(text, 'test', 'service', 'treatment');
  const span = around(finding, 0, 1);
  const places = drug
    ? spokenDrugs(lines, span)
        .filter((said) => covers(drug, said.drug))
        .map(({ index, drug: { start } }) => ({ index, start }))
    : ordered
      ? occurrences(ordered.term, lines, span)
      : [];
  const spoken = places
    .filter(({ index }) => isClinician(lines, index))
    .map(({ index, start }) => {
      const { text: line, offset } = runningOn(lines, index);
      return { index, start: start + offset, line };
    });
  const last = spoken.at(-1);
  if (
    !last ||
    !spoken.every(
      ({ line, start }) =>
        isOnlyPossible(line, start) || IF_AFTER.test(line.slice(start)),
    )
  )
    return undefined;
  const words = isOnlyPossible(last.line, last.start)
    ? last.line.slice(0, last.start)
    : last.line.slice(last.start);
  if ((DID_NOT_HAPPEN.exec(last.line)?.index ?? Infinity) < last.start)
    return { doubt: 'This was what might have been.', mend: [] };
  const clause = IF_CLAUSE.exec(
    words.replace(/if we need to/i, 'if needed,'),
  )?.[0].trim();
  if (/^if you haven't (?:had|already)\b/i.test(clause ?? '')) return undefined;
  // An offer that is taken up is a plan.
  if (
    !clause &&
    AGREED.test(
      textIn(lines, { first: last.index + 1, last: finding.last + 2 }),
    )
  )
    return undefined;
  const condition =
    clause
      ?.replace(/^if/i, ' if')
      .replace(/\byou (?:have|get|develop)\b/g, 'there is')
      .replace(/\b(?:you're|you are|it's|there's) /g, '')
      .replace(/\byour\b/g, 'the') ?? '';
  const possible = `Consider ${action}${text.slice(verb.length, -1)}${UNCHARTABLE.test(condition) ? ' if needed' : condition}.`;
  return {
    doubt: 'This was spoken of only as a possibility.',
    mend: [{ ...finding, text: possible }],
  };
};
