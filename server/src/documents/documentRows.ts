import type { VisitDocument } from '@chartwren/core';
import type { Owner } from '../storage/owner';

const OF_VISIT = 'user_id = @user AND visit_id = @visitId';

export function listDocuments(owner: Owner, visitId: string): VisitDocument[] {
  return owner
    .all<{ content: Buffer }>(
      `SELECT content FROM documents WHERE ${OF_VISIT}`,
      { visitId },
    )
    .map(({ content }) => owner.open<VisitDocument>(content));
}

export function saveDocument(
  owner: Owner,
  visitId: string,
  document: VisitDocument,
): void {
  owner.run(
    `REPLACE INTO documents (user_id, visit_id, kind, content)
     VALUES (@user, @visitId, @kind, @content)`,
    { visitId, kind: document.kind, content: owner.seal(document) },
  );
}

export function tickedIds(owner: Owner, visitId: string): Set<string> {
  const rows = owner.all<{ id: string }>(
    `SELECT todo_id AS id FROM todo_ticks WHERE ${OF_VISIT}`,
    { visitId },
  );
  return new Set(rows.map(({ id }) => id));
}

export function setTick(
  owner: Owner,
  visitId: string,
  id: string,
  done: boolean,
): void {
  owner.run(
    done
      ? 'INSERT OR IGNORE INTO todo_ticks (user_id, visit_id, todo_id) VALUES (@user, @visitId, @id)'
      : `DELETE FROM todo_ticks WHERE ${OF_VISIT} AND todo_id = @id`,
    { visitId, id },
  );
}
