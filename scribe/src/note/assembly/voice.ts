import { findTerms } from '../../checks/terms';
import { ADVERB, hasVerb, subjectOfVerb } from './grammar';

/** "They" when the talk gave no sex. */
export type Pronoun = 'He' | 'She' | 'They';

export const PATIENT = 'The patient';

const POSSESSIVES = { He: 'his', She: 'her', They: 'their' };
const IRREGULAR = new Map([
  ['is', 'are'],
  ['was', 'were'],
  ['has', 'have'],
]);
/** The places in a predicate where a verb of its subject can stand. */
const VERB_PLACE = new RegExp(
  String.raw`(^|(?:[,;] |,? (?=and |but |or |so ))(?:(?:and|but|or|so|though) )?)((?:${ADVERB} )*)([a-z]+)\b`,
  'g',
);
const IS_ADVERB = new RegExp(`^${ADVERB}$`);
const INNER_CLAUSE =
  /\b(?:that|which|who|when|if|(?:it|the(?: \w+){1,3}) \w+ed)\b|["(]/;

export function possessive(pronoun: Pronoun): string {
  return POSSESSIVES[pronoun];
}

function plural(verb: string): string {
  return (
    IRREGULAR.get(verb) ??
    verb.replace(/(?<=\w\w)ies$/, 'ys').replace(/(?<=ch|sh|ss|x|o)es$|s$/, '')
  );
}

/** The predicate as it follows "they". None if a verb may be another subject's. */
function afterThey(predicate: string): string | undefined {
  let agreed = '';
  let from = 0;
  for (const match of predicate.matchAll(VERB_PLACE)) {
    const [whole, joint, , word = ''] = match;
    const end = match.index + whole.length;
    const between = predicate.slice(from, end - word.length);
    const isSingular = /\w[^su]s$|^is$/.test(word) && !IS_ADVERB.test(word);
    const isVerb = subjectOfVerb(word) !== undefined;
    if (joint) {
      if (!isSingular || (!isVerb && findTerms(word).length > 0)) continue;
      if (!isVerb || hasVerb(between) || INNER_CLAUSE.test(between))
        return undefined;
    } else if (!isSingular && !isVerb && !word.endsWith('ed')) {
      return undefined;
    }
    agreed += between + (isSingular ? plural(word) : word);
    from = end;
  }
  return agreed + predicate.slice(from);
}

/** "He has a cough", "They have a cough", or "The patient…" where that is surer. */
export function said(pronoun: Pronoun, predicate: string): string {
  const agreed = pronoun === 'They' ? afterThey(predicate) : predicate;
  return agreed ? `${pronoun} ${agreed}` : `${PATIENT} ${predicate}`;
}
