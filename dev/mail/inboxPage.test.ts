import { createTransport } from 'nodemailer';
import request from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { startInbox } from './inbox';
import { serveInboxPage } from './inboxPage';

test('the inbox shows mail as text, and only to this machine', async () => {
  const inbox = await startInbox();
  const page = await serveInboxPage(inbox, 0);
  onTestFinished(page.stop);
  onTestFinished(inbox.stop);
  await createTransport(inbox.smtpUrl).sendMail({
    from: 'scribe@clinic.example',
    to: 'doctor@clinic.example',
    subject: '<script>',
    text: 'Your code:\n\n123456',
  });

  const { text } = await request(page.url).get('/').expect(200);
  expect(text).toContain('<code>123456</code>');
  expect(text).toContain('&lt;script&gt;');
  await request(page.url).get('/').set('Host', 'rebound.example').expect(403);
});
