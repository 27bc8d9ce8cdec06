import dayjs from 'dayjs';
import { wasDeleted } from '../storage/deletions';
import type { Owner } from '../storage/owner';
import { Turns } from '../storage/turns';

/** Long enough for a phone that was offline over a holiday. */
const KEPT_DAYS = 30;

export interface Write {
  /** Names the request: its route, its record and the client's key. */
  key: string | undefined;
  /** The record whose deletion must take the stored reply with it. */
  recordId: string | undefined;
  perform(): unknown;
  /** Gives a repeat its answer afresh, in place of a stored one. */
  answerAgain?: () => unknown;
}

/** Lets a write that is repeated under one key take effect once. */
export class Idempotency {
  readonly #turns = new Turns();

  async once(owner: Owner, write: Write): Promise<unknown> {
    if (!write.key) return inTransaction(owner, write, () => undefined);
    const match = owner.match(write.key);
    return this.#turns.take(match.toString('hex'), () => {
      const earlier = owner.get<{ reply: Buffer | null }>(
        'SELECT reply FROM replies WHERE user_id = @user AND request_match = @match',
        { match },
      );
      if (earlier?.reply) return owner.open(earlier.reply);
      if (earlier) return write.answerAgain?.();
      return inTransaction(owner, write, (reply) =>
        remember(owner, match, write, reply),
      );
    });
  }
}

/** `record` joins the transaction if the write finishes within it. */
async function inTransaction(
  owner: Owner,
  write: Write,
  record: (reply: unknown) => void,
): Promise<unknown> {
  const { outcome } = owner.transaction(() => {
    const outcome = write.perform();
    if (!(outcome instanceof Promise)) record(outcome);
    // Should the commit fail, nothing would be left to await this promise.
    else outcome.catch(() => undefined);
    return { outcome };
  });
  if (outcome instanceof Promise) record(await outcome);
  return outcome;
}

function remember(
  owner: Owner,
  match: Buffer,
  { recordId, answerAgain }: Write,
  reply: unknown,
): void {
  // Nothing is kept of a record, or of an account, that has since been deleted.
  if (recordId && wasDeleted(owner, recordId)) return;
  owner.run(
    `INSERT INTO replies (user_id, request_match, record_id, reply, expires_at)
     SELECT id, @match, @recordId, @reply, @expiresAt
     FROM users WHERE id = @user`,
    {
      match,
      recordId: recordId ?? null,
      reply: answerAgain ? null : owner.seal(reply),
      expiresAt: dayjs().add(KEPT_DAYS, 'day').valueOf(),
    },
  );
}
