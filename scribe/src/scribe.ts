import { availableParallelism } from 'node:os';
import { openTerminology } from './codes/terminology';
import { mendDrugNames } from './drugs/mender';
import { loadWriter } from './findings/builtInWriter';
import { createReader } from './findings/reader';
import { serverWriter, type ModelServer } from './findings/serverWriter';
import type { Reader } from './findings/step';
import type { Writer } from './findings/writer';
import {
  prepareModel,
  prepareModels,
  type ModelOptions,
} from './models/prepareModels';
import { MODELS } from './models/specs';
import { loadListener } from './speech/listener';
import type { Listener } from './speech/step';

/** One window or stretch is too small to keep more cores than this busy. */
const MAX_THREADS = 8;

export interface ScribeOptions extends ModelOptions {
  threads?: number;
  modelServer?: ModelServer;
}

export const defaultThreads = (): number =>
  Math.min(availableParallelism(), MAX_THREADS);

/** Fetches and prepares the speech model if need be, and loads it. */
export async function openListener(options: ScribeOptions): Promise<Listener> {
  const terminology = openTerminology();
  return loadListener({
    folder: await prepareModel(MODELS.speech, options),
    threads: options.threads ?? defaultThreads(),
    mender: (text, knownDrugs) =>
      mendDrugNames(text, { knownDrugs, terminology }),
  });
}

/** The same for the writer, behind the practice's model server if it has one. */
export async function openWriter(options: ScribeOptions): Promise<Writer> {
  const builtIn = await loadWriter({
    folder: await prepareModel(MODELS.writer, options),
    threads: options.threads ?? defaultThreads(),
  });
  const { modelServer } = options;
  return modelServer ? serverWriter(modelServer, builtIn) : builtIn;
}

export async function loadScribe(
  options: ScribeOptions = {},
): Promise<{ listener: Listener; reader: Reader }> {
  await prepareModels(options);
  const [listener, writer] = await Promise.all([
    openListener(options),
    openWriter(options),
  ]);
  return { listener, reader: createReader(writer) };
}
