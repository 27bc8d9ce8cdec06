import type { Finding, Line } from '../../findings/finding';
import { namesProblem } from '../../findings/format';
import { contextAt } from '../context';
import { answerText, isNo } from '../talk/answers';
import { isOfPrevention, namings } from '../talk/namings';
import {
  around,
  FAR,
  isClinician,
  linesIn,
  runningOn,
  textIn,
} from '../talk/passage';
import type { Occurrence } from '../talk/stance';
import { unsaidParts } from '../talk/unsaid';
import { whose } from '../talk/whose';
import { CONDITIONS, termsIn } from '../terms';
import { GUESSED, type Check, type Fault } from './fault';

type Holding = 'certain' | 'uncertain' | 'unfounded';

/** The writer may cite the lines that lead up to a name. */
const SOON = 12;
/** Talk runs on without stops, so only this many words before a name count. */
const LEAD_WORDS = 11;
const TAKEN_AS_KNOWN =
  /\b(?:your|for the|plan for this|brings (?:me|us) to the|how(?:'s| is) the|regarding|problem (?:\w+ ){0,2}(?:of|the|is)|(?:your|next) (?:\w+ )?problem, the)(?: \w+){0,2} $|\b(?:for|touch|treat|cover|help|clear) (?:this|these) (?:(?!(?:is|are|was|to|not|possible|probable|likely|suspected|presumed) )\w+ )?$/i;
const PREVENTED =
  /\b(?:screen\w*|vaccine|shot|risk|prevent\w*|chance) (?:\w+ ){0,2}$|\b(?:once|until|before) you(?:'re| are| get| become) $/i;
const IS_NOT =
  /^(?:(?:so|but|no),? )?(?:this|it|that)(?: isn't| is not|'s not) (?:an? )?$/i;
/** The name after these is what someone else made of it. */
const REPORTED =
  /\b(?:they|their|(?:the|that|your) (?:\w+ )?(?:note|referral|paperwork|sheet|slip|nurse|doctor|clinic|hospital|ER|line|service|dentist|school)|urgent care|triage)\b[^.?]{0,30}\b(?:sa(?:ys?|id)|call(?:ed|ing)|th(?:ought|inks?)|wrote|told you|diagnosed|treated you for|sent you \w+ (?:for|with)|put down|label+ed)\b[^.?]{0,25}$/i;
const DISAGREES =
  /\bI (?:disagree|don't agree)[,.]|\bthat diagnosis (?:is|was) (?:wrong|ruled out|off the table)\b/i;
/** A diagnosis may be ruled out this many lines after it was named. */
const SECOND_LOOK = 40;
const AS_AN_EXAMPLE = /^,? for (?:instance|example)\b/i;
const ASSERTS =
  /\b(?:is|are|'s|have|has|got|shows?|confirms?|with) (?:an? )?(?:\w+ ){0,2}$/i;
/** A disease that is not asserted, in a sentence with these, is only a candidate. */
const STILL_OPEN =
  /\b(?:(?:on|of|down|up) (?:the|my) (?:list|table|radar|mind)|candidates?|contenders?|front.?runner|in the (?:running|mix)|to (?:say|be sure|know|confirm|prove|tell)|(?:can't|cannot|won't) (?:say|tell|know|call)|too (?:early|soon)|not (?:\w+ )?(?:proven|confirmed)|one (?:thought|idea|option))\b/i;
const LEANS =
  /likel|probab|th[io][nu]|suspect|suspici|consistent|like\b|believ|bet|most|classic|typical|guess|hunch|fit|seem|appear|lean|money|point|suggest|presum|work|top|first|lead|sure|expect|feel|keeping|concern|worr/i;
const ONLY_POSSIBLE =
  /\b(?:could|can|might|may(?:be)?|perhaps|possib\w+|or|versus|rul\w+|whether|if|for)\b/i;
const CONTROLLED =
  /\b(?:(?:well[- ])?controlled|under (?:good )?control|at (?:goal|target))\b/gi;
const UNCONTROLLED =
  /(?<!(?:\b(?:was|were|been|not|longer)|n't) (?:\w+ )?)\b(?:out of control|uncontrolled)\b/i;
const ONLY_RAISED =
  /\b(?:you mentioned(?! (?:that )?you)|worried|afraid|scared|concern\w*|wonder\w*|internet|google\w*|read|could be|might (?:be|have)|is it|think it(?:'s| is))\b[^,]*$/i;

function holding(at: Occurrence, lines: Line[]): Holding {
  const { text, offset } = runningOn(lines, at.index);
  const lead = text
    .slice(0, at.start + offset)
    .split(' ')
    .slice(-LEAD_WORDS)
    .join(' ');
  const [name, rest] = [
    text.slice(at.start + offset, at.end + offset),
    text.slice(at.end + offset),
  ];
  const { negated, uncertain, conditional, other, asked } = contextAt(
    lead + name + rest,
    lead.length,
    lead.length + name.length,
  );
  const isKnown =
    TAKEN_AS_KNOWN.test(lead) ||
    /^(?: \w+)? (?:standpoint|perspective)\b/.test(rest);
  if (isKnown && !other) return 'certain';

  const isOfAnother =
    (other && whose(lines, at.index, at.start, at.end)) ||
    (asked && /\b(?:who|whose|anyone|anybody)\b/i.test(lead));
  const isDenied =
    negated ||
    (asked &&
      /\b(?:any|ever)\b/i.test(lead) &&
      isNo(answerText(lines, at.index)));
  const isHypothetical =
    (conditional && !uncertain) ||
    PREVENTED.test(lead) ||
    AS_AN_EXAMPLE.test(rest) ||
    /^ (?:screen|vaccine|shot|test|coverage|prophyla)(?![^,.]{0,20} positive)/i.test(
      rest,
    );
  if (isOfAnother || isDenied || isHypothetical) return 'unfounded';
  // In "I think the asthma is better", only the "better" is hedged.
  const isSubject =
    /\b(?:his|her|the)(?: \w+){0,2} $/i.test(lead) &&
    /^(?:'s| is| has)/.test(rest);
  if (isSubject) return 'certain';
  const [sentence = ''] = rest.split(/[.?!](?: |$)/);
  const isOpen = !ASSERTS.test(lead) && STILL_OPEN.test(`${lead} ${sentence}`);
  return uncertain || isOpen ? 'uncertain' : 'certain';
}

/** The clinician never names the disease, nor takes it up from the patient. */
function unspokenFault(
  name: string,
  finding: Finding,
  lines: Line[],
): Fault | undefined {
  const isAgreed = namings(name, lines, around(finding, 3, 0)).length > 0;
  const isParaphrase = unsaidParts(name, finding, lines).length === 0;
  if (isAgreed || isParaphrase || termsIn(name, ...CONDITIONS).length === 0)
    return undefined;
  return {
    doubt: 'The clinician was not heard to name this.',
    mend: finding.confidence < GUESSED ? [] : undefined,
  };
}

/** A diagnosis keeps the clinician's certainty, and one that was ruled out goes. */
export const checkCertainty: Check = (finding, lines) => {
  const { kind, problem } = finding;
  if (!namesProblem(kind) || !problem || isOfPrevention(problem))
    return undefined;
  const cited = namings(problem, lines, finding);
  const places =
    cited.length > 0
      ? cited
      : namings(problem, lines, around(finding, FAR, SOON));
  const spoken = places.filter(({ index }) => isClinician(lines, index));
  if (spoken.length === 0) return unspokenFault(problem, finding, lines);
  const held = new Set(spoken.map((at) => holding(at, lines)));
  if (held.has('certain') || (held.has('uncertain') && kind === 'suspected'))
    return undefined;
  if (held.has('uncertain')) {
    return {
      doubt: 'The clinician was not certain of this.',
      mend: [{ ...finding, kind: 'suspected' }],
    };
  }
  const doubt = `${problem} was heard as denied, hypothetical or someone else's.`;
  const isPlain = spoken.every(
    ({ named, index }) => named && /[.?]$/.test(lines[index]?.text ?? ''),
  );
  return { doubt, mend: isPlain ? [] : undefined };
};

/** "Shingles keeps to one side. This isn't shingles", or another's diagnosis that is overruled. */
export const checkRuledOut: Check = (finding, lines) => {
  const { kind, problem, last } = finding;
  if (!namesProblem(kind) || !problem) return undefined;
  const textAt = (index: number) => lines[index]?.text ?? '';
  const after = { first: last + 1, last: last + SECOND_LOOK };
  const later = namings(problem, lines, after).filter(
    ({ index, named }) => named && isClinician(lines, index),
  );
  const doubt = `${problem} was then heard to be ruled out.`;
  const cited = namings(problem, lines, finding);
  const isReported =
    cited.length > 0 &&
    cited.every(({ index, start }) =>
      REPORTED.test(textAt(index).slice(0, start)),
    );
  const isOverruled =
    isReported &&
    later.every((at) => holding(at, lines) !== 'certain') &&
    (later.some(
      ({ index, start, end }) => contextAt(textAt(index), start, end).negated,
    ) ||
      linesIn(lines, after).some(
        ([at, { text }]) => DISAGREES.test(text) && isClinician(lines, at),
      ));
  if (isOverruled) return { doubt, mend: [] };
  const isRuledOut = later.some(
    ({ index, start, end }) =>
      IS_NOT.test(textAt(index).slice(0, start)) &&
      /^(?:[,.]| after all| at all)/.test(textAt(index).slice(end)),
  );
  return isRuledOut ? { doubt } : undefined;
};

/** A problem is not "controlled" when all that was said of its control is that it lacks it. */
export const checkControl: Check = (finding, lines) => {
  const [written] = finding.text.matchAll(CONTROLLED);
  if (finding.kind !== 'diagnosis' || written?.index !== 0) return undefined;
  const talk = textIn(lines, finding);
  const said = [...talk.matchAll(CONTROLLED)];
  const isLacking = said.every(({ index }) =>
    /(?:\bnot|n't|\bpoorly)(?: \w+)? $/.test(
      talk.slice(Math.max(0, index - 20), index),
    ),
  );
  if (!isLacking || (said.length === 0 && !UNCONTROLLED.test(talk)))
    return undefined;
  return {
    doubt: 'It was heard to be not controlled.',
    mend: [{ ...finding, text: 'Not controlled.' }],
  };
};

/** One of several possibilities is not "likely" unless the clinician leaned to it. */
export const checkLeaning: Check = (finding, lines) => {
  const text = finding.text.replace(/^(?:Likely|Probable) /, 'Possible ');
  if (finding.kind !== 'suspected' || text === finding.text) return undefined;
  return LEANS.test(textIn(lines, around(finding, 1, 1))) ||
    !ONLY_POSSIBLE.test(textIn(lines, finding))
    ? undefined
    : { doubt: 'It was not called likely.', mend: [{ ...finding, text }] };
};

/** A disease that was only feared or asked about is no part of the history. */
export const checkHistory: Check = (finding, lines) => {
  const name = /^History of (.+)\.$/.exec(finding.text)?.[1];
  const places = name ? namings(name, lines, finding) : [];
  const isRaised = ({ index, start }: Occurrence) =>
    ONLY_RAISED.test(
      lines[index]?.text.slice(Math.max(0, start - 30), start) ?? '',
    );
  if (places.length === 0 || !places.every(isRaised)) return undefined;
  return {
    doubt: `The patient was not heard to have ${name}.`,
    mend: finding.confidence < GUESSED ? [] : undefined,
  };
};
