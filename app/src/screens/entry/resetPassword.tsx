import { LIMITS, ROUTES } from '@chartwren/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/errorNotice';
import { FormField, PasswordField } from '../../components/formField';
import { KeyRound } from '../../components/icons';
import { PushButton } from '../../components/pushButton';
import { useSchemaForm } from '../../components/useSchemaForm';
import { confirmReset, requestReset } from '../../store/signInStore';
import { CodeStep } from './codeStep';
import { EntryFrame } from './entryFrame';
import { CODE_FIELD, EMAIL_FIELD } from './fieldProps';
import { useSecondFactorStep } from './useSecondFactorStep';

const newPasswordSchema = ROUTES.confirmReset.body.pick({
  code: true,
  password: true,
});

function NewPassword({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const { attempt, step } = useSecondFactorStep();
  const form = useSchemaForm(
    newPasswordSchema,
    { code: '', password: '' },
    (values) =>
      attempt((secondFactor) =>
        confirmReset({ email, ...values, secondFactor }),
      ),
    ['bad_code'],
  );
  if (step) return step;
  return (
    <CodeStep
      message={t('entry.reset.sentTo', { email })}
      form={form}
      onResend={() => requestReset({ email })}
      onBack={onBack}>
      <FormField
        {...CODE_FIELD}
        control={form.control}
        label={t('entry.code.label')}
        error={form.refusal}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('entry.reset.newPassword')}
        hint={t('entry.passwordHint', { min: LIMITS.password.min })}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </CodeStep>
  );
}

export function ResetPassword() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [email, setEmail] = useState<string>();
  const form = useSchemaForm(
    ROUTES.requestReset.body,
    { email: '' },
    async (values) => {
      await requestReset(values);
      setEmail(values.email);
    },
  );

  if (email) {
    return <NewPassword email={email} onBack={() => setEmail(undefined)} />;
  }
  return (
    <EntryFrame
      icon={KeyRound}
      title={t('entry.reset.title')}
      message={t('entry.reset.message')}
      onBack={() => navigation.goBack()}>
      <FormField
        {...EMAIL_FIELD}
        control={form.control}
        label={t('entry.email')}
        onSubmitEditing={form.submit}
      />
      <ErrorNotice error={form.error} />
      <PushButton
        text={t('entry.reset.send')}
        busy={form.busy}
        onPress={form.submit}
      />
    </EntryFrame>
  );
}
