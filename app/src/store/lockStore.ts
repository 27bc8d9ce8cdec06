import { LIMITS } from '@chartwren/core';
import { z } from 'zod';
import { create } from 'zustand';
import { changeCredentials } from '../services/credentials';
import { ownerCheck } from '../services/ownerCheck';
import { readFlag, writeFlag } from '../storage/flags';
import { usePreferenceStore } from './preferenceStore';

const SAVE_EVERY_MS = 5_000;

interface LockState {
  locked: boolean;
  /** The app is in the app switcher, or behind another one. */
  covered: boolean;
  method: 'device' | 'password';
}

export const useLockStore = create<LockState>(() => ({
  locked: false,
  covered: false,
  method: 'password',
}));

// Stored, so that a reload or a restart is no way round the lock.
const idleSchema = z.object({ activeAt: z.number(), failures: z.number() });
let idle = { activeAt: 0, failures: 0 };
let savedAt = 0;

function save(): Promise<void> {
  savedAt = Date.now();
  // If this is lost, the next start only locks sooner than it had to.
  return writeFlag('lock', idle).catch(() => {});
}

export async function loadLock(): Promise<void> {
  idle = (await readFlag('lock', idleSchema)) ?? { activeAt: 0, failures: 0 };
  useLockStore.setState({ locked: false, method: await ownerCheck.method() });
  lockIfIdle();
}

export function lockNow(): void {
  useLockStore.setState({ locked: true });
  idle.activeAt = 0;
  void save();
  void ownerCheck.method().then((method) => useLockStore.setState({ method }));
}

/** Goes by the wall clock, since timers stand still while a device sleeps. */
export function lockIfIdle(): void {
  if (useLockStore.getState().locked) return;
  const limitMs = usePreferenceStore.getState().lockMinutes * 60_000;
  if (Math.abs(Date.now() - idle.activeAt) >= limitMs) lockNow();
}

export function noteActivity(): void {
  lockIfIdle();
  if (useLockStore.getState().locked) return;
  idle.activeAt = Date.now();
  if (Math.abs(idle.activeAt - savedAt) >= SAVE_EVERY_MS) void save();
}

export function openLock(): Promise<void> {
  idle = { activeAt: Date.now(), failures: 0 };
  useLockStore.setState({ locked: false });
  return save();
}

/** Too many wrong passwords end the sign-in, which the server then guards. */
export async function unlock(password?: string): Promise<boolean> {
  if (await ownerCheck.passes(password)) {
    await openLock();
    return true;
  }
  if (password === undefined) return false;
  idle.failures += 1;
  await save();
  if (idle.failures >= LIMITS.failedSignIns.tries) {
    await changeCredentials(() => null);
  }
  return false;
}
