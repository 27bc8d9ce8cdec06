import { Platform } from 'react-native';

export { openSettings } from 'expo-linking';

/** A page cannot open its browser's settings. */
export const canOpenSettings = Platform.OS !== 'web';
