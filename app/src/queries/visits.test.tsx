import { localPatient } from '@chartwren/core';
import { record, restart, runHeadless } from '../../test/device/phone';
import { renderQuery, settle } from '../../test/device/renderQuery';
import {
  addDraft,
  server,
  setLink,
  signInForTest,
} from '../../test/device/signInForTest';
import { deleteVisit, finishVisit } from '../recording/visitRecording';
import { parkRecording, useRecorderStore } from '../store/recorderStore';
import { findParkedVisit, useVisit, useVisits } from './visits';

const labels = ({ result }) =>
  result.current.visits.map(({ patient }) => patient.displayLabel);

function addDrafts(count) {
  return Array.from({ length: count }, (_, n) =>
    addDraft({
      patientKey: `local:PT-${n}`,
      startedAt: new Date(Date.UTC(2026, 2, 2, 9, n)).toISOString(),
    }),
  );
}

runHeadless();
beforeEach(() => signInForTest());

test('a finished visit waits for a connection, then for its draft', async () => {
  setLink(false);
  const id = await record('PT-0042', 11);
  await finishVisit(id);
  const { result } = await renderQuery(() => useVisit(id));
  expect(result.current.visit).toMatchObject({
    status: 'processing',
    waiting: true,
    uploading: true,
  });

  await settle(() => setLink(true));
  expect(result.current.visit).toMatchObject({
    status: 'draft',
    waiting: false,
  });
  expect(server.callsTo('getVisit').at(-1).query.wait).toBeGreaterThan(0);
});

test('lists show offline work, and count it once after it is sent', async () => {
  const [first] = addDrafts(2);
  const list = await renderQuery(() => useVisits());
  await settle(async () => {
    setLink(false);
    await record('PT-0042', 1);
    await parkRecording();
    await deleteVisit(first.id);
  });

  for (const online of [false, true]) {
    await settle(() => setLink(online));
    expect(labels(list)).toEqual(['PT-0042', 'PT-1']);
    expect(list.result.current.counts).toMatchObject({
      recording: 0,
      parked: 1,
      draft: 1,
    });
  }
});

test('offline after a restart, search looks through the cached visits', async () => {
  addDrafts(12);
  (await renderQuery(() => useVisits())).unmount();
  setLink(false);
  await restart();
  const found = await renderQuery(() =>
    useVisits({ q: ' pt-1 ', order: 'oldest' }),
  );
  expect(labels(found)).toEqual(['PT-1', 'PT-10', 'PT-11']);
});

test('a long list loads page by page, and keeps its length after a delete', async () => {
  const [first] = addDrafts(70);
  const list = await renderQuery(() => useVisits({ status: 'draft' }));
  expect(labels(list)).toHaveLength(50);
  await settle(list.result.current.loadMore);
  await settle(() => deleteVisit(first.id));
  expect(labels(list)).toHaveLength(69);
  expect(list.result.current.hasMore).toBe(false);
});

test("another device's recording is read-only here, and never prompts", async () => {
  const elsewhere = { deviceId: 'tablet' };
  const { id } = server.records.addVisit({ ...elsewhere, status: 'recording' });
  server.records.addVisit({ ...elsewhere, status: 'parked' });
  await restart();
  const { result } = await renderQuery(() => useVisit(id));
  expect(result.current.visit.elsewhere).toBe(true);
  expect(useRecorderStore.getState().recovered).toBeNull();
  expect(await findParkedVisit(localPatient('PT-0042'))).toBeUndefined();
});

test.each([true, false])(
  'a parked visit is found whatever the case (online: %s)',
  async (online) => {
    setLink(online);
    const id = await record('PT-0042', 1);
    await settle(parkRecording);
    expect((await findParkedVisit(localPatient(' pt-0042'))).id).toBe(id);
    expect(await findParkedVisit(localPatient('PT-004'))).toBeUndefined();
  },
);
