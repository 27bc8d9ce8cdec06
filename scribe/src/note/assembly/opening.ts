import type { Sentence } from '@chartwren/core';
import { ideasOf, shareWithin } from '../../checks/terms';
import { capitalised, listed, stemsOf, withoutStop } from '../../text/words';
import { withArticle, withIndefinite } from './determiners';
import { lowered, shapeOf, type Pronoun } from './grammar';
import { asWritten, partition, sentence, type CheckedFact } from './pieces';

const MALE = '(?:male|man|gentleman|boy)';
const FEMALE = '(?:female|woman|lady|girl)';
const WHO = new RegExp(
  String.raw`^(?:\d+-(?:year|month|week|day)-old(?: (?:right|left)-hand(?:ed|[- ]dominant))?(?: (?:${MALE}|${FEMALE}))?|${MALE}|${FEMALE})\.$`,
  'i',
);
const AN_ERRAND =
  /^(?:\S+ ){0,3}?(?:follow-?up|exam|physical|check(?:-?up)?|visit|review|(?:re)?evaluation|recheck|refill|screening|consult|referral|appointment|removal|clearance|opinion|discussion|cessation|management|vaccin)\w*\b(?! (?:pain|injury))/i;

const GLUE = 'a the is are has in on of located';
/** The complaint is told again within this many findings, if at all. */
const RETOLD_WITHIN = 20;

/** The fact that gives only age and sex. */
export function isWho({ kind, text, doubt }: CheckedFact): boolean {
  return kind === 'story' && !doubt && WHO.test(text);
}

/** Null unless the talk gave the patient's sex. */
export function pronounOf(facts: CheckedFact[]): Pronoun {
  const who = facts.filter(isWho).map(({ text }) => text);
  const says = (sex: string) =>
    new RegExp(`\\b${sex}\\b`, 'i').test(who.join());
  if (says(MALE) === says(FEMALE)) return null;
  return says(MALE) ? 'He' : 'She';
}

/** A reason that can follow "presents with" or "presents for". */
export function isPlainReason({ kind, text, doubt }: CheckedFact): boolean {
  return (
    kind === 'reason' &&
    !doubt &&
    (shapeOf(text) === 'noun' || /^(?:\w+ ){1,2}aches?\.$/.test(text))
  );
}

/** "Cough" and "Cough for 3 days" open the history as one phrase. */
export function withItsTelling(
  reason: CheckedFact,
  facts: CheckedFact[],
): CheckedFact[] {
  const story = facts
    .filter((fact) => fact.kind === 'story' && !isWho(fact))
    .slice(0, RETOLD_WITHIN);
  const isItsOnset = (text: string) =>
    text.startsWith(withoutStop(reason.text)) && / (?:for|since) /.test(text);
  const telling = story.find(
    ({ text, doubt }, at) =>
      (at < 3 || isItsOnset(text)) &&
      !doubt &&
      !text.includes(';') &&
      shapeOf(text) === 'noun' &&
      shareWithin(ideasOf(reason.text), ideasOf(text)) === 1,
  );
  const fullest = telling ?? reason;
  const stated = new Set(stemsOf(`${fullest.text} ${GLUE}`));
  // "Pain is in the right elbow" adds nothing to "right elbow pain".
  const echoes = story.filter(
    ({ text, doubt }) =>
      !doubt && stemsOf(text).every((stem) => stated.has(stem)),
  );
  const others = [reason, ...echoes].filter((fact) => fact !== fullest);
  return [...others, fullest];
}

/** The reasons for the visit, the unmarked ones in one sentence. */
export function complaintSentences(reasons: CheckedFact[]): Sentence[] {
  const [plain, others] = partition(reasons, ({ doubt }) => !doubt);
  const names = plain.map(({ text }) => lowered(withoutStop(text)));
  const merged = sentence(`${capitalised(names.join('; '))}.`, plain);
  return [...(plain.length > 0 ? [merged] : []), ...others.map(asWritten)];
}

function phrased(reasons: string[]): string {
  const phrases = reasons.map(withArticle);
  const hasAside = phrases.slice(0, -1).some((phrase) => phrase.includes(','));
  return hasAside ? phrases.join(', and ') : listed(phrases);
}

function presenting(reasons: CheckedFact[][]): string {
  const fullest = new Set(reasons.map((told) => told.at(-1)?.text ?? ''));
  const texts = [...fullest].map((text) => lowered(withoutStop(text)));
  const complaints = texts.filter((text) => !AN_ERRAND.test(text));
  // "Annual exam" and "physical exam" are one errand.
  const errands = texts
    .filter((text) => AN_ERRAND.test(text))
    .filter(
      (text, at) =>
        at === 0 || !/^(?:\w+ )?(?:exam|physical|visit|follow-up)$/.test(text),
    );
  return [
    complaints.length > 0 ? `with ${phrased(complaints)}` : '',
    errands.length > 0 ? `for ${phrased(errands)}` : '',
  ]
    .filter(Boolean)
    .join(' and ');
}

/** "The patient is a 58-year-old male with a history of … who presents with …". */
export function openingSentence(
  who: CheckedFact | undefined,
  conditions: CheckedFact[],
  reasons: CheckedFact[][],
): Sentence[] {
  if (!who && reasons.length === 0) return [];
  const why = reasons.length > 0 ? `presents ${presenting(reasons)}` : '';
  if (!who) return [sentence(`The patient ${why}.`, reasons.flat())];
  const names = conditions.map(({ text }) =>
    withoutStop(text).replace(/^History of /, ''),
  );
  const text = [
    `the patient is ${withIndefinite(lowered(withoutStop(who.text)))}`,
    names.length > 0 ? `with a past medical history of ${listed(names)}` : '',
    why && `who ${why}`,
  ];
  const whole = `${capitalised(text.filter(Boolean).join(' '))}.`;
  return [sentence(whole, [who, ...conditions, ...reasons.flat()])];
}
