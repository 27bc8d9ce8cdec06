import { z } from 'zod';
import { dateSchema } from '../fields';
import { LIMITS } from '../limits';

const { min, max } = LIMITS.identifier;
const IDENTIFIER_RULE = `A patient identifier is ${min} to ${max} characters`;

const afterPrefix = (key: string): string => key.slice(key.indexOf(':') + 1);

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

/** A `local:` key needs nothing more; an `emr:` key brings name and birth. */
export const patientChoiceSchema = z.object({
  patientKey: z
    .string()
    .regex(/^(local:|emr:.{1,196}$)/, 'A patient key starts "local:" or "emr:"')
    .refine(
      (key) =>
        !key.startsWith('local:') ||
        identifierSchema.safeParse(afterPrefix(key)).success,
      IDENTIFIER_RULE,
    )
    .describe('`local:<identifier>` or `emr:<id>`'),
  displayLabel: z.string().max(200).optional(),
  dob: dateSchema.nullish(),
  appointmentId: z.string().max(200).nullish(),
});
export type PatientChoice = z.infer<typeof patientChoiceSchema>;

export function chosenPatient(choice: PatientChoice): Patient {
  const { patientKey: key, displayLabel, dob } = choice;
  const id = afterPrefix(key);
  if (key.startsWith('local:')) return localPatient(id);
  return {
    key,
    emrPatientId: id,
    displayLabel: displayLabel?.trim() || id,
    dob: dob ?? null,
  };
}

/** Typed identifiers match ignoring case; an EMR's ids are case-sensitive. */
export function comparablePatientKey(key: string): string {
  if (!key.startsWith('local:')) return key;
  return `local:${afterPrefix(key).trim().normalize().toLowerCase()}`;
}
