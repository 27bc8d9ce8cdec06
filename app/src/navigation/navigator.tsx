import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useTheme } from '../constants/useTheme';
import { Microphone } from '../screens/entry/microphone';
import { ResetPassword } from '../screens/entry/resetPassword';
import { SignIn } from '../screens/entry/signIn';
import { SignUp } from '../screens/entry/signUp';
import { RecoveryPrompt } from '../screens/visit/recoveryPrompt';
import { useMicrophoneStore } from '../store/microphoneStore';
import { usePreferenceStore } from '../store/preferenceStore';
import { useSignInStore } from '../store/signInStore';
import { linking } from './linking';
import { Rail } from './rail';
import type { StackParams } from './routes';
import { SCREENS } from './screens';

// Off by default in a browser, where the keyboard would then reach hidden tabs.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator<StackParams>();

const ENTRY = { SignIn, SignUp, ResetPassword };
const FIRST_RUN = { Microphone };

function useScreens(): typeof SCREENS {
  const signedIn = useSignInStore(({ status }) => status === 'signedIn');
  const unasked = useMicrophoneStore(({ access }) => access === 'unasked');
  const explained = usePreferenceStore((state) => state.microphoneExplained);
  if (!signedIn) return ENTRY;
  return unasked && !explained ? FIRST_RUN : SCREENS;
}

export function Navigator() {
  const { t } = useTranslation();
  const { colours, dark, wide } = useTheme();
  const screens = useScreens();
  const atWork = screens === SCREENS;
  const colors = { ...DefaultTheme.colors, background: colours.page };

  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, dark, colors }}
      documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ children, navigation, state: { routes } }) => (
          <View style={styles.window}>
            {wide && atWork && routes[0] && (
              <Rail
                current={getFocusedRouteNameFromRoute(routes[0]) ?? 'Today'}
                onOpen={(screen) =>
                  navigation.dispatch(StackActions.popTo('Tabs', { screen }))
                }
              />
            )}
            <View style={styles.stack}>{children}</View>
            {atWork && <RecoveryPrompt />}
          </View>
        )}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParams}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
});
