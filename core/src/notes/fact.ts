import { z } from 'zod';
import { evidenceSchema } from '../fields';

export const factKindSchema = z.enum([
  'reason',
  'story',
  'negative',
  'history',
  'medication',
  'allergy',
  'family',
  'social',
  'exam',
  'result',
  'diagnosis',
  'suspected',
  'reasoning',
  'plan',
]);
export type FactKind = z.infer<typeof factKindSchema>;

/**
 * One clinical statement in the writer's fixed wording ("Takes lisinopril
 * 20 mg daily."). Lists, codes, cautions and documents are all read from
 * facts, so they agree with the note.
 */
export const factSchema = z.object({
  kind: factKindSchema,
  /** Empty for a diagnosis that was only named. */
  text: z.string(),
  /** The heading it is filed under in Assessment & Plan. */
  problem: z.string().nullable(),
  evidence: evidenceSchema,
});
export type Fact = z.infer<typeof factSchema>;
