import { startInbox } from '@chartwren/dev/mail/inbox';
import { randomUUID } from 'node:crypto';
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {
  ApiClient,
  eventually,
  PASSWORD,
  startTestServer,
} from '../../../test/support/server';

const NEW_PASSWORD = 'another long password';

let server, stranger;
beforeAll(async () => {
  server = await startTestServer({
    env: { CHARTWREN_SIGN_UP: 'Clinic.example, locum@agency.example' },
  });
  ({ stranger } = server);
});
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());

const newEmail = () => `${randomUUID()}@clinic.example`;
const signUp = (email, password = PASSWORD) =>
  stranger.send('signUp', { body: { email, password } });
const confirm = (body) => stranger.send('confirmSignUp', { body });
const other = (code) => (code === '000000' ? '000001' : '000000');

async function pendingSignUp(email = newEmail(), password = PASSWORD) {
  await signUp(email, password);
  return { email, code: await server.codeFor(email) };
}

describe('sign-up', () => {
  test('the account exists only once the mailed code is entered', async () => {
    const { email, code } = await pendingSignUp();
    const credentials = { body: { email, password: PASSWORD } };
    expect((await stranger.send('signIn', credentials)).status).toBe(401);

    const { body } = await confirm({
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    const user = new ApiClient(server.url, body.accessToken);
    expect(await user.call('getAccount')).toMatchObject({ email });
    expect((await stranger.send('signIn', credentials)).status).toBe(200);
    expect((await confirm({ email, code })).status).toBe(400);
  });

  test('a password has 12 to 128 characters', async () => {
    const withLength = (length) =>
      signUp(newEmail(), 'pass word '.repeat(13).slice(0, length));
    for (const length of [12, 128]) {
      expect((await withLength(length)).status).toBe(200);
    }
    for (const length of [11, 129]) {
      expect(await withLength(length)).toMatchObject({
        status: 422,
        body: { error: { message: expect.stringMatching(/12 to 128/) } },
      });
    }
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const { email, code } = await pendingSignUp();
    for (let tried = 0; tried < tries; tried++) {
      const { body } = await confirm({ email, code: other(code) });
      expect(body.error.message).toMatch(/ask for a new one/);
    }
    expect((await confirm({ email, code })).status).toBe(status);
  });

  test('a code expires after 15 minutes', async () => {
    const pending = await pendingSignUp();
    vi.setSystemTime(Date.now() + 15 * 60_000);
    expect((await confirm(pending)).body.error.code).toBe('bad_code');
  });

  test("the owner of an address cannot be led to confirm a stranger's password", async () => {
    const { email } = await pendingSignUp();
    const planted = await pendingSignUp(email, NEW_PASSWORD);
    expect((await confirm({ ...planted, password: PASSWORD })).status).toBe(
      400,
    );
  });

  test('a taken address gets the same answer, and a mail with no code', async () => {
    const user = await server.signUp();
    expect((await signUp(user.email, NEW_PASSWORD)).body).toEqual({ ok: true });
    const { subject, text } = await server.mailFor(user.email);
    expect(subject).toMatch(/already have/);
    expect(text).not.toMatch(/\d/);
    await user.call('checkPassword', { body: { password: PASSWORD } });
  });

  test.each([11, 129])(
    'a password of %i characters is refused',
    async (length) => {
      const { status, body } = await signUp(newEmail(), 'x'.repeat(length));
      expect(status).toBe(422);
      expect(body.error.message).toMatch(/12 to 128/);
    },
  );

  test.each([
    ['locum@agency.example', 200],
    ['other@agency.example', 403],
    ['doctor@notclinic.example', 403],
    ['doctor@clinic.example.net', 403],
  ])('the list of who may sign up gives %s a %i', async (email, status) => {
    expect((await signUp(email)).status).toBe(status);
  });
});

describe('reset', () => {
  const requestReset = (email) =>
    stranger.send('requestReset', { body: { email } });

  test('it sets the password and ends every other sign-in', async () => {
    const user = await server.signUp();
    const { email, refreshToken } = user;
    await requestReset(email);
    const code = await server.codeFor(email);
    await stranger.call('confirmReset', {
      body: { email, code, password: NEW_PASSWORD },
    });

    const answers = await Promise.all([
      user.send('getAccount'),
      stranger.send('refresh', { body: { refreshToken } }),
      stranger.send('signIn', { body: { email, password: PASSWORD } }),
      stranger.send('signIn', { body: { email, password: NEW_PASSWORD } }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([401, 401, 401, 200]);
  });

  test('an unknown address is answered, and limited, like a known one', async () => {
    const [known, unknown] = [(await server.signUp()).email, newEmail()];
    for (const [email, codesLeft] of [
      [unknown, 5],
      [known, 4],
    ]) {
      for (let asked = 0; asked < codesLeft; asked++) {
        expect((await requestReset(email)).body).toEqual({ ok: true });
      }
      expect((await requestReset(email)).status).toBe(429);
    }
    await server.mailFor(known);
    expect(server.inbox.mails.map(({ to }) => to)).not.toContain(unknown);
  });

  test('with the mail server down, sign-in works and the mail comes later', async () => {
    const own = await startTestServer();
    onTestFinished(() => own.stop());
    const user = await own.signUp();
    await own.inbox.stop();

    await user.call('requestReset', { body: { email: user.email } });
    await eventually(() => own.logs.join().includes('Mail was not sent'));
    await user.onAnotherDevice();
    await own.restart();

    const inbox = await startInbox(Number(new URL(own.inbox.smtpUrl).port));
    onTestFinished(() => inbox.stop());
    const { text } = await eventually(() =>
      inbox.mails.find(({ subject }) => subject.startsWith('Reset')),
    );
    expect(own.logs.join()).not.toMatch(
      new RegExp(`\\b${/\d{6}/.exec(text)[0]}\\b`),
    );
  });
});
