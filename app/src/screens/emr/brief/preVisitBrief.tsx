import type { Appointment } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../../components/blankSlate';
import { ErrorNotice } from '../../../components/errorNotice';
import {
  FileText,
  ListChecks,
  Mic,
  RefreshCw,
} from '../../../components/icons';
import { LinkButton } from '../../../components/linkButton';
import { ListRow } from '../../../components/listRow';
import { Panel } from '../../../components/panel';
import { PushButton } from '../../../components/pushButton';
import { Screen } from '../../../components/screen';
import { Skeleton } from '../../../components/skeleton';
import { StatusTag } from '../../../components/statusTag';
import { formatBirth, formatMoment, joinCaption } from '../../../utils/format';
import type { ScreenProps } from '../../../navigation/routes';
import { useOpenVisit } from '../../../navigation/useOpenVisit';
import { useBrief } from '../../../queries/briefs';
import { useVisits } from '../../../queries/visits';
import { hasCode } from '../../../services/apiError';
import { useOnline } from '../../../store/connectionStore';
import { MicrophoneNotice } from '../../today/microphoneNotice';
import { useNewVisit } from '../../today/useNewVisit';
import { TemplatePicker } from '../../templates/templatePicker';
import { ExpiredNotice } from '../connection/expiredNotice';
import { Working } from '../working';
import { BriefSummary } from './briefSummary';
import { Checklist } from './checklist';

function RecordedVisits({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const open = useOpenVisit();
  const { visits } = useVisits({ patientKey: appointment.patientKey });
  const title = t('emr.brief.recorded');
  return visits
    .filter((visit) => visit.appointmentId === appointment.emrAppointmentId)
    .map((visit) => (
      <ListRow
        key={visit.id}
        icon={FileText}
        title={title}
        caption={formatMoment(visit.startedAt)}
        label={`${title}, ${t(`common.status.${visit.status}`)}`}
        tag={<StatusTag status={visit.status} />}
        onPress={() => open(visit)}
      />
    ));
}

export function PreVisitBrief({ route }: ScreenProps<'Brief'>) {
  const { t } = useTranslation();
  const { patient, appointment } = route.params;
  const appointmentId = appointment?.emrAppointmentId;
  const online = useOnline();
  const { brief, build, busy, error } = useBrief(patient.key, appointmentId);
  const visit = useNewVisit();
  const [templateId, setTemplateId] = useState<string>();
  const origin = patient.emrPatientId ? 'chart' : 'notes';
  const building = { busy, disabled: !online, onPress: build };

  return (
    <Screen
      title={patient.displayLabel}
      caption={joinCaption(
        formatBirth(patient.dob),
        appointment && formatMoment(appointment.start),
      )}
      dock={
        <>
          <MicrophoneNotice />
          {visit.sheets}
          <PushButton
            icon={Mic}
            text={t('today.consent.record.start')}
            busy={visit.busy}
            onPress={() => visit.begin({ patient, appointmentId, templateId })}
          />
        </>
      }>
      {origin === 'chart' && <ExpiredNotice />}
      {online && !hasCode(error, 'emr_expired') && (
        <ErrorNotice
          title={t('emr.brief.failed')}
          error={error}
          onRetry={build}
        />
      )}
      {appointment && <RecordedVisits appointment={appointment} />}
      {brief || busy ? (
        <Panel
          title={t('emr.brief.title')}
          action={
            brief && (
              <LinkButton
                {...building}
                icon={RefreshCw}
                text={t('emr.brief.rebuild')}
                label={t('emr.brief.rebuildLabel')}
              />
            )
          }>
          {busy && <Working text={t(`emr.brief.${origin}.reading`)} />}
          {brief ? <BriefSummary brief={brief} /> : <Skeleton />}
        </Panel>
      ) : (
        <BlankSlate
          icon={ListChecks}
          title={t('emr.brief.none')}
          message={online ? undefined : t('emr.brief.noneHint')}
          action={{ ...building, text: t('emr.brief.build') }}
        />
      )}
      {brief && <Checklist brief={brief} />}
      <TemplatePicker value={templateId} onChange={setTemplateId} />
    </Screen>
  );
}
