import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { shareAsync } from 'expo-sharing';
import { makeFolderFor, removeIfThere } from '../storage/phoneFolders';

const FOLDER = `${CachesDirectoryPath}/shared`;

/** Android closes its share sheet before the other app has read the file. */
const KEEP_MS = 60_000;

let clearing: ReturnType<typeof setTimeout> | undefined;

/** Shares a clear file, which exists only for as long as that takes. */
export async function shareOnce(
  name: string,
  mimeType: string,
  create: (path: string) => Promise<void>,
): Promise<void> {
  const path = `${FOLDER}/${name.replace(/[^\w.-]+/g, '-')}`;
  await clearShared();
  await makeFolderFor(path);
  try {
    await create(path);
    await shareAsync(`file://${path}`, { mimeType });
  } finally {
    clearing = setTimeout(() => void clearShared(), KEEP_MS);
  }
}

export function clearShared(): Promise<void> {
  clearTimeout(clearing);
  return removeIfThere(FOLDER);
}
