import {
  chosenPatient,
  LIMITS,
  statusAfter,
  TOO_SHORT_MESSAGE,
  toTranscript,
  type Patient,
  type PatientChoice,
  type RouteInput,
  type VisitDetail,
  type VisitEvent,
} from '@chartwren/core';
import { defineOperation } from '../outbox/defineOperation';
import { findWorkspace } from '../services/workspace';
import { usePreferenceStore } from '../store/preferenceStore';
import { forgetVisit, knownVisits, storeVisit } from './visitCache';
import { CANCELLED_BY_EDIT, defineVisitOperation } from './visitOperation';

function moved(visit: VisitDetail, event: VisitEvent): VisitDetail {
  const status = statusAfter(visit.status, event);
  if (!status) return visit;
  return { ...visit, status, errorCode: null, errorMessage: null };
}

export function isTooShort(durationSec?: number): boolean {
  return durationSec !== undefined && durationSec < LIMITS.minSpeechSeconds;
}

export function choiceOf(
  { key, displayLabel, dob }: Patient,
  appointmentId?: string | null,
): PatientChoice {
  return { patientKey: key, displayLabel, dob, appointmentId };
}

export const queueCreate = defineOperation('createVisit', {
  lane: ({ body }) => body.id,
  creates: true,
  onSent: storeVisit,
});

/**
 * A server restored from a backup lacks its latest visits. (A deleted one it
 * reports as deleted.) This device has all that is needed to make one again.
 */
export async function recreateVisit(id: string): Promise<void> {
  const visit = knownVisits().get(id);
  if (!visit) return;
  const { patient, appointmentId, templateId, consentAt, startedAt } = visit;
  const choice = choiceOf(patient, appointmentId);
  await findWorkspace()?.outbox.recreate({
    lane: id,
    route: 'createVisit',
    creates: true,
    input: { body: { ...choice, id, templateId, consentAt, startedAt } },
  });
}

export const queuePark = defineVisitOperation('parkVisit', {
  replay: (visit, { body }) => ({
    ...moved(visit, 'park'),
    durationSec: body?.durationSec ?? visit.durationSec,
  }),
});

export const queueResume = defineVisitOperation('resumeVisit', {
  replay: (visit) => moved(visit, 'resume'),
});

export const queueProcess = defineVisitOperation('processVisit', {
  audioRoute: 'uploadVisitAudio',
  merge: (_, later) => later,
  replay(visit, { body }) {
    const processing = {
      ...moved(visit, visit.status === 'failed' ? 'retry' : 'finish'),
      durationSec: body?.durationSec ?? visit.durationSec,
    };
    if (!isTooShort(body?.durationSec)) return processing;
    return {
      ...moved(processing, 'tooShort'),
      errorCode: 'too_short',
      errorMessage: TOO_SHORT_MESSAGE,
    };
  },
});

export const queueDelete = defineVisitOperation('deleteVisit', {
  deletes: true,
  onSent: (_, { params }) => forgetVisit(params.id),
});

const queueFinalise = defineVisitOperation('finaliseVisit', {
  needsAllEarlier: true,
  replay: (visit, { body }) =>
    visit.note?.revision === body.revision ? moved(visit, 'finalise') : visit,
  onSent: ({ id }) =>
    usePreferenceStore.getState().clearAudioAfterFinalise &&
    findWorkspace()?.recorder.erase(id),
});

const queueReopen = defineVisitOperation('reopenVisit', {
  cancels: CANCELLED_BY_EDIT,
  replay: (visit) => ({ ...moved(visit, 'edit'), finalisedAt: null }),
});

const queuePatient = defineVisitOperation('changePatient', {
  cancels: CANCELLED_BY_EDIT,
  replay: (visit, { body }) => ({
    ...moved(visit, 'edit'),
    patientKey: body.patientKey,
    patient: chosenPatient(body),
    appointmentId: body.appointmentId ?? null,
    finalisedAt: null,
  }),
});

const queueCorrection = defineVisitOperation('correctUtterance', {
  replay(visit, { params, body }) {
    const utterances = visit.transcript?.utterances.map((utterance, index) =>
      index === params.index ? { ...utterance, ...body } : utterance,
    );
    return {
      ...visit,
      transcript: utterances ? toTranscript(utterances) : null,
    };
  },
});

const queueExport = defineVisitOperation('recordExport', {});

export function retryVisit(id: string): Promise<void> {
  return queueProcess({ params: { id }, body: {} });
}

/** Signs the revision in `visit`. The server refuses it if there is a newer. */
export async function finaliseVisit({ id, note }: VisitDetail): Promise<void> {
  if (!note) return;
  await queueFinalise(
    { params: { id }, body: { revision: note.revision } },
    ({ route, refusal }) => route === 'finaliseVisit' && refusal !== null,
  );
}

export function reopenVisit(id: string): Promise<void> {
  return queueReopen({ params: { id } });
}

export function changePatient(
  id: string,
  patient: Patient,
  appointmentId?: string | null,
): Promise<void> {
  return queuePatient({
    params: { id },
    body: choiceOf(patient, appointmentId),
  });
}

export function correctUtterance(
  id: string,
  index: number,
  body: NonNullable<RouteInput<'correctUtterance'>['body']>,
): Promise<void> {
  return queueCorrection({ params: { id, index }, body });
}

export function recordExport(id: string): Promise<void> {
  return queueExport({ params: { id } });
}
