import { ChartwrenError, renumbered, sectionsInOrder } from '@chartwren/core';
import { previewTemplate } from '@chartwren/scribe/documents/previewTemplate';
import { OK, type Handlers } from '../http/handler';
import { missingRecord } from '../storage/deletions';
import {
  deleteTemplate,
  listTemplates,
  saveTemplate,
  templateOrDefault,
} from './templateRows';

export const templateHandlers: Handlers = {
  listTemplates: (_request, caller) => ({ templates: listTemplates(caller) }),

  saveTemplate({ params: { id }, body }, caller) {
    const sections = renumbered(sectionsInOrder(body.sections));
    saveTemplate(caller, { ...body, id, sections });
    return templateOrDefault(caller, id);
  },

  deleteTemplate({ params: { id } }, caller) {
    if (templateOrDefault(caller).id === id) {
      throw new ChartwrenError(
        'conflict',
        'The default template cannot be deleted. Make another the default first.',
      );
    }
    if (!deleteTemplate(caller, id))
      throw missingRecord(caller, id, 'template');
    return OK;
  },

  previewTemplate: ({ body }) => previewTemplate(body),
};
