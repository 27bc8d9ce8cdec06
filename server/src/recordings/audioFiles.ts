import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { open, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db } from '../storage/db';
import type { Owner } from '../storage/owner';

export const AUDIO_FOLDER = 'audio';

/**
 * Encrypted chunks and speech checkpoints. They are kept out of the database,
 * so that no backup holds audio.
 */
export class AudioFiles {
  readonly #folder: string;

  constructor(
    private readonly db: Db,
    dataFolder: string,
  ) {
    this.#folder = join(dataFolder, AUDIO_FOLDER);
    mkdirSync(this.#folder, { recursive: true, mode: 0o700 });
  }

  /**
   * Puts the bytes on disk, then runs `adopt` in a transaction. The file stays
   * only if that returns true, having stored the name.
   */
  async write(
    owner: Owner,
    bytes: Uint8Array,
    adopt: (file: string) => boolean,
  ): Promise<void> {
    const file = randomUUID();
    let adopted = false;
    try {
      await writeFile(join(this.#folder, file), owner.sealBytes(bytes), {
        mode: 0o600,
        flush: true,
      });
      await this.#flushFolder();
      owner.transaction(() => {
        let wanted = false;
        // First in line, so that no later side effect can fail before it.
        owner.afterCommit(() => (adopted = wanted));
        wanted = adopt(file);
      });
    } finally {
      if (!adopted) this.#unlink(file);
    }
  }

  /** Undefined if the file is gone or damaged. */
  async read(owner: Owner, file: string): Promise<Buffer | undefined> {
    try {
      return owner.openBytes(await readFile(join(this.#folder, file)));
    } catch (error) {
      const { syscall, code } = error as NodeJS.ErrnoException;
      if (syscall && code !== 'ENOENT') throw error;
      return undefined;
    }
  }

  exists(file: string): boolean {
    return existsSync(join(this.#folder, file));
  }

  /** Unlinks the files whose rows have gone, once that is committed. */
  sweep(): void {
    this.db.afterCommit(() => {
      const spent = this.db.all<{ file: string }>(
        'SELECT file FROM spent_files',
      );
      // In this order, so that it makes room on a disk that is full.
      for (const { file } of spent) this.#unlink(file);
      if (spent.length > 0) this.db.run('DELETE FROM spent_files');
    });
  }

  /** Unlinks what a crash left behind. Call it before anything is written. */
  removeStrays(): void {
    const rows = this.db.all<{ file: string }>(
      `SELECT file FROM chunks WHERE file IS NOT NULL UNION ALL
       SELECT checkpoint_file FROM recordings WHERE checkpoint_file IS NOT NULL`,
    );
    const needed = new Set(rows.map(({ file }) => file));
    for (const file of readdirSync(this.#folder)) {
      if (!needed.has(file)) this.#unlink(file);
    }
  }

  #unlink(file: string): void {
    rmSync(join(this.#folder, file), { force: true, recursive: true });
  }

  /** A new file's name outlasts a power cut only once its folder is flushed. */
  async #flushFolder(): Promise<void> {
    if (process.platform === 'win32') return;
    const folder = await open(this.#folder);
    await folder.sync().finally(() => folder.close());
  }
}
