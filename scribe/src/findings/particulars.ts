import { findTerms } from '../checks/terms';
import { findDrugs } from '../drugs/lexicon';

const MINOR_GROUPS = ['site', 'word'];
const VALUE = /(?<![\p{L}\d.])\d+(?:\.\d+)?/gu;

/** The drugs, values, symptoms, allergies and orders that a text names. */
export function particularsOf(text: string): string[] {
  return [
    ...findDrugs(text).map(({ name }) => name),
    ...(text.replace(/(?:out of|to|\/) ?10\b/g, '').match(VALUE) ?? []),
    ...findTerms(text).flatMap(({ term }) =>
      MINOR_GROUPS.includes(term.group) || term.name === 'pain'
        ? []
        : [term.name],
    ),
    ...(/allerg/i.test(text) ? ['allergy'] : []),
  ];
}
