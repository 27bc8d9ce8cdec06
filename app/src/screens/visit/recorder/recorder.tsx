import { LIMITS, TOO_SHORT_MESSAGE } from '@chartwren/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorNotice } from '../../../components/errorNotice';
import {
  Check,
  CircleParking,
  Mic,
  MonitorSmartphone,
  Pause,
} from '../../../components/icons';
import { Row } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { PushButton } from '../../../components/pushButton';
import { RoundButton } from '../../../components/roundButton';
import { Screen } from '../../../components/screen';
import { showToast } from '../../../components/toast';
import { useAction } from '../../../components/useAction';
import { SPACE } from '../../../constants/tokens';
import type { ScreenProps } from '../../../navigation/routes';
import type { VisitView } from '../../../queries/visits';
import { finishVisit, resumeVisit } from '../../../recording/visitRecording';
import { requestMicrophone } from '../../../store/microphoneStore';
import {
  parkRecording,
  pauseRecording,
  resumeRecording,
  useRecorderStore,
} from '../../../store/recorderStore';
import { formatBirth, formatMoment, joinCaption } from '../../../utils/format';
import { MicrophoneNotice } from '../../today/microphoneNotice';
import { RecordingAlerts } from '../recordingAlerts';
import { Refusals } from '../refusals';
import { VisitGate } from '../visitGate';
import { VisitMenu } from '../visitMenu';
import { LiveTranscript } from './liveTranscript';
import { RecorderFace, type RecorderPhase } from './recorderFace';

function Controls({
  visit,
  phase,
}: {
  visit: VisitView;
  phase: RecorderPhase;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // During a call the recording resumes by itself, unless Pause is pressed.
  const running = phase === 'capturing' || phase === 'call';

  const toggle = useAction(async () => {
    if (running) await pauseRecording();
    else if (phase === 'paused') await resumeRecording();
    else if (await requestMicrophone()) await resumeVisit(visit);
  });
  const park = useAction(async () => {
    if (phase !== 'idle') await parkRecording();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
    showToast(t('recorder.savedForLater'));
  });
  const finish = useAction(() => finishVisit(visit.id));

  return (
    <>
      <ErrorNotice error={toggle.error ?? park.error ?? finish.error} />
      <Row gap={SPACE.md} wrap style={styles.controls}>
        <PushButton
          fill
          kind="outline"
          icon={CircleParking}
          text={t('recorder.park')}
          busy={park.busy}
          onPress={park.run}
          style={styles.beside}
        />
        <RoundButton
          captioned
          live={running}
          icon={running ? Pause : Mic}
          label={t(running ? 'recorder.pause' : 'recorder.resume')}
          onPress={toggle.run}
        />
        <PushButton
          fill
          kind={running ? 'filled' : 'soft'}
          icon={Check}
          text={t('recorder.finish')}
          busy={finish.busy}
          onPress={finish.run}
          style={styles.beside}
        />
      </Row>
    </>
  );
}

function VisitRecorder({ visit }: { visit: VisitView }) {
  const { t } = useTranslation();
  const phase = useRecorderStore((state) =>
    state.active?.id === visit.id ? state.phase : 'idle',
  );
  const ownsAlerts = useRecorderStore(
    ({ active, halted }) => (active ?? halted)?.id === visit.id,
  );
  const { patient, elsewhere } = visit;
  const parked = phase === 'idle' && !elsewhere;

  return (
    <Screen
      title={patient.displayLabel}
      caption={joinCaption(
        formatBirth(patient.dob),
        formatMoment(visit.startedAt),
      )}
      actions={phase === 'idle' && <VisitMenu visit={visit} />}
      offlineNotice={phase === 'idle'}
      dock={!elsewhere && <Controls visit={visit} phase={phase} />}>
      <RecorderFace visit={visit} phase={phase} />
      {ownsAlerts && <RecordingAlerts />}
      {parked && <MicrophoneNotice />}
      {phase === 'idle' && visit.errorCode === 'too_short' && (
        <Notice
          tone="warn"
          title={TOO_SHORT_MESSAGE}
          message={t('recorder.tooShort', { seconds: LIMITS.minSpeechSeconds })}
        />
      )}
      {elsewhere && (
        <Notice
          icon={MonitorSmartphone}
          title={t('visits.elsewhere')}
          message={t('recorder.elsewhere')}
        />
      )}
      <Refusals visit={visit} />
      <LiveTranscript visitId={visit.id} listening={phase === 'capturing'} />
    </Screen>
  );
}

export function Recorder({ route }: ScreenProps<'Recorder'>) {
  return (
    <VisitGate visitId={route.params.visitId} screen="Recorder">
      {(visit) => <VisitRecorder key={visit.id} visit={visit} />}
    </VisitGate>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-start' },
  beside: { marginTop: 6 },
});
