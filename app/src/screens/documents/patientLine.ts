import type { Patient } from '@chartwren/core';
import { t } from 'i18next';
import { formatBirth, joinCaption } from '../../utils/format';

/** Names the patient at the head of a printed page. */
export function patientLine({ displayLabel, dob }: Patient): string {
  return t('documents.patient', {
    name: joinCaption(displayLabel, formatBirth(dob)),
  });
}
