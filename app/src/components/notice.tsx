import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TINTS, type Tone } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { Icon, type LucideIcon } from './icon';
import { Check, CircleAlert, Info, TriangleAlert } from './icons';
import { Column, Row } from './layout';
import { LinkButton } from './linkButton';
import { useLiveRegion } from './useLiveRegion';

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  good: Check,
  warn: TriangleAlert,
  bad: CircleAlert,
};

export interface Action {
  text: string;
  label?: string;
  onPress: () => void;
  busy?: boolean;
  disabled?: boolean;
}

interface Props {
  tone?: Tone;
  icon?: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

/** A banner that stays for as long as its cause does, and is announced. */
export function Notice({
  tone = 'info',
  icon = ICONS[tone] ?? Info,
  title,
  message,
  action,
  children,
}: Props) {
  const { colours } = useTheme();
  useLiveRegion(message ? `${title}. ${message}` : title);
  return (
    <Row
      role={tone === 'bad' || tone === 'warn' ? 'alert' : 'status'}
      gap={SPACE.md}
      style={[styles.notice, { backgroundColor: colours[TINTS[tone]] }]}>
      <Icon of={icon} tone={tone} />
      <Column fill>
        <AppText weight={600} tone={tone === 'inkSoft' ? 'ink' : tone}>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="caption" tone={tone}>
            {message}
          </AppText>
        )}
        {children}
        {action && (
          <LinkButton {...action} tone={tone} underline style={styles.action} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    padding: SPACE.md,
    borderRadius: RADIUS.field,
  },
  action: {
    alignSelf: 'flex-start',
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.sm,
  },
});
