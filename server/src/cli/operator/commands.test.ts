import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { turnOnSecondFactor } from '../../../../test/support/authenticator';
import { chartwren } from '../../../../test/support/command';
import { listen } from '../../../../test/support/loopback';
import { startTestServer } from '../../../../test/support/server';

const EMAIL = 'ada@clinic.example';

let server, user;
beforeEach(async () => {
  server = await startTestServer();
  user = await server.signUp(EMAIL);
});
afterEach(() => server.stop());

const run = (line, env = {}) =>
  chartwren(line.split(' '), { ...server.env, ...env });

test('a disabled account is out at once, and keeps its records for when it is enabled', async () => {
  const visit = await user.startVisit();
  await run('users disable Ada@Clinic.example');
  await expect(user.call('getAccount')).rejects.toThrow('unauthorized');
  await expect(user.onAnotherDevice()).rejects.toThrow('bad_credentials');
  expect((await run('users list')).stdout).toMatch(
    /^ada@clinic.example +disabled +off +1 /m,
  );

  await run(`users enable ${EMAIL}`);
  await expect(user.call('getAccount')).rejects.toThrow('unauthorized');
  expect(await (await user.onAnotherDevice()).settled(visit.id)).toEqual(visit);
});

test('resetting a lost second factor signs devices out, and shows in the access log', async () => {
  await turnOnSecondFactor(user);
  const { stdout } = await run('users list --json');
  expect(JSON.parse(stdout)).toMatchObject([
    { email: EMAIL, secondFactor: true },
  ]);

  await run(`users reset-second-factor ${EMAIL}`);
  await expect(user.call('getAccount')).rejects.toThrow('unauthorized');
  const { entries } = await (
    await user.onAnotherDevice()
  ).call('listAccessLog');
  expect(entries[1]).toMatchObject({
    action: 'second-factor-off',
    deviceName: null,
  });
});

test('a mistyped address or data folder is named, and nothing is made', async () => {
  expect(await run('users disable eda@clinic.example')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No account has the address eda@'),
  });
  const folder = join(server.folder, 'dtaa');
  const { stderr } = await run('users list', { CHARTWREN_DATA_DIR: folder });
  expect(stderr).toContain(`no Chartwren data in ${folder}`);
  expect(existsSync(folder)).toBe(false);
});

test('the audit export names the account, and no cell of it is a formula', async () => {
  await user.startVisit({ id: '-A1' });
  const { stdout } = await run('audit export');
  const rows = stdout
    .trim()
    .split('\r\n')
    .map((line) => JSON.parse(`[${line}]`));
  const who = [expect.stringMatching(/Z$/), user.id, EMAIL, user.deviceId];
  expect(rows).toEqual([
    ['id', 'at', 'user', 'email', 'device', 'action', 'record'],
    ['1', ...who, 'sign-in', ''],
    ['2', ...who, 'consent', "'-A1"],
  ]);
});

test('verify and export both fail on an altered audit log', async () => {
  await user.startVisit();
  expect((await run('audit verify')).stdout).toContain('intact. Entries: 2');
  server.services.db.sqlite.exec(`DROP TRIGGER audit_log_no_update;
    UPDATE audit_log SET action = 'view' WHERE id = 2`);
  for (const command of ['audit verify', 'audit export']) {
    expect(await run(command)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('altered at entry 2'),
    });
  }
});

test('models fetch names both models to carry over when the hub has nothing', async () => {
  const hub = await listen((_request, response) =>
    response.writeHead(404).end(),
  );
  const folder = join(server.folder, 'stick');
  const { status, stderr } = await chartwren(['models', 'fetch', folder], {
    CHARTWREN_MODELS_HUB: hub,
  });
  expect(status).toBe(1);
  expect(stderr).toContain(`put them in ${folder}`);
  expect(stderr).toContain(`${hub}/nvidia/`);
  expect(stderr).toContain(`${hub}/google/`);
});
