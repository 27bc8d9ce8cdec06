import { z } from 'zod';
import { countSchema, evidenceSchema, instantSchema } from '../fields';
import { noteTemplateSchema } from '../templates/template';
import { factSchema } from './fact';

export const sentenceSchema = z.object({
  text: z.string(),
  evidence: evidenceSchema,
  /** False marks it: it feeds no list or code, and blocks Finalise. */
  supported: z.boolean(),
  /** Why it is marked, as a sentence for the clinician. */
  doubt: z.string().nullable(),
  /** `confirmed` was marked and then kept; `typed` is the clinician's text. */
  origin: z.enum(['generated', 'confirmed', 'typed', 'template']),
  /** The facts that it states. Empty for typed text. */
  facts: z.array(factSchema),
});
export type Sentence = z.infer<typeof sentenceSchema>;

/**
 * `body` is the truth. Each sentence's text occurs in it, in order; what lies
 * between them is layout, such as "1. ", "Allergies: " or "Not discussed.".
 */
export const sectionTextSchema = z.object({
  body: z.string(),
  sentences: z.array(sentenceSchema),
});
export type SectionText = z.infer<typeof sectionTextSchema>;

export const noteSectionSchema = sectionTextSchema.extend({
  key: z.string(),
  title: z.string(),
  order: countSchema,
  /** Rises with each change. An edit names the revision it was made on. */
  revision: countSchema,
  edited: z.boolean(),
  /** What Regenerate wrote for an edited section, shown beside it. */
  offered: sectionTextSchema.nullable(),
});
export type NoteSection = z.infer<typeof noteSectionSchema>;

export const noteListsSchema = z.object({
  problems: z.array(z.string()),
  allergies: z.array(z.string()),
  /** What is taken after the visit. */
  medications: z.array(z.string()),
  familyHistory: z.array(z.string()),
});
export type NoteLists = z.infer<typeof noteListsSchema>;

export const listNameSchema = noteListsSchema.keyof();
export type ListName = z.infer<typeof listNameSchema>;

/** Lists follow the note's text; the clinician's changes are laid over them. */
export const listEditSchema = z.object({
  list: listNameSchema,
  action: z.enum(['add', 'remove']),
  item: z.string().trim().min(1).max(500),
});
export type ListEdit = z.infer<typeof listEditSchema>;

/** "Heard, not in the note": a fact that no sentence covers. */
export const omissionSchema = z.object({
  id: z.string(),
  fact: factSchema,
  /** The section that one tap adds it to. */
  sectionKey: z.string(),
  /**
   * It passed the checks, and only the template keeps it out. It feeds lists
   * and cautions until it is dismissed.
   */
  checked: z.boolean().optional(),
});
export type Omission = z.infer<typeof omissionSchema>;

export const noteSchema = noteListsSchema.extend({
  sections: z.array(noteSectionSchema),
  assessmentPlan: z.string(),
  /** Drugs stopped at this visit, for the clinician to stop in the EMR. */
  stoppedMedications: z.array(z.string()),
  listEdits: z.array(listEditSchema),
  omissions: z.array(omissionSchema),
  /** What a reader must know about how it was made, such as lost audio. */
  notices: z.array(z.string()),
  template: noteTemplateSchema,
  /** Rises with each change. Finalise names the revision that was seen. */
  revision: countSchema,
  editedAt: instantSchema,
});
export type Note = z.infer<typeof noteSchema>;
