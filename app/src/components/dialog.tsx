import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, type Tone } from '../constants/tokens';
import { AppText } from './appText';
import { IconDisc, type LucideIcon } from './icon';
import { Column } from './layout';
import { Overlay } from './overlay';
import { Panel } from './panel';
import { Scroller } from './scroller';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Left out where the dialog needs an answer. */
  onClose?: () => void;
  children: ReactNode;
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  onClose,
  children,
}: Props) {
  return (
    <Overlay label={title} place="centre" onClose={onClose}>
      <Panel style={styles.card} onAccessibilityEscape={onClose}>
        <Scroller contentContainerStyle={styles.body}>
          <Column gap={SPACE.md} center>
            <IconDisc of={icon} tone={tone} />
            <AppText variant="title" heading center>
              {title}
            </AppText>
            <AppText tone="inkSoft" center>
              {message}
            </AppText>
          </Column>
          {children}
        </Scroller>
      </Panel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    padding: 0,
    borderRadius: RADIUS.sheet,
  },
  body: { gap: SPACE.lg, padding: SPACE.xl },
});
