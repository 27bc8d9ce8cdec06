import { localPatient } from '@chartwren/core';
import { AppState } from 'react-native';
import { startVisit } from '../../src/recording/visitRecording';
import { closeWorkspace } from '../../src/services/openWorkspace';
import { startUpkeep } from '../../src/services/upkeep';
import { findWorkspace } from '../../src/services/workspace';
import { restoreSignIn, useSignInStore } from '../../src/store/signInStore';
import { disk } from './disk';
import { framesIn, microphone } from './microphone';
import { server } from './server';

/** Runs the app with no screens, as `DeviceProvider` would, on a fake clock. */
export function runHeadless() {
  let stopUpkeep;
  useSignInStore.subscribe(({ status }, before) => {
    if (status === before.status) return;
    stopUpkeep?.();
    stopUpkeep =
      status === 'signedIn' ? startUpkeep(findWorkspace()) : undefined;
  });
  beforeEach(() => {
    jest.useFakeTimers();
    AppState.currentState = 'active';
  });
}

export const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

export async function setAppState(state) {
  AppState.currentState = state;
  const { calls, results } = AppState.addEventListener.mock;
  calls.forEach(([, listener], index) => {
    if (results[index].value.remove.mock.calls.length === 0) listener(state);
  });
  await pass(0);
}

export async function record(identifier, seconds) {
  const id = await startVisit({
    patient: localPatient(identifier),
    consentAt: new Date().toISOString(),
  });
  await pass(seconds);
  return id;
}

/**
 * Kills the app at this instant: nothing it does from now on reaches the disk
 * or the server. The returned function launches it again.
 */
export function kill() {
  const left = { files: new Map(disk.files), secrets: new Map(disk.secrets) };
  const { offline } = server;
  server.offline = true;
  microphone.halted = true;

  return async function relaunch(damage = () => {}) {
    useSignInStore.setState(useSignInStore.getInitialState());
    await closeWorkspace();
    await pass(0);
    Object.assign(disk, left);
    damage();
    server.offline = offline;
    await restoreSignIn();
    await pass(0);
  };
}

export const restart = (damage) => kill()(damage);

export const framesOnServer = (id) =>
  server.records.audioOf(id).flatMap(framesIn);

export async function framesOnDevice(id) {
  const { chunks } = findWorkspace();
  const frames = [];
  for (const { segment, bytes: end } of (await chunks.take(id)).segments) {
    const parts = [];
    for (let start = 0; start < end; start += parts.at(-1).length) {
      parts.push(
        (await chunks.readFrom(id, { segment, start, end }, end)).bytes,
      );
    }
    frames.push(...framesIn(Buffer.concat(parts)));
  }
  return frames;
}
