import {
  ChartwrenError,
  LIMITS,
  TOO_SHORT_MESSAGE,
  type Utterance,
} from '@chartwren/core';
import type { Listener, SpeechOutput } from './speech/step';

/** Runs the speech steps over a file. `onHeard` is told how far it has got. */
export async function transcribeRecording(
  listener: Listener,
  bytes: Uint8Array,
  onHeard?: (seconds: number) => void,
): Promise<{ utterances: Utterance[]; audioSeconds: number }> {
  const pieces = [{ segment: 0, format: 'file' as const, bytes }];
  const utterances: Utterance[] = [];
  let last: SpeechOutput | undefined;
  do {
    const checkpoint: Uint8Array | null = last?.checkpoint ?? null;
    last = await listener.step(
      { checkpoint, pieces, final: true, mode: 'visit' },
      (latest) => onHeard?.((latest.at(-1) ?? utterances.at(-1))?.end ?? 0),
    );
    for (const { index, ...label } of last.relabelled) {
      Object.assign(utterances[index]!, label);
    }
    utterances.push(...last.utterances);
  } while (last.more);

  if (last.speechSeconds < LIMITS.minSpeechSeconds) {
    throw new ChartwrenError(
      'too_short',
      `${TOO_SHORT_MESSAGE}: it holds under ${LIMITS.minSpeechSeconds} seconds of speech.`,
    );
  }
  return { utterances, audioSeconds: last.audioSeconds };
}
