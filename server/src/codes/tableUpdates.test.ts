import { openTerminology } from '@chartwren/scribe/codes/terminology';
import { strToU8, zipSync } from 'fflate';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  folderOf,
  INDEX_FILE,
  ORDER_FILE,
  RXNCONSO,
  RXNREL,
} from '../../../test/support/codeFiles';
import { chartwren } from '../../../test/support/command';
import { listen, temporaryFolder } from '../../../test/support/loopback';
import { TableUpdates } from './tableUpdates';

const TODAY = '2026-10-01';
const ARCHIVES = {
  '/2027-order.zip': { 'icd10cm_order_2027.txt': strToU8(ORDER_FILE) },
  '/2027-index.zip': { 'icd10cm_index_2027.xml': strToU8(INDEX_FILE) },
  '/rxnorm.zip': {
    'rrf/RXNCONSO.RRF': strToU8(RXNCONSO),
    'rrf/RXNREL.RRF': strToU8(RXNREL),
  },
};

async function updatesFrom(answer, codesDownload = true) {
  const asked = [];
  const host = await listen((request, response) => {
    asked.push(request.url);
    answer(request, response);
  });
  const settings = {
    codesDownload,
    codesOrderUrl: `${host}/YEAR-order.zip`,
    codesIndexUrl: `${host}/YEAR-index.zip`,
    codesRxnormUrl: `${host}/rxnorm.zip`,
  };
  const log = { debug: vi.fn(), info: vi.fn(), warn: vi.fn() };
  const terminology = openTerminology(await temporaryFolder());
  const updates = new TableUpdates(terminology, settings, log, {
    leastEntries: {},
  });
  onTestFinished(() => updates.stop());
  const sources = () => terminology.tables(TODAY).map(({ source }) => source);
  return { updates, asked, log, sources };
}

const publisher = ({ url }, response) => response.end(zipSync(ARCHIVES[url]));

test("the year's files are fetched and imported, once", async () => {
  const { updates, asked, sources } = await updatesFrom(publisher);
  await updates.update(TODAY);
  await updates.update(TODAY);
  expect(asked).toEqual(Object.keys(ARCHIVES));
  expect(sources()).toEqual(['imported', 'starter', 'imported']);
});

test('with no network the starter tables serve, and nothing is warned of', async () => {
  const { updates, log, sources } = await updatesFrom((request) =>
    request.destroy(),
  );
  await updates.update(TODAY);
  expect(sources()).toEqual(['starter', 'starter', 'starter']);
  expect(log.warn).not.toHaveBeenCalled();
});

test('when downloads are off, nothing is fetched', async () => {
  const { updates } = await updatesFrom(publisher, false);
  const update = vi.spyOn(updates, 'update');
  updates.start();
  expect(update).not.toHaveBeenCalled();
});

test('the command imports what is whole, names what is not, and fails', async () => {
  const folder = await folderOf({
    'cpt.txt': '99213\tA label',
    'a/icd10cm_order_2027.txt': 'oops',
  });
  const env = { CHARTWREN_CODES_DIR: await temporaryFolder() };
  expect(await chartwren(['codes', 'import', folder], env)).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('Imported cpt.txt'),
    stderr: expect.stringContaining('Refused: a/icd10cm_order_2027.txt'),
  });
});
