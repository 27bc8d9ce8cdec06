import { z } from 'zod';
import { ApiError, hasCode } from '../services/apiError';
import { newId } from '../services/ids';
import { tabs } from '../storage/tabs';
import type { Channel } from '../storage/types';
import type { Vault } from '../storage/vault';
import {
  nextToSend,
  unsent,
  withAdded,
  withChanged,
  withRefused,
  withRetried,
  type AddRules,
  type Lane,
} from './lane';
import {
  storedOperationSchema,
  type NewOperation,
  type StoredOperation,
} from './operation';

const FOLDER = 'outbox';
const FIRST_RETRY_MS = 1_000;
const LAST_RETRY_MS = 30_000;

const laneSchema = z.array(storedOperationSchema);

/** The server's reply, or what is left of an operation that takes many calls. */
export type Progress =
  { reply: unknown } | { rest: Pick<StoredOperation, 'input' | 'audio'> };

export type Outcome =
  | { type: 'sent'; operation: StoredOperation; reply: unknown }
  | { type: 'refused' | 'gone'; operation: StoredOperation };

interface Host {
  isOnline(): boolean;
  send(operation: StoredOperation, signal: AbortSignal): Promise<Progress>;
  /** Runs in every tab. It must update what screens show before it yields. */
  settled(outcome: Outcome): Promise<void>;
  /** `delays` says, by lane, why the server could not take it yet. */
  changed(operations: StoredOperation[], delays: Record<string, string>): void;
}

interface Retry {
  waitMs: number;
  reason?: string;
  timer?: ReturnType<typeof setTimeout>;
}

/** Whether sending the same thing again would be refused again. */
function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  const { status, code } = error;
  const passing = ['unauthorized', 'rate_limited', 'chunk_corrupt'];
  return status >= 400 && status < 500 && !passing.includes(code);
}

/**
 * The account's unsent writes, with a file and a sender per lane. The disk is
 * the truth: every change reads, changes and writes its lane under a lock that
 * other tabs and the background task share.
 */
export class Outbox {
  private readonly lanes = new Map<string, Lane>();
  private readonly retries = new Map<string, Retry>();
  /** Answered, but not yet removed from the disk. */
  private readonly answered = new Map<string, string>();
  private readonly closing = new AbortController();
  private readonly otherTabs: Channel<{ lane: string } | Outcome>;

  constructor(
    private readonly vault: Vault,
    private readonly host: Host,
  ) {
    this.otherTabs = tabs.join(`outbox:${vault.userId}`, (message) => {
      if ('lane' in message) void this.reload(message.lane);
      else void this.report(message);
    });
  }

  async load(): Promise<void> {
    const stored = await this.vault.list(FOLDER);
    await Promise.all(stored.map((lane) => this.reload(lane)));
  }

  close(): void {
    this.closing.abort();
    this.otherTabs.leave();
    this.retries.forEach(({ timer }) => clearTimeout(timer));
  }

  lane(name: string): Lane {
    return this.lanes.get(name) ?? [];
  }

  /** Resolves once the operation is on disk. */
  async add(operation: NewOperation, rules: AddRules = {}): Promise<void> {
    const { lane } = operation;
    const stored = unsent(operation);
    await this.change(lane, (queued) => withAdded(queued, stored, rules));
    if (this.host.isOnline()) void this.drainLane(lane);
  }

  /** Tries a refused operation again, with those that were refused with it. */
  async retry(lane: string, id: string): Promise<void> {
    const topic = this.lane(lane).find((each) => each.id === id)?.topic;
    await this.change(lane, (queued) =>
      withRetried(queued, (each) =>
        topic ? each.topic === topic : each.id === id,
      ),
    );
    void this.drain([lane]);
  }

  /** Makes a record again, ahead of all that was refused for lack of it. */
  async recreate(create: NewOperation): Promise<void> {
    await this.change(create.lane, (queued) => [
      unsent(create),
      ...withRetried(queued, ({ refusal }) => refusal?.code === 'not_found'),
    ]);
    void this.drain([create.lane]);
  }

  async drop(lane: string, ids: string[]): Promise<void> {
    await this.change(lane, (queued) =>
      queued.filter(({ id }) => !ids.includes(id)),
    );
  }

