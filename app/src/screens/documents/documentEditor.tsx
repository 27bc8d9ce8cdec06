import {
  documentBlocks,
  pageText,
  type Note,
  type Page,
  type TextEdit,
  type Visit,
  type VisitDocument,
} from '@chartwren/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/confirmDialog';
import { DockButton } from '../../components/dockButton';
import { ErrorNotice } from '../../components/errorNotice';
import { Hint } from '../../components/hint';
import {
  Check,
  Copy,
  FileDown,
  LoaderCircle,
  RefreshCw,
} from '../../components/icons';
import { Row } from '../../components/layout';
import { PushButton } from '../../components/pushButton';
import { RefusedText } from '../../components/refusedText';
import { Screen } from '../../components/screen';
import { useAction } from '../../components/useAction';
import { usePageExport } from '../../components/usePageExport';
import { SPACE } from '../../constants/tokens';
import {
  editDocument,
  paperworkLane,
  writeDocument,
} from '../../queries/documents';
import { useTextDraft } from '../../queries/useTextDraft';
import { recordExport } from '../../queries/visitActions';
import { useRefused } from '../../store/outboxStore';
import { formatDate } from '../../utils/format';
import { DocumentNotice } from './documentNotice';
import { DocumentText } from './documentText';
import { LetterSheet } from './letterSheet';
import { patientLine } from './patientLine';

interface Props {
  visit: Visit;
  note: Note;
  /** With the edits that are queued, and as the server has it. */
  shown: VisitDocument;
  stored: VisitDocument;
  canRegenerate: boolean;
}

export function DocumentEditor({
  visit,
  note,
  shown,
  stored,
  canRegenerate,
}: Props) {
  const { t } = useTranslation();
  const { id, patient } = visit;
  const { kind } = shown;
  const title = t(`documents.kinds.${kind}`);
  const draft = useTextDraft(
    shown,
    useCallback(
      (_document: VisitDocument, body: TextEdit) =>
        editDocument({ params: { id, kind }, body }),
      [id, kind],
    ),
  );
  const refused = useRefused(paperworkLane(id)).filter(
    ({ route, input }) =>
      route === 'editDocument' && input.params.kind === kind,
  );
  const exporter = usePageExport(() => recordExport(id));
  const [step, setStep] = useState<'confirming' | 'addressing'>();
  const regenerate = useAction(async () => {
    await draft.save();
    setStep(kind === 'referral' ? 'addressing' : undefined);
    if (kind !== 'referral') await writeDocument(id, kind, {});
  });
  const page: Page = {
    title,
    details: [
      patientLine(patient),
      t('documents.visitDate', { date: formatDate(visit.localDate) }),
    ],
    blocks: documentBlocks(draft.record.text),
  };
  const edited = shown.edited || draft.record !== shown;

  return (
    <Screen
      title={title}
      caption={patient.displayLabel}
      actions={
        !draft.error &&
        refused.length === 0 && (
          <Hint
            icon={draft.saving ? LoaderCircle : Check}
            text={t(draft.saving ? 'common.saving' : 'common.saved')}
          />
        )
      }
      dock={
        <Row gap={SPACE.md} wrap center>
          <DockButton
            icon={RefreshCw}
            text={t('documents.regenerate')}
            disabled={!canRegenerate}
            busy={regenerate.busy}
            onPress={() => (edited ? setStep('confirming') : regenerate.run())}
          />
          <DockButton
            icon={Copy}
            text={t('common.copy')}
            onPress={() => exporter.copy(pageText(page))}
          />
          <PushButton
            fill
            icon={FileDown}
            text={t('common.exportPdf')}
            onPress={() => exporter.pdf(page)}
          />
        </Row>
      }>
      <DocumentNotice note={note} document={shown} />
      <ErrorNotice error={regenerate.error ?? exporter.error} />
      <RefusedText
        refused={refused}
        theirs={stored.text}
        onKeepMine={() => draft.saveOver(stored)}
      />
      <DocumentText
        name={title}
        text={draft.record.text}
        error={draft.error}
        onChange={(text) => draft.change({ text })}
      />
      <ConfirmDialog
        visible={step === 'confirming'}
        icon={RefreshCw}
        title={t('documents.overwrite.title')}
        message={t('documents.overwrite.message')}
        confirmText={t('documents.regenerate')}
        onConfirm={regenerate.run}
        onCancel={() => setStep(undefined)}
      />
      {step === 'addressing' && (
        <LetterSheet
          before={shown}
          onWrite={(details) => writeDocument(id, kind, details)}
          onClose={() => setStep(undefined)}
        />
      )}
    </Screen>
  );
}
