import axios, { AxiosError } from 'axios';
import { server } from '../../test/device/server';
import { changeCredentials, readCredentials } from './credentials';
import { HttpClient } from './httpClient';

const OK = { status: 200, data: { ok: true } };
const refusal = (status, code) => ({
  status,
  data: { error: { code, message: `Refused: ${code}` } },
});
const tokens = (name) => ({
  accessToken: `access-${name}`,
  refreshToken: `refresh-${name}`,
  user: server.records.user,
});

const network = jest.fn();
const reached = jest.fn();
axios.defaults.adapter = async (request) => network(request);

const newTab = () =>
  new HttpClient({ address: () => 'https://scribe.test', reached });
const call = (options) => newTab().call('signOut', {}, options);

/** The old access token has lapsed, and a refresh ends as given. */
function lapse(refresh) {
  network.mockImplementation(({ url, headers }) => {
    if (url === '/auth/refresh') return refresh();
    const fresh = headers.Authorization === 'Bearer access-new';
    return fresh ? OK : refusal(401, 'unauthorized');
  });
}

function fail(code) {
  throw new AxiosError('No answer', code);
}

beforeEach(() => changeCredentials(() => tokens('old')));

test('sends exactly the bytes it is given, with the token and a 30 s limit', async () => {
  network.mockReturnValue(OK);
  const body = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);
  await newTab().call(
    'uploadVisitAudio',
    { params: { id: 'a/b' }, query: { start: 0 }, body },
    { idempotencyKey: 'once' },
  );
  const [request] = network.mock.lastCall;
  expect(axios.getUri(request)).toBe(
    'https://scribe.test/visits/a%2Fb/audio?start=0',
  );
  expect([...new Uint8Array(request.data)]).toEqual([2, 3]);
  expect(request.timeout).toBe(30_000);
  expect({ ...request.headers }).toMatchObject({
    Authorization: 'Bearer access-old',
    'Idempotency-Key': 'once',
  });
});

test('callers in several tabs share one refresh', async () => {
  const refresh = jest.fn(() => ({ status: 200, data: tokens('new') }));
  lapse(refresh);
  await Promise.all([call(), call(), call()]);
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(await readCredentials()).toEqual(tokens('new'));
});

test('a refused refresh ends the sign-in', async () => {
  lapse(() => refusal(401, 'unauthorized'));
  await expect(call()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await readCredentials()).toBeNull();
});

test('a refresh that gets no answer does not', async () => {
  lapse(() => fail('ERR_NETWORK'));
  await expect(call()).rejects.toMatchObject({ code: 'offline' });
  expect(await readCredentials()).toEqual(tokens('old'));
});

test("one account's work is never sent with another's token", async () => {
  await expect(call({ userId: 'colleague' })).rejects.toThrow(/Sign in/);
  expect(network).not.toHaveBeenCalled();
});

test.each([
  ['no link', () => fail('ERR_NETWORK'), 'offline', false],
  ['a slow link', () => fail('ETIMEDOUT'), 'timeout', false],
  [
    'a Wi-Fi sign-in page',
    () => ({ status: 200, data: '<p>' }),
    'bad_reply',
    false,
  ],
  [
    "a proxy's refusal",
    () => ({ status: 403, data: 'No' }),
    'bad_reply',
    false,
  ],
  [
    'an EMR outage',
    () => refusal(502, 'emr_unavailable'),
    'emr_unavailable',
    true,
  ],
])('tells %s apart', async (_, answer, code, online) => {
  network.mockImplementation(answer);
  await expect(call()).rejects.toMatchObject({ code });
  expect(reached).toHaveBeenLastCalledWith(online);
});
