import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { Icon, IconDisc, type LucideIcon } from './icon';
import { ChevronRight, Trash2 } from './icons';
import { Column } from './layout';
import { Menu, type MenuItem } from './menu';
import { Panel } from './panel';
import { SwipeRow } from './swipeRow';
import { Touch } from './touch';

interface Props {
  title: string;
  caption?: string;
  /** For screen readers. Give one that includes the words of `tag`. */
  label?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  tag?: ReactNode;
  onPress: () => void;
  menu?: MenuItem[];
  /** Adds Delete to the menu and under a swipe. The caller confirms it. */
  onDelete?: () => void;
}

export function ListRow({
  title,
  caption,
  label = caption ? `${title}, ${caption}` : title,
  icon,
  leading = icon && <IconDisc of={icon} size={36} />,
  tag,
  onPress,
  menu = [],
  onDelete,
}: Props) {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  // A drag with a mouse ends in a click, which must not open the row.
  const swiping = useRef(false);
  const deletion = { text: t('common.delete'), icon: Trash2, danger: true };
  const items = onDelete ? [...menu, { ...deletion, onPress: onDelete }] : menu;
  const hasMenu = items.length > 0;

  const row = (
    <Panel style={styles.card}>
      <Touch
        label={label}
        onPress={() => {
          if (!swiping.current) onPress();
        }}
        style={[styles.main, !hasMenu && styles.alone]}>
        {leading}
        <Column fill style={styles.words}>
          <AppText weight={600}>{title}</AppText>
          {!!caption && (
            <AppText
              variant="caption"
              tone="inkSoft"
              numberOfLines={largeText ? 4 : 2}>
              {caption}
            </AppText>
          )}
          {largeText && tag}
        </Column>
        {!largeText && tag}
        {!tag && !hasMenu && <Icon of={ChevronRight} tone="inkSoft" />}
      </Touch>
      {hasMenu && (
        <Menu
          label={t('common.moreFor', { name: title })}
          title={title}
          items={items}
        />
      )}
    </Panel>
  );
  if (!onDelete) return row;

  return (
    <SwipeRow onDelete={onDelete} onSwiping={(now) => (swiping.current = now)}>
      {row}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    borderRadius: RADIUS.field,
  },
  main: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.field,
    outlineOffset: -2,
  },
  alone: { paddingRight: SPACE.md },
  words: { alignItems: 'flex-start' },
});
