import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  openSegment,
  readBytes,
  readRest,
  skipLostBytes,
  type Read,
} from '../audio/segmentReader';
import type { Checkpoint } from './checkpoint';
import type { AudioPiece, SpeechInput } from './step';

/** An imported file comes whole, so its first step takes only this much. */
const FILE_STEP_SECONDS = 15 * 60;

type Heard = Read | 'call';

async function* readPiece(
  state: Checkpoint,
  { segment, format, afterCall, bytes, container }: AudioPiece,
): AsyncGenerator<Heard> {
  if (state.reader?.segment !== segment) {
    if (state.reader) yield* readRest(state.reader);
    state.reader = openSegment(segment, format);
    if (afterCall) yield 'call';
  }
  if ('lost' in bytes) {
    yield* readRest(state.reader);
    skipLostBytes(state.reader, bytes.lost);
    yield 'lost';
  } else yield* readBytes(state.reader, bytes, container);
}

/**
 * The sounds and gaps in a step's pieces, in order. Ends with 'more' where the
 * step must stop. A file's decoder cannot be stored, so the next step decodes
 * it again and skips what was heard. It then hears at least as much as it
 * skipped, which keeps all the decoding in proportion to the file's length.
 */
export async function* readPieces(
  state: Checkpoint,
  { pieces, final }: SpeechInput,
): AsyncGenerator<Heard | 'more'> {
  const { done } = state;
  for (const piece of pieces.slice(done.pieces)) {
    let [sounds, skipped, seconds] = [0, 0, 0];
    for await (const heard of readPiece(state, piece)) {
      if (piece.format === 'file' && typeof heard === 'object') {
        const length = heard.samples.length / heard.rate;
        if (sounds++ < done.sounds) {
          skipped += length;
          // Decoding never waits, and would hold up other visits' steps.
          await nextTurn();
          continue;
        }
        if (seconds >= Math.max(FILE_STEP_SECONDS, skipped)) {
          yield 'more';
          return;
        }
        seconds += length;
        done.sounds = sounds;
      }
      yield heard;
    }
    Object.assign(done, { pieces: done.pieces + 1, sounds: 0 });
  }
  done.pieces = 0;
  if (final && state.reader) yield* readRest(state.reader);
}
