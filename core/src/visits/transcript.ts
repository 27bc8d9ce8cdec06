import { z } from 'zod';
import { countSchema } from '../fields';

export const roleSchema = z.enum(['clinician', 'patient', 'other', 'unknown']);
export type Role = z.infer<typeof roleSchema>;

export const utteranceSchema = z.object({
  /** Voices are numbered from 0, in the order they are first heard. */
  speaker: countSchema,
  role: roleSchema,
  /** Seconds of recorded audio; 0 in a typed transcript. */
  start: z.number(),
  end: z.number(),
  text: z.string(),
  /** Set when this marks missing audio; `text` then describes the gap. */
  gap: z.enum(['call', 'lost', 'unclear']).optional(),
  /** Drug names that were mended, with what the recogniser wrote. */
  mended: z
    .array(z.object({ heard: z.string(), written: z.string() }))
    .optional(),
  /** Words that the recogniser was unsure of. */
  unsure: z.array(z.string()).optional(),
});
export type Utterance = z.infer<typeof utteranceSchema>;

export const transcriptSchema = z.object({
  text: z.string(),
  utterances: z.array(utteranceSchema),
});
export type Transcript = z.infer<typeof transcriptSchema>;

export function toTranscript(utterances: Utterance[]): Transcript {
  const spoken = utterances.filter(({ gap }) => !gap);
  return { text: spoken.map(({ text }) => text).join(' '), utterances };
}
