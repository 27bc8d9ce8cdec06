import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/confirmDialog';
import { CircleParking, Mic, Square } from '../../components/icons';
import { RoundButton } from '../../components/roundButton';
import { useRecorderStore } from '../../store/recorderStore';

interface Props {
  live: boolean;
  busy: boolean;
  onToggle: () => void;
}

/** There is one microphone, so it asks before taking it from a visit. */
export function RecordButton({ live, busy, onToggle }: Props) {
  const { t } = useTranslation();
  const visit = useRecorderStore(({ active }) =>
    active?.kind === 'visit' ? active : null,
  );
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RoundButton
        icon={live ? Square : Mic}
        live={live}
        busy={busy}
        label={t(live ? 'dictate.stop' : 'dictate.start')}
        onPress={visit ? () => setAsking(true) : onToggle}
      />
      <ConfirmDialog
        visible={asking}
        icon={CircleParking}
        danger={false}
        title={t('dictate.parksVisit.title', {
          name: visit?.patient?.displayLabel ?? '',
        })}
        message={t('dictate.parksVisit.message')}
        confirmText={t('dictate.parksVisit.action')}
        onConfirm={() => {
          setAsking(false);
          onToggle();
        }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
