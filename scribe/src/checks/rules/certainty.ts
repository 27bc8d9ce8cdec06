import type { Finding, Line } from '../../findings/finding';
import { namesProblem } from '../../findings/format';
import { contextAt } from '../context';
import { answerText, isNo } from '../talk/answers';
import { namings } from '../talk/namings';
import {
  around,
  isClinician,
  runningOn,
  textIn,
  turnOf,
} from '../talk/passage';
import type { Occurrence } from '../talk/stance';
import { unsaidParts } from '../talk/unsaid';
import { whose } from '../talk/whose';
import { CONDITIONS, termsIn } from '../terms';
import { GUESSED, type Check, type Fault } from './fault';

type Holding = 'certain' | 'uncertain' | 'unfounded';

const FAR = 400;
/** Talk runs on without stops, so only this many words before a name count. */
const LEAD_WORDS = 11;
const TAKEN_AS_KNOWN =
  /\b(?:your|for the|plan for this|brings (?:me|us) to the|how(?:'s| is) the|regarding|problem (?:\w+ ){0,2}(?:of|the|is))(?: \w+){0,2} $/i;
const PREVENTED =
  /\b(?:screen\w*|vaccine|shot|risk|prevent\w*|chance) (?:\w+ ){0,2}$/i;
const CLAIMS_NO_DISEASE = / (?:screening|prevention|vaccination)$/i;
const IS_NOT =
  /^(?:(?:so|but|no),? )?(?:this|it|that)(?: isn't| is not|'s not) (?:an? )?$/i;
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
  if (TAKEN_AS_KNOWN.test(lead) && !other) return 'certain';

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
    /^ (?:screen|vaccine|shot|test)/i.test(rest);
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
  if (!namesProblem(kind) || !problem || CLAIMS_NO_DISEASE.test(problem))
    return undefined;
  const cited = namings(problem, lines, finding);
  const places =
    cited.length > 0 ? cited : namings(problem, lines, around(finding, FAR, 3));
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

/** "Shingles keeps to one side. This isn't shingles." */
export const checkRuledOut: Check = (finding, lines) => {
  const { kind, problem, last } = finding;
  if (!namesProblem(kind) || !problem) return undefined;
  const isRuledOut = namings(problem, lines, {
    first: last + 1,
    last: turnOf(lines, last).last,
  }).some(({ index, start, end, named }) => {
    const { text = '' } = lines[index] ?? {};
    return (
      named &&
      isClinician(lines, index) &&
      IS_NOT.test(text.slice(0, start)) &&
      /^[,.]/.test(text.slice(end))
    );
  });
  return isRuledOut
    ? { doubt: `${problem} was then heard to be ruled out.` }
    : undefined;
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
