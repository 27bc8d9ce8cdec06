import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

const Codes = memo(CodesPanel);
const Insights = memo(InsightsPanel);
const Documents = memo(DocumentsPanel);

interface Props {
  review: Review;
  scroll: ReviewScroll;
  /** Goes above the note, and scrolls away with it. */
  children?: ReactNode;
}

/** Everything above the transcript, in order. */
export function ReviewPanels({ review, scroll, children }: Props) {
  const { t } = useTranslation();
  const { twoPanes } = useTheme();
  const { visit, note } = review;
  // Each autosave changes the visit. The keys that follow it come first.
  const deferred = useDeferredValue(visit);
  const shown = review.editor ? deferred : visit;
  const sections = [...note.sections].sort((a, b) => a.order - b.order);
  const block = (name: Block) => ({
    onLayout: scroll.measure(name),
    style: styles.block,
  });

  return (
    <>
      <View onLayout={scroll.measure('note')}>
        {children}
        <Content style={styles.block}>
          <NoteNotices review={review} />
          <SyncNotice visit={visit} />
          <Hint icon={Pointer} text={t('review.tapHint')} />
          {sections.map((section) => (
            <SectionCard
              key={section.key}
              review={review}
              section={section}
              onReveal={scroll.reveal}
            />
          ))}
          <SyncPanel visit={visit} />
          <Omissions review={review} />
          <ChartLists review={review} />
        </Content>
      </View>
      <Content {...block('codes')}>
        <Codes visit={shown} editable={review.editable} />
      </Content>
      <Content {...block('insights')}>
        <Insights visit={shown} />
      </Content>
      <Content {...block('rest')}>
        <Documents visit={shown} />
      </Content>
      {!twoPanes && (
        <Content style={styles.block}>
          <SectionHeading
            title={t('review.parts.transcript')}
            caption={review.editable ? t('review.transcript.hint') : undefined}
          />
        </Content>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
