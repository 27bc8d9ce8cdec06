import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '../constants/tokens';
import { AppText } from './appText';
import { IconDisc, type LucideIcon } from './icon';
import { Column } from './layout';
import type { Action } from './notice';
import { PushButton } from './pushButton';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function BlankSlate({ icon, tone, title, message, action }: Props) {
  return (
    <Column gap={SPACE.md} center style={styles.slate}>
      <IconDisc of={icon} tone={tone} />
      <AppText variant="heading" heading center>
        {title}
      </AppText>
      {!!message && (
        <AppText tone="inkSoft" center style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <PushButton {...action} kind="soft" small />}
    </Column>
  );
}

const styles = StyleSheet.create({
  slate: { paddingVertical: SPACE.xxxl, paddingHorizontal: SPACE.lg },
  message: { width: '100%', maxWidth: 360 },
});
