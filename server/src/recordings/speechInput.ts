import type { AudioPiece, SpeechInput } from '@chartwren/scribe/speech/step';
import type { Owner } from '../storage/owner';
import type { AudioFiles } from './audioFiles';
import { chunksOverlapping } from './chunks';
import { bytesWithin } from './ranges';
import type { Recording } from './recordingRows';
import type { PlannedPiece, SpeechPlan } from './speechPlan';

/** A file is damaged, or was left behind by a restore: backups hold no audio. */
export class FileGone extends Error {
  constructor(readonly file: string | null) {
    super('An audio file is gone or damaged');
  }
}

export async function loadSpeechInput(
  owner: Owner,
  files: AudioFiles,
  { id, mode, checkpointFile }: Recording,
  plan: SpeechPlan,
): Promise<SpeechInput> {
  async function read(file: string | null): Promise<Buffer> {
    const bytes = file && (await files.read(owner, file));
    if (!bytes) throw new FileGone(file);
    return bytes;
  }

  async function join(piece: PlannedPiece): Promise<Uint8Array> {
    const joined = new Uint8Array(piece.end - piece.start);
    for (const chunk of chunksOverlapping(owner, id, piece)) {
      const part = bytesWithin(piece, chunk, await read(chunk.file));
      joined.set(part, Math.max(0, chunk.start - piece.start));
    }
    return joined;
  }

  const checkpoint = checkpointFile ? await read(checkpointFile) : null;
  const pieces: AudioPiece[] = [];
  for (const piece of plan.pieces) {
    const { segment, format, afterCall, lost, start, end } = piece;
    const bytes = lost ? { lost: end - start } : await join(piece);
    pieces.push({ segment, format, afterCall, bytes });
  }
  return { checkpoint, pieces, final: plan.final, mode };
}
