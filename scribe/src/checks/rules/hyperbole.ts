import { textIn } from '../talk/passage';
import type { Check } from './fault';

const CALAMITY = '(stroke|heart attack|coronary|aneurysm)';
const HYPERBOLE = new RegExp(
  String.raw`\b(?:(?:going to|gonna|enough to) give|(?:about|nearly|almost) gave) (?:me|anyone) an? ${CALAMITY}|\b(?:about|nearly|almost) had an? ${CALAMITY} when i (?:saw|heard|read|opened|found out)`,
  'i',
);
const IN_EARNEST = /\b(?:worr|afraid|scared|fear|concern|asks)/i;

/** "That noise nearly gave me a heart attack" reports no heart attack. */
export const checkHyperbole: Check = (finding, lines) => {
  const { kind, text } = finding;
  if (!['reason', 'story', 'history'].includes(kind) || IN_EARNEST.test(text))
    return undefined;
  const calamity = HYPERBOLE.exec(textIn(lines, finding))
    ?.slice(1)
    .find(Boolean);
  return calamity && text.toLowerCase().includes(calamity)
    ? { doubt: 'This was a figure of speech.', mend: [] }
    : undefined;
};
