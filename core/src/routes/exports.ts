import { z } from 'zod';
import { briefSchema } from '../emr/brief';
import { visitDetailSchema } from '../visits/visit';
import { dictationRoutes } from './dictations';
import { documentRoutes } from './documents';
import { noteRoutes } from './notes';
import type { RouteTable } from './route';

const query = z.object({ cursor: z.string().optional() });
const nextCursor = z.string().nullable();

const wholeVisit = visitDetailSchema.extend({
  ...noteRoutes.listNoteVersions.reply.shape,
  ...documentRoutes.listDocuments.reply.shape,
});

/** Each record that these return enters the audit log as an export. */
export const exportRoutes = {
  exportVisits: {
    method: 'get',
    path: '/account/export/visits',
    summary: "A page of all the clinician's visits, whole, oldest first",
    query,
    reply: z.object({ visits: z.array(wholeVisit), nextCursor }),
  },
  exportDictations: {
    method: 'get',
    path: '/account/export/dictations',
    summary: "A page of all the clinician's dictations",
    query: dictationRoutes.listDictations.query.pick({ cursor: true }),
    reply: dictationRoutes.listDictations.reply,
  },
  exportBriefs: {
    method: 'get',
    path: '/account/export/briefs',
    summary: "A page of all the clinician's pre-visit briefs",
    query,
    reply: z.object({
      briefs: z.array(briefSchema.extend({ patientLabel: z.string() })),
      nextCursor,
    }),
  },
} as const satisfies RouteTable;
