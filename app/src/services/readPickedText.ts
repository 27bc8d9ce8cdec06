import { readFile } from '@dr.pogodin/react-native-fs';
import type { ReadPickedText } from './types';

export const readPickedText: ReadPickedText = ({ uri }) =>
  readFile(decodeURI(uri), 'utf8');
