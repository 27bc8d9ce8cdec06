import { ChartwrenError } from '@chartwren/core';
import { t } from 'i18next';
import { ZodError } from 'zod';
import { ApiError } from '../services/apiError';
import { DeviceError } from '../services/deviceError';

/** A sentence for the clinician. An unexpected failure's text is not shown. */
export function describeError(error: unknown): string {
  if (
    error instanceof ApiError ||
    error instanceof ChartwrenError ||
    error instanceof DeviceError
  ) {
    return error.message;
  }
  const issue = error instanceof ZodError ? error.issues[0] : undefined;
  return issue?.message ?? t('common.errors.unknown');
}
