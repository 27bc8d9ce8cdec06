import { ChartwrenError, LIMITS } from '@chartwren/core';
import { parseBuffer } from 'music-metadata';

/** A recorder that stops at the limit sends a little more than that. */
const MAX_SECONDS = LIMITS.recordingSeconds + 2 * LIMITS.chunkSeconds;

export function refuseTooLong(seconds: number): void {
  if (seconds <= MAX_SECONDS) return;
  throw new ChartwrenError(
    'too_long',
    `A recording is limited to ${LIMITS.recordingSeconds / 3600} hours. Split it into shorter ones.`,
  );
}

/** The length that a file's header states, or 0. Decoding has the last word. */
export async function statedSeconds(bytes: Uint8Array): Promise<number> {
  const metadata = await parseBuffer(bytes, undefined, {
    skipCovers: true,
  }).catch(() => undefined);
  const seconds = metadata?.format.duration ?? 0;
  return Number.isFinite(seconds) ? seconds : 0;
}
