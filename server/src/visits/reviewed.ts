import type { Note, Suggestions, Visit } from '@chartwren/core';
import { readUtterances } from '../recordings/utterances';
import type { Owner } from '../storage/owner';
import { storedHistory } from './historyWork';
import type { ReviewInput, VisitLinks } from './links';
import { saveNote } from './noteRows';

const UNREAD_NOTICE =
  "The patient's chart could not be read in full, so cautions may miss what is in it.";
const UNREVIEWED_NOTICE =
  'Codes and cautions could not be worked out for this note. Check them yourself.';

/** Trouble such as a damaged code table must cost nobody a note or an edit. */
export function tryReview(
  links: VisitLinks,
  input: ReviewInput,
): Suggestions | undefined {
  try {
    return links.review(input);
  } catch (error) {
    links.reviewFailed(error);
    return undefined;
  }
}

/** Stores a note with the codes and insights that follow from it. */
export function saveReviewed(
  links: VisitLinks,
  owner: Owner,
  { id, localDate }: Visit,
  note: Note,
  previous: Suggestions | undefined,
): void {
  const history = storedHistory(owner, id);
  const suggestions = tryReview(links, {
    note,
    utterances: readUtterances(owner, id),
    history,
    date: localDate,
    previous,
  });
  const notices = note.notices.filter(
    (text) => text !== UNREAD_NOTICE && text !== UNREVIEWED_NOTICE,
  );
  if (history.incomplete) notices.push(UNREAD_NOTICE);
  if (!suggestions) notices.push(UNREVIEWED_NOTICE);
  saveNote(owner, id, {
    note: { ...note, notices },
    ...(suggestions ?? { codes: previous?.codes ?? [], insights: [] }),
  });
}
