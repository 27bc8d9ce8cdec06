import { restoreBackup } from '@chartwren/server/backup/restoreBackup';
import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { authenticatorCode } from '../support/authenticator';
import { readAccount } from '../support/fullAccount';
import { RELEASES, UNDER_WAY } from '../support/releasedData';
import { startTestServer, TestUser } from '../support/server';

describe.each(readdirSync(RELEASES))('what release %s stored', (release) => {
  const fixture = (name) => join(RELEASES, release, name);
  const { writtenAt, login, records, accessLog } = JSON.parse(
    readFileSync(fixture('expected.json'), 'utf8'),
  );

  let server;
  beforeEach(async () => {
    // The upgrade comes an hour later, while the device is still signed in.
    const now = Date.parse(writtenAt) + 3_600_000;
    vi.useFakeTimers({ toFake: ['Date'], now });
    server = await startTestServer();
    await server.halt();
    rmSync(server.dataFolder, { recursive: true });
    cpSync(fixture('master.key'), server.keyFile);
  });
  afterEach(async () => {
    vi.useRealTimers();
    await server.stop();
  });

  async function enter(route, secondFactor) {
    const signedIn = await server.stranger.call(route, {
      body: { ...login, secondFactor },
    });
    return new TestUser(server.url, signedIn, login.password, login.deviceId);
  }

  test('its data folder opens whole, and the work in it goes on', async () => {
    cpSync(fixture('data'), server.dataFolder, { recursive: true });
    await server.restart();
    const user = await enter('refresh');
    expect((await user.call('listAccessLog')).entries).toMatchObject(accessLog);
    expect(await readAccount(user)).toMatchObject(records);

    await user.call('uploadVisitAudio', UNDER_WAY.chunk(6, 11));
    const { transcript } = await user.finish(UNDER_WAY.id, UNDER_WAY.audio);
    expect(transcript.text).toMatch(/cough for 3 days.*lungs are clear/s);
    const draft = records.visits.find(({ status }) => status === 'draft');
    const undone = await user.call('undoRegenerate', { params: draft });
    expect((await user.finalise(undone)).status).toBe('final');

    await enter('signIn', authenticatorCode(login.secret));
    expect(server.services.auditLog.verify().intact).toBe(true);
  });

  test('its backup restores whole', async () => {
    await restoreBackup(server, fixture('chartwren.backup'));
    await server.restart();
    const user = await enter('signIn', login.recoveryCodes[0]);
    expect(await readAccount(user)).toMatchObject(records);
    expect(server.services.auditLog.verify().intact).toBe(true);
  });
});
