import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/iconButton';
import { Check, X } from '../../components/icons';
import { useTheme } from '../../constants/useTheme';

const LOOKS = {
  accepted: { icon: Check, ground: 'good' },
  rejected: { icon: X, ground: 'inkSoft' },
} as const;

interface Props {
  state: keyof typeof LOOKS;
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function DecisionToggle({ state, selected, ...button }: Props) {
  const { colours } = useTheme();
  const { icon, ground } = LOOKS[state];
  const borderColor = colours[selected ? ground : 'edge'];
  return (
    <IconButton
      {...button}
      icon={icon}
      selected={selected}
      tone={selected ? 'card' : 'inkSoft'}
      style={[
        styles.toggle,
        { borderColor },
        selected && { backgroundColor: borderColor },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { borderWidth: 1, outlineOffset: 2 },
});
