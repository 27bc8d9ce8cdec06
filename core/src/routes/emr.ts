import { z } from 'zod';
import { briefSchema } from '../emr/brief';
import {
  emrConnectionSchema,
  emrIdSchema,
  emrReturnSchema,
  practiceIdSchema,
} from '../emr/connection';
import {
  patientQuerySchema,
  scheduleSchema,
  timeZoneSchema,
} from '../emr/schedule';
import { addendumTextSchema, syncPreviewSchema } from '../emr/sync';
import { countSchema, dateSchema, idSchema } from '../fields';
import { patientChoiceSchema, patientSchema } from '../visits/patient';
import { visitDetailSchema } from '../visits/visit';
import { idParams, type RouteTable } from './route';

/** The clinician's zone. Without it, the server's own is used. */
const timeZone = timeZoneSchema.optional();

const briefSubject = z.object({
  patientKey: patientChoiceSchema.shape.patientKey,
  appointmentId: emrIdSchema.optional(),
});

/** The clinician's choice of chart for a visit with a typed identifier. */
const emrPatientId = emrIdSchema.optional();

export const emrRoutes = {
  getEmrConnection: {
    method: 'get',
    path: '/emr/connection',
    summary: "The state of the clinician's EMR connection",
    reply: emrConnectionSchema,
  },
  startEmrSignIn: {
    method: 'post',
    path: '/emr/connect',
    summary: "Get a single-use link to the practice's EMR sign-in",
    repeatable: true,
    body: z.object({
      practiceId: practiceIdSchema,
      returnTo: emrReturnSchema.default('browser'),
    }),
    reply: z.object({ url: z.string() }),
  },
  finishEmrSignIn: {
    method: 'post',
    path: '/emr/connect/finish',
    summary: 'Connect with the one-time code that the EMR sign-in ended with',
    body: z.object({ code: z.string().max(200) }),
    reply: emrConnectionSchema,
  },
  disconnectEmr: {
    method: 'delete',
    path: '/emr/connection',
    summary: 'Sign out of the EMR and delete its tokens',
    reply: emrConnectionSchema,
  },
  getSchedule: {
    method: 'get',
    path: '/emr/schedule',
    summary: "The clinician's appointments on one day",
    query: z.object({ date: dateSchema, timeZone }),
    reply: scheduleSchema,
  },
  searchEmrPatients: {
    method: 'get',
    path: '/emr/patients',
    summary: 'Find patients by name, record number or birth date',
    query: z.object({ q: patientQuerySchema }),
    reply: z.object({ patients: z.array(patientSchema), more: z.boolean() }),
  },
  buildBrief: {
    method: 'post',
    path: '/briefs',
    summary: 'Build or rebuild a pre-visit brief. Ticks are kept',
    repeatable: true,
    body: briefSubject.extend({
      appointmentId: emrIdSchema.nullish(),
      timeZone,
    }),
    reply: briefSchema,
  },
  findBrief: {
    method: 'get',
    path: '/briefs',
    summary: 'The brief built for an appointment or, without one, for today',
    query: briefSubject.extend({ timeZone }),
    reply: z.object({ brief: briefSchema.nullable() }),
  },
  tickChecklistItem: {
    method: 'put',
    path: '/briefs/:id/checklist/:itemId',
    summary: 'Tick or untick a checklist item',
    repeatable: true,
    params: idParams.extend({ itemId: idSchema }),
    body: z.object({ done: z.boolean() }),
    reply: briefSchema,
  },
  previewSync: {
    method: 'get',
    path: '/visits/:id/sync',
    summary: 'What a sync would add to the chart, and what is already there',
    params: idParams,
    query: z.object({ emrPatientId }),
    reply: syncPreviewSchema,
  },
  syncVisit: {
    method: 'post',
    path: '/visits/:id/sync',
    summary: 'Send a final note to the EMR, or send the rest after a failure',
    params: idParams,
    body: z.object({
      emrPatientId,
      /** The revision of the note that the clinician approved. */
      revision: countSchema.optional(),
      /** Keys of items that the EMR rejected, to go on without. */
      skip: z.array(z.string().max(100)).max(100).optional(),
    }),
    reply: visitDetailSchema,
  },
  addAddendum: {
    method: 'post',
    path: '/visits/:id/addenda',
    summary:
      'Add a dated addendum to a synced note and send it. Repeat the call to send it again after a failure',
    params: idParams,
    body: z.object({ id: idSchema, text: addendumTextSchema }),
    reply: visitDetailSchema,
  },
} as const satisfies RouteTable;
