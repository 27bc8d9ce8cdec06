import { useTranslation } from 'react-i18next';
import { useOnline } from '../store/connectionStore';
import { WifiOff } from './icons';
import { Notice } from './notice';

export function OfflineNotice() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Notice
      tone="inkSoft"
      icon={WifiOff}
      title={t('common.offline')}
      message={t('common.offlineHint')}
    />
  );
}
