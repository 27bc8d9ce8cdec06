import { Mutex } from 'async-mutex';
import type { Tabs } from './types';

const locks = new Map<string, Mutex>();

function mutexFor(lock: string): Mutex {
  const mutex = locks.get(lock) ?? new Mutex();
  locks.set(lock, mutex);
  return mutex;
}

/** A phone runs its screens and its background task in one runtime. */
export const tabs: Tabs = {
  exclusively: (lock, work) => mutexFor(lock).runExclusive(work),

  async claim(lock) {
    const mutex = mutexFor(lock);
    return mutex.isLocked() ? null : mutex.acquire();
  },

  join: () => ({ tell() {}, leave() {} }),
};
