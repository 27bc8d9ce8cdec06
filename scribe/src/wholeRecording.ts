import {
  ChartwrenError,
  LIMITS,
  TOO_SHORT_MESSAGE,
  type Utterance,
} from '@chartwren/core';
import type { Container } from './audio/decode';
import type { Listener, SpeechOutput } from './speech/step';

/** Runs the speech steps over a file. `onHeard` is given the talk so far. */
export async function transcribeRecording(
  listener: Listener,
  file: { bytes: Uint8Array; container?: Container },
  onHeard?: (utterances: Utterance[]) => void,
): Promise<{ utterances: Utterance[]; audioSeconds: number }> {
  const pieces = [{ segment: 0, format: 'file' as const, ...file }];
  const utterances: Utterance[] = [];
  let last: SpeechOutput | undefined;
  do {
    const checkpoint: Uint8Array | null = last?.checkpoint ?? null;
    last = await listener.step(
      { checkpoint, pieces, final: true, mode: 'visit' },
      (latest) => onHeard?.([...utterances, ...latest]),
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
