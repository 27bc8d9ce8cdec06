import { capitalised } from '../../text/words';
import { FATHER, MOTHER, plainly } from '../people';
import { linesIn, textIn } from '../talk/passage';
import { speaksForPatient } from '../talk/referents';
import { companion } from '../talk/whose';
import type { Check } from './fault';

const CLOSE = `(?:${MOTHER}|${FATHER}|sister|brother|son|daughter)`;
const CHAIN = new RegExp(
  `\\b(${CLOSE})'s (?:(?:own|older|younger|oldest|youngest|little|big) )?(${CLOSE})\\b(?!-)`,
  'gi',
);
const SPEAKERS_OWN = new RegExp(
  `\\bmy (?:own )?(${CLOSE})\\b(?!'s ${CLOSE})`,
  'i',
);
const ANY_CLOSE = new RegExp(`\\b${CLOSE}\\b`, 'gi');
const SPOUSE = /^(?:husband|wife|partner)$/;
const BY_MARRIAGE = new RegExp(
  `\\bmy (?:(?:husband|wife|partner)'s ${CLOSE}|step[- ]?${CLOSE}|${CLOSE}[- ]in[- ]law)\\b`,
  'i',
);
const IS_DISTANT = /\b(?:gran|aunt|uncle|cousin|niece|nephew|twin)/i;
const LABEL = /^((?:[MP]aternal )?\w+): /i;

/** What a parent's or a sibling's own relative is to the patient. */
const OF_A_PARENT: Record<string, string> = {
  mother: 'grandmother',
  father: 'grandfather',
  sister: 'aunt',
  brother: 'uncle',
};
const OF_A_SIBLING: Record<string, string> = {
  daughter: 'niece',
  son: 'nephew',
};

function named(text: string): string[] {
  return (text.match(ANY_CLOSE) ?? []).map(plainly);
}

function kinOf(through: string, person: string): string | undefined {
  const [link, end] = [plainly(through), plainly(person)];
  if (link === 'sister' || link === 'brother') return OF_A_SIBLING[end];
  if (link !== 'mother' && link !== 'father') return undefined;
  const side = link === 'mother' ? 'maternal' : 'paternal';
  return OF_A_PARENT[end] && `${side} ${OF_A_PARENT[end]}`;
}

/** Kinship is the patient's: "my mom's mom" is a grandmother, and so is a parent's "my mom". */
export const checkKinship: Check = (finding, lines) => {
  const written = LABEL.exec(finding.text)?.[1];
  if (finding.kind !== 'family' || !written) return undefined;
  const talk = textIn(lines, finding);
  const speakers = linesIn(lines, finding).map(([, { role }]) => role);
  const speaker =
    speakers.includes('other') && !speakers.includes('patient')
      ? companion(lines, finding.last)
      : undefined;
  const [chain] = talk.matchAll(CHAIN);
  const own = SPEAKERS_OWN.exec(talk)?.[1];
  const people = named(talk);
  // With anyone else in these lines, it is not plain whom the finding is about.
  if (IS_DISTANT.test(talk)) return undefined;
  const isByMarriage =
    /^(?:Mother|Father|Sister|Brother)$/.test(written) &&
    (speaker
      ? own && SPOUSE.test(speaker)
      : BY_MARRIAGE.test(talk) &&
        named(talk.replace(BY_MARRIAGE, '')).length === 0 &&
        !speaksForPatient(lines, finding.last));
  if (isByMarriage)
    return { doubt: 'This may be of someone who is no blood relative.' };
  let heard: string | undefined;
  if (chain && people.length === 2) {
    // "Yes, and my mom's sister" tells of the mother too.
    if (
      !/\b(?:and|too|also|both)\b.{0,20}'s |\bso (?:did|does)\b/i.test(talk) &&
      (!speaker || !/\bmy\b/i.test(talk))
    )
      heard = kinOf(chain[1] ?? '', chain[2] ?? '');
  } else if (speaker && own && people.length === 1) {
    if (!/\bi\b/i.test(talk) && !IS_DISTANT.test(written))
      heard = kinOf(speaker, own);
  }
  if (!heard || ` ${heard}`.endsWith(` ${written.toLowerCase()}`))
    return undefined;
  const text = capitalised(heard) + finding.text.slice(written.length);
  return {
    doubt: `The relative heard was the ${heard}.`,
    mend: [{ ...finding, text }],
  };
};
