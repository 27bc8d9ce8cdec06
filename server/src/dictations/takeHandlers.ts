import {
  ChartwrenError,
  emptyDictation,
  longTextSchema,
} from '@chartwren/core';
import { OK, type Handlers } from '../http/handler';
import type { Recordings } from '../recordings/recordings';
import type { Changes } from '../storage/changes';
import { markDeleted, missingRecord, wasDeleted } from '../storage/deletions';
import type { Owner } from '../storage/owner';
import {
  addTake,
  findDictation,
  requireDictation,
  requireDictationIdOfTake,
  writeDictation,
} from './dictationRows';
import { composeDictation, takeHeard } from './dictationText';

export interface DictationDeps {
  changes: Changes;
  recordings: Recordings;
}

export function removeTake(
  owner: Owner,
  recordings: Recordings,
  id: string,
): void {
  recordings.remove(owner, id);
  markDeleted(owner, id);
}

/** Speech is never cut short, so a full dictation refuses the next take. */
function requireRoom(text: string): void {
  const [issue] = longTextSchema.safeParse(`${text} `).error?.issues ?? [];
  if (issue) throw new ChartwrenError('invalid_input', issue.message);
}

export function takeHandlers({ changes, recordings }: DictationDeps): Handlers {
  return {
    openTake({ params: { id }, body }, caller) {
      const { dictationId, position } = body;
      const gone = [dictationId, id].find((each) => wasDeleted(caller, each));
      if (gone) throw missingRecord(caller, gone, 'dictation');
      const stored = findDictation(caller, dictationId) ?? {
        dictation: emptyDictation(dictationId, body),
        written: { text: '', heard: {} },
      };
      requireRoom(stored.dictation.text);
      writeDictation(caller, stored);
      recordings.open(caller, id, 'dictation');
      addTake(caller, { id, dictationId, position });
      if (requireDictationIdOfTake(caller, id) !== dictationId) {
        throw new ChartwrenError('conflict', 'That id is already in use');
      }
      caller.audit('edit', dictationId);
      return composeDictation(caller, changes, stored);
    },

    async uploadDictationAudio({ params: { id }, query, body }, caller) {
      requireDictationIdOfTake(caller, id);
      await recordings.store(caller, id, query, body);
      return OK;
    },

    async transcribeDictation({ body: { takeId, wait, ...manifest } }, caller) {
      const id = requireDictationIdOfTake(caller, takeId);
      const missing = caller.transaction(() => {
        const ranges = recordings.finish(caller, takeId, manifest);
        takeHeard(caller, changes, takeId);
        return ranges;
      });
      const settled = () =>
        recordings.progress(caller, takeId)?.state !== 'finishing';
      await changes.until(caller, takeId, wait * 1000, settled);
      return { ...requireDictation(caller, id).dictation, missing };
    },

    discardTake({ params: { id } }, caller) {
      const { dictation } = requireDictation(
        caller,
        requireDictationIdOfTake(caller, id),
      );
      const { text, heard } = dictation;
      removeTake(caller, recordings, id);
      composeDictation(caller, changes, {
        dictation,
        written: { text, heard },
      });
      return OK;
    },
  };
}
