import type { Patient } from '@chartwren/core';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/appText';
import { CheckRow } from '../../components/checkRow';
import { ErrorNotice } from '../../components/errorNotice';
import { Hint } from '../../components/hint';
import { Icon } from '../../components/icon';
import { CircleParking, FileUp, Mic, Quote } from '../../components/icons';
import { Row } from '../../components/layout';
import { PushButton } from '../../components/pushButton';
import { Sheet } from '../../components/sheet';
import { useAction } from '../../components/useAction';
import { Well } from '../../components/well';
import { SPACE } from '../../constants/tokens';
import { useRecorderStore } from '../../store/recorderStore';
import { formatBirth, joinCaption } from '../../utils/format';

interface Props {
  patient: Patient;
  /** Set where a recording is being imported. */
  fileName?: string;
  onAgreed: (consentAt: string) => Promise<void>;
  onClose: () => void;
}

export function ConsentCheck({ patient, fileName, onAgreed, onClose }: Props) {
  const { t } = useTranslation();
  const [agreed, setAgreed] = useState(false);
  const [underWay] = useState(() => useRecorderStore.getState().active);
  const start = useAction(() => onAgreed(dayjs().format()));
  const words = fileName ? 'today.consent.import' : 'today.consent.record';

  return (
    <Sheet
      title={t(`${words}.title`)}
      caption={joinCaption(patient.displayLabel, formatBirth(patient.dob))}
      onClose={onClose}
      footer={
        <>
          <PushButton
            icon={fileName ? FileUp : Mic}
            text={t(`${words}.start`)}
            disabled={!agreed}
            busy={start.busy}
            onPress={start.run}
          />
          <PushButton
            kind="text"
            small
            text={t('common.notNow')}
            onPress={onClose}
          />
        </>
      }>
      <Well ground="tint">
        <Row gap={SPACE.md} style={styles.script}>
          <Icon of={fileName ? FileUp : Quote} tone="link" />
          <AppText variant="prose" fill>
            {fileName ?? t('today.consent.script')}
          </AppText>
        </Row>
      </Well>
      <CheckRow
        text={t(`${words}.agreed`)}
        value={agreed}
        onChange={setAgreed}
      />
      {underWay?.kind === 'visit' && underWay.patient && (
        <Hint
          icon={CircleParking}
          text={t('today.consent.parks', {
            name: underWay.patient.displayLabel,
          })}
        />
      )}
      <ErrorNotice error={start.error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  script: { alignItems: 'flex-start' },
});
