import { z } from 'zod';
import { addendumSchema, syncItemSchema } from '../emr/sync';
import { countSchema, dateSchema, idSchema, instantSchema } from '../fields';
import { noteSchema } from '../notes/note';
import { codeSuggestionSchema, insightSchema } from '../notes/suggestions';
import { patientSchema } from './patient';
import { visitStatusSchema } from './states';
import { transcriptSchema } from './transcript';

export const TOO_SHORT_MESSAGE = 'Too short to transcribe';

export const visitSchema = z.object({
  id: idSchema,
  patientKey: z.string(),
  patient: patientSchema,
  appointmentId: z.string().nullable(),
  templateId: idSchema,
  status: visitStatusSchema,
  /** The device that made the recording. Others show it read-only. */
  deviceId: idSchema,
  durationSec: countSchema,
  segments: countSchema,
  consentAt: instantSchema,
  startedAt: instantSchema,
  /** The day of the visit where it took place. Codes must be valid on it. */
  localDate: dateSchema,
  finalisedAt: instantSchema.nullable(),
  syncedAt: instantSchema.nullable(),
  errorCode: z.string().nullable(),
  errorMessage: z.string().nullable(),
  /** Marked sentences that still block Finalise. */
  toCheck: countSchema,
});
export type Visit = z.infer<typeof visitSchema>;

export const visitDetailSchema = visitSchema.extend({
  note: noteSchema.nullable(),
  codes: z.array(codeSuggestionSchema),
  insights: z.array(insightSchema),
  /** Null until there is a note; the live transcript has its own route. */
  transcript: transcriptSchema.nullable(),
  /** True while Regenerate runs. The status stays `draft`. */
  regenerating: z.boolean(),
  canUndoRegenerate: z.boolean(),
  /** What a sync has added to the EMR, or still has to. Empty before one. */
  emrEntries: z.array(syncItemSchema),
  addenda: z.array(addendumSchema),
});
export type VisitDetail = z.infer<typeof visitDetailSchema>;
