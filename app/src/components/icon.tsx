import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TINTS, type ColourName, type Tone } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';

export type { LucideIcon };

interface Props {
  of: LucideIcon;
  size?: number;
  tone?: ColourName;
}

/** Always ornament: the words beside it, or its control's label, are read. */
export const Icon = memo(function Icon({
  of: Drawing,
  size = 20,
  tone = 'ink',
}: Props) {
  const { colours } = useTheme();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colours[tone]} />
    </View>
  );
});

export function IconDisc({
  of,
  size = 64,
  tone = 'link',
}: Props & { tone?: Tone }) {
  const { colours } = useTheme();
  const backgroundColor = colours[TINTS[tone]];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon of={of} size={Math.round(size * 0.46)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
