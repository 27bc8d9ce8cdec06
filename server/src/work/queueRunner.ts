import { Queue } from 'bullmq';
import { randomUUID } from 'node:crypto';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { outputOf, type Outcome } from './outcome';
import { QueueLink, type JobData } from './queueLink';
import {
  URGENCIES,
  type Readiness,
  type RunOptions,
  type StepInput,
  type StepKind,
  type StepOutput,
  type StepRunner,
} from './steps';

/** In case a notice was missed, or the queue restarted without its jobs. */
const LOOK_AGAIN_MS = 2000;

const INTERRUPTED: Outcome = { interrupted: true };

/** Hands steps to `chartwren worker` processes through BullMQ. */
export class QueueRunner implements StepRunner {
  readonly slots = 32;
  readonly #link: QueueLink;
  readonly #queue: Queue<JobData>;
  /** For each job that is out, how to end the wait for it. */
  readonly #waiting = new Map<string, (outcome: Outcome) => void>();
  #cleared: Promise<unknown> = Promise.resolve();
  #stopped = false;

  constructor(
    settings: Settings,
    private readonly log: Log,
  ) {
    this.#link = new QueueLink(settings, log);
    const { name, connection } = this.#link;
    this.#queue = new Queue(name, { connection });
    this.#queue.on('error', this.#link.noteError);
    this.#link.on('finished', (jobId) => this.#lookAt(jobId));
  }

  /** Jobs from before a restart are void: the database says what is due. */
  start(): void {
    this.log.info({ queue: this.#link.name }, 'Steps go to the queue');
    this.#cleared = this.#queue
      .obliterate({ force: true })
      .catch((err: unknown) => this.#warn(err));
  }

  async run<K extends StepKind>(
    kind: K,
    input: StepInput<K>,
    { urgency, signal }: RunOptions,
  ): Promise<StepOutput<K>> {
    if (this.#stopped || signal?.aborted) return outputOf(INTERRUPTED);
    const jobId = randomUUID();
    const step = this.#link.pack(jobId, 'step', { kind, input });
    const priority = URGENCIES.indexOf(urgency) + 1;

    let added = false;
    const look = (): void => {
      if (!added || !this.#waiting.has(jobId)) return;
      if (signal?.aborted) this.#withdraw(jobId);
      else this.#lookAt(jobId);
    };
    const timer = setInterval(look, LOOK_AGAIN_MS);
    signal?.addEventListener('abort', look);
    const outcome = await new Promise<Outcome>((settle) => {
      this.#waiting.set(jobId, settle);
      this.#cleared
        .then(() => this.#queue.add(kind, { step }, { jobId, priority }))
        .then(
          () => (added = true),
          (err: unknown) => this.#giveUp(jobId, err),
        );
    });
    clearInterval(timer);
    this.#waiting.delete(jobId);
    this.#queue.remove(jobId).catch((err: unknown) => this.#warn(err));
    return outputOf(outcome);
  }

  async readiness(): Promise<Readiness> {
    if (this.#link.connection.status !== 'ready') return 'unavailable';
    return (await this.#queue.getWorkersCount()) > 0 ? 'ready' : 'unavailable';
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    for (const settle of this.#waiting.values()) settle(INTERRUPTED);
    await this.#queue.close();
    this.#link.close();
  }

  /** A job in a worker's hands cannot be removed, so it is stopped and awaited. */
  #withdraw(jobId: string): void {
    this.#link.tell('cancelled', jobId);
    this.#queue.remove(jobId).then(
      () => this.#lookAt(jobId),
      (err: unknown) => this.#giveUp(jobId, err),
    );
  }

  #lookAt(jobId: string): void {
    if (!this.#waiting.has(jobId)) return;
    this.#outcomeOf(jobId).then(
      (outcome) => outcome && this.#waiting.get(jobId)?.(outcome),
      (err: unknown) => this.#giveUp(jobId, err),
    );
  }

  async #outcomeOf(jobId: string): Promise<Outcome | undefined> {
    const state = await this.#queue.getJobState(jobId);
    if (state === 'failed' || state === 'unknown') return INTERRUPTED;
    if (state !== 'completed') return undefined;
    const data = (await this.#queue.getJob(jobId))?.data;
    return data && 'outcome' in data
      ? this.#link.unpack(jobId, 'outcome', data.outcome)
      : INTERRUPTED;
  }

  #giveUp(jobId: string, error: unknown): void {
    this.#warn(error);
    this.#waiting.get(jobId)?.(INTERRUPTED);
  }

  #warn(err: unknown): void {
    if (!this.#stopped) this.log.warn({ err }, 'A call to the queue failed');
  }
}
