import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../store/connectionStore';
import { BlankSlate } from './blankSlate';
import { ErrorNotice } from './errorNotice';
import { WifiOff } from './icons';
import { Skeleton } from './skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  isEmpty?: boolean | ((data: Data) => boolean);
  empty?: ReactNode;
  children?: (data: Data) => ReactNode;
}

/**
 * A query's loading, offline, error and empty states. What is cached stays in
 * view when a refresh fails.
 */
export function Loadable<Data>({
  query: { data, error, refetch },
  isEmpty,
  empty,
  children,
}: Props<Data>) {
  const { t } = useTranslation();
  const online = useOnline();
  const failure = online && (
    <ErrorNotice
      title={t('common.errors.load')}
      error={error}
      onRetry={refetch}
    />
  );

  if (data === undefined) {
    if (online) return error ? failure : <Skeleton />;
    return (
      <BlankSlate
        icon={WifiOff}
        title={t('common.notCached')}
        message={t('common.notCachedHint')}
      />
    );
  }
  const blank = typeof isEmpty === 'function' ? isEmpty(data) : isEmpty;
  return (
    <>
      {failure}
      {blank ? empty : children?.(data)}
    </>
  );
}
