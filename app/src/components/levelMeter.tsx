import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../constants/useTheme';
import { useRecorderStore } from '../store/recorderStore';

const BARS = 39;
const PITCH = 8;
const HEIGHT = 48;
const STROKE = 4;
const SAMPLE_MS = 100;
const FLAT = Array<number>(BARS).fill(0);

function bar(level: number, index: number): string {
  const length = level * (HEIGHT - STROKE);
  return `M${(index + 0.5) * PITCH} ${(HEIGHT - length) / 2}v${length + 0.01}`;
}

/** The last few seconds of the microphone's level; flat while it is off. */
export function LevelMeter({ flat }: { flat?: boolean }) {
  const { colours } = useTheme();
  const capturing = useRecorderStore(
    ({ active, phase }) => active !== null && phase === 'capturing',
  );
  const moving = capturing && !flat;
  const [levels, setLevels] = useState(FLAT);

  useEffect(() => {
    if (!moving) return;
    const timer = setInterval(() => {
      const { level } = useRecorderStore.getState();
      setLevels((earlier) => [...earlier.slice(1), level]);
    }, SAMPLE_MS);
    return () => clearInterval(timer);
  }, [moving]);

  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${BARS * PITCH} ${HEIGHT}`}>
        <Path
          d={(moving ? levels : FLAT).map(bar).join('')}
          stroke={moving ? colours.accent : colours.edge}
          strokeWidth={STROKE}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
