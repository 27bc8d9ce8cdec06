import {
  comparablePatientKey,
  type RouteReply,
  type Visit,
  type VisitStatus,
} from '@chartwren/core';

export interface VisitFilter {
  status?: VisitStatus;
  q?: string;
  patientKey?: string;
  order?: 'newest' | 'oldest';
}

export type VisitPage = RouteReply<'listVisits'>;

/** One visit's change. `before` is absent if it is new, `after` if deleted. */
export interface VisitChange {
  id: string;
  before?: Visit;
  after?: Visit;
}

export const NO_VISITS: VisitPage = {
  visits: [],
  counts: {
    recording: 0,
    parked: 0,
    processing: 0,
    draft: 0,
    final: 0,
    synced: 0,
    failed: 0,
  },
  nextCursor: null,
};

const folded = (text: string) => text.trim().normalize().toLowerCase();

/** Counts cover the search and the patient, whatever status is listed. */
function isCounted(visit: Visit, { q = '', patientKey }: VisitFilter): boolean {
  return (
    folded(visit.patient.displayLabel).includes(folded(q)) &&
    (!patientKey ||
      comparablePatientKey(patientKey) ===
        comparablePatientKey(visit.patientKey))
  );
}

export function joinPages(pages: VisitPage[]): VisitPage {
  const rows = pages.flatMap(({ visits }) => visits);
  const visits = [...new Map(rows.map((row) => [row.id, row])).values()];
  return { ...NO_VISITS, ...pages.at(-1), visits };
}

/** The list as the server will give it once it knows of these changes. */
export function withChanges(
  page: VisitPage,
  filter: VisitFilter,
  changes: VisitChange[],
): VisitPage {
  if (changes.length === 0) return page;
  const rows = new Map(page.visits.map((visit) => [visit.id, visit]));
  const counts = { ...page.counts };

  for (const { id, before, after } of changes) {
    const was = rows.get(id) ?? before;
    if (was && isCounted(was, filter)) {
      counts[was.status] = Math.max(0, counts[was.status] - 1);
    }
    rows.delete(id);
    if (!after || !isCounted(after, filter)) continue;
    counts[after.status] += 1;
    if (!filter.status || filter.status === after.status) rows.set(id, after);
  }

  const direction = filter.order === 'oldest' ? 1 : -1;
  const visits = [...rows.values()].sort(
    (a, b) => direction * (Date.parse(a.startedAt) - Date.parse(b.startedAt)),
  );
  return { ...page, visits, counts };
}
