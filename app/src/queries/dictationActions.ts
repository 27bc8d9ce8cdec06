import {
  emptyDictation,
  type Dictation,
  type DictationChoice,
  type TextEdit,
} from '@chartwren/core';
import dayjs from 'dayjs';
import { defineOperation } from '../outbox/defineOperation';
import { findWorkspace } from '../services/workspace';
import {
  dictationOfTake,
  forgetDictation,
  storeDictation,
} from './dictationCache';
import { invalidateRoute } from './routeQuery';
import { mergeEdits } from './textEdits';
import { choiceOf } from './visitActions';

const TEXT = 'text';

const lane = ({ params }: { params: { id: string } }) => params.id;

function refresh(): void {
  invalidateRoute('getDictation');
  invalidateRoute('listDictations');
}

const queueSave = defineOperation('saveDictation', {
  lane,
  topic: () => TEXT,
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

export function blankDictation(id: string): Dictation {
  const createdAt = dayjs().format();
  return emptyDictation(id, { kind: 'quickNote', patient: null, createdAt });
}

/**
 * Gives a restored server a take that it lacks, and the text that this device
 * last saw. If that too is gone, the take becomes a dictation of its own. Every
 * tab does this, so no id is made at random.
 */
export async function recreateTake(id: string): Promise<void> {
  const outbox = findWorkspace()?.outbox;
  if (!outbox) return;
  const dictation = dictationOfTake(id) ?? blankDictation(`${id}-text`);
  const { id: dictationId, text, version, takes } = dictation;
  // An edit that is still queued carries a newer text.
  if (text && outbox.lane(dictationId).every(({ topic }) => topic !== TEXT)) {
    await saveDictation(dictation, {
      text,
      version: version ?? id,
      basedOn: version,
    });
  }
  const position = Math.max(
    0,
    takes.findIndex((take) => take.id === id),
  );
  await outbox.recreate({
    lane: id,
    route: 'openTake',
    creates: true,
    input: {
      params: { id },
      body: { ...dictationChoice(dictation), dictationId, position },
    },
  });
}
