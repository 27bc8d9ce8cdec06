import { createHash } from 'node:crypto';
import { createReadStream, existsSync, statSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { withLock } from './lock';

const FRUITLESS_TRIES = 3;
const PAUSE_MS = 300;
const SILENCE_MS = 120_000;
const PARTIAL_CONTENT = 206;
const NOTHING_LEFT = 416;

export interface Download {
  url: string;
  path: string;
  /** Without one, a cut transfer starts over: the file may have changed. */
  sha256?: string;
  /** `total` is undefined when the server does not state it. */
  onProgress?: (bytes: number, total: number | undefined) => void;
}

/** `fetch` says only "fetch failed", and keeps the reason as the cause. */
export function failureOf(error: unknown): string {
  const { message, cause } = error as Error;
  return (cause instanceof Error && cause.message) || message;
}

function sizeOf(path: string): number {
  return statSync(path, { throwIfNoEntry: false })?.size ?? 0;
}

async function isIntact(path: string, sha256?: string): Promise<boolean> {
  if (!existsSync(path)) return false;
  if (!sha256) return true;
  const hash = createHash('sha256');
  for await (const piece of createReadStream(path, {
    highWaterMark: 2 ** 22,
  })) {
    hash.update(piece as Buffer);
  }
  return hash.digest('hex') === sha256;
}

async function transfer(
  { url, sha256, onProgress }: Download,
  partial: string,
): Promise<void> {
  const held = sha256 ? sizeOf(partial) : 0;
  const silence = new AbortController();
  const timer = setTimeout(
    () => silence.abort(new Error('the server stopped answering')),
    SILENCE_MS,
  );
  try {
    const response = await fetch(url, {
      headers: held > 0 ? { range: `bytes=${held}-` } : {},
      signal: silence.signal,
    });
    if (!response.ok || !response.body) {
      await response.body?.cancel();
      if (response.status === NOTHING_LEFT) return;
      throw new Error(`the server answered ${response.status}`);
    }
    let bytes = response.status === PARTIAL_CONTENT ? held : 0;
    const stated = response.headers.get('content-length');
    const total = stated ? bytes + Number(stated) : undefined;
    const file = await open(partial, bytes > 0 ? 'a' : 'w');
    try {
      for await (const piece of response.body as AsyncIterable<Uint8Array>) {
        await file.appendFile(piece);
        timer.refresh();
        bytes += piece.length;
        onProgress?.(bytes, total);
      }
      await file.sync();
    } finally {
      await file.close();
    }
  } finally {
    clearTimeout(timer);
  }
}

/** Tries again for as long as tries get further. */
async function transferWhole(job: Download, partial: string): Promise<void> {
  let furthest = sizeOf(partial);
  for (let fruitless = 0; ;) {
    try {
      return await transfer(job, partial);
    } catch (error) {
      fruitless = sizeOf(partial) > furthest ? 0 : fruitless + 1;
      furthest = Math.max(furthest, sizeOf(partial));
      if (fruitless === FRUITLESS_TRIES) {
        throw new Error(`Could not download ${job.url}: ${failureOf(error)}.`, {
          cause: error,
        });
      }
      await sleep(PAUSE_MS * fruitless);
    }
  }
}

/**
 * Fetches a file unless it is already there and intact. It appears at `path`
 * only when whole and checked; a cut transfer goes on where it stopped.
 */
export async function download(job: Download): Promise<void> {
  const { url, path, sha256 } = job;
  if (await isIntact(path, sha256)) return;
  await withLock(path, async () => {
    if (await isIntact(path, sha256)) return;
    const partial = `${path}.partial`;
    // Damage may lie in what an earlier run left, so that earns a fresh try.
    for (let tries = existsSync(partial) ? 2 : 1; tries > 0; tries--) {
      await transferWhole(job, partial);
      if (await isIntact(partial, sha256)) return rename(partial, path);
      await rm(partial, { force: true });
    }
    throw new Error(`${url} arrived damaged: its SHA-256 is not ${sha256}.`);
  });
}
