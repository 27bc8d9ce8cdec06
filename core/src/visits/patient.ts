import { z } from 'zod';
import { dateSchema } from '../fields';
import { LIMITS } from '../limits';

const { min, max } = LIMITS.identifier;
const IDENTIFIER_RULE = `A patient identifier is ${min} to ${max} characters`;

export const identifierSchema = z
  .string()
  .trim()
  .min(min, IDENTIFIER_RULE)
  .max(max, IDENTIFIER_RULE);

export const patientSchema = z.object({
  /** `local:<identifier>` or `emr:<id>`. */
  key: z.string().regex(/^(local|emr):./s),
  emrPatientId: z.string().nullable(),
  displayLabel: z.string(),
  dob: dateSchema.nullable(),
});
export type Patient = z.infer<typeof patientSchema>;

export function localPatient(typed: string): Patient {
  const identifier = identifierSchema.parse(typed);
  return {
    key: `local:${identifier}`,
    emrPatientId: null,
    displayLabel: identifier,
    dob: null,
  };
}

/** Typed identifiers match ignoring case; an EMR's ids are case-sensitive. */
export function comparablePatientKey(key: string): string {
  return key.startsWith('local:') ? key.normalize().toLowerCase() : key;
}
