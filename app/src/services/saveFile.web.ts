import type { SaveFile } from './types';

/** The download reads the address some time after the click. */
const KEEP_MS = 60_000;

export const saveFile: SaveFile = ({ name, type, text }) => {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
  return Promise.resolve();
};
