import type { Sentence } from '@chartwren/core';
import { t } from 'i18next';

/** Where a sentence came from, in a few words. */
export function provenance({ supported, origin, evidence }: Sentence): string {
  if (!supported) return t('review.marked.title');
  return origin === 'generated'
    ? t('review.evidence.lines', { count: evidence.length })
    : t(`review.evidence.origins.${origin}`);
}
