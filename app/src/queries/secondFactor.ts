import type { RouteInput } from '@chartwren/core';
import { api } from '../services/api';
import { setRouteData, useRouteQuery } from './routeQuery';

export type BothFactors = RouteInput<'removeSecondFactor'>['body'];

export function useSecondFactor() {
  return useRouteQuery('getSecondFactor', {});
}

// These are plain calls: a mutation would keep its secrets in the query cache.

export function beginSecondFactor(password: string) {
  return api.call('beginSecondFactor', { body: { password } });
}

export async function fetchRecoveryCodes(
  route: 'confirmSecondFactor' | 'renewRecoveryCodes',
  body: BothFactors,
): Promise<string[]> {
  const { recoveryCodes } = await api.call(route, { body });
  const recoveryCodesLeft = recoveryCodes.length;
  setRouteData('getSecondFactor', {}, { enabled: true, recoveryCodesLeft });
  return recoveryCodes;
}

export async function removeSecondFactor(body: BothFactors): Promise<void> {
  await api.call('removeSecondFactor', { body });
  setRouteData('getSecondFactor', {}, { enabled: false, recoveryCodesLeft: 0 });
}
