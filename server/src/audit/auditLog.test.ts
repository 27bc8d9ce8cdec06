import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/server';

let server, user, params;
beforeEach(async () => {
  server = await startTestServer();
  user = await server.signUp();
  params = { id: (await user.finalise(await user.draft())).id };
});
afterEach(() => server.stop());

const accessLog = async () =>
  (await user.call('listAccessLog')).entries.toReversed();

test('it holds what was done, and outlives the visit without naming its patient', async () => {
  for (const name of ['getVisit', 'getVisit', 'recordExport', 'reopenVisit'])
    await user.call(name, { params });
  expect((await accessLog()).at(-1)).toMatchObject({
    patientLabel: 'PT-0042',
    deviceName: 'Test device',
  });

  await user.call('deleteVisit', { params });
  const entries = await accessLog();
  expect(entries.map(({ action }) => action)).toEqual([
    'sign-in',
    'consent',
    'view',
    'finalise',
    'export',
    'edit',
    'delete',
  ]);
  expect(entries.filter(({ patientLabel }) => patientLabel)).toEqual([]);
  expect(server.services.auditLog.verify()).toEqual({
    intact: true,
    entries: 7,
  });
});

test.each([
  ["UPDATE audit_log SET action = 'edit' WHERE id = 3", 3],
  ['DELETE FROM audit_log WHERE id = 2', 2],
  ['DELETE FROM audit_log WHERE id = 4', 4],
  ['DELETE FROM audit_log', 1],
])(
  '"%s" is refused, and found out if forced',
  async (tampering, firstBadId) => {
    const { db, auditLog } = server.services;
    expect(() => db.run(tampering)).toThrow(/append-only/);

    db.sqlite.exec(
      'DROP TRIGGER audit_log_no_update; DROP TRIGGER audit_log_no_delete',
    );
    db.run(tampering);
    expect(auditLog.verify()).toEqual({ intact: false, firstBadId });
    await user.call('recordExport', { params });
    expect(auditLog.verify()).toEqual({ intact: false, firstBadId });
  },
);
