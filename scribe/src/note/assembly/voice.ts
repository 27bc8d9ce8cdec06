import { capitalised } from '../../text/words';

/** Null when the talk gave no sex. The patient then goes unnamed, as in a chart. */
export type Pronoun = 'He' | 'She' | null;

export const PATIENT = 'The patient';

export function possessive(pronoun: NonNullable<Pronoun>): string {
  return pronoun === 'He' ? 'his' : 'her';
}

/** "her asthma", or "asthma" with no pronoun. */
export function owned(pronoun: Pronoun, thing: string): string {
  return pronoun ? `${possessive(pronoun)} ${thing}` : thing;
}

/** "He is unable to sleep", or "Unable to sleep" with no pronoun. */
export function said(pronoun: Pronoun, predicate: string): string {
  return pronoun
    ? `${pronoun} ${predicate}`
    : capitalised(
        predicate.replace(/^is (?!an? |.* and (?:is|has|was|\w+s)\b)/, ''),
      );
}
