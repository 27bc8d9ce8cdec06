// Whether a drug is still taken, where the writer says that it is or is not.

import { findDrugs } from '../../drugs/lexicon';
import { covers } from '../../note/reading/currentDrugs';
import { answerTo, isNo, NEGATIVE } from '../talk/answers';
import { LONG_AGO } from '../talk/lastWord';
import { isClinician, only, textIn } from '../talk/passage';
import { spokenDrugs } from '../talk/spokenDrugs';
import type { Fault } from './fault';
import { followedBy, rewritten, spokenOrder, type Held } from './heldDrug';

const ENDS_IT =
  /(?<!(?:not|n't|never|if \w+|can|could|should|might|to|then) )\b(?:stop(?:ped|ping)?|discontinu\w+|quit|no more of|get rid of|(?:come|came|you|me|i'm|im) off(?: of)?|ditch|toss|gave up on)(?: taking| using)? (?:it|that|those|them|both)\b(?! if| when| after| before)|\bnot any ?more\b|\byour last (?:one|dose|pill)\b|\bnever (?:picked it up|filled it|started it|took it)/i;
const NOT_LATELY = new RegExp(
  String.raw`^(?:(?:oh|no)\W+)*not ${LONG_AGO}`,
  'i',
);
/** "@" stands for the drug. */
const TAKEN_NOW =
  /\b(?:it's|on|takes?|taking|uses?|using) (?:the )?@(?: [\d.]+(?: \w+)?)? (?:now|these days|instead(?! of))\b|\bnow (?:\S+ ){0,2}(?:it's|on|takes?|taking) (?:the )?@/i;

/** "I quit it in June", "so no more of that". */
export function endedFault(held: Held): Fault | undefined {
  const { written, said, lines } = held;
  const last = said.at(-1);
  if (
    !last ||
    !['takes', 'continue'].includes(written.action) ||
    last.intent === 'continue'
  )
    return undefined;
  const [own = '', ...later] = followedBy(held, last, 1).split('\n');
  const speaks = (at: number) =>
    isClinician(lines, last.index + at) === (written.action === 'continue');
  const reply =
    last.asked && spokenDrugs(lines, held.finding).length === 1
      ? answerTo(lines, last.index)
      : undefined;
  const isDenied =
    reply &&
    last.intent === 'takes' &&
    ((isNo(textIn(lines, reply)) && textIn(lines, reply).length < 12) ||
      NOT_LATELY.test(textIn(lines, reply)));
  const isEnded = [own, ...later].some(
    (text, at) => speaks(at) && ENDS_IT.test(text),
  );
  if (!isEnded && !isDenied) return undefined;
  const fault = rewritten(
    held,
    written.action === 'continue' ? 'stop' : isEnded ? 'past' : 'rejected',
    last,
  );
  // With a second drug in the same line, "quit that" may be of either.
  const isOneOfTwo =
    isEnded &&
    !ENDS_IT.test(own) &&
    spokenDrugs(lines, only(last.index)).some(
      ({ drug }) => !covers(drug, last.drug),
    );
  return isOneOfTwo ? { doubt: fault.doubt } : fault;
}

/** The drug that is taken now is not the one that was given up. */
export function currentFault(held: Held): Fault | undefined {
  const { finding, lines, written, said } = held;
  const last = said.at(-1);
  if (!last || last.asked || !finding.text.startsWith('No longer'))
    return undefined;
  const lead = lines[last.index]?.text.slice(0, last.drug.start) ?? '';
  const after = followedBy(held, last, 0);
  if (
    !TAKEN_NOW.test(`${lead}@${after}`) ||
    NEGATIVE.test(lead) ||
    ENDS_IT.test(after)
  )
    return undefined;
  const doubt = `The patient may be taking ${written.name} now.`;
  if (findDrugs(finding.text).length > 1 || isClinician(lines, last.index))
    return { doubt };
  const directions =
    last.directions ||
    (/\((?:currently |now )?(\d[^)]*)\)/.exec(finding.text)?.[1] ?? '');
  return {
    doubt,
    mend: [{ ...finding, text: spokenOrder('takes', { ...last, directions }) }],
  };
}

/** Of several drugs that the clinician read out, the patient stopped an unnamed one. */
export function ambiguousFault({
  finding,
  lines,
  written,
  said,
}: Held): Fault | undefined {
  if (
    !finding.text.startsWith('No longer') ||
    isClinician(lines, finding.last) ||
    /\b(?:both|all|neither|those|them)\b/i.test(textIn(lines, finding))
  )
    return undefined;
  const listed = spokenDrugs(lines, finding).filter(
    ({ index }) => index === said.at(-1)?.index,
  );
  const isReadOut = listed.every(
    ({ intent, index }) =>
      intent !== 'past' && intent !== 'stop' && isClinician(lines, index),
  );
  if (!isReadOut || listed.length <= findDrugs(finding.text).length)
    return undefined;
  return {
    doubt: `It is not clear that ${written.name} is the drug that was stopped.`,
  };
}
