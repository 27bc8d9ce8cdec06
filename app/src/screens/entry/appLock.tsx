import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Mark } from '../../components/mark';
import { useTheme } from '../../constants/useTheme';
import { useLockStore } from '../../store/lockStore';
import { useSignInStore } from '../../store/signInStore';
import { Unlock } from './unlock';

/** Hides the app while it is locked, but keeps it mounted with its typed text. */
export function AppLock({ children }: { children: ReactNode }) {
  const { colours } = useTheme();
  const signedIn = useSignInStore(({ status }) => status === 'signedIn');
  const locked = useLockStore((state) => state.locked) && signedIn;
  const covered = useLockStore((state) => state.covered) && !locked;

  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);

  return (
    <View style={styles.fill}>
      <View style={[styles.fill, locked && styles.hidden]}>{children}</View>
      {locked && <Unlock />}
      {covered && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.cover,
            { backgroundColor: colours.page },
          ]}>
          <Mark size={84} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
  cover: { alignItems: 'center', justifyContent: 'center' },
});
