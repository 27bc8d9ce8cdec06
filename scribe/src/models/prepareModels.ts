import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { ChartwrenError } from '@chartwren/core';
import envPaths from 'env-paths';
import { isSecureAddress } from '../secureAddress';
import { download } from './download';
import { ADAPTER, fillWeights, MANIFEST } from './fillWeights';
import { withLock } from './lock';
import { MODELS, type ModelSpec, type PinnedFile } from './specs';

const DEFAULT_HUB = 'https://huggingface.co';
const UNFINISHED = '.partial';

export interface ModelProgress {
  /** Such as "Downloading the speech model". It changes with each stage. */
  label: string;
  /** Bytes of this stage. */
  done: number;
  total: number;
}

export interface ModelOptions {
  folder?: string;
  /** A Hugging Face hub or a mirror of one. */
  hub?: string;
  onProgress?: (progress: ModelProgress) => void;
}

export function cacheFolder(): string {
  return envPaths('chartwren', { suffix: '' }).cache;
}

export function modelsFolder(
  chosen = process.env.CHARTWREN_MODELS_DIR,
): string {
  return resolve(chosen || join(cacheFolder(), 'models'));
}

/**
 * A prepared folder is named after all that it is made from, so a new adapter
 * or graph gets a folder of its own and running processes keep theirs.
 */
async function locate(spec: ModelSpec, folder?: string) {
  const hash = createHash('sha256')
    .update(spec.checkpoint.sha256)
    .update(spec.tokenizer.sha256);
  const parts = new Map<string, Buffer>();
  for (const name of (await readdir(spec.graphs)).sort()) {
    if (name.endsWith('.onnx') || name === MANIFEST || name === ADAPTER) {
      const bytes = await readFile(join(spec.graphs, name));
      hash.update(name).update(bytes);
      parts.set(name, bytes);
    }
  }
  const home = join(modelsFolder(folder), basename(spec.repository));
  const prepared = join(home, 'prepared', hash.digest('hex').slice(0, 16));
  return { home, prepared, parts };
}

async function fetchFiles(
  spec: ModelSpec,
  home: string,
  { hub = process.env.CHARTWREN_MODELS_HUB, onProgress }: ModelOptions,
): Promise<void> {
  const files = [spec.tokenizer, spec.checkpoint];
  const base = (hub || DEFAULT_HUB).replace(/\/$/, '');
  if (!URL.canParse(base) || !isSecureAddress(base)) {
    throw new Error('CHARTWREN_MODELS_HUB must be an https:// address.');
  }
  const address = ({ name }: PinnedFile) =>
    `${base}/${spec.repository}/resolve/${spec.revision}/${name}`;
  const label = `Downloading the ${spec.title}`;
  const total = spec.tokenizer.bytes + spec.checkpoint.bytes;
  let before = 0;
  for (const file of files) {
    const path = join(home, file.name);
    try {
      await download({
        url: address(file),
        path,
        sha256: file.sha256,
        onProgress: (bytes) =>
          onProgress?.({ label, done: before + bytes, total }),
      });
    } catch (error) {
      const advice = [
        ...(existsSync(path) ? [`${path} is cut short or damaged.`] : []),
        (error as Error).message,
        `Try again, or fetch these files on another machine and put them in ${home}:`,
        ...files.map((wanted) => `  ${address(wanted)}`),
      ];
      throw new ChartwrenError('models_missing', advice.join('\n'), {
        cause: error,
      });
    }
    before += file.bytes;
  }
}

/** Keeps the latest preparation, which a running server may still need. */
async function clearLeftovers(shelf: string): Promise<void> {
  const names = await readdir(shelf);
  const finished = [];
  for (const name of names) {
    const path = join(shelf, name);
    if (!name.includes('.')) {
      finished.push({ path, made: (await stat(path)).mtimeMs });
    } else if (name.endsWith(UNFINISHED)) {
      await rm(path, { recursive: true, force: true });
    }
  }
  for (const { path } of finished.sort((a, b) => b.made - a.made).slice(1)) {
    // Renamed first, so that a half-removed folder never looks prepared.
    await rename(path, path + UNFINISHED);
    await rm(path + UNFINISHED, { recursive: true });
  }
}

/** The model's prepared folder, or null. Downloads and changes nothing. */
export async function findPrepared(
  spec: ModelSpec,
  folder?: string,
): Promise<string | null> {
  const { prepared } = await locate(spec, folder);
  return existsSync(prepared) ? prepared : null;
}

/** Returns a folder with the graphs, their weights and the tokenizer. */
export async function prepareModel(
  spec: ModelSpec,
  options: ModelOptions = {},
): Promise<string> {
  const { home, prepared, parts } = await locate(spec, options.folder);
  if (existsSync(prepared)) return prepared;
  const shelf = dirname(prepared);
  await withLock(shelf, async () => {
    if (existsSync(prepared)) return;
    await fetchFiles(spec, home, options);
    await mkdir(shelf, { recursive: true });
    await clearLeftovers(shelf);
    const draft = join(shelf, randomUUID() + UNFINISHED);
    await mkdir(draft);
    const { name: tokenizer } = spec.tokenizer;
    parts.set(tokenizer, await readFile(join(home, tokenizer)));
    for (const [name, bytes] of parts) {
      await writeFile(join(draft, name), bytes, { flush: true });
    }
    const label = `Preparing the ${spec.title}`;
    await fillWeights(join(home, spec.checkpoint.name), draft, (done, total) =>
      options.onProgress?.({ label, done, total }),
    );
    await rename(draft, prepared);
  });
  return prepared;
}

export async function prepareModels(
  options: ModelOptions = {},
): Promise<{ speech: string; writer: string }> {
  return {
    speech: await prepareModel(MODELS.speech, options),
    writer: await prepareModel(MODELS.writer, options),
  };
}
