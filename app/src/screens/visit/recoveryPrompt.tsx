import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/confirmDialog';
import { Dialog } from '../../components/dialog';
import { ErrorNotice } from '../../components/errorNotice';
import { CircleParking, History, Mic } from '../../components/icons';
import { PushButton } from '../../components/pushButton';
import { useAction } from '../../components/useAction';
import type { Recording } from '../../recording/types';
import {
  continueRecovered,
  discardRecovered,
  parkRecovered,
  useRecorderStore,
} from '../../store/recorderStore';
import { formatLength } from '../../utils/format';
import { SavedRecording } from './savedRecording';

function Prompt({ recording }: { recording: Recording & { seconds: number } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [confirming, setConfirming] = useState(false);
  const discard = useAction(discardRecovered);
  const park = useAction(parkRecovered);
  const goOn = useAction(async () => {
    await continueRecovered();
    navigation.navigate('Recorder', { visitId: recording.id });
  });

  if (confirming) {
    return (
      <ConfirmDialog
        title={t('recorder.recovery.discardTitle', {
          name: recording.patient?.displayLabel ?? '',
        })}
        message={t('recorder.recovery.discardMessage', {
          length: formatLength(recording.seconds),
        })}
        confirmText={t('common.discard')}
        busy={discard.busy}
        error={discard.error}
        onConfirm={discard.run}
        onCancel={() => setConfirming(false)}
      />
    );
  }
  return (
    <Dialog
      icon={History}
      title={t('recorder.recovery.title')}
      message={t('recorder.recovery.message')}>
      <SavedRecording {...recording} />
      <ErrorNotice error={park.error ?? goOn.error} />
      <PushButton
        icon={Mic}
        text={t('recorder.recovery.continue')}
        busy={goOn.busy}
        onPress={goOn.run}
      />
      {/* With no microphone, Discard must not be the only way out. */}
      {!!goOn.error && (
        <PushButton
          kind="outline"
          icon={CircleParking}
          text={t('recorder.park')}
          onPress={park.run}
        />
      )}
      <PushButton
        kind="dangerText"
        small
        text={t('common.discard')}
        onPress={() => setConfirming(true)}
      />
    </Dialog>
  );
}

/** Asks what to do with a recording that the app was closed in the middle of. */
export function RecoveryPrompt() {
  const recovered = useRecorderStore((state) => state.recovered);
  return recovered && <Prompt key={recovered.id} recording={recovered} />;
}
