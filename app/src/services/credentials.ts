import { signedInSchema, type SignedIn } from '@chartwren/core';
import { keyStore } from '../storage/keyStore';
import { tabs } from '../storage/tabs';

const NAME = 'credentials';

const listeners = new Set<() => void>();
const notify = () => listeners.forEach((listener) => listener());
const otherTabs = tabs.join<null>(NAME, notify);

export async function readCredentials(): Promise<SignedIn | null> {
  const text = await keyStore.get(NAME);
  return text === null ? null : signedInSchema.parse(JSON.parse(text));
}

/** One change at a time across all tabs, each seeing the one before it. */
export function changeCredentials(
  change: (
    stored: SignedIn | null,
  ) => Promise<SignedIn | null> | SignedIn | null,
): Promise<SignedIn | null> {
  return tabs.exclusively(NAME, async () => {
    const before = await readCredentials();
    const after = await change(before);
    if (after === before) return after;
    if (after) await keyStore.set(NAME, JSON.stringify(after));
    else await keyStore.remove(NAME);
    otherTabs.tell(null);
    notify();
    return after;
  });
}

export function watchCredentials(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
