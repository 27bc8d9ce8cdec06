import { z } from 'zod';
import { noteTemplateSchema, templateSchema } from '../templates/template';
import { idParams, okReply, type RouteTable } from './route';

export const templateRoutes = {
  listTemplates: {
    method: 'get',
    path: '/templates',
    summary: "The clinician's templates, oldest first",
    reply: z.object({ templates: z.array(templateSchema) }),
  },
  saveTemplate: {
    method: 'put',
    path: '/templates/:id',
    summary:
      'Create or replace a template. The default stays so until another is made the default',
    params: idParams,
    body: noteTemplateSchema.extend({ isDefault: z.boolean().default(false) }),
    reply: templateSchema,
  },
  deleteTemplate: {
    method: 'delete',
    path: '/templates/:id',
    summary: 'Delete a template other than the default. Notes keep their copy',
    params: idParams,
    reply: okReply,
  },
  previewTemplate: {
    method: 'post',
    path: '/templates/preview',
    summary: 'The note that some sections would give for a sample visit',
    repeatable: true,
    body: noteTemplateSchema.pick({ sections: true }),
    reply: z.object({
      sections: z.array(
        z.object({ key: z.string(), title: z.string(), body: z.string() }),
      ),
      /** What no section collects. */
      leftOut: z.array(z.string()),
    }),
  },
} as const satisfies RouteTable;
