import { literally } from '../talk/figures';
import { linesIn, textIn } from '../talk/passage';
import { CONDITIONS, ideasOf, SYMPTOMS, termsIn } from '../terms';
import { GUESSED, type Check } from './fault';

const GRAVE =
  /\b(?:die[ds]?|dying|death|suicid|allergic|heart (?:\w+ )?stopped)/i;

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
  const holdsMore = named.some((name) => inEarnest.has(name));
  const isFigure =
    (finding.confidence < GUESSED && named.length > 0 && !holdsMore) ||
    named.some((name) => inAll.has(name) && !inEarnest.has(name)) ||
    (GRAVE.test(text) && GRAVE.test(said) && !GRAVE.test(meant));
  if (!isFigure) return undefined;
  const doubt = 'This may have been a figure of speech.';
  return holdsMore ? { doubt } : { doubt, mend: [] };
};
