import { useTranslation } from 'react-i18next';
import { describeError } from '../utils/describeError';
import { Notice } from './notice';

interface Props {
  /** Nothing shows while there is none. */
  error: unknown;
  title?: string;
  onRetry?: () => unknown;
}

export function ErrorNotice({ error, title, onRetry }: Props) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="bad"
      title={title ?? t('common.errors.title')}
      message={describeError(error)}
      action={onRetry && { text: t('common.retry'), onPress: onRetry }}
    />
  );
}
