import { withTick, type Brief } from '@chartwren/core';
import dayjs from 'dayjs';
import { useEffect } from 'react';
import { defineOperation } from '../outbox/defineOperation';
import { usePending } from '../store/outboxStore';
import { deviceTimeZone } from './emrSchedule';
import { queryClient } from './queryClient';
import {
  routeKey,
  setRouteData,
  useRouteMutation,
  useRouteQuery,
} from './routeQuery';

const queueTick = defineOperation('tickChecklistItem', {
  lane: ({ params }) => params.id,
  onSent: (brief) =>
    queryClient.setQueriesData<{ brief: Brief | null }>(
      { queryKey: routeKey('findBrief') },
      (cached) => (cached?.brief?.id === brief.id ? { brief } : undefined),
    ),
});

export function tickItem(brief: Brief, itemId: string, done: boolean) {
  return queueTick({ params: { id: brief.id, itemId }, body: { done } });
}

/** A brief from notes costs nothing to build, and a note may have been added. */
function isOutOfDate(brief: Brief | null): boolean {
  return brief?.origin !== 'chart' || !dayjs().isSame(brief.createdAt, 'day');
}

/** Opening a brief builds it, unless today's is there already. */
export function useBrief(patientKey: string, appointmentId?: string) {
  const subject = { patientKey, appointmentId, timeZone: deviceTimeZone() };
  const input = { query: subject };
  const stored = useRouteQuery('findBrief', input, {
    persist: appointmentId !== undefined,
  });
  const { mutate, ...building } = useRouteMutation('buildBrief', {
    onSuccess: (brief) => setRouteData('findBrief', input, { brief }),
  });
  const build = () => mutate({ body: subject });

  const isWanted =
    building.isIdle &&
    stored.isSuccess &&
    stored.isFetchedAfterMount &&
    isOutOfDate(stored.data.brief);
  useEffect(() => {
    const timeZone = deviceTimeZone();
    if (isWanted) mutate({ body: { patientKey, appointmentId, timeZone } });
  }, [isWanted, mutate, patientKey, appointmentId]);

  const ticks = usePending('tickChecklistItem');
  const saved = stored.data?.brief;
  const brief =
    saved &&
    ticks
      .filter(({ lane }) => lane === saved.id)
      .reduce(
        (all, { input }) => withTick(all, input.params.itemId, input.body.done),
        saved,
      );
  return {
    brief,
    build,
    busy: isWanted || building.isPending || (!brief && stored.isFetching),
    error: building.error ?? (brief ? null : stored.error),
  };
}
