import { markedSentences, type Note, type Suggestions } from '@chartwren/core';
import type { Owner } from '../storage/owner';

export interface NoteContent extends Suggestions {
  note: Note;
}

/** A draft as it was before Regenerate. */
interface Undo extends NoteContent {
  templateId: string;
}

export type VersionCause = 'generated' | 'finalised';

const OF_VISIT = 'user_id = @user AND visit_id = @id';

export function findNote(owner: Owner, id: string): NoteContent | undefined {
  const row = owner.get<{ content: Buffer }>(
    `SELECT content FROM notes WHERE ${OF_VISIT}`,
    { id },
  );
  return row && owner.open<NoteContent>(row.content);
}

export function saveNote(
  owner: Owner,
  id: string,
  { note, codes, insights }: NoteContent,
): void {
  owner.run(
    `INSERT INTO notes (user_id, visit_id, content) VALUES (@user, @id, @content)
     ON CONFLICT DO UPDATE SET content = excluded.content`,
    { id, content: owner.seal({ note, codes, insights }) },
  );
  owner.run(
    'UPDATE visits SET to_check = @toCheck WHERE user_id = @user AND id = @id',
    { id, toCheck: markedSentences(note).length },
  );
}

export function keepForUndo(owner: Owner, id: string, before: Undo): void {
  owner.run(`UPDATE notes SET before_regenerate = @before WHERE ${OF_VISIT}`, {
    id,
    before: owner.seal(before),
  });
}

export function forgetUndo(owner: Owner, id: string): void {
  owner.run(`UPDATE notes SET before_regenerate = NULL WHERE ${OF_VISIT}`, {
    id,
  });
}

export function findUndo(owner: Owner, id: string): Undo | undefined {
  const row = owner.get<{ kept: Buffer }>(
    `SELECT before_regenerate AS kept FROM notes WHERE ${OF_VISIT} AND kept IS NOT NULL`,
    { id },
  );
  return row && owner.open<Undo>(row.kept);
}

/** Stores the note as it now stands. */
export function addVersion(
  owner: Owner,
  id: string,
  cause: VersionCause,
): void {
  owner.run(
    `INSERT INTO note_versions (user_id, visit_id, cause, created_at, content)
     SELECT user_id, visit_id, @cause, @now, content FROM notes WHERE ${OF_VISIT}`,
    { id, cause, now: new Date().toISOString() },
  );
}

export function readVersions(owner: Owner, id: string) {
  return owner
    .all<{ cause: VersionCause; createdAt: string; content: Buffer }>(
      `SELECT cause, created_at AS createdAt, content FROM note_versions
       WHERE ${OF_VISIT} ORDER BY id`,
      { id },
    )
    .map(({ content, ...version }) => ({
      ...version,
      note: owner.open<NoteContent>(content).note,
    }));
}
