import type { AudioFormat, ByteRange } from '@chartwren/core';
import type { Owner } from '../storage/owner';
import { chunksOverlapping } from './chunks';
import { spansOf } from './ranges';
import type { Cursor, Recording } from './recordingRows';
import { segmentsFrom, type StoredSegment } from './segments';

/** Two minutes of PCM: enough windows to hear side by side. */
const STEP_BYTES = 4 * 2 ** 20;

export interface PlannedPiece extends ByteRange {
  format: AudioFormat;
  afterCall: boolean;
  lost: boolean;
}

/** What the next speech step reads. */
export interface SpeechPlan {
  pieces: PlannedPiece[];
  final: boolean;
}

export function unreadPart(range: ByteRange, cursor: Cursor): ByteRange {
  if (range.segment !== cursor.segment) return range;
  return { ...range, start: Math.max(range.start, cursor.byte) };
}

/** Undefined while there is nothing that can be read in order. */
export function planSpeech(
  owner: Owner,
  recording: Recording,
): SpeechPlan | undefined {
  if (recording.unfinishedPlan) {
    return JSON.parse(recording.unfinishedPlan) as SpeechPlan;
  }
  const pieces: PlannedPiece[] = [];
  let room = STEP_BYTES;
  for (const piece of readablePieces(owner, recording)) {
    if (room <= 0) return { pieces, final: false };
    const length = piece.lost ? 0 : piece.end - piece.start;
    if (length > room && piece.format !== 'file') {
      pieces.push({ ...piece, end: piece.start + room });
      return { pieces, final: false };
    }
    pieces.push(piece);
    room -= length;
  }
  const final = recording.state === 'finishing';
  return final || pieces.length > 0 ? { pieces, final } : undefined;
}

/** Before Finish a hole may yet be filled; after it, a hole is lost audio. */
function* readablePieces(
  owner: Owner,
  { id, state, cursor }: Recording,
): Generator<PlannedPiece> {
  const finished = state === 'finishing';
  let previous: StoredSegment | undefined;
  for (const stored of segmentsFrom(owner, id, cursor.segment)) {
    const { segment, format, bytes } = stored;
    const isNext = segment === cursor.segment || follows(previous, stored);
    if (!finished && (!isNext || format === 'file')) return;

    const unread = unreadPart({ segment, start: 0, end: bytes }, cursor);
    const chunks = chunksOverlapping(owner, id, unread);
    for (const { start, end, covered } of spansOf(unread, chunks)) {
      if (!finished && !covered) return;
      // A file can be decoded only from its first byte.
      const lost = !covered || (format === 'file' && start > 0);
      const afterCall = stored.afterCall === 1;
      yield { segment, start, end, format, afterCall, lost };
    }
    previous = stored;
  }
}

/** Whether no audio is still to come between two stored segments. */
function follows(
  previous: StoredSegment | undefined,
  next: StoredSegment,
): boolean {
  if (next.bytesBefore === null) return false;
  if (!previous) return next.bytesBefore === 0;
  const between = next.bytesBefore - (previous.bytesBefore ?? 0);
  // A device that was killed may have sent more of a segment than it kept.
  return next.segment === previous.segment + 1
    ? previous.bytes >= between
    : previous.bytes === between;
}
