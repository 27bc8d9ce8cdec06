import { ChartwrenError, LIMITS } from '@chartwren/core';
import { t } from 'i18next';
import { DeviceError } from '../services/deviceError';
import type { PickedFile } from '../services/types';
import type { Workspace } from '../services/workspace';
import { tabs } from '../storage/tabs';

const FOLDER = 'importing';
const MB = 1024 * 1024;

function checkSize({ size }: PickedFile): void {
  if (size === 0) throw new ChartwrenError('empty_file', t('device.emptyFile'));
  if (size <= LIMITS.recordingBytes) return;
  const limit = { size: LIMITS.recordingBytes / MB };
  throw new ChartwrenError('too_large', t('device.fileTooLarge', limit));
}

function noRoom(error: unknown): never {
  throw new DeviceError('storageFull', error);
}

/** Stores a file as a visit's audio, and makes the visit once all of it is in. */
export async function importAudio(
  { vault, chunks }: Workspace,
  id: string,
  file: PickedFile,
  create: () => Promise<void>,
): Promise<void> {
  checkSize(file);
  const place = { segment: 0, format: 'file', elapsedMs: 0 } as const;
  await tabs.exclusively(FOLDER, async () => {
    await vault.writeJson(`${FOLDER}/${id}`, null).catch(noRoom);
    try {
      for (let start = 0; start < file.size; start += MB) {
        const end = Math.min(start + MB, file.size);
        const bytes = await file.read(start, end);
        await chunks.write(id, { ...place, start, end }, bytes).catch(noRoom);
      }
      await create();
    } catch (error) {
      await chunks.removeAll(id);
      throw error;
    } finally {
      await vault.remove(`${FOLDER}/${id}`);
    }
  });
}

/** Clears up after an import that a kill cut short. The user has the file. */
export function discardBrokenImports({ vault, recorder }: Workspace) {
  return tabs.exclusively(FOLDER, async () => {
    for (const id of await vault.list(FOLDER)) {
      await recorder.discard({ kind: 'visit', id });
      await vault.remove(`${FOLDER}/${id}`);
    }
  });
}
