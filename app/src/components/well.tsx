import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, type ColourName } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';

/** A tinted block inside a card, for something quoted or set apart. */
export function Well({
  ground = 'well',
  style,
  ...rest
}: ViewProps & { ground?: ColourName }) {
  const { colours } = useTheme();
  return (
    <View
      {...rest}
      style={[styles.well, { backgroundColor: colours[ground] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  well: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.field },
});
