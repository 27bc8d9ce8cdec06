import { z } from 'zod';
import { phraseFieldsSchema, quickPhraseSchema } from '../phrases/phrase';
import { idParams, okReply, type RouteTable } from './route';

export const phraseRoutes = {
  listPhrases: {
    method: 'get',
    path: '/phrases',
    summary: "All of the clinician's quick phrases",
    reply: z.object({ phrases: z.array(quickPhraseSchema) }),
  },
  savePhrase: {
    method: 'put',
    path: '/phrases/:id',
    summary: 'Create or replace a quick phrase. A trigger in use gets 409',
    params: idParams,
    body: phraseFieldsSchema,
    reply: quickPhraseSchema,
  },
  deletePhrase: {
    method: 'delete',
    path: '/phrases/:id',
    summary: 'Delete a quick phrase. Text that it was inserted into stays',
    params: idParams,
    reply: okReply,
  },
} as const satisfies RouteTable;
