import { z } from 'zod';
import { storedOperationSchema } from '../outbox/operation';
import type { Outbox } from '../outbox/outbox';
import type { Vault } from '../storage/vault';
import { kindOf } from './kinds';
import { recordingSchema, type Recording } from './types';

const FOLDER = 'recording';
const RESERVE = { folder: 'reserve', file: 'reserve/space', bytes: 512 * 1024 };

const entrySchema = z.object({
  recording: recordingSchema,
  /** The write that makes its record, if that was still unsent. */
  create: storedOperationSchema.optional(),
});

/** Notes on disk which recordings are open, so that a kill can be told. */
export class Journal {
  constructor(
    private readonly vault: Vault,
    private readonly outbox: Outbox,
  ) {}

  open(recording: Recording): Promise<void> {
    const create = this.outbox
      .lane(recording.id)
      .find(({ creates }) => creates);
    return this.vault.writeJson(`${FOLDER}/${recording.id}`, {
      recording,
      create,
    });
  }

  close(id: string): Promise<void> {
    return this.vault.remove(`${FOLDER}/${id}`);
  }

  openIds(): Promise<string[]> {
    return this.vault.list(FOLDER);
  }

  /**
   * A lane's file is rewritten all through a recording, so a power cut may tear
   * it. This entry is written once, and holds what the lane cannot do without.
   */
  async reopen(id: string): Promise<Recording | undefined> {
    const entry = await this.vault.readJson(`${FOLDER}/${id}`, entrySchema);
    if (!entry) return undefined;
    const { recording, create } = entry;
    // Sent again after a change of patient, it would be refused and stop the lane.
    const wasSent = kindOf(recording).isOnServer?.(id);
    if (create && !wasSent && this.outbox.lane(id).length === 0) {
      await this.outbox.add(create);
    }
    return recording;
  }

  /** Sets aside the room that parking will need if the disk fills up. */
  async reserveSpace(): Promise<void> {
    if ((await this.vault.list(RESERVE.folder)).length > 0) return;
    await this.vault.write(RESERVE.file, new Uint8Array(RESERVE.bytes));
  }

  releaseSpace(): Promise<void> {
    return this.vault.remove(RESERVE.file);
  }
}
