import type { RouteReply } from '@chartwren/core';
import dayjs from 'dayjs';
import { api } from '../../services/api';
import { saveFile } from '../../services/saveFile';

type Paged =
  'exportVisits' | 'exportDictations' | 'exportBriefs' | 'listAccessLog';

async function everyPage<N extends Paged>(
  route: N,
  itemsOf: (page: RouteReply<N>) => unknown[],
): Promise<unknown[]> {
  const items = [];
  let cursor: string | undefined;
  do {
    // Each of these routes takes back the cursor that it gave.
    const page = await api.call(route as 'exportVisits', { query: { cursor } });
    items.push(...itemsOf(page as RouteReply<N>));
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}

/** Hands the clinician all of their records as one JSON file. */
export async function exportRecords(): Promise<void> {
  const records = {
    account: await api.call('getAccount', {}),
    emrConnection: await api.call('getEmrConnection', {}),
    ...(await api.call('listDevices', {})),
    ...(await api.call('listTemplates', {})),
    ...(await api.call('listPhrases', {})),
    visits: await everyPage('exportVisits', (page) => page.visits),
    dictations: await everyPage('exportDictations', (page) => page.dictations),
    briefs: await everyPage('exportBriefs', (page) => page.briefs),
    accessLog: await everyPage('listAccessLog', (page) => page.entries),
  };
  await saveFile({
    name: `chartwren-${dayjs().format('YYYY-MM-DD')}.json`,
    type: 'application/json',
    text: JSON.stringify(records),
  });
}
