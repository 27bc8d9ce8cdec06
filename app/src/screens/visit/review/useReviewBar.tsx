import { useTranslation } from 'react-i18next';
import { FileDown } from '../../../components/icons';
import { StatusTag } from '../../../components/statusTag';
import type { VisitView } from '../../../queries/visits';
import {
  formatBirth,
  formatDay,
  formatLength,
  formatMoment,
  joinCaption,
} from '../../../utils/format';
import { useTheme } from '../../../constants/useTheme';
import { VisitMenu } from '../visitMenu';

/** The top bar's contents, with a note or before there is one. */
export function useReviewBar(visit: VisitView, onExportPdf?: () => void) {
  const { t } = useTranslation();
  const { wide, largeText } = useTheme();
  const { patient, startedAt, durationSec, note } = visit;
  const crowded = !wide && (largeText || patient.dob !== null);
  const pdf = { text: t('common.exportPdf'), icon: FileDown };
  return {
    title: patient.displayLabel,
    caption: joinCaption(
      largeText && t(`common.status.${visit.status}`),
      formatBirth(patient.dob),
      crowded ? formatDay(startedAt) : formatMoment(startedAt),
      !crowded && durationSec > 0 && formatLength(durationSec),
      wide && note?.template.name,
    ),
    actions: (
      <>
        {!largeText && <StatusTag status={visit.status} />}
        <VisitMenu
          visit={visit}
          items={onExportPdf && [{ ...pdf, onPress: onExportPdf }]}
        />
      </>
    ),
  };
}
