import { LIMITS } from '@chartwren/core';
import type { Mail } from '../mail/mailQueue';

const IF_NOT_YOU = 'If you did not ask for this, you can ignore this e-mail.';

const withCode = (code: string, purpose: string): string =>
  [
    `Enter this code in Chartwren to ${purpose}:`,
    code,
    `It works once, within ${LIMITS.emailCode.minutes} minutes. ${IF_NOT_YOU}`,
  ].join('\n\n');

export const signUpMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Confirm your Chartwren account',
  text: withCode(code, 'confirm your account'),
});

export const resetMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Reset your Chartwren password',
  text: withCode(code, 'set a new password'),
});

export const alreadySignedUpMail = (to: string): Mail => ({
  to,
  subject: 'You already have a Chartwren account',
  text: `Someone tried to sign up with this address, which already has an account. Sign in, or reset your password if you have forgotten it.\n\n${IF_NOT_YOU}`,
});
