import { isClinician } from './asserted';
import { codedFrom, type Coded, type Visit } from './coded';
import { codeName } from './codeName';
import { isDisease, isUnder } from './codingRules';
import { NOT_ASSESSED } from './mentionCodes';

/** How a clinician turns to the next problem: "In terms of your reflux…". */
const TURNS_TO =
  /\b(?:(?:in terms of|as far as|as for|regarding|for) (?:(?:your|the) \w+ (?:problem|issue),? (?:of |is |for )?(?:your |the |this )?|your )|from an? (?=(?:\w+ ){1,3}standpoint))/gi;
/** The problem's name ends where its plan begins. */
const NAME_END =
  /[,.?]|\b(?:i|we|you|it|let|standpoint|so|and|continue|keep|stay)\b/i;
const MOST_NAME_LETTERS = 50;
/** How many utterances may lie between the name and a step of its plan. */
const PLAN_REACH = 2;
/** Transplants and implants are followed like diseases. */
const FOLLOWED_STATES = ['Z94', 'Z95'];

function namesIn(text: string): string[] {
  return Array.from(text.matchAll(TURNS_TO), ({ 0: lead, index }) => {
    const from = index + lead.length;
    return text.slice(from, from + MOST_NAME_LETTERS).split(NAME_END)[0] ?? '';
  });
}

/** Conditions that were named on the way into a step of the note's plan. */
export function agendaCodes(visit: Visit): Coded[] {
  const { reading, utterances, unsettled, table } = visit;
  const planned = new Set(
    reading.facts.flatMap(({ kind, evidence }) =>
      kind === 'plan' ? evidence : [],
    ),
  );
  const leadsToPlan = (index: number) =>
    Array.from({ length: PLAN_REACH + 1 }).some((_, ahead) =>
      planned.has(index + ahead),
    );
  return unsettled.filter(leadsToPlan).flatMap((index) => {
    const utterance = utterances[index];
    if (!utterance || !isClinician(utterance)) return [];
    return namesIn(utterance.text)
      .filter((name) => !reading.isStruckOff(name))
      .flatMap((name) =>
        codedFrom(
          codeName({ name, facts: reading.facts }, table).filter(
            ({ term }) => term.isOurs,
          ),
          {
            basis: `"${name.trim()}"`,
            evidence: [index],
            warning: NOT_ASSESSED,
          },
        ).filter(
          (coded) => isDisease(coded) || isUnder(coded, FOLLOWED_STATES),
        ),
      );
  });
}
