import { LIMITS, TOO_SHORT_MESSAGE } from '@chartwren/core';
import {
  findRecording,
  setRecordingState,
  type Failure,
  type RecordingState,
} from '../recordings/recordingRows';
import type { Heard, RecordingUser } from '../recordings/speechWork';
import { readUtterances } from '../recordings/utterances';
import type { Changes } from '../storage/changes';
import type { Owner } from '../storage/owner';
import type { Storage } from '../storage/storage';
import type { RunStep, Urgency } from '../work/steps';
import type { Task, TaskSource } from '../work/workLoop';
import {
  endDrafting,
  findDrafting,
  rewindReadings,
  setDueStep,
} from './draftingRows';
import { chartedDrugs } from './historyWork';
import type { VisitLinks } from './links';
import { readFindings, writeDraft } from './noteSteps';
import {
  extendDuration,
  findVisit,
  moveVisit,
  requireVisit,
  saveVisitError,
} from './visitRows';

const URGENCY: Record<RecordingState, Urgency> = {
  open: 'live',
  failed: 'live',
  finishing: 'backlog',
  heard: 'awaited',
};

const TOO_SHORT: Failure = { code: 'too_short', message: TOO_SHORT_MESSAGE };

/** Turns a visit's utterances into findings as they come, then into a draft. */
export class NoteWork implements TaskSource, RecordingUser {
  readonly knownDrugs = chartedDrugs;

  constructor(
    private readonly storage: Storage,
    private readonly changes: Changes,
    private readonly links: VisitLinks,
  ) {}

  heard(owner: Owner, id: string, { added, changedFrom }: Heard): void {
    const recording = findRecording(owner, id);
    if (!recording) return;
    const { state, error, audioSeconds, speechSeconds } = recording;
    extendDuration(owner, id, audioSeconds);
    if (changedFrom !== undefined) rewindReadings(owner, id, changedFrom);
    if (state === 'failed' && error) return this.#fail(owner, id, error);

    const isEnough =
      speechSeconds >= LIMITS.minSpeechSeconds && hasWords(owner, id);
    if (state === 'heard' && !isEnough) {
      moveVisit(owner, requireVisit(owner, id), 'tooShort', TOO_SHORT);
      setRecordingState(owner, id, 'open');
    }
    if (isEnough && (added || changedFrom !== undefined || state === 'heard')) {
      setDueStep(owner, id, 'findings');
    }
  }

  due(): Task[] {
    const rows = this.storage.db.all<{
      userId: string;
      id: string;
      state: RecordingState;
    }>(
      `SELECT drafting.user_id AS userId, id, state FROM drafting
       CROSS JOIN recordings ON recordings.user_id = drafting.user_id AND id = visit_id
       WHERE drafting.due IS NOT NULL AND NOT (drafting.due = 'draft' AND history_due)`,
    );
    return rows.map(({ userId, id, state }) => {
      const owner = this.storage.owners.of(userId);
      return {
        key: `note ${userId} ${id}`,
        urgency: URGENCY[state],
        run: (runStep) => this.#step(owner, id, runStep),
        fail: (failure) => this.#fail(owner, id, failure),
      };
    });
  }

  async #step(owner: Owner, id: string, runStep: RunStep): Promise<void> {
    const drafting = findDrafting(owner, id);
    if (drafting?.due === 'findings') {
      await readFindings(owner, id, drafting, runStep);
    } else if (drafting?.due === 'draft') {
      await writeDraft(this.links, owner, id, drafting, runStep);
      this.changes.announce(owner, id);
    }
  }

  /** A failed Regenerate leaves the draft as it was, with the reason. */
  #fail(owner: Owner, id: string, failure: Failure): void {
    const visit = findVisit(owner, id);
    owner.transaction(() => {
      endDrafting(owner, id);
      if (visit?.status === 'draft') saveVisitError(owner, id, failure);
      if (visit?.status === 'processing') {
        moveVisit(owner, visit, 'fail', failure);
      }
      this.changes.announce(owner, id);
    });
  }
}

function hasWords(owner: Owner, id: string): boolean {
  for (let index = 0; ; index += 1) {
    const [utterance] = readUtterances(owner, id, index, 1);
    if (!utterance?.gap) return utterance !== undefined;
  }
}
