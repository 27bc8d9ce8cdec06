import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { initials } from '../utils/format';
import { AppText } from './appText';

export function Avatar({ name }: { name: string }) {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colours.tint }]}>
      <AppText weight={600} tone="link" maxFontSizeMultiplier={1.3}>
        {initials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
