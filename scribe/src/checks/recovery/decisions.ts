import { contextAt, isQuestion } from '../context';
import { findSides } from '../sides';
import { lineTerms, only } from '../talk/passage';
import { findQuantities } from '../talk/quantities';
import { isOnlyPossible } from '../talk/spokenDrugs';
import { CONDITIONS, findTerms, type TermMention } from '../terms';
import { capitalised } from '../words';
import {
  citing,
  namesTerm,
  recovered,
  type Heard,
  type Recovered,
  type Recovery,
} from './recovered';

const PRESSURE =
  /(?<![\d/])(?:[89]\d|[12]\d\d)\/(?:[4-9]\d|1[0-4]\d)(?![\d/]| ?m)/;
const VALUE =
  /^(?:'s)?(?: (?:is|was|of|today|here|level|came back|at|now))* (\d{1,3}(?:\.\d+)?%?(?: (?:pounds|kg))?)(?![\d/]|\.\d| (?:times|days?|weeks?|months?|years?|mg|hours?|\d))/i;
const A_TARGET =
  /\b(?:if|goal|target|under|below|above|over|want|should|home|last (?:time|visit|year)|than)\b/i;
const ORDERS =
  /\b(?:order(?:ing)?|(?:i|we)(?:'ll| will)? (?:want|need)|(?:let's|(?:we|i)'ll|gonna|going to|wanna|(?:want|like) to) (?:get|check|do|run|send|repeat|recheck)|^recheck|^repeat)(?: (?:an?|the|some|another|your|repeat|new|\w+ and an?))* $/i;
const REFERS =
  /\b(?:refer(?:ral|ring)?|send(?:ing)?)(?: (?:you|him|her|in|over))* (?:to|for) (?:an? |the |some )?$/i;
const DIAGNOSES =
  /(?:^(?:(?:yep|yeah|okay|so|well|(?:very|so) common), )*|\b(?:this is|that's|that is|it's|it is|these are|you have|you(?:'ve)? got|s?he(?: has|'s got)|diagnosis is|confirm(?:s|ed)|positive for|criteria for|came back as) )(?:(?:an?|just|classic|called) )*$/i;
const QUALIFIERS =
  /(?:\b(?:acute|chronic|viral|bacterial|mild|left|right|type \d) )+$/i;
const STATUS =
  /^(?:'s| is| isn't| looks| seems)(?: \w+){0,2} (?:(?:un|under)?(?:controlled|treated)|stable|better|worse|flaring|at goal|under control)\b/i;
const NEXT_VISIT =
  /\b(?:see (?:you|me|him|her)(?: back| again)?|follow[- ]up(?: with me)?|(?:come|^) ?back) (?:in (?:about )?((?:an?|\d+(?:(?:-| to | or )\d+)?|a (?:few|couple of)) (?:day|week|month|year)s?(?: or \d)?)|(next (?:week|month|year)))/i;

function isWritten({ claims }: Heard, value: string): boolean {
  return claims.some(({ text }) => text.includes(value.replace(/[% ].*/, '')));
}

function fromTerm(
  heard: Heard,
  { term, start, end }: TermMention,
): Recovered[] {
  const { text, index, claims } = heard;
  const lead = text.slice(0, start);
  const said = text.slice(start, end).replace(/'s$/, '');
  const value = VALUE.exec(text.slice(end))?.[1];
  if (value && ['vital', 'test'].includes(term.group) && !A_TARGET.test(lead)) {
    if (isWritten(heard, value)) return [];
    const [kind, name] =
      term.group === 'vital'
        ? (['exam', term.name] as const)
        : (['result', said] as const);
    return [
      recovered(
        kind,
        `${name} ${value}.`,
        only(index),
        !citing(claims, index).some((claim) => namesTerm(claim, term)),
      ),
    ];
  }
  if (contextAt(text, start, end).negated || isOnlyPossible(text, start))
    return [];
  const isNew = (...kinds: string[]) =>
    !claims.some(
      (claim) =>
        (kinds.includes(claim.kind) || claim.last === index) &&
        namesTerm(claim, term),
    );
  if (term.group === 'test' && ORDERS.test(lead) && isNew('plan')) {
    return [
      recovered(
        'plan',
        `Order ${said}.`,
        only(index),
        term.name !== 'blood work' && isNew('plan', 'result'),
      ),
    ];
  }
  if (term.group === 'service' && REFERS.test(lead) && isNew('plan')) {
    return [recovered('plan', `Refer to ${said}.`, only(index))];
  }
  const qualifiers = QUALIFIERS.exec(lead)?.[0] ?? '';
  const [opening, rest] = [
    lead.slice(0, lead.length - qualifiers.length),
    text.slice(start + said.length),
  ];
  const isNamed =
    DIAGNOSES.test(opening) &&
    !/^\w\w$|(?:ing|ed)$/.test(said) &&
    /^(?:[.,](?! (?:no\b|maybe|or\b|though|probably|right))| (?:throat|(?:on|in|of) (?:the|your|both) ))/.test(
      rest,
    );
  const isAssessed =
    /\b(?:the|your|his|her) $/i.test(opening) && STATUS.test(rest);
  if (
    !CONDITIONS.includes(term.group) ||
    !(isNamed || isAssessed) ||
    contextAt(text, start, end).uncertain
  )
    return [];
  const [side] = /^ (?:on|in|of) /.test(rest)
    ? findSides(rest.split(',')[0] ?? '')
    : [];
  const problem = capitalised(
    `${side ? `${side.side} ` : ''}${qualifiers}${said}${/^ throat/.exec(rest)?.[0] ?? ''}`,
  );
  const isFiled = claims.some(
    (claim) => claim.kind !== 'plan' && claim.problem && namesTerm(claim, term),
  );
  return !isFiled && (isAssessed || isNew('history', 'family', 'reasoning'))
    ? [{ ...recovered('diagnosis', '', only(index)), problem }]
    : [];
}

/** Values, orders, referrals, diagnoses and the next visit, as the clinician gave them. */
export const recoverDecisions: Recovery = (heard) => {
  const { lines, index, text, claims, byClinician } = heard;
  const line = lines[index];
  if (!line || !byClinician || isQuestion(text)) return [];
  const found = lineTerms(line).flatMap((mention) => fromTerm(heard, mention));
  const pressure = PRESSURE.exec(text);
  if (
    pressure &&
    !isWritten(heard, pressure[0]) &&
    !A_TARGET.test(text.slice(0, pressure.index))
  ) {
    const isFirst = !claims.some(
      (claim) => claim.kind === 'exam' && PRESSURE.test(claim.text),
    );
    found.push(
      recovered('exam', `Blood pressure ${pressure[0]}.`, only(index), isFirst),
    );
  }
  const visit = NEXT_VISIT.exec(text);
  const when =
    visit?.[2] ?? `in ${visit?.[1]?.replace(/^an? (?!few|couple)/, '1 ')}`;
  if (
    visit &&
    !/\bif\b/i.test(text) &&
    !claims.some(
      (claim) =>
        claim.kind === 'plan' &&
        claim.last >= index &&
        /follow|return|recheck/i.test(claim.text),
    )
  ) {
    found.push(recovered('plan', `Follow up ${when}.`, only(index)));
  }
  return found;
};

const PRECAUTION =
  /\b(call|come back|let (?:me|us) know|go to the (?:er|emergency \w+))(?: (?:me|us|the office|in|right away))* if (?:you(?:'re| are)? )?(.+?)(?=[.?]|$|,? (?:okay|all ?right|so|(?:and )?(?:then )?(?:i|we)|for (?:the|your))\b)/i;

export const recoverPrecaution: Recovery = ({
  text,
  index,
  claims,
  byClinician,
}) => {
  const [, how = '', when = ''] = (byClinician && PRECAUTION.exec(text)) || [];
  const isCharted = claims.some(
    (claim) =>
      claim.kind === 'plan' &&
      Math.abs(claim.last - index) <= 2 &&
      /\b(?:if|call|return|seek|report)/i.test(claim.text),
  );
  if (
    isCharted ||
    /^(?:that|this|it) (?:is|hurts)/.test(when) ||
    findTerms(when).length + findQuantities(when).length === 0
  )
    return [];
  const verb = /^come/i.test(how)
    ? 'Return'
    : /^go/i.test(how)
      ? 'Seek emergency care'
      : 'Call';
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
