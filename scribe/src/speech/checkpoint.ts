import { deserialize, serialize } from 'node:v8';
import { newResampler, type Resampler } from '../audio/resample';
import type { SegmentReader } from '../audio/segmentReader';
import { newTalk, type Talk } from './talk';
import { firstWindow, type OpenWindow } from './windows';

/** All that one speech step hands to the next. Its size is bounded. */
export interface Checkpoint {
  version: 1;
  reader: SegmentReader | undefined;
  resampler: Resampler;
  window: OpenWindow;
  talk: Talk;
  /** How much of its pieces an unfinished step got through. */
  done: { pieces: number; sounds: number };
}

export function openCheckpoint(stored: Uint8Array | null): Checkpoint {
  // The copy keeps a step from changing its input: arrays are read as views.
  if (stored) return deserialize(Buffer.from(stored)) as Checkpoint;
  return {
    version: 1,
    reader: undefined,
    resampler: newResampler(),
    window: firstWindow(),
    talk: newTalk(),
    done: { pieces: 0, sounds: 0 },
  };
}

export const storeCheckpoint = (state: Checkpoint): Uint8Array =>
  serialize(state);
