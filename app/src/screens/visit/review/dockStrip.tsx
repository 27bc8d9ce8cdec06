import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/appText';
import { Icon, type LucideIcon } from '../../../components/icon';
import { ChevronRight } from '../../../components/icons';
import { Touch } from '../../../components/touch';
import {
  RADIUS,
  SIZE,
  SPACE,
  TINTS,
  type Tone,
} from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';

interface Props {
  tone: Tone;
  icon: LucideIcon;
  text: string;
  /** Where it leads. */
  next: string;
  onPress: () => void;
}

/** The one thing to do next, across the top of the dock. */
export function DockStrip({ tone, icon, text, next, onPress }: Props) {
  const { colours, largeText } = useTheme();
  return (
    <Touch
      label={`${text}, ${next}`}
      onPress={onPress}
      style={[styles.strip, { backgroundColor: colours[TINTS[tone]] }]}>
      <Icon of={icon} tone={tone} />
      <AppText weight={600} tone={tone} fill>
        {text}
      </AppText>
      {!largeText && (
        <AppText weight={600} tone={tone} numberOfLines={1} style={styles.next}>
          {next}
        </AppText>
      )}
      <Icon of={ChevronRight} size={16} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
  },
  next: { maxWidth: '45%' },
});
