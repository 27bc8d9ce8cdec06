import { PASSWORD } from '../support/server';
import { VISIT_FACTS } from '../support/visitScript';
import { App, expect, REAL_TIME_AUDIO, test } from './support/fixtures';

const EMAIL = 'new.clinician@clinic.example';
const MINUTE = 60_000;

test.describe.configure(REAL_TIME_AUDIO);
test.use({ serverOptions: { models: 'real' } });

test('check 1: a two-minute visit in an empty app becomes a SOAP draft', async ({
  page,
  server,
}) => {
  test.setTimeout(10 * MINUTE);
  const app = new App(page);
  await page.goto('/');
  await app.button('Create account').click();
  await app.field('Display name').fill('Dr. Test');
  await app.field('E-mail').fill(EMAIL);
  await app.field('Password').fill(PASSWORD);
  await app.button('Create account').click();
  await app.field('Code').fill(await server.codeFor(EMAIL));
  await app.button('Confirm').click();
  await expect(app.text('Ready for your first visit')).toBeVisible();

  await app.startVisit('PT-0042');
  await expect(app.text(/what brings you in/i)).toBeVisible({
    timeout: 3 * MINUTE,
  });
  await app.recordUntil(120);
  const finished = page.waitForResponse('**/process');
  await app.button('Finish').click();

  expect(await (await finished).json()).toMatchObject({ status: 'processing' });
  await expect(
    app.heading(/^(Subjective|Objective|Assessment & Plan)$/),
  ).toHaveText(['Subjective', 'Objective', 'Assessment & Plan'], {
    timeout: 5 * MINUTE,
  });
  await app.button('Copy').click();
  await expect.poll(() => app.clipboard()).toContain('DRAFT');
  const note = await app.clipboard();
  for (const fact of VISIT_FACTS) expect(note).toMatch(fact);
});
