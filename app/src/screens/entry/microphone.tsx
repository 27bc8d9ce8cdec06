import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/errorNotice';
import { Mic } from '../../components/icons';
import { PushButton } from '../../components/pushButton';
import { useAction } from '../../components/useAction';
import { requestMicrophone } from '../../store/microphoneStore';
import { setPreference } from '../../store/preferenceStore';
import { EntryFrame } from './entryFrame';

/** Explains the microphone on the first run, before the system asks for it. */
export function Microphone() {
  const { t } = useTranslation();
  const answer = useAction(async (allowed: boolean) => {
    if (allowed) await requestMicrophone();
    await setPreference({ microphoneExplained: true });
  });
  return (
    <EntryFrame
      icon={Mic}
      title={t('entry.microphone.title')}
      message={t('entry.microphone.message')}>
      <ErrorNotice error={answer.error} />
      <PushButton
        text={t('entry.microphone.allow')}
        busy={answer.busy}
        onPress={() => answer.run(true)}
      />
      <PushButton
        kind="text"
        text={t('common.notNow')}
        onPress={() => answer.run(false)}
      />
    </EntryFrame>
  );
}
