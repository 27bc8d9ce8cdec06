import { scriptedAudio } from '../support/server';
import { expect, test, visitsOf } from './support/fixtures';

const CHATTER = Array.from(
  { length: 400 },
  (_, turn) => `doctor: This is remark ${turn}.`,
);
const LAST_LINE = 'I noticed a rash on my arm.';

test('a source at the end of a long transcript is reached without drawing all of it', async ({
  app,
  user,
  page,
}) => {
  const script = [...CHATTER, `patient: ${LAST_LINE}`].join('\n');
  await app.openNote(await user.draft(scriptedAudio(script, 1)));
  const lastLine = app.button(new RegExp(`Patient, .*${LAST_LINE}`));

  await app.text(/rash on/).click();
  await app.button('Full transcript').click();
  await expect(lastLine).toBeInViewport();
  expect(await page.getByText('This is remark').count()).toBeLessThan(80);

  await page.setViewportSize({ width: 1360, height: 900 });
  await app.text(/rash on/).click();
  await expect(app.button(/^Source, Patient/)).toBeInViewport();
  expect(await page.getByText('This is remark').count()).toBeLessThan(80);
});

test('Edit sentence selects it, so that typing replaces it', async ({
  app,
  user,
  page,
}) => {
  await app.openNote(await user.draft());
  await app.text('Lungs are clear.').click();
  await app.button('Edit sentence').click();
  await expect(app.field('Objective')).toBeFocused();
  await page.keyboard.type('Mild wheeze.');
  await expect(app.field('Objective')).toHaveValue(/^[^.]*Mild wheeze\.$/);
});

test('a swiped visit is deleted only once confirmed', async ({
  app,
  user,
  page,
}) => {
  await user.draft();
  await app.openTab('Visits');
  const row = app.button(/^PT-0042, Draft/);
  await row.hover();
  const { x, y, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 15 });
  await page.mouse.up();
  await app.text(/^Delete$/).click();
  await expect(app.button('Cancel')).toBeFocused();
  expect(await visitsOf(user)).toHaveLength(1);

  await app.button('Delete').click();
  await expect(app.heading('No visits yet')).toBeVisible();
  await expect.poll(() => visitsOf(user)).toEqual([]);
});
