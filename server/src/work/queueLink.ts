import { Redis } from 'ioredis';
import { deserialize, serialize } from 'node:v8';
import type { Log } from '../log';
import { settingName, settingsError, type Settings } from '../settings';
import { Cipher } from '../storage/cipher';
import type { Outcome } from './outcome';
import type { StepInput, StepKind } from './steps';

/**
 * A worker puts the outcome in the place of the step. A job's return value
 * would be copied into the queue's event stream, and stay there.
 */
export type JobData = { step: string } | { outcome: string };

interface Cargo {
  step: { kind: StepKind; input: StepInput };
  outcome: Outcome;
}

/** What server and workers tell each other about a job. Either may be missed. */
type Notice = 'finished' | 'cancelled';

export function requireQueue({ queueUrl, queueSecret }: Settings) {
  if (queueUrl && queueSecret) return { queueUrl, queueSecret };
  throw settingsError([`${settingName('queueUrl')}: must be set for a worker`]);
}

/** What the server and its workers share: a queue, and a key for its jobs. */
export class QueueLink {
  readonly connection: Redis;
  /** Follows from the secret, so a worker with a wrong one is given no job. */
  readonly name: string;
  readonly #cipher: Cipher;
  /** QueueEvents would serve, but cannot be closed in an outage. */
  readonly #notices: Redis;

  constructor(
    settings: Settings,
    private readonly log: Log,
  ) {
    const { queueUrl, queueSecret } = requireQueue(settings);
    this.#cipher = new Cipher(queueSecret);
    this.name = `chartwren-${this.#cipher.match('queue').toString('hex', 0, 4)}`;
    // BullMQ needs commands to wait out an outage, and not to fail.
    this.connection = new Redis(queueUrl, { maxRetriesPerRequest: null });
    this.connection.on('error', (err) =>
      log.warn({ err }, 'The queue cannot be reached'),
    );
    this.#notices = this.connection.duplicate().on('error', this.noteError);
  }

  /** For errors that would only repeat the warning of an outage. */
  readonly noteError = (err: unknown): void =>
    this.log.debug({ err }, 'Queue error');

  tell(notice: Notice, jobId: string): void {
    this.connection
      .publish(`${this.name} ${notice}`, jobId)
      .catch(this.noteError);
  }

  on(notice: Notice, listener: (jobId: string) => void): void {
    const channel = `${this.name} ${notice}`;
    this.#notices.on('message', (from, jobId) => {
      if (from === channel) listener(jobId);
    });
    this.#notices.subscribe(channel).catch(this.noteError);
  }

  close(): void {
    this.#notices.disconnect();
    this.connection.disconnect();
  }

  pack<K extends keyof Cargo>(jobId: string, part: K, cargo: Cargo[K]): string {
    const clear = serialize({ label: `${part} ${jobId}`, cargo });
    return this.#cipher.sealBytes(clear).toString('base64');
  }

  /** Refuses what was packed for another job, and so for another patient. */
  unpack<K extends keyof Cargo>(
    jobId: string,
    part: K,
    text: string,
  ): Cargo[K] {
    const clear = this.#cipher.openBytes(Buffer.from(text, 'base64'));
    const packed = deserialize(clear) as { label: string; cargo: Cargo[K] };
    if (packed.label !== `${part} ${jobId}`) {
      throw new Error('The queue holds data that belongs to another job');
    }
    return packed.cargo;
  }
}
