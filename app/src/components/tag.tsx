import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TINTS, type Tone } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { Icon, type LucideIcon } from './icon';
import { Row } from './layout';

export interface TagProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ text, tone = 'inkSoft', icon }: TagProps) {
  const { colours } = useTheme();
  return (
    <Row
      gap={SPACE.xs}
      style={[styles.tag, { backgroundColor: colours[TINTS[tone]] }]}>
      {icon && <Icon of={icon} size={13} tone={tone} />}
      <AppText variant="tag" tone={tone}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tag,
  },
});
