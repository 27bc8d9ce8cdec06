import type { VisitDetail } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/appText';
import { ErrorNotice } from '../../components/errorNotice';
import { Column } from '../../components/layout';
import { Panel } from '../../components/panel';
import { SectionHeading } from '../../components/sectionHeading';
import { InsightCard } from './insightCard';
import { useDecide } from './useDecide';

export function InsightsPanel({ visit }: { visit: VisitDetail }) {
  const { t } = useTranslation();
  const { onDecide, error } = useDecide(visit.id);
  return (
    <>
      <SectionHeading
        title={t('insights.title')}
        caption={t('insights.caption')}
      />
      <ErrorNotice title={t('codes.notSaved')} error={error} />
      {visit.insights.length === 0 && (
        <Panel>
          <Column>
            <AppText weight={600}>{t('insights.empty')}</AppText>
            <AppText variant="caption" tone="inkSoft">
              {t('insights.emptyHint')}
            </AppText>
          </Column>
        </Panel>
      )}
      {visit.insights.map((insight) => (
        <InsightCard
          key={insight.id}
          insight={insight}
          onDecide={visit.status === 'synced' ? undefined : onDecide}
        />
      ))}
    </>
  );
}
