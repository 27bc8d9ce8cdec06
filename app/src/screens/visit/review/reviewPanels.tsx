import { sectionsInOrder } from '@chartwren/core';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Hint } from '../../../components/hint';
import { Pointer } from '../../../components/icons';
import { Content } from '../../../components/layout';
import { SectionHeading } from '../../../components/sectionHeading';
import { SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';
import { CodesPanel } from '../../codes/codesPanel';
import { InsightsPanel } from '../../codes/insightsPanel';
import { DocumentsPanel } from '../../documents/documentsPanel';
import { SyncNotice } from '../../emr/sync/syncNotice';
import { SyncPanel } from '../../emr/sync/syncPanel';
import { ChartLists } from './chartLists';
import { NoteNotices } from './noteNotices';
import { Omissions } from './omissions';
import { SectionCard } from './sectionCard';
import type { Review } from './useReview';
import type { Block, ReviewScroll } from './useReviewScroll';

interface Props {
  review: Review;
  scroll: ReviewScroll;
  /** Goes above the note, and scrolls away with it. */
  children?: ReactNode;
}

/** Codes, insights and documents, and the heading of the transcript. */
function AfterNote({ review, scroll }: Props) {
  const { t } = useTranslation();
  const { twoPanes } = useTheme();
  const { visit, note, editable } = review;
  const block = (name: Block) => ({
    onLayout: scroll.measure(name),
    style: styles.block,
  });

  return (
    <>
      <Content {...block('codes')}>
        <CodesPanel
          visitId={visit.id}
          codes={visit.codes}
          date={visit.localDate}
          editable={editable}
        />
      </Content>
      <Content {...block('insights')}>
        <InsightsPanel
          visitId={visit.id}
          insights={visit.insights}
          readOnly={visit.status === 'synced'}
        />
      </Content>
      <Content {...block('rest')}>
        <DocumentsPanel visitId={visit.id} noteRevision={note.revision} />
      </Content>
      {!twoPanes && (
        <Content style={styles.block}>
          <SectionHeading
            title={t('review.parts.transcript')}
            caption={editable ? t('review.transcript.hint') : undefined}
          />
        </Content>
      )}
    </>
  );
}

/** Everything above the transcript, in order. The note is painted first. */
export function ReviewPanels({ review, scroll, children }: Props) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const notePainted = useDeferredValue(true, false);
  const { visit, note, editor } = review;
  const place = review.selection?.place;

  return (
    <>
      <View onLayout={scroll.measure('note')}>
        {children}
        <Content style={styles.block}>
          <NoteNotices review={review} />
          <SyncNotice visit={visit} />
          <Hint icon={Pointer} text={t('review.tapHint')} />
          {sectionsInOrder(note.sections).map((section) => (
            <SectionCard
              key={section.key}
              review={review.controls}
              section={section}
              editor={editor?.sectionKey === section.key ? editor : undefined}
              selected={
                place?.sectionKey === section.key ? place.index : undefined
              }
              onReveal={scroll.reveal}
            />
          ))}
          <SyncPanel visit={visit} />
          <Omissions review={review} />
          <ChartLists review={review} />
        </Content>
      </View>
      {notePainted ? (
        <AfterNote review={review} scroll={scroll} />
      ) : (
        <View style={{ height }} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
