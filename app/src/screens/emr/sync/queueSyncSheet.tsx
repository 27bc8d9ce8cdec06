import type { VisitDetail } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../components/errorNotice';
import { Hint } from '../../../components/hint';
import { Clock, Lock, WifiOff } from '../../../components/icons';
import { Notice } from '../../../components/notice';
import { PushButton } from '../../../components/pushButton';
import { Sheet } from '../../../components/sheet';
import { useAction } from '../../../components/useAction';
import { queueSync } from '../../../queries/emrSync';
import { ChartOwner } from './chartOwner';

interface Props {
  visit: VisitDetail;
  onClose: () => void;
}

/** Sync while offline: there is no comparison, but it can wait for the link. */
export function QueueSyncSheet({ visit, onClose }: Props) {
  const { t } = useTranslation();
  const hasChart = visit.patient.emrPatientId !== null;
  const stopped = visit.note?.stoppedMedications.join(', ');
  const queue = useAction(() => queueSync(visit).then(onClose));
  return (
    <Sheet
      title={t('emr.sync.title')}
      onClose={onClose}
      footer={
        <>
          <Hint icon={Lock} text={t('emr.sync.readOnlySoon')} />
          <PushButton
            icon={Clock}
            text={t('emr.sync.queue')}
            disabled={!hasChart}
            busy={queue.busy}
            onPress={queue.run}
          />
        </>
      }>
      {hasChart && <ChartOwner patient={visit.patient} />}
      <Notice
        tone="inkSoft"
        icon={WifiOff}
        title={t('common.offline')}
        message={t(`emr.sync.${hasChart ? 'offlineHint' : 'chooseOffline'}`)}
      />
      {!!stopped && (
        <Notice
          tone="warn"
          title={t('emr.sync.onlyAdds')}
          message={t('emr.sync.stopped', { names: stopped })}
        />
      )}
      <ErrorNotice error={queue.error} />
    </Sheet>
  );
}
