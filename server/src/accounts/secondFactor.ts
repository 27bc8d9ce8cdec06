import { ChartwrenError, LIMITS } from '@chartwren/core';
import { randomInt } from 'node:crypto';
import { TOTP } from 'otpauth';
import type { Owner } from '../storage/owner';

/** Without the characters that are taken for one another on paper. */
const RECOVERY_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const RECOVERY_GROUP = 5;

function findFactor(owner: Owner) {
  return owner.get<{ secret: Buffer; lastStep: number | null }>(
    'SELECT secret, last_step AS lastStep FROM second_factors WHERE user_id = @user',
  );
}

export const hasSecondFactor = (owner: Owner): boolean =>
  typeof findFactor(owner)?.lastStep === 'number';

/** The secret counts from the first code of it that `spendCode` accepts. */
export function newSecret(owner: Owner, email: string) {
  if (hasSecondFactor(owner)) {
    throw new ChartwrenError('wrong_state', 'Two-step sign-in is already on');
  }
  const totp = new TOTP({ issuer: 'Chartwren', label: email });
  const secret = totp.secret.base32;
  owner.run(
    'REPLACE INTO second_factors (user_id, secret) VALUES (@user, @secret)',
    { secret: owner.seal(secret) },
  );
  return { secret, uri: totp.toString() };
}

/** Takes the authenticator's code or a recovery code. Neither works twice. */
export function spendCode(owner: Owner, typed: string): boolean {
  const factor = findFactor(owner);
  if (!factor) return false;
  const timestamp = Date.now();
  const drift = TOTP.validate({
    token: bare(typed),
    secret: owner.open<string>(factor.secret),
    timestamp,
    afterCounter: factor.lastStep,
  });
  if (drift === null) return spendRecoveryCode(owner, typed);
  owner.run(
    'UPDATE second_factors SET last_step = @step WHERE user_id = @user',
    { step: TOTP.counter({ timestamp }) + drift },
  );
  return true;
}

/** Its recovery codes go with it. */
export function removeSecondFactor(owner: Owner): void {
  owner.run('DELETE FROM second_factors WHERE user_id = @user');
}

/** They replace any earlier ones, and can never be read back. */
export function newRecoveryCodes(owner: Owner): string[] {
  const codes = Array.from(
    { length: LIMITS.recoveryCodes },
    () => `${randomGroup()}-${randomGroup()}`,
  );
  owner.transaction(() => {
    owner.run('DELETE FROM recovery_codes WHERE user_id = @user');
    for (const code of codes) {
      owner.run(
        'INSERT INTO recovery_codes (user_id, code_match) VALUES (@user, @match)',
        { match: recoveryMatch(owner, code) },
      );
    }
  });
  return codes;
}

export const countRecoveryCodes = (owner: Owner): number =>
  owner.all('SELECT 1 FROM recovery_codes WHERE user_id = @user').length;

function spendRecoveryCode(owner: Owner, typed: string): boolean {
  const removed = owner.run(
    'DELETE FROM recovery_codes WHERE user_id = @user AND code_match = @match',
    { match: recoveryMatch(owner, typed) },
  );
  return removed > 0;
}

const recoveryMatch = (owner: Owner, code: string): Buffer =>
  owner.match(`recovery ${bare(code)}`);

const randomGroup = (): string =>
  Array.from({ length: RECOVERY_GROUP }, () =>
    RECOVERY_ALPHABET.charAt(randomInt(RECOVERY_ALPHABET.length)),
  ).join('');

/** People type a code in groups, and in either case. */
const bare = (typed: string): string =>
  typed.toUpperCase().replace(/[^A-Z\d]/g, '');