  /** Tries the lanes now, and resolves when each is empty or has failed. */
  async drain(lanes = [...this.lanes.keys()]): Promise<void> {
    await Promise.all(
      lanes.map((lane) => {
        const retry = this.retries.get(lane);
        clearTimeout(retry?.timer);
        delete retry?.timer;
        return this.drainLane(lane);
      }),
    );
  }

  private drainLane(lane: string): Promise<void> {
    return tabs.exclusively(`send:${this.vault.userId}:${lane}`, async () => {
      try {
        while (!this.closing.signal.aborted && !this.retries.get(lane)?.timer) {
          const operation = await this.takeNext(lane);
          if (operation) await this.attempt(operation);
          if (this.retries.delete(lane)) this.publish();
          if (!operation) return;
        }
      } catch (error) {
        this.retryLater(lane, error);
      }
    });
  }

  private async takeNext(lane: string): Promise<StoredOperation | undefined> {
    const marked = await this.change(lane, (queued) => {
      const next = nextToSend(queued);
      if (!next || next.attempted) return queued;
      return withChanged(queued, next.id, { attempted: true });
    });
    return nextToSend(marked);
  }

  private async attempt(operation: StoredOperation): Promise<void> {
    const { id, lane } = operation;
    try {
      const progress = await this.host.send(operation, this.closing.signal);
      if ('rest' in progress) {
        const rest = { ...progress.rest, id: newId() };
        await this.change(lane, (queued) => withChanged(queued, id, rest));
      } else {
        await this.settle({ type: 'sent', operation, reply: progress.reply });
        await this.drop(lane, [id]);
      }
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const refusal = { code: error.code, message: error.message };
      if (
        hasCode(error, 'deleted') ||
        (operation.deletes && refusal.code === 'not_found')
      ) {
        await this.settle({ type: 'gone', operation });
        await this.change(lane, () => []);
      } else {
        await this.change(lane, (queued) => withRefused(queued, id, refusal));
        await this.settle({
          type: 'refused',
          operation: { ...operation, refusal },
        });
      }
    }
  }

  private settle(outcome: Outcome): Promise<void> {
    this.otherTabs.tell(outcome);
    return this.report(outcome);
  }

  /** Swaps the operation for its result in one step, so nothing shows twice. */
  private async report(outcome: Outcome): Promise<void> {
    if (this.closing.signal.aborted) return;
    const { lane, id } = outcome.operation;
    const stored = this.host.settled(outcome);
    if (outcome.type === 'sent') this.answered.set(lane, id);
    this.publish();
    await stored;
  }

  private retryLater(lane: string, error: unknown): void {
    if (this.closing.signal.aborted) return;
    const waited = this.retries.get(lane)?.waitMs;
    const retry: Retry = {
      waitMs: waited ? Math.min(waited * 2, LAST_RETRY_MS) : FIRST_RETRY_MS,
    };
    if (error instanceof ApiError && error.status) retry.reason = error.message;
    retry.timer = setTimeout(() => {
      retry.timer = undefined;
      if (this.host.isOnline()) void this.drainLane(lane);
    }, retry.waitMs);
    this.retries.set(lane, retry);
    this.publish();
  }

  private reload(lane: string): Promise<Lane> {
    return this.change(lane, (queued) => queued);
  }

  private change(lane: string, edit: (queued: Lane) => Lane): Promise<Lane> {
    const file = `${FOLDER}/${lane}`;
    return tabs.exclusively(`${this.vault.userId}/${file}`, async () => {
      const before = (await this.vault.readJson(file, laneSchema)) ?? [];
      const after = edit(before);
      if (after !== before) {
        if (after.length > 0) await this.vault.writeJson(file, after);
        else await this.vault.remove(file);
        this.otherTabs.tell({ lane });
      }
      if (after.length > 0) this.lanes.set(lane, after);
      else this.lanes.delete(lane);
      this.publish();
      return after;
    });
  }

  private publish(): void {
    if (this.closing.signal.aborted) return;
    const operations = [...this.lanes.values()]
      .flat()
      .filter(({ lane, id }) => this.answered.get(lane) !== id);
    const delays = [...this.retries].flatMap(([lane, { reason }]) =>
      reason ? [[lane, reason] as const] : [],
    );
    this.host.changed(operations, Object.fromEntries(delays));
  }
}
