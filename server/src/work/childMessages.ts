import type { ModelProgress } from '@chartwren/scribe/models/prepareModels';
import type { Settings } from '../settings';
import type { Outcome } from './outcome';
import type { StepInput, StepKind } from './steps';

export type ToChild =
  | { type: 'load'; settings: Settings }
  | { type: 'step'; id: number; kind: StepKind; input: StepInput };

export type FromChild =
  | { type: 'progress'; progress: ModelProgress }
  | { type: 'loaded' }
  | { type: 'unavailable'; reason: string }
  | { type: 'done'; id: number; outcome: Outcome };

/** What there is to tell the operator while the models load. */
export type ModelNews = Exclude<FromChild, { type: 'done' }>;
