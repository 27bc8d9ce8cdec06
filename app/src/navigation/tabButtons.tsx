import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/appText';
import { Icon } from '../components/icon';
import { Touch } from '../components/touch';
import { RADIUS, SIZE, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import type { TabParams } from './routes';
import { TABS } from './tabList';

export interface TabButtonsProps {
  current: string | undefined;
  onOpen: (tab: keyof TabParams) => void;
}

/** The four tabs: across the foot of a phone, or down the rail. */
export function TabButtons({ current, onOpen }: TabButtonsProps) {
  const { t } = useTranslation();
  const { colours, wide } = useTheme();
  return (
    <View role="tablist" style={wide ? styles.down : styles.across}>
      {TABS.map(({ name, icon }) => {
        const selected = name === current;
        const tone = selected ? 'link' : 'inkSoft';
        const text = t(`common.tabs.${name}`);
        return (
          <Touch
            key={name}
            role="tab"
            label={text}
            selected={selected}
            onPress={() => onOpen(name)}
            style={[
              styles.tab,
              wide && selected && { backgroundColor: colours.tint },
            ]}>
            <Icon of={icon} size={24} tone={tone} />
            <AppText variant="tag" weight={selected ? 600 : 500} tone={tone}>
              {text}
            </AppText>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  down: { gap: SPACE.sm, alignSelf: 'stretch' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZE.control,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    outlineOffset: -2,
  },
});
