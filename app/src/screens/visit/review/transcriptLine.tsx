import type { Utterance } from '@chartwren/core';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/appText';
import { Hint } from '../../../components/hint';
import { Icon } from '../../../components/icon';
import { Ear, Phone, Quote, TriangleAlert } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { Touch } from '../../../components/touch';
import { Well } from '../../../components/well';
import { RADIUS, SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';
import { formatTimer, joinCaption } from '../../../utils/format';

export function speakerName({ role, speaker }: Utterance): string {
  return t(`review.transcript.roles.${role}`, { number: speaker + 1 });
}

/** What the recogniser heard where a drug name was mended, or was unsure of. */
function remarksOn({ text, mended = [], unsure = [] }: Utterance): string[] {
  return [
    ...mended
      .filter(({ written }) => text.includes(written))
      .map((words) => t('review.transcript.mended', words)),
    ...unsure
      .filter((word) => text.includes(word))
      .map((word) => t('review.transcript.unsure', { word })),
  ];
}

interface Props {
  line: Utterance;
  index: number;
  /** It supports what is selected. */
  source?: boolean;
  /** It was cited for a marked sentence, but does not bear it out. */
  doubted?: boolean;
  onCorrect?: (index: number) => void;
}

export const TranscriptLine = memo(function TranscriptLine({
  line,
  index,
  source,
  doubted,
  onCorrect,
}: Props) {
  const { colours } = useTheme();
  const time = formatTimer(line.start);

  if (line.gap) {
    return (
      <Well accessible ground="warnTint">
        <Row>
          <Icon
            of={line.gap === 'call' ? Phone : TriangleAlert}
            size={16}
            tone="warn"
          />
          <AppText variant="caption" tone="warn">
            {joinCaption(time, line.text)}
          </AppText>
        </Row>
      </Well>
    );
  }

  const speaker = speakerName(line);
  const remarks = joinCaption(...remarksOn(line));
  const sourceWord =
    source && t(`review.transcript.${doubted ? 'closest' : 'source'}`);
  const tone = source ? 'link' : 'inkSoft';
  const style = [
    styles.line,
    { borderColor: source ? colours.accent : colours.clear },
    source && { backgroundColor: colours.tint },
  ];
  const words = (
    <>
      <Row wrap>
        <AppText variant="caption" weight={600} tone={tone}>
          {speaker}
        </AppText>
        <AppText variant="caption" tone={tone} tabular>
          {time}
        </AppText>
        {source && (
          <Row gap={SPACE.xs} style={styles.source}>
            <Icon of={Quote} size={12} tone="link" />
            <AppText variant="caption" weight={600} tone="link">
              {sourceWord}
            </AppText>
          </Row>
        )}
      </Row>
      <AppText>{line.text}</AppText>
      {!!remarks && <Hint icon={Ear} text={remarks} />}
    </>
  );

  if (!onCorrect) {
    return (
      <View accessible style={style}>
        {words}
      </View>
    );
  }
  return (
    <Touch
      label={t('review.transcript.correctLabel', {
        line: [sourceWord, speaker, time, line.text, remarks]
          .filter(Boolean)
          .join(', '),
      })}
      onPress={() => onCorrect(index)}
      style={style}>
      {words}
    </Touch>
  );
});

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  source: { marginLeft: 'auto' },
});
