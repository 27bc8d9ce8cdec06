import {
  dictationMatches,
  type Dictation,
  type RouteReply,
} from '@chartwren/core';
import { setImmediate } from 'node:timers/promises';
import { missingRecord } from '../storage/deletions';
import type { Owner } from '../storage/owner';

const PAGE = 20;
const SEARCH_BATCH = 200;

export interface StoredDictation {
  dictation: Dictation;
  /** The last edit. The dictation's text is this, and what was heard since. */
  written: Pick<Dictation, 'text' | 'heard'>;
}

export function findDictation(
  owner: Owner,
  id: string,
): StoredDictation | undefined {
  const row = owner.get<{ content: Buffer }>(
    'SELECT content FROM dictations WHERE user_id = @user AND id = @id',
    { id },
  );
  return row && owner.open<StoredDictation>(row.content);
}

export function requireDictation(owner: Owner, id: string): StoredDictation {
  const stored = findDictation(owner, id);
  if (!stored) throw missingRecord(owner, id, 'dictation');
  return stored;
}

export function writeDictation(owner: Owner, stored: StoredDictation): void {
  owner.run(
    `INSERT INTO dictations (user_id, id, content) VALUES (@user, @id, @content)
     ON CONFLICT (user_id, id) DO UPDATE SET content = @content`,
    { id: stored.dictation.id, content: owner.seal(stored) },
  );
}

export function removeDictation(owner: Owner, id: string): void {
  owner.run('DELETE FROM dictations WHERE user_id = @user AND id = @id', {
    id,
  });
}

/** The text is encrypted, so a search reads it, letting other requests in between. */
export async function pageOfDictations(
  owner: Owner,
  search: string,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<RouteReply<'listDictations'>> {
  const dictations: Dictation[] = [];
  const limit = search ? SEARCH_BATCH : PAGE + 1;
  for (let before = cursor; ; await setImmediate()) {
    const rows = owner.all<{ number: number; content: Buffer }>(
      `SELECT number, content FROM dictations WHERE user_id = @user AND number < @before
       ORDER BY number DESC LIMIT @limit`,
      { before, limit },
    );
    for (const { number, content } of rows) {
      if (dictations.length === PAGE) return { dictations, nextCursor: before };
      const { dictation } = owner.open<StoredDictation>(content);
      if (dictationMatches(dictation, search)) dictations.push(dictation);
      before = number;
    }
    if (rows.length < limit) return { dictations, nextCursor: null };
  }
}

export function addTake(
  owner: Owner,
  take: { id: string; dictationId: string; position: number },
): void {
  owner.run(
    `INSERT OR IGNORE INTO takes (user_id, id, dictation_id, position)
     VALUES (@user, @id, @dictationId, @position)`,
    take,
  );
}

export function takeIds(owner: Owner, dictationId: string): string[] {
  return owner
    .all<{ id: string }>(
      `SELECT id FROM takes WHERE user_id = @user AND dictation_id = @dictationId
       ORDER BY position, rowid`,
      { dictationId },
    )
    .map(({ id }) => id);
}

export function requireDictationIdOfTake(owner: Owner, id: string): string {
  const row = owner.get<{ dictationId: string }>(
    'SELECT dictation_id AS dictationId FROM takes WHERE user_id = @user AND id = @id',
    { id },
  );
  if (!row) throw missingRecord(owner, id, 'recording');
  return row.dictationId;
}
