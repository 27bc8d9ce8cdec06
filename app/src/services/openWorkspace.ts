import type { User } from '@chartwren/core';
import { tellDefinition } from '../outbox/defineOperation';
import { Outbox, type Outcome } from '../outbox/outbox';
import { sendOperation } from '../outbox/sender';
import { recreateTake } from '../queries/dictationActions';
import { DiskCache } from '../queries/diskCache';
import { queryClient } from '../queries/queryClient';
import { recreateVisit } from '../queries/visitActions';
import { forgetVisit } from '../queries/visitCache';
import { ChunkStore } from '../recording/chunkStore';
import { Recorder } from '../recording/recorder';
import '../recording/dictationRecording';
import '../recording/visitRecording';
import { Vault } from '../storage/vault';
import { isOnline } from '../store/connectionStore';
import { showOutbox } from '../store/outboxStore';
import { loadPatient, unloadPatient } from '../store/patientStore';
import { findWorkspace, setWorkspace } from './workspace';

async function settled(outcome: Outcome): Promise<void> {
  const workspace = findWorkspace();
  const { lane, audio, refusal } = outcome.operation;
  tellDefinition(outcome);
  if (outcome.type === 'gone') {
    forgetVisit(lane);
    await workspace?.recorder.erase(lane);
  } else if (audio && refusal?.code === 'not_found') {
    const isVisit = audio.route === 'uploadVisitAudio';
    await (isVisit ? recreateVisit(lane) : recreateTake(lane));
  }
  // The result is on disk before the operation leaves it.
  await workspace?.diskCache.flush();
}

export async function openWorkspace(user: User): Promise<void> {
  const vault = await Vault.open(user.id);
  const chunks = new ChunkStore(vault);
  const diskCache = new DiskCache(vault);
  const outbox = new Outbox(vault, {
    isOnline,
    send: (operation, signal) =>
      sendOperation(operation, chunks, { signal, userId: user.id }),
    settled,
    changed: showOutbox,
  });
  const recorder = new Recorder(vault, chunks, outbox);

  queryClient.clear();
  await Promise.all([
    diskCache.open(),
    outbox.load(),
    loadPatient(vault, user),
  ]);
  setWorkspace({ vault, chunks, outbox, recorder, diskCache });
}

/** Parks the recording and clears cached notes. Audio and the outbox stay. */
export async function closeWorkspace(): Promise<void> {
  const workspace = findWorkspace();
  if (!workspace) return;
  const { vault, outbox, recorder, diskCache } = workspace;
  await recorder.close();
  outbox.close();
  diskCache.close();
  setWorkspace(undefined);
  showOutbox([], {});
  queryClient.clear();
  await Promise.all([diskCache.clear(), unloadPatient(vault)]);
}
