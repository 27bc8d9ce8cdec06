import * as ScreenCapture from 'expo-screen-capture';
import { useEffect, type PropsWithChildren } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { noteActivity, useLockStore } from '../store/lockStore';
import { clearShared } from './shareOnce';

/** Reports touches to App lock, and keeps notes out of the app switcher. */
export function PrivacyGuard({ children }: PropsWithChildren) {
  useEffect(() => {
    // The system may take its picture before the cover has been drawn.
    void (Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.preventScreenCaptureAsync());
    void clearShared();
    const appState = AppState.addEventListener('change', (state) =>
      useLockStore.setState({ covered: state !== 'active' }),
    );
    return () => appState.remove();
  }, []);

  return (
    <View style={styles.fill} onTouchStart={noteActivity}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
