import { contextAt } from '../context';
import { isRelative, relativeName } from '../rules/owner';
import { asCharted } from '../talk/ownWords';
import { lineTerms, lineWords, only, textIn } from '../talk/passage';
import { answerTo, isNo, NEGATIVE, stanceAt, stancesOn } from '../talk/stance';
import { whose } from '../talk/whose';
import {
  CONDITIONS,
  isSupported,
  SYMPTOMS,
  termsIn,
  termsOfGroup,
  type Term,
  type TermMention,
} from '../terms';
import { stemsOf } from '../words';
import {
  citing,
  namesTerm,
  recovered,
  type Heard,
  type Recovered,
  type Recovery,
} from './recovered';

/** Too vague to chart without the words around them. */
const VAGUE =
  /^(?:pain|injury|fall|appetite|malaise|infection|tear|strain|sputum|discharge|swelling|bleeding|cramping|urgency)$/;
const HAS_IT =
  /\b(?:i(?:'ve| have| also have| do have| had)?(?: got| been diagnosed with)?|i'm|i am|my|just the|diagnosed with)(?: (?:an?|some|bad|\d+ weeks|type \d))* $/i;
const CUE_SPREAD = 7;
const LONGEST_PLAIN_QUESTION = 16;
const COMPLAINS =
  /^(?:(?:oh|and|also|well),? )*i(?:'ve| have)? (?:get|have|had|keep (?:getting|having)|been (?:getting|having)) (?:(?:the|this|these|an?|some|bad) )*$/i;
const FIGURE_OF_SPEECH =
  /\b(?:i read|(?:i|just) about|nearly|could(?:'ve| have))\b/i;

function isCovered({ claims, index }: Heard, term: Term): boolean {
  const nearby = citing(claims, index).map(({ text }) => text);
  return (
    claims.some((claim) => namesTerm(claim, term)) ||
    isSupported(term, new Set(stemsOf(nearby.join(' '))))
  );
}

/** Each half of a question that was plainly answered. */
function answeredSymptom(
  { lines, index, text }: Heard,
  mention: TermMention,
): Recovered[] {
  const reply = answerTo(lines, index);
  // "Numbness in the legs" cannot be charted as "numbness".
  const standsAlone =
    /(?:^|,|\b(?:any|or|and|no)) ?$/i.test(text.slice(0, mention.start)) &&
    /^(?:[,?]| or\b| at all|$)/i.test(text.slice(mention.end)) &&
    !/\b(?:in|with|when|after|from|on)\b/i.test(text.slice(mention.end));
  if (!reply || !standsAlone) return [];
  const span = { first: index, last: reply.last };
  const [stance, another] = stancesOn(mention.term, lines, span);
  if (another) return [];
  if (
    stance === 'absent' &&
    isNo(textIn(lines, reply)) &&
    text.split(' ').length <= LONGEST_PLAIN_QUESTION
  )
    return [recovered('negative', `Denies ${mention.term.name}.`, span)];
  return stance === 'present'
    ? [recovered('story', `Reports ${mention.term.name}.`, span)]
    : [];
}

function toldCondition(
  { lines, index, text }: Heard,
  mention: TermMention,
): Recovered[] {
  const { term, start, end } = mention;
  const { negated, uncertain, conditional, asked } = contextAt(
    text,
    start,
    end,
  );
  const isHearsay =
    /\b(?:internet|google|web ?md|online|read|afraid|scared|could get|feel like|giv\w+ me)\b/i.test(
      text.slice(0, start),
    );
  if (negated || uncertain || conditional || asked || isHearsay) return [];
  const name = text
    .slice(start, end)
    .replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase());
  const owner = whose(lines, index, start, end);
  if (owner) {
    return isRelative(owner)
      ? [recovered('family', `${relativeName(owner)}: ${name}.`, only(index))]
      : [];
  }
  const lead = HAS_IT.exec(text.slice(0, start))?.[0];
  if (lead && name === 'pregnant') {
    return [
      recovered(
        'history',
        `Currently ${/\d+ weeks /.exec(lead)?.[0] ?? ''}pregnant.`,
        only(index),
      ),
    ];
  }
  const noun = /ic$|ed$|ese$|oid$/.test(name) ? term.name : name;
  return lead && term.group === 'chronic condition'
    ? [recovered('history', `History of ${noun}.`, only(index))]
    : [];
}

/** Symptoms and conditions that were spoken of and that no finding holds. */
export const recoverComplaints: Recovery = (heard) => {
  const { lines, index, text, byClinician } = heard;
  const line = lines[index];
  return (line ? lineTerms(line) : []).flatMap((mention) => {
    const { term } = mention;
    const isCondition = CONDITIONS.includes(term.group);
    if (!isCondition && !SYMPTOMS.includes(term.group)) return [];
    if (VAGUE.test(term.name) || isCovered(heard, term)) return [];
    if (isCondition) return byClinician ? [] : toldCondition(heard, mention);
    if (byClinician)
      return text.endsWith('?') ? answeredSymptom(heard, mention) : [];
    const isPresent =
      stanceAt(term, lines, { ...mention, index, named: true }).join() ===
      'present';
    const words =
      isPresent &&
      !whose(lines, index, mention.start, mention.end) &&
      asCharted(text, false);
    // A line that the writer passed over whole is charted as it was said.
    const isSkipped =
      citing(heard.claims, index).length === 0 &&
      COMPLAINS.test(text.slice(0, mention.start));
    return words ? recovered('story', words, only(index), isSkipped) : [];
  });
};

const ORGAN_TROUBLE =
  /\b(?:stage \d|failing|failure|dialysis|transplant|shot\b|\d+%|weak|bad|scarr|damage)/i;

/** "The kidney doctor says stage 4": a failing organ, told in no set words. */
export const recoverOrganTrouble: Recovery = (heard) => {
  const { lines, index, text, claims, byClinician } = heard;
  const [organ] = byClinician
    ? []
    : termsIn(text, 'site').filter(({ term }) =>
        /^(?:kidney|liver)$/.test(term.name),
      );
  if (
    !organ ||
    (lines[index]?.role === 'patient' && /^s?he\b/i.test(text)) ||
    whose(lines, index, organ.start, organ.end)
  )
    return [];
  const name = new RegExp(
    organ.term.name === 'kidney' ? 'kidney|renal|CKD' : 'liver|hepat|cirrho',
    'i',
  );
  if (claims.some((claim) => name.test(`${claim.problem} ${claim.text}`)))
    return [];
  const last =
    ORGAN_TROUBLE.test(text) || lines[index + 1]?.role !== lines[index]?.role
      ? index
      : index + 1;
  const words = textIn(lines, { first: index, last }).replace('\n', ' ');
  const quoted = ORGAN_TROUBLE.test(words) && asCharted(words, false);
  return quoted ? [recovered('history', quoted, { first: index, last })] : [];
};

/** A red flag is charted in the patient's words, even if nobody took it up. */
export const recoverRedFlags: Recovery = (heard) => {
  const { lines, index, text, byClinician } = heard;
  const line = lines[index];
  if (byClinician || !line) return [];
  const subject =
    line.role === 'other'
      ? /\b(?:s?he|his|her)\b/i
      : /\b(?:i|my|me|myself)\b|^(?:\w+ ){1,3}(?:stuck|sticks?)\b/i;
  if (!subject.test(text) || FIGURE_OF_SPEECH.test(text)) return [];
  const words = lineWords(line);
  const flag = termsOfGroup('red flag').find((term) =>
    term.cues.some((cue) => {
      const places = cue.map((stem) =>
        words.findIndex((word) => word.stem === stem),
      );
      const [first, last] = [
        words[Math.min(...places)],
        words[Math.max(...places)],
      ];
      if (
        !first ||
        !last ||
        Math.max(...places) - Math.min(...places) > CUE_SPREAD
      )
        return false;
      const { negated, conditional, asked } = contextAt(
        text,
        last.start,
        last.end,
      );
      // "Can't feel" and "without trying" are the complaint, not its denial.
      const isLack =
        cue.includes('without') ||
        /\bcan(?:'t|not) (?:really )?$/i.test(text.slice(0, first.start));
      const isDenied =
        !isLack &&
        (negated ||
          NEGATIVE.test(text.slice(first.start, last.end)) ||
          stancesOn(term, lines, {
            first: Math.max(0, index - 2),
            last: index,
          }).has('absent'));
      const isOwn = !whose(lines, index, first.start, last.end);
      return (
        !isDenied && !conditional && !asked && isOwn && !isCovered(heard, term)
      );
    }),
  );
  if (!flag) return [];
  const quoted = asCharted(text, false);
  return [
    recovered(
      'story',
      quoted ?? `Reports ${flag.name}.`,
      only(index),
      quoted !== undefined,
    ),
  ];
};
