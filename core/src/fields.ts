import { z } from 'zod';
import { LIMITS } from './limits';

/** Devices mint ids, so the alphabet is kept safe for paths and URLs. */
export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'An id is 1 to 64 letters, digits, "_" or "-"');

export const instantSchema = z.iso.datetime({ offset: true });

export const dateSchema = z.iso.date();

export const countSchema = z.number().int().nonnegative();

/** Indexes into a transcript's utterances. */
export const evidenceSchema = z.array(countSchema);

export const longTextSchema = z
  .string()
  .max(
    LIMITS.textCharacters,
    `Text is limited to ${LIMITS.textCharacters.toLocaleString('en-US')} characters`,
  );
