import type { Outbox } from '../outbox/outbox';
import type { DiskCache } from '../queries/diskCache';
import type { ChunkStore } from '../recording/chunkStore';
import type { Recorder } from '../recording/recorder';
import type { Vault } from '../storage/vault';

/** What this device holds for one account. Each sign-in builds its own. */
export interface Workspace {
  vault: Vault;
  chunks: ChunkStore;
  outbox: Outbox;
  recorder: Recorder;
  diskCache: DiskCache;
}

let current: Workspace | undefined;

export function setWorkspace(workspace: Workspace | undefined): void {
  current = workspace;
}

export function findWorkspace(): Workspace | undefined {
  return current;
}

export function requireWorkspace(): Workspace {
  if (!current) throw new Error('No account is signed in');
  return current;
}
