import { z } from 'zod';
import { countSchema, idSchema } from '../fields';
import { LIMITS } from '../limits';

const { min, max } = LIMITS.templateSections;
const SECTIONS_RULE = `A template has ${min} to ${max} sections`;

export const templateSectionSchema = z.object({
  key: z.string().min(1),
  title: z.string().trim().min(1),
  instruction: z.string(),
  order: countSchema,
});
export type TemplateSection = z.infer<typeof templateSectionSchema>;

/** The part of a template that a note keeps a copy of. */
export const noteTemplateSchema = z.object({
  name: z.string().trim().min(1),
  sections: z
    .array(templateSectionSchema)
    .min(min, SECTIONS_RULE)
    .max(max, SECTIONS_RULE),
});
export type NoteTemplate = z.infer<typeof noteTemplateSchema>;

export const templateSchema = noteTemplateSchema.extend({
  id: idSchema,
  isDefault: z.boolean(),
});
export type Template = z.infer<typeof templateSchema>;

export const SOAP_TEMPLATE: NoteTemplate = {
  name: 'SOAP',
  sections: [
    { key: 'subjective', title: 'Subjective', instruction: '', order: 0 },
    { key: 'objective', title: 'Objective', instruction: '', order: 1 },
    {
      key: 'assessmentPlan',
      title: 'Assessment & Plan',
      instruction: '',
      order: 2,
    },
  ],
};
