import { ChartwrenError } from '@chartwren/core';
import type { SpeechOutput } from '@chartwren/scribe/speech/step';
import type { Changes } from '../storage/changes';
import type { Owner } from '../storage/owner';
import type { Storage } from '../storage/storage';
import type { RunStep, Urgency } from '../work/steps';
import type { Task, TaskSource } from '../work/workLoop';
import type { AudioFiles } from './audioFiles';
import {
  dropChunks,
  dropChunksWhose,
  heldFiles,
  releaseChunksBehind,
} from './chunks';
import {
  AT_THE_START,
  findRecording,
  savePosition,
  setRecordingState,
  setSpeechDue,
  type Failure,
  type Recording,
  type RecordingMode,
} from './recordingRows';
import { FileGone, loadSpeechInput } from './speechInput';
import { planSpeech, type SpeechPlan } from './speechPlan';
import {
  countUtterances,
  dropUtterances,
  readUtterances,
  saveUtterance,
} from './utterances';

export interface Heard {
  /** There are new utterances. */
  added?: boolean;
  /** The first of the earlier utterances that is now different. */
  changedFrom?: number;
}

/** The visit or dictation that a recording belongs to. */
export interface RecordingUser {
  knownDrugs?(owner: Owner, id: string): string[];
  /** Called within each commit that changes the recording. */
  heard(owner: Owner, id: string, news: Heard): void;
}

interface Due extends Pick<Recording, 'id' | 'mode' | 'state'> {
  userId: string;
  unreadBytes: number;
}

/** Up to a minute of PCM: what is left when a live visit is finished. */
const LAST_STRETCH_BYTES = 2 * 2 ** 20;

const AUDIO_MISSING = new ChartwrenError(
  'audio_missing',
  'The server needs some of the audio again. Retry on the device that recorded it.',
);

function urgencyOf({ mode, state, unreadBytes }: Due): Urgency {
  if (mode === 'visit' && state === 'open') return 'live';
  return unreadBytes <= LAST_STRETCH_BYTES ? 'awaited' : 'backlog';
}

/** Turns stored audio into utterances, and deletes the audio behind it. */
export class SpeechWork implements TaskSource {
  constructor(
    private readonly storage: Storage,
    private readonly files: AudioFiles,
    private readonly changes: Changes,
    private readonly users: Record<RecordingMode, RecordingUser>,
  ) {}

  due(): Task[] {
    const rows = this.storage.db.all<Due>(
      `SELECT user_id AS userId, id, mode, state, (
         SELECT total(end_byte - start_byte) FROM chunks INDEXED BY chunks_with_file
         WHERE user_id = recordings.user_id AND recording_id = recordings.id
           AND file IS NOT NULL
       ) AS unreadBytes
       FROM recordings WHERE due = 1 ORDER BY unreadBytes`,
    );
    return rows.map((row) => {
      const owner = this.storage.owners.of(row.userId);
      return {
        key: `speech ${row.userId} ${row.id}`,
        urgency: urgencyOf(row),
        run: (runStep) => this.#step(owner, row.id, runStep),
        fail: (failure) => this.#fail(owner, row.id, failure),
      };
    });
  }

  /** A restore brings no audio, but the device has kept its own. */
  forgetMissingFiles(owner: Owner, id: string): void {
    const recording = findRecording(owner, id);
    if (!recording) return;
    const gone = [recording.checkpointFile, ...heldFiles(owner, id)].find(
      (file) => file && !this.files.exists(file),
    );
    if (gone) this.#askAgain(owner, recording, gone);
  }

