import { z } from 'zod';
import { evidenceSchema, idSchema } from '../fields';

export const codeSystemSchema = z.enum(['ICD-10-CM', 'CPT', 'RxNorm']);
export type CodeSystem = z.infer<typeof codeSystemSchema>;

/** Ids follow from the content, so a decision outlives Regenerate. */
export const codeSuggestionSchema = z.object({
  id: idSchema,
  kind: z.enum(['diagnosis', 'procedure', 'medication']),
  system: codeSystemSchema,
  code: z.string(),
  label: z.string(),
  state: z.enum(['suggested', 'accepted', 'rejected']),
  evidence: evidenceSchema,
});
export type CodeSuggestion = z.infer<typeof codeSuggestionSchema>;

export const insightSchema = z.object({
  id: idSchema,
  text: z.string(),
  severity: z.enum(['info', 'caution']),
  state: z.enum(['open', 'acknowledged', 'dismissed']),
  evidence: evidenceSchema,
});
export type Insight = z.infer<typeof insightSchema>;
