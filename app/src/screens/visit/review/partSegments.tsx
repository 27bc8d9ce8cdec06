import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Content } from '../../../components/layout';
import { Segments } from '../../../components/segments';
import { SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';
import type { Part } from './useReviewScroll';

interface Props {
  codes: number;
  insights: number;
  value: Part;
  onChange: (part: Part) => void;
}

/** The parts of Note review, with how many codes and insights there are. */
export const PartSegments = memo(function PartSegments({
  codes,
  insights,
  ...choice
}: Props) {
  const { t } = useTranslation();
  const { twoPanes } = useTheme();
  const segment = (value: Part, count?: number) => ({
    value,
    count,
    text: t(`review.parts.${value}`),
  });
  return (
    <Content style={[styles.segments, twoPanes && styles.underBar]}>
      <Segments
        {...choice}
        label={t('review.parts.label')}
        options={[
          segment('note'),
          segment('codes', codes),
          segment('insights', insights),
          ...(twoPanes ? [] : [segment('transcript')]),
        ]}
      />
    </Content>
  );
});

const styles = StyleSheet.create({
  segments: { paddingBottom: SPACE.sm },
  underBar: { paddingTop: SPACE.lg },
});
