import { z } from 'zod';
import { idSchema, instantSchema, longTextSchema } from '../fields';
import { patientSchema } from '../visits/patient';

export const syncKindSchema = z.enum([
  'encounter',
  'note',
  'assessmentPlan',
  'problem',
  'diagnosis',
  'allergy',
  'medication',
  'familyHistory',
]);
export type SyncKind = z.infer<typeof syncKindSchema>;

/** One entry that a sync adds to the chart, or finds there. */
export const syncItemSchema = z.object({
  key: z.string(),
  kind: syncKindSchema,
  text: z.string(),
  /** The accepted code: ICD-10-CM for a diagnosis, RxNorm for a drug. */
  code: z.string().nullable(),
  state: z.enum(['new', 'inChart', 'sent', 'rejected', 'skipped']),
  /** Its place in the EMR, such as "Condition/<id>", once it is there. */
  reference: z.string().nullable(),
});
export type SyncItem = z.infer<typeof syncItemSchema>;

export const syncPreviewSchema = z.object({
  /** As the EMR names them now. */
  patient: patientSchema,
  items: z.array(syncItemSchema),
  /** Sync never removes, so the clinician stops these in the EMR. */
  stoppedMedications: z.array(z.string()),
  /** Entries of the chart whose dose differs from the note's. */
  changedMedications: z.array(z.string()),
});
export type SyncPreview = z.infer<typeof syncPreviewSchema>;

export const addendumTextSchema = longTextSchema
  .trim()
  .min(1, 'Write the addendum first');

export const addendumSchema = z.object({
  id: idSchema,
  text: z.string(),
  createdAt: instantSchema,
  syncedAt: instantSchema.nullable(),
  errorMessage: z.string().nullable(),
});
export type Addendum = z.infer<typeof addendumSchema>;
