import { NEGATIVE } from '../talk/answers';
import { around, textIn } from '../talk/passage';
import type { Check } from './fault';

const RESOLVED = /(?<!\b(?:not|never|until|if) (?:\w+ )?)\bresolved\b/;
const CLOSES_RESOLVED =
  /,? (?:and|but|which) (?:\w+ ){0,2}resolved\b[^,;]*(?=\.$)/;
const ENDED =
  /\b(?:resolv|gone|away|clear|stop|better|fine|normal|pass|settl|subsid|heal|over\b|broke|went|eas|let up|quit|end|last|disappear|fad|calm|improv|recover|back to|until|used to|wore|done|good|great|okay|fix|help)/i;
const NO_RELIEF = /,? (?:without|with no) (?:\w+ )?relief(?=\.$)/;
const OF_EFFECT =
  /\b(?:help|work|relie|better|worse|still|same|but\b|tried|useless|touch|differen|barely|hardly|zero|dent|good|effect|might as well)/i;

/** That a symptom ended, or a remedy failed, needs some word of how it went. */
export const checkOutcome: Check = (finding, lines) => {
  const { kind, text } = finding;
  if (kind !== 'story') return undefined;
  const talk = textIn(lines, around(finding, 0, 1));
  if (NEGATIVE.test(talk)) return undefined;
  const without = (part: RegExp) =>
    part.test(text)
      ? [{ ...finding, text: text.replace(part, '') }]
      : undefined;
  if (RESOLVED.test(text) && !ENDED.test(talk))
    return {
      doubt: 'It was not heard to have resolved.',
      mend: without(CLOSES_RESOLVED),
    };
  return NO_RELIEF.test(text) && !OF_EFFECT.test(talk)
    ? { doubt: 'Whether it helped was not heard.', mend: without(NO_RELIEF) }
    : undefined;
};
