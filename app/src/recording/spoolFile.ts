import { countSchema, idSchema } from '@chartwren/core';
import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { z } from 'zod';
import { fromBytes, joinBytes, toBytes } from '../storage/bytes';
import { files } from '../storage/files';
import { phonePath } from '../storage/phoneFolders';
import type { Bytes } from '../storage/types';
import { wavLayout, wholeAdtsBytes } from './audioFrames';
import type { SegmentPlace, Spool } from './types';

const WAV_HEAD_BYTES = 8 * 1024;
const RESTART_PROBE_BYTES = 4 * 1024;
const NOTHING = new Uint8Array(0);

const labelSchema = z.object({
  place: z.object({
    id: idSchema,
    segment: countSchema,
    after: z.literal('call').optional(),
  }),
  skipped: countSchema,
});

const folderOf = (id: string) => `spool/${id}`;
const labelOf = (id: string) => `${folderOf(id)}/label.json`;

/**
 * The file that the phone's recorder appends to. After a call the same file
 * goes on as a new segment, since iOS will not start another in the background.
 * A segment is then the file's header, if any, and all after `skipped` bytes of
 * audio; reading stops at whole frames so that each segment decodes alone.
 */
export class SpoolFile implements Spool {
  readonly format = Platform.OS === 'ios' ? 'wav' : 'aac';
  readonly path: string;
  private headerBytes = 0;
  /** The offsets, in the segment, of the last read and the last wipe. */
  private readAt = 0;
  private wipedTo = 0;

  private constructor(
    readonly place: SegmentPlace,
    private readonly skipped: number,
  ) {
    this.path = phonePath(`${folderOf(place.id)}/audio.${this.format}`);
  }

  static async create(place: SegmentPlace, skipped = 0): Promise<SpoolFile> {
    const label = toBytes(JSON.stringify({ place, skipped }));
    await files.write(labelOf(place.id), label);
    return new SpoolFile(place, skipped);
  }

  static async find(id: string): Promise<SpoolFile | undefined> {
    const label = await files.read(labelOf(id));
    if (!label?.length) return undefined;
    const { place, skipped } = labelSchema.parse(JSON.parse(fromBytes(label)));
    return new SpoolFile(place, skipped);
  }

  static remove(id: string): Promise<void> {
    return files.remove(folderOf(id));
  }

  async read(start: number): Promise<Bytes> {
    this.readAt = start;
    if (this.format === 'aac') {
      const audio = await this.slice(this.skipped + start);
      return audio.slice(0, wholeAdtsBytes(audio));
    }
    const head = await this.slice(0, WAV_HEAD_BYTES);
    const layout = wavLayout(head);
    if (!layout) return NOTHING;
    this.headerBytes = layout.headerBytes;
    const audio = await this.slice(this.inFile(start));
    const whole = audio.length - (audio.length % layout.frameBytes);
    if (whole === 0) return NOTHING;
    const header = head.subarray(start, layout.headerBytes);
    return joinBytes([header, audio.subarray(0, whole)]);
  }

  async wipe(end: number): Promise<void> {
    const from = this.inFile(this.readAt);
    const zeros = new Uint8Array(this.inFile(end) - from);
    this.wipedTo = end;
    await fs.write(this.path, fromByteArray(zeros), from, 'base64');
  }

  /** The segment that follows this one. Resuming may have restarted the file. */
  async following(place: SegmentPlace): Promise<SpoolFile> {
    const end = this.inFile(this.wipedTo);
    const from = Math.max(this.headerBytes, end - RESTART_PROBE_BYTES);
    const wiped = await this.slice(from, end);
    const restarted = wiped.length < end - from || wiped.some(Boolean);
    const next = await SpoolFile.create(
      place,
      restarted ? 0 : end - this.headerBytes,
    );
    next.headerBytes = this.headerBytes;
    return next;
  }

  private inFile(offset: number): number {
    return this.skipped + Math.max(offset, this.headerBytes);
  }

  private async slice(start: number, end = Infinity): Promise<Bytes> {
    if (!(await fs.exists(this.path))) return NOTHING;
    const length = Math.min(end, (await fs.stat(this.path)).size) - start;
    // Android rejects a read at the end, and iOS takes length 0 to mean "all".
    if (length <= 0) return NOTHING;
    return toByteArray(
      await fs.read(this.path, length, start, 'base64'),
    ) as Bytes;
  }
}
