import type { Dictation } from '@chartwren/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { ErrorNotice } from '../../components/errorNotice';
import { Column } from '../../components/layout';
import { Scroller } from '../../components/scroller';
import { showToast } from '../../components/toast';
import { useAction } from '../../components/useAction';
import { SPACE } from '../../constants/tokens';
import { blankDictation } from '../../queries/dictationActions';
import { newId } from '../../services/ids';
import { useRecorderStore } from '../../store/recorderStore';
import { MicrophoneNotice } from '../today/microphoneNotice';
import { Composer, type ComposerHandle } from './composer';
import { DictationHistory } from './dictationHistory';

const blank = () => blankDictation(newId());

/** The composer, over the earlier dictations that can be opened in it. */
export function DictationDesk({ hidden }: { hidden: boolean }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(blank);
  const composer = useRef<ComposerHandle>(null);
  const scroller = useRef<ScrollView>(null);
  const frameHeight = useRef(0);

  const open = useAction(async (next?: Dictation) => {
    scroller.current?.scrollTo({ y: 0 });
    if (next?.id === opened.id || !(await composer.current?.close())) return;
    setOpened(next ?? blank());
    if (!next) showToast(t('dictate.saved'));
  });

  /** As a letter grows, its newest words and the Stop button stay in view. */
  function follow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const y = layout.y + layout.height - frameHeight.current;
    const isDictating =
      useRecorderStore.getState().active?.kind === 'dictation';
    if (isDictating && y > 0)
      scroller.current?.scrollTo({ y, animated: false });
  }

  return (
    <Column
      fill
      style={hidden && styles.hidden}
      onLayout={({ nativeEvent }) =>
        (frameHeight.current = nativeEvent.layout.height)
      }>
      <Scroller ref={scroller} contentContainerStyle={styles.content}>
        <MicrophoneNotice />
        <ErrorNotice error={open.error} />
        <Column onLayout={follow}>
          <Composer
            key={opened.id}
            ref={composer}
            opened={opened}
            onSave={() => open.run()}
          />
        </Column>
        <DictationHistory
          openId={opened.id}
          onOpen={open.run}
          onDeleted={(id) =>
            setOpened((now) => (now.id === id ? blank() : now))
          }
        />
      </Scroller>
    </Column>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  content: { gap: SPACE.md, paddingBottom: SPACE.lg },
});
