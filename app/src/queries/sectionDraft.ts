import type { NoteSection } from '@chartwren/core';
import { Mutex } from 'async-mutex';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useRefused } from '../store/outboxStore';
import { changeNote, editOf, shownSection } from './noteChanges';

const AUTOSAVE_MS = 600;

/** Text that is not in the outbox yet, and why if it could not be put there. */
type Unsaved = { text: string; error?: unknown } | null;

/** Saves what is typed into one section, at most once every `AUTOSAVE_MS`. */
class Autosave {
  private typed?: { text: string; over: NoteSection };
  private timer?: ReturnType<typeof setTimeout>;
  private readonly turn = new Mutex();

  constructor(
    private readonly visitId: string,
    private readonly sectionKey: string,
    private readonly show: (unsaved: Unsaved) => void,
  ) {}

  type(text: string, section: NoteSection): void {
    this.typed = { text, over: this.typed?.over ?? section };
    this.show({ text });
    this.timer ??= setTimeout(() => void this.save(), AUTOSAVE_MS);
  }

  /** Resolves to false if the text could not be saved. */
  readonly save = (): Promise<boolean> => {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.turn.runExclusive(async () => {
      if (!this.typed) return true;
      const { text, over } = this.typed;
      try {
        await this.queue(text, over);
      } catch (error) {
        this.show({ text: this.typed.text, error });
        return false;
      }
      if (this.typed.text === text) {
        this.typed = undefined;
        this.show(null);
      } else {
        this.typed.over = { ...over, body: text };
      }
      return true;
    });
  };

  private queue(body: string, over: NoteSection): Promise<void> {
    const { visitId, sectionKey } = this;
    const now = shownSection(visitId, sectionKey);
    // If other text arrived during the typing, naming the older revision makes
    // the server refuse the edit, and the clinician is offered both.
    const { revision } = now?.body === over.body ? now : over;
    return changeNote(visitId, {
      type: 'editSection',
      sectionKey,
      baseRevision: revision,
      body,
    });
  }
}

const open = new Set<Autosave>();

/** Saves every open editor now. False if some text could not be saved. */
export async function saveSectionDrafts(): Promise<boolean> {
  const saved = await Promise.all([...open].map(({ save }) => save()));
  return saved.every(Boolean);
}

export function useSectionDraft(visitId: string, section: NoteSection) {
  const [unsaved, setUnsaved] = useState<Unsaved>(null);
  const autosave = useMemo(
    () => new Autosave(visitId, section.key, setUnsaved),
    [visitId, section.key],
  );
  const refusedText = useRefused(visitId)
    .map(editOf)
    .findLast((edit) => edit?.sectionKey === section.key)?.body;

  useEffect(() => {
    const save = () => void autosave.save();
    const appState = AppState.addEventListener('change', save);
    open.add(autosave);
    return () => {
      appState.remove();
      open.delete(autosave);
      save();
    };
  }, [autosave]);

  const failed = Boolean(unsaved?.error) || refusedText !== undefined;
  const pending = unsaved ? ('saving' as const) : ('saved' as const);
  return {
    text: unsaved?.text ?? refusedText ?? section.body,
    setText: (text: string) => autosave.type(text, section),
    save: autosave.save,
    state: failed ? ('failed' as const) : pending,
    error: unsaved?.error,
  };
}
