import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { Row } from './layout';

interface Props {
  title: string;
  caption?: string;
  action?: ReactNode;
  /** Inside a card, which has its own padding. */
  flush?: boolean;
}

export function SectionHeading({ title, caption, action, flush }: Props) {
  const { largeText } = useTheme();
  return (
    <Row spread wrap={largeText} style={!flush && styles.inset}>
      <AppText variant="heading" heading>
        {title}
      </AppText>
      {!!caption && (
        <AppText variant="caption" tone="inkSoft">
          {caption}
        </AppText>
      )}
      {!!action && (
        <Row gap={0} style={!largeText && styles.action}>
          {action}
        </Row>
      )}
    </Row>
  );
}

/** The small heading over a group of rows. */
export function GroupHeading({ title }: { title: string }) {
  return (
    <AppText
      variant="caption"
      weight={600}
      tone="inkSoft"
      heading
      style={styles.inset}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
  // The action keeps its full target without making the heading taller.
  action: { marginVertical: -SPACE.md },
});
