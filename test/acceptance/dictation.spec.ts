import { expectAccessible } from './support/accessibility';
import { App, expect, REAL_TIME_AUDIO, test } from './support/fixtures';

const ADVICE = {
  trigger: 'return advice',
  body: 'Return in *** days, or sooner if ***.',
};

async function swipeToDelete({ page }: App, trigger: string) {
  const row = page.getByRole('button', { name: new RegExp(`^${trigger},`) });
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 15 });
  await page.mouse.up();
  await page.getByText('Delete', { exact: true }).click();
}

test('check 7: deleting a quick phrase asks first', async ({
  app,
  page,
  user,
}) => {
  const stored = async () => (await user.call('listPhrases', {})).phrases;
  await app.openTab('Dictate');
  await expect(app.text('No dictations yet')).toBeVisible();
  await expectAccessible(page, 'Dictate');
  await page.getByRole('tab', { name: 'Quick phrases' }).click();
  await app.button('Add phrase').click();
  await app.field('Trigger').fill(ADVICE.trigger);
  await app.field('Phrase').fill(ADVICE.body);
  await expectAccessible(page, 'Add phrase');
  await app.button('Save phrase').click();
  await expect.poll(stored).toMatchObject([ADVICE]);
  await expectAccessible(page, 'Quick phrases');

  await swipeToDelete(app, ADVICE.trigger);
  await expect(app.heading('Delete “return advice”?')).toBeVisible();
  await app.button('Cancel').click();
  await expect(app.text(ADVICE.body)).toBeVisible();
  expect(await stored()).toHaveLength(1);

  await swipeToDelete(app, ADVICE.trigger);
  await app.button('Delete').click();
  await expect(app.text('No quick phrases yet')).toBeVisible();
  await expect.poll(stored).toEqual([]);
});

test('offline, a typed phrase can be undone, and its blanks are stepped through', async ({
  page,
  context,
  user,
}) => {
  await user.call('savePhrase', { params: { id: 'advice' }, body: ADVICE });
  const app = new App(page);
  await page.goto('/');
  await app.signIn(user);
  await app.openNote(await user.draft());
  await expect(app.button('Patient instructions')).toBeAttached();
  await context.setOffline(true);
  await app.button('Edit Objective').click();
  const field = app.field('Objective');
  await field.fill('');

  await page.keyboard.type('Gave return advice ');
  await expect(field).toHaveValue(`Gave ${ADVICE.body} `);
  await app.button(/^Undo inserting/).click();
  await page.keyboard.type('today. Return advice 3');
  await expect(field).toHaveValue(
    'Gave return advice today. Return in 3 days, or sooner if ***. ',
  );
  await expectAccessible(page, 'A phrase in a section');

  await app.button('Finalise').click();
  await expect(app.heading('1 blank to fill in')).toBeVisible();
  await app.button('Fill in').click();
  await expect(field).toBeFocused();
  await page.keyboard.type('worse');
  await page.keyboard.press('Control+End');
  await page.keyboard.type('return advice 9');
  await page.keyboard.press('Tab');
  await page.keyboard.type('need be');
  await expect(field).toHaveValue(
    /sooner if worse\. Return in 9 days, or sooner if need be\. $/,
  );
});

test.describe('with real speech', () => {
  // Capture begins at a different sample in each run. That is enough to change
  // how this voice's "New line" is heard, and any two words that it says alone.
  const said = [
    'Thank you for seeing this patient period',
    'She smokes.',
    'Scratch that. New paragraph.',
    'Her last period was two weeks ago period',
    'The patient takes metformin five hundred milligrams, comma, and has had surgery on the sigmoid colon.',
    'Next line. Insert my signature.',
  ];
  test.describe.configure(REAL_TIME_AUDIO);
  test.use({
    serverOptions: { models: 'real' },
    speech: {
      turns: said.map((text) => ({ voice: 'clinician', text, pause: 1 })),
    },
  });

  test('a letter appears as it is dictated', async ({ app, page, user }) => {
    test.slow();
    const body = { trigger: 'my signature', body: 'Rowan Ellery, MD' };
    await user.call('savePhrase', { params: { id: 'signature' }, body });
    await app.openTab('Dictate');
    await app.button('Letter').click();
    await app.button(/^Change the patient/).click();
    await page.getByRole('dialog').getByRole('textbox').fill('PT-0042');
    await app.button('Use this patient').click();
    await app.button('Start dictating').click();

    const field = app.field('Dictation text');
    await expect(field).toHaveValue(/Rowan Ellery, MD$/, { timeout: 180_000 });
    await expectAccessible(page, 'Dictating');
    await app.button('Stop dictating').click();
    await app.button('Copy').click();
    await expect(app.text('Copied')).toBeVisible();
    const letter = await app.clipboard();
    expect(letter).toMatch(
      /^Thank you for seeing this patient\.\n\nHer last period was 2 weeks ago\. The patient takes metformin,? 500 mg, and has had surgery on the sigmoid colon\.\nRowan Ellery, MD$/i,
    );

    await app.button('Save').click();
    await expect(field).toHaveValue('');
    await page.getByRole('searchbox').fill('pt-0042 sigmoid');
    await app.button(/^Thank you for seeing.*Letter$/).click();
    await expect(field).toHaveValue(letter);
  });
});
