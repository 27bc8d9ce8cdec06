import { useState } from 'react';
import { RADIUS } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import type { CheckLabelProps } from './checkLabel';

/** Names the hidden input inside the checkbox, and shows when it has focus. */
export function CheckLabel({ children }: CheckLabelProps) {
  const { colours } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <label
      onFocus={({ target }) => setFocused(target.matches(':focus-visible'))}
      onBlur={() => setFocused(false)}
      style={{
        cursor: 'pointer',
        borderRadius: RADIUS.tag,
        outline: focused ? `2px solid ${colours.action}` : 'none',
        outlineOffset: 2,
      }}>
      {children}
    </label>
  );
}
