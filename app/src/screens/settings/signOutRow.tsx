import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/confirmDialog';
import { LogOut } from '../../components/icons';
import { SettingRow } from '../../components/settingRow';
import { useAction } from '../../components/useAction';
import { useHasUnsent } from '../../store/outboxStore';
import { useRecorderStore } from '../../store/recorderStore';
import { signOut } from '../../store/signInStore';

function SignOutDialog({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const recording = useRecorderStore(({ active }) => active !== null);
  const unsent = useHasUnsent() || recording;
  const leave = useAction(signOut);
  const message = t(`settings.signOut.${unsent ? 'unsent' : 'message'}`);
  return (
    <ConfirmDialog
      icon={LogOut}
      danger={unsent}
      title={t('settings.signOut.title')}
      message={
        recording ? `${t('settings.signOut.parks')} ${message}` : message
      }
      confirmText={t('settings.signOut.action')}
      busy={leave.busy}
      error={leave.error}
      onConfirm={leave.run}
      onCancel={onCancel}
    />
  );
}

export function SignOutRow() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SettingRow
        icon={LogOut}
        title={t('settings.signOut.action')}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      {asking && <SignOutDialog onCancel={() => setAsking(false)} />}
    </>
  );
}
