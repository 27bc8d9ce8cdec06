import type { Line } from '../../findings/finding';
import { NEGATIVE } from './answers';
import { remembered } from './passage';
import { remarksIn, type Remark } from './threads';

const THAT = String.raw`(?:it|that|this|those|them|any|an?|another|the|one)\b`;
const REFUSES = new RegExp(
  [
    String.raw`\b(?:i'm|i am|we're|we are|s?he's) (?:\w+ )?not (?:(?:going to|gonna|willing to|ready to|about to) (?:take|start|do|try|use|get|have|go|put|give|inject)|(?:taking|doing|starting|getting|putting|wearing|injecting|swallowing|filling|going on|giving (?:him|her)) ${THAT}(?!.*any ?more)|interested|ready for|up for|comfortable)`,
    String.raw`\b(?:i|we) (?:\w+ )?(?:won't|will not|refuse to) (?:take|do|use|be (?:taking|on)|fill|have|go|wear|inject|start)\b`,
    String.raw`\b(?:i|we) (?:\w+ )?(?:don't|do not) (?:think (?:i|we) )?want (?:${THAT}|to (?:take|start|be on|go on|try|do)|(?:him|her) on|pills|surgery|more)`,
    String.raw`\b(?:i|we)(?:'ll| will|'m (?:\w+ )?(?:going to|gonna)| think i'll) (?:have to )?(?:pass|skip|decline|say no|hold off|go without|live with|take (?:my|our) chances)\b`,
    String.raw`\b(?:i|we)(?:'d| would) (?:\w+ )?(?:rather|prefer) (?:not|to (?:wait|avoid|skip)|wait|tough|live|skip)`,
    String.raw`\b(?:don't (?:send|bother)|no,? thank(?:s| you)(?! so| very| for)|thanks,? but|not for me|no way|not a chance|not happening|let's not|count me out|absolutely not|hard pass|over my dead body|not (?:that|those)(?: one)? either|(?:a|a \w+|answer(?:'s| is)|still) no(?=[,.]|$| from| for))`,
  ].join('|'),
  'i',
);
const BARE_NO =
  /^(?:(?:oh|mm|yeah|honestly),? )?(?:(?:no|nope|nah)(?=[,.]|$)(?!\W+(?:that's|that|sounds|it's|i can|i'll|i will|i agree|i understand)\b)|not (?:right now|now|today|yet|ready)|(?:nah,? )?no (?:more )?(?:pills|needles|shots|drugs|medic\w+))|, no(?:[.,]|$)/i;
const CONCEDES =
  /^your (?:call|choice|decision)\W*$|\b(?:(?:it's|that's|it is) your (?:call|choice|decision|body|right)|(?:if|when|should) you (?:ever )?(?:change your mind|reconsider)|(?:won't|can't|not (?:going to|gonna)) (?:push|force|twist|make you)|offer (?:still )?stands|i respect (?:that|your)|then i won't|you(?:'re|'ve| are| have)? (?:declin|refus)\w+|(?:as|it|marked?) (?:declined|refused)|(?:cancel|delet|void|pull|tear up|withdraw)\w* (?:the|that) (?:order|prescription|script|referral)|against my advice)/i;
const AGREES =
  /\b(?:i'll (?:try|take|do|give|start)|i'd do|i can (?:do|try|live with)|go ahead|send it|let's (?:try|do)|(?:okay|ok|all right|alright),? (?:fine|then)|convinced me|you win)\b/i;
export const PUTS_OFF =
  /\b(?:rather|prefer|pass|skip|later|think about|hold off|(?:like|want) to wait)\b/i;
const ASKS_A_FACT =
  /\b(?:else|questions|mind|still|any\w*|allerg\w+|ever|before|problem|(?:do|did|does|have|has|had|is|are|was) (?:you|it|that|s?he)(?! (?:want|like|willing|okay|ok|open|up for|ready|interested|sound)))\b.*\?$/i;

function agrees(text: string): boolean {
  return AGREES.test(text) && !REFUSES.test(text);
}

/** "I'll take the one for my heart" agrees to something else than was refused. */
export function relents({ text, distance }: Remark): boolean {
  const picksAnother =
    /\b(?:take|do|try|with) (?:the (?:one|other|rest)|my|some|more)\b|\b(?:instead|first)\b/i;
  return agrees(text) && (distance === 0 || !picksAnother.test(text));
}

/** An answer that takes the thing it names: "The x-ray, fine." */
export function accepts(text: string): boolean {
  return (
    agrees(text) ||
    (/\b(?:fine|sure|yes|okay|ok)\b/i.test(text) && !NEGATIVE.test(text))
  );
}

function isRefusal(
  remark: Remark,
  before: Remark | undefined,
  after: Remark[],
): boolean {
  const { text, asked, byClinician, distance, about } = remark;
  if (byClinician) return false;
  if (before?.byClinician && ASKS_A_FACT.test(before.text)) return false;
  // Without stops, there is no telling what a bare "no" answers.
  const answersOffer =
    before?.byClinician && before.distance <= 1 && /[.?!]$/.test(before.text);
  const isRuledOut =
    distance === 0 && /^(?:nah,? )?no $/i.test(text.slice(0, about[0]?.start));
  if (
    !asked &&
    (REFUSES.test(text) || (answersOffer && (isRuledOut || BARE_NO.test(text))))
  )
    return true;
  // However it was put, the clinician's giving way shows that it was a no.
  const turnEnd = after.findIndex((it) => !it.byClinician);
  const reply = after.slice(0, turnEnd < 0 ? undefined : turnEnd);
  return !asked && !accepts(text) && reply.some((it) => CONCEDES.test(it.text));
}

/** Each place where the patient, or whoever speaks for them, turns something down. */
export const refusalsIn = remembered((lines: Line[]) =>
  remarksIn(lines).filter((remark, at, all) =>
    isRefusal(remark, all[at - 1], all.slice(at + 1, at + 5)),
  ),
);
