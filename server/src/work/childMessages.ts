import type { ModelProgress } from '@chartwren/scribe/models/prepareModels';
import type { Settings } from '../settings';
import type { Outcome } from './outcome';
import type { StepInput, StepKind } from './steps';

export type ToChild =
  | { type: 'load'; settings: Settings }
  | { type: 'step'; id: number; kind: StepKind; input: StepInput }
  | { type: 'cancel'; id: number };

/** What there is to tell the operator while the models load. */
export type ModelNews =
  | { type: 'progress'; progress: ModelProgress }
  | { type: 'loaded' }
  | { type: 'unavailable'; reason: string };

export type FromChild =
  | ModelNews
  | { type: 'alive'; id: number }
  | { type: 'done'; id: number; outcome: Outcome };
