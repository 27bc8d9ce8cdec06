import { z } from 'zod';
import { ChartwrenError } from '../errors';
import { idSchema, longTextSchema } from '../fields';

/**
 * A new text for a dictation or a document. The device names each version, so
 * that offline it can build one edit on another.
 */
export const textEditSchema = z.object({
  text: longTextSchema,
  version: idSchema,
  /** The version that was edited; null if none had been saved. */
  basedOn: idSchema.nullable(),
});
export type TextEdit = z.infer<typeof textEditSchema>;

/** Refuses an edit that would overwrite text its author has not seen. */
export function requireFreshEdit(edit: TextEdit, stored: string | null): void {
  if (stored === null || [edit.basedOn, edit.version].includes(stored)) return;
  throw new ChartwrenError(
    'stale_revision',
    'This text was changed on another device',
  );
}
