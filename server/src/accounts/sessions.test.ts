import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import {
  ApiClient,
  hum,
  PASSWORD,
  startTestServer,
} from '../../../test/support/server';

const MINUTE = 60_000;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());

const signIn = (email, password) =>
  server.stranger.send('signIn', { body: { email, password } });
const refresh = ({ refreshToken }) =>
  server.stranger.send('refresh', { body: { refreshToken } });
const statusWith = async ({ accessToken }) =>
  (await new ApiClient(server.url, accessToken).send('getAccount')).status;

describe('sign-in', () => {
  test('a wrong password, an unknown and a disabled account look alike', async () => {
    const user = await server.signUp();
    const wrong = await signIn(user.email, 'not the password');
    const unknown = await signIn('nobody@clinic.example', PASSWORD);
    server.services.db.run(
      "UPDATE users SET disabled_at = '2026-01-01' WHERE id = @id",
      { id: user.id },
    );
    const disabled = await signIn(user.email, PASSWORD);

    expect(wrong.status).toBe(401);
    expect([unknown.body, disabled.body]).toEqual([wrong.body, wrong.body]);
    expect(await statusWith(user)).toBe(401);
  });

  test('ten failures close it for 15 minutes, even if sent at once', async () => {
    const { email } = await server.signUp();
    const guesses = await Promise.all(
      Array.from({ length: 12 }, (_, n) => signIn(email, `guess ${n}`)),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);

    await server.restart();
    const { status, headers, body } = await signIn(email, PASSWORD);
    expect(status).toBe(429);
    expect(body.error.message).toMatch(/10 failed sign-ins in 15 minutes/);
    vi.setSystemTime(Date.now() + headers.get('Retry-After') * 1000);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });
});

describe('tokens', () => {
  test('an access token expires by the clock of the server, and is refreshed', async () => {
    const user = await server.signUp();
    vi.setSystemTime(Date.now() + 15 * MINUTE);
    expect(await statusWith(user)).toBe(401);
    const { body: next } = await refresh(user);
    expect(await statusWith(next)).toBe(200);

    vi.setSystemTime(Date.now() + 31 * 24 * 60 * MINUTE);
    expect((await refresh(next)).status).toBe(401);
  });

  test('a refresh whose reply was lost can be made again', async () => {
    const user = await server.signUp();
    await refresh(user);
    const { body: next } = await refresh(user);
    expect(await statusWith(next)).toBe(200);
    expect((await refresh(next)).status).toBe(200);
  });

  test('a refresh token that comes back after its successor signs the device out', async () => {
    const user = await server.signUp();
    const tablet = await user.onAnotherDevice();
    const { body: next } = await refresh(user);
    await statusWith(next);

    expect((await refresh(user)).status).toBe(401);
    expect(await statusWith(next)).toBe(401);
    expect(await statusWith(tablet)).toBe(200);
  });

  test('two holders of one refresh token cannot both go on', async () => {
    const user = await server.signUp();
    const [one, two] = [await refresh(user), await refresh(user)];
    expect((await refresh(one.body)).status).toBe(200);
    expect((await refresh(two.body)).status).toBe(401);
  });

  test('a lost device can be revoked, and sign-out revokes this one', async () => {
    const user = await server.signUp();
    const lost = await user.onAnotherDevice('Lost phone');
    const { devices } = await user.call('listDevices');
    expect(devices).toMatchObject([
      { name: 'Lost phone', current: false },
      { name: 'Test device', current: true },
    ]);

    await user.call('revokeDevice', { params: { id: lost.deviceId } });
    expect(await statusWith(lost)).toBe(401);
    expect((await refresh(lost)).status).toBe(401);
    expect((await user.call('listDevices')).devices).toHaveLength(1);
    await user.call('signOut');
    expect(await statusWith(user)).toBe(401);
  });
});

test('the name and the remembered patient change one at a time', async () => {
  const user = await server.signUp();
  await user.call('updateAccount', { body: { lastPatientKey: 'local:PT-1' } });
  await user.call('updateAccount', { body: { displayName: ' Dr. Wren ' } });
  expect(await user.call('getAccount')).toMatchObject({
    displayName: 'Dr. Wren',
    lastPatientKey: 'local:PT-1',
  });
});

test('deleting an account needs the password, and leaves only audit entries', async () => {
  const user = await server.signUp();
  await user.draft();
  await user.upload((await user.startVisit()).id, hum(3), { segment: 1 });
  const remove = (password) =>
    user.send(
      'deleteAccount',
      { body: { password } },
      { 'Idempotency-Key': 'k' },
    );
  expect((await remove('not the password')).status).toBe(403);
  expect((await remove(PASSWORD)).status).toBe(200);

  const { db } = server.services;
  const holding = db
    .all(
      `SELECT t.name FROM sqlite_schema AS t, pragma_table_info(t.name) AS c
       WHERE t.type = 'table' AND c.name = 'user_id'`,
    )
    .filter(({ name }) =>
      db.get(`SELECT 1 FROM ${name} WHERE user_id = @id`, { id: user.id }),
    );
  expect(holding).toEqual([{ name: 'audit_log' }]);
  expect(readdirSync(join(server.dataFolder, 'audio'))).toEqual([]);
  expect(await statusWith(user)).toBe(401);
  expect((await server.signUp(user.email)).id).not.toBe(user.id);
});
