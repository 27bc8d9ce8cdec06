import type { AudioFormat, Role, Utterance } from '@chartwren/core';
import type { Container } from '../audio/decode';

/** The next bytes of a recording, or the number of bytes that were lost. */
export interface AudioPiece {
  segment: number;
  format: AudioFormat;
  afterCall?: boolean;
  /** What `inspectFile` found, for a `file` that has been through it. */
  container?: Container;
  bytes: Uint8Array | { lost: number };
}

export interface SpeechInput {
  /** What the last step returned; null at the start of a recording. */
  checkpoint: Uint8Array | null;
  /** In order, with no holes. A `file` segment comes whole, as one piece. */
  pieces: AudioPiece[];
  /** No audio follows these pieces. */
  final: boolean;
  /** A dictation has one voice, and is read at every pause. */
  mode: 'visit' | 'dictation';
  /** Drugs in the patient's chart, which help to mend misheard names. */
  knownDrugs?: string[];
}

export interface SpeechOutput {
  /** Holds audio and voice data: store it encrypted, and delete it after. */
  checkpoint: Uint8Array;
  /** They follow the utterances of earlier steps. */
  utterances: Utterance[];
  /** Earlier utterances whose speaker changed now that more was heard. */
  relabelled: { index: number; speaker: number; role: Role }[];
  /** Totals for the recording so far. */
  audioSeconds: number;
  speechSeconds: number;
  /**
   * The step stopped at its bound on work. Call again with its checkpoint and
   * the very same pieces.
   */
  more: boolean;
}

/** The outcome does not depend on how the audio is divided into steps. */
export interface Listener {
  step(
    input: SpeechInput,
    /** Given this step's utterances after each window. Throwing ends the step. */
    onHeard?: (utterances: Utterance[]) => void,
  ): Promise<SpeechOutput>;
}
