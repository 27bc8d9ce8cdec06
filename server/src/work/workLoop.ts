import { ChartwrenError } from '@chartwren/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDiskFull } from '../storage/diskFull';
import { requestIds, type Log } from '../log';
import {
  StepInterrupted,
  URGENCIES,
  type RunStep,
  type StepRunner,
  type Urgency,
} from './steps';

/** One step for one record. It is offered for as long as the step is due. */
export interface Task {
  /** Two tasks with the same key never run at once. */
  key: string;
  /** Left out by a task that uses no model, and so takes no slot. */
  urgency?: Urgency;
  run(runStep: RunStep): Promise<void>;
  /** Must leave the task no longer due. */
  fail(failure: ChartwrenError): void;
}

export interface TaskSource {
  due(): Task[];
}

interface Running extends Task {
  done: Promise<void>;
  cancel: AbortController;
}

const MOST_INTERRUPTIONS = 5;
const INTERRUPTED_PAUSE_MS = 200;
const STORAGE_PAUSE_MS = 5000;

/** Slots beyond the runner's own, so that a Finish never waits for one. */
const EXTRA_SLOTS: Record<Urgency, number> = {
  awaited: 2,
  backlog: 0,
  live: -1,
};

const rank = ({ urgency }: Task): number =>
  urgency ? URGENCIES.indexOf(urgency) : -1;

/**
 * Runs whatever the database says is due. It holds no queue of its own, so a
 * restart resumes the work, and nothing can be queued twice. A task that is no
 * longer due, as when its visit is deleted, is cancelled.
 */
export class WorkLoop {
  readonly #running = new Map<string, Running>();
  readonly #stopping = new AbortController();
  #woken = false;

  constructor(
    private readonly sources: TaskSource[],
    private readonly runner: StepRunner,
    private readonly log: Log,
  ) {}

  start(): void {
    this.runner.start();
    this.wake();
  }

  wake(): void {
    if (this.#woken) return;
    this.#woken = true;
    requestIds.exit(() =>
      setImmediate(() => {
        this.#woken = false;
        if (!this.#stopping.signal.aborted) this.#startDueTasks();
      }),
    );
  }

  /** Steps under way are abandoned: they are still due at the next start. */
  async stop(): Promise<void> {
    this.#stopping.abort();
    await this.runner.stop();
    await Promise.all([...this.#running.values()].map(({ done }) => done));
  }

  #startDueTasks(): void {
    const tasks = this.sources.flatMap((source) => source.due());
    const due = new Set(tasks.map(({ key }) => key));
    for (const { key, cancel } of this.#running.values()) {
      if (!due.has(key)) cancel.abort();
    }
    for (const task of tasks.sort((a, b) => rank(a) - rank(b))) {
      const running = this.#running.get(task.key);
      // A step of a live visit becomes an awaited one at Finish.
      if (running) running.urgency = task.urgency;
      if (running || !this.#hasSlotFor(task)) continue;
      const cancel = new AbortController();
      const done = this.#perform(task, cancel.signal).finally(() => {
        this.#running.delete(task.key);
        this.wake();
      });
      this.#running.set(task.key, { ...task, done, cancel });
    }
  }

  #hasSlotFor({ urgency }: Task): boolean {
    if (!urgency) return true;
    // Live visits can catch up later: each awaited step keeps three slots clear.
    const weight = (task: Task): number =>
      urgency === 'live' && task.urgency === 'awaited' ? 3 : 1;
    const taken = [...this.#running.values()]
      .filter((task) => task.urgency)
      .reduce((total, task) => total + weight(task), 0);
    return taken < this.runner.slots + EXTRA_SLOTS[urgency];
  }

  async #perform(task: Task, signal: AbortSignal): Promise<void> {
    try {
      await this.#runOrFail(task, signal);
    } catch (err) {
      this.log.error({ err, task: task.key }, 'Work could not be stored');
      await this.#pause(STORAGE_PAUSE_MS);
    }
  }

  async #runOrFail(task: Task, signal: AbortSignal): Promise<void> {
    const { key, urgency = 'live' } = task;
    for (let tries = 1; !this.#stopping.signal.aborted; tries += 1) {
      try {
        const began = performance.now();
        await task.run((kind, input) =>
          this.runner.run(kind, input, { urgency, signal }),
        );
        const ms = Math.round(performance.now() - began);
        return this.log.debug({ task: key, urgency, ms }, 'Step');
      } catch (err) {
        if (this.#stopping.signal.aborted || signal.aborted) return;
        if (isDiskFull(err)) throw err;
        this.log.warn({ err, task: key, tries }, 'A step failed');
        if (!(err instanceof StepInterrupted) || tries > MOST_INTERRUPTIONS) {
          return task.fail(reasonFor(err));
        }
        await this.#pause(INTERRUPTED_PAUSE_MS * tries);
      }
    }
  }

  async #pause(ms: number): Promise<void> {
    const { signal } = this.#stopping;
    await sleep(ms, undefined, { signal }).catch(() => undefined);
  }
}

function reasonFor(error: unknown): ChartwrenError {
  if (error instanceof ChartwrenError) return error;
  return new ChartwrenError(
    'model_failed',
    error instanceof StepInterrupted
      ? 'The models kept stopping. The server may be short of memory.'
      : 'The models gave no usable result.',
  );
}
