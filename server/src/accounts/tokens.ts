import { ChartwrenError } from '@chartwren/core';
import dayjs from 'dayjs';
import { createHash, randomBytes } from 'node:crypto';
import type { Db } from '../storage/db';

const ACCESS_MINUTES = 15;
const REFRESH_DAYS = 30;

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface Holder {
  userId: string;
  deviceId: string;
}

interface StoredPair extends Holder {
  refreshHash: Buffer;
  generation: number;
  state: 'fresh' | 'used' | 'spent';
}

const PAIR_COLUMNS = `user_id AS userId, device_id AS deviceId,
  refresh_hash AS refreshHash, generation, state`;
const OF_ENABLED_USERS =
  'tokens JOIN users ON users.id = user_id AND disabled_at IS NULL';
const OF_HOLDER = 'user_id = @userId AND device_id = @deviceId';

const newToken = (): string => randomBytes(32).toString('base64url');
const hashOf = (token: string): Buffer =>
  createHash('sha256').update(token).digest();
const signInAgain = (): ChartwrenError =>
  new ChartwrenError('unauthorized', 'Sign in to continue');

/**
 * A refresh token stays good until its successor is used, so a lost reply
 * signs nobody out. If it turns up after that, someone has a copy, and the
 * device is signed out.
 */
export class Tokens {
  constructor(private readonly db: Db) {}

  /** Replaces whatever tokens the device had. */
  begin(holder: Holder): TokenPair {
    this.revoke(holder);
    return this.#issue(holder, 0);
  }

  holderOf(accessToken: string): Holder {
    const pair = this.db.get<StoredPair>(
      `SELECT ${PAIR_COLUMNS} FROM ${OF_ENABLED_USERS}
       WHERE access_hash = @hash AND access_expires_at > @now`,
      { hash: hashOf(accessToken), now: Date.now() },
    );
    if (!pair) throw signInAgain();
    if (pair.state === 'fresh') this.#use(pair, pair.generation - 1);
    return pair;
  }

  /** Call it outside a transaction, or a refusal would undo the sign-out. */
  refresh(refreshToken: string): TokenPair & Holder {
    const pair = this.db.get<StoredPair>(
      `SELECT ${PAIR_COLUMNS} FROM ${OF_ENABLED_USERS}
       WHERE refresh_hash = @hash AND expires_at > @now`,
      { hash: hashOf(refreshToken), now: Date.now() },
    );
    if (pair?.state === 'spent') this.revoke(pair);
    if (!pair || pair.state === 'spent') throw signInAgain();
    const { userId, deviceId, generation } = pair;
    return this.db.transaction(() => {
      this.#use(pair, generation);
      return { userId, deviceId, ...this.#issue(pair, generation + 1) };
    });
  }

  /** Returns whether the device was signed in. */
  revoke({ userId, deviceId }: Holder): boolean {
    const sql = `DELETE FROM tokens WHERE ${OF_HOLDER}`;
    return this.db.run(sql, { userId, deviceId }) > 0;
  }

  revokeAll(userId: string): void {
    this.db.run('DELETE FROM tokens WHERE user_id = @userId', { userId });
  }

  /** Marks the pair as used, and spends the others up to a generation. */
  #use(pair: StoredPair, upTo: number): void {
    this.db.run(
      `UPDATE tokens SET state = iif(refresh_hash = @refreshHash, 'used', 'spent')
       WHERE ${OF_HOLDER} AND state != 'spent'
         AND (refresh_hash = @refreshHash OR generation <= @upTo)`,
      { ...pair, upTo },
    );
  }

  #issue({ userId, deviceId }: Holder, generation: number): TokenPair {
    const pair = { accessToken: newToken(), refreshToken: newToken() };
    this.db.run(
      `INSERT INTO tokens (refresh_hash, access_hash, user_id, device_id,
                           generation, state, access_expires_at, expires_at)
       VALUES (@refreshHash, @accessHash, @userId, @deviceId,
               @generation, 'fresh', @accessExpiresAt, @expiresAt)`,
      {
        userId,
        deviceId,
        generation,
        refreshHash: hashOf(pair.refreshToken),
        accessHash: hashOf(pair.accessToken),
        accessExpiresAt: dayjs().add(ACCESS_MINUTES, 'minute').valueOf(),
        expiresAt: dayjs().add(REFRESH_DAYS, 'day').valueOf(),
      },
    );
    return pair;
  }
}
