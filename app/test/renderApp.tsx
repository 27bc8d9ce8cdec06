import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Navigator } from '../src/navigation/navigator';
import { queryClient } from '../src/queries/queryClient';
import { AppLock } from '../src/screens/entry/appLock';
import { setPreference } from '../src/store/preferenceStore';
import { signInForTest } from './device/signInForTest';

/** Every screen, reached as a clinician reaches it. */
export function renderApp() {
  return render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <AppLock>
          <Navigator />
        </AppLock>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
}

/** Opens on Today, once `arrange` has put its records on the server. */
export async function openApp(arrange = () => {}) {
  await signInForTest();
  await setPreference({ microphoneExplained: true });
  const arranged = await arrange();
  renderApp();
  await heading('Today');
  return arranged;
}

export const button = (name) => screen.findByRole('button', { name });

export const heading = (name) => screen.findByRole('heading', { name });

/** Where a dialog repeats its screen's button, the dialog's is pressed. */
export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** All that VoiceOver or TalkBack has been asked to say in this test. */
export const announced = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();
