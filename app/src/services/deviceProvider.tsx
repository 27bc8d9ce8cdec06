import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { queryClient } from '../queries/queryClient';
import { restoreSignIn, useSignInStore } from '../store/signInStore';
import { prepareOfflineStart } from './offlineStart';
import { PrivacyGuard } from './privacyGuard';
import { startUpkeep } from './upkeep';
import { findWorkspace } from './workspace';

export function DeviceProvider({ children }: PropsWithChildren) {
  const userId = useSignInStore(({ status, user }) =>
    status === 'signedIn' ? user?.id : undefined,
  );
  const [failure, setFailure] = useState<Error>();

  useEffect(prepareOfflineStart, []);

  useEffect(() => {
    if (useSignInStore.getState().status === 'loading') {
      restoreSignIn().catch(setFailure);
    }
  }, []);

  useEffect(() => {
    const workspace = findWorkspace();
    return userId && workspace ? startUpkeep(workspace) : undefined;
  }, [userId]);

  // With no storage the app cannot keep a recording, so it must not start.
  if (failure) throw failure;

  return (
    <QueryClientProvider client={queryClient}>
      <PrivacyGuard>{children}</PrivacyGuard>
    </QueryClientProvider>
  );
}
