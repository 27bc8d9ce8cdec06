import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { settingName, settingsError, type Settings } from '../settings';

const GRACE_MS = 10_000;
const IDLE_CHECK_MS = 50;

/** Longer than a proxy's, so that the server never closes one it is reusing. */
const keepAliveTimeout = 65_000;

export function createHttpServer({ tlsCert, tlsKey }: Settings): Server {
  if (!tlsCert || !tlsKey) return createServer({ keepAliveTimeout });
  try {
    const [cert, key] = [readFileSync(tlsCert), readFileSync(tlsKey)];
    return createTlsServer({ cert, key, keepAliveTimeout });
  } catch (error) {
    const names = `${settingName('tlsCert')}, ${settingName('tlsKey')}`;
    throw settingsError([
      `${names}: must be a PEM certificate and its key (${String(error)})`,
    ]);
  }
}

export async function listen(
  server: Server,
  { host, port }: Settings,
): Promise<void> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const problems: Record<string, string> = {
      EADDRINUSE: `${settingName('port')}: another program is using port ${port}`,
      EACCES: `${settingName('port')}: this user may not open port ${port}`,
    };
    throw settingsError([
      problems[code ?? ''] ??
        `${settingName('host')}: cannot listen on ${host} (${code})`,
    ]);
  }
}

/** The address at which clinicians reach the server, with no final slash. */
export function publicAddress(server: Server, settings: Settings): string {
  if (settings.publicUrl) return settings.publicUrl.replace(/\/+$/, '');
  const { address, family, port } = server.address() as AddressInfo;
  const host = family === 'IPv6' ? `[${address}]` : address;
  return `${settings.tlsCert ? 'https' : 'http'}://${host}:${port}`;
}

/** Takes no new requests, and gives those under way a while to end. */
export async function stopListening(server: Server): Promise<void> {
  const idle = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const late = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idle);
  clearTimeout(late);
}
