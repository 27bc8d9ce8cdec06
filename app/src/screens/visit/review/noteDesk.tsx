import { markedSentences, type Note, type Utterance } from '@chartwren/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionDock } from '../../../components/actionDock';
import { Column, Content } from '../../../components/layout';
import { Page } from '../../../components/screen';
import { TopBar } from '../../../components/topBar';
import { SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';
import type { VisitView } from '../../../queries/visits';
import { EvidenceContext } from './evidence';
import { EvidenceSheet } from './evidenceSheet';
import { MarkedSheet } from './markedSheet';
import { PartSegments } from './partSegments';
import { ReviewDock } from './reviewDock';
import { ReviewPanels } from './reviewPanels';
import { TranscriptList } from './transcriptList';
import { TranscriptPane } from './transcriptPane';
import { useReview } from './useReview';
import { useReviewBar } from './useReviewBar';
import { useReviewScroll } from './useReviewScroll';

const NO_LINES: Utterance[] = [];

/** A note with all that belongs to it: one scroll, or two panes when wide. */
export function NoteDesk({ visit, note }: { visit: VisitView; note: Note }) {
  const navigation = useNavigation();
  const { colours, twoPanes, largeText } = useTheme();
  const review = useReview(visit, note);
  const scroll = useReviewScroll();
  const bar = useReviewBar(visit, review.exporter.pdf);

  const { selection, select, deselect, checkingAll, setCheckingAll } = review;
  const evidence = useMemo(() => ({ show: select }), [select]);
  const lines = visit.transcript?.utterances ?? NO_LINES;
  const [firstMarked] = markedSentences(note);
  if (checkingAll && !firstMarked) setCheckingAll(false);
  const selectedMark =
    selection?.sentence?.supported === false && selection.place;
  const inSheet = checkingAll ? firstMarked : selectedMark;

  // Each of these puts a notice above the note, which must not go unseen.
  const toTop = useEffectEvent(() => scroll.jumpTo('note'));
  useEffect(() => {
    if (visit.regenerating || visit.refused) toTop();
  }, [visit.regenerating, visit.refused]);

  function checkMarked() {
    if (!twoPanes) setCheckingAll(true);
    else if (firstMarked) review.selectSentence(firstMarked);
  }
  function showLine(index: number | undefined) {
    deselect();
    if (index === undefined) scroll.jumpTo('transcript');
    else void scroll.list.current?.scrollToIndex({ index, animated: false });
  }

  const segments = (
    <PartSegments
      codes={visit.codes.length}
      insights={visit.insights.length}
      value={scroll.part}
      onChange={scroll.jumpTo}
    />
  );
  const ruled = { backgroundColor: colours.card, borderColor: colours.line };

  return (
    <EvidenceContext value={evidence}>
      <Page>
        <Content style={twoPanes && [styles.wideBar, ruled]}>
          <TopBar {...bar} onBack={() => navigation.goBack()} />
        </Content>
        <View style={styles.panes}>
          <Column fill>
            {!largeText && segments}
            <TranscriptList
              ref={scroll.list}
              review={review}
              lines={twoPanes ? NO_LINES : lines}
              onScroll={scroll.onScroll}
              header={
                <ReviewPanels review={review} scroll={scroll}>
                  {largeText && segments}
                </ReviewPanels>
              }
            />
            <ActionDock>
              <ReviewDock
                review={review}
                onCheckMarked={() => review.closeEditor(checkMarked)}
              />
            </ActionDock>
          </Column>
          {twoPanes && <TranscriptPane review={review} lines={lines} />}
        </View>
      </Page>
      {!twoPanes && inSheet && (
        <MarkedSheet
          review={review}
          place={inSheet}
          lines={lines}
          onClose={deselect}
        />
      )}
      {!twoPanes && !inSheet && selection && (
        <EvidenceSheet
          review={review}
          selection={selection}
          lines={lines}
          onShowLine={showLine}
          onClose={deselect}
        />
      )}
    </EvidenceContext>
  );
}

const styles = StyleSheet.create({
  wideBar: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.xl,
    borderBottomWidth: 1,
  },
  panes: { flex: 1, flexDirection: 'row' },
});
