import type { Patient } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Clock, CloudUpload } from '../../../components/icons';
import { PushButton } from '../../../components/pushButton';
import { Sheet } from '../../../components/sheet';
import { useSyncIsQueued } from '../../../queries/emrSync';
import type { VisitView } from '../../../queries/visits';
import { useOnline } from '../../../store/connectionStore';
import { ExpiredNotice } from '../connection/expiredNotice';
import { EmrPatientPicker } from '../patientSearch';
import { QueueSyncSheet } from './queueSyncSheet';
import { SyncReview } from './syncReview';

function SyncSheet(props: { visit: VisitView; onClose: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [chosen, setChosen] = useState<Patient>();
  const { patient } = props.visit;

  if (!online) return <QueueSyncSheet {...props} />;
  if (patient.emrPatientId) return <SyncReview {...props} chart={patient} />;
  if (chosen) {
    const chooseAgain = () => setChosen(undefined);
    return <SyncReview {...props} chart={chosen} onChangeChart={chooseAgain} />;
  }
  return (
    <Sheet
      title={t('emr.sync.chooseTitle')}
      caption={t('emr.sync.chooseCaption', { name: patient.displayLabel })}
      onClose={props.onClose}>
      <ExpiredNotice />
      <EmrPatientPicker onPick={setChosen} />
    </Sheet>
  );
}

/** The main button of a final note, for a clinician who has an EMR. */
export function SyncButton({ visit }: { visit: VisitView }) {
  const { t } = useTranslation();
  const queued = useSyncIsQueued(visit.id);
  const [open, setOpen] = useState(false);
  return (
    <>
      <PushButton
        fill
        icon={queued ? Clock : CloudUpload}
        text={t(queued ? 'emr.sync.queued' : 'emr.sync.action')}
        disabled={queued}
        onPress={() => setOpen(true)}
      />
      {open && <SyncSheet visit={visit} onClose={() => setOpen(false)} />}
    </>
  );
}
