import { capitalised } from '../../text/words';
import { NEGATIVE } from '../talk/answers';
import { blameOn } from '../talk/lastWord';
import { around, isClinician, runningOn, textIn } from '../talk/passage';
import type { Fault } from './fault';
import { followedBy, type Held } from './heldDrug';

const ENDING =
  /\b(?:stop|discontinu|quit|off\b|hold|paus|skip|avoid|rid\b|done\b|gone\b|out\b|away|last\b|drop|ditch|toss|trash|garbage|break|trade|bin\b|instead|switch|swap|replac|chang|place\b|finish|end\b|enough|cancel|forget|scratch|lose\b|cut\b|bye|goodbye|over\b|retire|to go\b)/i;
const PLAIN_ENDING =
  /\b(?:stop|discontinu|quit|off\b|rid of|done\b|no more|not one more|ditch|toss|swap|switch|replac|throw)/i;
const GOING_ON =
  /\b(?:continu|stay|keep|same|still|unchanged|(?:as|like) (?:is|usual|before|always|ever|you)|steady|through|for (?:life|good)|resum|restart|finish|carry|back|until|then|if\b|don't|never)/i;
const APPROVES =
  /\b(?:yes|yeah|yep|sure|fine|good|great|safe|work\w*|help\w*|refill\w*|chang\w+|leave|alone|tak(?:e|ing) (?:the|your|it)|us(?:e|ing)|as needed|too|also|plus|job)\b/i;
const CLAUSE_WORDS = 12;

/** The clauses that name the drug, and the lines that go on about it. */
function talkOf(held: Held): string {
  const { said, lines, finding } = held;
  const last = said.at(-1);
  if (!last) return textIn(lines, around(finding, 1, 1));
  const leads = said.map(({ index, drug }) =>
    runningOn(lines, index)
      .text.split(drug.spoken)[0]
      ?.split(' ')
      .slice(-CLAUSE_WORDS)
      .join(' '),
  );
  return [...leads, followedBy(held, last, 0)].join('\n');
}

/** Stopping a drug needs some word for that, and so does going on with it. */
export function stopFault(held: Held): Fault | undefined {
  const { action, name, drug } = held.written;
  if (
    held.finding.kind !== 'plan' ||
    held.said.some(({ intent }) => intent === action)
  )
    return undefined;
  const talk = talkOf(held);
  if (action === 'continue' && !GOING_ON.test(talk)) {
    if (PLAIN_ENDING.test(talk))
      return { doubt: `${capitalised(name)} may have been stopped.` };
    const near = textIn(held.lines, around(held.finding, 0, 1));
    const isFounded =
      held.said.length === 0 ||
      held.written.dose !== null ||
      held.said.some(
        ({ directions, intent, index }) =>
          isClinician(held.lines, index) && (directions || intent),
      ) ||
      GOING_ON.test(near) ||
      APPROVES.test(near);
    if (!isFounded)
      return { doubt: `Nothing was heard about going on with ${name}.` };
  }
  const isGroundless =
    ['stop', 'hold'].includes(action) &&
    !ENDING.test(talk) &&
    !NEGATIVE.test(talk) &&
    (GOING_ON.test(talk) || !drug || !blameOn(drug, held.lines));
  return isGroundless
    ? { doubt: `Nothing was heard about stopping ${name}.` }
    : undefined;
}
