import { z } from 'zod';
import { countSchema, instantSchema } from '../fields';
import { patientSchema } from '../visits/patient';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Name a time zone, such as America/Chicago');

/** To the EMR, bare punctuation matches every name. */
export const patientQuerySchema = z
  .string()
  .trim()
  .max(200, 'A search is at most 200 characters')
  .regex(/[\p{L}\p{N}].*[\p{L}\p{N}]/su, 'Type at least two letters or digits');

export const appointmentSchema = z.object({
  emrAppointmentId: z.string(),
  patientKey: z.string(),
  patient: patientSchema,
  start: instantSchema,
  durationMin: countSchema,
  reason: z.string(),
  cachedAt: instantSchema,
});
export type Appointment = z.infer<typeof appointmentSchema>;

export const scheduleSchema = z.object({
  appointments: z.array(appointmentSchema),
  /** When it was read from the EMR. */
  cachedAt: instantSchema,
  /** The EMR did not answer, so this is the copy that was last read. */
  stale: z.boolean(),
});
export type Schedule = z.infer<typeof scheduleSchema>;
