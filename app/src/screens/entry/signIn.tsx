import { ROUTES } from '@chartwren/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/appText';
import { ErrorNotice } from '../../components/errorNotice';
import { FormField, PasswordField } from '../../components/formField';
import { Hint } from '../../components/hint';
import { ShieldCheck } from '../../components/icons';
import { Row } from '../../components/layout';
import { LinkButton } from '../../components/linkButton';
import { Notice } from '../../components/notice';
import { PushButton } from '../../components/pushButton';
import { useAction } from '../../components/useAction';
import { useSchemaForm } from '../../components/useSchemaForm';
import { SPACE } from '../../constants/tokens';
import { signIn, useSignInStore } from '../../store/signInStore';
import { EntryFrame } from './entryFrame';
import { EMAIL_FIELD } from './fieldProps';
import { StillRecording } from './stillRecording';
import { useSecondFactorStep } from './useSecondFactorStep';
import { useServerField } from './useServerField';

const schema = ROUTES.signIn.body.pick({ email: true, password: true });

export function SignIn() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, user } = useSignInStore();
  const server = useServerField();
  const { attempt, step } = useSecondFactorStep();
  const form = useSchemaForm(
    schema,
    { email: user?.email ?? '', password: '' },
    async (values) =>
      (await server.save()) &&
      attempt((secondFactor) => signIn({ ...values, secondFactor })),
    ['bad_credentials'],
  );
  const open = useAction(async (screen: 'SignUp' | 'ResetPassword') => {
    if (await server.save()) navigation.navigate(screen);
  });

  if (step) return step;
  return (
    <EntryFrame
      title={t('common.appName')}
      message={t('entry.tagline')}
      footer={<Hint center icon={ShieldCheck} text={t('entry.encrypted')} />}>
      <StillRecording />
      {status === 'expired' && (
        <Notice title={t('entry.expired')} message={t('entry.expiredHint')} />
      )}
      {server.field}
      <FormField
        {...EMAIL_FIELD}
        control={form.control}
        label={t('entry.email')}
        onSubmitEditing={form.submit}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('entry.password')}
        error={form.refusal}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <LinkButton
        text={t('entry.forgot')}
        onPress={() => open.run('ResetPassword')}
        style={styles.forgot}
      />
      <ErrorNotice error={form.error ?? open.error} />
      <PushButton
        text={t('entry.signIn')}
        busy={form.busy}
        onPress={form.submit}
      />
      <Row gap={SPACE.xs} center wrap>
        <AppText tone="inkSoft">{t('entry.newHere')}</AppText>
        <LinkButton
          text={t('entry.createAccount')}
          onPress={() => open.run('SignUp')}
        />
      </Row>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -SPACE.sm },
});
