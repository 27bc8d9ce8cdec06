import { z } from 'zod';
import { countSchema, idSchema, instantSchema } from '../fields';
import {
  byteRangeSchema,
  chunkPlaceSchema,
  segmentSchema,
} from '../visits/audio';
import { patientChoiceSchema } from '../visits/patient';
import { visitStatusSchema } from '../visits/states';
import { utteranceSchema } from '../visits/transcript';
import { visitDetailSchema, visitSchema } from '../visits/visit';
import { bytesBody, idParams, okReply, type RouteTable } from './route';

const MOST_RANGES = 5000;

/** Seconds for which the server may hold the call open, waiting for news. */
const wait = z.coerce.number<number>().min(0).max(25).default(0);

export const visitRoutes = {
  createVisit: {
    method: 'post',
    path: '/visits',
    summary: 'Start a visit, parking the one that this device was recording',
    body: patientChoiceSchema.extend({
      id: idSchema,
      templateId: idSchema.optional(),
      consentAt: instantSchema,
      /** With the device's UTC offset, which gives the visit's local date. */
      startedAt: instantSchema,
    }),
    reply: visitDetailSchema,
  },
  listVisits: {
    method: 'get',
    path: '/visits',
    summary: 'A page of visits, with the number in each status',
    query: z.object({
      q: z.string().max(200).optional(),
      status: visitStatusSchema.optional(),
      patientKey: z.string().max(200).optional(),
      order: z.enum(['newest', 'oldest']).default('newest'),
      limit: z.coerce.number<number>().int().min(1).max(500).default(50),
      cursor: z.string().optional(),
    }),
    reply: z.object({
      visits: z.array(visitSchema),
      counts: z.record(visitStatusSchema, countSchema),
      nextCursor: z.string().nullable(),
    }),
  },
  getVisit: {
    method: 'get',
    path: '/visits/:id',
    summary:
      'A visit with its status, note, codes and insights. `wait` waits for a draft in the making',
    params: idParams,
    query: z.object({ wait }),
    reply: visitDetailSchema,
  },
  deleteVisit: {
    method: 'delete',
    path: '/visits/:id',
    summary: 'Delete a visit with its audio, transcript, note and versions',
    params: idParams,
    reply: okReply,
  },
  listDeletedVisits: {
    method: 'get',
    path: '/deleted-visits',
    summary: 'The ids of deleted records, whose audio a device should drop too',
    reply: z.object({ ids: z.array(idSchema) }),
  },
  uploadVisitAudio: {
    method: 'post',
    path: '/visits/:id/audio',
    summary: 'Store a chunk of audio. Chunks may repeat and come in any order',
    params: idParams,
    repeatable: true,
    query: chunkPlaceSchema,
    body: bytesBody,
    reply: okReply,
  },
  parkVisit: {
    method: 'post',
    path: '/visits/:id/park',
    summary: 'Park a visit',
    params: idParams,
    body: z.object({ durationSec: countSchema.optional() }),
    reply: visitDetailSchema,
  },
  resumeVisit: {
    method: 'post',
    path: '/visits/:id/resume',
    summary: 'Go on recording a parked visit',
    params: idParams,
    reply: visitDetailSchema,
  },
  processVisit: {
    method: 'post',
    path: '/visits/:id/process',
    summary:
      'Finish a visit, or retry a failed one. If `missing` names any bytes, nothing starts: send them and call again',
    repeatable: true,
    params: idParams,
    body: z.object({
      segments: z.array(segmentSchema).max(MOST_RANGES).optional(),
      /** Bytes that the device can no longer send. The note shows the gap. */
      lost: z.array(byteRangeSchema).max(MOST_RANGES).optional(),
      durationSec: countSchema.optional(),
    }),
    reply: visitDetailSchema.extend({ missing: z.array(byteRangeSchema) }),
  },
  getLiveTranscript: {
    method: 'get',
    path: '/visits/:id/transcript',
    summary: 'The utterances heard so far, from an index on',
    params: idParams,
    query: z.object({
      from: z.coerce.number<number>().int().nonnegative().default(0),
      wait,
    }),
    reply: z.object({
      from: countSchema,
      utterances: z.array(utteranceSchema),
    }),
  },
  changePatient: {
    method: 'put',
    path: '/visits/:id/patient',
    summary: 'Move a visit to another patient, before it is synced',
    params: idParams,
    body: patientChoiceSchema,
    reply: visitDetailSchema,
  },
} as const satisfies RouteTable;
