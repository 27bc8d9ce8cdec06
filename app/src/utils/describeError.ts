import { ChartwrenError } from '@chartwren/core';
import { t } from 'i18next';
import { ZodError } from 'zod';
import { ApiError } from '../services/apiError';

/** A sentence for the clinician. An unexpected failure's text is not shown. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError || error instanceof ChartwrenError) {
    return error.message;
  }
  const issue = error instanceof ZodError ? error.issues[0] : undefined;
  return issue?.message ?? t('common.errors.unknown');
}
