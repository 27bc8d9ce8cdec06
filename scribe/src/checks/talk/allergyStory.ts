import { isAmong } from '../../drugs/drugTable';
import { findDrugs } from '../../drugs/lexicon';
import type { Line } from '../../findings/finding';
import { covers } from '../../note/reading/currentDrugs';
import { stemsOf } from '../../text/words';
import { isQuestion } from '../context';
import { answerText, isYes } from './answers';
import { around, isClinician, linesIn, lineWords, type Span } from './passage';

export const ONE_ALLERGY =
  /^(Allergic|Intolerance) to ([^(;,]+?)(?: \(([^)]*)\))?\.$/;

export const BETWEEN_REACTIONS = /,? and |[,;] /;

const NOT_DRUGS = [
  'latex|rubber',
  'contrast|dye|iodine',
  'tape|adhesive',
  'nickel',
  '(?:pea)?nut',
  '(?:shell)?fish|shrimp',
  'egg',
  'bee|wasp|sting',
].map((names) => new RegExp(`\\b(?:${names})s?\\b`, 'i'));
/** Outside the cited lines, any other words of the clinician's turn the talk to something else. */
const STAYS_ON_IT =
  /happen|react|allerg|side effect|intoleran|\bwhat (?:does|did)\b|^that\b|^(?:any |no )?(?:hives|rash|welts|swelling|itching)\b|^\S+(?: \S+)?[.,?]$/i;
const FORM = new Set(stemsOf('the a an pill tablet shot drug medication'));
const CONFIRMS = /^(?:that's )?(?:correct|right)\b/i;
const TOLD_ALIKE = /\b(?:same|so (?:does|did)|too|both|either)\b/i;
export const REMEDIES = [
  'antihistamine',
  'steroid',
  'epinephrine',
  'saba',
  'local',
];
const REACH = 12;

/**
 * What was said while the talk was on this substance, by line. A question
 * counts only if it got a yes. Empty if nobody named the substance.
 */
export function storyOf(
  substance: string,
  span: Span,
  lines: Line[],
): [number, Line][] {
  const [drug] = findDrugs(substance);
  const stems = stemsOf(substance).filter((stem) => !FORM.has(stem));
  const story: [number, Line][] = [];
  let isOnIt = false;
  let ofAnother: [number, Line][] = [];
  for (const entry of linesIn(lines, around(span, REACH, REACH))) {
    const [index, line] = entry;
    const others = NOT_DRUGS.filter((names) => names.test(line.text));
    // "They gave me epinephrine" is part of the story.
    const drugs = findDrugs(line.text);
    const namesIt =
      lineWords(line).some(({ stem }) => stems.includes(stem)) ||
      others.some((names) => names.test(substance)) ||
      drugs.some((it) => drug && (covers(drug, it) || covers(it, drug)));
    const leavesIt =
      others.length > 0 ||
      drugs.some((it) => !isAmong(it, REMEDIES)) ||
      (isClinician(lines, index) &&
        (index < span.first || index > span.last) &&
        !STAYS_ON_IT.test(line.text));
    if (namesIt && TOLD_ALIKE.test(line.text)) story.push(...ofAnother);
    if (namesIt || leavesIt) [isOnIt, ofAnother] = [namesIt, []];
    const answer = isQuestion(line.text) ? answerText(lines, index) : 'yes';
    if (!isYes(answer) && !CONFIRMS.test(answer)) continue;
    (isOnIt ? story : ofAnother).push(entry);
  }
  return story;
}
