import type { Patient, Visit, VisitDetail } from '@chartwren/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Operation } from '../outbox/operation';
import { api } from '../services/api';
import { hasCode } from '../services/apiError';
import { isOnline, useOnline } from '../store/connectionStore';
import { useOutboxStore } from '../store/outboxStore';
import { useSignInStore } from '../store/signInState';
import { withoutNote } from './newVisit';
import { pagingOf } from './paging';
import { PERSISTED, queryClient } from './queryClient';
import { routeKey } from './routeQuery';
import { knownVisits, showInLists, visitKey } from './visitCache';
import {
  joinPages,
  NO_VISITS,
  withChanges,
  type VisitFilter,
  type VisitPage,
} from './visitList';
import { replayed } from './visitOperation';

export { useLiveTranscript } from './liveTranscript';

/** The server holds the call, and answers the moment that the draft exists. */
const WAIT_FOR_DRAFT_SECONDS = 20;
const NEXT_WAIT_MS = 20;
const POLL_MS = 3_000;

/** How soon a list shows what was done on another device. */
const IDLE_POLL_MS = 20_000;

/** A slow server must not keep a clinician from starting to record. */
const LOOK_UP_MS = 1_500;

/** Where a visit stands between this device and the server. */
export interface VisitFlags {
  unsent: boolean;
  /** It has unsent work and there is no connection. */
  waiting: boolean;
  /** Finish has not reached the server yet. */
  uploading: boolean;
  /** Why the server could not take its work yet, such as a full disk. */
  delay: string | null;
  refused: boolean;
  /** Another device made the recording, so it cannot be continued here. */
  elsewhere: boolean;
}

export type VisitRow = Visit & VisitFlags;
export type VisitView = VisitDetail & VisitFlags;

const inLane = (operations: Operation[], id: string) =>
  operations.filter(({ lane }) => lane === id);

const isBeingWritten = (visit?: VisitDetail) =>
  visit?.status === 'processing' || Boolean(visit?.regenerating);

function useFlags(): (visit: Visit, lane: Operation[]) => VisitFlags {
  const online = useOnline();
  const delays = useOutboxStore((state) => state.delays);
  const deviceId = useSignInStore((state) => state.deviceId);
  return useCallback(
    (visit, lane) => {
      const pending = lane.filter(({ refusal }) => !refusal);
      return {
        unsent: pending.length > 0,
        waiting: pending.length > 0 && !online,
        uploading: pending.some(({ route }) => route === 'processVisit'),
        delay: delays[visit.id] ?? null,
        refused: pending.length < lane.length,
        elsewhere: visit.deviceId !== deviceId,
      };
    },
    [online, delays, deviceId],
  );
}

/** The visit as screens show it now, for code outside React. */
export function shownVisit(id: string): VisitDetail | undefined {
  const lane = inLane(useOutboxStore.getState().operations, id);
  return replayed(queryClient.getQueryData(visitKey(id)), lane);
}

async function loadVisit(id: string, signal: AbortSignal) {
  const cached = queryClient.getQueryData<VisitDetail>(visitKey(id));
  const query = { wait: isBeingWritten(cached) ? WAIT_FOR_DRAFT_SECONDS : 0 };
  const visit = await api.call(
    'getVisit',
    { params: { id }, query },
    { signal },
  );
  if (!signal.aborted) showInLists(visit);
  return visit;
}

export function useVisit(id: string) {
  const lane = useOutboxStore(
    useShallow(({ operations }) => inLane(operations, id)),
  );
  const flagsOf = useFlags();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: visitKey(id),
    queryFn: ({ signal }) => loadVisit(id, signal),
    enabled: !lane.some(
      ({ route }) => route === 'createVisit' || route === 'deleteVisit',
    ),
    refetchInterval: ({ state }) =>
      isBeingWritten(state.data) && (state.error ? POLL_MS : NEXT_WAIT_MS),
    refetchIntervalInBackground: true,
  });
  // Deleted on another device. With work still queued here, it stays in view.
  const gone = hasCode(error, 'not_found', 'deleted') && lane.length === 0;

  const visit = useMemo((): VisitView | undefined => {
    const shown = gone ? undefined : replayed(data ?? rowAsVisit(id), lane);
    return shown && { ...shown, ...flagsOf(shown, lane) };
  }, [id, data, gone, lane, flagsOf]);

  return { visit, isPending: isPending && !visit, error, refetch };
}

