import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MOTION, RADIUS, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { Column } from './layout';

const WIDTHS = ['100%', '88%', '96%', '64%'] as const;

/** Holds its room at once, but shows only if the wait is long enough to see. */
export function Skeleton({ lines = 4 }: { lines?: number }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const [shown, setShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setShown(true), MOTION.skeletonAfterMs);
    return () => clearTimeout(timer);
  }, []);

  const backgroundColor = shown ? colours.line : colours.clear;
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap={SPACE.md}
      style={styles.lines}>
      {Array.from({ length: lines }, (_, index) => (
        <View
          key={index}
          style={[
            styles.line,
            { backgroundColor, width: WIDTHS[index % WIDTHS.length] },
          ]}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  lines: { paddingVertical: SPACE.sm, opacity: 0.6 },
  line: { height: 14, borderRadius: RADIUS.round },
});
