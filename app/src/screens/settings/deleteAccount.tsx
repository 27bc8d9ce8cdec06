import { ROUTES } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/appText';
import { ConfirmDialog } from '../../components/confirmDialog';
import { ErrorNotice } from '../../components/errorNotice';
import { PasswordField } from '../../components/formField';
import { Panel } from '../../components/panel';
import { PushButton } from '../../components/pushButton';
import { Screen } from '../../components/screen';
import { useAction } from '../../components/useAction';
import { useSchemaForm } from '../../components/useSchemaForm';
import { useAccount } from '../../queries/account';
import { api } from '../../services/api';
import { useOnline } from '../../store/connectionStore';
import { deleteAccount } from '../../store/signInStore';
import { ExportPanel } from './exportPanel';

export function DeleteAccount() {
  const { t } = useTranslation();
  const online = useOnline();
  const email = useAccount()?.email ?? '';
  const [password, setPassword] = useState<string>();
  const deletion = useAction(deleteAccount);
  const form = useSchemaForm(
    ROUTES.checkPassword.body,
    { password: '' },
    async (body) => {
      await api.call('checkPassword', { body });
      setPassword(body.password);
    },
    ['wrong_password'],
  );

  return (
    <Screen title={t('settings.delete.title')} caption={email}>
      <ExportPanel />
      <Panel title={t('settings.delete.heading')}>
        <AppText tone="inkSoft">{t('settings.delete.message')}</AppText>
        <PasswordField
          control={form.control}
          name="password"
          label={t('entry.password')}
          error={form.refusal}
          onSubmitEditing={form.submit}
        />
        <ErrorNotice error={form.error} />
        <PushButton
          kind="danger"
          text={t('settings.delete.title')}
          disabled={!online}
          busy={form.busy}
          onPress={form.submit}
        />
      </Panel>
      {password !== undefined && (
        <ConfirmDialog
          title={t('settings.delete.confirm', { email })}
          message={t('settings.delete.confirmMessage')}
          confirmText={t('common.delete')}
          busy={deletion.busy}
          error={deletion.error}
          onConfirm={() => deletion.run(password)}
          onCancel={() => setPassword(undefined)}
        />
      )}
    </Screen>
  );
}
