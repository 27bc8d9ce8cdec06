import { z } from 'zod';
import { evidenceSchema, idSchema } from '../fields';

export const codeSystemSchema = z.enum(['ICD-10-CM', 'CPT', 'RxNorm']);
export type CodeSystem = z.infer<typeof codeSystemSchema>;

export const CODE_KINDS = {
  'ICD-10-CM': 'diagnosis',
  CPT: 'procedure',
  RxNorm: 'medication',
} as const satisfies Record<CodeSystem, string>;

/** A row of a code table. */
export const codeEntrySchema = z.object({
  system: codeSystemSchema,
  code: z.string().regex(/^[A-Z\d.]{1,12}$/, 'That is not a code'),
  label: z.string(),
});
export type CodeEntry = z.infer<typeof codeEntrySchema>;

/** One unspoken detail, such as "Which side?", and the code for each answer. */
export const codeQuestionSchema = z.object({
  text: z.string(),
  choices: z.array(
    z.object({ answer: z.string(), code: z.string(), label: z.string() }),
  ),
});
export type CodeQuestion = z.infer<typeof codeQuestionSchema>;

/** Ids follow from the content, so a decision outlives Regenerate. */
export const codeSuggestionSchema = codeEntrySchema.extend({
  id: idSchema,
  kind: z.enum(CODE_KINDS),
  state: z.enum(['suggested', 'accepted', 'rejected']),
  evidence: evidenceSchema,
  /** What in the note it rests on; for an E/M level, the reasoning. */
  basis: z.string().optional(),
  question: codeQuestionSchema.optional(),
  /** Set when the clinician added it, or answered its question. */
  origin: z.enum(['added', 'chosen']).optional(),
  /** Why it may not fit the note, as a sentence for the clinician. */
  warning: z.string().optional(),
  /** Why it may not be billable: on that date, or beside another code. */
  conflict: z.string().optional(),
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

export interface Suggestions {
  codes: CodeSuggestion[];
  insights: Insight[];
}

/** An undecided suggestion of a table's row. */
export function suggestCode(
  { system, code, label }: CodeEntry,
  evidence: number[],
): CodeSuggestion {
  const kind = CODE_KINDS[system];
  const id = `${kind}-${code.replaceAll('.', '_')}`;
  return { id, kind, system, code, label, state: 'suggested', evidence };
}

export const codeTableSchema = z.object({
  system: codeSystemSchema,
  /** `starter` is the small table that ships with Chartwren. */
  source: z.enum(['starter', 'imported']),
  edition: z.string(),
  codes: z.number().int(),
  /** False when no edition at hand covers the date that was asked about. */
  current: z.boolean(),
});
export type CodeTable = z.infer<typeof codeTableSchema>;
