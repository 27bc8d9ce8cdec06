import { z } from 'zod';
import { instantSchema } from '../fields';

export const practiceIdSchema = z
  .string()
  .trim()
  .min(1, 'Enter your practice ID')
  .max(64, 'A practice ID is at most 64 characters');

/** FHIR's own rule for ids, less "." and "..", which would change a path. */
export const emrIdSchema = z
  .string()
  .regex(/^(?!\.+$)[A-Za-z0-9.-]{1,64}$/, 'That is not an id from the EMR');

export const emrConnectionSchema = z.object({
  status: z.enum(['connected', 'expired', 'disconnected']),
  practiceId: z.string().nullable(),
  /** The clinician's Practitioner id in the EMR. */
  providerId: z.string().nullable(),
  connectedAt: instantSchema.nullable(),
});
export type EmrConnection = z.infer<typeof emrConnectionSchema>;

export const NOT_CONNECTED: EmrConnection = {
  status: 'disconnected',
  practiceId: null,
  providerId: null,
  connectedAt: null,
};

export const emrReturnSchema = z.enum(['browser', 'phone']);
export type EmrReturn = z.infer<typeof emrReturnSchema>;

/** Where an EMR sign-in ends on a phone. A browser returns to the web app. */
export const EMR_PHONE_RETURN = 'chartwren://emr';

/** The finish code follows this in the address that the sign-in ends at. */
export const EMR_FINISH_MARK = '#emr-code=';

/** The EMR's id in an `emr:` patient key. Null for a typed identifier. */
export function emrPatientIdOf(patientKey: string): string | null {
  return patientKey.startsWith('emr:') ? patientKey.slice('emr:'.length) : null;
}
