import { readFile } from 'node:fs/promises';
import { ChartwrenError, LIMITS } from '@chartwren/core';
import { containerOf, SUPPORTED_AUDIO } from '@chartwren/scribe/audio/decode';

const AUDIO_NAME = /\.(?:wav|mp3|m4a|mp4|aac|webm|og[ag]|opus|flac)$/i;
const TEXT_NAME = /\.(?:txt|md)$/i;

const CAUSES: Record<string, ConstructorParameters<typeof ChartwrenError>> = {
  ENOENT: ['file_not_found', 'There is no such file.'],
  ENOTDIR: ['file_not_found', 'There is no such file.'],
  EISDIR: ['invalid_input', 'This is a folder. Name the files in it.'],
  EACCES: ['invalid_input', 'You have no permission to read this file.'],
  ERR_FS_FILE_TOO_LARGE: [
    'too_large',
    'A file is limited to 2 GB. Save the recording as FLAC or MP3.',
  ],
};

export async function readBytes(file: string): Promise<Buffer> {
  const bytes = await readFile(file).catch((error: NodeJS.ErrnoException) => {
    const cause = CAUSES[error.code ?? ''];
    throw cause ? new ChartwrenError(...cause) : error;
  });
  if (bytes.length) return bytes;
  throw new ChartwrenError('empty_file', 'The file is empty.');
}

export function isRecording(file: string, bytes: Uint8Array): boolean {
  if (TEXT_NAME.test(file)) return false;
  return AUDIO_NAME.test(file) || containerOf(bytes) !== undefined;
}

export function textOf(bytes: Uint8Array): string {
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ChartwrenError(
      'unsupported_format',
      `Text must be saved as UTF-8, and a recording as ${SUPPORTED_AUDIO}.`,
    );
  }
  if (bytes.length <= LIMITS.jsonBytes) return text;
  throw new ChartwrenError(
    'too_large',
    `A text file is limited to ${LIMITS.jsonBytes / 2 ** 20} MB.`,
  );
}
