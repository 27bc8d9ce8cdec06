import type { Role, Utterance } from '@chartwren/core';
import { toDigits } from '../text/numbers';
import type { Sentence } from './sentences';
import { hearSpeakers, newSpeakers, type Speakers } from './speakers';
import type { SpeechInput, SpeechOutput } from './step';

const GAP_TEXTS = {
  call: '[Paused for a call]',
  lost: '[Audio lost]',
  unclear: '[unclear]',
};

export interface Gap {
  gap: keyof typeof GAP_TEXTS;
  start: number;
  end: number;
}

export type Mender = (
  text: string,
  knownDrugs: string[] | undefined,
) => Pick<Required<Utterance>, 'text' | 'mended'>;

/** What is remembered of the transcript so far. Plain data. */
export interface Talk {
  utterances: number;
  speechSeconds: number;
  speakers: Speakers;
  /** A role's place here is its speaker number. */
  voices: Role[];
}

export function newTalk(): Talk {
  return {
    utterances: 0,
    speechSeconds: 0,
    speakers: newSpeakers(),
    voices: [],
  };
}

/** Collects what one step adds to the transcript, and what it changes. */
export class TranscriptPart {
  private readonly first: number;
  private readonly utterances: Utterance[] = [];
  private readonly relabelled = new Map<
    number,
    SpeechOutput['relabelled'][0]
  >();

  constructor(
    private readonly talk: Talk,
    private readonly input: Pick<SpeechInput, 'mode' | 'knownDrugs'>,
    private readonly mend?: Mender,
  ) {
    this.first = talk.utterances;
  }

  add(heard: (Sentence | Gap)[]): void {
    const sentences = [];
    for (const item of heard) {
      const index = this.talk.utterances++;
      const { start, end } = item;
      const words =
        'gap' in item
          ? { text: GAP_TEXTS[item.gap], gap: item.gap }
          : this.wordsOf(item);
      this.utterances.push({
        speaker: 0,
        role: 'unknown',
        start,
        end,
        ...words,
      });
      if ('gap' in item) continue;
      this.talk.speechSeconds += end - start;
      sentences.push({ ...item, index });
    }
    if (this.input.mode === 'dictation') {
      for (const { index } of sentences) this.setRole(index, 'clinician');
    } else if (sentences.length) {
      const roles = hearSpeakers(this.talk.speakers, sentences);
      for (const [index, role] of roles) this.setRole(index, role);
    }
  }

  result(): Pick<SpeechOutput, 'utterances' | 'relabelled' | 'speechSeconds'> {
    return {
      utterances: this.utterances,
      relabelled: [...this.relabelled.values()],
      speechSeconds: this.talk.speechSeconds,
    };
  }

  private wordsOf({ text, unsure }: Sentence) {
    const mending = this.mend?.(text, this.input.knownDrugs);
    return {
      text: toDigits(mending?.text ?? text),
      ...(mending?.mended.length ? { mended: mending.mended } : {}),
      ...(unsure.length ? { unsure } : {}),
    };
  }

  private setRole(index: number, role: Role): void {
    const { voices } = this.talk;
    if (role !== 'unknown' && !voices.includes(role)) voices.push(role);
    const label = { speaker: Math.max(0, voices.indexOf(role)), role };
    const utterance = this.utterances[index - this.first];
    if (utterance) Object.assign(utterance, label);
    else this.relabelled.set(index, { index, ...label });
  }
}
