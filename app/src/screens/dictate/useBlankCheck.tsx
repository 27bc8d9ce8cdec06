import { countBlanks, sectionsInOrder, type Note } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/confirmDialog';
import { TextCursorInput } from '../../components/icons';
import { shownVisit } from '../../queries/visits';
import { DockStrip } from '../visit/review/dockStrip';
import type { Review } from '../visit/review/useReview';

function withBlanks(note: Note) {
  return sectionsInOrder(note.sections).filter(
    ({ body }) => countBlanks(body) > 0,
  );
}

/** Points out a note's `***` blanks, and asks before it is finalised with any. */
export function useBlankCheck(review: Review, finalise: () => Promise<void>) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const sections = withBlanks(review.note);
  const count = countBlanks(sections.map(({ body }) => body).join('\n'));
  const counted = t('phrases.blanks', { count });

  function fillIn(): void {
    const [first] = sections;
    setAsking(false);
    if (first) review.edit(first.key);
  }

  async function finaliseOrAsk(): Promise<void> {
    // The editor that has just closed may have added a blank, or filled one.
    const note = shownVisit(review.visit.id)?.note ?? review.note;
    if (withBlanks(note).length > 0) setAsking(true);
    else await finalise();
  }

  const pointer = count > 0 && (
    <>
      <DockStrip
        tone="warn"
        icon={TextCursorInput}
        text={counted}
        next={t('phrases.fillIn')}
        onPress={fillIn}
      />
      <ConfirmDialog
        visible={asking}
        danger={false}
        icon={TextCursorInput}
        title={counted}
        message={t('phrases.finalise.message', {
          sections: sections.map(({ title }) => title).join(', '),
        })}
        cancelText={t('phrases.fillIn')}
        confirmText={t('phrases.finalise.anyway')}
        onCancel={fillIn}
        onConfirm={() => {
          setAsking(false);
          review.closeEditor(finalise);
        }}
      />
    </>
  );
  return { pointer, finaliseOrAsk };
}
