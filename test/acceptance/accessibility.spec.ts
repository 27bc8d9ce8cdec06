import {
  doubleTextSize,
  expectAccessible,
  expectTextFits,
} from './support/accessibility';
import { App, expect, test, visitsOf } from './support/fixtures';
import { addSampleDay } from './support/sampleDay';
import { TOURS } from './support/tour';

// The rail, dialogs and the second pane are all that a wide window changes.
const WINDOWS = [
  ['phone', { width: 390, height: 844 }, TOURS],
  ['desktop', { width: 1360, height: 900 }, { review: TOURS.review }],
];

for (const [size, viewport, tours] of WINDOWS) {
  test.describe(`on a ${size}`, () => {
    test.use({ viewport });

    for (const [name, tour] of Object.entries(tours)) {
      test(`axe finds nothing in the ${name} screens`, async ({
        app,
        user,
      }) => {
        await addSampleDay(user);
        await app.page.reload();
        await tour(app, (screen) => expectAccessible(app.page, screen));
      });
    }
  });
}

test('axe finds nothing on the first run', async ({ page, context, user }) => {
  await context.clearPermissions();
  const app = new App(page);
  await page.goto('/');
  await app.field('E-mail').fill(user.email);
  await app.field('Password').fill(user.password);
  await app.button('Sign in').click();
  await expect(app.heading('Let Chartwren listen')).toBeVisible();
  await expectAccessible(page, 'microphone');
  await app.button('Allow microphone').click();
  await expect(app.button('Open settings')).toBeVisible();
  await expectAccessible(page, 'microphone refused');
});

test('every screen works at 200% text', async ({ app, user, page }) => {
  await addSampleDay(user);
  await doubleTextSize(page);
  for (const tour of Object.values(TOURS)) {
    await page.goto('/');
    await expect(app.heading('Today')).toHaveCSS('font-size', '56px');
    await tour(app, (screen) => expectTextFits(page, screen));
  }
});

test('a whole visit can be done by keyboard alone', async ({ page, user }) => {
  const app = new App(page);
  const { keyboard } = page;

  async function tabTo(control) {
    await expect(control).toBeEnabled();
    for (let presses = 0; presses < 150; presses += 1) {
      if (await control.evaluate((it) => it === document.activeElement)) return;
      await keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${control}`);
  }
  async function use(control, key = 'Enter') {
    await tabTo(control);
    await keyboard.press(key);
  }
  async function fill(label, text) {
    await tabTo(app.field(label));
    await keyboard.type(text);
  }

  await page.goto('/');
  await fill('E-mail', user.email);
  await fill('Password', `${user.password}\n`);
  await fill('Patient identifier', 'PT-0042');
  await use(app.button('New visit'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await keyboard.press('Escape');
  await expect(app.button('New visit')).toBeFocused();

  await keyboard.press('Enter');
  await use(page.getByRole('checkbox'), 'Space');
  await use(app.button('Start recording'));
  await app.recordUntil(13);
  await use(app.button('Finish'));

  await use(app.button('More actions for Subjective'));
  await use(app.button('Sources'));
  await use(app.button(/cough for 3 days.*transcript line/i));
  await expect(app.heading('Where this came from')).toBeVisible();
  await use(app.button('Close'));

  await use(app.button('Edit Objective'));
  await expect(app.field('Objective')).toBeFocused();
  await keyboard.type(' Throat is red.');
  await use(app.button('Done'));
  await expect(app.button('Edit Objective')).toBeFocused();
  await use(app.button('Finalise'));
  await expect(app.button('Export PDF')).toBeVisible();
  await use(app.button('Copy'));

  await expect.poll(() => app.clipboard()).toContain('clear. Throat is red.');
  await expect.poll(() => visitsOf(user)).toMatchObject([{ status: 'final' }]);
  expect(page.url() + (await page.title())).not.toContain('PT-0042');
});
