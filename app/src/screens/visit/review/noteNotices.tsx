import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../components/errorNotice';
import { RefreshCw, WifiOff } from '../../../components/icons';
import { Notice } from '../../../components/notice';
import { OfflineNotice } from '../../../components/offlineNotice';
import { useNoteConflicts, useUndoRegenerate } from '../../../queries/notes';
import { Refusals } from '../refusals';
import { Conflict } from './conflict';
import type { Review } from './useReview';

/** What the clinician should know before reading the note. */
export function NoteNotices({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { visit, note } = review;
  const conflicts = useNoteConflicts(visit);
  const undo = useUndoRegenerate(visit.id);

  return (
    <>
      {visit.waiting ? (
        <Notice
          tone="inkSoft"
          icon={WifiOff}
          title={t('common.waiting')}
          message={t('review.savedHere')}
        />
      ) : (
        <OfflineNotice />
      )}
      {!visit.waiting && !!visit.delay && (
        <Notice
          tone="warn"
          title={t('review.progress.delayed')}
          message={visit.delay}
        />
      )}
      <Refusals visit={visit} />
      {conflicts.map((conflict) => (
        <Conflict key={conflict.sectionKey} {...conflict} />
      ))}
      {note.notices.map((notice, index) => (
        <Notice
          key={index}
          tone="warn"
          title={t('review.notice')}
          message={notice}
        />
      ))}
      {visit.regenerating && (
        <Notice icon={RefreshCw} title={t('review.regenerate.running')} />
      )}
      {review.editable && visit.canUndoRegenerate && (
        <Notice
          icon={RefreshCw}
          title={t('review.regenerate.done')}
          action={{
            text: t('common.undo'),
            label: t('review.regenerate.undo'),
            busy: undo.isPending,
            onPress: () => undo.mutate(),
          }}
        />
      )}
      <ErrorNotice error={undo.error} />
      {visit.status === 'draft' && !!visit.errorMessage && (
        <Notice
          tone="bad"
          title={t('review.regenerate.failed')}
          message={visit.errorMessage}
        />
      )}
    </>
  );
}
