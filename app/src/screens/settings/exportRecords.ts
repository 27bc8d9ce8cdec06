import type { VisitDetail } from '@chartwren/core';
import dayjs from 'dayjs';
import { api } from '../../services/api';
import { saveFile } from '../../services/saveFile';

async function withDocuments(visit: VisitDetail) {
  if (!visit.note) return visit;
  const params = { id: visit.id };
  const { documents } = await api.call('listDocuments', { params });
  return { ...visit, documents };
}

async function visitsFrom(cursor?: string): Promise<unknown[]> {
  const page = await api.call('exportVisits', { query: { cursor } });
  const visits = await Promise.all(page.visits.map(withDocuments));
  if (page.nextCursor === null) return visits;
  return [...visits, ...(await visitsFrom(page.nextCursor))];
}

async function dictationsFrom(cursor?: number): Promise<unknown[]> {
  const page = await api.call('listDictations', { query: { cursor } });
  if (page.nextCursor === null) return page.dictations;
  return [...page.dictations, ...(await dictationsFrom(page.nextCursor))];
}

/** Hands the clinician all of their records as one JSON file. */
export async function exportRecords(): Promise<void> {
  const records = {
    account: await api.call('getAccount', {}),
    ...(await api.call('listTemplates', {})),
    ...(await api.call('listPhrases', {})),
    dictations: await dictationsFrom(),
    visits: await visitsFrom(),
  };
  await saveFile({
    name: `chartwren-${dayjs().format('YYYY-MM-DD')}.json`,
    type: 'application/json',
    text: JSON.stringify(records),
  });
}
