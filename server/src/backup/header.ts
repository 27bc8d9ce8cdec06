import { countSchema } from '@chartwren/core';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { refusal } from '../storage/refusal';

const TITLE = 'Chartwren backup';
const FORMAT = 1;
export const HEADER_BYTES = 512;

const headerSchema = z.object({
  takenAt: z.string(),
  keyId: z.string(),
  salt: z.string(),
  /** The size of the database within. */
  bytes: countSchema,
});
export type Header = z.infer<typeof headerSchema>;

const checksum = (text: string): string =>
  createHash('sha256').update(text).digest('hex');

export const damagedBackup = (how: string) =>
  refusal(`The backup is damaged: ${how}.`);

/** Three lines of text. The checksum tells damage apart from a wrong key. */
export function formatHeader(header: Header): Buffer {
  const json = JSON.stringify({ format: FORMAT, ...header });
  const lines = `${TITLE}\n${json}\n${checksum(json)}\n`;
  return Buffer.from(lines.padEnd(HEADER_BYTES));
}

export function parseHeader(bytes: Uint8Array): Header {
  const [title, json = '', sum] = Buffer.from(bytes).toString().split('\n');
  if (title !== TITLE) throw refusal('That file is not a Chartwren backup.');
  if (sum !== checksum(json)) throw damagedBackup('its header is unreadable');
  const fields = JSON.parse(json) as { format: number };
  if (fields.format > FORMAT) {
    throw refusal('A newer release of Chartwren wrote it. Upgrade this one.');
  }
  return headerSchema.parse(fields);
}
