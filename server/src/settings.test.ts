import { expect, test } from 'vitest';
import { survivesMutations } from '../../test/support/mutations';
import { smtpOptions } from './mail/smtp';
import { isExposed, readSettings } from './settings';

const read = (values) =>
  readSettings(
    Object.fromEntries(
      Object.entries(values).map(([name, value]) => [
        `CHARTWREN_${name}`,
        value,
      ]),
    ),
  );

const MAIL = {
  SMTP_URL: 'smtps://mail.clinic.example',
  MAIL_FROM: 'scribe@clinic.example',
};

test('by default the server is for this machine, with its key apart from its data', () => {
  const settings = read({});
  expect(settings).toMatchObject({ host: '127.0.0.1', port: 4400 });
  expect(isExposed(settings)).toBe(false);
  expect(settings.keyFile.startsWith(settings.dataFolder)).toBe(false);
});

test('values as people save them read the same as clean ones', () => {
  expect(
    read({
      PORT: ' "8443"\r',
      SIGN_UP: "'A.example; b.example ,'",
      LOG_LEVEL: 'WARN',
      CODES_DOWNLOAD: 'No',
      HOST: '',
    }),
  ).toEqual(
    read({
      PORT: '8443',
      SIGN_UP: 'a.example,b.example',
      LOG_LEVEL: 'warn',
      CODES_DOWNLOAD: 'off',
    }),
  );
});

test.each([
  [{ PORT: 'eighty' }, 'PORT: must be a whole number'],
  [
    { SMPT_URL: 'smtp://localhost' },
    'SMPT_URL: no such setting. Is it CHARTWREN_SMTP_URL?',
  ],
  [{ SMTP_URL: 'mail.clinic.example' }, 'SMTP_URL: must be an address'],
  [{ SIGN_UP: 'yes' }, 'SIGN_UP: must list'],
  [{ TLS_CERT: 'cert.pem' }, 'TLS_KEY: must be set'],
  [
    { DATA_DIR: '/srv/data', KEY_FILE: '/srv/data/key' },
    'KEY_FILE: must be outside',
  ],
  [{ HOST: '0.0.0.0', ...MAIL }, 'TLS_CERT: must be set'],
  [
    { PUBLIC_URL: 'https://scribe.clinic.example', ...MAIL },
    'TLS_CERT: must be set',
  ],
  [
    { PUBLIC_URL: 'http://scribe.clinic.example' },
    'PUBLIC_URL: must start with https://',
  ],
  [{ TRUST_PROXY: 'loopback' }, 'SMTP_URL: must be set'],
  [{ TRUST_PROXY: 'true', ...MAIL }, 'TRUST_PROXY: must list'],
  [
    { MODEL_SERVER_URL: 'http://gpu.clinic.example' },
    'MODEL_SERVER_URL: must start with https://',
  ],
  [
    { QUEUE_URL: 'redis://queue.clinic.example' },
    'QUEUE_URL: must start with rediss://',
  ],
  [{ QUEUE_URL: 'redis://[::1]' }, 'QUEUE_SECRET: must be set'],
])('%j is refused by name', (values, problem) => {
  expect(() => read(values)).toThrow(`CHARTWREN_${problem}`);
});

test('a refusal never repeats a value, which may be a secret', () => {
  expect(() =>
    read({ SMTP_URL: 'imap://me:hunter2@mail', QUEUE_SECRET: 'hunter2' }),
  ).toThrow(/^(?!.*hunter2)/s);
});

test('mail that leaves this machine needs TLS, whatever its address says', () => {
  expect(
    smtpOptions(
      'smtp://me%40clinic.example:p%25ss@mail.clinic.example:587?ignoreTLS=true',
    ),
  ).toMatchObject({
    port: 587,
    requireTLS: true,
    ignoreTLS: false,
    auth: { user: 'me@clinic.example', pass: 'p%ss' },
  });
});

test('a mutated setting gives settings or a clear error', async () => {
  const samples = [
    'PORT=4400',
    'HOST=::1',
    'PUBLIC_URL=http://localhost:4400/',
    'SMTP_URL=smtp://me:pass@[::1]:25',
    'SIGN_UP=clinic.example, me@agency.example',
    'TRUST_PROXY=10.0.0.0/8 loopback',
  ];
  const { parsed, refused } = await survivesMutations(samples, (line) =>
    read(Object.fromEntries([line.split('=')])),
  );
  expect(Math.min(parsed, refused)).toBeGreaterThan(1000);
});
