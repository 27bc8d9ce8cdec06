import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColourName, TypeName, Weight } from '../constants/tokens';
import { typeStyle } from '../constants/typeStyle';
import { useTheme } from '../constants/useTheme';

interface Props extends TextProps {
  variant?: TypeName;
  tone?: ColourName;
  weight?: Weight;
  /** Its level in the outline that screen readers offer; `true` is 2. */
  heading?: boolean | 1 | 2 | 3;
  center?: boolean;
  /** Takes the rest of its row. */
  fill?: boolean;
  /** Figures of equal width, for times. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  weight,
  heading,
  center,
  fill,
  tabular,
  style,
  ...rest
}: Props) {
  const { colours } = useTheme();
  const level = heading === true ? 2 : heading;
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        styles.text,
        typeStyle(variant, weight, rest.maxFontSizeMultiplier),
        { color: colours[tone] },
        center && styles.center,
        fill && styles.fill,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  fill: { flex: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
