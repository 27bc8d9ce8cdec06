import { useTranslation } from 'react-i18next';
import { FileDown } from '../../../components/icons';
import { StatusTag } from '../../../components/statusTag';
import type { VisitView } from '../../../queries/visits';
import {
  formatBirth,
  formatLength,
  formatMoment,
  joinCaption,
} from '../../../utils/format';
import { useTheme } from '../../../constants/useTheme';
import { VisitMenu } from '../visitMenu';

/** The top bar's contents, with a note or before there is one. */
export function useReviewBar(visit: VisitView, onExportPdf?: () => void) {
  const { t } = useTranslation();
  const { wide } = useTheme();
  const { patient, startedAt, durationSec, note } = visit;
  const pdf = { text: t('common.exportPdf'), icon: FileDown };
  return {
    title: patient.displayLabel,
    caption: joinCaption(
      formatBirth(patient.dob),
      formatMoment(startedAt),
      durationSec > 0 && formatLength(durationSec),
      wide && note?.template.name,
    ),
    actions: (
      <>
        <StatusTag status={visit.status} />
        <VisitMenu
          visit={visit}
          items={onExportPdf && [{ ...pdf, onPress: onExportPdf }]}
        />
      </>
    ),
  };
}
