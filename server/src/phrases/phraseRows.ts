import {
  ChartwrenError,
  TRIGGER_TAKEN,
  triggerKey,
  type PhraseFields,
  type QuickPhrase,
} from '@chartwren/core';
import type { Owner } from '../storage/owner';

export function listPhrases(owner: Owner): QuickPhrase[] {
  return owner
    .all<{ id: string; content: Buffer }>(
      'SELECT id, content FROM phrases WHERE user_id = @user ORDER BY rowid',
    )
    .map(({ id, content }) => ({ id, ...owner.open<PhraseFields>(content) }));
}

export function savePhrase(owner: Owner, { id, ...fields }: QuickPhrase): void {
  const match = owner.match(triggerKey(fields.trigger));
  const taken = owner.get(
    'SELECT 1 FROM phrases WHERE user_id = @user AND trigger_match = @match AND id != @id',
    { id, match },
  );
  if (taken) throw new ChartwrenError('conflict', TRIGGER_TAKEN);
  owner.run(
    `INSERT INTO phrases (user_id, id, trigger_match, content)
     VALUES (@user, @id, @match, @content)
     ON CONFLICT (user_id, id) DO UPDATE SET trigger_match = @match, content = @content`,
    { id, match, content: owner.seal(fields) },
  );
}

export function deletePhrase(owner: Owner, id: string): boolean {
  return (
    owner.run('DELETE FROM phrases WHERE user_id = @user AND id = @id', {
      id,
    }) > 0
  );
}
