import { capitalised } from '../../text/words';
import { around, textIn } from '../talk/passage';
import type { Check } from './fault';

const SEXES = [
  {
    written: / ?\b(?:male|man|gentleman|boy)\b/i,
    heard: /\b(?:male|man|gentleman|boy|guy|mr|sir|son|he|his|him)\b/i,
  },
  {
    written: / ?\b(?:female|woman|lady|girl)\b/i,
    heard: /\b(?:female|woman|lady|girl|mrs|ms|miss|ma'am|daughter|she|her)\b/i,
  },
];

/** The patient's sex is written only when the talk gives it. */
export const checkSex: Check = (finding, lines) => {
  if (!/^(?:\d+-\w+-old\b|\w+\.$)/.test(finding.text)) return undefined;
  const talk = textIn(lines, around(finding, 2, 2));
  const unheard = SEXES.find(
    ({ written, heard }) => written.test(finding.text) && !heard.test(talk),
  );
  if (!unheard) return undefined;
  const text = capitalised(finding.text.replace(unheard.written, ''));
  return {
    doubt: "The patient's sex was not heard.",
    mend: text === '.' ? [] : [{ ...finding, text }],
  };
};
