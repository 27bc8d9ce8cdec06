import { ChartwrenError } from '@chartwren/core';
import { isExposed, type Settings } from '../settings';

/** An exposed server takes no sign-ups until its operator says who may. */
export const signUpRules = (settings: Settings): string[] =>
  settings.signUp ?? [isExposed(settings) ? 'nobody' : 'anyone'];

export function requireMaySignUp(settings: Settings, email: string): void {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  const admitting = ['anyone', email, domain, `@${domain}`];
  if (signUpRules(settings).some((rule) => admitting.includes(rule))) return;
  throw new ChartwrenError(
    'sign_up_closed',
    'This address may not sign up here. Ask whoever runs the server to allow it.',
  );
}
