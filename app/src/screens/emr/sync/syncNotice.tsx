import type { VisitDetail } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { Clock, Lock } from '../../../components/icons';
import { Notice } from '../../../components/notice';
import { formatMoment } from '../../../utils/format';
import { useEmrConnection } from '../../../queries/emrConnection';
import { useRefusedSyncs, useSyncIsQueued } from '../../../queries/emrSync';
import { ExpiredNotice } from '../connection/expiredNotice';

/** Above the note: where its sync stands. */
export function SyncNotice({ visit }: { visit: VisitDetail }) {
  const { t } = useTranslation();
  const { id, status, syncedAt, errorCode, errorMessage } = visit;
  const connection = useEmrConnection();
  const queued = useSyncIsQueued(id);
  // A queued sync that was refused is shown with the visit's other refusals.
  const shownElsewhere = useRefusedSyncs(id).length > 0;

  if (syncedAt) {
    const title = t('emr.sync.readOnly');
    const message = formatMoment(syncedAt);
    return <Notice tone="good" icon={Lock} title={title} message={message} />;
  }
  if (queued) {
    return (
      <Notice
        tone="inkSoft"
        icon={Clock}
        title={t('emr.sync.queued')}
        message={t('emr.sync.queuedHint')}
      />
    );
  }
  if (status !== 'final' || !errorMessage) return null;
  if (connection.status === 'expired') return <ExpiredNotice />;
  if (shownElsewhere) return null;
  const isMended =
    errorCode === 'emr_expired' && connection.status === 'connected';
  return (
    <Notice
      tone={isMended ? 'warn' : 'bad'}
      title={t('emr.sync.failed')}
      message={isMended ? t('emr.sync.reconnected') : errorMessage}
    />
  );
}
