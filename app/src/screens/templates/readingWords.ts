import type { SectionReading, Topic } from '@chartwren/core';
import { t } from 'i18next';
import { joinCaption } from '../../utils/format';

export function topicNames(topics: Topic[]): string {
  return topics.map((topic) => t(`templates.topics.${topic}`)).join(', ');
}

/** "Collects: medications, allergies · as a list" */
export function describeReading({
  topics,
  without,
  mentioning,
  layout,
}: SectionReading): string {
  if (layout === 'fixed') return t('templates.section.fixed');
  if (topics.length + mentioning.length === 0)
    return t('templates.section.nothing');
  const what =
    topicNames(topics) ||
    t('templates.section.mentioning', { words: mentioning.join(', ') });
  return joinCaption(
    t('templates.section.collects', { what }),
    without.length > 0 &&
      t('templates.section.without', { what: topicNames(without) }),
    t(`templates.layouts.${layout}`),
  );
}
