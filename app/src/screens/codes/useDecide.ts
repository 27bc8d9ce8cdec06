import type { Decision } from '@chartwren/core';
import { useState } from 'react';
import { decide } from '../../queries/codes';

/** Unlike `useAction`, it drops no tap: codes are decided in quick succession. */
export function useDecide(visitId: string) {
  const [error, setError] = useState<unknown>(null);
  function onDecide(decision: Decision, onSaved?: () => void): void {
    setError(null);
    decide(visitId, decision).then(onSaved, setError);
  }
  return { onDecide, error };
}
