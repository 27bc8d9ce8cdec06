import { z } from 'zod';
import { countSchema, longTextSchema } from '../fields';
import { listEditSchema } from './note';

const inSection = z.object({
  sectionKey: z.string(),
  /** The section's revision when the change was made. A stale one gets 409. */
  baseRevision: countSchema,
});

/** Everything a clinician can do to a draft's text and lists. */
export const noteChangeSchema = z.discriminatedUnion('type', [
  inSection.extend({ type: z.literal('editSection'), body: longTextSchema }),
  inSection.extend({ type: z.literal('keepSentence'), index: countSchema }),
  inSection.extend({ type: z.literal('removeSentence'), index: countSchema }),
  inSection.extend({ type: z.literal('takeOffered') }),
  inSection.extend({ type: z.literal('dropOffered') }),
  z.object({ type: z.literal('addOmission'), id: z.string() }),
  z.object({ type: z.literal('dismissOmission'), id: z.string() }),
  z.object({
    type: z.literal('editLists'),
    edits: z.array(listEditSchema).min(1).max(100),
  }),
]);
export type NoteChange = z.infer<typeof noteChangeSchema>;
