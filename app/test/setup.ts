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
