import { z } from 'zod';

export const visitStatusSchema = z.enum([
  'recording',
  'parked',
  'processing',
  'draft',
  'final',
  'synced',
  'failed',
]);
export type VisitStatus = z.infer<typeof visitStatusSchema>;

export type VisitEvent =
  | 'park'
  | 'resume'
  | 'finish'
  | 'tooShort'
  | 'drafted'
  | 'fail'
  | 'retry'
  | 'finalise'
  | 'edit'
  | 'sync';

const MOVES: Record<VisitStatus, Partial<Record<VisitEvent, VisitStatus>>> = {
  recording: { park: 'parked', finish: 'processing' },
  parked: { resume: 'recording', finish: 'processing' },
  processing: { drafted: 'draft', fail: 'failed', tooShort: 'parked' },
  failed: { retry: 'processing' },
  draft: { finalise: 'final' },
  final: { edit: 'draft', sync: 'synced' },
  synced: {},
};

/** The status that `event` leads to, or undefined where it is not allowed. */
export function statusAfter(
  status: VisitStatus,
  event: VisitEvent,
): VisitStatus | undefined {
  return MOVES[status][event];
}
