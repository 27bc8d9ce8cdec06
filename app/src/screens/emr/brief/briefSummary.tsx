import type { Brief } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/appText';
import { Column } from '../../../components/layout';
import { SPACE } from '../../../constants/tokens';
import { formatMoment } from '../../../utils/format';

export function BriefSummary({ brief }: { brief: Brief }) {
  const { t } = useTranslation();
  const time = formatMoment(brief.createdAt);
  return (
    <Column gap={SPACE.sm}>
      {brief.lines.map(({ title, text }) => (
        <AppText key={title} selectable>
          {title && <AppText weight={600}>{`${title}: `}</AppText>}
          {text}
        </AppText>
      ))}
      <AppText variant="caption" tone="inkSoft">
        {t(`emr.brief.${brief.origin}.built`, { time })}
      </AppText>
    </Column>
  );
}
