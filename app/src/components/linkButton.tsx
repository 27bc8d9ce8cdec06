import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE, type ColourName } from '../constants/tokens';
import { AppText } from './appText';
import { Icon, type LucideIcon } from './icon';
import { Touch, type TouchProps } from './touch';

interface Props extends Omit<TouchProps, 'label' | 'children'> {
  text: string;
  label?: string;
  icon?: LucideIcon;
  iconAfter?: LucideIcon;
  tone?: ColourName;
  underline?: boolean;
}

/** A text action without padding, so that it lines up with its neighbours. */
export function LinkButton({
  text,
  label = text,
  icon,
  iconAfter,
  tone = 'link',
  underline,
  style,
  ...touch
}: Props) {
  const shown = touch.disabled ? 'inkSoft' : tone;
  return (
    <Touch {...touch} label={label} style={[styles.link, style]}>
      {icon && <Icon of={icon} size={16} tone={shown} />}
      <AppText weight={600} tone={shown} style={underline && styles.underline}>
        {text}
      </AppText>
      {iconAfter && <Icon of={iconAfter} size={16} tone={shown} />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.tag,
  },
  underline: { textDecorationLine: 'underline' },
});
