import type { Owner } from './owner';

/** Tells the work loop and waiting requests that a record has changed. */
export class Changes {
  readonly #waiting = new Map<string, Set<() => void>>();
  readonly #listeners = new Set<() => void>();
  #closed = false;

  /** Within a transaction, it takes effect after the commit. */
  announce(owner: Owner, id: string): void {
    owner.afterCommit(() => {
      for (const wake of this.#waiting.get(keyOf(owner, id)) ?? []) wake();
    });
    this.announceWork(owner);
  }

  /** For a change that makes work, but that no request is waiting to see. */
  announceWork(owner: Owner): void {
    for (const listener of this.#listeners) owner.afterCommit(listener);
  }

  onWork(listener: () => void): void {
    this.#listeners.add(listener);
  }

  /** Resolves at the record's next change, or after `ms` at the latest. */
  next(owner: Owner, id: string, ms: number): Promise<void> {
    const key = keyOf(owner, id);
    const waiters = this.#waiting.get(key) ?? new Set();
    this.#waiting.set(key, waiters);
    return new Promise((resolve) => {
      const wake = (): void => {
        clearTimeout(timer);
        waiters.delete(wake);
        if (waiters.size === 0) this.#waiting.delete(key);
        resolve();
      };
      const timer = setTimeout(wake, this.#closed ? 0 : ms);
      waiters.add(wake);
    });
  }

  /** Resolves once `done()` holds, or after `ms` at the latest. */
  async until(
    owner: Owner,
    id: string,
    ms: number,
    done: () => boolean,
  ): Promise<void> {
    const deadline = performance.now() + ms;
    while (!this.#closed && performance.now() < deadline && !done()) {
      await this.next(owner, id, deadline - performance.now());
    }
  }

  /** Ends every wait, so that none holds up a shutdown. */
  close(): void {
    this.#closed = true;
    for (const waiters of this.#waiting.values()) {
      for (const wake of waiters) wake();
    }
  }
}

const keyOf = ({ userId }: Owner, id: string): string => `${userId}/${id}`;
