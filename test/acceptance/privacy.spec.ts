import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readBrowserStores } from './support/browserStores';
import { App, expect, test, visitsOf } from './support/fixtures';

const SAMPLE_BYTES = 32;

/** Short runs of uploaded sound, each varied enough not to occur by chance. */
function samplesOf(uploads) {
  return uploads
    .map((bytes) => bytes.subarray(-SAMPLE_BYTES))
    .filter((sample) => new Set(sample).size > SAMPLE_BYTES / 2);
}

function filesIn(folder) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .map((name) => ({ name, bytes: readFileSync(name) }));
}

test('the browser stores no identifier, note word, token or audio in the clear', async ({
  app,
  context,
  page,
  profile,
  user,
}) => {
  const uploads = [];
  let token;
  page.on('request', (request) => {
    if (!request.url().includes('/audio?')) return;
    uploads.push(request.postDataBuffer());
    token = request.headers().authorization.split(' ')[1];
  });
  await app.recordDraft('PT-0042');
  await expect(app.text(/benzonatate/)).toBeVisible();
  await context.setOffline(true);
  await app.editSection('Objective', 'Pectoriloquy is absent.');
  await app.button('Back').click();
  await app.startVisit('PT-0043');
  await app.recordUntil(3);

  const stores = await readBrowserStores(page);
  for (const part of ['/audio/', '/cache/', '/outbox/', '/patient']) {
    expect(stores.map(({ name }) => name).join()).toContain(part);
  }
  await context.close();

  const words = ['PT-0042', 'PT-0043', 'benzonatate', 'Pectoriloquy'];
  const texts = [...words, token, user.password, 'extractable: true'];
  const sounds = samplesOf(uploads);
  expect(sounds.length).toBeGreaterThan(0);
  const leaks = [...stores, ...filesIn(profile.folder)].flatMap(
    ({ name, bytes }) =>
      [...texts, ...sounds]
        .filter(
          (secret) =>
            name.includes(secret) ||
            bytes.includes(secret) ||
            bytes.includes(Buffer.from(secret, 'utf16le')),
        )
        .map((secret) => `${secret} in ${name}`),
  );
  expect(leaks).toEqual([]);
});

test('the app locks when idle, goes on recording, and unlocks offline', async ({
  app,
  context,
  page,
  user,
}) => {
  await app.startVisit('PT-0042');
  await context.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 6 * 60_000);
  await expect(app.text('Chartwren is locked')).toBeVisible();
  await expect(app.text('Still recording')).toBeVisible();
  await expect(app.text('PT-0042')).toBeHidden();

  await app.field('Password').fill('not the password');
  await app.button('Unlock').click();
  await expect(app.text(/Couldn’t unlock/)).toBeVisible();
  await app.field('Password').fill(user.password);
  await app.button('Unlock').click();
  await expect(app.button('Pause')).toBeVisible();
});

test('a revoked sign-in asks for a new one, and loses no audio', async ({
  app,
  user,
}) => {
  await app.startVisit('PT-0042');
  const { devices } = await user.call('listDevices', {});
  const browser = devices.find(({ current }) => !current);
  await user.call('revokeDevice', { params: { id: browser.id } });
  await expect(app.text('Your sign-in has ended')).toBeVisible();
  await expect(app.text('Still recording')).toBeVisible();
  await expect(app.text('PT-0042')).toBeHidden();

  await app.signIn(user);
  await app.button('Recording PT-0042').click();
  await app.recordUntil(13);
  await app.button('Finish').click();
  await expect(app.heading('Subjective')).toBeVisible();
  expect(await visitsOf(user)).toMatchObject([
    { status: 'draft', segments: 1 },
  ]);
});

test('signing out in one tab parks the recording in another, and clears notes', async ({
  app,
  context,
  page,
  user,
}) => {
  await app.startVisit('PT-0042');
  await app.recordUntil(1);
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await second.openTab('Settings');
  await context.setOffline(true);
  await app.recordUntil((await app.timerSeconds()) + 4);
  await second.button('Sign out').click();
  await second.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(app.button('Sign in')).toBeVisible();
  const names = async () =>
    (await readBrowserStores(page)).map(({ name }) => name).join();
  await expect.poll(names).not.toMatch(/\/cache\/|\/patient|files\/secrets/);
  await expect(app.text('Still recording')).toBeHidden();

  await context.setOffline(false);
  await app.signIn(user);
  await expect.poll(() => visitsOf(user)).toMatchObject([{ status: 'parked' }]);
});
