import type { Utterance } from '@chartwren/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/appText';
import { IconButton } from '../../../components/iconButton';
import { ChevronDown, ChevronUp } from '../../../components/icons';
import { Column, Row } from '../../../components/layout';
import { SIZE, SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';
import { provenance } from './provenance';
import { TranscriptList } from './transcriptList';
import type { Review } from './useReview';

interface StepperProps {
  evidence: number[];
  list: { current: FlashListRef<Utterance> | null };
}

/** Scrolls to the first source, and steps through the others. */
function SourceStepper({ evidence, list }: StepperProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState(0);
  const index = evidence.at(step % evidence.length);

  useEffect(() => {
    if (index === undefined) return;
    void list.current?.scrollToIndex({
      index,
      viewPosition: 0.2,
      animated: false,
    });
  }, [index, step, list]);

  if (evidence.length < 2) return null;
  return (
    <>
      <IconButton
        icon={ChevronUp}
        label={t('review.transcript.previousSource')}
        onPress={() => setStep(step - 1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('review.transcript.nextSource')}
        onPress={() => setStep(step + 1)}
      />
    </>
  );
}

interface Props {
  review: Review;
  lines: Utterance[];
}

/** The transcript beside the note, where the selection's sources light up. */
export function TranscriptPane({ review, lines }: Props) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const list = useRef<FlashListRef<Utterance>>(null);
  const { selection } = review;

  function caption(): string {
    if (!selection) {
      return review.editable
        ? t('review.transcript.hint')
        : t('review.evidence.lines', { count: lines.length });
    }
    const { sentence, evidence } = selection;
    return sentence && !(sentence.supported && sentence.origin === 'generated')
      ? provenance(sentence)
      : t('review.transcript.supporting', { count: evidence.length });
  }

  return (
    <Column
      role="region"
      aria-label={t('review.parts.transcript')}
      style={[
        styles.pane,
        { backgroundColor: colours.card, borderColor: colours.line },
      ]}>
      <Row gap={0} style={styles.head}>
        <Column fill>
          <AppText variant="heading" heading>
            {t('review.parts.transcript')}
          </AppText>
          <AppText variant="caption" tone="inkSoft" role="status">
            {caption()}
          </AppText>
        </Column>
        {selection && (
          <SourceStepper
            key={selection.title}
            evidence={selection.evidence}
            list={list}
          />
        )}
      </Row>
      <TranscriptList ref={list} review={review} lines={lines} tabIndex={0} />
    </Column>
  );
}

const styles = StyleSheet.create({
  pane: {
    width: SIZE.transcriptPane,
    paddingHorizontal: SPACE.sm,
    borderLeftWidth: 1,
  },
  head: { minHeight: 76, paddingLeft: SPACE.sm + SPACE.md },
});
