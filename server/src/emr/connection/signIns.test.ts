import { EMR_PHONE_RETURN } from '@chartwren/core';
import { EMR_LOGINS, PRACTICE_ID } from '@chartwren/dev/emr/logins';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import {
  connect,
  linkFor,
  startEmrSite,
  TestBrowser,
} from '../../../../test/support/emr';
import { startTestServer } from '../../../../test/support/server';
import { readSettings } from '../../settings';

let site, user, other;
beforeAll(async () => {
  site = await startEmrSite();
  user = await site.server.signUp();
  other = await site.server.signUp();
});
afterEach(async () => {
  vi.useRealTimers();
  await site.emr.reset();
  await user.call('disconnectEmr');
});
afterAll(() => site.stop());

const statusOf = async (who) => (await who.call('getEmrConnection')).status;
const finish = (who, code) => who.call('finishEmrSignIn', { body: { code } });
const search = (who) => who.call('searchEmrPatients', { query: { q: 'qu' } });

test('a clinician connects by signing in at the EMR, and sees no token', async () => {
  expect(await statusOf(user)).toBe('disconnected');
  expect(await connect(user)).toEqual({
    status: 'connected',
    practiceId: PRACTICE_ID,
    providerId: 'ellery',
    connectedAt: expect.any(String),
  });
  expect((await search(user)).patients).toHaveLength(1);
});

test('the link sets a private cookie and asks for PKCE and a fresh login', async () => {
  const { headers, next } = await new TestBrowser().open(await linkFor(user));
  expect(headers.get('Set-Cookie')).toMatch(/HttpOnly; SameSite=Lax/);
  expect(Object.fromEntries(new URL(next).searchParams)).toMatchObject({
    code_challenge_method: 'S256',
    aud: site.emr.baseUrl,
    prompt: 'login',
    state: expect.any(String),
    nonce: expect.any(String),
  });
});

test('a phone is sent back to the app', async () => {
  const browser = new TestBrowser();
  const callback = await browser.callbackFor(await linkFor(user, 'phone'));
  const { next } = await browser.open(callback);
  expect(next.startsWith(`${EMR_PHONE_RETURN}#`)).toBe(true);
});

test('tokens are nowhere in clear, on disk or in the log', async () => {
  await connect(user);
  const { dataFolder, logs } = site.server;
  const stored = readdirSync(dataFolder, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => readFileSync(join(dataFolder, name), 'latin1'));
  const tokens = site.emr.tokens.issued();
  expect(tokens.length).toBeGreaterThan(1);
  const everything = [...stored, ...logs].join();
  expect(tokens.filter((token) => everything.includes(token))).toEqual([]);
});

test('an unknown practice ID is refused', async () => {
  await expect(
    user.call('startEmrSignIn', { body: { practiceId: '99999' } }),
  ).rejects.toThrow('no practice with that ID');
});

test('link, callback and code each work once', async () => {
  const browser = new TestBrowser();
  const link = await linkFor(user);
  const callback = await browser.callbackFor(link);
  expect((await new TestBrowser().open(link)).status).toBe(400);

  const cookies = [...browser.cookies];
  const code = (await browser.open(callback)).next.split('=')[1];
  for (const [name, pair] of cookies) browser.cookies.set(name, pair);
  expect((await browser.open(callback)).status).toBe(400);

  await finish(user, code);
  await expect(finish(user, code)).rejects.toMatchObject({ code: 'bad_code' });
});

test('a link expires after ten minutes', async () => {
  const link = await linkFor(user);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 10 * 60_000 + 1 });
  expect((await new TestBrowser().open(link)).text).toContain('has expired');
});

test('the callback needs the cookie and the state of the same sign-in', async () => {
  const browser = new TestBrowser();
  const callback = await browser.callbackFor(await linkFor(user));
  expect((await new TestBrowser().open(callback)).status).toBe(400);
  const wrongState = callback.replace('state=', 'state=x');
  expect((await browser.open(wrongState)).status).toBe(400);
  expect((await browser.open(callback)).status).toBe(302);
});

test('a forwarded link connects neither its sender nor its recipient', async () => {
  const code = await new TestBrowser().codeFor(await linkFor(user));
  await expect(finish(other, code)).rejects.toMatchObject({ code: 'bad_code' });
  expect(await statusOf(user)).toBe('disconnected');
  expect(await statusOf(other)).toBe('disconnected');
  expect(site.emr.faults.requests).not.toContain('POST /oauth2/token');
});

test("one account cannot use another's connection", async () => {
  await connect(user);
  site.emr.faults.clear();
  for (const call of [
    () => search(other),
    () => other.call('getSchedule', { query: { date: '2030-01-01' } }),
    () => other.call('buildBrief', { body: { patientKey: 'emr:quennell' } }),
  ]) {
    await expect(call()).rejects.toMatchObject({ code: 'emr_disconnected' });
  }
  expect(site.emr.faults.requests).toEqual([]);
});

test.each([
  ['a patient', {}, EMR_LOGINS.patient, "not a clinician's"],
  ['Cancel', {}, { cancel: 'yes' }, 'not completed'],
  ['no refresh token', { refreshTokens: false }, undefined, 'offline_access'],
  [
    'a missing scope',
    { withheldScopes: ['user/Condition.crs'] },
    undefined,
    'did not grant user/Condition.crs',
  ],
])('a sign-in with %s does not connect', async (_name, policy, form, words) => {
  Object.assign(site.emr.policy, policy);
  await expect(connect(user, form)).rejects.toThrow(words);
  expect(await statusOf(user)).toBe('disconnected');
});

test('Disconnect signs out of the EMR, and works when the EMR is down', async () => {
  await connect(user);
  await user.call('disconnectEmr');
  expect(site.emr.faults.requests).toContain('POST /oauth2/logout');

  await connect(user);
  site.emr.faults.add({ on: /./, status: 500 });
  expect((await user.call('disconnectEmr')).status).toBe('disconnected');
  await expect(search(user)).rejects.toMatchObject({ status: 409 });
});

test('a connection survives a restart, but never follows a changed EMR address', async () => {
  await connect(user);
  await site.server.restart();
  expect((await search(user)).patients).toHaveLength(1);

  const { env, baseUrl } = site.emr;
  const moved = { ...env, CHARTWREN_EMR_URL: `${baseUrl}elsewhere` };
  await site.server.restart({ env: moved });
  expect(await statusOf(user)).toBe('disconnected');
  await site.server.restart({ env });
});

test('a server with no EMR says so', async () => {
  const plain = await startTestServer();
  const alone = await plain.signUp();
  await expect(linkFor(alone)).rejects.toThrow('no EMR set up');
  await plain.stop();
});

test('the settings need all four values, and HTTPS off this machine', () => {
  const { CHARTWREN_EMR_CLIENT_ID, ...partial } = site.emr.env;
  expect(() => readSettings(partial)).toThrow('CHARTWREN_EMR_CLIENT_ID');
  const plain = { ...site.emr.env, CHARTWREN_EMR_URL: 'http://emr.example/' };
  expect(() => readSettings(plain)).toThrow('must start with https://');
});
