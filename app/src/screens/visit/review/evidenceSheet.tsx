import type { Utterance } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/appText';
import { Pencil, ScrollText } from '../../../components/icons';
import { Column, Row } from '../../../components/layout';
import { PushButton } from '../../../components/pushButton';
import { Sheet } from '../../../components/sheet';
import { SPACE } from '../../../constants/tokens';
import { provenance } from './provenance';
import { TranscriptLine } from './transcriptLine';
import type { Review, Selection } from './useReview';

/** Each source with the line before it, which is often the question. */
function withLeadIns(evidence: number[]): number[] {
  const indexes = new Set(evidence.flatMap((index) => [index - 1, index]));
  return [...indexes].filter((index) => index >= 0).sort((a, b) => a - b);
}

interface Props {
  review: Review;
  selection: Selection;
  lines: Utterance[];
  onShowLine: (index: number | undefined) => void;
  onClose: () => void;
}

export function EvidenceSheet({
  review,
  selection,
  lines,
  onShowLine,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { title, evidence, sentence, place } = selection;
  const shown = withLeadIns(evidence);

  return (
    <Sheet
      peek
      title={t('review.evidence.title')}
      caption={sentence ? provenance(sentence) : title}
      onClose={onClose}
      footer={
        <Row wrap>
          {place && review.editable && (
            <PushButton
              fill
              small
              kind="outline"
              icon={Pencil}
              text={t('review.evidence.edit')}
              onPress={() => review.edit(place.sectionKey, place.index)}
            />
          )}
          <PushButton
            fill
            small
            kind="soft"
            icon={ScrollText}
            text={t('review.evidence.fullTranscript')}
            onPress={() => onShowLine(shown[0])}
          />
        </Row>
      }>
      <Column gap={SPACE.xs}>
        {shown.map((index) => {
          const line = lines[index];
          const source = evidence.includes(index);
          return (
            line && (
              <TranscriptLine
                key={index}
                line={line}
                index={index}
                source={source}
              />
            )
          );
        })}
        {shown.length === 0 && (
          <AppText tone="inkSoft">{t('review.evidence.none')}</AppText>
        )}
      </Column>
    </Sheet>
  );
}
