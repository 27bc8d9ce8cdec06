import { dictationKindSchema, type Dictation } from '@chartwren/core';
import { useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/chip';
import { ErrorNotice } from '../../components/errorNotice';
import { Check, Copy } from '../../components/icons';
import { Row } from '../../components/layout';
import { Panel } from '../../components/panel';
import { PhraseField } from '../../components/phraseField';
import { PushButton } from '../../components/pushButton';
import { RefusedText } from '../../components/refusedText';
import { useAction } from '../../components/useAction';
import { usePageExport } from '../../components/usePageExport';
import { SPACE } from '../../constants/tokens';
import {
  recordDictationExport,
  saveDictation,
} from '../../queries/dictationActions';
import { useDictation } from '../../queries/dictations';
import { useTextDraft } from '../../queries/useTextDraft';
import { startTake } from '../../recording/dictationRecording';
import { requestMicrophone } from '../../store/microphoneStore';
import { useRefused } from '../../store/outboxStore';
import { finishRecording, useRecorderStore } from '../../store/recorderStore';
import { describeError } from '../../utils/describeError';
import { PatientChip } from './patientChip';
import { RecordButton } from './recordButton';
import { TakeStatus } from './takeStatus';

export interface ComposerHandle {
  /** Stops the microphone and saves. False if the text could not be saved. */
  close(): Promise<boolean>;
}

interface Props {
  opened: Dictation;
  onSave: () => void;
  ref: Ref<ComposerHandle>;
}

export function Composer({ opened, onSave, ref }: Props) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(opened);
  const { stored, shown } = useDictation(chosen);
  const draft = useTextDraft(shown, saveDictation);
  const { id, takes } = shown;
  const { kind, patient, text, insertions } = draft.record;
  const liveId = useRecorderStore(
    ({ active }) => takes.find((take) => take.id === active?.id)?.id,
  );
  const refused = useRefused(id);
  const exporter = usePageExport(async () => {
    if (await draft.save()) await recordDictationExport({ params: { id } });
  });

  /** Choosing a kind or a patient is not yet a reason to keep a dictation. */
  function choose(fields: Partial<Dictation>): void {
    if (text || shown.version || takes.length > 0) draft.change(fields);
    else setChosen({ ...chosen, ...fields });
  }

  async function stop(): Promise<void> {
    if (liveId) await finishRecording('dictation', liveId);
  }

  async function start(): Promise<void> {
    if (!(await requestMicrophone())) return;
    // Saving fixes the earlier words, which a phrase edited since would change.
    if (insertions.length > 0) draft.change({});
    if (await draft.save()) await startTake({ ...draft.record, takes });
  }

  const toggle = useAction(liveId ? stop : start);
  useImperativeHandle(ref, () => ({ close: () => stop().then(draft.save) }));

  return (
    <Panel>
      <Row spread wrap gap={0}>
        <Row gap={SPACE.xs} wrap>
          {dictationKindSchema.options.map((option) => (
            <Chip
              key={option}
              text={t(`dictate.kinds.${option}`)}
              icon={option === kind ? Check : undefined}
              selected={option === kind}
              onPress={() => choose({ kind: option })}
            />
          ))}
        </Row>
        <PatientChip
          patient={patient}
          onChange={(picked) => choose({ patient: picked })}
        />
      </Row>
      <RefusedText
        refused={refused}
        theirs={stored.text}
        onKeepMine={() => draft.saveOver(stored)}
      />
      <PhraseField
        hideLabel
        label={t('dictate.text')}
        placeholder={t('dictate.placeholder')}
        value={text}
        spoken={insertions}
        onChangeText={(typed) => draft.change({ text: typed, insertions: [] })}
        error={draft.error ? describeError(draft.error) : undefined}
      />
      <TakeStatus takes={takes} live={!!liveId} />
      <ErrorNotice error={toggle.error ?? exporter.error} />
      <Row gap={SPACE.md} wrap center>
        <PushButton
          fill
          small
          kind="outline"
          icon={Copy}
          text={t('common.copy')}
          disabled={!text}
          onPress={() => exporter.copy(text)}
        />
        <RecordButton
          live={!!liveId}
          busy={toggle.busy}
          onToggle={toggle.run}
        />
        <PushButton
          fill
          small
          kind="soft"
          icon={Check}
          text={t('common.save')}
          disabled={!text && takes.length === 0}
          onPress={onSave}
        />
      </Row>
    </Panel>
  );
}
