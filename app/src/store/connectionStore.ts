import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

/** Online means that our server answers, whatever the system believes. */
export const useConnectionStore = create(() => ({ online: true }));

export function useOnline(): boolean {
  return useConnectionStore(({ online }) => online);
}

export function isOnline(): boolean {
  return useConnectionStore.getState().online;
}

export function setOnline(online: boolean): void {
  if (online !== isOnline()) useConnectionStore.setState({ online });
}

onlineManager.setEventListener((tell) =>
  useConnectionStore.subscribe(({ online }) => tell(online)),
);
