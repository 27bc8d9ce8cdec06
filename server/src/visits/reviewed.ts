import type { Note, Visit } from '@chartwren/core';
import { readUtterances } from '../recordings/utterances';
import type { Owner } from '../storage/owner';
import { storedHistory } from './historyWork';
import type { Suggestions, VisitLinks } from './links';
import { saveNote } from './noteRows';

/** Stores a note with the codes and insights that follow from it. */
export function saveReviewed(
  links: VisitLinks,
  owner: Owner,
  { id, localDate }: Visit,
  note: Note,
  previous: Suggestions | undefined,
): void {
  const suggestions = links.review({
    note,
    utterances: readUtterances(owner, id),
    history: storedHistory(owner, id),
    date: localDate,
    previous,
  });
  saveNote(owner, id, { note, ...suggestions });
}
