import { EMR_LOGINS } from '@chartwren/dev/emr/logins';
import { connect, COUGH_VISIT, QUENNELL } from '../support/emr';
import {
  doubleTextSize,
  expectAccessible,
  expectTextFits,
} from './support/accessibility';
import { signInAtEmr, startConnecting, test } from './support/emr';
import { expect, visitsOf } from './support/fixtures';

const inSheet = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name });

test('check 8: the schedule lists today, and an appointment opens its brief', async ({
  app,
  page,
  user,
}) => {
  await startConnecting(app);
  await signInAtEmr(app);
  await expect(app.button(/^\d\d:\d\d, /)).toHaveCount(5);
  expect(page.url()).not.toContain('emr-code');
  await expectAccessible(page, 'schedule');

  await app.button(/^09:45, 15 min, Marlo Quennell, Blood pressure/).click();
  await expect(app.text(/Allergies: Penicillin/)).toBeVisible();
  const items = page.getByRole('checkbox');
  expect(await items.count()).toBeGreaterThan(0);
  expect(await items.count()).toBeLessThanOrEqual(10);
  expect(page.url()).not.toMatch(/quennell/i);

  await items.first().click();
  const rebuilt = page.waitForResponse('**/briefs');
  await app.button('Rebuild the brief').click();
  await rebuilt;
  await expect(items.first()).toBeChecked();
  await expectAccessible(page, 'brief');

  await app.button('Start recording').click();
  await app.agreeAndRecord();
  const { patientKey, appointmentId } = QUENNELL;
  await expect
    .poll(() => visitsOf(user))
    .toMatchObject([{ patientKey, appointmentId }]);
});

test('check 9: Sync makes a final note synced and read-only', async ({
  app,
  page,
  user,
}) => {
  await startConnecting(app);
  await signInAtEmr(app);
  await app.text('EMR connected').waitFor();
  await app.openNote(await user.draft(COUGH_VISIT, QUENNELL));
  await app.button('Finalise').click();

  await app.button('Sync to EMR').click();
  await expect(app.text('Stop in your EMR: Lisinopril.')).toBeVisible();
  await expectAccessible(page, 'preview');
  await inSheet(page, 'Sync to EMR').click();

  await expect(app.text('Synced · Read-only')).toBeVisible();
  await expect(app.button(/^Edit/)).toHaveCount(0);
  expect(await visitsOf(user)).toMatchObject([{ status: 'synced' }]);

  await app.button('Add addendum').click();
  await app.field('Addendum').fill('Phoned. The cough has eased.');
  await expectAccessible(page, 'addendum');
  const sent = page.waitForResponse('**/addenda');
  await app.button('Save and sync').click();
  expect((await (await sent).json()).addenda[0].syncedAt).not.toBeNull();
  await app.text('The cough has eased.').scrollIntoViewIfNeeded();
  await expectAccessible(page, 'synced');

  await app.button(/^Entries in the EMR/).click();
  await expect(app.text(/^DocumentReference\//)).toBeVisible();
  await expectAccessible(page, 'entries');
});

test('Today finds patients and other days, and keeps the schedule offline', async ({
  app,
  page,
  context,
}) => {
  await startConnecting(app, '12345');
  await app.text('no practice with that ID').waitFor();
  await expectAccessible(page, 'connect');
  await startConnecting(app);
  await signInAtEmr(app, EMR_LOGINS.patient);
  await app.text('not a clinician').waitFor();
  await app.button('Close').click();
  await startConnecting(app);
  await signInAtEmr(app);

  await app.button('Pick date').click();
  await page.getByLabel('Date', { exact: true }).fill('2020-02-29');
  await expectAccessible(page, 'date');
  await app.button('Show this date').click();
  await expect(app.heading('No appointments for this date')).toBeVisible();
  await expectAccessible(page, 'empty-day');
  await app.button('Back to today').click();

  await page.getByRole('searchbox').fill('farr');
  await app.button('Odile Farrowby, Born 19 Jan 1944').click();
  await app.text('Reconcile medications after discharge').waitFor();
  await app.button('Back').click();

  await app.untilInstalled();
  await context.setOffline(true);
  await page.reload();
  await expect(app.text(/Last updated \d\d:\d\d/)).toBeVisible();
  await expect(app.button(/Tobin Ashgrove/)).toBeVisible();
  await expect(app.button('Remove Odile Farrowby')).toBeVisible();
  await expectAccessible(page, 'offline');
});

test('a typed patient is given a chart by hand, and a rejected item is skipped', async ({
  app,
  page,
  user,
  site,
}) => {
  await connect(user);
  await app.openNote(await user.finalise(await user.draft(COUGH_VISIT)));
  site.emr.faults.add({ on: /POST .*FamilyMemberHistory/, status: 400 });

  await app.button('Sync to EMR').click();
  await page.getByRole('searchbox').last().fill('3/14/1968');
  await inSheet(page, /^Marlo Quennell/).waitFor();
  await expectAccessible(page, 'choose');
  await inSheet(page, /^Marlo Quennell/).click();
  await inSheet(page, 'Sync to EMR').click();

  await app.button(/^Skip Family history, Mother/).click();
  await expectAccessible(page, 'rejected');
  await app.button('Retry sync').click();
  await expect(app.text('Synced · Read-only')).toBeVisible();
  expect(await visitsOf(user)).toMatchObject([{ patientKey: 'emr:quennell' }]);
});

test('a sync queued offline meets an expired sign-in, and ends after Reconnect', async ({
  app,
  page,
  context,
  user,
  site,
}) => {
  await connect(user);
  const visit = await user.finalise(await user.draft(COUGH_VISIT, QUENNELL));
  await app.openNote(visit);
  await app.button('Sync to EMR').waitFor();
  await context.setOffline(true);
  await app.button('Sync to EMR').click();
  await app.button('Queue sync').click();
  await expect(app.button('Sync queued')).toBeDisabled();
  await expectAccessible(page, 'queued');

  site.emr.tokens.drop('Grant');
  await context.setOffline(false);
  await app.button('Reconnect').waitFor();
  await expectAccessible(page, 'expired');
  await app.button('Reconnect').click();
  await signInAtEmr(app);
  await expect.poll(() => visitsOf(user)).toMatchObject([{ status: 'synced' }]);

  await app.openTab('Settings');
  await app.text('Practice ID 40718').waitFor();
  await expectAccessible(page, 'connected');
  await app.button('Disconnect').click();
  await app.button('Disconnect').last().click();
  await expect(app.field('Practice ID')).toBeVisible();
});

test('the schedule, brief and sync preview fit at 200% text', async ({
  app,
  page,
  user,
}) => {
  await connect(user);
  await user.finalise(await user.draft(COUGH_VISIT, QUENNELL));
  await doubleTextSize(page);
  await page.reload();
  await app.button(/Tobin Ashgrove/).waitFor();
  await expectTextFits(page, 'schedule');
  await app.button(/^09:45, .*Final$/).click();
  await app.heading('Visit checklist').waitFor();
  await expectTextFits(page, 'brief');
  await app.button('Visit for this appointment, Final').click();
  await app.button('Sync to EMR').click();
  await app.text('Already in chart').waitFor();
  await expectTextFits(page, 'preview');
});
