import { create } from 'zustand';
import { vibrate } from '../services/haptics';
import type { Recording } from './types';

export type Warning =
  'deadMicrophone' | 'inputChanged' | 'lowDisk' | 'nearLimit';

export type HaltCause = 'storage' | 'limit' | 'microphone' | 'deleted';

interface RecorderState {
  active: Recording | null;
  phase: 'capturing' | 'paused' | 'call';
  /** Captured so far, in all segments. */
  seconds: number;
  /** For the meter, from 0 to 1. */
  level: number;
  warnings: Warning[];
  /** The recording that had to stop by itself, and why. */
  halted: { id: string; kind: Recording['kind']; cause: HaltCause } | null;
  /** What a kill interrupted. It waits for Continue or Discard. */
  recovered: (Recording & { seconds: number }) | null;
}

export const NOT_RECORDING: Omit<RecorderState, 'halted'> = {
  active: null,
  phase: 'paused',
  seconds: 0,
  level: 0,
  warnings: [],
  recovered: null,
};

export const useRecorderStore = create<RecorderState>(() => ({
  ...NOT_RECORDING,
  halted: null,
}));

export function setWarning(warning: Warning, raised: boolean): void {
  const { warnings } = useRecorderStore.getState();
  if (warnings.includes(warning) === raised) return;
  const others = warnings.filter((other) => other !== warning);
  useRecorderStore.setState({
    warnings: raised ? [...others, warning] : others,
  });
  if (raised) vibrate('warning');
}
