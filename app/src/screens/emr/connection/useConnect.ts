import { t } from 'i18next';
import { showToast } from '../../../components/toast';
import { useAction } from '../../../components/useAction';
import { connectEmr, useEmrConnection } from '../../../queries/emrConnection';

export async function connect(practiceId: string): Promise<void> {
  if (await connectEmr(practiceId)) showToast(t('emr.connection.nowConnected'));
}

export function useReconnect() {
  const { practiceId } = useEmrConnection();
  return useAction(() => connect(practiceId ?? ''));
}
