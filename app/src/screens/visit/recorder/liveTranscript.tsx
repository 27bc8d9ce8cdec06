import type { Utterance } from '@chartwren/core';
import { useIsFocused } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
} from 'react-native';
import { AppText } from '../../../components/appText';
import { Hint } from '../../../components/hint';
import { AudioLines, ChevronDown, WifiOff } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { LinkButton } from '../../../components/linkButton';
import { Notice } from '../../../components/notice';
import { Panel } from '../../../components/panel';
import { SPACE } from '../../../constants/tokens';
import { useLiveTranscript } from '../../../queries/visits';
import { formatTimer } from '../../../utils/format';

/** Only this many lines are drawn, however long the visit runs. */
const WINDOW = 60;
const NEAR_END = 40;

const Line = memo(function Line(props: { line: Utterance; newest: boolean }) {
  const { start, text, gap } = props.line;
  const calmTone = props.newest ? 'ink' : 'inkSoft';
  return (
    <Row accessible gap={SPACE.md} style={styles.line}>
      <AppText variant="caption" tone="inkSoft" tabular>
        {formatTimer(start)}
      </AppText>
      <AppText fill tone={gap ? 'warn' : calmTone}>
        {text}
      </AppText>
    </Row>
  );
});

interface Props {
  visitId: string;
  listening: boolean;
}

/** Follows the newest line, until the clinician scrolls back. */
export const LiveTranscript = memo(function LiveTranscript({
  visitId,
  listening,
}: Props) {
  const { t } = useTranslation();
  const { utterances, behind } = useLiveTranscript(visitId, useIsFocused());
  const scroller = useRef<ScrollView>(null);
  const lastOffset = useRef(0);
  const [heldAt, setHeldAt] = useState<number>();
  const following = heldAt === undefined;
  const first = heldAt ?? Math.max(0, utterances.length - WINDOW);

  function onScroll(event: NativeScrollEvent) {
    const { y } = event.contentOffset;
    const below = event.contentSize.height - event.layoutMeasurement.height - y;
    if (below < NEAR_END) setHeldAt(undefined);
    else if (y < lastOffset.current) setHeldAt(first);
    lastOffset.current = y;
  }
  const toEnd = () => scroller.current?.scrollToEnd({ animated: false });

  return (
    <Panel
      title={t('recorder.live.title')}
      caption={following ? t('recorder.live.mayChange') : undefined}
      action={
        !following && (
          <LinkButton
            icon={ChevronDown}
            text={t('recorder.live.newest')}
            onPress={toEnd}
          />
        )
      }
      style={styles.panel}>
      {listening && behind && (
        <Notice
          tone="inkSoft"
          icon={WifiOff}
          title={t('recorder.live.behind')}
        />
      )}
      <View style={styles.frame}>
        <ScrollView
          ref={scroller}
          role="group"
          aria-label={t('recorder.live.title')}
          tabIndex={0}
          nestedScrollEnabled
          scrollEventThrottle={100}
          onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
          onContentSizeChange={() => following && toEnd()}
          onLayout={() => following && toEnd()}
          style={styles.scroll}
          contentContainerStyle={styles.lines}>
          {first > 0 && (
            <LinkButton
              text={t('recorder.live.earlier')}
              onPress={() => setHeldAt(Math.max(0, first - WINDOW))}
            />
          )}
          {utterances.slice(first).map((line, index) => (
            <Line
              key={first + index}
              line={line}
              newest={first + index === utterances.length - 1}
            />
          ))}
          {listening && (
            <Hint icon={AudioLines} text={t('recorder.live.listening')} />
          )}
          {!listening && utterances.length === 0 && (
            <Hint icon={AudioLines} text={t('recorder.live.nothing')} />
          )}
        </ScrollView>
      </View>
    </Panel>
  );
});

// A browser would scroll up to make good the lines that leave the window,
// which looks the same as the clinician scrolling back.
const UNANCHORED = { overflowAnchor: 'none' };

const styles = StyleSheet.create({
  scroll: { ...UNANCHORED, position: 'absolute', inset: 0 },
  panel: { flexGrow: 1 },
  frame: { flexGrow: 1, minHeight: 140 },
  lines: { gap: SPACE.md },
  line: { alignItems: 'baseline' },
});
