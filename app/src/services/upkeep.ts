import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { forgetVisit, knownVisits } from '../queries/visitCache';
import { discardBrokenImports } from '../recording/importAudio';
import {
  isOnline,
  setOnline,
  useConnectionStore,
} from '../store/connectionStore';
import { lockIfIdle } from '../store/lockStore';
import { checkMicrophone } from '../store/microphoneStore';
import { api } from './api';
import { watchNetwork } from './network';
import type { Workspace } from './workspace';

const IDLE_CHECK_MS = 1_000;
const PROBE_MS = 5_000;

/** A tab that closed may have left work in the outbox. */
const SWEEP_MS = 30_000;

/** Drops this device's audio and notes of visits that were deleted on another. */
async function eraseDeleted({ vault, chunks, recorder }: Workspace) {
  const kept = new Set([
    ...(await chunks.recordingIds()),
    ...knownVisits().keys(),
  ]);
  if (kept.size === 0) return;
  const { userId } = vault;
  const { ids } = await api.call('listDeletedVisits', {}, { userId });
  for (const id of ids.filter((each) => kept.has(each))) {
    forgetVisit(id);
    await recorder.erase(id);
  }
}

/** The work that no screen asks for. Returns the function that stops it. */
export function startUpkeep(workspace: Workspace): () => void {
  let probing = false;

  // The call's only purpose is that its outcome sets `online`.
  async function probe(): Promise<void> {
    if (isOnline()) return;
    probing = true;
    await api.call('getAccount', {}).catch(() => {});
    probing = false;
  }

  function catchUp(): void {
    void workspace.outbox.drain();
    // It runs again at the next reconnection.
    eraseDeleted(workspace).catch(() => {});
  }

  function wake(): void {
    void checkMicrophone();
    // A tab that was recording may have been closed in the meantime.
    void workspace.recorder.recover();
    catchUp();
  }

  const appState = AppState.addEventListener('change', (state) => {
    lockIfIdle();
    focusManager.setFocused(state === 'active');
    if (state === 'active') wake();
  });
  const stops = [
    watchNetwork((connected) => (connected ? void probe() : setOnline(false))),
    useConnectionStore.subscribe(({ online }) => online && catchUp()),
  ];
  const timers = [
    setInterval(lockIfIdle, IDLE_CHECK_MS),
    setInterval(() => probing || void probe(), PROBE_MS),
    setInterval(() => isOnline() && void workspace.outbox.drain(), SWEEP_MS),
  ];

  void discardBrokenImports(workspace);
  wake();

  return () => {
    appState.remove();
    stops.forEach((stop) => stop());
    timers.forEach((timer) => clearInterval(timer));
  };
}
