import { setStringAsync } from 'expo-clipboard';
import { DeviceError } from './deviceError';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new DeviceError('copyRefused');
}
