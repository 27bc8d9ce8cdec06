import * as LocalAuthentication from 'expo-local-authentication';
import {
  pass,
  record,
  restart,
  runHeadless,
  setAppState,
} from '../../test/device/phone';
import { SAMPLE_LOGIN, signInForTest } from '../../test/device/signInForTest';
import { lockNow, noteActivity, unlock, useLockStore } from './lockStore';
import { useRecorderStore } from './recorderStore';
import { useSignInStore } from './signInStore';

const isLocked = () => useLockStore.getState().locked;

runHeadless();
beforeEach(() => signInForTest());

test('locks five minutes after the last touch, and capture goes on', async () => {
  await pass(200);
  noteActivity();
  await pass(290);
  await record('PT-0042', 9);
  expect(isLocked()).toBe(false);
  await pass(6);
  expect(isLocked()).toBe(true);
  expect(useRecorderStore.getState().seconds).toBe(15);
});

test.each([6, -60])(
  'locks when the clock has jumped %i minutes',
  async (minutes) => {
    jest.setSystemTime(Date.now() + minutes * 60_000);
    await setAppState('active');
    expect(isLocked()).toBe(true);
  },
);

test("only the device's check unlocks: not a touch or a restart", async () => {
  await restart();
  expect(isLocked()).toBe(false);
  lockNow();
  noteActivity();
  await restart();
  LocalAuthentication.authenticateAsync.mockResolvedValueOnce({
    success: false,
  });
  expect(await unlock()).toBe(false);
  expect(isLocked()).toBe(true);
  expect(await unlock()).toBe(true);
  expect(isLocked()).toBe(false);
});

test('a phone with no passcode asks for the password', async () => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValueOnce(0);
  lockNow();
  await pass(0);
  expect(useLockStore.getState().method).toBe('password');
  expect(await unlock('not it')).toBe(false);
  expect(await unlock(SAMPLE_LOGIN.password)).toBe(true);
});

test('ten wrong passwords end the sign-in', async () => {
  lockNow();
  for (let tries = 0; tries < 10; tries++) {
    expect(useSignInStore.getState().status).toBe('signedIn');
    await unlock('not it');
    await pass(0);
  }
  expect(useSignInStore.getState().status).toBe('expired');
});
