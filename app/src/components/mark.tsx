import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { BRAND } from '../constants/tokens';

/** The wren. */
export function Mark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={BRAND.ground} />
        <Path
          fill={BRAND.tail}
          d="M12.8 32.5q-1.4-2 .6-3.4l3.4-2.3q2-1.3 3.2.8L34 52l-5 4z"
        />
        <Path
          fill={BRAND.bird}
          d="M21.6 21.4q-.3-2.3 2-2.8l5.6-1.1q2.3-.4 2.8 1.9l4.4 19.2q.8 3.4 4.4 3.2c4.7-.2 7.3-1.6 9.5-5.1A13.5 13.5 0 0 1 74.2 39l10.2 2.2q1.4.6 0 1.3l-9.2 3.4C75.6 61.5 65 72 50.5 72 36 72 26.7 63 25.4 51.5z"
        />
        <Circle cx={65.5} cy={41} r={2.4} fill={BRAND.ground} />
        <G
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={3}>
          <Path stroke={BRAND.ground} d="M34.5 57h7l3.5-7 5.5 13 3.5-6h8" />
          <Path stroke={BRAND.bird} d="M45 71v8h3m7-8v8h3" />
        </G>
      </Svg>
    </View>
  );
}
