import dayjs from 'dayjs';
import { t } from 'i18next';
import type { VisitRow } from '../../queries/visits';
import {
  formatLength,
  formatMoment,
  formatTime,
  joinCaption,
} from '../../utils/format';

/** What stands between the visit and a signed note, if anything does. */
function blocker(visit: VisitRow): string | null {
  if (visit.refused) return t('visits.refused');
  if (visit.errorMessage) return visit.errorMessage;
  if (visit.waiting) return t('common.waiting');
  switch (visit.status) {
    case 'recording':
    case 'parked':
      return visit.elsewhere ? t('visits.elsewhere') : null;
    case 'processing':
      return t(`review.progress.${visit.uploading ? 'uploading' : 'writing'}`);
    case 'draft':
      return visit.toCheck
        ? t('review.toCheck', { count: visit.toCheck })
        : null;
    default:
      return null;
  }
}

export function visitCaption(visit: VisitRow, today: string): string {
  const { startedAt, durationSec } = visit;
  const isToday = dayjs(today).isSame(startedAt, 'day');
  return joinCaption(
    isToday ? formatTime(startedAt) : formatMoment(startedAt),
    blocker(visit) ?? (durationSec > 0 && formatLength(durationSec)),
  );
}
