import { literally } from '../talk/figures';
import { linesIn, textIn } from '../talk/passage';
import { CONDITIONS, ideasOf, SYMPTOMS, termsIn } from '../terms';
import type { Check } from './fault';

const DIES = /\b(?:die[ds]?|dying)\b/i;

/** "That noise nearly gave me a heart attack" reports no heart attack. */
export const checkHyperbole: Check = (finding, lines) => {
  const { kind, text } = finding;
  if (!['reason', 'story', 'history', 'family', 'allergy'].includes(kind))
    return undefined;
  const said = textIn(lines, finding);
  const meant = linesIn(lines, finding)
    .map(([, line]) => literally(line.text))
    .join('\n');
  if (meant === said) return undefined;
  const [inAll, inEarnest] = [ideasOf(said), ideasOf(meant)];
  const named = termsIn(text, ...CONDITIONS, ...SYMPTOMS).map(
    ({ term }) => term.name,
  );
  const isFigure =
    named.some((name) => inAll.has(name) && !inEarnest.has(name)) ||
    (DIES.test(text) && DIES.test(said) && !DIES.test(meant));
  if (!isFigure) return undefined;
  const doubt = 'This may have been a figure of speech.';
  const holdsMore = named.some((name) => inEarnest.has(name));
  return holdsMore ? { doubt } : { doubt, mend: [] };
};
