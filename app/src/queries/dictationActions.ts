import type { Dictation, DictationChoice, TextEdit } from '@chartwren/core';
import { defineOperation } from '../outbox/defineOperation';
import { forgetDictation, storeDictation } from './dictationCache';
import { invalidateRoute } from './routeQuery';
import { mergeEdits } from './textEdits';
import { choiceOf } from './visitActions';

const lane = ({ params }: { params: { id: string } }) => params.id;

function refresh(): void {
  invalidateRoute('getDictation');
  invalidateRoute('listDictations');
}

const queueSave = defineOperation('saveDictation', {
  lane,
  topic: () => 'text',
  merge: mergeEdits,
  onSent: storeDictation,
  onRefused: refresh,
});

export const queueDeleteDictation = defineOperation('deleteDictation', {
  lane,
  deletes: true,
  onSent: (_reply, { params }) => forgetDictation(params.id),
});

export const recordDictationExport = defineOperation('recordDictationExport', {
  lane,
});

export const queueOpenTake = defineOperation('openTake', {
  lane,
  creates: true,
  onSent: storeDictation,
});

export const queueTranscribe = defineOperation('transcribeDictation', {
  lane: ({ body }) => body.takeId,
  audioRoute: 'uploadDictationAudio',
  cancels: ['transcribeDictation'],
  onSent: ({ missing, ...dictation }) => storeDictation(dictation),
});

export const queueDiscardTake = defineOperation('discardTake', {
  lane,
  deletes: true,
  onSent: refresh,
});

export function dictationChoice({
  kind,
  patient,
  createdAt,
}: Dictation): DictationChoice {
  return { kind, patient: patient && choiceOf(patient), createdAt };
}

export function saveDictation(
  dictation: Dictation,
  edit: TextEdit,
): Promise<void> {
  const { id, heard } = dictation;
  return queueSave({
    params: { id },
    body: { ...dictationChoice(dictation), ...edit, heard },
  });
}
