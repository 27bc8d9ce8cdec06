import { isFromThisMachine } from '@chartwren/server/http/transport';
import escapeHtml from 'escape-html';
import express from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK, type Inbox, type ReceivedMail } from './inbox';

const article = ({ to, subject, text, receivedAt }: ReceivedMail): string => `
  <article>
    <h2>${escapeHtml(subject)}</h2>
    <small>To ${escapeHtml(to)}, at ${receivedAt.toLocaleTimeString()}</small>
    <p>${escapeHtml(text).replace(/^\d{4,}$/m, '<code>$&</code>')}</p>
  </article>`;

const EMPTY =
  '<p>No mail yet. Sign up in Chartwren, then reload this page.</p>';

const page = (mails: ReceivedMail[]): string => `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width">
  <meta name="color-scheme" content="light dark">
  <title>Chartwren's test inbox</title>
  <style>
    body { font: 16px/1.5 system-ui; max-width: 36rem; margin: 2rem auto; padding: 0 1rem }
    article { border-top: 1px solid #8886; margin-top: 1.5rem }
    article p { white-space: pre-wrap }
    h2 { font-size: 1.1rem; margin-bottom: 0 }
    code { font-size: 2rem; letter-spacing: 0.1em; user-select: all }
  </style>
  <main>
    <h1>Test inbox</h1>
    <p>No mail server is set, so Chartwren's mail ends here. <a href="/">Reload</a></p>
    ${mails.map(article).join('') || EMPTY}
  </main>
</html>`;

/** Shows an inbox to this machine only, on `port` if that is free. */
export async function serveInboxPage(inbox: Inbox, port: number) {
  const app = express().get('/', (request, response) => {
    if (!isFromThisMachine(request)) response.sendStatus(403);
    else response.set('Cache-Control', 'no-store').send(page(inbox.mails));
  });
  const server = createServer(app);
  const listen = (on: number) => once(server.listen(on, LOOPBACK), 'listening');
  await listen(port).catch(() => listen(0));
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    stop: (): void => server.close().closeAllConnections(),
  };
}
