import type { Visit } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/dialog';
import { ErrorNotice } from '../../components/errorNotice';
import { CircleParking, Mic } from '../../components/icons';
import { PushButton } from '../../components/pushButton';
import { useAction } from '../../components/useAction';
import { SavedRecording } from '../visit/savedRecording';

interface Props {
  visit: Visit;
  onResume: () => Promise<void>;
  onStartAnother: () => void;
  onClose: () => void;
}

export function ResumeOffer({
  visit,
  onResume,
  onStartAnother,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const resume = useAction(onResume);
  return (
    <Dialog
      icon={CircleParking}
      title={t('today.parked.title')}
      message={t('today.parked.message')}
      onClose={onClose}>
      <SavedRecording {...visit} seconds={visit.durationSec} />
      <ErrorNotice error={resume.error} />
      <PushButton
        icon={Mic}
        text={t('recorder.resume')}
        busy={resume.busy}
        onPress={resume.run}
      />
      <PushButton
        kind="text"
        small
        text={t('today.parked.startAnother')}
        onPress={onStartAnother}
      />
    </Dialog>
  );
}
