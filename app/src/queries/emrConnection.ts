import { NOT_CONNECTED, type EmrConnection } from '@chartwren/core';
import { api } from '../services/api';
import { hasCode } from '../services/apiError';
import { emrBrowser } from '../services/emrBrowser';
import { retryOperation, useOutboxStore } from '../store/outboxStore';
import { queryClient } from './queryClient';
import {
  invalidateRoute,
  routeKey,
  setRouteData,
  useRouteQuery,
} from './routeQuery';

const READ_FROM_EMR = [
  'getSchedule',
  'searchEmrPatients',
  'previewSync',
] as const;

function followFailure(error: unknown): void {
  if (hasCode(error, 'emr_disconnected')) {
    setRouteData('getEmrConnection', {}, NOT_CONNECTED);
  } else if (hasCode(error, 'emr_expired')) {
    const status = 'expired' as const;
    setRouteData('getEmrConnection', {}, (was) => was && { ...was, status });
  }
}

for (const cache of [
  queryClient.getQueryCache(),
  queryClient.getMutationCache(),
]) {
  cache.subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'error') {
      followFailure(event.action.error);
    }
  });
}

export function useEmrConnection(): EmrConnection {
  const options = { persist: true };
  return useRouteQuery('getEmrConnection', {}, options).data ?? NOT_CONNECTED;
}

export async function finishConnecting(code: string): Promise<void> {
  const connection = await api.call('finishEmrSignIn', { body: { code } });
  setRouteData('getEmrConnection', {}, connection);
  for (const route of READ_FROM_EMR) invalidateRoute(route);
  const heldUp = useOutboxStore
    .getState()
    .operations.filter(({ refusal }) => refusal?.code === 'emr_expired');
  await Promise.all(heldUp.map(retryOperation));
}

/** False if the sign-in was closed, or goes on in place of this page. */
export async function connectEmr(practiceId: string): Promise<boolean> {
  const body = { practiceId, returnTo: emrBrowser.returnTo };
  const { url } = await api.call('startEmrSignIn', { body });
  const code = await emrBrowser.signIn(url);
  if (code) await finishConnecting(code);
  return Boolean(code);
}

export async function disconnectEmr(): Promise<void> {
  setRouteData('getEmrConnection', {}, await api.call('disconnectEmr', {}));
  for (const route of [...READ_FROM_EMR, 'findBrief'] as const) {
    queryClient.removeQueries({ queryKey: routeKey(route) });
  }
}
