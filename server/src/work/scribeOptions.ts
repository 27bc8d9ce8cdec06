import type { Settings } from '../settings';

export function scribeOptions(settings: Settings) {
  const { modelServerUrl: url, modelServerModel: model } = settings;
  return {
    folder: settings.modelsFolder,
    hub: settings.modelsHub,
    threads: settings.threads,
    modelServer:
      url && model
        ? {
            url,
            model,
            apiKey: settings.modelServerKey,
            timeoutMs: settings.modelServerTimeoutSeconds * 1000,
          }
        : undefined,
  };
}
