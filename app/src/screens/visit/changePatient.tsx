import { localPatient, type Patient, type Visit } from '@chartwren/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/confirmDialog';
import { UserRound } from '../../components/icons';
import { PushButton } from '../../components/pushButton';
import { Sheet } from '../../components/sheet';
import { showToast } from '../../components/toast';
import { useAction } from '../../components/useAction';
import { changePatient } from '../../queries/visitActions';
import { formatBirth, joinCaption } from '../../utils/format';
import { EmrPatientPicker } from '../emr/patientSearch';
import { IdentifierField, identifierForm } from '../today/identifierField';

function describe({ displayLabel, dob }: Patient): string {
  return joinCaption(displayLabel, formatBirth(dob));
}

interface Props {
  visit: Visit;
  onClose: () => void;
}

export function ChangePatient({ visit, onClose }: Props) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Patient>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(identifierForm),
    defaultValues: { identifier: '' },
  });
  const choose = () =>
    void handleSubmit(({ identifier }) =>
      setChosen(localPatient(identifier)),
    )();
  const move = useAction(async (patient: Patient) => {
    await changePatient(visit.id, patient);
    onClose();
    showToast(t('review.move.done'));
  });

  if (chosen) {
    const names = { from: describe(visit.patient), to: describe(chosen) };
    const reopens = visit.status === 'final' ? t('review.move.reopens') : '';
    return (
      <ConfirmDialog
        icon={UserRound}
        danger={false}
        title={t('review.move.confirm')}
        message={`${t('review.move.message', names)} ${reopens}`.trim()}
        confirmText={t('review.move.action')}
        busy={move.busy}
        error={move.error}
        onConfirm={() => move.run(chosen)}
        onCancel={() => setChosen(undefined)}
      />
    );
  }
  return (
    <Sheet
      title={t('review.move.action')}
      caption={t('review.move.now', { name: describe(visit.patient) })}
      onClose={onClose}
      footer={<PushButton text={t('review.move.next')} onPress={choose} />}>
      <EmrPatientPicker onPick={setChosen} />
      <IdentifierField control={control} onSubmitEditing={choose} />
    </Sheet>
  );
}
