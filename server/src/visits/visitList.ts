import {
  visitStatusSchema,
  type RouteReply,
  type RouteRequest,
  type VisitStatus,
} from '@chartwren/core';
import { z } from 'zod';
import { readCursor, toPage } from '../http/pages';
import type { Owner } from '../storage/owner';
import type { PatientSearch } from './patientSearch';
import {
  patientMatch,
  toVisit,
  VISIT_COLUMNS,
  type VisitRow,
} from './visitRows';

const placeSchema = z.object({ ms: z.number(), number: z.number() });

const ORDERS = {
  newest: { direction: 'DESC', beyond: '<' },
  oldest: { direction: 'ASC', beyond: '>' },
};

/** Joins fixed pieces of SQL. Whatever the user gave goes in as a parameter. */
const allOf = (...conditions: (string | undefined)[]): string =>
  conditions.filter(Boolean).join(' AND ');

export async function listVisits(
  owner: Owner,
  search: PatientSearch,
  query: RouteRequest<'listVisits'>['query'],
): Promise<RouteReply<'listVisits'>> {
  const { status, patientKey, limit } = query;
  const words = query.q?.trim();
  const place = readCursor(placeSchema, query.cursor);
  const { direction, beyond } = ORDERS[query.order];
  const values = {
    ...place,
    status,
    rows: limit + 1,
    flags: words && (await search.matches(owner, words)),
    match: patientKey && patientMatch(owner, patientKey),
  };
  const wanted = allOf(
    'user_id = @user',
    words && "substr(@flags, number + 1, 1) = x'01'",
    patientKey && 'patient_match = @match',
  );

  // Left alone, SQLite would count one patient's visits by reading them all.
  const table = patientKey ? 'visits INDEXED BY visits_by_patient' : 'visits';

  const rows = owner.all<VisitRow>(
    `SELECT ${VISIT_COLUMNS} FROM ${table}
     WHERE ${allOf(
       wanted,
       status && 'status = @status',
       place && `(started_ms, number) ${beyond} (@ms, @number)`,
     )}
     ORDER BY started_ms ${direction}, number ${direction} LIMIT @rows`,
    values,
  );
  const counts = Object.fromEntries(
    visitStatusSchema.options.map((each) => [each, 0]),
  ) as Record<VisitStatus, number>;
  for (const group of owner.all<{ status: VisitStatus; count: number }>(
    `SELECT status, count(*) AS count FROM ${table} WHERE ${wanted} GROUP BY status`,
    values,
  )) {
    counts[group.status] = group.count;
  }

  const { items, nextCursor } = toPage(rows, limit, (row) => ({
    ms: Date.parse(row.startedAt),
    number: row.number,
  }));
  const visits = items.map((row) => toVisit(owner, row));
  return { visits, counts, nextCursor };
}
