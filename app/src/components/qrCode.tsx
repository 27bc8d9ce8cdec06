import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { PALETTES, RADIUS } from '../constants/tokens';

const SIDE = 220;
const QUIET_MODULES = 4;

/** Dark on light in both themes, since not every scanner reads the reverse. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { size, path } = useMemo(() => {
    const { size, data } = encode(text, { border: QUIET_MODULES });
    const squares = data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size, path: squares.join('') };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={PALETTES.light.ink} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: PALETTES.light.card,
  },
});
