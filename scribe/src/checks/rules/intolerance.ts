import { findDrugs } from '../../drugs/lexicon';
import { ONE_ALLERGY } from '../talk/allergyStory';
import { around, textIn, widened } from '../talk/passage';
import { allergicReactions, sideEffects } from '../talk/reactions';
import { isSameSubject, remarksIn, threadOf } from '../talk/threads';
import type { Check } from './fault';

const DISMISSES =
  /(?:\b(?:not|no|neither|none|never|remov\w+)\b|n't)(?:(?!because|since|kn[eo]w|with|given)[^,])*allerg|allerg.*\boff\b|\boff (?:of )?(?:the|your|his|her) (?:\w+ )?(?:list|chart|record)|side effect|intoleran|\b(?:is|are|'s) (?:\w+ )?(?:expected|common|normal|typical)\b|\b(?:do|does|get|gets) that\b/i;
const UPHOLDS =
  /(?<!(?:not|n't) (?:an?|the) )\b(?:real|true|genuine)\b|\bstays\b|\b(?:keep|leav)\w* (?:it|that)|\bnot (?:just )?a side effect/i;
const GRAVE =
  /\b(?:itch|wheez|epi|ER\b|emergency|hospital|ambulance|passed out|faint|sw[eo]ll)/i;
const REACH = 12;

/**
 * A reaction with no sign of allergy in it is an intolerance, if the clinician
 * plays it down or nobody called it an allergy.
 */
export const checkIntolerance: Check = (finding, lines) => {
  const [, harm, substance = '', written = ''] =
    ONE_ALLERGY.exec(finding.text) ?? [];
  const [drug, another] = findDrugs(substance);
  if (finding.kind !== 'allergy' || harm !== 'Allergic' || !drug || another)
    return undefined;
  const thread = threadOf(drug, lines).filter(
    ({ index, asked }) => !asked && index <= finding.last + REACH,
  );
  const told = thread.filter(({ byClinician }) => !byClinician);
  const story = [written, ...told.map(({ text }) => text)].join('\n');
  const effects = sideEffects(story);
  const isUpheld = thread.some(
    (it) => it.byClinician && UPHOLDS.test(it.text) && it.distance === 0,
  );
  if (effects.length === 0 || isUpheld) return undefined;
  if (allergicReactions(story).length > 0 || GRAVE.test(story))
    return undefined;

  const verdict = remarksIn(lines).find(
    ({ index, text, byClinician, asked, about, distance }) =>
      index > finding.first &&
      index <= finding.last + REACH &&
      byClinician &&
      !asked &&
      DISMISSES.test(text) &&
      !UPHOLDS.test(text) &&
      (about.some((subject) => isSameSubject(subject, { ...drug, drug })) ||
        (distance > 0 && /allerg|side effect|intoleran/i.test(text))),
  );
  const isCalledAllergy = /allerg/i.test(
    textIn(lines, around(finding, REACH, REACH)),
  );
  if (!verdict && isCalledAllergy) return undefined;
  const text = `Intolerance to ${substance} (${effects.join(', ')}).`;
  return {
    doubt: `The reaction to ${substance} was called a side effect.`,
    mend: [
      widened(
        { ...finding, text, confidence: 1 },
        verdict?.index ?? finding.last,
      ),
    ],
  };
};
