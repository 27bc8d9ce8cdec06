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
