import { VISIT_SCRIPT } from '../support/visitScript';
import { speechFile } from '../support/voice';
import { storedAudioSeconds } from './support/browserStores';
import {
  App,
  expect,
  REAL_TIME_AUDIO,
  test,
  visitsOf,
} from './support/fixtures';

test.describe.configure(REAL_TIME_AUDIO);

test('check 2: a parked visit keeps its audio, and resuming appends', async ({
  app,
  page,
  user,
}) => {
  await app.startVisit('PT-0042');
  await app.recordUntil(7);
  await app.button('Park').click();
  await app.startVisit('PT-0043');
  await app.recordUntil(2);
  await app.button('Back').click();
  await app.button(/^PT-0042, Parked/).click();

  const [first] = await visitsOf(user);
  expect(first).toMatchObject({ status: 'parked', segments: 1 });
  expect(first.durationSec).toBeGreaterThanOrEqual(7);
  expect(await app.timerSeconds()).toBe(first.durationSec);

  await app.button('Resume').click();
  await app.recordUntil(first.durationSec + 7);
  await app.button('Finish').click();
  await expect(app.heading('Subjective')).toBeVisible();
  const [resumed, second] = await visitsOf(user);
  expect(resumed).toMatchObject({ id: first.id, status: 'draft', segments: 2 });
  expect(second).toMatchObject({
    patientKey: 'local:PT-0043',
    status: 'parked',
  });
  // Each visit's length may be rounded up by half a second.
  expect(await storedAudioSeconds(page)).toBeGreaterThanOrEqual(
    first.durationSec + 7 + second.durationSec - 1,
  );
});

test('check 3: after a force-quit, Recovery offers Discard and confirms it', async ({
  app,
  profile,
  user,
}) => {
  await app.startVisit('PT-0042');
  await app.recordUntil(60);
  await profile.forceQuit();

  const page = await (await profile.launch()).newPage();
  const again = new App(page);
  await page.goto('/');
  await expect(again.text('Your recording is saved')).toBeVisible();
  expect(await storedAudioSeconds(page)).toBeGreaterThan(50);

  await again.button('Discard').click();
  await expect(again.text('Discard the visit with PT-0042?')).toBeVisible();
  expect(await visitsOf(user)).toHaveLength(1);
  await again.button('Discard').click();
  await expect(again.text('Ready for your first visit')).toBeVisible();
  await expect.poll(() => visitsOf(user)).toEqual([]);
  expect(await storedAudioSeconds(page)).toBe(0);
});

test('check 4: a five-second recording stays parked with its audio', async ({
  app,
  page,
  user,
}) => {
  await app.startVisit('PT-0042');
  await app.recordUntil(5);
  await app.button('Finish').click();

  await expect(app.text('Too short to transcribe')).toBeVisible();
  await expect(app.button('Resume')).toBeVisible();
  await expect
    .poll(() => visitsOf(user))
    .toMatchObject([{ status: 'parked', errorCode: 'too_short' }]);
  expect(await storedAudioSeconds(page)).toBeGreaterThanOrEqual(5);
});

test('check 11: the selected patient is remembered', async ({
  app,
  context,
  page,
  user,
}) => {
  await app.field('Patient identifier').fill('PT-0042');
  await expect
    .poll(() => user.call('getAccount', {}))
    .toMatchObject({ lastPatientKey: 'local:PT-0042' });

  const other = await context.newPage();
  await page.bringToFront();
  await expect(app.button('Remove PT-0042')).toBeVisible();

  await page.close();
  await other.goto('/');
  await expect(new App(other).button('Remove PT-0042')).toBeVisible();
});

test.describe(() => {
  test.use({ permissions: [] });

  test('check 12: with the microphone refused, no visit is made', async ({
    app,
    user,
  }) => {
    await app.field('Patient identifier').fill('PT-0042');
    await app.button('New visit').click();

    await expect(app.text('Microphone access is off')).toBeVisible();
    await app.button('Open settings').click();
    await expect(app.text('Set Microphone to Allow')).toBeVisible();
    await expect(app.button('Start recording')).toBeHidden();
    expect(await visitsOf(user)).toEqual([]);
  });
});

test('capture outlives its screen, and a second tab leaves it alone', async ({
  app,
  context,
  page,
  user,
}) => {
  await app.startVisit('PT-0042');
  await app.button('Back').click();
  await app.openTab('Settings');
  await page.setViewportSize({ width: 1200, height: 700 });
  await app.openTab('Visits');
  await app.button(/^PT-0042, Recording/).click();

  const second = new App(await context.newPage());
  await second.page.goto('/');
  await second.openTab('Visits');
  await expect(second.button(/^PT-0042, Recording/)).toBeVisible();
  await app.recordUntil((await app.timerSeconds()) + 12);
  await expect(second.text('Your recording is saved')).toBeHidden();

  await app.button('Finish').click();
  await expect(second.button(/^PT-0042, Draft/)).toBeVisible();
  const [visit, ...others] = await visitsOf(user);
  expect([visit.segments, others]).toEqual([1, []]);
  expect(Math.ceil(await storedAudioSeconds(page))).toBeGreaterThanOrEqual(
    visit.durationSec,
  );
});

test('when the headset drops, another microphone takes over', async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    const devices = navigator.mediaDevices;
    const open = devices.getUserMedia.bind(devices);
    devices.getUserMedia = async (wanted) =>
      (window.headset = await open(wanted));
  });
  await app.startVisit('PT-0042');
  await page.evaluate(() => {
    const [track] = window.headset.getTracks();
    track.stop();
    track.dispatchEvent(new Event('ended'));
  });
  await expect(app.text('The microphone changed')).toBeVisible();
  await app.recordUntil(14);
  await app.button('Finish').click();
  await expect(app.heading('Subjective')).toBeVisible();
});

test('a visit started in a second tab parks the first', async ({
  app,
  context,
  user,
}) => {
  await app.startVisit('PT-0042');
  await app.recordUntil(1);
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await second.startVisit('PT-0043');
  await expect(app.button('Resume')).toBeVisible();
  await expect
    .poll(() => visitsOf(user))
    .toMatchObject([{ status: 'parked' }, { status: 'recording' }]);
});

test('an imported recording becomes a draft after the consent check', async ({
  app,
  page,
}) => {
  await app.field('Patient identifier').fill('PT-0042');
  const chooser = page.waitForEvent('filechooser');
  await app.button('Import a recording').click();
  await (await chooser).setFiles(await speechFile(VISIT_SCRIPT));
  await page.getByRole('checkbox', { name: /agreed/ }).click();
  await app.button('Import recording').click();
  await expect(app.heading('Subjective')).toBeVisible();
});
