import type { RouteInput, RouteName, RouteReply } from '@chartwren/core';
import {
  useMutation,
  useQuery,
  type QueryKey,
  type Updater,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../services/api';
import { PERSISTED, queryClient } from './queryClient';

type QueryOptions<N extends RouteName, Data> = Omit<
  UseQueryOptions<RouteReply<N>, Error, Data>,
  'queryKey' | 'queryFn'
> & { persist?: boolean };

/** With no input, the key matches every query of the route. */
export function routeKey<N extends RouteName>(
  name: N,
  input?: RouteInput<N>,
): QueryKey {
  return input ? [name, input] : [name];
}

export function useRouteQuery<N extends RouteName, Data = RouteReply<N>>(
  name: N,
  input: RouteInput<N>,
  { persist, ...options }: QueryOptions<N, Data> = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey: routeKey(name, input),
    queryFn: ({ signal }) => api.call(name, input, { signal }),
    ...(persist ? PERSISTED : undefined),
    ...options,
  });
}

/** A write that needs the server now. Others go through `defineOperation`. */
export function useRouteMutation<N extends RouteName>(
  name: N,
  options?: UseMutationOptions<RouteReply<N>, Error, RouteInput<N>>,
): UseMutationResult<RouteReply<N>, Error, RouteInput<N>> {
  return useMutation({
    mutationFn: (input) => api.call(name, input),
    ...options,
  });
}

/** Also drops a read that is under way, since it would bring older data. */
export function setRouteData<N extends RouteName>(
  name: N,
  input: RouteInput<N>,
  updater: Updater<RouteReply<N> | undefined, RouteReply<N> | undefined>,
): void {
  const queryKey = routeKey(name, input);
  if (queryClient.setQueryData<unknown>(queryKey, updater) !== undefined) {
    void queryClient.cancelQueries({ queryKey, exact: true });
  }
}

export function invalidateRoute<N extends RouteName>(
  name: N,
  input?: RouteInput<N>,
): void {
  void queryClient.invalidateQueries({ queryKey: routeKey(name, input) });
}
