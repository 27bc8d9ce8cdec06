import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const SPRAIN_VISIT = `
  patient: I rolled my ankle on the stairs. => reason: Ankle pain after rolling it on the stairs.
  patient: I take warfarin 5 mg daily. => medication: Takes warfarin 5 mg daily.
  doctor: This is an ankle sprain. => diagnosis/Ankle sprain
  doctor: Start naproxen 500 mg twice daily. => plan/Ankle sprain: Start naproxen 500 mg twice daily.
  doctor: Your atrial fibrillation is stable. => diagnosis/Atrial fibrillation: Stable.`;

test('check 6: only the accepted code appears in the export', async ({
  app,
  user,
}) => {
  await app.openNote(await user.draft(SPRAIN_VISIT));
  await app.button('Accept code S93.409A').click();
  await app.button('Reject code I48.91').click();
  await expect(app.text('Rejected')).toBeVisible();
  await app.button('Copy').click();

  await expect.poll(() => app.clipboard()).toContain('S93.409A');
  expect(await app.clipboard()).not.toMatch(/I48\.91|Z79\.01|9921\d/);
});

test('decisions made offline reach the server and survive Regenerate', async ({
  app,
  context,
  page,
  user,
}) => {
  const { id } = await user.draft(SPRAIN_VISIT);
  await app.openNote({ id });
  await app.button('Add a code').click();
  await page
    .getByRole('searchbox', { name: 'Search by name or code' })
    .fill('high blood pressure');
  await expect(app.button(/^Add I10,/)).toBeVisible();
  await expectAccessible(page, 'Add a code');
  await app.button(/^Add I10,/).click();

  await context.setOffline(true);
  await app.button(/^Which side\? Left/).click();
  await app.button(/^Acknowledge: Warfarin with naproxen/).click();
  await expect(app.text('Caution · Acknowledged')).toBeVisible();
  await expectAccessible(page, 'Codes and insights');
  await context.setOffline(false);

  const stored = () => user.call('getVisit', { params: { id } });
  await expect
    .poll(async () => (await stored()).insights[0]?.state)
    .toBe('acknowledged');
  await user.call('regenerateNote', { params: { id }, body: {} });
  await expect.poll(async () => (await stored()).regenerating).toBe(false);
  const { codes, insights } = await stored();
  const accepted = codes.filter(({ state }) => state === 'accepted');
  expect(accepted.map(({ code }) => code)).toEqual(['S93.402A', 'I10']);
  expect(insights).toMatchObject([{ state: 'acknowledged' }]);
});
