import type { Visit } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/confirmDialog';
import { showToast } from '../../components/toast';
import { useAction } from '../../components/useAction';
import { deleteVisit } from '../../recording/visitRecording';
import { formatLength, formatMoment } from '../../utils/format';

interface Props {
  visit: Visit;
  onDeleted?: () => void;
  onClose: () => void;
}

function DeleteVisit({ visit, onDeleted, onClose }: Props) {
  const { t } = useTranslation();
  const deletion = useAction(async () => {
    await deleteVisit(visit.id);
    onClose();
    onDeleted?.();
    showToast(t('visits.delete.done'));
  });
  const lost = t('visits.delete.message', {
    when: formatMoment(visit.startedAt),
    length: formatLength(visit.durationSec),
  });
  return (
    <ConfirmDialog
      title={t('visits.delete.title', { name: visit.patient.displayLabel })}
      message={visit.syncedAt ? `${lost} ${t('visits.delete.emrStays')}` : lost}
      confirmText={t('common.delete')}
      busy={deletion.busy}
      error={deletion.error}
      onConfirm={deletion.run}
      onCancel={onClose}
    />
  );
}

/** `ask` opens the confirmation, which the caller renders as `dialog`. */
export function useDeleteVisit(onDeleted?: () => void) {
  const [visit, setVisit] = useState<Visit>();
  const ask: (visit: Visit) => void = setVisit;
  const dialog = visit && (
    <DeleteVisit
      visit={visit}
      onDeleted={onDeleted}
      onClose={() => setVisit(undefined)}
    />
  );
  return { ask, dialog };
}
