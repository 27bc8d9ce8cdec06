import { markedSentences } from '@chartwren/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DockButton } from '../../../components/dockButton';
import { ErrorNotice } from '../../../components/errorNotice';
import { Hint } from '../../../components/hint';
import {
  Check,
  Copy,
  FileDown,
  Info,
  Pencil,
  RefreshCw,
  TriangleAlert,
} from '../../../components/icons';
import { Row } from '../../../components/layout';
import { PushButton } from '../../../components/pushButton';
import { useAction } from '../../../components/useAction';
import { SPACE } from '../../../constants/tokens';
import { useEmrConnection } from '../../../queries/emrConnection';
import { useNoteConflicts } from '../../../queries/notes';
import { finaliseVisit, reopenVisit } from '../../../queries/visitActions';
import { shownVisit } from '../../../queries/visits';
import { vibrate } from '../../../services/haptics';
import { useOnline } from '../../../store/connectionStore';
import { joinCaption } from '../../../utils/format';
import { AddendumButton } from '../../emr/sync/addendumButton';
import { SyncButton } from '../../emr/sync/syncButton';
import { useBlankCheck } from '../../dictate/useBlankCheck';
import { DockStrip } from './dockStrip';
import { NextToSign } from './nextToSign';
import { RegenerateSheet } from './regenerateSheet';
import type { Review } from './useReview';

interface Props {
  review: Review;
  onCheckMarked: () => void;
}

/** What is still open. It is shown, but never stands in the way of Finalise. */
function LooseEnds({ review: { visit } }: { review: Review }) {
  const { t } = useTranslation();
  const cautions = visit.insights.filter(
    ({ severity, state }) => severity === 'caution' && state === 'open',
  ).length;
  const codes = visit.codes.filter(({ state }) => state === 'suggested').length;
  const text = joinCaption(
    cautions > 0 && t('review.open.cautions', { count: cautions }),
    codes > 0 && t('review.open.codes', { count: codes }),
  );
  return text ? (
    <Hint center icon={cautions ? TriangleAlert : Info} text={text} />
  ) : null;
}

function DraftDock({
  review,
  onCheckMarked,
  copy,
}: Props & { copy: ReactNode }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [regenerating, setRegenerating] = useState(false);
  const { visit, note } = review;
  const count = markedSentences(note).length;
  const disputed = useNoteConflicts(visit).length > 0;

  const blanks = useBlankCheck(review, finalise);

  async function finalise() {
    // Closing an editor saves its last keystrokes as one more revision.
    await finaliseVisit((review.editor && shownVisit(visit.id)) ?? visit);
    vibrate('success');
  }

  return (
    <>
      {count > 0 && (
        <DockStrip
          tone="warn"
          icon={TriangleAlert}
          text={t('review.toCheck', { count })}
          next={t('review.check')}
          onPress={onCheckMarked}
        />
      )}
      {blanks.pointer}
      {disputed && (
        <Hint center icon={TriangleAlert} text={t('review.conflict.first')} />
      )}
      {count === 0 && !disputed && <LooseEnds review={review} />}
      <Row gap={SPACE.md} wrap center>
        <DockButton
          icon={RefreshCw}
          text={t('review.regenerate.action')}
          disabled={!online}
          busy={visit.regenerating}
          onPress={() => review.closeEditor(() => setRegenerating(true))}
        />
        {copy}
        <PushButton
          fill
          icon={Check}
          text={t('review.finalise')}
          disabled={count > 0 || disputed || visit.regenerating}
          onPress={() => review.closeEditor(blanks.finaliseOrAsk)}
        />
      </Row>
      {regenerating && (
        <RegenerateSheet visit={visit} onClose={() => setRegenerating(false)} />
      )}
    </>
  );
}

function SignedAction({ review: { visit, exporter } }: { review: Review }) {
  const { t } = useTranslation();
  const hasEmr = useEmrConnection().status !== 'disconnected';
  if (visit.status === 'synced') return <AddendumButton visit={visit} />;
  if (hasEmr) return <SyncButton visit={visit} />;
  return (
    <PushButton
      fill
      icon={FileDown}
      text={t('common.exportPdf')}
      onPress={exporter.pdf}
    />
  );
}

function SignedDock({ review, copy }: { review: Review; copy: ReactNode }) {
  const { t } = useTranslation();
  const { visit } = review;
  const reopen = useAction(() => reopenVisit(visit.id));
  const canReopen = visit.status === 'final' && visit.emrEntries.length === 0;

  return (
    <>
      <ErrorNotice error={reopen.error} />
      <NextToSign after={visit.id} />
      <Row gap={SPACE.md} wrap center>
        {canReopen && (
          <DockButton
            icon={Pencil}
            text={t('common.edit')}
            onPress={reopen.run}
          />
        )}
        {copy}
        <SignedAction review={review} />
      </Row>
    </>
  );
}

export function ReviewDock(props: Props) {
  const { t } = useTranslation();
  const { review } = props;
  const copy = (
    <DockButton
      icon={Copy}
      text={t('common.copy')}
      onPress={() => review.exporter.copy()}
    />
  );
  return (
    <>
      <ErrorNotice error={review.error} />
      {review.visit.status === 'draft' ? (
        <DraftDock {...props} copy={copy} />
      ) : (
        <SignedDock review={review} copy={copy} />
      )}
    </>
  );
}
