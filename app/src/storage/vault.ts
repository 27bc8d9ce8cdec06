import type { z } from 'zod';
import { fromBytes, toBytes } from './bytes';
import { ciphers } from './cipher';
import { files } from './files';
import type { Bytes, Cipher } from './types';

/** One account's files on this device, each encrypted with its key. */
export class Vault {
  private constructor(
    readonly userId: string,
    private readonly cipher: Cipher,
  ) {}

  static async open(userId: string): Promise<Vault> {
    return new Vault(userId, await ciphers.load(userId));
  }

  /** Undefined if the file is absent, or was torn when the power failed. */
  async read(name: string): Promise<Bytes | undefined> {
    const sealed = await files.read(this.path(name));
    return sealed && this.cipher.open(name, sealed).catch(() => undefined);
  }

  async write(name: string, clear: Bytes): Promise<void> {
    await files.write(this.path(name), await this.cipher.seal(name, clear));
  }

  async readJson<T>(
    name: string,
    schema: z.ZodType<T>,
  ): Promise<T | undefined> {
    const bytes = await this.read(name);
    return bytes && schema.parse(JSON.parse(fromBytes(bytes)));
  }

  writeJson(name: string, value: unknown): Promise<void> {
    return this.write(name, toBytes(JSON.stringify(value)));
  }

  list(folder: string): Promise<string[]> {
    return files.list(this.path(folder));
  }

  remove(name: string): Promise<void> {
    return files.remove(this.path(name));
  }

  async destroy(): Promise<void> {
    await ciphers.destroy(this.userId);
    await files.remove(this.path());
  }

  private path(...names: string[]): string {
    return ['accounts', this.userId, ...names].join('/');
  }
}
