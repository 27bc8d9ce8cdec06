import type { VisitDetail } from '@chartwren/core';
import { useMutation } from '@tanstack/react-query';
import { api } from '../services/api';
import { requireWorkspace } from '../services/workspace';
import { saveSectionDrafts } from './sectionDraft';
import { storeVisit } from './visitCache';

export { changeNote } from './noteChanges';
export { useNoteConflicts, useVisitRefusals } from './refusals';
export { saveSectionDrafts, useSectionDraft } from './sectionDraft';

/** The server can keep only the edits that have reached it. */
async function afterEdits(
  id: string,
  call: (options: { userId: string }) => Promise<VisitDetail>,
): Promise<void> {
  const workspace = requireWorkspace();
  await saveSectionDrafts();
  await workspace.outbox.drain([id]);
  const visit = await call({ userId: workspace.vault.userId });
  if (workspace === requireWorkspace()) storeVisit(visit);
}

export function useRegenerate(id: string) {
  return useMutation({
    mutationFn: (templateId: string | undefined) =>
      afterEdits(id, (options) => {
        const input = { params: { id }, body: { templateId } };
        return api.call('regenerateNote', input, options);
      }),
  });
}

export function useUndoRegenerate(id: string) {
  return useMutation({
    mutationFn: () =>
      afterEdits(id, (options) =>
        api.call('undoRegenerate', { params: { id } }, options),
      ),
  });
}
