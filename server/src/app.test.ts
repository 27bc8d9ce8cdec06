import { LIMITS } from '@chartwren/core';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import request from 'supertest';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  eventually,
  PASSWORD,
  startTestServer,
} from '../../test/support/server';

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

const get = (path) => request(server.url).get(path);
const post = (path, body) =>
  request(server.url).post(path).type('json').send(body);

test.each([
  ['{"email":', 400, 'The body is not valid JSON'],
  ['[]', 422, 'expected object'],
  ['', 422, '(email)'],
  [
    '{"email":"nobody","password":"x"}',
    422,
    'Enter a valid e-mail address (email)',
  ],
])('the body %j gets a clear refusal', async (sent, status, message) => {
  const { body } = await post('/auth/sign-in', sent).expect(status);
  expect(body).toEqual({
    error: {
      code: expect.any(String),
      message: expect.stringContaining(message),
    },
  });
});

test('an oversized body is refused without waiting for it', async () => {
  const { body } = await post('/auth/sign-in', '{')
    .set('Content-Length', String(LIMITS.jsonBytes + 1))
    .expect(413);
  expect(body.error.message).toBe('The body is limited to 2 MB');
});

test('a path that is unknown or unreadable gets the same shape of error', async () => {
  expect((await get('/nothing')).body.error.code).toBe('not_found');
  expect((await get('/visits/%E0%A4')).body.error.code).toBe('bad_request');
});

test('an unexpected failure reveals nothing, to the caller or to the log', async () => {
  const user = await server.signUp();
  vi.spyOn(server.services.links, 'template').mockImplementation(() =>
    JSON.parse('Ada Byrne\n    at home'),
  );
  const { status, body, headers } = await user.send('getAccount');
  const logged = server.logs.find((line) => line.includes('Request failed'));
  expect(status).toBe(500);
  expect(JSON.parse(logged)).toMatchObject({
    requestId: headers.get('X-Request-Id'),
    err: { type: 'SyntaxError' },
  });
  expect(logged + JSON.stringify(body)).not.toMatch(/Ada|"home/);
});

test('replies are never cached, and pages run only their own scripts', async () => {
  const { headers } = await get('/visits');
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringContaining("script-src 'self';"),
    'permissions-policy': expect.stringContaining('microphone=(self)'),
  });
});

test("a browser gets the app at any screen's address, and its files cached by name", async () => {
  const webAppFolder = join(server.folder, '.hidden', 'web');
  const bundle = `index-${'a1'.repeat(16)}.js`;
  mkdirSync(webAppFolder, { recursive: true });
  writeFileSync(join(webAppFolder, 'index.html'), 'the app');
  for (const file of [bundle, 'worklet.js'])
    writeFileSync(join(webAppFolder, file), ';'.repeat(5000));
  await server.restart({ webAppFolder });

  await get('/').expect(200, 'the app').expect('Cache-Control', 'no-cache');
  await get('/visits/abc').accept('text/html,*/*;q=0.8').expect(200, 'the app');
  await get('/visits/abc').accept('*/*').expect(401);
  await get('/worklet.js').expect('Cache-Control', 'no-cache');
  await get(`/${bundle}`)
    .expect('Cache-Control', /immutable/)
    .expect('Content-Encoding', 'gzip');
});

test('a client with a token gets JSON, whatever it says it accepts', async () => {
  const { body } = await get('/visits')
    .accept('text/html, image/gif, */*; q=.2')
    .auth('expired', { type: 'bearer' });
  expect(body.error.code).toBe('unauthorized');
});

test('the OpenAPI document alone explains an upload and a Finish', async () => {
  const { paths } = (await get('/openapi.json')).body;
  const unexplained = paths['/visits/{id}/audio'].post.parameters.filter(
    (parameter) => parameter.in === 'query' && !parameter.schema.description,
  );
  expect(unexplained).toEqual([]);
  expect(paths['/visits/{id}/process'].post.requestBody.required).toBe(false);
  expect(paths['/visits'].post.requestBody.required).toBe(true);
});

describe('when other machines can reach it', () => {
  const signUp = () =>
    post('/auth/sign-up', { email: 'new@clinic.example', password: PASSWORD });
  const behindProxy = (env) =>
    server.restart({
      env: {
        CHARTWREN_TRUST_PROXY: 'loopback',
        CHARTWREN_MAIL_FROM: 'scribe@clinic.example',
        ...env,
      },
    });

  test.each([
    ['X-Forwarded-For', '203.0.113.7'],
    ['Host', 'scribe.clinic.example'],
  ])(
    'a proxy that it was not told of is refused, by its %s',
    async (header, value) => {
      const { body } = await signUp().set(header, value).expect(403);
      expect(body.error.message).toMatch(/CHARTWREN_TRUST_PROXY/);
    },
  );

  test('behind a proxy it needs TLS, and takes no sign-ups until told who may', async () => {
    await behindProxy();
    const overTls = () => signUp().set('X-Forwarded-Proto', 'https');
    expect((await signUp()).body.error.code).toBe('tls_required');
    expect((await overTls()).body.error.code).toBe('sign_up_closed');
    await get('/health').expect(200);

    await behindProxy({ CHARTWREN_SIGN_UP: 'clinic.example' });
    await overTls()
      .expect(200)
      .expect('Strict-Transport-Security', /max-age/);

    await behindProxy({ CHARTWREN_TRUST_PROXY: '192.0.2.1' });
    expect((await overTls()).body.error.code).toBe('tls_required');
  });

  test('with a certificate it speaks TLS itself, and a bad one is named', async () => {
    const { cert, private: key } = await generate(
      [{ name: 'commonName', value: 'localhost' }],
      {
        keyType: 'ec',
        algorithm: 'sha256',
        extensions: [
          { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
        ],
      },
    );
    const env = {
      CHARTWREN_TLS_CERT: join(server.folder, 'cert.pem'),
      CHARTWREN_TLS_KEY: join(server.folder, 'key.pem'),
    };
    await expect(server.restart({ env })).rejects.toThrow(/CHARTWREN_TLS_CERT/);

    writeFileSync(env.CHARTWREN_TLS_CERT, cert);
    writeFileSync(env.CHARTWREN_TLS_KEY, key);
    await server.restart({ env });
    await get('/ready').ca(cert).expect(200, { ok: true, models: 'ready' });
  });
});

test('a port that is taken is named', async () => {
  const port = Number(new URL(server.url).port);
  await expect(startTestServer({ port })).rejects.toThrow(
    `CHARTWREN_PORT: another program is using port ${port}`,
  );
});

test('a shutdown first answers the requests in hand, waiting ones too', async () => {
  const user = await server.signUp();
  const params = { id: (await user.startVisit()).id };
  const waits = vi.spyOn(server.services.changes, 'next');
  const hashes = vi.spyOn(server.services.sessions, 'findByPassword');
  const inHand = [
    user.send('getLiveTranscript', { params, query: { wait: 25 } }),
    user.send('checkPassword', { body: { password: PASSWORD } }),
  ];
  await eventually(() => waits.mock.calls.length && hashes.mock.calls.length);
  await server.halt();
  expect(await Promise.all(inHand)).toMatchObject([
    { status: 200 },
    { status: 200 },
  ]);
});
