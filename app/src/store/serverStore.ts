import { t } from 'i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { readFlag, writeFlag } from '../storage/flags';

const PRESET = z.string().optional().parse(process.env.EXPO_PUBLIC_SERVER_URL);
const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Reads an address as people type it, and gives its origin. */
export const serverAddressSchema = z
  .string()
  .trim()
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ error: () => t('device.serverAddressRule') }))
  .transform((address) => new URL(address).origin)
  .refine((origin) => origin.startsWith('https://') || LOOPBACK.test(origin), {
    error: () => t('device.serverAddressInsecure'),
  });

export const useServerStore = create(() => ({
  /** Empty in a browser, which calls the server that served the page. */
  address: PRESET ? serverAddressSchema.parse(PRESET) : '',
  asksForAddress: Platform.OS !== 'web' && !PRESET,
}));

export async function loadServerAddress(): Promise<void> {
  if (!useServerStore.getState().asksForAddress) return;
  const address = await readFlag('serverAddress', serverAddressSchema);
  if (address) useServerStore.setState({ address });
}

export async function setServerAddress(typed: string): Promise<void> {
  const address = serverAddressSchema.parse(typed);
  useServerStore.setState({ address });
  await writeFlag('serverAddress', address);
}