  async #step(owner: Owner, id: string, runStep: RunStep): Promise<void> {
    const recording = findRecording(owner, id);
    const plan = recording && planSpeech(owner, recording);
    if (!recording || !plan) return setSpeechDue(owner, id, false);
    const charted = (): string[] =>
      this.users[recording.mode].knownDrugs?.(owner, id) ?? [];
    try {
      const input = await loadSpeechInput(owner, this.files, recording, plan);
      const knownDrugs = charted();
      const output = await runStep('speech', { ...input, knownDrugs });
      // If the visit has moved to another patient meanwhile, it is heard again.
      const isSameChart = (now = charted()): boolean =>
        knownDrugs.every((drug) => now.includes(drug));
      await this.files.write(
        owner,
        output.checkpoint,
        (file) =>
          isSameChart() && this.#commit(owner, recording, plan, output, file),
      );
    } catch (error) {
      if (!(error instanceof FileGone)) throw error;
      owner.transaction(() => this.#askAgain(owner, recording, error.file));
    }
  }

  #commit(
    owner: Owner,
    before: Recording,
    plan: SpeechPlan,
    output: SpeechOutput,
    checkpointFile: string,
  ): boolean {
    const { id } = before;
    const current = findRecording(owner, id);
    if (current?.checkpointFile !== before.checkpointFile) return false;

    const last = output.more ? undefined : plan.pieces.at(-1);
    const position = {
      cursor: last ? { segment: last.segment, byte: last.end } : before.cursor,
      unfinishedPlan: output.more ? JSON.stringify(plan) : null,
      checkpointFile,
      audioSeconds: output.audioSeconds,
      speechSeconds: output.speechSeconds,
    };
    savePosition(owner, id, position);
    releaseChunksBehind(owner, id, position.cursor);
    if (plan.final && !output.more) setRecordingState(owner, id, 'heard');
    else if (!planSpeech(owner, { ...current, ...position })) {
      setSpeechDue(owner, id, false);
    }
    this.#report(owner, current, storeUtterances(owner, id, output));

    // A visit that proved too short has just been reopened, and goes on from here.
    if (findRecording(owner, id)?.state === 'heard') {
      savePosition(owner, id, { ...position, checkpointFile: null });
      dropChunks(owner, id);
    }
    return true;
  }

  /** Forgets what cannot be read, so that Finish asks the device for it. */
  #askAgain(owner: Owner, recording: Recording, file: string | null): void {
    const { id, checkpointFile, unfinishedPlan } = recording;
    const state = findRecording(owner, id)?.state;
    if (!state) return;
    if (file && file !== checkpointFile && !unfinishedPlan) {
      dropChunksWhose(
        owner,
        id,
        (held) => held === file || !this.files.exists(held),
      );
      this.files.sweep();
    } else {
      savePosition(owner, id, AT_THE_START);
      dropChunks(owner, id);
      dropUtterances(owner, id);
      this.#report(owner, recording, { changedFrom: 0 });
    }
    if (state === 'finishing') this.#fail(owner, id, AUDIO_MISSING);
  }

  /** An open recording goes on taking audio, and is tried again at Finish. */
  #fail(owner: Owner, id: string, failure: Failure): void {
    const recording = findRecording(owner, id);
    if (!recording || recording.state === 'heard') return;
    owner.transaction(() => {
      const state = recording.state === 'open' ? 'open' : 'failed';
      setRecordingState(owner, id, state, failure);
      this.#report(owner, recording, {});
    });
  }

  #report(owner: Owner, { id, mode }: Recording, news: Heard): void {
    this.files.sweep();
    this.users[mode].heard(owner, id, news);
    this.changes.announce(owner, id);
  }
}

function storeUtterances(
  owner: Owner,
  id: string,
  { utterances, relabelled }: SpeechOutput,
): Heard {
  const count = countUtterances(owner, id);
  for (const [offset, utterance] of utterances.entries()) {
    saveUtterance(owner, id, count + offset, utterance);
  }
  for (const { index, speaker, role } of relabelled) {
    const [earlier] = readUtterances(owner, id, index, 1);
    if (earlier) saveUtterance(owner, id, index, { ...earlier, speaker, role });
  }
  const changed = relabelled.map(({ index }) => index);
  return {
    added: utterances.length > 0,
    changedFrom: changed.length > 0 ? Math.min(...changed) : undefined,
  };
}
