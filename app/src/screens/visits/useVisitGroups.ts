import { visitStatusSchema, type VisitStatus } from '@chartwren/core';
import { useVisits, type VisitRow } from '../../queries/visits';

/** Of each status, while all of them are listed. */
const PREVIEW = 25;

export type GroupItem =
  | {
      kind: 'heading' | 'showAll';
      key: string;
      status: VisitStatus;
      count: number;
    }
  | { kind: 'visit'; key: string; visit: VisitRow };

type VisitList = ReturnType<typeof useVisits>;

/** A status is asked for by itself only if the newest page has too few of it. */
function usePreview(status: VisitStatus, q: string, newest: VisitList) {
  const count = newest.counts[status];
  const atHand = newest.visits.filter((visit) => visit.status === status);
  const enabled = atHand.length < Math.min(count, PREVIEW);
  const own = useVisits({ status, q }, { enabled }).visits;
  const visits = enabled && own.length > atHand.length ? own : atHand;
  return { status, count, visits: visits.slice(0, PREVIEW) };
}

function itemsOf(group: ReturnType<typeof usePreview>): GroupItem[] {
  const { status, count, visits } = group;
  if (visits.length === 0) return [];
  return [
    { kind: 'heading', key: status, status, count },
    ...visits.map(
      (visit) =>
        ({ kind: 'visit', key: `${status}:${visit.id}`, visit }) as const,
    ),
  ];
}

function previewItems(group: ReturnType<typeof usePreview>): GroupItem[] {
  const { status, count, visits } = group;
  const items = itemsOf(group);
  if (visits.length === 0 || visits.length >= count) return items;
  return [...items, { kind: 'showAll', key: `all:${status}`, status, count }];
}

export const FILTERS = visitStatusSchema.exclude(['recording']).options;

/** The rows of Visits: every status in order, or all pages of `only`. */
export function useVisitGroups(q: string, only: VisitStatus | undefined) {
  const newest = useVisits({ q }, { enabled: !only });
  const single = useVisits({ q, status: only }, { enabled: !!only });
  const previews = [
    usePreview('recording', q, newest),
    usePreview('parked', q, newest),
    usePreview('processing', q, newest),
    usePreview('draft', q, newest),
    usePreview('final', q, newest),
    usePreview('synced', q, newest),
    usePreview('failed', q, newest),
  ];

  const { visits, counts, isPending, error, refetch } = only ? single : newest;
  const items = only
    ? itemsOf({ status: only, count: counts[only], visits })
    : previews.flatMap(previewItems);
  return {
    data: isPending ? undefined : items,
    error,
    refetch,
    loadMore: only && single.loadMore,
  };
}
