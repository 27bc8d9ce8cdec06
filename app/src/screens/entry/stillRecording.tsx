import { useTranslation } from 'react-i18next';
import { Mic, MicOff, Pause } from '../../components/icons';
import { Row } from '../../components/layout';
import { Tag } from '../../components/tag';
import { useRecorderStore } from '../../store/recorderStore';
import { formatTimer } from '../../utils/format';

/** Tells how capture is going where the patient must not be named. */
export function StillRecording() {
  const { t } = useTranslation();
  const active = useRecorderStore((state) => state.active !== null);
  const halted = useRecorderStore((state) => state.halted !== null);
  const paused = useRecorderStore(({ phase }) => phase !== 'capturing');
  const timer = useRecorderStore(({ seconds }) => formatTimer(seconds));
  const deaf = useRecorderStore(({ warnings }) =>
    warnings.includes('deadMicrophone'),
  );
  if (!active && !halted) return null;

  return (
    <Row center wrap>
      {!active && <Tag tone="bad" icon={MicOff} text={t('entry.stopped')} />}
      {active && (
        <Tag
          tone={paused ? 'warn' : 'bad'}
          icon={paused ? Pause : Mic}
          text={t(paused ? 'entry.paused' : 'entry.stillRecording', { timer })}
        />
      )}
      {deaf && (
        <Tag
          tone="warn"
          icon={MicOff}
          text={t('recorder.warnings.deadMicrophone.title')}
        />
      )}
    </Row>
  );
}
