import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { readPickedText } from './readPickedText';
import type { PickedFile } from './types';

/** A phone's picker would leave a clear copy of the audio in the app's cache. */
export const canPickAudioFile = Platform.OS === 'web';

export async function pickAudioFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: ['audio/*', 'video/webm', 'video/mp4'],
    // The default reads the whole file into a data URL.
    base64: false,
  });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    read: async (start, end) =>
      new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}

export async function pickTextFile(): Promise<string | null> {
  const { assets } = await getDocumentAsync({
    type: ['application/json', 'text/plain'],
    base64: false,
  });
  return assets?.[0] ? readPickedText(assets[0]) : null;
}
