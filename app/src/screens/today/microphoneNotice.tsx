import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/appText';
import { MicOff } from '../../components/icons';
import { Notice } from '../../components/notice';
import { PushButton } from '../../components/pushButton';
import { Sheet } from '../../components/sheet';
import { useAction } from '../../components/useAction';
import { canOpenSettings, openSettings } from '../../services/systemSettings';
import {
  requestMicrophone,
  useMicrophoneStore,
} from '../../store/microphoneStore';

export function MicrophoneNotice() {
  const { t } = useTranslation();
  const access = useMicrophoneStore((state) => state.access);
  const [explaining, setExplaining] = useState(false);
  const ask = useAction(async () => {
    await requestMicrophone();
    setExplaining(false);
  });
  const tryAgain = { text: t('today.microphone.tryAgain'), onPress: ask.run };

  if (access === 'missing') {
    return (
      <Notice
        tone="warn"
        icon={MicOff}
        title={t('today.microphone.missing')}
        message={t('today.microphone.missingHint')}
        action={tryAgain}
      />
    );
  }
  if (access !== 'refused') return null;

  return (
    <>
      <Notice
        tone="warn"
        icon={MicOff}
        title={t('today.microphone.refused')}
        message={t('today.microphone.refusedHint')}
        action={{
          text: t('today.microphone.openSettings'),
          onPress: () =>
            canOpenSettings ? void openSettings() : setExplaining(true),
        }}
      />
      <Sheet
        visible={explaining}
        title={t('today.microphone.howTitle')}
        onClose={() => setExplaining(false)}
        footer={<PushButton {...tryAgain} busy={ask.busy} />}>
        <AppText variant="prose">{t('today.microphone.how')}</AppText>
      </Sheet>
    </>
  );
}
