import { emailSchema } from '@chartwren/core';
import { auditOperator } from '../audit/operator';
import type { Owner } from '../storage/owner';
import { refusal } from '../storage/refusal';
import type { Storage } from '../storage/storage';
import { RateLimits, secondFactorOf } from './rateLimits';
import { hasSecondFactor, removeSecondFactor } from './secondFactor';
import { Tokens } from './tokens';
import { readProfile, Users } from './users';

interface Row {
  id: string;
  disabledAt: string | null;
  lastSeenAt: string | null;
  visits: number;
}

/** What the operator may know of each account, which is no patient data. */
export function listAccounts({ db, owners }: Storage) {
  const rows = db.all<Row>(
    `SELECT id, disabled_at AS disabledAt,
       (SELECT max(last_seen_at) FROM devices WHERE user_id = users.id) AS lastSeenAt,
       (SELECT count(*) FROM visits WHERE user_id = users.id) AS visits
     FROM users ORDER BY created_at`,
  );
  return rows.map((row) => {
    const owner = owners.of(row.id);
    const { email, createdAt } = readProfile(owner);
    return { ...row, email, createdAt, secondFactor: hasSecondFactor(owner) };
  });
}

function changeAccount(
  storage: Storage,
  typed: string,
  change: (owner: Owner) => void,
): void {
  const email = emailSchema.safeParse(typed).data;
  const user = email && new Users(storage).find(email);
  if (!user) throw refusal(`No account has the address ${typed}.`);
  storage.db.transaction(() => change(storage.owners.of(user.id)));
}

export function disableAccount(storage: Storage, email: string): void {
  changeAccount(storage, email, (owner) => {
    owner.run(
      'UPDATE users SET disabled_at = coalesce(disabled_at, @now) WHERE id = @user',
      { now: new Date().toISOString() },
    );
    new Tokens(storage.db).revokeAll(owner.userId);
    auditOperator(storage, 'disable', owner.userId);
  });
}

export function enableAccount(storage: Storage, email: string): void {
  changeAccount(storage, email, (owner) => {
    owner.run('UPDATE users SET disabled_at = NULL WHERE id = @user');
    auditOperator(storage, 'enable', owner.userId);
  });
}

export function resetSecondFactor(storage: Storage, email: string): void {
  const { db, serverCipher } = storage;
  changeAccount(storage, email, (owner) => {
    if (!hasSecondFactor(owner))
      throw refusal(`${email} has no second factor.`);
    removeSecondFactor(owner);
    // The phone that was lost may be signed in too.
    new Tokens(db).revokeAll(owner.userId);
    new RateLimits(db, serverCipher).clear(secondFactorOf(owner.userId));
    auditOperator(storage, 'second-factor-off', owner.userId);
  });
}
