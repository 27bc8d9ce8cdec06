import type { FactKind } from '@chartwren/core';
import { isFiled } from '../../findings/format';
import { only, runningOn } from '../talk/passage';
import { findQuantities } from '../talk/quantities';
import { findTerms, termsIn } from '../terms';
import {
  clinicianStates,
  eachStatedTerm,
  namesTerm,
  recovered,
  type Recovery,
} from './recovered';

const ORDERS =
  /\b(?:order(?:ing)?|(?:i|we)(?:'ll| will)? (?:want|need)|(?:let's|(?:we|i)'ll|gonna|going to|wanna|(?:want|like) to) (?:get|check|do|run|send|repeat|recheck)|^recheck|^repeat)(?: (?:an?|the|some|another|your|repeat|new|\w+ and an?))* $/i;
const REFERS =
  /\b(?:refer(?:ral|ring)?|send(?:ing)?|get you)(?: (?:you|him|her|in|over|back))* (?:to|for|into) (?:an? |the |some )?$/i;
const SUPPORTS = ['splint', 'cast', 'brace', 'sling', 'crutches'];
const FITS =
  /\b(?:(?:i|we)(?:'ll| will)|let's|recommend|gonna|going to|wanna|(?:want|like) to)(?: \w+){0,3} (?:(?:get|give) (?:you|him|her)|(?:put|place|fit) (?:you|him|her|it|that) (?:in|into|with|for|on))(?: (?:an?|some)(?: \S+){0,3})? $/i;
const NEXT_VISIT =
  /\b(?:see (?:you|me|him|her)(?: back| again)?|follow[- ]up(?: with me)?|(?:come|^) ?back) (?:in (?:about )?((?:an?|\d+(?:(?:-| to | or )\d+)?|a (?:few|couple of)) (?:day|week|month|year)s?(?: or \d)?)|(next (?:week|month|year)))/i;
const PRECAUTION =
  /\b(call|come back|let (?:me|us) know|go to the (?:er|emergency \w+))(?: (?:me|us|the office|in|right away))* if (?!(?:that|this|it) (?:is|hurts))(?:you(?:'re| are)? )?(.+?)(?=[.?]|$|,? (?:okay|all ?right|so|(?:and )?(?:then )?(?:i|we)|for (?:the|your))\b)/i;
const PRECAUTION_VERBS: Record<string, string> = {
  come: 'Return',
  go: 'Seek emergency care',
};

/** True when the words order whatever follows them, or a list that it goes on. */
function ordersNext(lead: string): boolean {
  const listed = termsIn(lead, 'test').at(-1);
  const goesOn =
    listed && /^,? (?:and )?(?:an? )?$/.test(lead.slice(listed.end));
  return goesOn ? ordersNext(lead.slice(0, listed.start)) : ORDERS.test(lead);
}

/** Tests, supports and referrals. */
export const recoverOrders = eachStatedTerm(
  ({ lines, text, index, claims }, { term, start, end }) => {
    const whole = runningOn(lines, index);
    const lead = whole.text.slice(0, whole.offset + start);
    const name = text.slice(start, end);
    const isIn = (kind: FactKind) =>
      claims.some(
        (claim) =>
          (claim.kind === kind || claim.last === index) &&
          namesTerm(claim, term),
      );
    if (term.group === 'test' && ordersNext(lead) && !isIn('plan')) {
      const isPlain = term.name !== 'blood work' && !isIn('result');
      return [recovered('plan', `Order ${name}.`, only(index), isPlain)];
    }
    if (SUPPORTS.includes(term.name) && FITS.test(lead) && !isIn('plan'))
      return [recovered('plan', `Advised ${name}.`, only(index))];
    const refers =
      term.group === 'service' && REFERS.test(lead) && !isIn('plan');
    return refers ? [recovered('plan', `Refer to ${name}.`, only(index))] : [];
  },
);

export const recoverNextVisit: Recovery = (heard) => {
  const { text, index, claims } = heard;
  const visit =
    clinicianStates(heard) && !/\bif\b/i.test(text) && NEXT_VISIT.exec(text);
  if (!visit) return [];
  const isCharted = claims.some(
    (claim) =>
      claim.kind === 'plan' &&
      claim.last >= index &&
      /follow|return|recheck/i.test(claim.text),
  );
  const when =
    visit[2] ?? `in ${visit[1]?.replace(/^an? (?!few|couple)/, '1 ')}`;
  return isCharted
    ? []
    : [recovered('plan', `Follow up ${when}.`, only(index))];
};

export const recoverPrecaution: Recovery = ({
  text,
  index,
  claims,
  byClinician,
}) => {
  const [, how = '', when = ''] = (byClinician && PRECAUTION.exec(text)) || [];
  if (findTerms(when).length + findQuantities(when).length === 0) return [];
  const isCharted = claims.some(
    (claim) =>
      claim.kind === 'plan' &&
      Math.abs(claim.last - index) <= 2 &&
      /\b(?:if|call|return|seek|report)/i.test(claim.text),
  );
  // Before any decision, "let me know if" belongs to the examination.
  const isPlanning = claims.some(
    ({ kind, last }) => isFiled(kind) && last <= index,
  );
  if (isCharted || (/^let/i.test(how) && !isPlanning)) return [];
  const verb =
    PRECAUTION_VERBS[how.toLowerCase().split(' ')[0] ?? ''] ?? 'Call';
  const reason = when
    .replace(
      /^(?:have|get|develop|notice|start having|experience) (?:an? )?/,
      'for ',
    )
    .replace(/^(gain|feel|start|keep)\b/, '$1ing')
    .replace(/\byour\b/g, 'the');
  const words = `${verb} ${reason.startsWith('for ') ? '' : 'if '}${reason}.`;
  return [recovered('plan', words, only(index), !/\byou\b/.test(reason))];
};
