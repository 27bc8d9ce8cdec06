import { extractText } from 'unpdf';
import { SAMPLE_VISIT } from '../support/server';
import { expectAccessible } from './support/accessibility';
import { expect, test, type App } from './support/fixtures';

const AWKWARD = [
  '<b>x</b> &amp; <img src=x onerror=y()> **a** _b_ # c',
  `"it's" \\n {{name}} $t(common.save) $& %s`,
  "'); DROP TABLE phrases;-- =SUM(A1:A9) +1 @x <70 2+ +/-",
].join(' ');
const SHORT = `<i>"a'</i>;--=1+1 {{x}}`;

async function copied(app: App) {
  await app.page.evaluate("navigator.clipboard.writeText('')");
  await app.button('Copy').click();
  await expect.poll(() => app.clipboard()).not.toBe('');
  return app.clipboard();
}

/** Prints what the app handed to the print dialog, and reads the PDF back. */
async function expectPrinted({ page }: App, ...texts: string[]) {
  const html = await page.locator('iframe[srcdoc]').getAttribute('srcdoc');
  const paper = await page.context().newPage();
  await paper.setContent(html!);
  const pdf = await extractText(new Uint8Array(await paper.pdf()), {
    mergePages: true,
  });
  await paper.close();
  const unspaced = (text: string) => text.replace(/\s/g, '');
  for (const text of texts)
    expect(unspaced(pdf.text)).toContain(unspaced(text));
}

test.beforeEach(({ context }) =>
  context.addInitScript('window.print = () => {}'),
);

test('documents and To do follow the note as edited', async ({
  app,
  page,
  user,
}) => {
  await app.openNote(
    await user.draft(`${SAMPLE_VISIT}
      doctor: I will order a chest X-ray. => plan/Acute bronchitis: Order chest X-ray.
      doctor: I will refer you to pulmonology. => plan/Acute bronchitis: Refer to pulmonology.
      doctor: Follow up in 2 weeks. => plan/Acute bronchitis: Follow up in 2 weeks.`),
  );
  await page.getByRole('checkbox', { name: /Order chest X-ray/ }).click();
  await expect(app.text('1 of 3 done')).toBeVisible();
  await expectAccessible(page, 'Documents');

  await app.button('Edit Assessment & Plan').click();
  const plan = app.field('Assessment & Plan');
  await plan.fill((await plan.inputValue()).replace('100 mg', '200 mg'));
  await app.button('Patient instructions').click();
  await expect(
    app.text('Start benzonatate 200 mg 3 times a day.'),
  ).toBeVisible();
  await expect(app.text('Come back in 2 weeks.')).toBeVisible();
  await expectAccessible(page, 'Patient instructions');

  await app.button('Back').click();
  await plan.fill((await plan.inputValue()).replace('2 weeks', '5 days'));
  await expect(app.text('1 of 3 done')).toBeVisible();
  await app.button('Patient instructions · Note changed').click();
  await expect(app.text('The note has changed since')).toBeVisible();
  await app.button('Regenerate').click();
  await expect(app.text('Come back in 5 days.')).toBeVisible();
});

test('markup, quotes, SQL and formulas stay text in a dictation and a phrase', async ({
  app,
  page,
}) => {
  await app.openTab('Dictate');
  await page.getByRole('tab', { name: 'Quick phrases' }).click();
  await app.button('Add phrase').click();
  await app.field('Trigger').fill(SHORT);
  await app.field('Phrase').fill(AWKWARD);
  await app.button('Save phrase').click();
  await expect(app.button(`${SHORT}, ${AWKWARD}`)).toBeVisible();

  await page.getByRole('tab', { name: 'Dictations' }).click();
  await app.field('Dictation text').pressSequentially(`${SHORT} `);
  await expect(app.text(`Inserted “${SHORT}”`)).toBeVisible();
  await app.button('Save').click();
  await expect(app.text('Dictation saved')).toBeVisible();
  await page.reload();
  await app.button(/^<b>x<.b> &amp; <img/).click();
  await expect(app.field('Dictation text')).toHaveValue(`${AWKWARD} `);
  expect(await copied(app)).toBe(`${AWKWARD} `);
  await app.button(/^More actions for <b>/).click();
  await app.button('Export PDF').click();
  await expectPrinted(app, AWKWARD);
});

test('markup, quotes, SQL and formulas stay text in a template, a note and a letter', async ({
  app,
  user,
}) => {
  const sections = [
    {
      key: 'fixed',
      title: SHORT,
      instruction: `Fixed text: ${AWKWARD}`,
      order: 0,
    },
    { key: 'plan', title: 'Plan', instruction: '', order: 1 },
  ];
  await user.call('saveTemplate', {
    params: { id: 'odd' },
    body: { name: SHORT, sections, isDefault: true },
  });
  await app.openNote(
    await user.draft(SAMPLE_VISIT, { patientKey: `local:${SHORT}` }),
  );
  await expect(app.heading(SHORT).last()).toBeVisible();
  await expect(app.text(AWKWARD)).toBeVisible();
  const typed = `Advised ${AWKWARD}`;
  await app.editSection('Plan', typed);
  await expect(app.text(typed)).toBeVisible();
  expect(await copied(app)).toContain(`${SHORT}\n${AWKWARD}\n\nPlan\n${typed}`);
  await app.button('Finalise').click();
  await app.button('Export PDF').click();
  await expectPrinted(app, `${SHORT} ${AWKWARD} Plan ${typed}`);

  await app.button('Referral letter').click();
  await app.field('Recipient').fill(SHORT);
  await app.field('Reason for referral').fill(AWKWARD);
  await app.button('Write letter').click();
  const lines = [`Dear ${SHORT},`, `Reason for referral: ${AWKWARD}`];
  for (const line of lines) await expect(app.text(line)).toBeVisible();
  await app.button('Edit Referral letter').click();
  const letter = app.field('Referral letter');
  await letter.fill(`${await letter.inputValue()}\nPS ${AWKWARD}`);
  await expectAccessible(app.page, 'Editing a letter');
  lines.push(`Patient: ${SHORT}`, `PS ${AWKWARD}`);
  const text = await copied(app);
  for (const line of lines) expect(text).toContain(line);
  await app.button('Export PDF').click();
  await expectPrinted(app, ...lines);
});
