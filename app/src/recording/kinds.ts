import type { RouteName } from '@chartwren/core';
import type { Recording, Take } from './types';

/** What differs between visits and dictations. Each `on…` queues a write. */
export interface RecordingKind {
  limitSeconds: number;
  /** How much a kill can cost, and how much is left to send at Finish. */
  saveEveryMs: number;
  audioRoute: RouteName;
  /** After a kill, ask Continue or Discard. Otherwise it is parked. */
  asksToRecover: boolean;
  /** Whether the server is known to have the record already. */
  isOnServer?: (id: string) => boolean;
  onResume?: (id: string) => Promise<void>;
  onPause?: (id: string, take: Take) => Promise<void>;
  /** Also at the limit, at sign-out, and when another recording starts. */
  onPark: (id: string, take: Take) => Promise<void>;
  onFinish: (id: string, take: Take) => Promise<void>;
  onDiscard: (id: string) => Promise<void>;
}

const kinds = new Map<Recording['kind'], RecordingKind>();

export function defineRecordingKind(
  name: Recording['kind'],
  kind: RecordingKind,
): void {
  kinds.set(name, kind);
}

export function kindOf(recording: Pick<Recording, 'kind'>): RecordingKind {
  const kind = kinds.get(recording.kind);
  if (!kind) throw new Error(`Recording kind ${recording.kind} is not defined`);
  return kind;
}
