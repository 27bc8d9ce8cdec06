import {
  ChartwrenError,
  comparablePatientKey,
  statusAfter,
  type Visit,
  type VisitEvent,
  type VisitStatus,
} from '@chartwren/core';
import { sealFailure, type Failure } from '../recordings/recordingRows';
import { missingRecord } from '../storage/deletions';
import type { Owner } from '../storage/owner';

export type Subject = Pick<Visit, 'patient' | 'appointmentId'>;

type Derived = 'patientKey' | 'localDate' | 'errorCode' | 'errorMessage';

export interface VisitRow extends Omit<Visit, keyof Subject | Derived> {
  number: number;
  subject: Buffer;
  error: Buffer | null;
}

export const VISIT_COLUMNS = `number, id, subject, status, error,
  template_id AS templateId, device_id AS deviceId, duration_sec AS durationSec,
  consent_at AS consentAt, started_at AS startedAt, finalised_at AS finalisedAt,
  synced_at AS syncedAt, to_check AS toCheck,
  (SELECT coalesce(max(segment) + 1, 0) FROM segments
   WHERE user_id = @user AND recording_id = visits.id) AS segments`;

const THIS_VISIT = 'user_id = @user AND id = @id';

export function toVisit(owner: Owner, row: VisitRow): Visit {
  const { number, subject, error, ...columns } = row;
  const { patient, appointmentId } = owner.open<Subject>(subject);
  const failure = error && owner.open<Failure>(error);
  return {
    ...columns,
    patient,
    patientKey: patient.key,
    appointmentId,
    localDate: row.startedAt.slice(0, 'YYYY-MM-DD'.length),
    errorCode: failure?.code ?? null,
    errorMessage: failure?.message ?? null,
  };
}

export function findVisit(owner: Owner, id: string): Visit | undefined {
  const row = owner.get<VisitRow>(
    `SELECT ${VISIT_COLUMNS} FROM visits WHERE ${THIS_VISIT}`,
    { id },
  );
  return row && toVisit(owner, row);
}

export function requireVisit(owner: Owner, id: string): Visit {
  const visit = findVisit(owner, id);
  if (!visit) throw missingRecord(owner, id, 'visit');
  return visit;
}

export const patientMatch = (owner: Owner, key: string): Buffer =>
  owner.match(comparablePatientKey(key));

const subjectColumns = (owner: Owner, { patient, appointmentId }: Subject) => ({
  subject: owner.seal({ patient, appointmentId }),
  match: patientMatch(owner, patient.key),
});

export function insertVisit(
  owner: Owner,
  visit: Subject &
    Pick<Visit, 'id' | 'deviceId' | 'templateId' | 'consentAt' | 'startedAt'>,
): void {
  owner.run(
    `INSERT INTO visits (user_id, id, device_id, status, subject, patient_match,
                         template_id, consent_at, started_at, started_ms)
     VALUES (@user, @id, @deviceId, 'recording', @subject, @match,
             @templateId, @consentAt, @startedAt, @startedMs)`,
    {
      ...visit,
      ...subjectColumns(owner, visit),
      startedMs: Date.parse(visit.startedAt),
    },
  );
}

export function saveSubject(owner: Owner, id: string, subject: Subject): void {
  owner.run(
    `UPDATE visits SET subject = @subject, patient_match = @match WHERE ${THIS_VISIT}`,
    { id, ...subjectColumns(owner, subject) },
  );
}

const STATUS_PHRASES: Record<VisitStatus, string> = {
  recording: 'is still being recorded',
  parked: 'is parked',
  processing: 'is being processed',
  draft: 'has a draft note',
  final: 'has a final note',
  synced: 'is synced, and read-only',
  failed: 'could not be processed',
};

export const wrongState = ({ status }: Visit): ChartwrenError =>
  new ChartwrenError(
    'wrong_state',
    `That is not possible now: the visit ${STATUS_PHRASES[status]}`,
  );

/** The only way that a status changes. Each move replaces the last error. */
export function moveVisit(
  owner: Owner,
  visit: Visit,
  event: VisitEvent,
  error: Failure | null = null,
): void {
  const status = statusAfter(visit.status, event);
  if (!status) throw wrongState(visit);
  owner.run(
    `UPDATE visits SET status = @status, error = @error,
       finalised_at = CASE @status WHEN 'final' THEN @now WHEN 'synced' THEN finalised_at END,
       synced_at = CASE @status WHEN 'synced' THEN @now END
     WHERE ${THIS_VISIT}`,
    {
      id: visit.id,
      status,
      error: sealFailure(owner, error),
      now: new Date().toISOString(),
    },
  );
}

export function saveVisitError(
  owner: Owner,
  id: string,
  error: Failure | null,
): void {
  owner.run(`UPDATE visits SET error = @error WHERE ${THIS_VISIT}`, {
    id,
    error: sealFailure(owner, error),
  });
}

/** The device's timer and the audio heard both give a length; the longer holds. */
export function extendDuration(owner: Owner, id: string, seconds = 0): void {
  owner.run(
    `UPDATE visits SET duration_sec = max(duration_sec, @seconds) WHERE ${THIS_VISIT}`,
    { id, seconds: Math.round(seconds) },
  );
}

export function saveTemplateId(
  owner: Owner,
  id: string,
  templateId: string,
): void {
  owner.run(`UPDATE visits SET template_id = @templateId WHERE ${THIS_VISIT}`, {
    id,
    templateId,
  });
}
