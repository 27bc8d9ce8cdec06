import { URI } from 'otpauth';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
  vi,
} from 'vitest';
import {
  authenticatorCode,
  turnOnSecondFactor,
} from '../../../test/support/authenticator';
import { everythingIn, inClear } from '../../../test/support/inClear';
import {
  PASSWORD as password,
  startTestServer,
} from '../../../test/support/server';

const WRONG = 'AAAAA-AAAAA';

let server, user;
beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => (user = await server.signUp()));
afterEach(() => vi.useRealTimers());
afterAll(() => server.stop());

async function outcomeOf(route, fields) {
  const body = { email: user.email, password, ...fields };
  return (await user.send(route, { body })).body.error?.code ?? 'ok';
}
const signIn = (secondFactor) => outcomeOf('signIn', { secondFactor });

test('it counts only once a code from the scanned address confirms it', async () => {
  expect(await outcomeOf('beginSecondFactor', { password: 'no' })).toBe(
    'wrong_password',
  );
  const { uri } = await user.call('beginSecondFactor', { body: { password } });
  expect(await outcomeOf('confirmSecondFactor', { secondFactor: WRONG })).toBe(
    'bad_second_factor',
  );
  expect(await signIn()).toBe('ok');

  const secondFactor = URI.parse(uri).generate();
  expect(await outcomeOf('confirmSecondFactor', { secondFactor })).toBe('ok');
  expect(await signIn()).toBe('second_factor_needed');
  expect(await outcomeOf('beginSecondFactor')).toBe('wrong_state');
});

test('a wrong password reveals no second factor, and spends no code', async () => {
  const [secondFactor] = (await turnOnSecondFactor(user)).recoveryCodes;
  for (const fields of [{}, { secondFactor }]) {
    expect(await outcomeOf('signIn', { ...fields, password: 'no' })).toBe(
      'bad_credentials',
    );
  }
  expect(await signIn(secondFactor)).toBe('ok');
});

test('no code works twice, even when sent twice at once', async () => {
  const { secret, firstCode, recoveryCodes } = await turnOnSecondFactor(user);
  expect(await signIn(firstCode)).toBe('bad_second_factor');
  const asTyped = [
    authenticatorCode(secret, 1).replace(/^.../, '$& '),
    recoveryCodes[0].toLowerCase().replace('-', ' – '),
  ];
  for (const code of asTyped) {
    const outcomes = await Promise.all([signIn(code), signIn(code)]);
    expect(outcomes.sort()).toEqual(['bad_second_factor', 'ok']);
  }
  expect(await user.call('getSecondFactor')).toEqual({
    enabled: true,
    recoveryCodesLeft: 9,
  });
});

test('five wrong codes stop even a right one, for 15 minutes', async () => {
  const { recoveryCodes } = await turnOnSecondFactor(user);
  await Promise.all(Array(5).fill(WRONG).map(signIn));
  expect(await signIn(recoveryCodes[0])).toBe('rate_limited');
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 15 * 60_000 });
  expect(await signIn(recoveryCodes[0])).toBe('ok');
});

test('a password reset needs it too, and leaves it on', async () => {
  const { recoveryCodes } = await turnOnSecondFactor(user);
  await outcomeOf('requestReset');
  const reset = {
    code: await server.codeFor(user.email),
    password: 'a brand new password',
  };
  const confirm = (secondFactor) =>
    outcomeOf('confirmReset', { ...reset, secondFactor });
  expect(await confirm()).toBe('second_factor_needed');
  for (let slips = 0; slips < 4; slips += 1) {
    expect(await confirm(WRONG)).toBe('bad_second_factor');
  }
  expect(await outcomeOf('checkPassword')).toBe('ok');

  expect(await confirm(recoveryCodes[0])).toBe('ok');
  expect(await confirm(recoveryCodes[1])).toBe('bad_code');
  expect(await outcomeOf('signIn', reset)).toBe('second_factor_needed');
});

test('new recovery codes void the old, and turning it off needs both factors', async () => {
  const old = (await turnOnSecondFactor(user)).recoveryCodes;
  const {
    recoveryCodes: [secondFactor],
  } = await user.call('renewRecoveryCodes', {
    body: { password, secondFactor: old[0] },
  });
  const remove = (fields) => outcomeOf('removeSecondFactor', fields);
  expect(await remove({ secondFactor: old[1] })).toBe('bad_second_factor');
  expect(await remove({ secondFactor, password: 'no' })).toBe('wrong_password');
  expect(await remove({ secondFactor })).toBe('ok');
  expect(await signIn()).toBe('ok');

  const { entries } = await user.call('listAccessLog');
  expect(entries.map(({ action }) => action)).toEqual([
    'sign-in',
    'second-factor-off',
    'second-factor-on',
    'sign-in',
  ]);
});

test('neither the secret nor a recovery code is stored or logged in clear', async () => {
  const { secret, recoveryCodes } = await turnOnSecondFactor(user);
  const secrets = [secret, recoveryCodes[0], recoveryCodes[0].replace('-', '')];
  expect(inClear(secrets, everythingIn(server.folder))).toEqual([]);
  expect(inClear(secrets, server.logs.join())).toEqual([]);
});
