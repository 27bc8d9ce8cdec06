import { takeBackup } from '@chartwren/server/backup/takeBackup';
import { exportKey } from '@chartwren/server/keys/exportKey';
import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { everythingIn, inClear } from '../support/inClear';
import { scriptedAudio, SECOND, startTestServer } from '../support/server';

const NAME = 'Zebulon Quartermaine';
const PLANTED = ['Quartermaine', 'spironolactone'];

test('a planted name and drug are nowhere in clear, at any stage of a visit', async () => {
  const token = randomUUID();
  const server = await startTestServer({
    env: { CHARTWREN_METRICS_TOKEN: token },
  });
  onTestFinished(() => server.stop());
  mkdirSync(join(server.folder, 'temporary'));
  vi.stubEnv('TMPDIR', join(server.folder, 'temporary'));
  onTestFinished(() => vi.unstubAllEnvs());
  const { storage, settings } = server.services;
  exportKey(storage, settings, join(server.folder, 'exported.key'));
  async function leaks() {
    await takeBackup(storage, settings, join(server.folder, randomUUID()));
    const metrics = await fetch(`${server.url}/metrics`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    expect(metrics.status).toBe(200);
    return [
      everythingIn(server.folder),
      server.logs.join(),
      JSON.stringify(server.inbox.mails),
      await metrics.text(),
    ].flatMap((place) => inClear(PLANTED, place));
  }

  const user = await server.signUp();
  const patientKey = `local:${NAME}`;
  const audio = scriptedAudio(`
    doctor: Good morning.
    patient: I am ${NAME}.
    patient: I take spironolactone 25 mg daily. => medication: Takes spironolactone 25 mg daily.`);
  const { id } = await user.startVisit({ patientKey, appointmentId: NAME });
  await user.call(
    'updateAccount',
    { body: { lastPatientKey: patientKey } },
    { 'Idempotency-Key': NAME },
  );
  // It waits on disk, since the segment before it is yet to come.
  await user.upload(id, audio, { segment: 1 });
  expect(inClear(PLANTED, audio)).toEqual(PLANTED);
  expect(await leaks()).toEqual([]);

  await user.upload(id, Buffer.alloc(SECOND));
  await user.finish(id);
  const params = { id };
  const edit = {
    type: 'editSection',
    sectionKey: 'objective',
    baseRevision: 0,
    body: `${NAME} looks well.`,
  };
  await user.call(
    'changeNote',
    { params, body: edit },
    { 'Idempotency-Key': 'edit' },
  );
  await user.send('changeNote', { params, body: edit });
  await user.send('getVisit', { params: { id: NAME } });
  await user.call('listVisits', { query: { q: NAME, patientKey } });
  await user.call('regenerateNote', { params });
  const signed = await user.finalise(await user.settled(id));
  await user.draft(undefined, { patientKey });
  expect(inClear(PLANTED, JSON.stringify(signed.note))).toEqual(PLANTED);
  expect(await leaks()).toEqual([]);

  await server.halt();
  const secrets = [
    ...PLANTED,
    user.email,
    user.password,
    user.accessToken,
    user.refreshToken,
  ];
  expect(inClear(secrets, everythingIn(server.folder))).toEqual([]);
  expect(inClear(secrets, server.logs.join())).toEqual([]);
});
