import type { Sentence } from '@chartwren/core';
import { ideasOf, shareWithin } from '../../checks/terms';
import { capitalised, listed, withoutStop } from '../../checks/words';
import { lowered, shapeOf, type Pronoun } from './grammar';
import { sentence, type CheckedFact } from './pieces';

const MALE = '(?:male|man|gentleman|boy)';
const FEMALE = '(?:female|woman|lady|girl)';
const WHO = new RegExp(
  String.raw`^(?:\d+-(?:year|month|week|day)-old(?: (?:right|left)-hand(?:ed|[- ]dominant))?(?: (?:${MALE}|${FEMALE}))?|${MALE}|${FEMALE})\.$`,
  'i',
);
const AN_ERRAND =
  /^(?:\S+ ){0,3}?(?:follow-?up|exam|physical|check(?:-?up)?|visit|review|(?:re)?evaluation|recheck|refill|screening|consult|referral|appointment|removal|clearance|opinion|discussion|cessation|management|vaccin)\w*\b(?! (?:pain|injury))/i;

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
  const telling = facts
    .filter((fact) => fact.kind === 'story' && !isWho(fact))
    .slice(0, 3)
    .find(
      ({ text, doubt }) =>
        !doubt &&
        !text.includes(';') &&
        shapeOf(text) === 'noun' &&
        shareWithin(ideasOf(reason.text), ideasOf(text)) === 1,
    );
  return telling ? [reason, telling] : [reason];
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
    complaints.length > 0 ? `with ${listed(complaints)}` : '',
    errands.length > 0 ? `for ${listed(errands)}` : '',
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
  const article = /^(?:8|11-|18-)/.test(who.text) ? 'an' : 'a';
  const text = [
    `the patient is ${article} ${lowered(withoutStop(who.text))}`,
    names.length > 0 ? `with a past medical history of ${listed(names)}` : '',
    why && `who ${why}`,
  ];
  const whole = `${capitalised(text.filter(Boolean).join(' '))}.`;
  return [sentence(whole, [who, ...conditions, ...reasons.flat()])];
}
