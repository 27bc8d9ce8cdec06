import { emptyDictation, type Dictation } from '@chartwren/core';
import dayjs from 'dayjs';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { ErrorNotice } from '../../components/errorNotice';
import { Scroller } from '../../components/scroller';
import { showToast } from '../../components/toast';
import { useAction } from '../../components/useAction';
import { SPACE } from '../../constants/tokens';
import { newId } from '../../services/ids';
import { MicrophoneNotice } from '../today/microphoneNotice';
import { Composer, type ComposerHandle } from './composer';
import { DictationHistory } from './dictationHistory';

function blank(): Dictation {
  const createdAt = dayjs().format();
  return emptyDictation(newId(), {
    kind: 'quickNote',
    patient: null,
    createdAt,
  });
}

/** The composer, over the earlier dictations that can be opened in it. */
export function DictationDesk({ hidden }: { hidden: boolean }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(blank);
  const composer = useRef<ComposerHandle>(null);
  const scroller = useRef<ScrollView>(null);

  const open = useAction(async (next?: Dictation) => {
    scroller.current?.scrollTo({ y: 0 });
    if (next?.id === opened.id || !(await composer.current?.close())) return;
    setOpened(next ?? blank());
    if (!next) showToast(t('dictate.saved'));
  });
  const onDeleted = useCallback(
    (id: string) => setOpened((now) => (now.id === id ? blank() : now)),
    [],
  );

  return (
    <Scroller
      ref={scroller}
      style={hidden && styles.hidden}
      contentContainerStyle={styles.content}>
      <MicrophoneNotice />
      <ErrorNotice error={open.error} />
      <Composer
        key={opened.id}
        ref={composer}
        opened={opened}
        onSave={() => open.run()}
      />
      <DictationHistory
        openId={opened.id}
        onOpen={open.run}
        onDeleted={onDeleted}
      />
    </Scroller>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  content: { gap: SPACE.md, paddingBottom: SPACE.lg },
});
