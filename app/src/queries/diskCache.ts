import { ROUTES } from '@chartwren/core';
import { hashKey, type Query } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { routeNameSchema } from '../outbox/operation';
import { newId } from '../services/ids';
import type { Vault } from '../storage/vault';
import { PERSISTED, queryClient } from './queryClient';

const FOLDER = 'cache';

/** Several busy days of visits. All of it is read when the app starts. */
const MAX_ENTRIES = 120;

const entrySchema = z.object({
  queryKey: z.tuple([routeNameSchema], z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});
type Entry = z.infer<typeof entrySchema>;

const pagesSchema = z.object({
  pages: z.array(z.unknown()),
  pageParams: z.array(z.unknown()),
});

function firstPageOnly(data: unknown): unknown {
  const paged = pagesSchema.safeParse(data).data;
  return paged ? { pages: paged.pages.slice(0, 1), pageParams: [null] } : data;
}

function fitsItsRoute({ queryKey: [route], data }: Entry): boolean {
  const reply = pagesSchema.safeParse(data).data?.pages[0] ?? data;
  return ROUTES[route].reply.safeParse(reply).success;
}

/**
 * Mirrors each `PERSISTED` query to a file of its own. The files are only
 * copies, so one that cannot be read or written is passed over.
 */
export class DiskCache {
  /** Names are random, since a query's key may name a patient. */
  private readonly files = new Map<string, string>();
  private readonly changed = new Set<string>();
  private readonly turn = new Mutex();
  private unsubscribe?: () => void;

  constructor(private readonly vault: Vault) {}

  async open(): Promise<void> {
    const cache = queryClient.getQueryCache();
    for (const { file, entry } of await this.readNewestFirst()) {
      const hash = entry && hashKey(entry.queryKey);
      if (!hash || this.files.has(hash) || this.files.size >= MAX_ENTRIES) {
        await this.vault.remove(file);
        continue;
      }
      const { queryKey, data, updatedAt } = entry;
      this.files.set(hash, file);
      cache.build(queryClient, { queryKey, ...PERSISTED });
      queryClient.setQueryData(queryKey, data, { updatedAt });
    }

    this.unsubscribe = cache.subscribe((event) => {
      const { meta, queryHash } = event.query as Query;
      const stored =
        event.type === 'updated' && event.action.type === 'success';
      if (meta?.persist && (stored || event.type === 'removed')) {
        this.changed.add(queryHash);
        void this.flush();
      }
    });
  }

  close(): void {
    this.unsubscribe?.();
  }

  flush(): Promise<void> {
    return this.turn.runExclusive(async () => {
      for (const hash of this.changed) {
        this.changed.delete(hash);
        await this.mirror(hash).catch(() => {});
      }
    });
  }

  clear(): Promise<void> {
    this.changed.clear();
    return this.turn.runExclusive(() => this.vault.remove(FOLDER));
  }

  private mirror(hash: string): Promise<void> {
    const file = this.files.get(hash) ?? `${FOLDER}/${newId()}`;
    this.files.set(hash, file);
    const query = queryClient.getQueryCache().get(hash);
    if (!query) return this.vault.remove(file);
    return this.vault.writeJson(file, {
      queryKey: query.queryKey,
      data: firstPageOnly(query.state.data),
      updatedAt: query.state.dataUpdatedAt,
    });
  }

  private async readNewestFirst(): Promise<{ file: string; entry?: Entry }[]> {
    const schema = entrySchema.refine(fitsItsRoute);
    const stored = await Promise.all(
      (await this.vault.list(FOLDER)).map(async (name) => {
        const file = `${FOLDER}/${name}`;
        const reading = this.vault.readJson(file, schema);
        return { file, entry: await reading.catch(() => undefined) };
      }),
    );
    return stored.sort(
      (a, b) => (b.entry?.updatedAt ?? 0) - (a.entry?.updatedAt ?? 0),
    );
  }
}
