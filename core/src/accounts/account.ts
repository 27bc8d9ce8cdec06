import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';
import { LIMITS } from '../limits';

const { min, max } = LIMITS.password;
const PASSWORD_RULE = `A password is ${min} to ${max} characters`;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter a valid e-mail address').max(254));

export const passwordSchema = z
  .string()
  .min(min, PASSWORD_RULE)
  .max(max, PASSWORD_RULE);

export const currentPasswordSchema = z
  .string()
  .min(1, 'Enter your password')
  .max(1024);

export const typedCodeSchema = z
  .string()
  .trim()
  .min(1, 'Enter the code')
  .max(64);

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter your name')
  .max(100, 'A name is at most 100 characters');

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  defaultTemplateId: idSchema,
  lastPatientKey: z.string().nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

/** How a device introduces itself. It keeps its id across sign-ins. */
export const deviceClaimSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(100),
});

export const deviceSchema = deviceClaimSchema.extend({
  lastSeenAt: instantSchema,
  current: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const auditActionSchema = z.enum([
  'sign-in',
  'view',
  'edit',
  'finalise',
  'export',
  'sync',
  'delete',
  'consent',
  'second-factor-on',
  'second-factor-off',
  'disable',
  'enable',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

/** An audit entry, with its ids looked up for the clinician to read. */
export const accessLogEntrySchema = z.object({
  id: z.number().int(),
  at: instantSchema,
  action: auditActionSchema,
  patientLabel: z.string().nullable(),
  deviceName: z.string().nullable(),
});
export type AccessLogEntry = z.infer<typeof accessLogEntrySchema>;
