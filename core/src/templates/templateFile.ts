import { z } from 'zod';
import { ChartwrenError } from '../errors';
import {
  noteTemplateSchema,
  renumbered,
  sectionsInOrder,
  type NoteTemplate,
} from './template';

const NO_SECTIONS = 'A template file needs a list named "sections"';
const ORDER_RULE = '"order" must be a number';

/** People write `Title` for `title`, and null for what they leave out. */
function tidyFields(value: unknown): unknown {
  if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, field]) => field !== null && field !== '')
      .map(([name, field]) => [name.trim().toLowerCase(), field]),
  );
}

const savedSection = z.preprocess(
  (value) => (typeof value === 'string' ? { title: value } : tidyFields(value)),
  z.looseObject(
    {
      key: z.union([z.string(), z.number()], '"key" must be text').optional(),
      order: z
        .union([z.number(), z.string()], ORDER_RULE)
        .pipe(z.coerce.number(ORDER_RULE))
        .optional(),
    },
    'A section is an object with a "title"',
  ),
);
type SavedSection = z.infer<typeof savedSection>;

const savedTemplate = z.preprocess(
  (value) => (Array.isArray(value) ? { sections: value } : tidyFields(value)),
  z.looseObject({ sections: z.array(savedSection, NO_SECTIONS) }, NO_SECTIONS),
);

function refuse(message: string, cause?: unknown): never {
  throw new ChartwrenError('invalid_input', message, { cause });
}

function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path: [, at, field], message }) => {
    const cause = field === 'override' ? '"override" is not valid' : message;
    return typeof at === 'number' ? `Section ${at + 1}: ${cause}` : cause;
  });
  return refuse(causes.slice(0, 3).join('. '));
}

function readJson(text: string): unknown {
  // Trimming also drops a byte-order mark.
  const json = text.trim();
  if (!json) refuse('The template file is empty');
  if (json.includes('\0')) refuse('Save the template file as UTF-8 text');
  try {
    return JSON.parse(json);
  } catch (error) {
    const detail = error instanceof Error ? `: ${error.message}` : '';
    return refuse(`The template file is not valid JSON${detail}`, error);
  }
}

/** A section with no order stays behind the one that it follows in the file. */
function completed(sections: SavedSection[]) {
  const keys = new Set<string>();
  let place = -Number.MAX_VALUE;
  return sections.map((section, index) => {
    let key = String(section.key ?? `section${index + 1}`);
    while (keys.has(key)) key += `-${index + 1}`;
    keys.add(key);
    place = section.order ?? place;
    const { title, override } = section;
    const instruction = section.instruction ?? section.instructions ?? '';
    return {
      place,
      section: {
        key,
        title,
        instruction,
        order: index,
        ...(override === undefined ? {} : { override }),
      },
    };
  });
}

/** Reads a template saved as JSON, filling in what can be left out. */
export function parseTemplateFile(text: string): NoteTemplate {
  const saved = checked(savedTemplate, readJson(text));
  const listed = completed(saved.sections);
  const { name, sections } = checked(noteTemplateSchema, {
    name: saved.name ?? 'Imported template',
    sections: listed.map(({ section }) => section),
  });
  const placed = sections.map((section, index) => ({
    ...section,
    order: listed[index]?.place ?? index,
  }));
  return {
    name,
    sections: renumbered(sectionsInOrder(placed)),
  };
}

/** The file that a practice shares. It holds nothing of its owner. */
export function templateFileText({ name, sections }: NoteTemplate): string {
  const shared = { name, sections: sectionsInOrder(sections) };
  return `${JSON.stringify(shared, null, 2)}\n`;
}
