import { LIMITS } from '@chartwren/core';
import dayjs from 'dayjs';
import { RateLimited } from '../http/errors';
import type { Cipher } from '../storage/cipher';
import type { Db } from '../storage/db';

// A whole practice may share one network address, so those limits are loose.
const RULES = {
  password: { ...LIMITS.failedSignIns, of: 'failed sign-ins' },
  passwordFromAddress: { tries: 100, minutes: 15, of: 'failed sign-ins' },
  secondFactor: { tries: 5, minutes: 15, of: 'wrong codes' },
  secondFactorDaily: { tries: 20, minutes: 24 * 60, of: 'wrong codes' },
  mail: { tries: 5, minutes: 15, of: 'e-mailed codes' },
  mailDaily: { tries: 20, minutes: 24 * 60, of: 'e-mailed codes' },
  mailFromAddress: { tries: 100, minutes: 15, of: 'e-mailed codes' },
};

/** For each rule that applies, whom it counts against. */
export type Subjects = { [Rule in keyof typeof RULES]?: string };

export const secondFactorOf = (userId: string): Subjects => ({
  secondFactor: userId,
  secondFactorDaily: userId,
});

/** Counts are kept in the database, so a restart resets none. */
export class RateLimits {
  constructor(
    private readonly db: Db,
    private readonly cipher: Cipher,
  ) {}

  /** Counts one attempt under each rule, or refuses and counts none. */
  spend(subjects: Subjects): void {
    this.db.transaction(() => {
      for (const { tries, minutes, of, match } of this.#counters(subjects)) {
        const blocking = this.db.get<{ expiresAt: number }>(
          `SELECT expires_at AS expiresAt FROM attempts
           WHERE subject_match = @match AND expires_at > @now
           ORDER BY expires_at DESC LIMIT 1 OFFSET @tries - 1`,
          { match, tries, now: Date.now() },
        );
        if (blocking) {
          throw new RateLimited(
            `The limit is ${tries} ${of} in ${minutes} minutes`,
            Math.ceil((blocking.expiresAt - Date.now()) / 1000),
          );
        }
        this.db.run(
          'INSERT INTO attempts (subject_match, expires_at) VALUES (@match, @expiresAt)',
          { match, expiresAt: dayjs().add(minutes, 'minute').valueOf() },
        );
      }
    });
  }

  /** Takes back the last attempt, which turned out to be a good one. */
  refund(subjects: Subjects): void {
    this.#forget(subjects, 1);
  }

  clear(subjects: Subjects): void {
    this.#forget(subjects, Number.MAX_SAFE_INTEGER);
  }

  #forget(subjects: Subjects, count: number): void {
    this.db.transaction(() => {
      for (const { match } of this.#counters(subjects)) {
        this.db.run(
          `DELETE FROM attempts WHERE rowid IN (
             SELECT rowid FROM attempts WHERE subject_match = @match
             ORDER BY expires_at DESC LIMIT @count)`,
          { match, count },
        );
      }
    });
  }

  #counters(subjects: Subjects) {
    return Object.entries(subjects).map(([rule, subject]) => ({
      ...RULES[rule as keyof Subjects],
      match: this.cipher.match(`attempt ${rule} ${subject}`),
    }));
  }
}
