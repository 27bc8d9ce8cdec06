import { LIMITS } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { MicOff } from '../../components/icons';
import { Notice } from '../../components/notice';
import { dismissHalt, useRecorderStore } from '../../store/recorderStore';

const FIGURES = {
  hours: LIMITS.recordingSeconds / 3600,
  minutes: LIMITS.recordingWarningSeconds / 60,
  dictationMinutes: LIMITS.dictationSeconds / 60,
  megabytes: LIMITS.lowDiskBytes / 1024 / 1024,
};

export function useHasRecordingAlerts(): boolean {
  return useRecorderStore(
    ({ halted, warnings }) => halted !== null || warnings.length > 0,
  );
}

/** Whatever threatens the recording, or has stopped it. */
export function RecordingAlerts() {
  const { t } = useTranslation();
  const halted = useRecorderStore((state) => state.halted);
  const warnings = useRecorderStore((state) => state.warnings);
  return (
    <>
      {halted && (
        <Notice
          tone="bad"
          title={t(`recorder.halts.${halted.cause}.title`)}
          message={t(`recorder.halts.${halted.cause}.${halted.kind}`, FIGURES)}
          action={{ text: t('common.dismiss'), onPress: dismissHalt }}
        />
      )}
      {warnings.map((warning) => (
        <Notice
          key={warning}
          tone="warn"
          icon={warning === 'deadMicrophone' ? MicOff : undefined}
          title={t(`recorder.warnings.${warning}.title`)}
          message={t(`recorder.warnings.${warning}.message`, FIGURES)}
        />
      ))}
    </>
  );
}
