import type { KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '../../components/icon';
import { GripVertical } from '../../components/icons';
import { RADIUS, SIZE } from '../../constants/tokens';
import { useTheme } from '../../constants/useTheme';

/** By arrow key in a browser, and by a screen reader's swipe on a phone. */
const STEPS: Record<string, number | undefined> = {
  ArrowUp: -1,
  ArrowDown: 1,
  decrement: -1,
  increment: 1,
};

interface Props {
  name: string;
  index: number;
  count: number;
  onMove: (to: number) => void;
}

export function SectionGrip({ name, index, count, onMove }: Props) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const inBrowser = {
    onKeyDown(event: KeyboardEvent) {
      const step = STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      onMove(index + step);
    },
  };
  return (
    <Sortable.Handle>
      <View
        {...inBrowser}
        accessible
        tabIndex={0}
        role="slider"
        aria-label={t('templates.section.place', { name })}
        aria-valuemin={1}
        aria-valuemax={count}
        aria-valuenow={index + 1}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(index + (STEPS[nativeEvent.actionName] ?? 0))
        }
        style={[styles.grip, { outlineColor: colours.action }]}>
        <Icon of={GripVertical} tone="inkSoft" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
