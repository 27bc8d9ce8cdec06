import type { TextEdit } from '@chartwren/core';
import { Mutex } from 'async-mutex';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { newId } from '../services/ids';

const AUTOSAVE_MS = 600;

interface Versioned {
  text: string;
  version: string | null;
}

/**
 * Autosaves the changes to a dictation or a document. `shown` is the record
 * with all that is queued for it; `queue` must not change between renders.
 */
export function useTextDraft<Saved extends Versioned>(
  shown: Saved,
  queue: (record: Saved, edit: TextEdit) => Promise<void>,
) {
  const [unsaved, setUnsaved] = useState<Saved>();
  const [error, setError] = useState<unknown>(null);
  const [turn] = useState(() => new Mutex());
  const latest = useRef<Saved>(undefined);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** Resolves to false if the text could not be saved. It is still shown. */
  const save = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = undefined;
    return turn.runExclusive(async () => {
      const record = latest.current;
      if (!record) return true;
      const version = newId();
      try {
        await queue(record, {
          text: record.text,
          version,
          basedOn: record.version,
        });
      } catch (failure) {
        setError(failure);
        return false;
      }
      const typedOn = latest.current === record ? undefined : latest.current;
      latest.current = typedOn && { ...typedOn, version };
      setUnsaved(latest.current);
      setError(null);
      return true;
    });
  }, [queue, turn]);

  useEffect(() => {
    const appState = AppState.addEventListener('change', () => void save());
    return () => {
      appState.remove();
      void save();
    };
  }, [save]);

  function change(fields: Partial<Saved>): void {
    latest.current = { ...(latest.current ?? shown), ...fields };
    setUnsaved(latest.current);
    timer.current ??= setTimeout(() => void save(), AUTOSAVE_MS);
  }

  const record = unsaved ?? shown;

  /** Saves what is shown in place of a version that another device saved. */
  function saveOver({ version }: Versioned): Promise<boolean> {
    change({ ...record, version });
    return save();
  }

  return { record, saving: !!unsaved && !error, error, change, save, saveOver };
}
