import { startInbox, type Inbox } from '@chartwren/dev/mail/inbox';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiClient } from './apiClient';
import { TestUser } from './testUser';

export const PASSWORD = 'correct horse battery';

/** Polls until `find` gives something. */
export async function eventually<T>(
  find: () => T | Promise<T>,
  seconds = 45,
): Promise<NonNullable<T>> {
  const deadline = performance.now() + seconds * 1000;
  while (performance.now() < deadline) {
    const found = await find();
    if (found) return found;
    await sleep(15);
  }
  throw new Error(`Still waiting for ${find.toString()}`);
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** What surrounds a server under test: its folders and a real mail server. */
export class Site {
  readonly folder = mkdtempSync(join(tmpdir(), 'chartwren-'));
  readonly dataFolder = join(this.folder, 'data');
  readonly keyFile = join(this.folder, 'keys', 'master.key');
  readonly #read = new WeakSet<object>();

  constructor(readonly inbox: Inbox) {}

  static async open(): Promise<Site> {
    return new Site(await startInbox());
  }

  get env(): Record<string, string> {
    return {
      CHARTWREN_DATA_DIR: this.dataFolder,
      CHARTWREN_KEY_FILE: this.keyFile,
      CHARTWREN_SMTP_URL: this.inbox.smtpUrl,
      CHARTWREN_CODES_DIR: join(this.folder, 'codes'),
      CHARTWREN_CODES_DOWNLOAD: 'off',
    };
  }

  /** Waits for the next mail to this address that has not been read yet. */
  async mailFor(email: string) {
    const mail = await eventually(() =>
      this.inbox.mails.findLast(
        (each) => each.to === email.toLowerCase() && !this.#read.has(each),
      ),
    );
    this.#read.add(mail);
    return mail;
  }

  async codeFor(email: string): Promise<string> {
    const { text } = await this.mailFor(email);
    const code = /^\d{6}$/m.exec(text)?.[0];
    if (!code) throw new Error(`No code in this mail: ${text}`);
    return code;
  }

  async signUpAt(url: string, email = `${randomUUID()}@clinic.example`) {
    const stranger = new ApiClient(url);
    await stranger.call('signUp', {
      body: { email, password: PASSWORD, displayName: 'Dr. Test' },
    });
    const device = { id: randomUUID(), name: 'Test device' };
    const signedIn = await stranger.call('confirmSignUp', {
      body: { email, code: await this.codeFor(email), device },
    });
    return new TestUser(url, signedIn, PASSWORD, device.id);
  }

  async close(): Promise<void> {
    await this.inbox.stop();
    rmSync(this.folder, { recursive: true, force: true });
  }
}
