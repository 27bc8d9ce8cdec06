import {
  exportHtml,
  exportText,
  type NoteExport,
  type NotePart,
} from '@chartwren/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import { useAction } from '../../../components/useAction';
import { saveSectionDrafts } from '../../../queries/notes';
import { recordExport } from '../../../queries/visitActions';
import { shownVisit } from '../../../queries/visits';
import { copyText } from '../../../services/clipboard';
import { printHtml } from '../../../services/print';
import { useSignInStore } from '../../../store/signInStore';
import { formatDate, formatTime } from '../../../utils/format';

/** Copy and PDF. Both include what was typed a moment ago, and are logged. */
export function useNoteExport(visitId: string) {
  const { t } = useTranslation();
  const clinician = useSignInStore(({ user }) => user?.displayName);

  const { run, error } = useAction(
    async (deliver: (source: NoteExport) => Promise<void>) => {
      const visit = (await saveSectionDrafts()) && shownVisit(visitId);
      if (!visit || !visit.note) return;
      await deliver({
        ...visit,
        note: visit.note,
        clinician,
        patientLabel: visit.patient.displayLabel,
        date: formatDate(visit.localDate),
        addenda: visit.addenda.map(({ createdAt, text }) => ({
          date: `${formatDate(createdAt)} ${formatTime(createdAt)}`,
          text,
        })),
      });
      await recordExport(visitId);
    },
  );

  const exporter = useMemo(
    () => ({
      copy: (part?: NotePart) =>
        run(async (source) => {
          await copyText(exportText(source, part));
          showToast(t('common.copied'));
        }),
      pdf: () =>
        run((source) => printHtml(exportHtml(source), t('review.pdfTitle'))),
    }),
    [run, t],
  );
  return { exporter, error };
}
