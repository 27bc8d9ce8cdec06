import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Serves on this machine until the test ends, and returns the address. */
export async function listen(answer: RequestListener): Promise<string> {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Answers as a file host does, honouring an open-ended range. */
export function sendFile(
  request: IncomingMessage,
  response: ServerResponse,
  content: Buffer,
): void {
  const from = Number(/\d+/.exec(request.headers.range ?? '0'));
  const rest = content.subarray(from);
  const partial = rest.length > 0 ? 206 : 416;
  response
    .writeHead(from > 0 ? partial : 200, { 'content-length': rest.length })
    .end(rest);
}

export function sha256(content: Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

export async function temporaryFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'chartwren-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}
