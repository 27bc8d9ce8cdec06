import type { SpeechInput } from '@chartwren/scribe/speech/step';
import type { Owner } from '../storage/owner';

export type RecordingMode = SpeechInput['mode'];

/** `finishing` has all of its audio, and `heard` all of its transcript. */
export type RecordingState = 'open' | 'finishing' | 'heard' | 'failed';

export interface Failure {
  code: string;
  message: string;
}

/** Where transcription stands: the audio before it is deleted. */
export interface Cursor {
  segment: number;
  byte: number;
}

export interface Recording {
  id: string;
  mode: RecordingMode;
  state: RecordingState;
  cursor: Cursor;
  unfinishedPlan: string | null;
  checkpointFile: string | null;
  audioSeconds: number;
  speechSeconds: number;
  /** On an open recording, why transcription is waiting for Finish. */
  error: Failure | null;
}

type Row = Omit<Recording, 'cursor' | 'error'> &
  Cursor & { error: Buffer | null };

export function findRecording(owner: Owner, id: string): Recording | undefined {
  const row = owner.get<Row>(
    `SELECT id, mode, state, cursor_segment AS segment, cursor_byte AS byte,
            unfinished_plan AS unfinishedPlan, checkpoint_file AS checkpointFile,
            audio_seconds AS audioSeconds, speech_seconds AS speechSeconds, error
     FROM recordings WHERE user_id = @user AND id = @id`,
    { id },
  );
  if (!row) return undefined;
  const { segment, byte, error, ...rest } = row;
  return {
    ...rest,
    cursor: { segment, byte },
    error: error && owner.open<Failure>(error),
  };
}

export const sealFailure = (owner: Owner, error: Failure | null) =>
  error && owner.seal({ code: error.code, message: error.message });

export function setRecordingState(
  owner: Owner,
  id: string,
  state: RecordingState,
  error: Failure | null = null,
): void {
  owner.run(
    `UPDATE recordings SET state = @state, error = @error, due = @state = 'finishing'
     WHERE user_id = @user AND id = @id`,
    { id, state, error: sealFailure(owner, error) },
  );
}

export function setSpeechDue(owner: Owner, id: string, due: boolean): void {
  owner.run(
    `UPDATE recordings SET due = @due AND error IS NULL
     WHERE user_id = @user AND id = @id`,
    { id, due: Number(due) },
  );
}

type Position = Omit<Recording, 'id' | 'mode' | 'state' | 'error'>;

export const AT_THE_START: Position = {
  cursor: { segment: 0, byte: 0 },
  unfinishedPlan: null,
  checkpointFile: null,
  audioSeconds: 0,
  speechSeconds: 0,
};

export function savePosition(owner: Owner, id: string, to: Position): void {
  owner.run(
    `UPDATE recordings SET cursor_segment = @segment, cursor_byte = @byte,
       unfinished_plan = @unfinishedPlan, checkpoint_file = @checkpointFile,
       audio_seconds = @audioSeconds, speech_seconds = @speechSeconds
     WHERE user_id = @user AND id = @id`,
    { ...to, ...to.cursor, id },
  );
}
