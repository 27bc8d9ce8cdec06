import type { Patient } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Mic } from '../../../components/icons';
import { PushButton } from '../../../components/pushButton';
import { Sheet } from '../../../components/sheet';
import { SPACE } from '../../../constants/tokens';
import { useSchedule } from '../../../queries/emrSchedule';
import { rememberPatient, usePatientStore } from '../../../store/patientStore';
import { useNewVisit } from '../../today/useNewVisit';
import { EmrPatientPicker } from '../patientSearch';
import { dayOf } from './days';
import { TypedVisitButton } from './typedVisit';

/** Floats over Today. It is for the selected patient, or else asks for one. */
export function NewVisitButton() {
  const { t } = useTranslation();
  const selected = usePatientStore(({ patient }) => patient);
  const booked = useSchedule(dayOf(), false).data?.appointments ?? [];
  const { begin, busy, sheets } = useNewVisit();
  const [asking, setAsking] = useState(false);
  const stopAsking = () => setAsking(false);

  function start(patient: Patient) {
    const [only, another] = booked.filter(
      (one) => one.patientKey === patient.key,
    );
    const appointmentId = another ? undefined : only?.emrAppointmentId;
    begin({ patient, appointmentId });
  }

  return (
    <>
      {sheets}
      <PushButton
        icon={Mic}
        text={t('today.newVisit')}
        label={
          selected
            ? t('emr.schedule.newVisitFor', { name: selected.displayLabel })
            : undefined
        }
        busy={busy}
        onPress={() => (selected ? start(selected) : setAsking(true))}
        style={styles.floating}
      />
      <Sheet
        visible={asking}
        title={t('emr.schedule.whoFor')}
        onClose={stopAsking}
        footer={<TypedVisitButton onLeave={stopAsking} />}>
        <EmrPatientPicker
          onPick={(patient) => {
            stopAsking();
            void rememberPatient(patient);
            start(patient);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: SPACE.lg, bottom: SPACE.lg },
});
