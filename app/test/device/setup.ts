import { cleanupAsync } from '@testing-library/react-native/pure';
import { resetDevice } from './resetDevice';

// Only native modules and the server are replaced, so tests run the app's own
// phone code: its files, cipher, capture and outbox.
jest.mock('../../src/services/api', () => require('./server'));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./disk').fileSystemModule,
);
jest.mock('expo-secure-store', () => require('./disk').secureStoreModule);
jest.mock('expo-crypto', () => require('./crypto').cryptoModule);
jest.mock(
  'react-native-nitro-sound',
  () => require('./microphone').soundModule,
);
jest.mock(
  'react-native-audio-api',
  () => require('./microphone').audioApiModule,
);
jest.mock(
  'react-native-background-actions',
  () => require('./microphone').backgroundActionsModule,
);
jest.mock(
  'react-native-permissions',
  () => require('./microphone').permissionsModule,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../src/services/haptics', () => ({ vibrate: jest.fn() }));
jest.mock('../../src/services/print', () => ({
  printHtml: jest.fn(async () => {}),
}));
jest.mock('../../src/services/saveFile', () => ({
  saveFile: jest.fn(async () => {}),
}));

afterEach(async () => {
  // Screens save what was typed as they unmount, so they go first.
  await cleanupAsync();
  await resetDevice();
});
