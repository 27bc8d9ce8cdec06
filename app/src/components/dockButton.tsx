import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { Icon, type LucideIcon } from './icon';
import { PushButton } from './pushButton';
import { Touch, type TouchProps } from './touch';

interface Props extends Pick<TouchProps, 'onPress' | 'busy' | 'disabled'> {
  icon: LucideIcon;
  text: string;
  label?: string;
}

/** A dock's lesser action: compact on a phone, a whole button when wide. */
export function DockButton(props: Props) {
  const { colours, wide } = useTheme();
  if (wide) return <PushButton {...props} kind="outline" />;

  const { icon, text, label = text, ...touch } = props;
  const tone = touch.disabled ? 'edge' : 'ink';
  return (
    <Touch {...touch} label={label} style={styles.button}>
      {touch.busy ? (
        <ActivityIndicator aria-hidden color={colours.ink} />
      ) : (
        <Icon of={icon} tone={tone} />
      )}
      <AppText variant="tag" weight={500} tone={tone}>
        {text}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZE.control,
    minHeight: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.field,
  },
});
