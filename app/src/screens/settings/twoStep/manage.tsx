import { ROUTES } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/appText';
import { ErrorNotice } from '../../../components/errorNotice';
import { FormField, PasswordField } from '../../../components/formField';
import { KeyRound, LockOpen } from '../../../components/icons';
import { Notice } from '../../../components/notice';
import { Panel } from '../../../components/panel';
import { PushButton } from '../../../components/pushButton';
import { RowGroup } from '../../../components/rowGroup';
import { SettingRow } from '../../../components/settingRow';
import { showToast } from '../../../components/toast';
import { useSchemaForm } from '../../../components/useSchemaForm';
import {
  fetchRecoveryCodes,
  removeSecondFactor,
  type BothFactors,
} from '../../../queries/secondFactor';
import { hasCode } from '../../../services/apiError';
import { SECOND_FACTOR_FIELD } from '../../entry/fieldProps';

const FEW_CODES = 2;

type Change = 'renew' | 'remove';

interface FormProps {
  change: Change;
  onSend: (body: BothFactors) => Promise<void>;
  onCancel: () => void;
}

function ChangeForm({ change, onSend, onCancel }: FormProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(
    ROUTES.removeSecondFactor.body,
    { password: '', secondFactor: '' },
    onSend,
    ['bad_second_factor'],
  );
  const wrongPassword = hasCode(form.error, 'wrong_password')
    ? form.error.message
    : undefined;
  return (
    <Panel title={t(`twoStep.manage.${change}`)}>
      <AppText tone="inkSoft">{t(`twoStep.manage.${change}Message`)}</AppText>
      <PasswordField
        control={form.control}
        name="password"
        label={t('entry.password')}
        error={wrongPassword}
        autoFocus
      />
      <FormField
        {...SECOND_FACTOR_FIELD}
        control={form.control}
        label={t('twoStep.code')}
        hint={t('twoStep.codeHint')}
        error={form.refusal}
        onSubmitEditing={form.submit}
      />
      {!wrongPassword && <ErrorNotice error={form.error} />}
      <PushButton
        kind={change === 'remove' ? 'danger' : 'filled'}
        text={t(`twoStep.manage.${change}`)}
        busy={form.busy}
        onPress={form.submit}
      />
      <PushButton kind="text" text={t('common.cancel')} onPress={onCancel} />
    </Panel>
  );
}

interface Props {
  codesLeft: number;
  onCodes: (recoveryCodes: string[]) => void;
}

export function Manage({ codesLeft, onCodes }: Props) {
  const { t } = useTranslation();
  const [change, setChange] = useState<Change>();
  const senders: Record<Change, FormProps['onSend']> = {
    renew: (body) =>
      fetchRecoveryCodes('renewRecoveryCodes', body).then(onCodes),
    remove: async (body) => {
      await removeSecondFactor(body);
      showToast(t('twoStep.manage.removed'));
    },
  };
  return (
    <>
      <Notice
        tone={codesLeft > FEW_CODES ? 'good' : 'warn'}
        title={t('twoStep.manage.title')}
        message={t('twoStep.manage.left', { count: codesLeft })}
      />
      {change ? (
        <ChangeForm
          change={change}
          onSend={senders[change]}
          onCancel={() => setChange(undefined)}
        />
      ) : (
        <RowGroup>
          <SettingRow
            icon={KeyRound}
            title={t('twoStep.manage.renew')}
            onPress={() => setChange('renew')}
          />
          <SettingRow
            danger
            icon={LockOpen}
            title={t('twoStep.manage.remove')}
            onPress={() => setChange('remove')}
          />
        </RowGroup>
      )}
    </>
  );
}
