import {
  chosenPatient,
  type RouteInput,
  type Visit,
  type VisitDetail,
} from '@chartwren/core';
import { useSignInStore } from '../store/signInState';

/** A list's row as a visit whose note has not been loaded. */
export function withoutNote(visit: Visit): VisitDetail {
  return {
    note: null,
    codes: [],
    insights: [],
    transcript: null,
    regenerating: false,
    canUndoRegenerate: false,
    emrEntries: [],
    addenda: [],
    ...visit,
  };
}

/** The visit that the server will make of this request. */
export function newVisit(body: RouteInput<'createVisit'>['body']): VisitDetail {
  const { user, deviceId } = useSignInStore.getState();
  return withoutNote({
    id: body.id,
    patientKey: body.patientKey,
    patient: chosenPatient(body),
    appointmentId: body.appointmentId ?? null,
    templateId: body.templateId ?? user?.defaultTemplateId ?? '',
    status: 'recording',
    deviceId,
    durationSec: 0,
    segments: 0,
    consentAt: body.consentAt,
    startedAt: body.startedAt,
    localDate: body.startedAt.slice(0, 'YYYY-MM-DD'.length),
    finalisedAt: null,
    syncedAt: null,
    errorCode: null,
    errorMessage: null,
    toCheck: 0,
  });
}
