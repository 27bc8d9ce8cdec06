import { z } from 'zod';
import { dateSchema } from '../fields';
import { decisionSchema } from '../notes/decisions';
import {
  codeEntrySchema,
  codeSystemSchema,
  codeTableSchema,
} from '../notes/suggestions';
import { visitDetailSchema } from '../visits/visit';
import { idParams, type RouteTable } from './route';

export const codeRoutes = {
  decideSuggestion: {
    method: 'post',
    path: '/visits/:id/decisions',
    summary:
      "Decide on a draft's code or insight, answer a code's question, or add a code",
    params: idParams,
    body: decisionSchema,
    reply: visitDetailSchema,
  },
  searchCodes: {
    method: 'get',
    path: '/codes',
    summary: 'Find codes that are valid on a date, by words or by code',
    query: z.object({
      q: z.string().trim().min(1).max(200),
      system: codeSystemSchema,
      date: dateSchema,
    }),
    reply: z.object({ codes: z.array(codeEntrySchema) }),
  },
  listCodeTables: {
    method: 'get',
    path: '/codes/tables',
    summary: 'The code tables in use for a date, and whether they cover it',
    query: z.object({ date: dateSchema }),
    reply: z.object({ tables: z.array(codeTableSchema) }),
  },
} as const satisfies RouteTable;
