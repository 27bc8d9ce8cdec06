import {
  modelsFolder,
  prepareModels,
} from '@chartwren/scribe/models/prepareModels';
import { readSettings, settingName } from '../../settings';
import { ProgressBars } from '../progress';

export async function fetchModels(chosen?: string): Promise<void> {
  const settings = readSettings();
  const folder = modelsFolder(chosen ?? settings.modelsFolder);
  const bars = new ProgressBars();
  await prepareModels({
    folder,
    hub: settings.modelsHub,
    onProgress: (progress) => bars.show(progress),
  }).finally(() => bars.end());
  console.log(`The models are ready in ${folder}`);
  console.log(
    `For a server with no network, copy that folder there and name it in ${settingName('modelsFolder')}.`,
  );
}
