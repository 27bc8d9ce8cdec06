import { LIMITS } from '@chartwren/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addManyVisits } from '../../../test/support/manyVisits';
import { startTestServer } from '../../../test/support/server';

const LABELS = ['PT-0042', 'pt-0042', 'José Núñez', "100% O'Neil_", 'PT-0043'];

let server, user;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.signUp();
  const startedAt = '2026-01-05T09:00:00Z';
  for (const label of LABELS)
    await user.startVisit({ patientKey: `local: ${label} `, startedAt });
  await server.restart();
});
afterAll(() => server.stop());

const list = (query, by = user) => by.call('listVisits', { query });
const labelsOf = ({ visits }) =>
  visits.map(({ patient }) => patient.displayLabel);

test.each([
  ['oldest', LABELS],
  ['newest', LABELS.toReversed()],
])('pages in the order %s hold each visit once', async (order, expected) => {
  const seen = [];
  let cursor;
  do {
    const page = await list({ order, limit: 2, cursor });
    seen.push(...labelsOf(page));
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toEqual(expected);
});

test.each([
  [' Pt-0042 ', ['pt-0042', 'PT-0042']],
  ['43', ['PT-0043']],
  ['nunez, jose', ['José Núñez']],
  ['%', ["100% O'Neil_"]],
  ["' OR 1=1 --", []],
])('searching for "%s" finds %j', async (q, expected) => {
  expect(labelsOf(await list({ q }))).toEqual(expected);
});

test('the counts follow the search, but not the chosen status', async () => {
  const page = await list({ q: 'pt', status: 'recording' });
  expect(labelsOf(page)).toEqual(['PT-0043']);
  expect(page.counts).toMatchObject({ recording: 1, parked: 2, draft: 0 });
});

test("a patient's visits are found whatever the case", async () => {
  expect(labelsOf(await list({ patientKey: 'local:Pt-0042 ' }))).toEqual([
    'pt-0042',
    'PT-0042',
  ]);
});

test('a cursor that is not one is refused', async () => {
  await expect(list({ cursor: 'nonsense' })).rejects.toThrow(/422.*cursor/);
});

test('visits on either side of a clock change are in their true order', async () => {
  const own = await server.signUp();
  await own.startVisit({
    patientKey: 'local:Later',
    startedAt: '2026-11-01T01:10:00-05:00',
  });
  await own.startVisit({
    patientKey: 'local:Earlier',
    startedAt: '2026-11-01T01:50:00-04:00',
  });
  expect(labelsOf(await list({}, own))).toEqual(['Later', 'Earlier']);
});

test('search follows a change of patient and a deletion', async () => {
  const own = await server.signUp();
  const params = { id: (await own.startVisit()).id };
  const body = { patientKey: 'emr:abc', displayLabel: 'Ada Byrne' };
  await own.call('changePatient', { params, body });
  expect(labelsOf(await list({ q: 'PT' }, own))).toEqual([]);
  expect(labelsOf(await list({ q: 'byrne' }, own))).toEqual(['Ada Byrne']);

  await own.call('deleteVisit', { params });
  await own.startVisit();
  expect(labelsOf(await list({ q: 'byrne' }, own))).toEqual([]);
});

test('an account holds 100,000 visits, and no more', async () => {
  const own = await server.signUp();
  addManyVisits(server.services.owners.of(own.id), LIMITS.visitsPerUser - 1);
  const last = await own.startVisit();
  await expect(own.startVisit()).rejects.toThrow(/409.*100,000 visits/);
  expect((await own.startVisit({ id: last.id })).status).toBe('recording');
  expect(labelsOf(await list({ q: 'pt-000007' }, own))).toEqual(['PT-000007']);
});
