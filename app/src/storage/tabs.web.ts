import type { Tabs } from './types';

/** After a reload, the page that went away holds its locks a moment longer. */
const CLAIM_WAIT_MS = 2_000;

export const tabs: Tabs = {
  exclusively: async (lock, work) => await navigator.locks.request(lock, work),

  claim: (lock) =>
    new Promise((resolve) => {
      const signal = AbortSignal.timeout(CLAIM_WAIT_MS);
      const hold = () => new Promise<void>((release) => resolve(release));
      navigator.locks
        .request(lock, { signal }, hold)
        .catch(() => resolve(null));
    }),

  join<Message>(name: string, hear: (message: Message) => void) {
    let channel: BroadcastChannel | undefined = new BroadcastChannel(name);
    channel.onmessage = ({ data }: MessageEvent<Message>) => hear(data);
    return {
      tell: (message: Message) => channel?.postMessage(message),
      leave() {
        channel?.close();
        channel = undefined;
      },
    };
  },
};
