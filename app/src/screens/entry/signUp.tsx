import { LIMITS, ROUTES } from '@chartwren/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ErrorNotice } from '../../components/errorNotice';
import { FormField, PasswordField } from '../../components/formField';
import { UserRound } from '../../components/icons';
import { PushButton } from '../../components/pushButton';
import { useSchemaForm } from '../../components/useSchemaForm';
import { confirmSignUp, signUp } from '../../store/signInStore';
import { CodeStep } from './codeStep';
import { EntryFrame } from './entryFrame';
import { CODE_FIELD, EMAIL_FIELD } from './fieldProps';

const accountSchema = ROUTES.signUp.body.required();
const codeSchema = ROUTES.confirmSignUp.body.pick({ code: true });

type NewAccount = z.output<typeof accountSchema>;

function Confirm(props: { account: NewAccount; onBack: () => void }) {
  const { t } = useTranslation();
  const { email, password } = props.account;
  const form = useSchemaForm(
    codeSchema,
    { code: '' },
    ({ code }) => confirmSignUp({ email, password, code }),
    ['bad_code'],
  );
  return (
    <CodeStep
      message={t('entry.code.sentTo', { email })}
      form={form}
      onResend={() => signUp(props.account)}
      onBack={props.onBack}>
      <FormField
        {...CODE_FIELD}
        control={form.control}
        label={t('entry.code.label')}
        error={form.refusal}
        onSubmitEditing={form.submit}
      />
    </CodeStep>
  );
}

export function SignUp() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [account, setAccount] = useState<NewAccount>();
  const form = useSchemaForm(
    accountSchema,
    { displayName: '', email: '', password: '' },
    async (values) => {
      await signUp(values);
      setAccount(values);
    },
    ['sign_up_closed'],
  );

  if (account) {
    return <Confirm account={account} onBack={() => setAccount(undefined)} />;
  }
  return (
    <EntryFrame
      title={t('entry.signUp.title')}
      message={t('entry.signUp.message')}
      onBack={() => navigation.goBack()}>
      <FormField
        control={form.control}
        name="displayName"
        label={t('entry.displayName')}
        hint={t('entry.displayNameHint')}
        icon={UserRound}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        {...EMAIL_FIELD}
        control={form.control}
        label={t('entry.email')}
        error={form.refusal}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('entry.password')}
        hint={t('entry.passwordHint', { min: LIMITS.password.min })}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <ErrorNotice error={form.error} />
      <PushButton
        text={t('entry.createAccount')}
        busy={form.busy}
        onPress={form.submit}
      />
    </EntryFrame>
  );
}
