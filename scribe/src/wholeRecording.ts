import {
  ChartwrenError,
  LIMITS,
  TOO_SHORT_MESSAGE,
  type Utterance,
} from '@chartwren/core';
import { createReader, stretchKey } from './findings/reader';
import { FINDINGS_START, STEP_UTTERANCES } from './findings/step';
import type { Writer, Written } from './findings/writer';
import { LEARNING_SENTENCES } from './speech/speakers';
import type { Listener, SpeechOutput } from './speech/step';

/** Runs the speech steps over a file. `onHeard` gets the transcript so far. */
export async function transcribeRecording(
  listener: Listener,
  bytes: Uint8Array,
  onHeard?: (utterances: Utterance[]) => void,
): Promise<{ utterances: Utterance[]; audioSeconds: number }> {
  const pieces = [{ segment: 0, format: 'file' as const, bytes }];
  const utterances: Utterance[] = [];
  let last: SpeechOutput | undefined;
  do {
    const checkpoint: Uint8Array | null = last?.checkpoint ?? null;
    last = await listener.step(
      { checkpoint, pieces, final: true, mode: 'visit' },
      (latest) => onHeard?.(utterances.concat(latest)),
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

/**
 * A writer for one recording, that starts while it is still being heard. It
 * remembers its answers, so the true reading only pays for what changed.
 */
export class EarlyWriter implements Writer {
  readonly id: string;
  private readonly answers = new Map<string, Promise<Written>>();
  private checkpoint = FINDINGS_START;
  private busy = false;

  constructor(private readonly writer: Writer) {
    this.id = writer.id;
  }

  write: Writer['write'] = (stretch) => {
    const key = stretchKey(this.id, stretch);
    const answer = this.answers.get(key) ?? this.writer.write(stretch);
    this.answers.set(key, answer);
    return answer;
  };

  readAhead(heard: Utterance[]): void {
    if (this.busy || heard.length < LEARNING_SENTENCES) return;
    this.busy = true;
    const { checkpoint } = this;
    const utterances = heard
      .slice(checkpoint.utterance)
      .slice(0, STEP_UTTERANCES);
    createReader(this)
      .step({ checkpoint, utterances, final: false })
      .then(
        (output) => {
          this.checkpoint = output.checkpoint;
          this.busy = false;
        },
        // The true reading meets the same failure, and reports it.
        () => undefined,
      );
  }
}
