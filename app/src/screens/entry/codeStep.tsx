import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/errorNotice';
import { MailCheck } from '../../components/icons';
import { PushButton } from '../../components/pushButton';
import { showToast } from '../../components/toast';
import { useAction } from '../../components/useAction';
import { EntryFrame } from './entryFrame';

interface Props {
  message: string;
  form: { submit: () => void; busy: boolean; error: unknown };
  onResend: () => Promise<unknown>;
  onBack: () => void;
  children: ReactNode;
}

/** The page that asks for an e-mailed code, around its caller's fields. */
export function CodeStep({ form, onResend, children, ...frame }: Props) {
  const { t } = useTranslation();
  const resend = useAction(async () => {
    await onResend();
    showToast(t('entry.code.resent'));
  });
  return (
    <EntryFrame {...frame} icon={MailCheck} title={t('entry.code.title')}>
      {children}
      <ErrorNotice error={form.error ?? resend.error} />
      <PushButton
        text={t('entry.code.confirm')}
        busy={form.busy}
        onPress={form.submit}
      />
      <PushButton
        kind="text"
        text={t('entry.code.resend')}
        busy={resend.busy}
        onPress={resend.run}
      />
    </EntryFrame>
  );
}
