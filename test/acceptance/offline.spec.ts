import { expect, test, visitsOf } from './support/fixtures';

test('check 10: a visit finished offline is processed once online', async ({
  app,
  context,
  user,
}) => {
  await app.untilInstalled();
  await context.setOffline(true);
  await app.startVisit('PT-0042');
  await app.recordUntil(13);
  await app.button('Finish').click();
  await expect(app.text('Waiting for connection')).toBeVisible();
  expect(await visitsOf(user)).toEqual([]);

  await context.setOffline(false);
  await expect(app.heading('Subjective')).toBeVisible();
  expect(await visitsOf(user)).toMatchObject([{ status: 'draft' }]);
});

test('with the server down, a reload recovers the recording and Continue appends', async ({
  app,
  page,
  server,
  user,
}) => {
  await app.untilInstalled();
  await app.startVisit('PT-0042');
  await app.recordUntil(3);
  await server.halt();
  await app.recordUntil(9);
  await page.reload();
  await app.button('Continue').click();
  await app.recordUntil(15);
  await app.button('Finish').click();
  await expect(app.text('Waiting for connection')).toBeVisible();

  await server.restart();
  await expect(app.heading('Subjective')).toBeVisible();
  expect(await visitsOf(user)).toMatchObject([
    { status: 'draft', segments: 2 },
  ]);
});

test('an edit and Finalise made offline outlast a reload, and are sent', async ({
  app,
  context,
  page,
  user,
}) => {
  const { id } = await user.draft();
  await app.openNote({ id });
  await app.untilInstalled();
  await context.setOffline(true);
  await app.editSection('Objective', 'Wheezes at both bases.');
  await app.button('Finalise').click();
  await expect(app.button('Export PDF')).toBeVisible();
  await page.reload();
  await expect(app.text('Wheezes at both bases.')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => visitsOf(user)).toMatchObject([{ status: 'final' }]);
  const { note } = await user.settled(id);
  expect(note.sections[1].body).toBe('Wheezes at both bases.');
});

test('when two devices edit one section, both texts are offered', async ({
  app,
  context,
  user,
}) => {
  const { id, note } = await user.draft();
  await app.openNote({ id });
  await context.setOffline(true);
  await app.editSection('Objective', 'Wheezes at both bases.');
  await user.call('changeNote', {
    params: { id },
    body: {
      type: 'editSection',
      sectionKey: 'objective',
      baseRevision: note.sections[1].revision,
      body: 'Crackles on the left.',
    },
  });

  await context.setOffline(false);
  await expect(app.text('Crackles on the left.')).toBeVisible();
  await expect(app.text('Wheezes at both bases.')).toBeVisible();
  await app.button(/^Keep this device/).click();
  await expect
    .poll(async () => (await user.settled(id)).note.sections[1].body)
    .toBe('Wheezes at both bases.');
});
