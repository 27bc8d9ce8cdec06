import { z } from 'zod';
import {
  countSchema,
  idSchema,
  instantSchema,
  longTextSchema,
} from '../fields';
import { noteSchema } from '../notes/note';
import { noteChangeSchema } from '../notes/noteChange';
import { roleSchema } from '../visits/transcript';
import { visitDetailSchema } from '../visits/visit';
import { idParams, okReply, type RouteTable } from './route';

export const noteRoutes = {
  changeNote: {
    method: 'patch',
    path: '/visits/:id/note',
    summary: 'Make one change to a draft. Lists, codes and insights follow',
    params: idParams,
    body: noteChangeSchema,
    reply: visitDetailSchema,
  },
  correctUtterance: {
    method: 'patch',
    path: '/visits/:id/transcript/:index',
    summary: "Correct an utterance's speaker or words, for Regenerate to use",
    params: idParams.extend({
      index: z.coerce.number<number>().int().nonnegative(),
    }),
    body: z.object({
      role: roleSchema.optional(),
      text: longTextSchema.optional(),
    }),
    reply: visitDetailSchema,
  },
  regenerateNote: {
    method: 'post',
    path: '/visits/:id/regenerate',
    summary: 'Write the draft again from the transcript, keeping edits',
    params: idParams,
    body: z.object({ templateId: idSchema.optional() }),
    reply: visitDetailSchema,
  },
  undoRegenerate: {
    method: 'post',
    path: '/visits/:id/regenerate/undo',
    summary: 'Bring back the draft as it was before Regenerate',
    params: idParams,
    reply: visitDetailSchema,
  },
  finaliseVisit: {
    method: 'post',
    path: '/visits/:id/finalise',
    summary: 'Finalise the revision of the note that the clinician saw',
    params: idParams,
    body: z.object({ revision: countSchema }),
    reply: visitDetailSchema,
  },
  reopenVisit: {
    method: 'post',
    path: '/visits/:id/reopen',
    summary: 'Return a final note to draft, before it is synced',
    params: idParams,
    reply: visitDetailSchema,
  },
  listNoteVersions: {
    method: 'get',
    path: '/visits/:id/versions',
    summary: 'The version stored at each generation and each Finalise',
    params: idParams,
    reply: z.object({
      versions: z.array(
        z.object({
          cause: z.enum(['generated', 'finalised']),
          createdAt: instantSchema,
          note: noteSchema,
        }),
      ),
    }),
  },
  recordExport: {
    method: 'post',
    path: '/visits/:id/exports',
    summary: 'Enter a Copy or PDF of the note in the audit log',
    params: idParams,
    reply: okReply,
  },
} as const satisfies RouteTable;
