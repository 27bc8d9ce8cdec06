import { ChartwrenError, LIMITS, type Segment } from '@chartwren/core';
import type { Owner } from '../storage/owner';
import type { Recording } from './recordingRows';

export interface StoredSegment extends Segment {
  /** The length of all earlier segments, if the device has told it. */
  bytesBefore: number | null;
  afterCall: 0 | 1;
}

const MB = 2 ** 20;
const PCM_BYTES_PER_SECOND = 32_000;

/** A device stops at the limit by its own timer, so it may run a little over. */
const SLACK_SECONDS = 2 * LIMITS.chunkSeconds;

const LONGEST = {
  visit: {
    seconds: LIMITS.recordingSeconds,
    rule: `A recording is limited to ${LIMITS.recordingSeconds / 3600} hours`,
  },
  dictation: {
    seconds: LIMITS.dictationSeconds,
    rule: `A dictation is limited to ${LIMITS.dictationSeconds / 60} minutes`,
  },
};

export function segmentsFrom(
  owner: Owner,
  id: string,
  first: number,
): StoredSegment[] {
  return owner.all(
    `SELECT segment, format, bytes, bytes_before AS bytesBefore, after_call AS afterCall
     FROM segments WHERE user_id = @user AND recording_id = @id AND segment >= @first
     ORDER BY segment`,
    { id, first },
  );
}

/** A segment only grows, so audio that has arrived is never cut off. */
export function extendSegments(
  owner: Owner,
  recording: Recording,
  segments: (Segment & Partial<StoredSegment>)[],
): void {
  const { id, mode } = recording;
  for (const { bytesBefore = null, afterCall = 0, ...segment } of segments) {
    if (segment.format === 'file' && segment.bytes > LIMITS.recordingBytes) {
      throw new ChartwrenError(
        'too_long',
        `An imported file is limited to ${LIMITS.recordingBytes / MB} MB`,
      );
    }
    const stored = owner.run(
      `INSERT INTO segments
         (user_id, recording_id, segment, format, bytes, bytes_before, after_call)
       VALUES (@user, @id, @segment, @format, @bytes, @bytesBefore, @afterCall)
       ON CONFLICT DO UPDATE SET
         bytes = max(bytes, @bytes),
         bytes_before = coalesce(@bytesBefore, bytes_before),
         after_call = max(after_call, @afterCall)
       WHERE format = @format`,
      { ...segment, id, bytesBefore, afterCall },
    );
    if (stored === 0) {
      throw new ChartwrenError(
        'chunk_conflict',
        `Segment ${segment.segment} was begun in another format`,
      );
    }
  }

  // The length in time is known only once heard. No format outgrows PCM.
  const { seconds, rule } = LONGEST[mode];
  const megabytes = Math.floor((seconds * PCM_BYTES_PER_SECOND) / MB);
  const tooLarge = owner.get(
    `SELECT sum(bytes) AS total FROM segments
     WHERE user_id = @user AND recording_id = @id HAVING total > @most`,
    { id, most: (seconds + SLACK_SECONDS) * PCM_BYTES_PER_SECOND },
  );
  if (tooLarge) {
    throw new ChartwrenError('too_long', `${rule} and ${megabytes} MB`);
  }
}

/** Refuses more audio for a recording that is known to be at its limit. */
export function requireTimeLeft(
  { mode, audioSeconds }: Pick<Recording, 'mode' | 'audioSeconds'>,
  slackSeconds = SLACK_SECONDS,
): void {
  const { seconds, rule } = LONGEST[mode];
  if (audioSeconds < seconds + slackSeconds) return;
  throw new ChartwrenError('too_long', rule);
}
