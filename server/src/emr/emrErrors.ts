import { ChartwrenError, type ErrorCode } from '@chartwren/core';

const MESSAGES = {
  emr_disconnected: 'Connect to the EMR in Settings first.',
  emr_expired: 'Your EMR sign-in has expired. Reconnect to go on.',
  emr_forbidden: 'Your EMR account is not allowed to do this.',
  emr_not_found: 'The EMR has no such record.',
  emr_patient_needed: "Choose the patient's chart in the EMR first.",
  emr_rejected: 'The EMR rejected the request.',
  emr_busy: 'The EMR is busy. Try again in a minute.',
  emr_unavailable: 'The EMR is not answering.',
} satisfies Partial<Record<ErrorCode, string>>;

export type EmrErrorCode = keyof typeof MESSAGES;

export function emrError(
  code: EmrErrorCode,
  message = MESSAGES[code],
): ChartwrenError {
  return new ChartwrenError(code, message);
}

/** With no codes, any failure that concerns the EMR. */
export function isEmrError(
  error: unknown,
  ...codes: EmrErrorCode[]
): error is ChartwrenError & { code: EmrErrorCode } {
  const wanted: string[] = codes.length ? codes : Object.keys(MESSAGES);
  return error instanceof ChartwrenError && wanted.includes(error.code);
}
