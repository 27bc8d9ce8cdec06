import type { Appointment, Patient } from '@chartwren/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Link, WifiOff } from '../../../components/icons';
import { Column } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import { Scroller } from '../../../components/scroller';
import { SearchField } from '../../../components/searchField';
import { Tag } from '../../../components/tag';
import { SIZE, SPACE } from '../../../constants/tokens';
import { useEmrConnection } from '../../../queries/emrConnection';
import { isSearchable } from '../../../queries/emrSchedule';
import { useOnline } from '../../../store/connectionStore';
import { rememberPatient, usePatientStore } from '../../../store/patientStore';
import { MicrophoneNotice } from '../../today/microphoneNotice';
import { SelectedPatient } from '../../today/selectedPatient';
import { UnfinishedVisits } from '../../today/unfinishedVisits';
import { formatWeekday } from '../../../utils/format';
import { ExpiredNotice } from '../connection/expiredNotice';
import { PatientMatches } from '../patientSearch';
import { DaySchedule } from './daySchedule';
import { NewVisitButton } from './newVisitButton';
import { TypedVisitButton } from './typedVisit';

function LinkTag() {
  const { t } = useTranslation();
  const online = useOnline();
  const { status } = useEmrConnection();
  if (!online) return <Tag icon={WifiOff} text={t('emr.schedule.offline')} />;
  if (status !== 'connected') return null;
  return (
    <Tag tone="good" icon={Link} text={t('emr.connection.nowConnected')} />
  );
}

export function EmrToday() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPatient = usePatientStore(({ patient }) => patient !== null);
  const [typed, setTyped] = useState('');

  function openBrief(patient: Patient, appointment?: Appointment) {
    setTyped('');
    void rememberPatient(patient);
    navigation.navigate('Brief', { patient, appointment });
  }

  return (
    <Screen
      tab
      scroll={false}
      offlineNotice={false}
      title={t('common.tabs.Today')}
      caption={formatWeekday()}
      actions={<LinkTag />}>
      <MicrophoneNotice />
      <SearchField
        label={t('emr.search.label')}
        value={typed}
        onChangeText={setTyped}
      />
      {isSearchable(typed) ? (
        <Scroller contentContainerStyle={styles.matches}>
          <PatientMatches typed={typed} onPick={openBrief} />
        </Scroller>
      ) : (
        <>
          <DaySchedule
            above={
              <>
                <ExpiredNotice />
                {hasPatient && <SelectedPatient />}
              </>
            }
            below={
              <Column gap={SPACE.md} style={styles.below}>
                <TypedVisitButton />
                <UnfinishedVisits hideWhenEmpty />
              </Column>
            }
            onOpen={(booked) => openBrief(booked.patient, booked)}
          />
          <NewVisitButton />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  matches: { flexGrow: 1, paddingBottom: SPACE.lg },
  // Leaves the last row clear of the floating button.
  below: { paddingBottom: SIZE.control + SPACE.xxxl },
});
