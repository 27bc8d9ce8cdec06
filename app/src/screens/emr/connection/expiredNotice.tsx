import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/notice';
import { describeError } from '../../../utils/describeError';
import { useEmrConnection } from '../../../queries/emrConnection';
import { useReconnect } from './useConnect';

export function ExpiredNotice() {
  const { t } = useTranslation();
  const { status } = useEmrConnection();
  const { run, busy, error } = useReconnect();
  if (status !== 'expired') return null;
  return (
    <Notice
      tone="warn"
      title={t('emr.connection.expiredTitle')}
      message={error ? describeError(error) : t('emr.connection.expiredHint')}
      action={{ text: t('emr.connection.reconnect'), onPress: run, busy }}
    />
  );
}
