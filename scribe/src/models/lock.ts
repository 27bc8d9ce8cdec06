import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';

const STALE_MS = 30_000;
const POLL_MS = 200;

async function acquire(path: string): Promise<() => Promise<void>> {
  for (;;) {
    try {
      return await lockfile.lock(path, {
        realpath: false,
        stale: STALE_MS,
        // The default ends the process. The lock only spares double work:
        // what is made under it is checked, then renamed into place.
        onCompromised: () => undefined,
      });
    } catch (error) {
      // The library's own retries would also wait on a read-only folder.
      if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
      await sleep(POLL_MS);
    }
  }
}

/** Lets one process at a time make `path`. A dead holder's lock runs out. */
export async function withLock<T>(
  path: string,
  work: () => Promise<T>,
): Promise<T> {
  await mkdir(dirname(path), { recursive: true });
  const release = await acquire(path);
  try {
    return await work();
  } finally {
    await release().catch(() => undefined);
  }
}
