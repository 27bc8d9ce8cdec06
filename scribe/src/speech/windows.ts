import { joinSamples } from '../audio/samples';
import {
  HOP,
  newDetectorMemory,
  secondsIn,
  type Detector,
  type DetectorMemory,
} from './detector';
import { findCut } from './pauses';
import type { SpeechInput } from './step';

/** Audio from one pause to another. Windows follow each other with no gaps. */
export interface Window {
  /** Seconds into the recording. */
  start: number;
  samples: Float32Array;
  /** The chance of speech in each hop. */
  chances: number[];
}

/** The window that has not reached its pause yet. */
export interface OpenWindow extends Window {
  memory: DetectorMemory;
}

export function firstWindow(): OpenWindow {
  return {
    start: 0,
    samples: new Float32Array(),
    chances: [],
    memory: newDetectorMemory(),
  };
}

/** Takes the first `hops` off the open window; by default, all of them. */
export function closeWindow(
  open: OpenWindow,
  hops = open.chances.length,
): Window {
  const window = {
    start: open.start,
    samples: open.samples.subarray(0, hops * HOP),
    chances: open.chances.splice(0, hops),
  };
  open.start += secondsIn(hops);
  open.samples = open.samples.slice(hops * HOP);
  return window;
}

/** Adds audio to the open window, and returns the windows that it closes. */
export async function extendWindow(
  open: OpenWindow,
  samples: Float32Array,
  detect: Detector,
  mode: SpeechInput['mode'],
): Promise<Window[]> {
  open.samples = joinSamples([open.samples, samples]);
  const unjudged = open.samples.subarray(open.chances.length * HOP);
  open.chances = open.chances.concat(await detect(open.memory, unjudged));
  const closed = [];
  for (let cut; (cut = findCut(open.chances, mode));) {
    closed.push(closeWindow(open, cut));
  }
  return closed;
}
