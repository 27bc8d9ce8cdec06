import { fork, type ChildProcess } from 'node:child_process';
import { availableParallelism } from 'node:os';
import type { Log } from '../log';
import { MODEL_PROCESS } from '../paths';
import type { Settings } from '../settings';
import type { FromChild, ModelNews, ToChild } from './childMessages';
import { outputOf, type Outcome } from './outcome';
import {
  StepInterrupted,
  type Readiness,
  type RunOptions,
  type StepInput,
  type StepKind,
  type StepOutput,
  type StepRunner,
} from './steps';

export interface ChildOptions {
  settings: Settings;
  log: Log;
  onNews?: (news: ModelNews) => void;
  program?: typeof MODEL_PROCESS;
}

interface Pending {
  message: ToChild;
  settle(outcome: Outcome): void;
  timer?: NodeJS.Timeout;
}

const NO_MODELS: Outcome = {
  failure: {
    code: 'models_missing',
    message:
      'The server could not load its models. Tell whoever runs it, then retry.',
  },
};

/**
 * Runs steps in a child process, so that no model can block or crash the API.
 * A child that dies or hangs is replaced.
 */
export class ChildRunner implements StepRunner {
  readonly slots: number;
  readonly #pending = new Map<number, Pending>();
  #child: ChildProcess | undefined;
  #readiness: Readiness = 'unavailable';
  #onLoaded: ((loaded: boolean) => void) | undefined;
  #lastId = 0;
  #stopped = false;

  constructor(private readonly options: ChildOptions) {
    const { threads = availableParallelism() } = options.settings;
    this.slots = Math.max(2, threads);
  }

  get pid(): number | undefined {
    return this.#child?.pid;
  }

  start(): void {
    if (this.#child || this.#stopped) return;
    const { settings, log, program = MODEL_PROCESS } = this.options;
    const child = fork(program.file, {
      execArgv: program.execArgv,
      serialization: 'advanced',
    });
    this.#child = child;
    this.#readiness = 'loading';
    child.on('message', (message: FromChild) => {
      if (child === this.#child) this.#receive(message);
    });
    const lost = (detail: object): void => {
      if (child !== this.#child) return;
      log.warn(detail, 'The model process ended');
      this.#replace();
    };
    child.on('error', (err) => lost({ err }));
    child.on('exit', (status, signal) => lost({ status, signal }));
    this.#send({ type: 'load', settings });
  }

  /** Starts, and resolves to whether the models could be loaded. */
  load(): Promise<boolean> {
    this.start();
    return new Promise((resolve) => (this.#onLoaded = resolve));
  }

  async run<K extends StepKind>(
    kind: K,
    input: StepInput<K>,
    { signal }: Pick<RunOptions, 'signal'> = {},
  ): Promise<StepOutput<K>> {
    if (this.#stopped || signal?.aborted) throw new StepInterrupted();
    this.start();
    const id = (this.#lastId += 1);
    signal?.addEventListener('abort', () => this.#cancel(id));
    const outcome = await new Promise<Outcome>((settle) => {
      const message = { type: 'step', id, kind, input } as const;
      this.#pending.set(id, { message, settle });
      this.#sendWaiting();
    });
    return outputOf(outcome);
  }

  readiness(): Promise<Readiness> {
    return Promise.resolve(this.#readiness);
  }

  stop(): Promise<void> {
    this.#stopped = true;
    this.#end({ interrupted: true });
    return Promise.resolve();
  }

  #receive(message: FromChild): void {
    if (message.type === 'done') {
      return this.#settle(message.id, message.outcome);
    }
    if (message.type === 'alive') {
      this.#pending.get(message.id)?.timer?.refresh();
      return;
    }
    this.options.onNews?.(message);
    if (message.type === 'unavailable') this.#end(NO_MODELS);
    if (message.type === 'loaded') {
      this.#readiness = 'ready';
      this.options.log.info({ pid: this.pid }, 'The models are loaded');
      this.#onLoaded?.(true);
      this.#sendWaiting();
    }
  }

  /** A step's time runs only from here: a first download may take an hour. */
  #sendWaiting(): void {
    if (this.#readiness !== 'ready') return;
    const { stepTimeoutSeconds } = this.options.settings;
    const message = `A model gave no answer within ${stepTimeoutSeconds} seconds.`;
    for (const [id, pending] of this.#pending) {
      if (pending.timer) continue;
      pending.timer = setTimeout(() => {
        this.#settle(id, { failure: { code: 'model_failed', message } });
        this.#replace();
      }, stepTimeoutSeconds * 1000);
      this.#send(pending.message);
    }
  }

  /** A step that has begun keeps its slot and its time limit until it ends. */
  #cancel(id: number): void {
    if (this.#pending.get(id)?.timer) this.#send({ type: 'cancel', id });
    else this.#settle(id, { interrupted: true });
  }

  #send(message: ToChild): void {
    this.#child?.send(message);
  }

  #settle(id: number, outcome: Outcome): void {
    const pending = this.#pending.get(id);
    this.#pending.delete(id);
    clearTimeout(pending?.timer);
    pending?.settle(outcome);
  }

  /** A child that died while loading would die again, so it is not hurried. */
  #replace(): void {
    const hadLoaded = this.#readiness === 'ready';
    this.#end({ interrupted: true });
    if (hadLoaded) this.start();
  }

  #end(outcome: Outcome): void {
    this.#child?.kill('SIGKILL');
    this.#child = undefined;
    this.#readiness = 'unavailable';
    this.#onLoaded?.(false);
    for (const id of this.#pending.keys()) this.#settle(id, outcome);
  }
}
