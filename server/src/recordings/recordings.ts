import {
  ChartwrenError,
  type ByteRange,
  type ChunkPlace,
  type Segment,
} from '@chartwren/core';
import { createHash } from 'node:crypto';
import type { Changes } from '../storage/changes';
import { missingRecord } from '../storage/deletions';
import type { Owner } from '../storage/owner';
import { Turns } from '../storage/turns';
import type { AudioFiles } from './audioFiles';
import { addChunk, chunksOverlapping, contradicts } from './chunks';
import { holesIn } from './ranges';
import {
  findRecording,
  setRecordingState,
  setSpeechDue,
  type Recording,
  type RecordingMode,
} from './recordingRows';
import { extendSegments, requireTimeLeft, segmentsFrom } from './segments';
import { unreadPart } from './speechPlan';
import { readUtterances } from './utterances';

export interface Manifest {
  segments?: Segment[];
  /** Bytes that the device can no longer send. */
  lost?: ByteRange[];
}

const isComplete = ({ state }: Recording): boolean =>
  state === 'finishing' || state === 'heard';

/** The audio of visits and dictations, from its arrival until it is heard. */
export class Recordings {
  readonly progress = findRecording;
  readonly utterances = readUtterances;
  readonly #uploads = new Turns();

  constructor(
    private readonly files: AudioFiles,
    private readonly changes: Changes,
    private readonly forgetMissingFiles: (owner: Owner, id: string) => void,
  ) {}

  open(owner: Owner, id: string, mode: RecordingMode): void {
    owner.run(
      'INSERT OR IGNORE INTO recordings (user_id, id, mode) VALUES (@user, @id, @mode)',
      { id, mode },
    );
    if (requireRecording(owner, id).mode !== mode) {
      throw new ChartwrenError('conflict', 'That id is already in use');
    }
  }

  /** Resolves once the bytes are on disk. */
  store(
    owner: Owner,
    id: string,
    place: ChunkPlace,
    bytes: Uint8Array,
  ): Promise<void> {
    const { segment, format, start, bytesBefore } = place;
    const range = { segment, start, end: start + bytes.length };
    return this.#uploads.take(`${owner.userId}/${id}`, async () => {
      requireIntact(place, bytes);
      await this.#requireAgreement(owner, id, range, bytes);
      if (!addsAudio(owner, id, range)) return;

      await this.files.write(owner, bytes, (file) => {
        // It may have been finished or deleted while the file was written.
        if (!addsAudio(owner, id, range)) return false;
        const afterCall = place.after ? 1 : 0;
        extendSegments(owner, requireRecording(owner, id), [
          { segment, format, bytes: range.end, bytesBefore, afterCall },
        ]);
        addChunk(owner, id, { ...range, bytesMatch: owner.match(bytes), file });
        setSpeechDue(owner, id, true);
        this.changes.announceWork(owner);
        return true;
      });
    });
  }

  /**
   * Closes the recording, or retries a failed one. If any bytes are missing it
   * returns them, and stays as it was.
   */
  finish(owner: Owner, id: string, manifest: Manifest): ByteRange[] {
    if (isComplete(requireRecording(owner, id))) return [];
    return owner.transaction(() => {
      this.forgetMissingFiles(owner, id);
      const recording = requireRecording(owner, id);
      extendSegments(owner, recording, manifest.segments ?? []);
      const missing = missingRanges(owner, recording, manifest.lost ?? []);
      if (missing.length === 0) {
        setRecordingState(owner, id, 'finishing');
        this.changes.announce(owner, id);
      }
      return missing;
    });
  }

  remove(owner: Owner, id: string): void {
    owner.run('DELETE FROM recordings WHERE user_id = @user AND id = @id', {
      id,
    });
    this.files.sweep();
    this.changes.announce(owner, id);
  }

  async #requireAgreement(
    owner: Owner,
    id: string,
    range: ByteRange,
    bytes: Uint8Array,
  ): Promise<void> {
    for (const stored of chunksOverlapping(owner, id, range)) {
      if (await contradicts(owner, this.files, stored, range, bytes)) {
        throw new ChartwrenError(
          'chunk_conflict',
          'Different audio is already stored at that place',
        );
      }
    }
  }
}

function requireRecording(owner: Owner, id: string): Recording {
  const recording = findRecording(owner, id);
  if (!recording) throw missingRecord(owner, id, 'recording');
  return recording;
}

function requireIntact({ sha256 }: ChunkPlace, bytes: Uint8Array): void {
  if (bytes.length === 0) {
    throw new ChartwrenError('empty_file', 'The chunk holds no audio');
  }
  const actual = createHash('sha256').update(bytes).digest('hex');
  if (actual !== sha256.toLowerCase()) {
    throw new ChartwrenError(
      'chunk_corrupt',
      'The chunk does not match its SHA-256. Send it again.',
    );
  }
}

/** False if the server has had these bytes. Throws if they come too late. */
function addsAudio(owner: Owner, id: string, range: ByteRange): boolean {
  const recording = requireRecording(owner, id);
  const { cursor } = recording;
  if (isComplete(recording) || range.segment < cursor.segment) {
    const [known] = segmentsFrom(owner, id, range.segment);
    if (known?.segment === range.segment && range.end <= known.bytes) {
      return false;
    }
    throw new ChartwrenError(
      'wrong_state',
      'That part of the recording is closed, and takes no more audio',
    );
  }
  const unread = unreadPart(range, cursor);
  if (holesIn(unread, chunksOverlapping(owner, id, unread)).length === 0) {
    return false;
  }
  requireTimeLeft(recording);
  return true;
}

function missingRanges(
  owner: Owner,
  { id, cursor }: Recording,
  lost: ByteRange[],
): ByteRange[] {
  return segmentsFrom(owner, id, cursor.segment).flatMap(
    ({ segment, bytes }) => {
      const unread = unreadPart({ segment, start: 0, end: bytes }, cursor);
      const accounted = [
        ...chunksOverlapping(owner, id, unread),
        ...lost.filter((range) => range.segment === segment),
      ];
      return holesIn(unread, accounted).map((hole) => ({ segment, ...hole }));
    },
  );
}
