import { LIMITS } from '@chartwren/core';
import { z } from 'zod';
import { create } from 'zustand';
import { readFlag, writeFlag } from '../storage/flags';

export const LOCK_MINUTES = [1, LIMITS.idleLockMinutes, 15] as const;

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  lockMinutes: z.number().positive().catch(LIMITS.idleLockMinutes),
  clearAudioAfterFinalise: z.boolean().catch(false),
  microphoneExplained: z.boolean().catch(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferenceStore = create(() => preferencesSchema.parse({}));

export async function loadPreferences(): Promise<void> {
  const stored = await readFlag('preferences', preferencesSchema);
  if (stored) usePreferenceStore.setState(stored);
}

export function setPreference(change: Partial<Preferences>): Promise<void> {
  usePreferenceStore.setState(change);
  return writeFlag('preferences', usePreferenceStore.getState());
}
