import { localPatient, type Patient } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/chip';
import { UserRound } from '../../components/icons';
import { Row } from '../../components/layout';
import { PushButton } from '../../components/pushButton';
import { Sheet } from '../../components/sheet';
import { useSchemaForm } from '../../components/useSchemaForm';
import { usePatientStore } from '../../store/patientStore';
import { EmrPatientPicker } from '../emr/patientSearch';
import { IdentifierField, identifierForm } from '../today/identifierField';

interface SheetProps {
  onPick: (patient: Patient) => void;
  onClose: () => void;
}

function PatientSheet({ onPick, onClose }: SheetProps) {
  const { t } = useTranslation();
  const remembered = usePatientStore(({ patient }) => patient);
  const { control, submit } = useSchemaForm(
    identifierForm,
    { identifier: '' },
    ({ identifier }) => Promise.resolve(onPick(localPatient(identifier))),
  );
  return (
    <Sheet
      title={t('dictate.patient.choose')}
      onClose={onClose}
      footer={<PushButton text={t('dictate.patient.use')} onPress={submit} />}>
      {remembered && (
        <Row>
          <Chip
            icon={UserRound}
            text={remembered.displayLabel}
            onPress={() => onPick(remembered)}
          />
        </Row>
      )}
      <EmrPatientPicker onPick={onPick} />
      <IdentifierField control={control} onSubmitEditing={submit} />
    </Sheet>
  );
}

interface Props {
  patient: Patient | null;
  onChange: (patient: Patient | null) => void;
}

export function PatientChip({ patient, onChange }: Props) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const name = patient?.displayLabel ?? t('dictate.patient.none');
  return (
    <>
      <Chip
        icon={UserRound}
        text={name}
        label={t('dictate.patient.change', { name })}
        onPress={() => setChoosing(true)}
        onRemove={patient ? () => onChange(null) : undefined}
      />
      {choosing && (
        <PatientSheet
          onPick={(picked) => {
            onChange(picked);
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
