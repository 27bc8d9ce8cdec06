import { ChartwrenError } from '@chartwren/core';
import type { Owner } from './owner';

/** Remembers the id, so that a late write cannot bring the record back. */
export function markDeleted(owner: Owner, id: string): void {
  owner.run(
    'INSERT OR IGNORE INTO deletions (user_id, id) VALUES (@user, @id)',
    { id },
  );
  owner.run('DELETE FROM replies WHERE user_id = @user AND record_id = @id', {
    id,
  });
  owner.eraseDeleted();
}

export function wasDeleted(owner: Owner, id: string): boolean {
  const sql = 'SELECT 1 FROM deletions WHERE user_id = @user AND id = @id';
  return owner.get(sql, { id }) !== undefined;
}

export function deletedIds(owner: Owner): string[] {
  const sql = 'SELECT id FROM deletions WHERE user_id = @user';
  return owner.all<{ id: string }>(sql).map(({ id }) => id);
}

/** Another clinician's record gets the same answer as one that never was. */
export function missingRecord(
  owner: Owner,
  id: string,
  kind: string,
): ChartwrenError {
  return wasDeleted(owner, id)
    ? new ChartwrenError('deleted', `This ${kind} was deleted`)
    : new ChartwrenError('not_found', `No such ${kind}`);
}
