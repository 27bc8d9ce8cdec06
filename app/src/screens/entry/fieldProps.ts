import { Mail } from '../../components/icons';

export const EMAIL_FIELD = {
  name: 'email',
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const CODE_FIELD = {
  name: 'code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
} as const;

/** It takes a recovery code too, so its keyboard has letters. */
export const SECOND_FACTOR_FIELD = {
  name: 'secondFactor',
  autoComplete: 'one-time-code',
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;
