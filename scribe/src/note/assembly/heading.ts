import type { Sentence } from '@chartwren/core';
import { sidesOf } from '../../checks/sides';
import {
  CONDITIONS,
  ideasOf,
  shareWithin,
  SYMPTOMS,
  termsIn,
} from '../../checks/terms';
import { namesProblem } from '../../findings/format';
import { capitalised, stemsOf, withoutStop } from '../../text/words';
import { hasVerb, lowered, shapeOf } from './grammar';
import { withVerb } from './linkingVerb';
import { partition, sentence, type CheckedFact } from './pieces';
import { isSymptomName } from './problemNames';
import { HEDGED, onlyNames, statusOf } from './status';

const LONGEST_HEADING = 75;
const LONGEST_STATUS = 4;
/** Nobody suspects one. */
const OPERATION = /^(?:cataract surgery|\w+(?:ectomy|otomy|plasty))$/i;

/** "Likely strain from lifting" can head its problem, and need not follow it. */
function isFullerName(fact: CheckedFact): boolean {
  const { text, problem } = fact;
  return (
    text.length <= LONGEST_HEADING &&
    !/[;:]/.test(text) &&
    !hasVerb(text) &&
    (HEDGED.test(text) || shapeOf(text) === 'noun') &&
    !onlyNames(fact) &&
    shareWithin(new Set(stemsOf(problem ?? '')), new Set(stemsOf(text))) === 1
  );
}

/** Under "Left ankle sprain", "Likely ankle sprain or strain" is of the left ankle. */
function withItsSide(fact: CheckedFact): CheckedFact {
  const [, side, part] = /\b(left|right) (\w+)/i.exec(fact.problem ?? '') ?? [];
  if (!side || sidesOf(fact.text).size > 0) return fact;
  const text = fact.text.replace(
    ` ${part} `,
    ` ${side.toLowerCase()} ${part} `,
  );
  return { ...fact, text };
}

/** "Diabetes, poorly controlled": a few words on how it stands join the name. */
function withStatus(name: string, sound: CheckedFact[]) {
  let text = name;
  const taken = sound.filter((fact) => {
    const status = statusOf(fact) ?? lowered(withoutStop(fact.text));
    const fits =
      fact.kind === 'diagnosis' &&
      !onlyNames(fact) &&
      !HEDGED.test(status) &&
      !hasVerb(withVerb(capitalised(status))) &&
      termsIn(status, ...SYMPTOMS, ...CONDITIONS).length === 0 &&
      status.split(' ').length <= LONGEST_STATUS &&
      shareWithin(ideasOf(name), ideasOf(status)) === 0 &&
      !text.includes(`, ${status.split(' ')[0]} `) &&
      text.length + status.length <= LONGEST_HEADING;
    if (fits) text += `, ${status}`;
    return fits;
  });
  return { text, taken };
}

/** In "Chest pain may be from reflux", the cause is in doubt and the pain is not. */
function doubtsOnlyCause({ text, problem }: CheckedFact): boolean {
  const [subject = '', cause] = text.split(/ (?:is|could|may|might) /);
  return (
    cause !== undefined &&
    /\b(?:due to|related to|from|caused by)\b/.test(cause) &&
    isSymptomName(problem ?? '') &&
    shareWithin(ideasOf(problem ?? ''), ideasOf(subject)) === 1
  );
}

/** A heading's words, and the facts that they state in full. */
function titled(
  name: string,
  naming: CheckedFact[],
): { text: string; taken: CheckedFact[] } {
  const sound = naming.filter(({ doubt }) => !doubt);
  const isCertain = naming.some(({ kind }) => kind === 'diagnosis');
  const fuller = sound.findLast(({ kind, text }) =>
    isCertain ? kind === 'diagnosis' && text : HEDGED.test(text),
  );
  const sided = fuller && withItsSide(fuller);
  if (sided && isFullerName(sided))
    return { text: withoutStop(sided.text), taken: [fuller] };
  if (isCertain) return withStatus(name, sound);
  if (naming.every(doubtsOnlyCause) || OPERATION.test(name))
    return { text: name, taken: [] };
  const hedge = naming
    .map(({ text }) => HEDGED.exec(text)?.[0])
    .findLast(Boolean);
  // A pain is felt, though its kind ("neuropathic") may only be suspected.
  if (!hedge && /(?<!ic|al|ar|ed) pain$/.test(name))
    return { text: name, taken: [] };
  return { text: `${hedge ?? 'Suspected'} ${lowered(name)}`, taken: [] };
}

/** The facts that name a problem: the marked ones only if there are no others. */
function namingFacts(facts: CheckedFact[]): CheckedFact[] {
  const naming = facts.filter(({ kind }) => namesProblem(kind));
  const [marked, sound] = partition(naming, ({ doubt }) => doubt);
  return sound.length > 0 ? sound : marked;
}

/** A heading keeps the clinician's certainty. */
export function headingOf(name: string, facts: CheckedFact[]): Sentence {
  const naming = namingFacts(facts);
  if (naming.length === 0) {
    const { evidence } = sentence(name, facts);
    return { ...sentence(name, []), evidence };
  }
  const { text, taken } = titled(name, naming);
  const stated = naming.map((fact) =>
    taken.includes(fact) || onlyNames(fact) ? fact : { ...fact, text: '' },
  );
  return sentence(text, stated);
}

/** The facts of one problem that say more than its heading does. */
export function beyondHeading(facts: CheckedFact[]): CheckedFact[] {
  const { taken } = titled(facts[0]?.problem ?? '', namingFacts(facts));
  return facts.filter((fact) => !taken.includes(fact) && !onlyNames(fact));
}
