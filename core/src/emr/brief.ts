import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';

/** Where facts came from: "Condition/<id>" in the EMR, or "Visit/<id>". */
const sourcesSchema = z.array(z.string());

export const briefLineSchema = z.object({
  /** Such as "Allergies". Null on the line that says who the patient is. */
  title: z.string().nullable(),
  text: z.string(),
  facts: z.array(z.object({ text: z.string(), sources: sourcesSchema })),
});
export type BriefLine = z.infer<typeof briefLineSchema>;

export const checklistItemSchema = z.object({
  /** Follows from the rule and its subject, so a tick outlives Rebuild. */
  id: idSchema,
  text: z.string(),
  reason: z.string(),
  /** 1 is safety, 2 today's care and 3 prevention. */
  priority: z.literal([1, 2, 3]),
  done: z.boolean(),
  sources: sourcesSchema,
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const briefSchema = z.object({
  id: idSchema,
  patientKey: z.string(),
  appointmentId: z.string().nullable(),
  /** The EMR's chart, or the clinician's own earlier final notes. */
  origin: z.enum(['chart', 'notes']),
  /** The lines as plain text. */
  summary: z.string(),
  lines: z.array(briefLineSchema),
  checklist: z.array(checklistItemSchema),
  createdAt: instantSchema,
});
export type Brief = z.infer<typeof briefSchema>;

export function withTick(brief: Brief, itemId: string, done: boolean): Brief {
  const checklist = brief.checklist.map((item) =>
    item.id === itemId ? { ...item, done } : item,
  );
  return { ...brief, checklist };
}
