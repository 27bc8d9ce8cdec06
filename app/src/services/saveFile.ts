import { writeFile } from '@dr.pogodin/react-native-fs';
import { shareOnce } from './shareOnce';
import type { SaveFile } from './types';

export const saveFile: SaveFile = ({ name, type, text }) =>
  shareOnce(name, type, (path) => writeFile(path, text, 'utf8'));
