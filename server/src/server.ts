import { createApp } from './app';
import {
  createHttpServer,
  listen,
  publicAddress,
  stopListening,
} from './http/listen';
import { createServices, type Foundation, type Services } from './services';
import { lockDataFolder } from './storage/folderLock';
import { openStorage } from './storage/storage';

export interface ServerOptions extends Pick<
  Foundation,
  'settings' | 'log' | 'runner'
> {
  webAppFolder?: string;
}

export interface RunningServer {
  url: string;
  services: Services;
  /** Stops requests, then background work, then the database. */
  stop(): Promise<void>;
}

/** Resolves as soon as the API answers. The models load behind it. */
export async function startServer({
  webAppFolder,
  ...given
}: ServerOptions): Promise<RunningServer> {
  const { settings } = given;
  const undo: (() => unknown)[] = [];
  const stop = async (): Promise<void> => {
    for (const step of undo.splice(0).reverse()) await step();
  };

  try {
    // The port comes first: a start that fails must not be the one that makes
    // the master key, or nobody would be told to copy it.
    const http = createHttpServer(settings);
    await listen(http, settings);
    undo.push(() => http.close());
    const url = publicAddress(http, settings);

    undo.push(lockDataFolder(settings.dataFolder));
    const storage = openStorage(settings);
    undo.push(() => storage.db.close());
    const services = createServices({ ...given, storage, address: () => url });
    services.audioFiles.removeStrays();
    void services.visits.search.prepareAll(storage);
    for (const part of services.background) {
      part.start();
      undo.push(() => part.stop());
    }

    http.on('request', createApp(services, webAppFolder));
    undo.push(
      () => stopListening(http),
      () => services.changes.close(),
    );
    return { url, services, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
