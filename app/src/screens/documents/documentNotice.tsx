import {
  markedSentences,
  type Note,
  type VisitDocument,
} from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';

/** How far the document can be trusted to say what the note does. */
export function DocumentNotice({
  note,
  document,
}: {
  note: Note;
  document: VisitDocument;
}) {
  const { t } = useTranslation();
  const count = markedSentences(note).length;
  if (document.noteRevision !== note.revision) {
    return (
      <Notice
        tone="warn"
        title={t('documents.outdatedTitle')}
        message={t('documents.outdatedHint')}
      />
    );
  }
  if (count > 0) {
    return (
      <Notice
        tone="warn"
        title={t('documents.leftOut', { count })}
        message={t('documents.leftOutHint')}
      />
    );
  }
  return (
    <Notice
      title={t('documents.fromNote')}
      message={t('documents.fromNoteHint')}
    />
  );
}
