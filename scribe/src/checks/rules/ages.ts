import type { Finding, Line } from '../../findings/finding';
import { OF_ANOTHER, OTHER_PERSON } from '../people';
import { personAskedAfter } from '../talk/namedLater';
import { around, linesIn, textIn, turnOf } from '../talk/passage';
import { NEXT_OF_KIN, OF_SPEAKERS } from '../talk/referents';

const ASKS_AGE = new RegExp(`\\bhow old\\b.* your (${OTHER_PERSON})\\b`, 'i');
const OWN_AGE = /\bhow old are you\b|\bi(?:'m| am) \d/i;
const ADULT = 18;

/** The age is of a relative who was asked after, or a companion's own. */
export function isAnothersAge(finding: Finding, lines: Line[]): boolean {
  const age = /^(\d+)-\w+-old\b/.exec(finding.text)?.[1];
  if (!age) return false;
  const talk = textIn(lines, around(finding, 1, 0));
  const [, aged] = ASKS_AGE.exec(talk) ?? [];
  if (aged) return !NEXT_OF_KIN.test(aged);
  const [at = -1, line] =
    linesIn(lines, finding).find(([, { text }]) => text.includes(age)) ?? [];
  if (line?.role === 'patient' && !OF_SPEAKERS.test(line.text))
    return personAskedAfter(lines, at) !== undefined;
  // A parent answers for a child who is asked.
  return (
    line?.role === 'other' &&
    Number(age) >= ADULT &&
    OWN_AGE.test(talk) &&
    !OF_ANOTHER.test(line.text) &&
    (/\bi(?:'m| am)\b/i.test(line.text) ||
      lines[turnOf(lines, at - 1).first - 1]?.role === 'other')
  );
}
