import {
  byteRangeSchema,
  type ByteRange,
  type RouteInput,
  type RouteName,
} from '@chartwren/core';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { z } from 'zod';
import type { ChunkStore } from '../recording/chunkStore';
import { api } from '../services/api';
import type { CallOptions } from '../services/apiClient';
import { toHex } from '../storage/bytes';
import { tabs } from '../storage/tabs';
import { isUpload, type StoredOperation } from './operation';
import type { Outbox, Progress } from './outbox';

/** Small enough to arrive within the timeout on a 100 kbit/s link. */
const PIECE_BYTES = 256 * 1024;

const rangesSchema = z.array(byteRangeSchema).default([]);
const missingSchema = z.object({ missing: rangesSchema });

/** Queues stored audio. While offline, a segment stays one operation. */
export function queueAudio(
  outbox: Outbox,
  route: RouteName,
  id: string,
  range: ByteRange,
): Promise<void> {
  const input = { params: { id } };
  return outbox.add(
    { lane: id, route, input, topic: route, audio: { route, ranges: [range] } },
    {
      merge(last) {
        const [earlier] = last.audio?.ranges ?? [];
        if (earlier?.segment !== range.segment) return undefined;
        const ranges = [{ ...range, start: earlier.start }];
        return { ...last, audio: { route, ranges } };
      },
    },
  );
}

/** Makes the one call that takes an operation a step further. */
export async function sendOperation(
  operation: StoredOperation,
  chunks: ChunkStore,
  options: CallOptions,
): Promise<Progress> {
  const { id, route, input, audio } = operation;
  const [range, ...later] = audio?.ranges ?? [];

  if (audio && range) {
    // A backlog of visits takes turns, or together they would all time out.
    const { end, lost } = await tabs.exclusively('upload', () =>
      uploadPiece(audio.route, operation.lane, range, chunks, options),
    );
    const ranges =
      end < range.end ? [{ ...range, start: end }, ...later] : later;
    const rest = { input, audio: { ...audio, ranges } };
    // Finish learns of a hole from the server, and reports it then.
    if (isUpload(operation)) return ranges.length ? { rest } : { reply: null };
    return lost
      ? { rest: { ...rest, input: withLost(input, { ...range, end }) } }
      : { rest };
  }

  const reply = await api.call(route, input as RouteInput<RouteName>, {
    ...options,
    idempotencyKey: id,
  });
  const ranges = audio ? missingSchema.parse(reply).missing : [];
  return audio && ranges.length > 0
    ? { rest: { input, audio: { ...audio, ranges } } }
    : { reply };
}

async function uploadPiece(
  route: RouteName,
  id: string,
  range: ByteRange,
  chunks: ChunkStore,
  options: CallOptions,
): Promise<{ end: number; lost: boolean }> {
  const piece = await chunks.readFrom(id, range, PIECE_BYTES);
  if ('lostUntil' in piece) return { end: piece.lostUntil, lost: true };
  const { bytes, place } = piece;
  const sha256 = toHex(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  // Every route for audio has this one's shape.
  await api.call(
    route as 'uploadVisitAudio',
    { params: { id }, query: { ...place, sha256 }, body: bytes },
    options,
  );
  return { end: range.start + bytes.length, lost: false };
}

function withLost(
  input: StoredOperation['input'],
  range: ByteRange,
): StoredOperation['input'] {
  const lost = [...rangesSchema.parse(input.body?.lost), range];
  return { ...input, body: { ...input.body, lost } };
}
