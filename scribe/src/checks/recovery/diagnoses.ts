import { namesProblem } from '../../findings/format';
import { usualCareOf } from '../../note/assembly/problemTable';
import { uncapitalised } from '../../text/words';
import { contextAt } from '../context';
import { findSides } from '../sides';
import { qualifiersIn } from '../talk/namings';
import { only } from '../talk/passage';
import { CONDITIONS } from '../terms';
import { eachStatedTerm, namesTerm, recovered } from './recovered';

const DIAGNOSES =
  /(?:^(?:(?:yep|yeah|okay|so|well|(?:very|so) common), )*|\b(?:this is|that's|that is|it's|it is|these are|you have|you(?:'ve)? got|s?he(?: has|'s got)|diagnosis is|confirm(?:s|ed)|positive for|criteria for|came back as|which (?:is|means)|makes (?:it|this)|call (?:it|this|that)) |, so )(?:(?:an?|just|classic|called|left|right) )*$/i;
const STATUS =
  /^(?:'s|,| is| isn't| looks| seems)(?: \w+){0,2} (?:(?:un|under)?(?:controlled|treated)|stable|good|improv\w+|better|worse|flaring|at goal|under control)\b/i;
const TREATED = /\b(?:for|about) (?:the|your) @[,.]|@ needs\b/i;
const FOUND = /\b(?:show(?:s|ed)|found|reveal(?:s|ed)) (?:an? )?@/i;
const ENDS_NAME =
  /^(?:[.,](?! (?:no\b|maybe|or\b|though|probably|right))| (?:on|in|of) (?:the|your|both) | with(?:out)? \w+\.)/;
/** "Ms." and "depressing" look like diseases to the table of terms. */
const NOT_A_NAME = /^\w\w$|(?:ing|ed)$/;
/** These are mostly said of a past reaction to a drug. */
const REACTIONS = ['anaphylaxis', 'angioedema'];

/** "That's acute sinusitis", or "your asthma is well controlled". */
export const recoverDiagnoses = eachStatedTerm(
  ({ text, index, claims }, { term, start, end }) => {
    const qualifiers = qualifiersIn(text.slice(0, start));
    // "Generalized anxiety" is a disease, where "anxiety" is a symptom.
    const isChronic =
      term.group === 'chronic condition' ||
      (qualifiers !== '' && usualCareOf(term.name) !== undefined);
    if (
      !(CONDITIONS.includes(term.group) || isChronic) ||
      contextAt(text, start, end).uncertain
    )
      return [];
    const said = text.slice(start, end).replace(/'s$/, '');
    const name = start === 0 ? uncapitalised(said) : said;
    const opening = text.slice(0, start - qualifiers.length);
    const rest = text.slice(start + name.length);
    const known = claims.filter(
      (claim) => claim.kind !== 'plan' && namesTerm(claim, term),
    );
    const isDiagnosed = claims.some(
      ({ kind, doubt }) => namesProblem(kind) && !doubt,
    );
    const isAssessed =
      /\b(?:the|your|his|her) $/i.test(opening) &&
      (STATUS.test(rest) ||
        ((isChronic || !isDiagnosed) && TREATED.test(`${opening}@${rest}`)));
    const isNamed =
      DIAGNOSES.test(opening) &&
      ENDS_NAME.test(rest) &&
      (opening !== '' ||
        !/^,[^,]*\b(?:no|not|negative|normal|fine|out|unlikely)\b/i.test(
          rest,
        )) &&
      (opening !== '' || /^[A-Z]/.test(text)) &&
      !NOT_A_NAME.test(name) &&
      !REACTIONS.includes(term.name) &&
      !(isDiagnosed && term.name === 'infection') &&
      !known.some(
        ({ kind, first }) =>
          kind === 'family' ||
          (kind === 'history' && (isDiagnosed || first !== index)),
      );
    // A visit that has named nothing else is about what a test found.
    const isFound =
      !isDiagnosed &&
      claims.some(({ kind, last }) => kind === 'plan' && last >= index) &&
      FOUND.test(`${opening}@${rest}`) &&
      !contextAt(text, start, end).past;
    const isReviewed = opening === '' && isChronic && STATUS.test(rest);
    if (
      !(isNamed || isAssessed || isFound || isReviewed) ||
      known.some(({ problem }) => problem)
    )
      return [];
    const [clause = ''] = text.slice(opening.lastIndexOf(',') + 1).split(',');
    const side = findSides(clause)[0]?.side ?? '';
    return [
      {
        ...recovered('diagnosis', '', only(index)),
        problem: `${side} ${qualifiers}${name}`,
      },
    ];
  },
);
