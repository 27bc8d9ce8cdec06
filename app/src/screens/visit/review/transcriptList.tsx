import type { Utterance } from '@chartwren/core';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { AppText } from '../../../components/appText';
import { Content } from '../../../components/layout';
import { LongList } from '../../../components/longList';
import { SPACE } from '../../../constants/tokens';
import { CorrectionSheet } from './correctionSheet';
import { TranscriptLine } from './transcriptLine';
import type { Review } from './useReview';

interface Props extends Pick<ScrollViewProps, 'onScroll' | 'tabIndex'> {
  review: Review;
  lines: Utterance[];
  header?: ReactElement;
  ref: Ref<FlashListRef<Utterance>>;
}

/** Draws only the lines in view, so hours of talk cost no more than minutes. */
export function TranscriptList({ review, lines, header, ...list }: Props) {
  const { t } = useTranslation();
  const [correcting, setCorrecting] = useState<number>();
  const corrected = correcting === undefined ? undefined : lines[correcting];

  const { selection, editable } = review;
  const renderLine = useCallback<ListRenderItem<Utterance>>(
    ({ item, index }) => (
      <Content style={styles.line}>
        <TranscriptLine
          line={item}
          index={index}
          source={selection?.evidence.includes(index)}
          doubted={selection?.sentence?.supported === false}
          onCorrect={editable ? setCorrecting : undefined}
        />
      </Content>
    ),
    [selection, editable],
  );

  return (
    <>
      <LongList
        {...list}
        data={lines}
        ListHeaderComponent={header}
        renderItem={renderLine}
        ListFooterComponent={
          lines.length > 0 ? (
            <AppText variant="caption" tone="inkSoft" center style={styles.end}>
              {t('review.transcript.end')}
            </AppText>
          ) : null
        }
      />
      {corrected && correcting !== undefined && (
        <CorrectionSheet
          visitId={review.visit.id}
          index={correcting}
          line={corrected}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: SPACE.xs, paddingHorizontal: SPACE.sm },
  end: { padding: SPACE.lg },
});
