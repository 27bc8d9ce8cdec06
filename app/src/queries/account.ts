import type { User } from '@chartwren/core';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../services/api';
import { storeUser, useSignInStore } from '../store/signInStore';
import { pagingOf } from './paging';
import { invalidateRoute, routeKey, useRouteQuery } from './routeQuery';

const ACCOUNT_FRESH_MS = 60_000;

/** The user is stored with the credentials, so it is there offline too. */
export function useAccount(): User | null {
  useQuery({
    queryKey: routeKey('getAccount', {}),
    async queryFn({ signal }) {
      const user = await api.call('getAccount', {}, { signal });
      await storeUser(user);
      return user;
    },
    enabled: useSignInStore(({ status }) => status === 'signedIn'),
    staleTime: ACCOUNT_FRESH_MS,
  });
  return useSignInStore(({ user }) => user);
}

export function useUpdateAccount() {
  return useMutation({
    mutationFn: (body: { displayName: string }) =>
      api.call('updateAccount', { body }),
    onSuccess: storeUser,
  });
}

export function useDevices() {
  return useRouteQuery('listDevices', {});
}

export function useRevokeDevice() {
  return useMutation({
    mutationFn: (id: string) => api.call('revokeDevice', { params: { id } }),
    onSuccess: () => invalidateRoute('listDevices'),
  });
}

export function useAccessLog() {
  const query = useInfiniteQuery({
    queryKey: routeKey('listAccessLog'),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call('listAccessLog', { query: { cursor } }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  const entries = useMemo(
    () => query.data?.pages.flatMap((page) => page.entries) ?? [],
    [query.data],
  );
  return { entries, ...pagingOf(query, entries) };
}
