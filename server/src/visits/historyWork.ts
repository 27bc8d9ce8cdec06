import { NO_HISTORY } from '@chartwren/scribe/history';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Visit } from '@chartwren/core';
import type { Owner } from '../storage/owner';
import type { Storage } from '../storage/storage';
import type { Task, TaskSource } from '../work/workLoop';
import type { VisitHistory, VisitLinks } from './links';
import { findVisit } from './visitRows';

/** A slow EMR may delay a draft by this much, and no more. */
const PATIENCE_MS = 4000;

const OF_VISIT = 'user_id = @user AND visit_id = @id';

/** Null if it could not be had in time. */
export function fetchHistory(
  links: VisitLinks,
  owner: Owner,
  visit: Visit,
): Promise<VisitHistory | null> {
  return Promise.race([
    links.history(owner, visit).catch(() => null),
    sleep(PATIENCE_MS, null, { ref: false }),
  ]);
}

export function requestHistory(owner: Owner, id: string): void {
  owner.run(`UPDATE drafting SET history_due = 1 WHERE ${OF_VISIT}`, { id });
}

export function saveHistory(
  owner: Owner,
  id: string,
  history: VisitHistory | null,
): void {
  owner.run(
    `UPDATE drafting SET history = @history, history_due = 0 WHERE ${OF_VISIT}`,
    { id, history: history && owner.seal(history) },
  );
}

function findHistory(owner: Owner, id: string): VisitHistory | null {
  const row = owner.get<{ history: Buffer | null }>(
    `SELECT history FROM drafting WHERE ${OF_VISIT}`,
    { id },
  );
  return row?.history ? owner.open(row.history) : null;
}

export const storedHistory = (owner: Owner, id: string): VisitHistory =>
  findHistory(owner, id) ?? { ...NO_HISTORY, incomplete: true };

export function chartedDrugs(owner: Owner, id: string): string[] {
  const { medications, allergies } = storedHistory(owner, id);
  return [...medications, ...allergies].map(({ text }) => text);
}

/** Keeps with each visit what was known of its patient, for edits to use too. */
export class HistoryWork implements TaskSource {
  constructor(
    private readonly storage: Storage,
    private readonly links: VisitLinks,
  ) {}

  due(): Task[] {
    const rows = this.storage.db.all<{ userId: string; id: string }>(
      'SELECT user_id AS userId, visit_id AS id FROM drafting WHERE history_due = 1',
    );
    return rows.map(({ userId, id }) => {
      const owner = this.storage.owners.of(userId);
      return {
        key: `history ${userId} ${id}`,
        run: () => this.#refresh(owner, id),
        fail: () => saveHistory(owner, id, null),
      };
    });
  }

  async #refresh(owner: Owner, id: string): Promise<void> {
    const visit = findVisit(owner, id);
    if (!visit) return;
    const history = await fetchHistory(this.links, owner, visit);
    // One patient's chart must never be left on a visit that moved to another.
    if (findVisit(owner, id)?.patientKey !== visit.patientKey) return;
    saveHistory(owner, id, history ?? findHistory(owner, id));
  }
}
