// Makes the README's pictures, from an invented visit and the built app:
//   npm run build:web && node --import tsx dev/screenshots.ts
import { showTheme } from '../test/acceptance/support/accessibility';
import { App } from '../test/acceptance/support/app';
import { Profile } from '../test/acceptance/support/chromium';
import { addSampleDay } from '../test/acceptance/support/sampleDay';
import { startTestServer } from '../test/support/server';
import { VISIT_SCRIPT } from '../test/support/visitScript';
import { speechFile } from '../test/support/voice';

const profile = new Profile(await speechFile(VISIT_SCRIPT));
const server = await startTestServer();
try {
  const user = await server.signUp('r.ellery@clinic.example');
  await user.call('updateAccount', {
    body: { displayName: 'Dr. Rowan Ellery' },
  });
  const draft = await addSampleDay(user);

  const browser = await profile.launch({
    baseURL: server.url,
    viewport: { width: 390, height: 800 },
    deviceScaleFactor: 1.5,
    permissions: ['microphone'],
  });
  const page = await browser.newPage();
  const app = new App(page);
  const save = async (name: string) => {
    await page.mouse.move(0, 0);
    await page.screenshot({ path: `docs/images/${name}.png` });
  };

  await page.goto('/');
  await app.signIn(user);
  await app.field('Patient identifier').fill('PT-0042');
  await app.text('Selected patient').click();
  await app.button(/^PT-0036, Draft/).waitFor();
  await save('today');

  await app.startVisit('PT-0042');
  await showTheme(page, 'dark');
  await app.recordUntil(12);
  await save('recorder');
  await app.button('Park').click();
  await app.heading('Today').waitFor();

  await showTheme(page, 'light');
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.openNote(draft);
  await app.text('Cough began 2 weeks').click();
  await app.text(/^Source$/).waitFor();
  await save('note-review');
} finally {
  await profile.remove();
  await server.stop();
}
