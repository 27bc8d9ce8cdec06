import { ChartwrenError, LIMITS } from '@chartwren/core';
import dayjs from 'dayjs';
import { randomInt, timingSafeEqual } from 'node:crypto';
import type { Cipher } from '../storage/cipher';
import type { Db } from '../storage/db';

const DIGITS = 6;
const { tries, minutes } = LIMITS.emailCode;

/** What a code unlocks, by its purpose. */
interface Payloads {
  signUp: { passwordHash: string; displayName: string };
  reset: { userId: string | null };
}

type Purpose = keyof Payloads;

export const badCode = (): ChartwrenError =>
  new ChartwrenError(
    'bad_code',
    `That code is wrong or no longer good. A code works once, for ${minutes} minutes and ${tries} tries; you can ask for a new one.`,
  );

export class EmailCodes {
  constructor(
    private readonly db: Db,
    private readonly cipher: Cipher,
  ) {}

  /** The new code replaces any earlier one. */
  issue<P extends Purpose>(
    purpose: P,
    email: string,
    payload: Payloads[P],
  ): string {
    const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
    this.db.run(
      `REPLACE INTO email_codes (email_match, purpose, code_match, payload, expires_at)
       VALUES (@match, @purpose, @codeMatch, @payload, @expiresAt)`,
      {
        ...this.#key(purpose, email),
        codeMatch: this.#codeMatch(email, code),
        payload: this.cipher.seal(payload),
        expiresAt: dayjs().add(minutes, 'minute').valueOf(),
      },
    );
    return code;
  }

  /**
   * If `alsoRequire` throws, the code stays good. Call it outside a
   * transaction, or a refusal would undo its own count.
   */
  redeem<P extends Purpose>(
    purpose: P,
    email: string,
    code: string,
    alsoRequire?: (payload: Payloads[P]) => void,
  ): Payloads[P] {
    const key = this.#key(purpose, email);
    const row = this.db.get<{ codeMatch: Buffer; payload: Buffer }>(
      `UPDATE email_codes SET tries = tries + 1
       WHERE email_match = @match AND purpose = @purpose
         AND tries < @tries AND expires_at > @now
       RETURNING code_match AS codeMatch, payload`,
      { ...key, tries, now: Date.now() },
    );
    if (!row || !timingSafeEqual(row.codeMatch, this.#codeMatch(email, code))) {
      throw badCode();
    }
    this.db.run(
      'UPDATE email_codes SET tries = tries - 1 WHERE email_match = @match AND purpose = @purpose',
      key,
    );
    const payload = this.cipher.open<Payloads[P]>(row.payload);
    alsoRequire?.(payload);
    this.db.run(
      'DELETE FROM email_codes WHERE email_match = @match AND purpose = @purpose',
      key,
    );
    return payload;
  }

  #key(purpose: Purpose, email: string): object {
    return { purpose, match: this.cipher.match(`email ${email}`) };
  }

  /** People type a code in groups: "123 456" or "123-456". */
  #codeMatch(email: string, code: string): Buffer {
    return this.cipher.match(`code ${email} ${code.replace(/[\s-]/g, '')}`);
  }
}
