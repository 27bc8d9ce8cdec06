import { findDrugs } from '../drugs/lexicon';
import type { Line } from '../findings/finding';
import { covers } from '../note/reading/currentDrugs';
import { readDosing } from '../note/reading/dosing';
import type { Claim } from './claim';
import { isCommand } from './talk/commands';
import { around, isClinician, linesIn, textIn } from './talk/passage';
import { spokenDrugs } from './talk/spokenDrugs';
import { termsIn } from './terms';

const UNNAMED =
  /\b(?:the|that|this) (?:[\w-]+ ){0,2}(?:medication|medicine|pill|one)s?\b/;
const DURATION = /\bfor (?:about )?\d+ (?:day|week|month)s?\b/;
const REFUSAL =
  /\b(?:(?:i'm|i am) not (?:going to|gonna|willing to|ready to) (?:take|start|do|try|use)|(?:i'm|i am|we're) not (?:taking|doing|starting) (?:it|that|those|them|any|an?)\b|i (?:won't|will not|refuse to) (?:take|do|use|be taking)|(?:i|we) (?:really |just |still )?(?:don't|do not) want (?:it|that|those|them|the|any|an?|another|to (?:take|start|be on|go on|try))\b|don't (?:send|bother)|i'll (?:pass|skip)|no,? thank(?:s| you)|(?:i|we)'d rather not|i won't do it|thanks,? but|not for me|no way)/i;
const TURNED_DOWN =
  /^(?:(?:no|nope|nah)(?=[,.]|$)(?!\W+(?:that's|sounds|it's) (?:fine|good|okay))|not (?:right now|now|today|yet|ready)|absolutely not)/i;
const CHANGE_OF_MIND =
  /\b(?:i'll (?:try|take|do|give)|go ahead|send it|let's (?:try|do)|(?:okay|ok|all right|alright),? (?:fine|then)|convinced me|you win)\b/i;
const REACH = 20;

/** "Start the medication for 7 days" changes one part of an order given before. */
function named(claim: Claim, before: Claim[]): Claim {
  const { kind, corrects } = claim;
  const text = claim.text.replace(
    /^Start ((?:about )?\d+ \w+) of (the medication)\./,
    'Start $2 for $1.',
  );
  const goesOn =
    text.startsWith('Start the medication') &&
    before.at(-1)?.text.startsWith('Start');
  const isAboutEarlier =
    corrects || goesOn || /^(?:Declined|Do not start)/.test(text);
  if (!isAboutEarlier || !UNNAMED.test(text) || findDrugs(text).length > 0)
    return claim;
  const candidates = before
    .slice(goesOn && !corrects ? -1 : 0)
    .filter(
      (it) =>
        it.kind === kind &&
        /^(?:Start|Increase|Decrease|Takes)\b/.test(it.text) &&
        findDrugs(it.text).length === 1,
    );
  const meant = candidates.at(-1);
  const [drug] = findDrugs(meant?.text ?? '');
  if (!meant || !drug) return claim;
  if (candidates.length > 1)
    return { ...claim, doubt: 'It is not clear which drug this changes.' };
  if (!/^(?:Start|Takes|Increase|Decrease)/.test(text))
    return { ...claim, text: text.replace(UNNAMED, drug.spoken) };
  const parts = (words: string) => {
    const { dose, frequency } = readDosing(words);
    return [dose, frequency, DURATION.exec(words)?.[0]];
  };
  const old = parts(meant.text.slice(drug.end));
  const merged = parts(text.split(UNNAMED)[1] ?? '').reduce<string>(
    (order, part, at) => {
      if (!part) return order;
      return old[at]
        ? order.replace(old[at], part)
        : order.replace(/\.$/, ` ${part}.`);
    },
    meant.text,
  );
  return { ...claim, text: merged, first: meant.first, corrects: true };
}

export function withDrugsNamed(claims: Claim[]): Claim[] {
  return claims.map((claim, at) => named(claim, claims.slice(0, at)));
}

/** A drug that the patient turned down is not started, though the writer missed it. */
export function withRefusals(claims: Claim[], lines: Line[]): Claim[] {
  const offers = claims.filter(
    ({ kind, text }) =>
      kind === 'plan' && /^(?:Start|Order|Refer|Schedule)\b/.test(text),
  );
  return claims.map((claim) => {
    const [drug] = findDrugs(claim.text);
    if (!drug || !offers.includes(claim) || !claim.text.startsWith('Start'))
      return claim;
    const isIt = (said: { drug: typeof drug }) => covers(said.drug, drug);
    const [index, line] =
      linesIn(lines, { first: claim.first, last: claim.last + REACH }).find(
        ([at, { text }]) => {
          const isReply =
            at === claim.last + Number(isClinician(lines, claim.last));
          const isRefusal =
            REFUSAL.test(text) || (isReply && TURNED_DOWN.test(text));
          if (
            !isRefusal ||
            text.endsWith('?') ||
            isClinician(lines, at) ||
            isCommand(lines, at)
          )
            return false;
          const subjects = spokenDrugs(lines, { first: at, last: at });
          const isOfOther =
            subjects.length > 0
              ? !subjects.some(isIt)
              : termsIn(text, 'test', 'treatment', 'service').length > 0;
          return (
            !isOfOther &&
            !/\b(?:else|questions|mind|any|allerg\w+|ever|before|problem)\b/i.test(
              lines[at - 1]?.text ?? '',
            )
          );
        },
      ) ?? [];
    if (index === undefined || !line) return claim;
    const afterwards = linesIn(
      lines,
      around({ first: index + 1, last: index }, 0, REACH),
    ).filter(([at]) => !isClinician(lines, at));
    if (
      afterwards.some(
        ([, { text }]) => CHANGE_OF_MIND.test(text) && !REFUSAL.test(text),
      )
    )
      return claim;
    const isExplained = claims.some(
      ({ text, first, last, doubt }) =>
        !doubt &&
        /^(?:Declined|Do not start)/.test(text) &&
        first <= index + 2 &&
        index <= last + 1,
    );
    if (isExplained) return claim;
    const rivals = offers.filter(
      (other) =>
        other !== claim && other.last < index && other.last >= claim.first - 2,
    );
    const isOnly =
      rivals.length === 0 &&
      !textIn(lines, { first: claim.last + 1, last: index - 1 }).includes('?');
    return isOnly ||
      spokenDrugs(lines, { first: index, last: index }).some(isIt)
      ? { ...claim, text: `Declined ${drug.spoken}.`, last: index }
      : {
          ...claim,
          last: index,
          doubt: `${drug.spoken} may have been refused: "${line.text}"`,
        };
  });
}
