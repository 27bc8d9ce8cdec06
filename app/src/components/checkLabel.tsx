import type { ReactNode } from 'react';
import type { ToggleProps } from './switchRow';
import { Touch } from './touch';

export interface CheckLabelProps extends ToggleProps {
  /** What else the row shows. A browser reads that from the row itself. */
  hint?: string;
  children: ReactNode;
}

/** Makes a checkbox and its words one control. */
export function CheckLabel({
  text,
  caption,
  hint,
  value,
  onChange,
  ...touch
}: CheckLabelProps) {
  return (
    <Touch
      {...touch}
      role="checkbox"
      label={caption ? `${text}, ${caption}` : text}
      accessibilityHint={hint}
      checked={value}
      onPress={() => onChange(!value)}
    />
  );
}
