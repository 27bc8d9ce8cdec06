import { moveFile } from '@dr.pogodin/react-native-fs';
import { printToFileAsync } from 'expo-print';
import { shareOnce } from './shareOnce';
import type { PrintHtml } from './types';

export const printHtml: PrintHtml = (html, title) =>
  shareOnce(`${title}.pdf`, 'application/pdf', async (path) => {
    const { uri } = await printToFileAsync({ html });
    await moveFile(uri, path);
  });
