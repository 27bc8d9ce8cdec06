import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../components/avatar';
import { Column } from '../components/layout';
import { Mark } from '../components/mark';
import { Touch } from '../components/touch';
import { RADIUS, SIZE, SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { useAccount } from '../queries/account';
import { TabButtons, type TabButtonsProps } from './tabButtons';

export function Rail(tabs: TabButtonsProps) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { top, bottom, left } = useSafeAreaInsets();
  const name = useAccount()?.displayName ?? '';
  return (
    <Column
      role="navigation"
      aria-label={t('common.tabs.label')}
      gap={SPACE.xl}
      center
      style={[
        styles.rail,
        {
          backgroundColor: colours.card,
          borderColor: colours.line,
          paddingTop: top + SPACE.lg,
          paddingBottom: bottom + SPACE.lg,
          paddingLeft: left + SPACE.sm,
        },
      ]}>
      <Mark size={40} />
      <TabButtons {...tabs} />
      <Touch
        label={t('settings.signedInAs', { name })}
        onPress={() => tabs.onOpen('Settings')}
        style={styles.account}>
        <Avatar name={name} />
      </Touch>
    </Column>
  );
}

const styles = StyleSheet.create({
  rail: { minWidth: SIZE.rail, paddingRight: SPACE.sm, borderRightWidth: 1 },
  account: { marginTop: 'auto', borderRadius: RADIUS.round },
});
