import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { Icon, type LucideIcon } from './icon';
import { ChevronRight } from './icons';
import { Column, Row } from './layout';
import { Touch, type TouchProps } from './touch';

interface Props extends Partial<Omit<TouchProps, 'children' | 'style'>> {
  icon?: LucideIcon;
  title: string;
  caption?: string;
  /** The current choice, as text or as a tag. */
  value?: ReactNode;
  /** Stands in for the chevron; `null` leaves the end of the row empty. */
  trailing?: ReactNode;
  danger?: boolean;
}

export function SettingRow({
  icon,
  title,
  caption,
  value,
  onPress,
  trailing = onPress && <Icon of={ChevronRight} tone="inkSoft" />,
  danger,
  label,
  ...touch
}: Props) {
  const { largeText } = useTheme();
  const valueText = typeof value === 'string' ? value : undefined;
  const shownValue =
    valueText === undefined ? (
      value
    ) : (
      <AppText tone="inkSoft" style={!largeText && styles.value}>
        {valueText}
      </AppText>
    );
  const row = (
    <Row gap={SPACE.md} style={styles.row}>
      {icon && <Icon of={icon} tone={danger ? 'bad' : 'link'} />}
      <Column fill style={styles.words}>
        <AppText weight={500} tone={danger ? 'bad' : 'ink'}>
          {title}
        </AppText>
        {!!caption && (
          <AppText variant="caption" tone="inkSoft">
            {caption}
          </AppText>
        )}
        {largeText && shownValue}
      </Column>
      {!largeText && shownValue}
      {trailing}
    </Row>
  );
  if (!onPress) return row;

  const spoken = [title, valueText, caption].filter(Boolean).join(', ');
  return (
    <Touch
      {...touch}
      label={label ?? spoken}
      onPress={onPress}
      style={touch.disabled && styles.disabled}>
      {row}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.control, paddingVertical: SPACE.md },
  words: { alignItems: 'flex-start' },
  value: { maxWidth: '50%' },
  disabled: { opacity: 0.5 },
});
