import { StyleSheet, View, type ViewProps } from 'react-native';
import { SIZE, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the rest of its parent. */
  fill?: boolean;
  center?: boolean;
}

export function Row({
  gap = SPACE.sm,
  fill,
  center,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        { gap },
        fill && styles.fill,
        center && styles.rowCenter,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

export function Column({ gap, fill, center, style, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[
        { gap },
        fill && styles.fill,
        center && styles.columnCenter,
        style,
      ]}
    />
  );
}

/** A screen's column of content: gutters on a phone, centred when wide. */
export function Content({ gap = SPACE.md, style, ...rest }: Props) {
  return <Column {...rest} gap={gap} style={[styles.content, style]} />;
}

export function Divider() {
  const { colours } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colours.line }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  rowCenter: { justifyContent: 'center' },
  columnCenter: { alignItems: 'center' },
  content: {
    width: '100%',
    maxWidth: SIZE.content,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
  },
  divider: { height: 1 },
});
