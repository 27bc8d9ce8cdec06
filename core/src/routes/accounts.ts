import { z } from 'zod';
import {
  accessLogEntrySchema,
  currentPasswordSchema,
  deviceClaimSchema,
  deviceSchema,
  displayNameSchema,
  emailSchema,
  passwordSchema,
  signedInSchema,
  typedCodeSchema,
  userSchema,
} from '../accounts/account';
import { idParams, okReply, type RouteTable } from './route';

const email = emailSchema;
const code = typedCodeSchema;
const device = deviceClaimSchema.optional();
const currentPassword = currentPasswordSchema;
/** An authenticator's code or a recovery code, for an account that needs one. */
const secondFactor = code.optional();

export const accountRoutes = {
  signUp: {
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Start an account, and e-mail its confirmation code',
    open: true,
    body: z.object({
      email,
      password: passwordSchema,
      displayName: displayNameSchema.optional(),
    }),
    reply: okReply,
  },
  confirmSignUp: {
    method: 'post',
    path: '/auth/confirm',
    summary: 'Confirm a new account with the e-mailed code, and sign in',
    open: true,
    body: z.object({
      email,
      code,
      /** Makes sure that the code is for this sign-up and not a stranger's. */
      password: currentPassword.optional(),
      device,
    }),
    reply: signedInSchema,
  },
  signIn: {
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Sign in',
    open: true,
    body: z.object({ email, password: currentPassword, secondFactor, device }),
    reply: signedInSchema,
  },
  requestReset: {
    method: 'post',
    path: '/auth/reset',
    summary: 'E-mail a code for resetting the password',
    open: true,
    body: z.object({ email }),
    reply: okReply,
  },
  confirmReset: {
    method: 'post',
    path: '/auth/reset/confirm',
    summary: 'Set a new password, end other sign-ins, and sign in',
    open: true,
    body: z.object({
      email,
      code,
      password: passwordSchema,
      secondFactor,
      device,
    }),
    reply: signedInSchema,
  },
  refresh: {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair of tokens',
    open: true,
    body: z.object({ refreshToken: z.string().max(256) }),
    reply: signedInSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    summary: "Revoke this device's tokens",
    reply: okReply,
  },
  getAccount: {
    method: 'get',
    path: '/account',
    summary: 'The signed-in clinician',
    reply: userSchema,
  },
  updateAccount: {
    method: 'patch',
    path: '/account',
    summary: 'Change the display name or the remembered patient',
    body: z.object({
      displayName: displayNameSchema.optional(),
      lastPatientKey: z.string().max(200).nullable().optional(),
    }),
    reply: userSchema,
  },
  checkPassword: {
    method: 'post',
    path: '/account/password-check',
    summary: 'Check the password, to unlock the app in a browser',
    repeatable: true,
    body: z.object({ password: currentPassword }),
    reply: okReply,
  },
  deleteAccount: {
    method: 'post',
    path: '/account/delete',
    summary: 'Delete the account and all of its records',
    body: z.object({ password: currentPassword }),
    reply: okReply,
  },
  listDevices: {
    method: 'get',
    path: '/account/devices',
    summary: 'The devices that are signed in',
    reply: z.object({ devices: z.array(deviceSchema) }),
  },
  revokeDevice: {
    method: 'delete',
    path: '/account/devices/:id',
    summary: 'Sign a device out',
    params: idParams,
    reply: okReply,
  },
  listAccessLog: {
    method: 'get',
    path: '/account/access-log',
    summary: "A page of the clinician's own audit entries, newest first",
    query: z.object({ cursor: z.string().optional() }),
    reply: z.object({
      entries: z.array(accessLogEntrySchema),
      nextCursor: z.string().nullable(),
    }),
  },
} as const satisfies RouteTable;
