import { covers } from '../../note/reading/currentDrugs';
import { capitalised } from '../../text/words';
import { NEGATIVE } from '../talk/answers';
import { blameOn } from '../talk/lastWord';
import { around, isClinician, only, runningOn, textIn } from '../talk/passage';
import { spokenDrugs } from '../talk/spokenDrugs';
import type { Fault } from './fault';
import { followedBy, isNewlyOffered, type Held } from './heldDrug';

const ENDING =
  /\b(?:stop|discontinu|quit|off\b|hold|paus|skip|avoid|rid\b|done\b|gone\b|out\b|away|last\b|drop|ditch|toss|trash|garbage|break\b|trade|bin\b|instead|switch|swap|replac|chang|place\b|finish|ends?\b|enough|cancel|forget|scratch|lose\b|cut\b|bye|goodbye|over\b|retire|to go\b)/i;
const PLAIN_ENDING =
  /\b(?:stop|discontinu|quit|off\b|rid of|done\b|no more|not one more|ditch|toss|swap|switch|replac|throw)/i;
const GOING_ON =
  /\b(?:continu|stay|keep|stick with|same|still|unchanged|(?:as|like) (?:is|usual|before|always|ever|you)|steady|through|for (?:life|good)|resum|restart|finish|carry|back|until|then|if\b|don't|never)/i;
const PLAIN_GOING_ON =
  /\b(?:continu|stay|keep|same|still|unchanged|fine|resum|restart|(?:as|like) (?:is|usual|before|always))/i;
const APPROVES =
  /\b(?:yes|yeah|yep|sure|fine|good|great|safe|work\w*|help\w*|refill\w*|chang\w+|leave|alone|tak(?:e|ing) (?:the|your|it)|us(?:e|ing)|as needed|too|also|plus|job)\b/i;
const HOW_TO_TAKE =
  /^(?:with|before|after) (?:food|meals|breakfast|lunch|dinner|supper)$/;
const CLAUSE_WORDS = 12;
const UNSURE = 0.5;
const RIVAL_LINES = 4;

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
  const closing = only(finding.last);
  const remark =
    spokenDrugs(lines, closing).length === 0 ? textIn(lines, closing) : '';
  // "Off both of them" comes after the other drug's name.
  const shared = /(?:\S+ ){0,3}(?:both|all) of (?:them|those)\b/i.exec(
    lines[last.index]?.text.slice(last.drug.end) ?? '',
  )?.[0];
  return [...leads, followedBy(held, last, 0), remark, shared].join('\n');
}

/** The clinician said "that one" some way after two drugs were named, and the writer was unsure which. */
function isGuessedDrug({ finding, lines, said, written }: Held): boolean {
  const { last, confidence } = finding;
  const before = around(finding, RIVAL_LINES, -1);
  return (
    confidence < UNSURE &&
    said.every(({ index }) => index < last - 1 && !isClinician(lines, index)) &&
    spokenDrugs(lines, before).some(
      (it) =>
        written.drug &&
        !covers(written.drug, it.drug) &&
        !covers(it.drug, written.drug) &&
        !isNewlyOffered(it, lines),
    )
  );
}

/** Going on with a drug needs some word for that, and so does a doubtful stop. */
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
    const near = textIn(
      held.lines,
      around(
        held.finding,
        /^(?:and|or) (?:the|your)\b/.test(
          held.lines[held.finding.first]?.text ?? '',
        )
          ? 1
          : 0,
        1,
      ),
    );
    const isFounded =
      held.said.length === 0 ||
      /\d/.test(held.written.directions) ||
      held.said.some(
        ({ directions, intent, index }) =>
          isClinician(held.lines, index) && (directions || intent),
      ) ||
      GOING_ON.test(near) ||
      APPROVES.test(near);
    if (!isFounded)
      return { doubt: `Nothing was heard about going on with ${name}.` };
  }
  if (action !== 'stop' && action !== 'hold') return undefined;
  if (
    HOW_TO_TAKE.test(held.written.directions) &&
    !ENDING.test(textIn(held.lines, only(held.finding.last)))
  )
    return { doubt: `Only how to take ${name} was heard.`, mend: [] };
  if (isGuessedDrug(held))
    return { doubt: 'It is not clear which drug was stopped.' };
  // The writer seldom stops a drug unprompted, so a figure of speech is believed.
  const isGroundless =
    !ENDING.test(talk) &&
    !NEGATIVE.test(talk) &&
    (PLAIN_GOING_ON.test(talk) ||
      (held.finding.confidence < UNSURE &&
        !(drug && blameOn(drug, held.lines))));
  return isGroundless
    ? { doubt: `Nothing was heard about stopping ${name}.` }
    : undefined;
}
