import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { connect, startEmrSite } from '../../../../test/support/emr';
import { eventually } from '../../../../test/support/server';

const READ = /GET \/fhir\/R4\/Patient\//;
const REFRESH = /POST \/oauth2\/token/;

let site, faults, tokens, user;
beforeAll(async () => {
  site = await startEmrSite();
  ({ faults, tokens } = site.emr);
  user = await site.server.signUp();
});
beforeEach(async () => {
  await site.emr.reset();
  await connect(user);
  faults.clear();
});
afterAll(() => site.stop());

const read = (id = 'wendlecott') =>
  user.call('buildBrief', { body: { patientKey: `emr:${id}` } });
const failsWith = (status, code, id) =>
  expect(read(id)).rejects.toMatchObject({ status, code });
const count = (kind) =>
  faults.requests.filter((line) => kind.test(line)).length;
const status = async () => (await user.call('getEmrConnection')).status;
const outcome = (text) => ({
  resourceType: 'OperationOutcome',
  issue: [{ code: 'invalid', details: { text }, expression: ['Patient.name'] }],
});

test('a 401 brings one refresh and a retry', async () => {
  tokens.drop('AccessToken');
  await read();
  expect([count(READ), count(REFRESH)]).toEqual([2, 1]);
});

test.each([
  [401, undefined],
  [400, outcome('Authentication error')],
])('a lasting %i for the token ends in emr_expired', async (code, body) => {
  faults.add({ on: READ, status: code, body });
  await failsWith(409, 'emr_expired');
  expect([count(READ), count(REFRESH)]).toEqual([2, 1]);
  expect(await status()).toBe('expired');
});

test('calls that meet a dead token together share one refresh', async () => {
  for (const round of [1, 2]) {
    tokens.drop('AccessToken');
    await Promise.all(Array.from({ length: 5 }, () => read()));
    expect(count(REFRESH)).toBe(round);
  }
});

test('a token in its last minute is refreshed before use', async () => {
  site.emr.policy.accessTokenSeconds = 50;
  await connect(user);
  await site.emr.reset();
  await read();
  expect(faults.requests[0]).toMatch(REFRESH);
  expect([count(READ), count(REFRESH)]).toEqual([1, 1]);
});

test.each([
  ['expired', () => tokens.drop('RefreshToken')],
  ['revoked', () => tokens.drop('Grant')],
  [
    'denied',
    () =>
      faults.add({
        on: REFRESH,
        status: 400,
        body: { error: 'access_denied' },
      }),
  ],
  ['answered 404', () => faults.add({ on: REFRESH, status: 404 })],
  ['answered 410', () => faults.add({ on: REFRESH, status: 410 })],
])(
  'a refresh that is %s expires the connection until Reconnect',
  async (_name, refuse) => {
    tokens.drop('AccessToken');
    refuse();
    await failsWith(409, 'emr_expired');
    expect(await status()).toBe('expired');

    faults.clear();
    await failsWith(409, 'emr_expired');
    expect(faults.requests).toEqual([]);
    await connect(user);
    await read();
  },
);

test('a refresh that meets a server error leaves the connection alone', async () => {
  tokens.drop('AccessToken');
  faults.add({ on: REFRESH, status: 503, times: 1 });
  await failsWith(502, 'emr_unavailable');
  await read();
});

test('a refresh whose reply is lost means reconnecting', async () => {
  tokens.drop('AccessToken');
  faults.add({ on: REFRESH, loseReply: true, times: 1 });
  await failsWith(502, 'emr_unavailable');
  await failsWith(409, 'emr_expired');
});

test('a late refresh does not touch a newer connection', async () => {
  let release;
  const until = new Promise((resolve) => (release = resolve));
  tokens.drop('AccessToken');
  tokens.drop('RefreshToken');
  faults.add({ on: REFRESH, until, times: 1 });
  const late = failsWith(409, 'emr_expired');
  await eventually(() => count(REFRESH));
  await connect(user);
  release();
  await late;
  expect(await status()).toBe('connected');
});

test.each([
  [403, 403, 'emr_forbidden'],
  [404, 404, 'emr_not_found'],
  [410, 404, 'emr_not_found'],
  [400, 422, 'emr_rejected'],
  [412, 422, 'emr_rejected'],
  [413, 422, 'emr_rejected'],
  [422, 422, 'emr_rejected'],
])("the EMR's %i is %i %s, with no retry", async (theirs, ours, code) => {
  faults.add({ on: READ, status: theirs });
  await failsWith(ours, code);
  expect(count(READ)).toBe(1);
  expect(await status()).toBe('connected');
});

test('a deleted patient, or an id that is a path, is not found', async () => {
  await site.emr.repository.deleteResource('Patient', 'brindlewood');
  for (const id of ['brindlewood', '..', 'quennell/_history', 'x?name=a']) {
    await failsWith(404, 'emr_not_found', id);
  }
  expect(faults.requests).toHaveLength(1);
});

test('a 429 is waited out when there is time', async () => {
  const headers = { RateLimit: '"requests";r=0;t=1' };
  faults.add({ on: READ, status: 429, headers, times: 1 });
  await read();
  expect(count(READ)).toBe(2);
});

test('a 429 whose longest limit lifts too late is emr_busy', async () => {
  const headers = { RateLimit: '"requests";r=9;t=1, "fhir";r=0;t=55' };
  faults.add({ on: READ, status: 429, headers });
  await failsWith(503, 'emr_busy');
  expect(count(READ)).toBe(1);
});

test.each([
  ['409', { status: 409 }],
  ['500', { status: 500 }],
  ['a page that is not JSON', { status: 200, body: '<html>Log in</html>' }],
  ['a dropped connection', { loseReply: true }],
  ['a redirect', { status: 302, headers: { Location: '/moved' } }],
])('%s is retried twice, then is emr_unavailable', async (_name, effect) => {
  faults.add({ on: READ, times: 5, ...effect });
  await failsWith(502, 'emr_unavailable');
  expect(faults.requests).toHaveLength(3);
  await read();
  expect(count(READ)).toBe(6);
});

test("the EMR's own words reach neither the log nor the app", async () => {
  faults.add({ on: READ, status: 400, body: outcome('Bad name Wendlecott') });
  const failure = await read().catch((error) => error);
  const logs = site.server.logs.join();
  expect(logs).toContain('Patient.name');
  expect(logs + failure.message).not.toMatch(/wendlecott/i);
});

test('silence times out, is retried twice, then is emr_unavailable', async () => {
  const env = { ...site.emr.env, CHARTWREN_EMR_TIMEOUT_SECONDS: '1' };
  await site.server.restart({ env });
  faults.add({ on: READ, until: new Promise(() => {}) });
  await failsWith(502, 'emr_unavailable');
  await eventually(() => count(READ) === 3);
  expect(await status()).toBe('connected');
});
