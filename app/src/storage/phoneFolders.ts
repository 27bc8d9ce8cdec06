import * as fs from '@dr.pogodin/react-native-fs';

export function phonePath(path: string): string {
  return `${fs.DocumentDirectoryPath}/chartwren/${path}`;
}

/** Writable while the phone is locked, and left out of iCloud backups. */
export async function makeFolderFor(file: string): Promise<void> {
  await fs.mkdir(file.slice(0, file.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
    NSFileProtectionKey: 'NSFileProtectionCompleteUntilFirstUserAuthentication',
  });
}

export async function removeIfThere(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}
