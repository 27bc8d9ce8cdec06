import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { useLockStore } from '../store/lockStore';

interface Props {
  label: string;
  place: 'bottom' | 'centre';
  /** Called for Esc, Android's Back and a tap outside. */
  onClose?: () => void;
  scrim?: boolean;
  children: ReactNode;
}

/** What sheets and dialogs share: it traps focus, and gives it back after. */
export function Overlay({
  label,
  place,
  onClose,
  scrim = true,
  children,
}: Props) {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  // A modal has a window of its own, which would show above the lock's cover.
  const hidden = useLockStore(({ locked, covered }) => locked || covered);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={!hidden}
      aria-label={label}
      onRequestClose={() => onClose?.()}>
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles[place], { paddingTop: top + SPACE.xl }]}>
            <View
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => onClose?.()}
              style={[
                StyleSheet.absoluteFill,
                scrim && { backgroundColor: colours.scrim },
              ]}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
  },
});
