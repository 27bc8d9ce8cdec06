import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { Content } from './layout';
import { keepToastsAbove } from './toast';

/** Pins a column of buttons to the foot of a screen, above the safe area. */
export function ActionDock({ children }: { children: ReactNode }) {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(
    () => (focused ? keepToastsAbove(height) : undefined),
    [focused, height],
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.dock,
        {
          backgroundColor: colours.card,
          borderColor: colours.line,
          paddingBottom: Math.max(bottom, SPACE.md),
        },
      ]}>
      <Content gap={SPACE.sm}>{children}</Content>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { borderTopWidth: 1, paddingTop: SPACE.md },
});
