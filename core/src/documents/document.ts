import { z } from 'zod';
import { countSchema, evidenceSchema, idSchema } from '../fields';

export const documentKindSchema = z.enum([
  'instructions',
  'referral',
  'absence',
]);
export type DocumentKind = z.infer<typeof documentKindSchema>;

const line = z.string().trim().max(200, 'Use at most 200 characters');

/** What a referral letter asks for. Left empty, they come from the note. */
export const letterDetailsSchema = z.object({
  recipient: line.default(''),
  reason: line.default(''),
});
export type LetterDetails = z.infer<typeof letterDetailsSchema>;

export const visitDocumentSchema = letterDetailsSchema.extend({
  kind: documentKindSchema,
  text: z.string(),
  version: idSchema,
  edited: z.boolean(),
  /** The revision of the note that it was written from. */
  noteRevision: countSchema,
});
export type VisitDocument = z.infer<typeof visitDocumentSchema>;

/** An order, referral or prescription that the note promises. */
export const todoSchema = z.object({
  id: idSchema,
  kind: z.enum(['prescription', 'order', 'referral']),
  text: z.string(),
  problem: z.string().nullable(),
  evidence: evidenceSchema,
  done: z.boolean(),
});
export type Todo = z.infer<typeof todoSchema>;

const HEADED_LIST = /^([^\n•]{1,60}(?<![.,:;]))\n(• [^]*)$/;

/** A document's paragraphs. A short line above a list is its heading. */
export function documentBlocks(
  text: string,
): { heading?: string; text: string }[] {
  return text.split('\n\n').map((paragraph) => {
    const [, heading, list] = HEADED_LIST.exec(paragraph) ?? [];
    return { heading, text: list ?? paragraph };
  });
}
