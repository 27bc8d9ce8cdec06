import type { NoteTemplate } from '@chartwren/core';
import {
  findingsOf,
  readingNotices,
  STEP_UTTERANCES,
} from '@chartwren/scribe/findings/step';
import { regeneratedNote } from '@chartwren/scribe/note/changeNote';
import { findRecording } from '../recordings/recordingRows';
import { countUtterances, readUtterances } from '../recordings/utterances';
import type { Owner } from '../storage/owner';
import type { RunStep } from '../work/steps';
import {
  addReadings,
  currentReadings,
  endDrafting,
  findDrafting,
  knownReadings,
  saveCheckpoint,
  setDueStep,
  type Drafting,
} from './draftingRows';
import type { VisitLinks } from './links';
import { addVersion, findNote, keepForUndo } from './noteRows';
import { saveReviewed } from './reviewed';
import { moveVisit, requireVisit, saveTemplateId } from './visitRows';

export async function readFindings(
  owner: Owner,
  id: string,
  { checkpoint, edition }: Drafting,
  runStep: RunStep,
): Promise<void> {
  const from = checkpoint.utterance;
  const utterances = readUtterances(owner, id, from, STEP_UTTERANCES);
  const isHeard = () => findRecording(owner, id)?.state === 'heard';
  const isAll = () => from + utterances.length >= countUtterances(owner, id);
  const final = isHeard() && isAll();
  const known = knownReadings(owner, id, checkpoint);
  const output = await runStep('findings', {
    checkpoint,
    utterances,
    final,
    known,
  });

  owner.transaction(() => {
    const current = findDrafting(owner, id);
    if (!current) return;
    const isVoid = current.edition !== edition;
    addReadings(owner, id, output.readings, { dropped: isVoid });
    if (isVoid) return;
    saveCheckpoint(owner, id, output.checkpoint);
    if (output.more) return;
    if (final) setDueStep(owner, id, 'draft');
    else if (isAll() && !isHeard()) setDueStep(owner, id, null);
  });
}

export async function writeDraft(
  links: VisitLinks,
  owner: Owner,
  id: string,
  { regenerateTemplateId, edition }: Drafting,
  runStep: RunStep,
): Promise<void> {
  const wanted = regenerateTemplateId ?? requireVisit(owner, id).templateId;
  const template = templateFor(links, owner, id, wanted);
  const readings = currentReadings(owner, id);
  const fresh = await runStep('draft', {
    utterances: readUtterances(owner, id),
    findings: findingsOf(readings),
    template,
    notices: readingNotices(readings),
  });

  owner.transaction(() => {
    if (findDrafting(owner, id)?.edition !== edition) return;
    // Read only now, since the clinician may edit while Regenerate runs.
    const visit = requireVisit(owner, id);
    const previous = findNote(owner, id);
    if (previous) {
      keepForUndo(owner, id, { ...previous, templateId: visit.templateId });
    } else {
      moveVisit(owner, visit, 'drafted');
    }
    const note = previous ? regeneratedNote(previous.note, fresh) : fresh;
    saveReviewed(links, owner, visit, note, previous);
    saveTemplateId(owner, id, template.id);
    addVersion(owner, id, 'generated');
    endDrafting(owner, id);
  });
}

/** If the template was deleted, the note's own copy serves, or the default. */
function templateFor(
  links: VisitLinks,
  owner: Owner,
  visitId: string,
  id: string,
): NoteTemplate & { id: string } {
  const found = links.template(owner, id);
  const copy = found.id !== id && findNote(owner, visitId)?.note.template;
  return copy ? { ...copy, id } : found;
}
