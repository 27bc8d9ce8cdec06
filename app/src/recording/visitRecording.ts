import {
  ChartwrenError,
  LIMITS,
  type Patient,
  type Visit,
} from '@chartwren/core';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { queueAudio } from '../outbox/sender';
import {
  choiceOf,
  isTooShort,
  queueCreate,
  queueDelete,
  queuePark,
  queueProcess,
  queueResume,
} from '../queries/visitActions';
import { DeviceError } from '../services/deviceError';
import { newId } from '../services/ids';
import type { PickedFile } from '../services/types';
import { requireWorkspace } from '../services/workspace';
import {
  discardRecording,
  finishRecording,
  startRecording,
} from '../store/recorderStore';
import { defineRecordingKind } from './kinds';
import type { Take } from './types';

const MB = 1024 * 1024;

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

function checkSize({ size }: PickedFile): void {
  if (size === 0) throw new ChartwrenError('empty_file', t('device.emptyFile'));
  if (size <= LIMITS.recordingBytes) return;
  const limits = {
    hours: LIMITS.recordingSeconds / 3600,
    size: LIMITS.recordingBytes / MB,
  };
  throw new ChartwrenError('too_large', t('device.fileTooLarge', limits));
}

/** Makes a finished visit of an audio file. */
export async function importVisit(
  choice: VisitChoice,
  file: PickedFile,
): Promise<string> {
  checkSize(file);
  const { chunks, outbox, recorder } = requireWorkspace();
  const { id, create } = planVisit(choice);
  const whole = { segment: 0, start: 0, end: file.size };
  try {
    for (let start = 0; start < file.size; start += MB) {
      const end = Math.min(start + MB, file.size);
      const chunk = {
        ...whole,
        start,
        end,
        format: 'file',
        elapsedMs: 0,
      } as const;
      await chunks
        .write(id, chunk, await file.read(start, end))
        .catch((error: unknown) => {
          throw new DeviceError('storageFull', error);
        });
    }
    await recorder.park();
    await create();
  } catch (error) {
    await chunks.removeAll(id);
    throw error;
  }
  await queueAudio(outbox, 'uploadVisitAudio', id, whole);
  await finishVisit(id);
  return id;
}
