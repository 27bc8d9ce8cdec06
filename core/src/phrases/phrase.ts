import { z } from 'zod';
import { countSchema, idSchema } from '../fields';
import { LIMITS } from '../limits';

const { min, max } = LIMITS.trigger;
const TRIGGER_RULE = `A trigger is ${min} to ${max} characters`;

export const TRIGGER_TAKEN = 'Another phrase already has this trigger';

export const phraseFieldsSchema = z.object({
  trigger: z.string().trim().min(min, TRIGGER_RULE).max(max, TRIGGER_RULE),
  body: z
    .string()
    .regex(/\S/, 'Enter the text to insert')
    .max(
      LIMITS.phraseCharacters,
      `A phrase is at most ${LIMITS.phraseCharacters.toLocaleString('en-US')} characters`,
    ),
});
export type PhraseFields = z.infer<typeof phraseFieldsSchema>;

export const quickPhraseSchema = phraseFieldsSchema.extend({ id: idSchema });
export type QuickPhrase = z.infer<typeof quickPhraseSchema>;

/** Where a phrase stands in a text, and the words that it replaced. */
export const insertionSchema = z.object({
  trigger: z.string(),
  start: countSchema,
  end: countSchema,
});
export type Insertion = z.infer<typeof insertionSchema>;

/** Two triggers with the same key are the same trigger. */
export function triggerKey(trigger: string): string {
  return trigger
    .normalize()
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[^\S\n]+/g, ' ');
}
