import type { Patient } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/appText';
import { Column, Row } from '../../components/layout';
import { Well } from '../../components/well';
import { formatLength, formatMoment } from '../../utils/format';

interface Props {
  patient: Patient | null;
  startedAt: string;
  seconds: number;
}

/** Whose recording it is, when it began and how much of it there is. */
export function SavedRecording({ patient, startedAt, seconds }: Props) {
  const { t } = useTranslation();
  return (
    <Well accessible>
      <Column>
        <Row spread wrap>
          <AppText weight={600}>{patient?.displayLabel}</AppText>
          <AppText weight={600}>{formatLength(seconds)}</AppText>
        </Row>
        <Row spread wrap>
          <AppText variant="caption" tone="inkSoft">
            {formatMoment(startedAt)}
          </AppText>
          <AppText variant="caption" tone="inkSoft">
            {t('recorder.recovery.saved')}
          </AppText>
        </Row>
      </Column>
    </Well>
  );
}
