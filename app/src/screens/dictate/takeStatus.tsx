import { isBeingHeard, type DictationTake } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/errorNotice';
import { Hint } from '../../components/hint';
import { Info, LoaderCircle, WifiOff } from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { LevelMeter } from '../../components/levelMeter';
import { Notice } from '../../components/notice';
import { RecordingTimer } from '../../components/recordingTimer';
import { useAction } from '../../components/useAction';
import { useOnline } from '../../store/connectionStore';
import { retryOperation, useRefused } from '../../store/outboxStore';
import { finishRecording } from '../../store/recorderStore';

interface Props {
  takes: DictationTake[];
  live: boolean;
}

/** Where the dictation's audio stands: recording, waiting, being read or failed. */
export function TakeStatus({ takes, live }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const unheard = takes.some(isBeingHeard);
  const failed = takes.filter(({ state }) => state === 'failed');
  const refused = useRefused().filter(({ lane }) =>
    takes.some(({ id }) => id === lane),
  );
  const cause = failed[0]?.errorMessage ?? refused[0]?.refusal.message;
  const retry = useAction(async () => {
    for (const operation of refused) await retryOperation(operation);
    for (const { id } of failed) await finishRecording('dictation', id);
  });

  return (
    <>
      {live && (
        <>
          <Row>
            <RecordingTimer role="timer" tone="bad" weight={600} />
            <Column fill>
              <LevelMeter />
            </Column>
          </Row>
          <Hint icon={Info} text={t('dictate.commands')} />
        </>
      )}
      {unheard && !online && (
        <Notice
          tone="inkSoft"
          icon={WifiOff}
          title={t('common.waiting')}
          message={t('dictate.waitingHint')}
        />
      )}
      {unheard && online && !live && (
        <Notice icon={LoaderCircle} title={t('dictate.transcribing')} />
      )}
      {!!cause && (
        <Notice
          tone="bad"
          title={t('dictate.failed')}
          message={`${t('dictate.failedHint')} ${cause}`}
          action={{ text: t('common.retry'), onPress: retry.run }}
        />
      )}
      <ErrorNotice error={retry.error} />
    </>
  );
}
