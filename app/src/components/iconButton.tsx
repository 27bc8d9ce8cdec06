import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, type ColourName } from '../constants/tokens';
import { Icon, type LucideIcon } from './icon';
import { Touch, type TouchProps } from './touch';

interface Props extends Omit<TouchProps, 'children'> {
  icon: LucideIcon;
  size?: number;
  tone?: ColourName;
}

export function IconButton({
  icon,
  size,
  tone = 'inkSoft',
  style,
  ...touch
}: Props) {
  return (
    <Touch {...touch} style={[styles.button, style]}>
      <Icon of={icon} size={size} tone={touch.disabled ? 'line' : tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
