import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { Icon, type LucideIcon } from './icon';
import { Touch, type TouchProps } from './touch';

const LOOKS = {
  ready: { ground: 'action', tone: 'onAction' },
  live: { ground: 'badTint', tone: 'bad' },
  disabled: { ground: 'well', tone: 'inkSoft' },
} as const;

interface Props extends Omit<TouchProps, 'children' | 'style'> {
  icon: LucideIcon;
  /** Red, while the microphone is on. */
  live?: boolean;
  /** Shows the label under the button. */
  captioned?: boolean;
}

export function RoundButton({ icon, live, captioned, ...touch }: Props) {
  const { colours } = useTheme();
  const look = live ? LOOKS.live : LOOKS.ready;
  const { ground, tone } = touch.disabled ? LOOKS.disabled : look;
  return (
    <Touch {...touch} style={styles.button}>
      <View style={[styles.disc, { backgroundColor: colours[ground] }]}>
        <Icon of={icon} size={28} tone={tone} />
      </View>
      {captioned && (
        <AppText variant="tag" weight={500}>
          {touch.label}
        </AppText>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: SPACE.xs, borderRadius: RADIUS.card },
  disc: {
    width: 64,
    height: 64,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
