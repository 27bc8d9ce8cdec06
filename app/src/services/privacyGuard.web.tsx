import { useEffect, type PropsWithChildren } from 'react';
import { noteActivity } from '../store/lockStore';

// A screen reader may send nothing but clicks.
const ACTIVITY = ['pointerdown', 'click', 'keydown', 'input', 'wheel'];

/** Reports use of the page to App lock. */
export function PrivacyGuard({ children }: PropsWithChildren) {
  useEffect(() => {
    const watching = new AbortController();
    const options = { capture: true, passive: true, signal: watching.signal };
    for (const type of ACTIVITY) {
      window.addEventListener(type, noteActivity, options);
    }
    return () => watching.abort();
  }, []);

  return children;
}
