import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/appText';
import { ErrorNotice } from '../../components/errorNotice';
import { Download } from '../../components/icons';
import { Panel } from '../../components/panel';
import { PushButton } from '../../components/pushButton';
import { useAction } from '../../components/useAction';
import { useOnline } from '../../store/connectionStore';
import { exportRecords } from './exportRecords';

export function ExportPanel() {
  const { t } = useTranslation();
  const online = useOnline();
  const { run, busy, error } = useAction(exportRecords);
  return (
    <Panel title={t('settings.export.title')}>
      <AppText tone="inkSoft">{t('settings.export.message')}</AppText>
      <ErrorNotice error={error} />
      <PushButton
        kind="outline"
        icon={Download}
        text={t('settings.export.action')}
        disabled={!online}
        busy={busy}
        onPress={run}
      />
    </Panel>
  );
}
