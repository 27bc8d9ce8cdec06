import { ChartwrenError } from '@chartwren/core';
import { randomUUID } from 'node:crypto';
import type { Owner } from '../storage/owner';
import type { Storage } from '../storage/storage';

export interface Profile {
  email: string;
  displayName: string;
  lastPatientKey: string | null;
}

export interface Credentials {
  id: string;
  passwordHash: string;
  disabledAt: string | null;
}

export class Users {
  constructor(private readonly storage: Storage) {}

  find(email: string): Credentials | undefined {
    return this.storage.db.get(
      `SELECT id, password_hash AS passwordHash, disabled_at AS disabledAt
       FROM users WHERE email_match = @match`,
      { match: this.#emailMatch(email) },
    );
  }

  create(profile: Profile, passwordHash: string): Owner {
    const { db, owners } = this.storage;
    const id = randomUUID();
    return db.transaction(() => {
      db.run(
        `INSERT INTO users (id, wrapped_key, email_match, password_hash, profile, created_at)
         VALUES (@id, @key, @match, @passwordHash, x'', @now)`,
        {
          id,
          key: owners.newWrappedKey(),
          match: this.#emailMatch(profile.email),
          passwordHash,
          now: new Date().toISOString(),
        },
      );
      const owner = owners.of(id);
      saveProfile(owner, profile);
      return owner;
    });
  }

  /** Takes every record, token and key of the account with it. */
  remove(owner: Owner): void {
    owner.run('DELETE FROM users WHERE id = @user');
    owner.afterCommit(() => this.storage.owners.forget(owner.userId));
    owner.eraseDeleted();
  }

  #emailMatch(email: string): Buffer {
    return this.storage.serverCipher.match(`email ${email}`);
  }
}

export function readProfile(owner: Owner): Profile & { createdAt: string } {
  const row = owner.get<{ profile: Buffer; createdAt: string }>(
    'SELECT profile, created_at AS createdAt FROM users WHERE id = @user',
  );
  if (!row) throw new ChartwrenError('unauthorized', 'The account is deleted');
  return { ...owner.open<Profile>(row.profile), createdAt: row.createdAt };
}

export function saveProfile(
  owner: Owner,
  { email, displayName, lastPatientKey }: Profile,
): void {
  owner.run('UPDATE users SET profile = @profile WHERE id = @user', {
    profile: owner.seal({ email, displayName, lastPatientKey }),
  });
}

export function savePasswordHash(owner: Owner, hash: string): void {
  owner.run('UPDATE users SET password_hash = @hash WHERE id = @user', {
    hash,
  });
}
