import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { CircleAlert } from '../../components/icons';
import { PushButton } from '../../components/pushButton';
import { DeviceError } from '../../services/deviceError';
import { EntryFrame } from './entryFrame';
import { StillRecording } from './stillRecording';

/** Stands in for the app when it cannot start or a screen cannot be drawn. */
export function Crashed({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  useEffect(() => hideSplash(), []);
  return (
    <EntryFrame
      icon={CircleAlert}
      title={t('entry.crashed.title')}
      message={
        error instanceof DeviceError
          ? error.message
          : t('entry.crashed.message')
      }>
      <StillRecording />
      <PushButton text={t('common.retry')} onPress={resetErrorBoundary} />
    </EntryFrame>
  );
}
