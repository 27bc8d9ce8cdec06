import { markedSentences, type Utterance } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/appText';
import { GroupHeading } from '../../../components/sectionHeading';
import { Panel } from '../../../components/panel';
import { Sheet } from '../../../components/sheet';
import { useLiveRegion } from '../../../components/useLiveRegion';
import { joinCaption } from '../../../utils/format';
import { MarkedChoices } from './markedChoices';
import { SentenceText } from './sectionProse';
import { TranscriptLine } from './transcriptLine';
import { sectionOf, type Review, type SentencePlace } from './useReview';

interface Props {
  review: Review;
  place: SentencePlace;
  lines: Utterance[];
  onClose: () => void;
}

export function MarkedSheet({ review, place, lines, onClose }: Props) {
  const { t } = useTranslation();
  const all = markedSentences(review.note);
  const at = all.findIndex(
    ({ sectionKey, index }) =>
      sectionKey === place.sectionKey && index === place.index,
  );
  const marked = all[at];
  useLiveRegion(marked?.sentence.text);
  if (!marked) return null;
  const { text, doubt, evidence } = marked.sentence;

  return (
    <Sheet
      title={t('review.marked.title')}
      caption={joinCaption(
        sectionOf(review.note, place.sectionKey)?.title,
        t('review.marked.position', { at: at + 1, total: all.length }),
      )}
      onClose={onClose}
      footer={<MarkedChoices review={review} marked={marked} />}>
      <Panel role="status">
        <AppText variant="prose">
          <SentenceText marked>{text}</SentenceText>
        </AppText>
      </Panel>
      <AppText tone="inkSoft">
        {doubt ?? t('review.marked.unsupported')} {t('review.marked.advice')}
      </AppText>
      {evidence.length > 0 && (
        <GroupHeading title={t('review.marked.nearest')} />
      )}
      {evidence.map((index) => {
        const line = lines[index];
        return line && <TranscriptLine key={index} line={line} index={index} />;
      })}
    </Sheet>
  );
}
