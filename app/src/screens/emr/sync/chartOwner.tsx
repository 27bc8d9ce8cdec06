import type { Patient } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/appText';
import { Icon } from '../../../components/icon';
import { UserRound } from '../../../components/icons';
import { Column, Row } from '../../../components/layout';
import { LinkButton } from '../../../components/linkButton';
import { Well } from '../../../components/well';
import { SPACE } from '../../../constants/tokens';
import { formatBirth } from '../../../utils/format';

interface Props {
  patient: Patient;
  onChange?: () => void;
}

/** Whose chart is about to be written to. */
export function ChartOwner({ patient, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Well ground="tint">
      <Row gap={SPACE.md}>
        <Icon of={UserRound} tone="link" />
        <Column fill>
          <AppText weight={600} tone="link">
            {patient.displayLabel}
          </AppText>
          <AppText variant="caption" tone="link">
            {formatBirth(patient.dob)}
          </AppText>
        </Column>
        {onChange && (
          <LinkButton
            text={t('emr.sync.change')}
            label={t('emr.sync.changeLabel')}
            onPress={onChange}
          />
        )}
      </Row>
    </Well>
  );
}
