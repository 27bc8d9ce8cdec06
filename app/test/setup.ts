import { configure } from '@testing-library/react-native';
import '../src/localization/i18next';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Jest lays nothing out, so FlashList would find no room for a single row.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));
// Its compiled form hides its worklets from Babel. The browser flows swipe.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => require('react-native').View,
);

// The default second is too short on a slow machine that is running other tests.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  require('react-native').AccessibilityInfo.announceForAccessibility.mockClear();
});
