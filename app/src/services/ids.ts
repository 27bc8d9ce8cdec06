import { getRandomValues } from 'expo-crypto';
import { customRandom } from 'nanoid';

// Ids become file names, and some file systems ignore case.
const ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyz';

// Hermes has no global `crypto` for nanoid to find.
export const newId: () => string = customRandom(ALPHABET, 24, (size) =>
  getRandomValues(new Uint8Array(size)),
);
