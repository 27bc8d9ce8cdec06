import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';

const CHECK_EVERY_MS = 30_000;

function subscribe(check: () => void) {
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** Today's date, which moves on in an app that is left open overnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, () => dayjs().format('YYYY-MM-DD'));
}
