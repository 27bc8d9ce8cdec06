import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A word as text, hexadecimal, UTF-16, and Base64 at each of its alignments. */
function spellings(word: string): string[] {
  const bytes = Buffer.from(word);
  return [
    word,
    bytes.toString('hex'),
    Buffer.from(word, 'utf16le').toString('latin1'),
    ...[0, 1, 2].map((skip) => bytes.toString('base64', skip).slice(0, -4)),
  ];
}

/** Those of the words that can be read in the content without a key. */
export function inClear(words: string[], content: Buffer | string): string[] {
  const text = Buffer.from(content).toString('latin1').toLowerCase();
  return words.filter((word) =>
    spellings(word).some((spelling) => text.includes(spelling.toLowerCase())),
  );
}

/** The names and bytes of all the files under a folder. */
export function everythingIn(folder: string): Buffer {
  return Buffer.concat(
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => join(parentPath, name))
      .flatMap((path) => [Buffer.from(path), readFileSync(path)]),
  );
}