/** Before there is a note, a list's row tells all there is to know. */
function rowAsVisit(id: string): VisitDetail | undefined {
  const row = knownVisits().get(id);
  const noted = row && ['draft', 'final', 'synced'].includes(row.status);
  return row && !noted ? withoutNote(row) : undefined;
}

/** With no list from the server, the visits that this device has seen. */
function shownList(
  loaded: VisitPage | undefined,
  filter: VisitFilter,
  operations: Operation[],
): VisitPage {
  if (loaded && operations.length === 0) return loaded;
  const known = knownVisits();
  const seen = () => [...known].map(([id, after]) => ({ id, after }));
  const ids = new Set(operations.map(({ lane }) => lane));
  const changes = [...ids].map((id) => {
    const before = known.get(id);
    const detail = queryClient.getQueryData<VisitDetail>(visitKey(id));
    const base = before && withoutNote({ ...detail, ...before });
    return { id, before, after: replayed(base, inLane(operations, id)) };
  });
  const list = loaded ?? withChanges(NO_VISITS, filter, seen());
  return withChanges(list, filter, changes);
}

/** Each poll loads every page again, so a long list is polled less often. */
function listPollMs(pages: VisitPage[] = [NO_VISITS]): number {
  return pages.length * (pages[0]?.counts.processing ? POLL_MS : IDLE_POLL_MS);
}

const NO_OPERATIONS: Operation[] = [];

/** An autosave that is about to be answered must not redraw every list. */
function useListedOperations(online: boolean): Operation[] {
  return useOutboxStore(({ operations, delays }) => {
    const passing = operations.every(
      ({ route, refusal, lane }) =>
        route === 'changeNote' && !refusal && !delays[lane],
    );
    return online && passing ? NO_OPERATIONS : operations;
  });
}

export function useVisits(
  { status, q, patientKey, order }: VisitFilter = {},
  { enabled = true } = {},
) {
  const filter = useMemo(
    () => ({ status, q: q?.trim() || undefined, patientKey, order }),
    [status, q, patientKey, order],
  );
  const online = useOnline();
  const operations = useListedOperations(online);
  const flagsOf = useFlags();
  const query = useInfiniteQuery({
    queryKey: routeKey('listVisits', { query: filter }),
    queryFn: ({ pageParam, signal }) => {
      const page = { ...filter, cursor: pageParam ?? undefined };
      return api.call('listVisits', { query: page }, { signal });
    },
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled,
    refetchInterval: ({ state }) => online && listPollMs(state.data?.pages),
    ...(filter.q || patientKey ? undefined : PERSISTED),
  });
  const pages = query.data?.pages;

  const list = useMemo(() => {
    const loaded = pages && joinPages(pages);
    const { visits, counts } =
      loaded || enabled ? shownList(loaded, filter, operations) : NO_VISITS;
    const rows = visits.map((visit): VisitRow => ({
      ...visit,
      ...flagsOf(visit, inLane(operations, visit.id)),
    }));
    return { visits: rows, counts };
  }, [pages, enabled, filter, operations, flagsOf]);

  return { ...list, ...pagingOf(query, list.visits) };
}

/** The patient's parked visit that this device can resume, if there is one. */
export async function findParkedVisit(
  patient: Patient,
): Promise<Visit | undefined> {
  const query: VisitFilter = { status: 'parked', patientKey: patient.key };
  const lookUp = new AbortController();
  const timer = setTimeout(() => lookUp.abort(), isOnline() ? LOOK_UP_MS : 0);
  const loaded = await api
    .call('listVisits', { query }, { signal: lookUp.signal })
    .catch(() => undefined);
  clearTimeout(timer);

  const { operations } = useOutboxStore.getState();
  const { deviceId } = useSignInStore.getState();
  return shownList(loaded, query, operations).visits.find(
    (visit) => visit.deviceId === deviceId,
  );
}
