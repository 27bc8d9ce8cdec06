import { displayNameSchema } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ErrorNotice } from '../../components/errorNotice';
import { FormField } from '../../components/formField';
import { CalendarDays, Mail, Server } from '../../components/icons';
import { Panel } from '../../components/panel';
import { PushButton } from '../../components/pushButton';
import { RowGroup } from '../../components/rowGroup';
import { Screen } from '../../components/screen';
import { SettingRow } from '../../components/settingRow';
import { showToast } from '../../components/toast';
import { useSchemaForm } from '../../components/useSchemaForm';
import { useAccount, useUpdateAccount } from '../../queries/account';
import { useOnline } from '../../store/connectionStore';
import { useServerStore } from '../../store/serverStore';
import { formatDate } from '../../utils/format';
import { ExportPanel } from './exportPanel';

const schema = z.object({ displayName: displayNameSchema });

export function Account() {
  const { t } = useTranslation();
  const online = useOnline();
  const user = useAccount();
  const server = useServerStore(({ address }) => address);
  const update = useUpdateAccount();
  const form = useSchemaForm(
    schema,
    { displayName: user?.displayName },
    async (values) => {
      await update.mutateAsync(values);
      showToast(t('common.saved'));
    },
  );

  return (
    <Screen title={t('settings.account.title')}>
      <Panel>
        <FormField
          control={form.control}
          name="displayName"
          label={t('entry.displayName')}
          hint={t('entry.displayNameHint')}
          autoComplete="name"
          onSubmitEditing={form.submit}
        />
        <ErrorNotice error={form.error} />
        <PushButton
          text={t('common.save')}
          disabled={!online}
          busy={form.busy}
          onPress={form.submit}
        />
      </Panel>
      {user && (
        <RowGroup>
          <SettingRow
            icon={Mail}
            title={t('entry.email')}
            caption={user.email}
          />
          {!!server && (
            <SettingRow
              icon={Server}
              title={t('entry.server')}
              caption={server}
            />
          )}
          <SettingRow
            icon={CalendarDays}
            title={t('settings.account.created')}
            caption={formatDate(user.createdAt)}
          />
        </RowGroup>
      )}
      <ExportPanel />
    </Screen>
  );
}
