import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { Icon, type LucideIcon } from './icon';
import { IconButton } from './iconButton';
import { X } from './icons';
import { Row } from './layout';
import { Touch } from './touch';

interface Props {
  text: string;
  label?: string;
  icon?: LucideIcon;
  selected?: boolean;
  onPress?: () => void;
  onRemove?: () => void;
}

export function Chip({
  text,
  label = text,
  icon,
  selected,
  onPress,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const tone = selected ? 'link' : 'ink';
  const backgroundColor = selected ? colours.tint : colours.well;
  const words = (
    <Row style={[styles.words, onRemove && styles.beforeRemove]}>
      {icon && <Icon of={icon} size={16} tone={tone} />}
      <AppText variant="chip" tone={tone} weight={selected ? 600 : 500}>
        {text}
      </AppText>
    </Row>
  );
  return (
    <Row gap={0}>
      <View style={[styles.pill, { backgroundColor }]} />
      {onPress ? (
        <Touch
          label={label}
          selected={selected}
          onPress={onPress}
          style={styles.touch}>
          {words}
        </Touch>
      ) : (
        words
      )}
      {onRemove && (
        <IconButton
          icon={X}
          size={16}
          tone={tone}
          label={t('common.removeNamed', { name: text })}
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The pill is drawn smaller than the target around it.
  pill: {
    position: 'absolute',
    top: SPACE.xs,
    bottom: SPACE.xs,
    left: 0,
    right: 0,
    borderRadius: RADIUS.sheet,
  },
  touch: { flexShrink: 1, borderRadius: RADIUS.sheet, outlineOffset: -2 },
  words: {
    flexShrink: 1,
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
  },
  beforeRemove: { paddingRight: 0 },
  remove: { marginHorizontal: -SPACE.xs },
});
