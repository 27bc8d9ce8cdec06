import type { QuickPhrase } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Plus } from '../../components/icons';
import { PushButton } from '../../components/pushButton';
import { Screen } from '../../components/screen';
import { Segments } from '../../components/segments';
import { newId } from '../../services/ids';
import { DictationDesk } from './dictationDesk';
import { PhraseList } from './phraseList';
import { PhraseSheet } from './phraseSheet';

const PARTS = ['dictations', 'phrases'] as const;

export function Dictate() {
  const { t } = useTranslation();
  const [part, setPart] = useState<(typeof PARTS)[number]>('dictations');
  const [edited, setEdited] = useState<QuickPhrase>();
  const onPhrases = part === 'phrases';

  return (
    <Screen
      tab
      scroll={false}
      title={t('common.tabs.Dictate')}
      actions={
        onPhrases && (
          <PushButton
            small
            kind="soft"
            icon={Plus}
            text={t('phrases.add')}
            onPress={() => setEdited({ id: newId(), trigger: '', body: '' })}
          />
        )
      }>
      <Segments
        label={t('dictate.parts.label')}
        options={PARTS.map((value) => ({
          value,
          text: t(`dictate.parts.${value}`),
        }))}
        value={part}
        onChange={setPart}
      />
      <DictationDesk hidden={onPhrases} />
      {onPhrases && <PhraseList onEdit={setEdited} />}
      {edited && (
        <PhraseSheet phrase={edited} onClose={() => setEdited(undefined)} />
      )}
    </Screen>
  );
}
