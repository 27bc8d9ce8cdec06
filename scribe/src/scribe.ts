import { availableParallelism } from 'node:os';
import { openTerminology } from './codes/terminology';
import { mendDrugNames } from './drugs/mender';
import { loadWriter } from './findings/builtInWriter';
import { createReader } from './findings/reader';
import { serverWriter, type ModelServer } from './findings/serverWriter';
import type { Reader } from './findings/step';
import type { Writer } from './findings/writer';
import { prepareModel, type ModelOptions } from './models/prepareModels';
import { MODELS } from './models/specs';
import { loadListener } from './speech/listener';
import type { Listener } from './speech/step';
import { lazy } from './tables';

/** One window or stretch is too small to keep more cores than this busy. */
const MAX_THREADS = 8;

export interface ScribeOptions extends ModelOptions {
  threads?: number;
  modelServer?: ModelServer;
}

export const defaultThreads = (): number =>
  Math.min(availableParallelism(), MAX_THREADS);

/** Each model is fetched, prepared and loaded once, when it is first wanted. */
export function scribeOnDemand(options: ScribeOptions) {
  const { threads = defaultThreads(), modelServer } = options;
  const speechFolder = lazy(() => prepareModel(MODELS.speech, options));
  const writerFolder = lazy(() => prepareModel(MODELS.writer, options));

  const listener = lazy(async () => {
    const terminology = openTerminology();
    return loadListener({
      folder: await speechFolder(),
      threads,
      mender: (text, knownDrugs) =>
        mendDrugNames(text, { knownDrugs, terminology }),
    });
  });

  let loaded: Promise<Writer> | undefined;
  const writer = (load = loadWriter) =>
    (loaded ??= writerFolder().then(async (folder) => {
      const builtIn = await load({ folder, threads });
      return modelServer ? serverWriter(modelServer, builtIn) : builtIn;
    }));

  /** They are fetched in turn, so that progress reads simply, and load together. */
  async function both(load = loadWriter): Promise<[Listener, Writer]> {
    await speechFolder();
    await writerFolder();
    return Promise.all([listener(), writer(load)]);
  }

  return { listener, writer, both };
}

export const openListener = (options: ScribeOptions): Promise<Listener> =>
  scribeOnDemand(options).listener();

/** The writer, behind the practice's model server if it has one. */
export const openWriter = (options: ScribeOptions): Promise<Writer> =>
  scribeOnDemand(options).writer();

export async function loadScribe(
  options: ScribeOptions = {},
): Promise<{ listener: Listener; reader: Reader }> {
  const [listener, writer] = await scribeOnDemand(options).both();
  return { listener, reader: createReader(writer) };
}
