import { comparablePatientKey, type Brief } from '@chartwren/core';
import dayjs from 'dayjs';
import type { Owner } from '../storage/owner';

const KEPT_DAYS = 90;

export interface StoredBrief {
  brief: Brief;
  /** For the access log. */
  patientLabel: string;
}

/** A brief, with its ticks, belongs to one appointment or else to one day. */
export interface BriefSubject {
  patientKey: string;
  appointmentId: string | null;
  today: string;
}

function subjectMatch(owner: Owner, subject: BriefSubject): Buffer {
  const { patientKey, appointmentId, today } = subject;
  const occasion = appointmentId ?? today;
  return owner.match(`brief ${occasion} ${comparablePatientKey(patientKey)}`);
}

export function findBriefFor(owner: Owner, subject: BriefSubject) {
  const row = owner.get<{ brief: Buffer }>(
    'SELECT brief FROM briefs WHERE user_id = @user AND subject = @subject',
    { subject: subjectMatch(owner, subject) },
  );
  return row && owner.open<StoredBrief>(row.brief).brief;
}

export function findBrief(owner: Owner, id: string): StoredBrief | undefined {
  const row = owner.get<{ brief: Buffer }>(
    'SELECT brief FROM briefs WHERE user_id = @user AND id = @id',
    { id },
  );
  return row && owner.open(row.brief);
}

/** In the order of their ids. */
export function briefsAfter(
  owner: Owner,
  id: string,
  limit: number,
): StoredBrief[] {
  return owner
    .all<{ brief: Buffer }>(
      'SELECT brief FROM briefs WHERE user_id = @user AND id > @id ORDER BY id LIMIT @limit',
      { id, limit },
    )
    .map(({ brief }) => owner.open<StoredBrief>(brief));
}

export function updateBrief(owner: Owner, stored: StoredBrief): void {
  owner.run(
    'UPDATE briefs SET brief = @brief WHERE user_id = @user AND id = @id',
    { id: stored.brief.id, brief: owner.seal(stored) },
  );
}

/** `visitIds` are the visits whose notes it was built from. */
export function saveBrief(
  owner: Owner,
  subject: BriefSubject,
  stored: StoredBrief,
  visitIds: string[],
): void {
  const { id, createdAt } = stored.brief;
  owner.transaction(() => {
    owner.run(
      `DELETE FROM briefs
       WHERE user_id = @user AND (id = @id OR created_at < @oldest)`,
      { id, oldest: dayjs().subtract(KEPT_DAYS, 'day').toISOString() },
    );
    owner.run(
      `INSERT INTO briefs (user_id, id, subject, created_at, brief)
       VALUES (@user, @id, @subject, @createdAt, @brief)`,
      {
        id,
        createdAt,
        subject: subjectMatch(owner, subject),
        brief: owner.seal(stored),
      },
    );
    for (const visitId of visitIds) {
      owner.run(
        `INSERT INTO brief_visits (user_id, visit_id, brief_id)
         VALUES (@user, @visitId, @id)`,
        { visitId, id },
      );
    }
  });
}
