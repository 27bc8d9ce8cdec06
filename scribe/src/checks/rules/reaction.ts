import type { Finding, Line } from '../../findings/finding';
import { contextAt, isStated } from '../context';
import { BETWEEN_REACTIONS, ONE_ALLERGY, storyOf } from '../talk/allergyStory';
import { allergicReactions, sideEffects } from '../talk/reactions';
import { unsaidParts } from '../talk/unsaid';
import { patientsWords } from '../talk/passage';
import type { Check } from './fault';

const UNSURE = 0.7;
const SAYS_NOTHING =
  /side effects?$|allergy$|^(?:lips?|face|tongue|throat|eyes)$/;

function affirms(words: RegExp, text: string): boolean {
  return [...text.matchAll(words)].some(({ index, 0: said }) =>
    isStated(contextAt(text, index, index + said.length), 'past'),
  );
}

/** The talk on the substance tells of a reaction, or calls it an allergy. */
export function isAllergyAsSpoken(finding: Finding, lines: Line[]): boolean {
  const [, , substance] = ONE_ALLERGY.exec(finding.text) ?? [];
  if (finding.kind !== 'allergy' || !substance) return false;
  const story = storyOf(substance, finding, lines);
  const told = patientsWords(story, lines);
  return finding.text.startsWith('Allergic')
    ? allergicReactions(told).length > 0 || affirms(/\ballerg\w*/gi, told)
    : sideEffects(told).length > 0 ||
        story.some(([, { text }]) =>
          affirms(/side effects?|intoleran\w*/gi, text),
        );
}

/** A reaction that was not told of this substance gives way to the one that was. */
export const checkReaction: Check = (finding, lines) => {
  const [, harm, substance, written] = ONE_ALLERGY.exec(finding.text) ?? [];
  if (finding.kind !== 'allergy' || !substance || !written) return undefined;
  if (finding.confidence >= UNSURE) return undefined;
  const story = storyOf(substance, finding, lines);
  if (story.length === 0) return undefined;
  const said = story.map(([, line]) => line);
  const whole = { first: 0, last: said.length - 1 };
  const told = patientsWords(story, lines);
  const signs = allergicReactions(told);
  const spoken =
    harm === 'Allergic' && signs.length > 0 ? signs : sideEffects(told);
  const items = written.split(BETWEEN_REACTIONS);
  const kept = items.filter(
    (item) =>
      spoken.includes(item) ||
      (!SAYS_NOTHING.test(item) && unsaidParts(item, whole, said).length === 0),
  );
  if (kept.length === items.length) return undefined;
  const lost = spoken.filter((it) => !kept.some((item) => item.includes(it)));
  const reaction = [...kept, ...lost].join(', ');
  const text = `${harm} to ${substance}${reaction && ` (${reaction})`}.`;
  return {
    doubt: `That reaction to ${substance} was not heard.`,
    mend: [{ ...finding, text }],
  };
};
