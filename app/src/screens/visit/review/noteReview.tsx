import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import type { VisitView } from '../../../queries/visits';
import { announce } from '../../../utils/announce';
import { VisitGate } from '../visitGate';
import { NoteDesk } from './noteDesk';
import { NoteProgress } from './noteProgress';

const VisitReview = memo(function VisitReview({ visit }: { visit: VisitView }) {
  const { t } = useTranslation();
  const { status, note } = visit;
  const announced = useRef(status);

  useEffect(() => {
    if (announced.current !== status) announce(t(`review.became.${status}`));
    announced.current = status;
  }, [status, t]);

  return note ? (
    <NoteDesk visit={visit} note={note} />
  ) : (
    <NoteProgress visit={visit} />
  );
});

export function NoteReview({ route }: ScreenProps<'NoteReview'>) {
  return (
    <VisitGate visitId={route.params.visitId} screen="NoteReview">
      {(visit) => <VisitReview key={visit.id} visit={visit} />}
    </VisitGate>
  );
}
