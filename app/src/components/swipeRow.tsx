import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { Icon } from './icon';
import { Trash2 } from './icons';

interface Props {
  onDelete: () => void;
  /** Tells whether the row is being dragged or stands open. */
  onSwiping?: (swiping: boolean) => void;
  children: ReactNode;
}

/**
 * Swiping left reveals Delete. Keyboards and screen readers skip that button,
 * so the row must offer Delete in its menu too.
 */
export function SwipeRow({ onDelete, onSwiping, children }: Props) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <Swipeable
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => onSwiping?.(true)}
      onSwipeableClose={() => onSwiping?.(false)}
      renderRightActions={(_progress, _drag, row) => (
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={[styles.action, { backgroundColor: colours.bad }]}
          onPress={() => {
            row.close();
            onDelete();
          }}>
          <Icon of={Trash2} tone="onAction" />
          <AppText variant="tag" tone="onAction">
            {t('common.delete')}
          </AppText>
        </Pressable>
      )}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.field },
  action: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
});
