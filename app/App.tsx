import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_FILES } from './src/assets/fonts';
import { ToastHost } from './src/components/toast';
import { ThemeProvider, useTheme } from './src/constants/useTheme';
import { Navigator } from './src/navigation/navigator';
import { AppLock } from './src/screens/entry/appLock';
import { Crashed } from './src/screens/entry/crashed';
import { DeviceProvider } from './src/services/deviceProvider';
import { usePreferenceStore } from './src/store/preferenceStore';
import { useSignInStore } from './src/store/signInStore';

void SplashScreen.preventAutoHideAsync();

function Screens() {
  const { colours, dark } = useTheme();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const opened = useSignInStore(({ status }) => status !== 'loading');
  const ready = opened && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  useEffect(() => {
    void setBackgroundColorAsync(colours.page);
  }, [colours.page]);

  if (!ready) return null;
  return (
    <AppLock>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <Navigator />
      <ToastHost />
    </AppLock>
  );
}

export function App() {
  const appearance = usePreferenceStore((state) => state.appearance);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <ErrorBoundary FallbackComponent={Crashed}>
              <DeviceProvider>
                <Screens />
              </DeviceProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
