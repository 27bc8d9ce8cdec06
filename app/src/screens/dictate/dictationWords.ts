import type { Dictation, Page } from '@chartwren/core';
import { t } from 'i18next';
import { formatDate } from '../../utils/format';
import { patientLine } from '../documents/patientLine';

const TITLE_CHARACTERS = 32;

/** Its opening words. */
export function dictationTitle({ text }: Dictation): string {
  const opening = text
    .trim()
    .slice(0, 4 * TITLE_CHARACTERS)
    .replace(/\s+/g, ' ');
  if (opening.length <= TITLE_CHARACTERS)
    return opening || t('dictate.untitled');
  return `${opening.slice(0, TITLE_CHARACTERS).replace(/\W* \S*$/, '')}…`;
}

export function dictationPage({
  kind,
  patient,
  createdAt,
  text,
}: Dictation): Page {
  return {
    title: t(`dictate.kinds.${kind}`),
    details: [
      ...(patient ? [patientLine(patient)] : []),
      formatDate(createdAt),
    ],
    blocks: [{ text }],
  };
}
