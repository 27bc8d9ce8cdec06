import { uncapitalised } from '../../text/words';
import { contextAt, isStated } from '../context';
import { isRelative, relativeName } from '../rules/family';
import {
  answerText,
  answerTo,
  closesWithNo,
  isNo,
  isTakenBack,
  NEGATIVE,
} from '../talk/answers';
import { asCharted } from '../talk/ownWords';
import { lineTerms, only, textIn } from '../talk/passage';
import { stanceAt, stancesOn } from '../talk/stance';
import { whose } from '../talk/whose';
import {
  CONDITIONS,
  otherWords,
  SYMPTOMS,
  termsIn,
  type TermMention,
} from '../terms';
import {
  isCovered,
  isOfPatient,
  namesTerm,
  recovered,
  type Heard,
  type Recovered,
  type Recovery,
} from './recovered';

/** Too vague to chart without the words around them. */
const VAGUE =
  /^(?:pain|injury|fall|appetite|malaise|infection|tear|strain|sputum|discharge|swelling|bleeding|cramping|urgency|pregnancy)$/;
const HAS_IT =
  /\b(?:i(?:'ve| have| also have| do have| had)?(?: got| been diagnosed with)?|i'm|i am|my|his|her|s?he(?: has|'s got)|just the|diagnosed with)(?: (?:an?|some|bad|type \d))* $/i;
const ASKS_FOR_HISTORY =
  /(?:^|\byou have )any (?:\w+ )?(?:health|medical) (?:problems|conditions|issues|history)\?$/i;
const NAME_HAS_IT = / [A-Z][a-z]+(?: has|'s got) $/;
const LONGEST_PLAIN_QUESTION = 16;
const COMPLAINS =
  /^(?:(?:oh|and|also|well),? )*i(?:'ve| have)? (?:get|have|had|keep (?:getting|having)|been (?:getting|having)) (?:(?:the|this|these|an?|some|bad) )*$/i;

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
  if (!reply || !(standsAlone || mention.term.group === 'red flag')) return [];
  const span = { first: index, last: reply.last };
  const stances = stancesOn(mention.term, lines, span);
  const isEchoed = stances.delete('echoed');
  const [stance, another] = stances;
  if (another) return [];
  if (
    stance === 'absent' &&
    standsAlone &&
    (isEchoed || isNo(textIn(lines, reply))) &&
    text.split(' ').length <= LONGEST_PLAIN_QUESTION
  )
    return [recovered('negative', `Denies ${mention.term.name}.`, span)];
  return stance === 'present'
    ? [recovered('story', `Reports ${mention.term.name}.`, span, standsAlone)]
    : [];
}

/** A reply that dwells on a symptom and then denies it leaves findings that name it, and no denial. */
function deniedAtLast(
  { lines, index, text, claims }: Heard,
  { term, end }: TermMention,
): Recovered[] {
  const [, asked = ''] = /^any ([\w ]+)$/i.exec(text.slice(0, end)) ?? [];
  const reply = answerTo(lines, index);
  const isAlone = /^(?:, \w+)?\?$/.test(text.slice(end));
  if (!asked || !isAlone || !reply || !closesWithNo(answerText(lines, index)))
    return [];
  const isWritten = claims.some(
    (it) =>
      it.last >= index &&
      it.first <= reply.last &&
      namesTerm(it, term) &&
      NEGATIVE.test(it.text),
  );
  const span = { first: index, last: reply.last };
  return isWritten ? [] : [recovered('negative', `Denies ${asked}.`, span)];
}

function toldCondition(
  { lines, index, text }: Heard,
  mention: TermMention,
): Recovered[] {
  const { term, start, end } = mention;
  const held = contextAt(text, start, end);
  const isHearsay =
    /\b(?:internet|google|web ?md|online|read|afraid|scared|could get|feel like|giv\w+ me)\b/i.test(
      text.slice(0, start),
    );
  if (!isStated(held, 'past', 'other') || isHearsay) return [];
  const site = [
    ...termsIn(text, 'site'),
    ...(term.name === 'cancer' ? otherWords(text) : []),
  ].find((it) => it.end === start - 1);
  const name = uncapitalised(text.slice(site?.start ?? start, end));
  const owner = whose(lines, index, start, end);
  if (owner) {
    return isRelative(owner) && !/\byour\b/i.test(text)
      ? [recovered('family', `${relativeName(owner)}: ${name}.`, only(index))]
      : [];
  }
  const byCompanion = lines[index]?.role === 'other';
  const lead = HAS_IT.exec(text.slice(0, start))?.[0];
  // Only a companion calls the patient "he".
  if (/^(?:his|her|s?he)\b/i.test(lead ?? '') && !byCompanion) return [];
  const noun = /ic$|ed$|ese$|oid$/.test(name) ? term.name : name;
  const isReported = /^,? they (?:said|say|told me|called it)/i.test(
    text.slice(end),
  );
  const isAnswer =
    /^(?:(?:just|only|well,) )?$/i.test(text.slice(0, start)) &&
    /^(?:[.,]| and )/.test(text.slice(end)) &&
    ASKS_FOR_HISTORY.test(lines[index - 1]?.text ?? '');
  const isSure = Boolean(lead) || isReported || isAnswer;
  // The name may be the patient's, or anyone's.
  const isOfName = byCompanion && NAME_HAS_IT.test(text.slice(0, start));
  return (isSure || isOfName) && term.group === 'chronic condition'
    ? [recovered('history', `History of ${noun}.`, only(index), isSure)]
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
    const denied = byClinician ? deniedAtLast(heard, mention) : [];
    if (denied.length > 0) return denied;
    // That the patient fears or lacks it does not say that a relative has it.
    const isOfAnother =
      isCondition &&
      !byClinician &&
      whose(lines, index, mention.start, mention.end);
    const relative = isOfAnother && relativeName(isOfAnother).toLowerCase();
    const claims = relative
      ? heard.claims.filter(
          ({ kind, text }) =>
            kind === 'family' || text.toLowerCase().includes(relative),
        )
      : heard.claims;
    if (VAGUE.test(term.name) || isCovered({ claims, index }, term)) return [];
    if (isCondition) return byClinician ? [] : toldCondition(heard, mention);
    if (byClinician)
      return text.endsWith('?') ? answeredSymptom(heard, mention) : [];
    const isPresent =
      stanceAt(term, lines, { ...mention, index, named: true }).join() ===
      'present';
    const words =
      isPresent &&
      isOfPatient(heard) &&
      !isTakenBack(lines, index) &&
      !whose(lines, index, mention.start, mention.end) &&
      asCharted(text, false);
    const isPlain = COMPLAINS.test(text.slice(0, mention.start));
    return words ? recovered('story', words, only(index), isPlain) : [];
  });
};
