import type { Note } from '@chartwren/core';
import type {
  FindingsInput,
  FindingsOutput,
} from '@chartwren/scribe/findings/step';
import type { DraftSource } from '@chartwren/scribe/note/draftNote';
import type { SpeechInput, SpeechOutput } from '@chartwren/scribe/speech/step';

/** A step reads no storage and keeps nothing, so it can run anywhere. */
interface Steps {
  speech: { input: SpeechInput; output: SpeechOutput };
  findings: { input: FindingsInput; output: FindingsOutput };
  draft: { input: DraftSource; output: Note };
}

export type StepKind = keyof Steps;
export type StepInput<K extends StepKind = StepKind> = Steps[K]['input'];
export type StepOutput<K extends StepKind = StepKind> = Steps[K]['output'];

export type RunStep = <K extends StepKind>(
  kind: K,
  input: StepInput<K>,
) => Promise<StepOutput<K>>;

/**
 * Most urgent first: the last seconds of a finished recording, then finished
 * ones with much still to hear, then visits that are still going on.
 */
export const URGENCIES = ['awaited', 'backlog', 'live'] as const;
export type Urgency = (typeof URGENCIES)[number];

export type Readiness = 'ready' | 'loading' | 'unavailable';

export interface RunOptions {
  urgency: Urgency;
  /** Once it aborts, a step is not begun, and speech ends at its next window. */
  signal?: AbortSignal;
}

/** Where steps run: in a child process, or on the workers of a queue. */
export interface StepRunner {
  /** How many steps are worth running at once. */
  readonly slots: number;
  start(): void;
  run<K extends StepKind>(
    kind: K,
    input: StepInput<K>,
    options: RunOptions,
  ): Promise<StepOutput<K>>;
  readiness(): Promise<Readiness>;
  stop(): Promise<void>;
}

/** Whatever was running the step went away. The step itself may be sound. */
export class StepInterrupted extends Error {
  override name = 'StepInterrupted';
}
