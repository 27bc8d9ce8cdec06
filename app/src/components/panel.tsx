import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SHADOWS, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { SectionHeading } from './sectionHeading';

interface Props extends ViewProps {
  title?: string;
  caption?: string;
  action?: ReactNode;
}

/** The card. */
export function Panel({
  title,
  caption,
  action,
  style,
  children,
  ...rest
}: Props) {
  const { colours, dark } = useTheme();
  return (
    <View
      {...rest}
      style={[
        styles.panel,
        { backgroundColor: colours.card, borderColor: colours.line },
        !dark && styles.shadow,
        style,
      ]}>
      {!!title && (
        <SectionHeading title={title} caption={caption} action={action} flush />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  shadow: { boxShadow: SHADOWS.card },
});
