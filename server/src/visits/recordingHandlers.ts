import {
  ChartwrenError,
  comparablePatientKey,
  LIMITS,
  type Visit,
} from '@chartwren/core';
import { isSameDevice } from '../accounts/devices';
import { OK, type Caller, type Handlers } from '../http/handler';
import { requireTimeLeft } from '../recordings/segments';
import { missingRecord, wasDeleted } from '../storage/deletions';
import type { VisitDependencies } from './dependencies';
import { beginDrafting, setDueStep } from './draftingRows';
import { requestHistory } from './historyWork';
import {
  extendDuration,
  findVisit,
  insertVisit,
  moveVisit,
  requireVisit,
} from './visitRows';
import { chosenSubject } from './visits';

/** A visit from its start to Finish. Each call may be repeated to no effect. */
export function recordingHandlers(dependencies: VisitDependencies): Handlers {
  const { visits, recordings, changes, links } = dependencies;
  return {
    createVisit: ({ body }, caller) => {
      const { id, consentAt, startedAt } = body;
      const subject = chosenSubject(body);
      if (wasDeleted(caller, id)) throw missingRecord(caller, id, 'visit');
      const existing = findVisit(caller, id);
      if (existing) {
        requireSamePatient(existing, subject.patient.key);
        return visits.detail(caller, id);
      }

      requireRoom(caller);
      parkCurrentVisit(caller);
      insertVisit(caller, {
        ...subject,
        id,
        deviceId: caller.deviceId,
        // Not looked up yet: a template made offline may arrive after its visit.
        templateId: body.templateId ?? links.template(caller).id,
        consentAt,
        startedAt,
      });
      recordings.open(caller, id, 'visit');
      beginDrafting(caller, id);
      visits.search.update(caller, id, subject.patient);
      caller.audit('consent', id);
      changes.announce(caller, id);
      return visits.detail(caller, id);
    },

    uploadVisitAudio: async ({ params: { id }, query, body }, caller) => {
      requireOwnRecording(caller, id);
      await recordings.store(caller, id, query, body);
      return OK;
    },

    parkVisit: ({ params: { id }, body }, caller) => {
      const visit = requireOwnRecording(caller, id);
      if (visit.status !== 'parked') moveVisit(caller, visit, 'park');
      extendDuration(caller, id, body.durationSec);
      return visits.detail(caller, id);
    },

    resumeVisit: ({ params: { id } }, caller) => {
      const visit = requireOwnRecording(caller, id);
      if (visit.status !== 'recording') {
        parkCurrentVisit(caller);
        moveVisit(caller, visit, 'resume');
        requireTimeLeft({ mode: 'visit', audioSeconds: visit.durationSec }, 0);
      }
      return visits.detail(caller, id);
    },

    processVisit: ({ params: { id }, body }, caller) => {
      const visit = requireVisit(caller, id);
      const isRetry = visit.status === 'failed';
      const isFinish = ['recording', 'parked'].includes(visit.status);
      if (!isRetry && !isFinish) {
        return { ...visits.detail(caller, id), missing: [] };
      }
      if (isFinish || body.segments?.length || body.lost?.length) {
        requireOwnRecording(caller, id);
      }

      const missing = recordings.finish(caller, id, body);
      if (missing.length === 0) {
        moveVisit(caller, visit, isRetry ? 'retry' : 'finish');
        extendDuration(caller, id, body.durationSec);
        requestHistory(caller, id);
        if (recordings.progress(caller, id)?.state === 'heard') {
          setDueStep(caller, id, 'findings');
        }
        changes.announce(caller, id);
      }
      return { ...visits.detail(caller, id), missing };
    },
  };
}

function requireOwnRecording(caller: Caller, id: string): Visit {
  const visit = requireVisit(caller, id);
  if (isSameDevice(visit.deviceId, caller.deviceId)) return visit;
  throw new ChartwrenError(
    'wrong_state',
    'This recording belongs to the device that made it',
  );
}

function requireSamePatient({ patientKey }: Visit, key: string): void {
  if (comparablePatientKey(patientKey) === comparablePatientKey(key)) return;
  throw new ChartwrenError(
    'conflict',
    "That id is already in use, for another patient's visit",
  );
}

function requireRoom(caller: Caller): void {
  const { visitsPerUser: most } = LIMITS;
  const isFull = caller.get(
    'SELECT 1 FROM visits WHERE user_id = @user LIMIT 1 OFFSET @most - 1',
    { most },
  );
  if (!isFull) return;
  throw new ChartwrenError(
    'limit_reached',
    `An account is limited to ${most.toLocaleString('en-US')} visits. Delete some to make room.`,
  );
}

function parkCurrentVisit(caller: Caller): void {
  const current = caller.all<{ id: string }>(
    `SELECT id FROM visits
     WHERE user_id = @user AND status = 'recording' AND device_id = @deviceId`,
    { deviceId: caller.deviceId },
  );
  for (const { id } of current) {
    moveVisit(caller, requireVisit(caller, id), 'park');
  }
}
