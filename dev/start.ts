import { ChartwrenError } from '@chartwren/core';
import { runServer } from '@chartwren/server/cli/runServer';
import { readSettings } from '@chartwren/server/settings';
import { startInbox } from './mail/inbox';
import { serveInboxPage } from './mail/inboxPage';

const INBOX_PORT = 4401;

/** Runs the server from a checkout, with a test inbox if no mail is set up. */
async function start(): Promise<void> {
  // This refuses an exposed server with no mail of its own, so the inbox is
  // only ever used on loopback. A line for each request would bury the addresses.
  const settings = readSettings({
    CHARTWREN_LOG_LEVEL: 'warn',
    ...process.env,
  });
  if (settings.smtpUrl) return runServer({ settings });

  const inbox = await startInbox();
  const page = await serveInboxPage(
    inbox,
    settings.port === INBOX_PORT ? 0 : INBOX_PORT,
  );
  try {
    await runServer({
      settings: { ...settings, smtpUrl: inbox.smtpUrl },
      remarks: [`Its mail, with your sign-up code, is at ${page.url}`],
    });
  } finally {
    page.stop();
    await inbox.stop();
  }
}

await start().catch((error: unknown) => {
  console.error(error instanceof ChartwrenError ? error.message : error);
  process.exitCode = 1;
});
