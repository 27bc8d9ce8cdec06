import { z } from 'zod';

/** Each error code with the HTTP status that carries it. */
export const ERROR_STATUS = {
  bad_request: 400,
  bad_code: 400,
  unauthorized: 401,
  bad_credentials: 401,
  second_factor_needed: 401,
  bad_second_factor: 403,
  sign_up_closed: 403,
  wrong_password: 403,
  tls_required: 403,
  emr_forbidden: 403,
  not_found: 404,
  emr_not_found: 404,
  conflict: 409,
  wrong_state: 409,
  stale_revision: 409,
  chunk_conflict: 409,
  audio_missing: 409,
  limit_reached: 409,
  emr_expired: 409,
  emr_disconnected: 409,
  emr_patient_needed: 409,
  deleted: 410,
  too_large: 413,
  invalid_input: 422,
  chunk_corrupt: 422,
  file_not_found: 422,
  empty_file: 422,
  unsupported_format: 422,
  damaged_audio: 422,
  too_short: 422,
  too_long: 422,
  emr_rejected: 422,
  rate_limited: 429,
  internal: 500,
  model_failed: 500,
  emr_unavailable: 502,
  emr_busy: 503,
  models_missing: 503,
  mail_unset: 503,
  disk_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

/** An expected failure, with a message that is fit to show to the user. */
export class ChartwrenError extends Error {
  override name = 'ChartwrenError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
