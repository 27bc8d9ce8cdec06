import { isClinician, linesIn } from '../talk/passage';
import { ideasOf, shareWithin } from '../terms';
import type { Check } from './fault';

const NOT_DONE =
  /^(?:(?:so|and|now|well),? )?(?:(?:normally|usually|ordinarily),? (?:i|we)|next (?:time|visit)|when you come|if you were|if i could|i bet \w+(?:'d| would)|at your (?:next|physical)|i(?: can't|'m not able to| am unable to) (?:examine|check|listen|get a|(?:feel|see|hear|press on|look (?:at|in)) .* (?:from here|over the|through the|on (?:the )?(?:video|phone|camera)))|(?:in (?:the office|person),? )?i(?:'d| would) (?:want to (?:know|be sure)|check|listen|feel|press))\b/i;
const SELF_TOLD = /\b(?:my|i)\b/i;
const MEASURED = /\d/;

/** An examination is what the clinician found today: not foreseen, and not told. */
export const checkExamination: Check = (finding, lines) => {
  if (finding.kind !== 'exam') return undefined;
  const ideas = ideasOf(finding.text);
  const sources = linesIn(lines, finding).filter(
    ([, { text }]) => shareWithin(ideas, ideasOf(text)) > 0,
  );
  if (sources.length === 0) return undefined;
  const doubt = 'This was not heard as found on examination today.';
  const isTold = sources.every(
    ([at, { text, role }]) =>
      role === 'patient' && !isClinician(lines, at) && SELF_TOLD.test(text),
  );
  if (isTold && MEASURED.test(finding.text))
    return { doubt, mend: [{ ...finding, kind: 'story' }] };
  const isForeseen =
    !/\b(?:not|unable|deferred|limited)\b/i.test(finding.text) &&
    sources.every(
      ([, { text }]) => NOT_DONE.test(text) && !/\b(?:but|today)\b/i.test(text),
    );
  return isForeseen ? { doubt, mend: [] } : undefined;
};
