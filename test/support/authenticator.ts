import { TOTP } from 'otpauth';
import type { TestUser } from './testUser';

/** What an authenticator app shows now or, as a code works once, next. */
export const authenticatorCode = (secret: string, stepsAhead = 0): string =>
  TOTP.generate({ secret, timestamp: Date.now() + stepsAhead * 30_000 });

export async function turnOnSecondFactor(user: TestUser) {
  const { password } = user;
  const { secret } = await user.call('beginSecondFactor', {
    body: { password },
  });
  const firstCode = authenticatorCode(secret);
  const { recoveryCodes } = await user.call('confirmSecondFactor', {
    body: { password, secondFactor: firstCode },
  });
  return { secret, firstCode, recoveryCodes };
}
