import { LIMITS, type Patient, type Visit } from '@chartwren/core';
import dayjs from 'dayjs';
import {
  choiceOf,
  isTooShort,
  queueCreate,
  queueDelete,
  queuePark,
  queueProcess,
  queueResume,
} from '../queries/visitActions';
import { knownVisits } from '../queries/visitCache';
import { newId } from '../services/ids';
import type { PickedFile } from '../services/types';
import { requireWorkspace } from '../services/workspace';
import {
  discardRecording,
  finishRecording,
  startRecording,
} from '../store/recorderStore';
import { importAudio } from './importAudio';
import { defineRecordingKind } from './kinds';
import type { Take } from './types';

export interface VisitChoice {
  patient: Patient;
  templateId?: string;
  appointmentId?: string | null;
  consentAt: string;
}

/** Only the server, which decodes it, can tell how long an imported file is. */
function knownDuration({ segments, durationSec }: Take): number | undefined {
  const imported = segments.some(({ format }) => format === 'file');
  return imported ? undefined : durationSec;
}

defineRecordingKind('visit', {
  limitSeconds: LIMITS.recordingSeconds,
  saveEveryMs: 2_000,
  audioRoute: 'uploadVisitAudio',
  asksToRecover: true,
  isOnServer: (id) => knownVisits().has(id),
  onResume: (id) => queueResume({ params: { id } }),
  onPark: (id, take) =>
    queuePark({ params: { id }, body: { durationSec: knownDuration(take) } }),
  onFinish: (id, take) =>
    queueProcess({
      params: { id },
      body: { segments: take.segments, durationSec: knownDuration(take) },
    }),
  onDiscard: (id) => queueDelete({ params: { id } }),
});

function planVisit(choice: VisitChoice) {
  const { patient, templateId, appointmentId, consentAt } = choice;
  const visit = { id: newId(), startedAt: dayjs().format() };
  const body = { ...choiceOf(patient, appointmentId), templateId, consentAt };
  return {
    ...visit,
    create: () => queueCreate({ body: { ...visit, ...body } }),
  };
}

const starting = new Map<string, Promise<string>>();

/** Makes no visit unless the microphone starts. A double tap makes one. */
export function startVisit(choice: VisitChoice): Promise<string> {
  const { patient } = choice;
  const underWay = starting.get(patient.key);
  if (underWay) return underWay;

  const { id, startedAt, create } = planVisit(choice);
  const started = startRecording(
    { kind: 'visit', id, patient, startedAt },
    create,
  )
    .then(() => id)
    .finally(() => starting.delete(patient.key));
  starting.set(patient.key, started);
  return started;
}

export function resumeVisit({
  id,
  patient,
  startedAt,
}: Pick<Visit, 'id' | 'patient' | 'startedAt'>): Promise<void> {
  return startRecording({ kind: 'visit', id, patient, startedAt });
}

export async function finishVisit(
  id: string,
): Promise<'processing' | 'tooShort'> {
  const take = await finishRecording('visit', id);
  return isTooShort(knownDuration(take)) ? 'tooShort' : 'processing';
}

export function deleteVisit(id: string): Promise<void> {
  return discardRecording('visit', id);
}

/** Makes a finished visit of an audio file. Finish is what uploads it. */
export async function importVisit(
  choice: VisitChoice,
  file: PickedFile,
): Promise<string> {
  const workspace = requireWorkspace();
  const { id, create } = planVisit(choice);
  await importAudio(workspace, id, file, async () => {
    await workspace.recorder.park();
    await create();
  });
  await finishVisit(id);
  return id;
}
