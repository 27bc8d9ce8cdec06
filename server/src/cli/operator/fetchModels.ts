import { ChartwrenError } from '@chartwren/core';
import {
  modelsFolder,
  prepareModel,
} from '@chartwren/scribe/models/prepareModels';
import { MODELS } from '@chartwren/scribe/models/specs';
import { readSettings, settingName } from '../../settings';
import { ProgressBars } from '../progress';

export async function fetchModels(chosen?: string): Promise<void> {
  const settings = readSettings();
  const folder = modelsFolder(chosen ?? settings.modelsFolder);
  const bars = new ProgressBars();
  // Every model is tried, so that one trip to another machine fetches all.
  const missing: string[] = [];
  for (const spec of Object.values(MODELS)) {
    try {
      await prepareModel(spec, {
        folder,
        hub: settings.modelsHub,
        onProgress: (progress) => bars.show(progress),
      });
    } catch (error) {
      if (!(error instanceof ChartwrenError)) throw error;
      missing.push(error.message);
    } finally {
      bars.end();
    }
  }
  if (missing.length > 0) throw new Error(missing.join('\n\n'));
  console.log(`The models are ready in ${folder}`);
  console.log(
    `For a server with no network, copy that folder there and name it in ${settingName('modelsFolder')}.`,
  );
}
