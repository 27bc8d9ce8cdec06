import { create } from 'zustand';
import { microphone } from '../recording/microphone';
import type { MicrophoneAccess } from '../recording/types';

export const useMicrophoneStore = create<{ access: MicrophoneAccess }>(() => ({
  access: 'unasked',
}));

/** Notices a change that was made in the system's settings. */
export async function checkMicrophone(): Promise<void> {
  useMicrophoneStore.setState({ access: await microphone.check() });
}

export async function requestMicrophone(): Promise<boolean> {
  const access = await microphone.request();
  useMicrophoneStore.setState({ access });
  return access === 'granted';
}
