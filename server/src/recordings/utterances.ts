import type { Utterance } from '@chartwren/core';
import type { Owner } from '../storage/owner';

const OF_RECORDING = 'user_id = @user AND recording_id = @id';
const NO_LIMIT = -1;

export function readUtterances(
  owner: Owner,
  id: string,
  from = 0,
  limit = NO_LIMIT,
): Utterance[] {
  return owner
    .all<{ utterance: Buffer }>(
      `SELECT utterance FROM utterances WHERE ${OF_RECORDING} AND position >= @from
       ORDER BY position LIMIT @limit`,
      { id, from, limit },
    )
    .map(({ utterance }) => owner.open<Utterance>(utterance));
}

export function countUtterances(owner: Owner, id: string): number {
  const last = owner.get<{ position: number }>(
    `SELECT position FROM utterances WHERE ${OF_RECORDING}
     ORDER BY position DESC LIMIT 1`,
    { id },
  );
  return last ? last.position + 1 : 0;
}

export function saveUtterance(
  owner: Owner,
  id: string,
  position: number,
  utterance: Utterance,
): void {
  owner.run(
    `REPLACE INTO utterances (user_id, recording_id, position, utterance)
     VALUES (@user, @id, @position, @utterance)`,
    { id, position, utterance: owner.seal(utterance) },
  );
}

export function dropUtterances(owner: Owner, id: string): void {
  owner.run(`DELETE FROM utterances WHERE ${OF_RECORDING}`, { id });
}
