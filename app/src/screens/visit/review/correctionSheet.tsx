import { roleSchema, type Role, type Utterance } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/chip';
import { ErrorNotice } from '../../../components/errorNotice';
import { Check } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { PushButton } from '../../../components/pushButton';
import { Sheet } from '../../../components/sheet';
import { TextField } from '../../../components/textField';
import { showToast } from '../../../components/toast';
import { useAction } from '../../../components/useAction';
import { correctUtterance } from '../../../queries/visitActions';
import { formatTimer, joinCaption } from '../../../utils/format';
import { speakerName } from './transcriptLine';

const ROLES = roleSchema.exclude(['unknown']).options;

interface Props {
  visitId: string;
  index: number;
  line: Utterance;
  onClose: () => void;
}

/** Corrects who said a line, or a misheard word in it. */
export function CorrectionSheet({ visitId, index, line, onClose }: Props) {
  const { t } = useTranslation();
  const [role, setRole] = useState<Role>(line.role);
  const [text, setText] = useState(line.text);
  const changed = role !== line.role || text !== line.text;

  const save = useAction(async () => {
    await correctUtterance(visitId, index, {
      ...(role !== line.role && { role }),
      ...(text !== line.text && { text }),
    });
    onClose();
    showToast(t('review.transcript.corrected'));
  });

  return (
    <Sheet
      title={t('review.transcript.correct')}
      caption={joinCaption(speakerName(line), formatTimer(line.start))}
      unsaved={changed}
      onClose={onClose}
      footer={
        <PushButton
          text={t('common.save')}
          busy={save.busy}
          onPress={changed ? save.run : onClose}
        />
      }>
      <Row wrap role="group" aria-label={t('review.transcript.speaker')}>
        {ROLES.map((option) => (
          <Chip
            key={option}
            text={t(`review.transcript.roles.${option}`)}
            icon={option === role ? Check : undefined}
            selected={option === role}
            onPress={() => setRole(option)}
          />
        ))}
      </Row>
      <TextField
        multiline
        label={t('review.transcript.words')}
        hint={t('review.transcript.wordsHint')}
        value={text}
        onChangeText={setText}
      />
      <ErrorNotice error={save.error} />
    </Sheet>
  );
}
