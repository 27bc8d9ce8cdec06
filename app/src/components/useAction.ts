import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * Runs work on the device for a button: `busy` while it lasts, `error` if it
 * throws. A second tap during the first is ignored.
 */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const run = useLatestCallback((...args: Args): void => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    work(...args)
      .catch(setError)
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  });

  return { run, busy, error, reset: () => setError(null) };
}
