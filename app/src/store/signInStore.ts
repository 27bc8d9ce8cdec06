import type { RouteInput, SignedIn, User } from '@chartwren/core';
import { Mutex } from 'async-mutex';
import { api } from '../services/api';
import {
  changeCredentials,
  readCredentials,
  watchCredentials,
} from '../services/credentials';
import { closeWorkspace, openWorkspace } from '../services/openWorkspace';
import { ownerCheck } from '../services/ownerCheck';
import { deviceName, loadDeviceId } from '../services/thisDevice';
import { findWorkspace } from '../services/workspace';
import { tabs } from '../storage/tabs';
import { loadLock, openLock } from './lockStore';
import { checkMicrophone } from './microphoneStore';
import { loadPreferences } from './preferenceStore';
import { loadServerAddress } from './serverStore';
import { useSignInStore } from './signInState';

/** How long sign-out waits for each of its calls to the server. */
const PARTING_MS = 3_000;

type Form<N extends 'signIn' | 'confirmSignUp' | 'confirmReset'> = Omit<
  RouteInput<N>['body'],
  'device'
> & { password: string };

export { useSignInStore };

const turn = new Mutex();
const otherTabs = tabs.join<null>('sign-out', () => void leave());

/** Brings this tab in line with the stored credentials, whoever changed them. */
function follow(): Promise<void> {
  return turn.runExclusive(async () => {
    const user = (await readCredentials())?.user;
    const workspace = findWorkspace();
    if (!user) {
      useSignInStore.setState({ status: workspace ? 'expired' : 'signedOut' });
      // The device may have been revoked because it was lost.
      await workspace?.diskCache.clear();
      return;
    }
    if (workspace?.vault.userId !== user.id) {
      await closeWorkspace();
      await openWorkspace(user);
    }
    if (useSignInStore.getState().status !== 'signedIn') await loadLock();
    useSignInStore.setState({ status: 'signedIn', user });
  });
}

watchCredentials(() => {
  if (useSignInStore.getState().status !== 'loading') void follow();
});

export async function restoreSignIn(): Promise<void> {
  const [deviceId] = await Promise.all([
    loadDeviceId(),
    loadServerAddress(),
    loadPreferences(),
    checkMicrophone(),
  ]);
  useSignInStore.setState({ deviceId });
  await follow();
}

function withDevice<Body>(body: Body) {
  const device = { id: useSignInStore.getState().deviceId, name: deviceName() };
  return { body: { ...body, device } };
}

async function enter(signedIn: SignedIn, password: string): Promise<void> {
  await Promise.all([ownerCheck.learn(password), openLock()]);
  await changeCredentials(() => signedIn);
  await follow();
}

export async function signIn(form: Form<'signIn'>): Promise<void> {
  await enter(await api.call('signIn', withDevice(form)), form.password);
}

export async function signUp(
  body: RouteInput<'signUp'>['body'],
): Promise<void> {
  await api.call('signUp', { body });
}

export async function confirmSignUp(
  form: Form<'confirmSignUp'>,
): Promise<void> {
  await enter(await api.call('confirmSignUp', withDevice(form)), form.password);
}

export async function requestReset(body: { email: string }): Promise<void> {
  await api.call('requestReset', { body });
}

export async function confirmReset(form: Form<'confirmReset'>): Promise<void> {
  await enter(await api.call('confirmReset', withDevice(form)), form.password);
}

export async function storeUser(user: User): Promise<void> {
  await changeCredentials((stored) =>
    stored?.user.id === user.id ? { ...stored, user } : stored,
  );
}

function leave(): Promise<void> {
  return turn.runExclusive(async () => {
    await changeCredentials(() => null);
    await ownerCheck.forget();
    useSignInStore.setState({ status: 'signedOut', user: null });
    await closeWorkspace();
  });
}

/** Gives a call a moment. Signing out must also work with no server. */
function briefly(work?: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PARTING_MS);
    void Promise.allSettled([work]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Unsent audio and edits stay, encrypted, until this account returns. */
export async function signOut(): Promise<void> {
  await findWorkspace()?.recorder.park();
  await briefly(findWorkspace()?.outbox.drain());
  await briefly(api.call('signOut', {}));
  otherTabs.tell(null);
  await leave();
}

export async function deleteAccount(password: string): Promise<void> {
  const workspace = findWorkspace();
  await api.call('deleteAccount', { body: { password } });
  otherTabs.tell(null);
  await leave();
  await workspace?.vault.destroy();
}
