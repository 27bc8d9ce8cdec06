import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../constants/useTheme';
import { noteActivity } from '../store/lockStore';

export interface TouchProps extends Pick<
  PressableProps,
  | 'role'
  | 'accessibilityHint'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
> {
  /** What a screen reader says. It names the object: "Accept code I10". */
  label: string;
  onPress: () => void;
  checked?: boolean;
  selected?: boolean;
  disabled?: boolean;
  /** Ignores presses but, unlike `disabled`, keeps the keyboard's focus. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children?: ReactNode;
}

/** Whatever can be pressed: it has a role, a label, a state and feedback. */
export function Touch({
  label,
  role = 'button',
  onPress,
  checked,
  selected,
  busy,
  style,
  ...rest
}: TouchProps) {
  const { colours } = useTheme();
  const press = () => {
    // A screen reader's activation sends no touch for the lock to notice.
    noteActivity();
    if (!busy && !rest.disabled) onPress();
  };
  const inBrowser =
    role === 'button'
      ? { 'aria-pressed': selected }
      : {
          'aria-selected': selected,
          // Pressable answers the space bar for buttons alone.
          onKeyDown: (event: KeyboardEvent) => {
            if (event.key !== ' ') return;
            event.preventDefault();
            press();
          },
        };

  return (
    <Pressable
      {...rest}
      {...inBrowser}
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-busy={busy}
      accessibilityState={{ selected }}
      onPress={press}
      style={({ pressed, hovered }) => [
        { outlineColor: colours.action },
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});
