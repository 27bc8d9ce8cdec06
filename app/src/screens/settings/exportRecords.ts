import dayjs from 'dayjs';
import { api } from '../../services/api';
import { saveFile } from '../../services/saveFile';

async function allPages<Page extends { nextCursor: string | null }>(
  load: (query: { cursor?: string }) => Promise<Page>,
): Promise<Page[]> {
  const pages = [await load({})];
  for (let cursor; (cursor = pages.at(-1)?.nextCursor);) {
    pages.push(await load({ cursor }));
  }
  return pages;
}

/** Hands the clinician all of their records as one JSON file. */
export async function exportRecords(): Promise<void> {
  const visitPages = await allPages((query) =>
    api.call('exportVisits', { query }),
  );
  const records = {
    account: await api.call('getAccount', {}),
    visits: visitPages.flatMap(({ visits }) => visits),
  };
  await saveFile({
    name: `chartwren-${dayjs().format('YYYY-MM-DD')}.json`,
    type: 'application/json',
    text: JSON.stringify(records),
  });
}
