import type { Dictation } from '@chartwren/core';
import { dictatedText } from '@chartwren/scribe/dictation/dictatedText';
import { SpokenTriggers } from '@chartwren/scribe/dictation/spokenTriggers';
import { listPhrases } from '../phrases/phraseRows';
import { findRecording } from '../recordings/recordingRows';
import { countUtterances, readUtterances } from '../recordings/utterances';
import type { Changes } from '../storage/changes';
import type { Owner } from '../storage/owner';
import {
  requireDictation,
  requireDictationIdOfTake,
  takeIds,
  writeDictation,
  type StoredDictation,
} from './dictationRows';

function takeOf(owner: Owner, id: string): Dictation['takes'][number] {
  const { state = 'heard', error } = findRecording(owner, id) ?? {};
  return { id, state, errorMessage: error?.message ?? null };
}

/** Stores a dictation, with all that has been heard since its last edit. */
export function composeDictation(
  owner: Owner,
  changes: Changes,
  { dictation: before, written }: StoredDictation,
): Dictation {
  const ids = takeIds(owner, before.id);
  const heard = new Map(Object.entries(written.heard));
  const spoken = ids.flatMap((id) => readUtterances(owner, id, heard.get(id)));
  // After a restore, a text can hold words that are yet to be heard again.
  for (const id of ids) {
    heard.set(id, Math.max(heard.get(id) ?? 0, countUtterances(owner, id)));
  }
  const triggers = new SpokenTriggers(
    spoken.length > 0 ? listPhrases(owner) : [],
  );
  const dictation = {
    ...before,
    ...dictatedText(written.text, spoken, triggers),
    // The clock keeps it above what a device saw before a restore.
    revision: Math.max(before.revision + 1, Date.now()),
    heard: Object.fromEntries(heard),
    takes: ids.map((id) => takeOf(owner, id)),
  };
  writeDictation(owner, { dictation, written });
  changes.announce(owner, dictation.id);
  return dictation;
}

/** Follows each speech step of a take. Most steps end before a pause does. */
export function takeHeard(
  owner: Owner,
  changes: Changes,
  takeId: string,
): void {
  const stored = requireDictation(
    owner,
    requireDictationIdOfTake(owner, takeId),
  );
  const { heard, takes } = stored.dictation;
  const known = takes.find(({ id }) => id === takeId);
  const { state, errorMessage } = takeOf(owner, takeId);
  const isSame =
    heard[takeId] === countUtterances(owner, takeId) &&
    known?.state === state &&
    known.errorMessage === errorMessage;
  if (!isSame) composeDictation(owner, changes, stored);
}
