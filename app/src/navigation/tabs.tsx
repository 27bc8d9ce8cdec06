import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Content } from '../components/layout';
import { LiveStrip } from '../components/liveStrip';
import { SPACE } from '../constants/tokens';
import { useTheme } from '../constants/useTheme';
import { usePhrases } from '../queries/phrases';
import { useTemplates } from '../queries/templates';
import {
  RecordingAlerts,
  useHasRecordingAlerts,
} from '../screens/visit/recordingAlerts';
import type { TabParams } from './routes';
import { TabButtons } from './tabButtons';
import { TABS } from './tabList';

const Tab = createBottomTabNavigator<TabParams>();

/** A recording goes on behind the tabs, so its troubles show on them too. */
function TabAlerts() {
  const focused = useIsFocused();
  if (!useHasRecordingAlerts() || !focused) return null;
  return (
    <Content style={styles.alerts}>
      <RecordingAlerts />
    </Content>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colours, wide } = useTheme();
  return (
    <View
      style={{ backgroundColor: colours.card, paddingBottom: insets.bottom }}>
      <TabAlerts />
      <LiveStrip />
      {!wide && (
        <View
          role="navigation"
          aria-label={t('common.tabs.label')}
          style={[styles.bar, { borderColor: colours.line }]}>
          <TabButtons
            current={state.routes[state.index]?.name}
            onOpen={(tab) => navigation.navigate(tab)}
          />
        </View>
      )}
    </View>
  );
}

export function Tabs() {
  // Read at once, so that they are on the device before it goes offline.
  usePhrases();
  useTemplates();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  alerts: { paddingVertical: SPACE.sm },
});
