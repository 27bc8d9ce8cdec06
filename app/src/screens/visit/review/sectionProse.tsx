import { BULLET, isEmptyBody, type SectionText } from '@chartwren/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View, type TextProps } from 'react-native';
import { AppText } from '../../../components/appText';
import { FONTS, SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';
import { noteLines, type Piece } from './noteLines';

interface SentenceProps extends TextProps {
  marked?: boolean;
  selected?: boolean;
}

/** A run of prose that stands out when it is marked or selected. */
export function SentenceText({ marked, selected, ...text }: SentenceProps) {
  const { colours } = useTheme();
  return (
    <Text
      {...text}
      style={[
        (marked || selected) && styles.underlined,
        selected && {
          backgroundColor: colours.tint,
          textDecorationColor: colours.action,
        },
        marked && {
          color: colours.warn,
          backgroundColor: colours.warnTint,
          textDecorationColor: colours.warnLine,
        },
      ]}
    />
  );
}

interface Props {
  section: SectionText;
  selected?: number;
  onSelect?: (index: number, pageY: number) => void;
}

export function SectionProse({ section, selected, onSelect }: Props) {
  const { t } = useTranslation();
  const lines = useMemo(() => noteLines(section), [section]);

  if (isEmptyBody(section.body)) {
    return (
      <AppText variant="prose" tone="inkSoft">
        {section.body.trim() || t('review.section.empty')}
      </AppText>
    );
  }

  function renderPiece({ text, index }: Piece, key: number) {
    if (index === undefined) {
      const isLabel = text.trimEnd().endsWith(':');
      return (
        <Text key={key} style={isLabel && styles.label}>
          {text}
        </Text>
      );
    }
    return (
      <SentenceText
        key={key}
        marked={!section.sentences[index]?.supported}
        selected={index === selected}
        onPress={
          onSelect && ((event) => onSelect(index, event.nativeEvent.pageY))
        }>
        {text}
      </SentenceText>
    );
  }

  return (
    <View>
      {lines.map(({ kind, apart, pieces }, key) => (
        <View key={key} style={[styles.line, apart && styles.apart]}>
          {kind === 'bullet' && (
            <AppText
              variant="prose"
              tone="inkSoft"
              aria-hidden
              style={styles.bullet}>
              {BULLET}
            </AppText>
          )}
          <AppText variant="prose" weight={kind === 'heading' ? 600 : 400} fill>
            {pieces.map(renderPiece)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  apart: { marginTop: SPACE.md },
  bullet: { flexShrink: 0, paddingHorizontal: SPACE.xs },
  label: { fontFamily: FONTS[600] },
  underlined: { textDecorationLine: 'underline' },
});
