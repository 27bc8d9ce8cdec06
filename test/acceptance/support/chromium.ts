import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { existsSync, mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Undefined leaves Playwright to use the Chromium that it installed. */
export function findChromium(): string | undefined {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  return process.env.CHROMIUM_PATH || onPath.find((path) => existsSync(path));
}

/** A browser with a profile on disk, so that it can be killed and opened again. */
export class Profile {
  readonly folder = mkdtempSync(join(tmpdir(), 'chartwren-browser-'));
  #context: BrowserContext | undefined;

  /** The WAV plays from its start each time the microphone is opened. */
  constructor(private readonly wav: string) {}

  async launch(options: BrowserContextOptions = {}): Promise<BrowserContext> {
    this.#context = await chromium.launchPersistentContext(this.folder, {
      ...options,
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${this.wav}%noloop`,
        '--deny-permission-prompts',
      ],
    });
    return this.#context;
  }

  /** Ends the browser with no chance to save anything. */
  async forceQuit(): Promise<void> {
    const context = this.#context;
    const devTools = await context?.browser()?.newBrowserCDPSession();
    const reply = await devTools?.send('SystemInfo.getProcessInfo');
    const main = reply?.processInfo.find(({ type }) => type === 'browser');
    if (!context || !main) throw new Error('The browser is not running');
    const closed = context.waitForEvent('close');
    process.kill(main.id, 'SIGKILL');
    await closed;
  }

  async remove(): Promise<void> {
    await this.#context?.close();
    await rm(this.folder, { recursive: true, force: true, maxRetries: 5 });
  }
}
