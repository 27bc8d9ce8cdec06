import { ROUTES } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/errorNotice';
import { PasswordField } from '../../components/formField';
import { LockOpen } from '../../components/icons';
import { Notice } from '../../components/notice';
import { PushButton } from '../../components/pushButton';
import { useAction } from '../../components/useAction';
import { useSchemaForm } from '../../components/useSchemaForm';
import { unlock, useLockStore } from '../../store/lockStore';
import { signOut } from '../../store/signInStore';
import { EntryFrame } from './entryFrame';
import { StillRecording } from './stillRecording';

export function Unlock() {
  const { t } = useTranslation();
  const byPassword = useLockStore(({ method }) => method === 'password');
  const [refused, setRefused] = useState(false);

  async function attempt(password?: string) {
    setRefused(false);
    setRefused(!(await unlock(password)));
  }
  const form = useSchemaForm(
    ROUTES.checkPassword.body,
    { password: '' },
    ({ password }) => attempt(password),
  );
  const deviceCheck = useAction(() => attempt());
  const leave = useAction(signOut);

  return (
    <EntryFrame title={t('entry.lock.title')} message={t('entry.lock.message')}>
      <StillRecording />
      {byPassword ? (
        <PasswordField
          control={form.control}
          name="password"
          label={t('entry.password')}
          error={refused ? t('entry.lock.wrongPassword') : undefined}
          onSubmitEditing={form.submit}
        />
      ) : (
        refused && <Notice tone="bad" title={t('entry.lock.refused')} />
      )}
      <ErrorNotice
        title={t('entry.lock.refused')}
        error={form.error ?? deviceCheck.error}
      />
      <ErrorNotice error={leave.error} />
      <PushButton
        icon={LockOpen}
        text={t('entry.lock.unlock')}
        busy={form.busy || deviceCheck.busy}
        onPress={byPassword ? form.submit : deviceCheck.run}
      />
      <PushButton
        kind="text"
        text={t('settings.signOut.action')}
        busy={leave.busy}
        onPress={leave.run}
      />
    </EntryFrame>
  );
}
