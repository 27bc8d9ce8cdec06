import type { ReactNode } from 'react';
import type { ToggleProps } from './switchRow';
import { Touch } from './touch';

export type CheckLabelProps = ToggleProps & { children: ReactNode };

/** Makes a checkbox and its words one control. */
export function CheckLabel({
  text,
  caption,
  value,
  onChange,
  ...touch
}: CheckLabelProps) {
  return (
    <Touch
      {...touch}
      role="checkbox"
      label={caption ? `${text}, ${caption}` : text}
      checked={value}
      onPress={() => onChange(!value)}
    />
  );
}
