import { readFile } from 'node:fs/promises';
import { expectAccessible } from './support/accessibility';
import { expect, test, type App } from './support/fixtures';

async function openTemplates(app: App) {
  await app.openTab('Settings');
  await app.button(/^Templates/).click();
  await expect(app.button(/^SOAP · /)).toBeVisible();
}

const grip = ({ page }: App, title: string) =>
  page.getByRole('slider', { name: `Place of ${title}` });

test('check 5: a note follows the order of its template', async ({
  app,
  page,
}) => {
  await openTemplates(app);
  await expectAccessible(page, 'Templates');
  await app.button('New template').click();
  await expectAccessible(page, 'New template');
  await page.getByRole('dialog').getByRole('button', { name: /^SOAP/ }).click();
  await app.field('Name').fill('Plan first');

  // The list ignores a press until it has measured its cards.
  await expect(async () => {
    await grip(app, 'Assessment & Plan').hover();
    const top = (await grip(app, 'Subjective').boundingBox())!;
    await page.mouse.down();
    // A move that comes before the grip has taken hold counts as scrolling.
    await page.waitForTimeout(500);
    await page.mouse.move(top.x + top.width / 2, top.y - 20, { steps: 30 });
    await page.waitForTimeout(500);
    await page.mouse.up();
    await expect(grip(app, 'Assessment & Plan')).toHaveAttribute(
      'aria-valuenow',
      '1',
      { timeout: 2000 },
    );
  }).toPass({ timeout: 30_000 });
  await expectAccessible(page, 'Template editor');
  await app.button('Save template').click();
  await expect(app.button(/^Plan first · /)).toBeVisible();

  await app.button('Back').click();
  await app.openTab('Today');
  await app.button('Template, SOAP').click();
  await page.getByRole('radio', { name: /^Plan first/ }).click();
  await app.recordDraft('PT-0042');
  await expect(
    app.heading(/^(Subjective|Objective|Assessment & Plan)$/),
  ).toHaveText(['Assessment & Plan', 'Subjective', 'Objective']);
});

test('the editor shows what it understood, and a template travels as a file', async ({
  app,
  page,
}) => {
  await openTemplates(app);
  await app.button(/^SOAP · /).click();
  await app.button('Add section').click();
  await app.button('Save template').click();
  await expect(app.text('Give the section a title')).toBeVisible();
  await app.field('Title').pressSequentially('Meds');
  await app
    .field('Instruction')
    .fill('Also allergies, as a list. Translate into French.');
  await expect(
    app.text('Collects: medications, allergies · as a list'),
  ).toBeVisible();
  await expect(
    app.text('Can’t follow: “Translate into French.”'),
  ).toBeVisible();
  await expectAccessible(page, 'An open section');

  await app.button(/^Change what it collects/).click();
  await app.button('tobacco').click();
  await expectAccessible(page, 'What a section collects');
  await app.button('Done').click();
  await grip(app, 'Meds').press('ArrowUp');
  await page.keyboard.press('ArrowUp');
  await app.button('More actions for Meds').click();
  await app.button('Move up').click();
  await expect(grip(app, 'Meds')).toHaveAttribute('aria-valuenow', '1');

  await app.button('Preview').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Meds• Takes lisinopril.*penicillin.*• Quit smoking.*Subjective/s,
  );
  await expectAccessible(page, 'Preview');
  await app.button('Close').click();
  await app.button('Back').click();
  await app.button('Keep editing').click();
  await app.button('Save template').click();

  await app.button('More actions for SOAP').click();
  await expect(app.button('Delete')).toBeHidden();
  const download = page.waitForEvent('download');
  await app.button('Export to a file').click();
  const buffer = await readFile(await (await download).path());
  await app.button('New template').click();
  const chooser = page.waitForEvent('filechooser');
  await app.button('Import from a file').click();
  await (
    await chooser
  ).setFiles({ name: 'shared.json', mimeType: 'application/json', buffer });
  await expect(
    app.text('Collects: medications, allergies, tobacco'),
  ).toBeVisible();
});
