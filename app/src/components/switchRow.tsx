import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import type { LucideIcon } from './icon';
import { SettingRow } from './settingRow';

export interface ToggleProps {
  text: string;
  value: boolean;
  onChange: (value: boolean) => void;
  caption?: string;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one stop for a screen reader. */
export function SwitchRow({
  text,
  value,
  onChange,
  ...row
}: ToggleProps & { icon?: LucideIcon }) {
  const { colours } = useTheme();
  const backgroundColor = value ? colours.action : colours.edge;
  return (
    <SettingRow
      {...row}
      role="switch"
      title={text}
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on, { backgroundColor }]}>
          <View style={[styles.thumb, { backgroundColor: colours.card }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round },
});
