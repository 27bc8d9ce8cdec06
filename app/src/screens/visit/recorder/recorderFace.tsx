import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/appText';
import { Hint } from '../../../components/hint';
import { Mic, Pause, Phone, ShieldCheck } from '../../../components/icons';
import { Column, Row } from '../../../components/layout';
import { LevelMeter } from '../../../components/levelMeter';
import { RecordingTimer } from '../../../components/recordingTimer';
import { StatusTag } from '../../../components/statusTag';
import { Tag } from '../../../components/tag';
import { useLiveRegion } from '../../../components/useLiveRegion';
import { SPACE } from '../../../constants/tokens';
import type { VisitView } from '../../../queries/visits';
import { useRecorderStore } from '../../../store/recorderStore';
import { formatTimer } from '../../../utils/format';

const LOOKS = {
  capturing: { tone: 'bad', icon: Mic },
  paused: { tone: 'warn', icon: Pause },
  call: { tone: 'warn', icon: Phone },
} as const;

/** `idle` means that this device's microphone is not on this visit. */
export type RecorderPhase = keyof typeof LOOKS | 'idle';

const TIMER = {
  variant: 'timer',
  role: 'timer',
  center: true,
  tabular: true,
  // Any larger, and an hour's timer would not fit across a phone.
  maxFontSizeMultiplier: 1.4,
} as const;

interface Props {
  visit: VisitView;
  phase: RecorderPhase;
}

export function RecorderFace({ visit, phase }: Props) {
  const { t } = useTranslation();
  const deaf = useRecorderStore(({ warnings }) =>
    warnings.includes('deadMicrophone'),
  );
  const live =
    phase === 'idle'
      ? undefined
      : { ...LOOKS[phase], text: t(`recorder.phase.${phase}`) };
  useLiveRegion(live?.text);

  return (
    <Column gap={SPACE.xs}>
      <Row role="status" center>
        {live ? <Tag {...live} /> : <StatusTag status={visit.status} />}
      </Row>
      {live ? (
        <RecordingTimer {...TIMER} />
      ) : (
        <AppText {...TIMER}>{formatTimer(visit.durationSec)}</AppText>
      )}
      <LevelMeter flat={!live || deaf} />
      {!visit.elsewhere && (
        <Hint center icon={ShieldCheck} text={t('recorder.assurance')} />
      )}
    </Column>
  );
}
