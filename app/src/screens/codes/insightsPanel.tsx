import type { Insight } from '@chartwren/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/appText';
import { ErrorNotice } from '../../components/errorNotice';
import { Column } from '../../components/layout';
import { Panel } from '../../components/panel';
import { SectionHeading } from '../../components/sectionHeading';
import { InsightCard } from './insightCard';
import { useDecide } from './useDecide';

interface Props {
  visitId: string;
  insights: Insight[];
  readOnly: boolean;
}

export const InsightsPanel = memo(function InsightsPanel({
  visitId,
  insights,
  readOnly,
}: Props) {
  const { t } = useTranslation();
  const { onDecide, error } = useDecide(visitId);
  return (
    <>
      <SectionHeading
        title={t('insights.title')}
        caption={t('insights.caption')}
      />
      <ErrorNotice title={t('codes.notSaved')} error={error} />
      {insights.length === 0 && (
        <Panel>
          <Column>
            <AppText weight={600}>{t('insights.empty')}</AppText>
            <AppText variant="caption" tone="inkSoft">
              {t('insights.emptyHint')}
            </AppText>
          </Column>
        </Panel>
      )}
      {insights.map((insight) => (
        <InsightCard
          key={insight.id}
          insight={insight}
          onDecide={readOnly ? undefined : onDecide}
        />
      ))}
    </>
  );
});
