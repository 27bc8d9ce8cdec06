import { LIMITS, type Dictation } from '@chartwren/core';
import dayjs from 'dayjs';
import {
  dictationChoice,
  queueDeleteDictation,
  queueDiscardTake,
  queueOpenTake,
  queueTranscribe,
} from '../queries/dictationActions';
import { newId } from '../services/ids';
import { discardRecording, startRecording } from '../store/recorderStore';
import { defineRecordingKind } from './kinds';
import type { Take } from './types';

/** A take is never resumed: however it ends, it is transcribed. */
function transcribe(takeId: string, { segments }: Take): Promise<void> {
  return queueTranscribe({ body: { takeId, segments, wait: 0 } });
}

defineRecordingKind('dictation', {
  limitSeconds: LIMITS.dictationSeconds,
  saveEveryMs: LIMITS.dictationSendMs,
  audioRoute: 'uploadDictationAudio',
  asksToRecover: false,
  onPark: transcribe,
  onFinish: transcribe,
  onDiscard: (id) => queueDiscardTake({ params: { id } }),
});

/** Turns the microphone on. What is said is added to the end of the text. */
export function startTake(dictation: Dictation): Promise<void> {
  const { id: dictationId, patient, takes } = dictation;
  const id = newId();
  const body = {
    ...dictationChoice(dictation),
    dictationId,
    position: takes.length,
  };
  return startRecording(
    { kind: 'dictation', id, patient, startedAt: dayjs().format() },
    () => queueOpenTake({ params: { id }, body }),
  );
}

export async function deleteDictation({ id, takes }: Dictation): Promise<void> {
  for (const take of takes) await discardRecording('dictation', take.id);
  await queueDeleteDictation({ params: { id } });
}
