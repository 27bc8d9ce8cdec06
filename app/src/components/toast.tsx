import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { MOTION, SHADOWS, SIZE, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { AppText } from './appText';
import { IconDisc } from './icon';
import { Check } from './icons';
import { Content } from './layout';
import { Panel } from './panel';
import { useLiveRegion } from './useLiveRegion';

/** Room for the tabs and a floating button above them. */
const ABOVE_TABS = 140;

let dockHeight: number | undefined;

/** Until the function that it returns is called. */
export function keepToastsAbove(height: number): () => void {
  dockHeight = height;
  return () => (dockHeight = undefined);
}

/** For successes only: a failure needs a Notice, which stays. */
export function showToast(text: string): void {
  Toast.show({
    text1: text,
    ...(dockHeight && { bottomOffset: dockHeight + SPACE.md }),
  });
}

function ToastCard({ text }: { text: string }) {
  const { colours } = useTheme();
  useLiveRegion(text);
  return (
    <Panel style={[styles.card, { borderLeftColor: colours.good }]}>
      <IconDisc of={Check} size={32} tone="good" />
      <AppText weight={600}>{text}</AppText>
    </Panel>
  );
}

const CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <Content role="status" style={styles.frame}>
      {isVisible && !!text1 && <ToastCard text={text1} />}
    </Content>
  ),
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      swipeable={false}
      bottomOffset={bottom + ABOVE_TABS}
      visibilityTime={MOTION.toastMs}
    />
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: SIZE.dialog, pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.md,
    borderLeftWidth: 4,
    boxShadow: SHADOWS.raised,
  },
});
