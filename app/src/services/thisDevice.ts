import * as Device from 'expo-device';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { fromBytes, toBytes } from '../storage/bytes';
import { files } from '../storage/files';
import { tabs } from '../storage/tabs';
import { changeCredentials } from './credentials';
import { newId } from './ids';

const FILE = 'device/id';

/** The id lies beside the audio, so a device that lost one is new in both. */
export function loadDeviceId(): Promise<string> {
  return tabs.exclusively(FILE, async () => {
    const stored = await files.read(FILE);
    if (stored?.length) return fromBytes(stored);
    // The iOS keychain outlives the app, and would sign a reinstall in.
    await changeCredentials(() => null);
    const id = newId();
    await files.write(FILE, toBytes(id));
    return id;
  });
}

export function deviceName(): string {
  const system = Device.osName ?? Platform.OS;
  return Platform.OS === 'web'
    ? t('device.browserName', { system })
    : (Device.modelName ?? system);
}
