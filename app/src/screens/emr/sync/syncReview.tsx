import type { Patient, SyncItem, SyncPreview } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../components/errorNotice';
import { Hint } from '../../../components/hint';
import { CloudUpload, Lock } from '../../../components/icons';
import { LinkButton } from '../../../components/linkButton';
import { Notice } from '../../../components/notice';
import { PushButton } from '../../../components/pushButton';
import { Sheet } from '../../../components/sheet';
import { Skeleton } from '../../../components/skeleton';
import { showToast } from '../../../components/toast';
import { useEmrConnection } from '../../../queries/emrConnection';
import {
  syncRequest,
  useSyncNow,
  useSyncPreview,
} from '../../../queries/emrSync';
import type { VisitView } from '../../../queries/visits';
import { hasCode } from '../../../services/apiError';
import { vibrate } from '../../../services/haptics';
import { ExpiredNotice } from '../connection/expiredNotice';
import { Working } from '../working';
import { ChartOwner } from './chartOwner';
import { SyncItemList } from './syncItemList';

function OnlyAdds({ stoppedMedications, changedMedications }: SyncPreview) {
  const { t } = useTranslation();
  const chores = [
    stoppedMedications.length > 0 &&
      t('emr.sync.stopped', { names: stoppedMedications.join(', ') }),
    changedMedications.length > 0 &&
      t('emr.sync.changed', { names: changedMedications.join(', ') }),
  ].filter(Boolean);
  return (
    <Notice
      tone={chores.length ? 'warn' : 'info'}
      title={t('emr.sync.onlyAdds')}
      message={chores.join(' ') || t('emr.sync.onlyAddsHint')}
    />
  );
}

interface Props {
  visit: VisitView;
  chart: Patient;
  onChangeChart?: () => void;
  onClose: () => void;
}

export function SyncReview({ visit, chart, onChangeChart, onClose }: Props) {
  const { t } = useTranslation();
  const connected = useEmrConnection().status === 'connected';
  const emrPatientId = chart.emrPatientId ?? undefined;
  // Finalise may still be on its way to the server.
  const preview = useSyncPreview(visit.id, emrPatientId, !visit.unsent);
  const sync = useSyncNow(visit.id, () => {
    onClose();
    vibrate('success');
    showToast(t('emr.sync.done'));
  });
  const [skip, setSkip] = useState<string[]>([]);

  const { data } = preview;
  const items = (data?.items ?? []).map((item): SyncItem =>
    skip.includes(item.key) ? { ...item, state: 'skipped' } : item,
  );
  const count = (...states: SyncItem['state'][]) =>
    items.filter(({ state }) => states.includes(state)).length;
  const unlessExpired = (error: unknown) =>
    !hasCode(error, 'emr_expired') && error;

  function skipButton({ key, kind, text }: SyncItem) {
    const isRejected = data?.items.some(
      (item) => item.key === key && item.state === 'rejected',
    );
    if (!isRejected) return null;
    const skipped = skip.includes(key);
    const name = `${t(`emr.sync.kind.${kind}`)}, ${text}`;
    return (
      <LinkButton
        text={t(skipped ? 'common.undo' : 'emr.sync.skip')}
        label={t(`emr.sync.${skipped ? 'keepLabel' : 'skipLabel'}`, { name })}
        onPress={() =>
          setSkip(skipped ? skip.filter((one) => one !== key) : [...skip, key])
        }
      />
    );
  }

  return (
    <Sheet
      title={t('emr.sync.title')}
      caption={
        data &&
        t('emr.sync.counts', {
          fresh: count('new', 'rejected'),
          known: count('inChart', 'sent'),
        })
      }
      onClose={onClose}
      footer={
        <>
          <ErrorNotice
            title={t('emr.sync.failed')}
            error={unlessExpired(sync.error)}
          />
          <Hint icon={Lock} text={t('emr.sync.readOnlySoon')} />
          <PushButton
            icon={CloudUpload}
            text={t(visit.errorMessage ? 'emr.sync.retry' : 'emr.sync.action')}
            disabled={!data || !connected}
            busy={sync.isPending}
            onPress={() =>
              sync.mutate(syncRequest(visit, { emrPatientId, skip }))
            }
          />
        </>
      }>
      <ChartOwner patient={data?.patient ?? chart} onChange={onChangeChart} />
      <ExpiredNotice />
      {data ? (
        <>
          <OnlyAdds {...data} />
          <SyncItemList items={items} under={skipButton} />
        </>
      ) : (
        <ErrorNotice
          title={t('emr.sync.compareFailed')}
          error={unlessExpired(preview.error)}
          onRetry={preview.refetch}
        />
      )}
      {preview.isPending && (
        <>
          <Working text={t('emr.sync.comparing')} />
          <Skeleton />
        </>
      )}
    </Sheet>
  );
}
