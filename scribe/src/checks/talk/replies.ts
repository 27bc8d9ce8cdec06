import type { Line } from '../../findings/finding';
import { NEGATIVE } from './answers';
import { remembered } from './passage';
import { isSameSubject, remarksIn, type Remark, type Subject } from './threads';

const THAT = String.raw`(?:it|that|this|those|them|any|an?|another|the|one)\b`;
/** "I won't take it with wine" and "I don't want another winter like that" refuse no treatment. */
const OF_SOMETHING_ELSE =
  /\b(?:it|them) (?:with|without|before|at night|on an empty)\b|\b(?:more than|too (?:many|much))\b|\bwant (?:(?:it|that|this|them) (?:to|getting|coming|spreading)|(?:an?|another|the) (?!.*\b(?:pill|tablet|med|drug|shot|needle|script|prescription|test|scan|one|thing|stuff)))/i;
const REFUSES = new RegExp(
  [
    String.raw`\b(?:(?:i'm|i am|we're|we are|s?he's|s?he is) (?:\w+ )?not|(?:i|we|s?he) (?:aren't|isn't|ain't)) (?:(?:going to|gonna|willing to|ready to|about to) (?:be (?:taking|getting)|take|start|do|try|use|get|have|go|put|give|inject)|(?:taking|doing|starting|getting|putting(?: (?:him|her) on)?|wearing|injecting|swallowing|filling|going on|giving (?:him|her)) ${THAT}(?!.*any ?more)|interested|ready for|up for|comfortable)`,
    String.raw`\b(?:i|we)(?: (?:\w+ )?(?:won't|will not|refuse to)|(?:'d|'ll) never) (?:take|do|use|be (?:taking|on)|fill|have|go|wear|inject|start)\b`,
    String.raw`\b(?:i|we) (?:\w+ )?(?:don't|do not) (?:think (?:i|we) )?want (?:${THAT}|to (?:take|start|be on|go on|try|do)|(?:him|her) on|pills|surgery|more)`,
    String.raw`\b(?:i|we)(?:'ll| will|'m (?:\w+ )?(?:going to|gonna)| think i'll) (?:have to )?(?:pass|skip|decline|say no|hold off|go without|live with|take (?:my|our) chances)\b`,
    String.raw`\b(?:i|we)(?:'d| would) (?:\w+ )?(?:rather|prefer) (?:not|to (?:wait|avoid|skip)|wait|tough|live|skip)`,
    String.raw`\b(?:don't (?:send|bother)|no,? thank(?:s| you)(?! so| very| for)|thanks,? but|not for me|no way|not a chance|not happening|let's not|count me out|absolutely not|hard pass|decided against (?:it|that)|^(?:then )?forget it|over my dead body|not (?:that|those)(?: one)? either|(?:a|a \w+|answer(?:'s| is)|still) no(?=[,.]|$| from| for))`,
  ].join('|'),
  'i',
);
const BARE_NO =
  /^(?:(?:oh|mm|yeah|honestly),? )?(?:(?:no|nope|nah)(?=[,.]|$)(?!\W+(?:that's|that|sounds|it's|i can|i'll|i will|i agree|i understand)\b)|not (?:right now|now|today|yet|ready)|(?:nah,? )?no (?:more )?(?:pills|needles|shots|drugs|medic\w+))|, no(?:[.,]|$)/i;
const CONCEDES =
  /^your (?:call|choice|decision)\W*$|\b(?:(?:it's|that's|it is) your (?:call|choice|decision|body|right)|(?:if|when|should) you (?:ever )?(?:change your mind|reconsider)|(?:won't|can't|not (?:going to|gonna)) (?:push|force|twist|make you)|offer (?:still )?stands|i respect (?:that|your)|then i won't|you(?:'re|'ve| are| have)? (?:declin|refus)\w+|(?:as|it|marked?) (?:declined|refused)|(?:cancel|delet|void|pull|tear up|withdraw)\w* (?:the|that) (?:order|prescription|script|referral)|against my advice)/i;
const AGREES =
  /\b(?:i'll (?:try|take|do|give|start)|i'd do|i can (?:do|try|live with)|go ahead|send it|let's (?:try|do)|(?:okay|ok|all right|alright),? (?:fine|then)|convinced me|you win)\b/i;
/** The clinician takes an offer back. */
const WITHDRAWS =
  /\b(?:(?:won't|not (?:going to |gonna )?)\s?(?:send|prescrib|order|start|writ|giv)\w* (?:it|that|them)|(?:i'll|we'll|i've|i'm|let's) (?:just )?(?:cancel|delet|scrap|shelv|skip|hold off on)\w* (?:it|that))(?: in| then| today| for now)?(?:[,.]|$)/i;
export const PUTS_OFF =
  /\b(?:rather|prefer|pass|skip|later|think about|hold off|(?:like|want) to wait)\b/i;
const RELUCTANT = /\b(?:rather|prefer|first|keep your|afford|hate|scare\w*)\b/i;
const ASKS_A_FACT =
  /\bany (?:\w+ )?questions(?: for me)?\W*$|\b(?:else|questions|mind|still|any\w*|allerg\w+|ever|before|problem|(?:do|did|does|have|has|had|is|are|was) (?:you|it|that|s?he)(?! (?:want|like|willing|okay|ok|open|up for|ready|interested|sound)))\b.*\?$/i;

const OFFERS_ANOTHER =
  /\b(?:want|need|like) (?:an?|some) (?!prescription|script|try|go\b|trial|referral).*\?$/i;

const REACH = 16;

function agrees(text: string): boolean {
  return AGREES.test(text) && !REFUSES.test(text);
}

/** The treatment goes ahead after all. "I'll take the one for my heart" picks another. */
function relents({ text, distance, byClinician, strayed }: Remark): boolean {
  if (byClinician) {
    return (
      !strayed &&
      /^(?:(?:good|great|okay|all right|then)\W+)*i(?:'ll|'m) (?:send|call)(?:ing)? (?:it|that)\b(?!.*\b(?:anyway|if|case|back|when)\b)/i.test(
        text,
      )
    );
  }
  const picksAnother =
    /\b(?:take|do|try|with) (?:the (?:one|other|rest)|my|some|more)\b|\b(?:instead|first)\b/i;
  return agrees(text) && (distance === 0 || !picksAnother.test(text));
}

export function isUndone(
  { index }: Remark,
  subject: Subject,
  lines: Line[],
): boolean {
  return remarksIn(lines).some(
    (it) =>
      it.index >= index &&
      it.index <= index + REACH &&
      it.about.some((said) => isSameSubject(said, subject)) &&
      relents(it),
  );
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
  if (distance > 0 && OFFERS_ANOTHER.test(before?.text ?? '')) return false;
  // Without stops, there is no telling what a bare "no" answers.
  const answersOffer =
    before?.byClinician && before.distance <= 1 && /[.?!]$/.test(before.text);
  const isRuledOut =
    distance === 0 && /^(?:nah,? )?no $/i.test(text.slice(0, about[0]?.start));
  if (
    !asked &&
    ((REFUSES.test(text) &&
      (distance === 0 || !OF_SOMETHING_ELSE.test(text))) ||
      (answersOffer && (isRuledOut || BARE_NO.test(text))))
  )
    return true;
  // However it was put, the clinician's giving way shows that it was a no.
  const turnEnd = after.findIndex((it) => !it.byClinician);
  const reply = after.slice(0, turnEnd < 0 ? undefined : turnEnd);
  const isReluctant = NEGATIVE.test(text) || RELUCTANT.test(text);
  const givesWay = (it: Remark) =>
    CONCEDES.test(it.text) ||
    (isReluctant &&
      (WITHDRAWS.test(it.text) ||
        (it.distance === 0 &&
          /\bno \S+,? (?:for now|then)\W*$/i.test(it.text))));
  return !asked && !accepts(text) && reply.some(givesWay);
}

/** Each place where the patient, or whoever speaks for them, turns something down. */
export const refusalsIn = remembered((lines: Line[]) =>
  remarksIn(lines).filter((remark, at, all) =>
    isRefusal(remark, all[at - 1], all.slice(at + 1, at + 5)),
  ),
);
