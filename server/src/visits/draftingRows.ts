import {
  FINDINGS_START,
  rewind,
  STEP_UTTERANCES,
  type FindingsCheckpoint,
  type Reading,
} from '@chartwren/scribe/findings/step';
import type { Owner } from '../storage/owner';

export type DueStep = 'findings' | 'draft' | null;

export interface Drafting {
  due: DueStep;
  /** A step's result is stored only if this is still what it was. */
  edition: number;
  checkpoint: FindingsCheckpoint;
  regenerateTemplateId: string | null;
}

const OF_VISIT = 'user_id = @user AND visit_id = @id';

export function beginDrafting(owner: Owner, id: string): void {
  owner.run('INSERT INTO drafting (user_id, visit_id) VALUES (@user, @id)', {
    id,
  });
}

export function findDrafting(owner: Owner, id: string): Drafting | undefined {
  const row = owner.get<
    Omit<Drafting, 'checkpoint'> & { checkpoint: Buffer | null }
  >(
    `SELECT due, edition, checkpoint, regenerate_template_id AS regenerateTemplateId
     FROM drafting WHERE ${OF_VISIT}`,
    { id },
  );
  if (!row) return undefined;
  const { checkpoint: sealed } = row;
  return { ...row, checkpoint: sealed ? owner.open(sealed) : FINDINGS_START };
}

export function setDueStep(owner: Owner, id: string, due: DueStep): void {
  owner.run(`UPDATE drafting SET due = @due WHERE ${OF_VISIT}`, { id, due });
}

export function beginRegenerate(
  owner: Owner,
  id: string,
  templateId: string,
): void {
  rewindReadings(owner, id, 0);
  owner.run(
    `UPDATE drafting SET due = 'findings', regenerate_template_id = @templateId
     WHERE ${OF_VISIT}`,
    { id, templateId },
  );
}

/** Also voids a step that is under way. */
export function endDrafting(owner: Owner, id: string): void {
  owner.run(
    `UPDATE drafting SET due = NULL, regenerate_template_id = NULL, edition = edition + 1
     WHERE ${OF_VISIT}`,
    { id },
  );
}

export function currentReadings(owner: Owner, id: string): Reading[] {
  return owner
    .all<{ reading: Buffer }>(
      `SELECT reading FROM readings WHERE ${OF_VISIT} AND NOT dropped ORDER BY next_line`,
      { id },
    )
    .map(({ reading }) => owner.open<Reading>(reading));
}

/** The dropped readings that the step from this checkpoint could use again. */
export function knownReadings(
  owner: Owner,
  id: string,
  { unread }: FindingsCheckpoint,
): Reading[] {
  return owner
    .all<{ reading: Buffer }>(
      `SELECT reading FROM readings WHERE ${OF_VISIT} AND dropped AND next_line > @unread
       ORDER BY next_line LIMIT ${STEP_UTTERANCES}`,
      { id, unread },
    )
    .map(({ reading }) => owner.open<Reading>(reading));
}

/** The readings of a step that was voided go in as dropped, to save work. */
export function addReadings(
  owner: Owner,
  id: string,
  readings: Reading[],
  { dropped }: { dropped: boolean },
): void {
  for (const reading of readings) {
    owner.run(
      `REPLACE INTO readings (user_id, visit_id, next_line, dropped, reading)
       VALUES (@user, @id, @nextLine, @dropped, @reading)`,
      {
        id,
        nextLine: reading.after.unread,
        dropped: Number(dropped),
        reading: owner.seal(reading),
      },
    );
  }
}

/** Goes back to before an utterance that changed. */
export function rewindReadings(
  owner: Owner,
  id: string,
  utterance: number,
): void {
  const { checkpoint } = rewind(currentReadings(owner, id), utterance);
  owner.run(
    `UPDATE readings SET dropped = 1 WHERE ${OF_VISIT} AND next_line > @unread`,
    { id, unread: checkpoint.unread },
  );
  saveCheckpoint(owner, id, checkpoint);
}

export function saveCheckpoint(
  owner: Owner,
  id: string,
  checkpoint: FindingsCheckpoint,
): void {
  owner.run(
    `UPDATE drafting SET checkpoint = @checkpoint, edition = edition + 1 WHERE ${OF_VISIT}`,
    { id, checkpoint: owner.seal(checkpoint) },
  );
}
