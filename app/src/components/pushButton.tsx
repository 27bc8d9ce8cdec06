import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SHADOWS, SIZE, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { Icon, type LucideIcon } from './icon';
import { Touch, type TouchProps } from './touch';

const KINDS = {
  filled: { ground: 'action', tone: 'onAction', border: 'clear' },
  soft: { ground: 'tint', tone: 'link', border: 'clear' },
  outline: { ground: 'card', tone: 'ink', border: 'edge' },
  text: { ground: 'clear', tone: 'link', border: 'clear' },
  danger: { ground: 'bad', tone: 'onAction', border: 'clear' },
  dangerText: { ground: 'clear', tone: 'bad', border: 'clear' },
} as const;
const DISABLED = { ground: 'well', tone: 'inkSoft', border: 'clear' } as const;

interface Props extends Omit<TouchProps, 'label' | 'children'> {
  text: string;
  /** For screen readers, where `text` alone does not name the object. */
  label?: string;
  icon?: LucideIcon;
  kind?: keyof typeof KINDS;
  small?: boolean;
  /** Shares its row evenly; with large text a wrapping row stacks it. */
  fill?: boolean;
}

export function PushButton({
  text,
  label = text,
  icon,
  kind = 'filled',
  small,
  fill,
  style,
  ...touch
}: Props) {
  const { colours, dark, largeText } = useTheme();
  const { ground, tone, border } = touch.disabled ? DISABLED : KINDS[kind];
  return (
    <Touch
      {...touch}
      label={label}
      style={[
        styles.button,
        { backgroundColor: colours[ground], borderColor: colours[border] },
        ground === 'action' && !dark && styles.glow,
        small && styles.small,
        fill && (largeText ? styles.grow : styles.fill),
        style,
      ]}>
      {touch.busy ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        icon && <Icon of={icon} size={small ? 16 : 20} tone={tone} />
      )}
      <AppText
        variant={small ? 'body' : 'heading'}
        weight={600}
        tone={tone}
        center>
        {text}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    outlineOffset: 2,
  },
  small: { minHeight: SIZE.target, borderRadius: RADIUS.field },
  fill: { flex: 1, paddingHorizontal: SPACE.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  glow: { boxShadow: SHADOWS.glow },
});
