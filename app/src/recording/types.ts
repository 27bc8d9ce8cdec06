import {
  idSchema,
  instantSchema,
  patientSchema,
  type AudioFormat,
  type Segment,
} from '@chartwren/core';
import { z } from 'zod';
import type { Bytes } from '../storage/types';

export const recordingSchema = z.object({
  kind: z.enum(['visit', 'dictation']),
  id: idSchema,
  patient: patientSchema.nullable(),
  startedAt: instantSchema,
});
export type Recording = z.infer<typeof recordingSchema>;

/** What the device holds of a recording. */
export interface Take {
  segments: Segment[];
  durationSec: number;
}

export type MicrophoneAccess = 'unasked' | 'granted' | 'refused' | 'missing';

export interface Microphone {
  check(): Promise<MicrophoneAccess>;
  request(): Promise<MicrophoneAccess>;
}

export type CaptureEvent =
  /** `peak` runs from 0, for no signal at all, to 1. */
  | { type: 'tick'; ms: number; peak: number }
  | { type: 'callBegan' | 'callEnded' | 'inputChanged' | 'inputLost' };

/** Which segment of which recording is being captured. */
export interface SegmentPlace {
  id: string;
  segment: number;
  after?: 'call';
}

/** One segment's clear bytes, from their capture until they are encrypted. */
export interface Spool {
  place: SegmentPlace;
  format: AudioFormat;
  /** All that has been captured from this offset on. */
  read(start: number): Promise<Bytes>;
  /** Wipes the bytes before this offset. */
  wipe(end: number): Promise<void>;
}

export interface Capture {
  start(
    place: SegmentPlace,
    listener: (event: CaptureEvent) => void,
  ): Promise<Spool>;
  /** After a call, goes on in a new segment from where the last was wiped. */
  carryOn(place: SegmentPlace): Promise<Spool>;
  /** Turns the microphone off. The spool can still be read. */
  stop(): Promise<void>;
  /** The spool that a kill or a full disk left behind, if any. */
  findSpool(id: string): Promise<Spool | undefined>;
  removeSpool(id: string): Promise<void>;
}
