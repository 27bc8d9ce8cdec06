import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/dialog';
import { Unlink } from '../../../components/icons';
import { PushButton } from '../../../components/pushButton';
import { announce } from '../../../utils/announce';
import { describeError } from '../../../utils/describeError';
import { finishConnecting } from '../../../queries/emrConnection';
import { emrBrowser } from '../../../services/emrBrowser';

/** Finishes the sign-in that a browser has just come back from. */
export function SignInReturn() {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>(null);
  const close = () => setError(null);

  useEffect(() => {
    const code = emrBrowser.takeReturnedCode();
    if (!code) return;
    finishConnecting(code).then(
      () => announce(t('emr.connection.nowConnected')),
      setError,
    );
  }, [t]);

  if (!error) return null;
  return (
    <Dialog
      icon={Unlink}
      tone="bad"
      title={t('emr.connection.failed')}
      message={describeError(error)}
      onClose={close}>
      <PushButton kind="outline" text={t('common.close')} onPress={close} />
    </Dialog>
  );
}
