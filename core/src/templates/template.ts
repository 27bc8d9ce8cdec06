import { z } from 'zod';
import { countSchema, idSchema } from '../fields';
import { LIMITS } from '../limits';
import { topicSchema } from './topics';

const { min, max } = LIMITS.templateSections;
const SECTIONS_RULE = `A template has ${min} to ${max} sections`;

function nameSchema(missing: string, what: string) {
  const limit = LIMITS.titleCharacters;
  return z
    .string(missing)
    .trim()
    .min(1, missing)
    .max(limit, `${what} is at most ${limit} characters`);
}

export const layoutSchema = z.enum([
  'paragraph',
  'list',
  'byProblem',
  'brief',
  'fixed',
]);
export type Layout = z.infer<typeof layoutSchema>;

export const templateSectionSchema = z.object({
  key: z.string().min(1).max(LIMITS.titleCharacters),
  title: nameSchema('Give the section a title', 'A title'),
  instruction: z
    .string('An instruction is text')
    .max(
      LIMITS.instructionCharacters,
      `An instruction is at most ${LIMITS.instructionCharacters.toLocaleString('en-US')} characters`,
    ),
  order: countSchema,
  /** What the clinician chose in place of what the wording was taken to mean. */
  override: z
    .object({
      topics: z.array(topicSchema).optional(),
      layout: layoutSchema.optional(),
    })
    .optional(),
});
export type TemplateSection = z.infer<typeof templateSectionSchema>;

/** The part of a template that a note keeps a copy of. */
export const noteTemplateSchema = z.object({
  name: nameSchema('Give the template a name', 'A name'),
  sections: z
    .array(templateSectionSchema)
    .min(min, SECTIONS_RULE)
    .max(max, SECTIONS_RULE)
    .refine(
      (sections) =>
        new Set(sections.map(({ key }) => key)).size === sections.length,
      'Each section needs a key of its own',
    ),
});
export type NoteTemplate = z.infer<typeof noteTemplateSchema>;

export const templateSchema = noteTemplateSchema.extend({
  id: idSchema,
  isDefault: z.boolean(),
});
export type Template = z.infer<typeof templateSchema>;

export function sectionsInOrder<S extends { order: number }>(
  sections: readonly S[],
): S[] {
  return [...sections].sort((a, b) => a.order - b.order);
}

/** Each section with its place in the list as its order. */
export function renumbered<S extends { order: number }>(
  sections: readonly S[],
): S[] {
  return sections.map((section, order) => ({ ...section, order }));
}
