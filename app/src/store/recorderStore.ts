import { useRecorderStore } from '../recording/recorderState';
import type { Recording } from '../recording/types';
import { requireWorkspace } from '../services/workspace';

export { useRecorderStore };

const recorder = () => requireWorkspace().recorder;

/**
 * Starts the microphone, parking whatever it was recording. `create` queues a
 * new record once the microphone works; without it, audio is appended.
 */
export function startRecording(
  recording: Recording,
  create?: () => Promise<void>,
): Promise<void> {
  return recorder().start(recording, create);
}

export function pauseRecording(): Promise<void> {
  return recorder().pause();
}

export function resumeRecording(): Promise<void> {
  return recorder().resume();
}

export function parkRecording(): Promise<void> {
  return recorder().park();
}

export function finishRecording(kind: Recording['kind'], id: string) {
  return recorder().finish({ kind, id });
}

export function discardRecording(
  kind: Recording['kind'],
  id: string,
): Promise<void> {
  return recorder().discard({ kind, id });
}

export async function continueRecovered(): Promise<void> {
  const { recovered } = useRecorderStore.getState();
  if (!recovered) return;
  const { seconds, ...recording } = recovered;
  await recorder().start(recording);
}

/** Keeps the recovered audio without starting the microphone. */
export function parkRecovered(): Promise<void> {
  return recorder().park();
}

export async function discardRecovered(): Promise<void> {
  const { recovered } = useRecorderStore.getState();
  if (recovered) await recorder().discard(recovered);
}

export function dismissHalt(): void {
  useRecorderStore.setState({ halted: null });
}
