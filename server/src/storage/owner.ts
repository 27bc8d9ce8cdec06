import { ChartwrenError } from '@chartwren/core';
import { randomBytes } from 'node:crypto';
import { Cipher, KEY_BYTES } from './cipher';
import type { Db, Values } from './db';

/**
 * The database and the keys, bound to one clinician. Each statement must use
 * `@user`, which holds their id; wider access needs the `Db` itself.
 */
export interface Owner
  extends
    Pick<Db, 'get' | 'all' | 'run'>,
    Pick<Db, 'transaction' | 'afterCommit' | 'eraseDeleted'>,
    Pick<Cipher, 'seal' | 'open' | 'sealBytes' | 'openBytes' | 'match'> {
  userId: string;
}

export class Owners {
  readonly #known = new Map<string, Owner>();

  constructor(
    private readonly db: Db,
    private readonly master: Cipher,
  ) {}

  /** A key for a new account, wrapped by the master key. */
  newWrappedKey(): Buffer {
    return this.master.sealBytes(randomBytes(KEY_BYTES));
  }

  of(userId: string): Owner {
    const owner = this.#known.get(userId) ?? this.#load(userId);
    this.#known.set(userId, owner);
    return owner;
  }

  /** Drops a deleted account's key from memory. */
  forget(userId: string): void {
    this.#known.delete(userId);
  }

  #load(userId: string): Owner {
    const user = this.db.get<{ wrapped_key: Buffer }>(
      'SELECT wrapped_key FROM users WHERE id = @userId',
      { userId },
    );
    if (!user) throw new ChartwrenError('not_found', 'No such account');
    const cipher = new Cipher(this.master.openBytes(user.wrapped_key));
    return bind(this.db, cipher, userId);
  }
}

function bind(db: Db, cipher: Cipher, userId: string): Owner {
  const scoped = (sql: string, values?: Values): Values => {
    if (!/@user\b/.test(sql)) throw new Error(`No @user in: ${sql}`);
    return { ...values, user: userId };
  };
  return {
    userId,
    get: (sql, values) => db.get(sql, scoped(sql, values)),
    all: (sql, values) => db.all(sql, scoped(sql, values)),
    run: (sql, values) => db.run(sql, scoped(sql, values)),
    transaction: (work) => db.transaction(work),
    afterCommit: (effect) => db.afterCommit(effect),
    eraseDeleted: () => db.eraseDeleted(),
    seal: (value) => cipher.seal(value),
    open: (sealed) => cipher.open(sealed),
    sealBytes: (clear) => cipher.sealBytes(clear),
    openBytes: (sealed) => cipher.openBytes(sealed),
    match: (value) => cipher.match(value),
  };
}
