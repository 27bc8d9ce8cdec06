import { z } from 'zod';
import {
  dictationChoiceSchema,
  dictationSchema,
  heardSchema,
} from '../dictations/dictation';
import { textEditSchema } from '../documents/textEdit';
import { countSchema, idSchema } from '../fields';
import {
  byteRangeSchema,
  chunkPlaceSchema,
  segmentSchema,
} from '../visits/audio';
import { bytesBody, idParams, okReply, type RouteTable } from './route';

const count = z.coerce.number<number>().int().nonnegative();
const LONGEST_WAIT = 25;

export const dictationRoutes = {
  listDictations: {
    method: 'get',
    path: '/dictations',
    summary:
      'A page of dictations, newest first. `q` searches text and patient',
    query: z.object({
      q: z.string().max(200).default(''),
      cursor: count.optional(),
    }),
    reply: z.object({
      dictations: z.array(dictationSchema),
      nextCursor: countSchema.nullable(),
    }),
  },
  getDictation: {
    method: 'get',
    path: '/dictations/:id',
    summary:
      'A dictation. It waits up to `wait` seconds for a revision after `after`',
    params: idParams,
    query: z.object({
      after: count.default(0),
      wait: count.max(LONGEST_WAIT).default(0),
    }),
    reply: dictationSchema,
  },
  saveDictation: {
    method: 'put',
    path: '/dictations/:id',
    summary: 'Create or edit a dictation. A stale edit gets 409',
    repeatable: true,
    params: idParams,
    body: dictationChoiceSchema.extend({
      ...textEditSchema.shape,
      heard: heardSchema,
    }),
    reply: dictationSchema,
  },
  deleteDictation: {
    method: 'delete',
    path: '/dictations/:id',
    summary: 'Delete a dictation, with any audio that is yet to be heard',
    params: idParams,
    reply: okReply,
  },
  recordDictationExport: {
    method: 'post',
    path: '/dictations/:id/exports',
    summary: 'Enter a Copy or PDF of a dictation in the audit log',
    params: idParams,
    reply: okReply,
  },
  openTake: {
    method: 'put',
    path: '/dictations/takes/:id',
    summary:
      'Begin a recording for a dictation, creating the dictation if it is new',
    repeatable: true,
    params: idParams,
    body: dictationChoiceSchema.extend({
      dictationId: idSchema,
      /** Its place among the dictation's takes, which may arrive in any order. */
      position: countSchema,
    }),
    reply: dictationSchema,
  },
  uploadDictationAudio: {
    method: 'post',
    path: '/dictations/takes/:id/audio',
    summary: "Store a chunk of a take's audio. It is read at each pause",
    repeatable: true,
    params: idParams,
    query: chunkPlaceSchema,
    body: bytesBody,
    reply: okReply,
  },
  discardTake: {
    method: 'delete',
    path: '/dictations/takes/:id',
    summary: "Give up a take's unheard audio. The words heard so far stay",
    params: idParams,
    reply: okReply,
  },
  transcribeDictation: {
    method: 'post',
    path: '/dictations/transcribe',
    summary:
      'End a take, or retry a failed one, and wait for the text. If `missing` names any bytes, send them and call again',
    repeatable: true,
    body: z.object({
      takeId: idSchema,
      segments: z.array(segmentSchema).optional(),
      lost: z.array(byteRangeSchema).optional(),
      wait: countSchema.max(LONGEST_WAIT).default(LONGEST_WAIT),
    }),
    reply: dictationSchema.extend({ missing: z.array(byteRangeSchema) }),
  },
} as const satisfies RouteTable;
