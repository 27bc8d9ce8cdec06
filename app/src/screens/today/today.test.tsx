import { act, screen, waitFor } from '@testing-library/react-native';
import {
  addDraft,
  microphone,
  server,
  setLink,
} from '../../../test/device/signInForTest';
import {
  announced,
  button,
  heading,
  openApp,
  press,
  type,
} from '../../../test/renderApp';
import { setWarning } from '../../recording/recorderState';

const AGREED = 'Everyone present has agreed to be recorded';

async function askToRecord(identifier = 'PT-0042') {
  await type('Patient identifier', identifier);
  await press('New visit');
}

async function record() {
  await askToRecord();
  await press(AGREED, 'checkbox');
  await press('Start recording');
  await button('Pause');
}

test('unsigned visits are read out oldest first, each with its status', async () => {
  await openApp(() => {
    const on = (day, name) => ({
      startedAt: `2024-03-0${day}T12:00:00Z`,
      patientKey: `local:${name}`,
    });
    addDraft({ ...on(3, 'PT-3'), toCheck: 2 });
    addDraft({ ...on(1, 'PT-1'), status: 'final' });
    server.records.addVisit({ ...on(2, 'PT-2'), status: 'parked' });
  });
  await Promise.all([button(/^PT-2,/), button(/^PT-3,/)]);

  const [first, second, third] = screen.getAllByRole('button', {
    name: /^PT-\d,/,
  });
  expect(first).toHaveAccessibleName(/^PT-2, Parked, /);
  expect(second).toHaveAccessibleName(/^PT-3, Draft, .* 2 sentences to check$/);
  expect(third).toBeUndefined();
});

test('an identifier past its limit is refused aloud, and kept', async () => {
  await openApp();
  await askToRecord('x'.repeat(65));
  await waitFor(() =>
    expect(announced()).toContain('A patient identifier is 1 to 64 characters'),
  );
  expect(screen.getByLabelText('Patient identifier')).toHaveDisplayValue(
    'x'.repeat(65),
  );
});

test('consent is never assumed, and closing it makes no visit', async () => {
  await openApp();
  await askToRecord();
  expect(
    await screen.findByRole('checkbox', { name: AGREED }),
  ).not.toBeChecked();
  expect(await button('Start recording')).toBeDisabled();
  await press(AGREED, 'checkbox');
  expect(await button('Start recording')).toBeEnabled();
  await press('Not now');

  await askToRecord('PT-0043');
  expect(await screen.findByRole('checkbox')).not.toBeChecked();
  expect(microphone.isOn()).toBe(false);
  expect(server.callsTo('createVisit')).toEqual([]);
});

test('a refused microphone is announced, with the way to its setting', async () => {
  await openApp(() => (microphone.permission = 'blocked'));
  await askToRecord();
  await button('Open settings');
  expect(announced().at(-1)).toMatch(/^Microphone access is off/);
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('the recorder announces its state and its warnings, never its timer', async () => {
  await openApp();
  await record();
  await heading('PT-0042');
  await screen.findByRole('timer', { name: /00:(0[1-9]|[1-5]\d)/ });
  await press('Pause');
  await press('Resume');
  await button('Pause');
  act(() => setWarning('lowDisk', true));

  expect(announced()).toEqual([
    'Recording',
    'Paused',
    'Recording',
    'This device is nearly full. Less than 200 MB is left. Free some space soon.',
  ]);
});

test('recording goes on behind the tabs, and offline', async () => {
  await openApp();
  await record();
  await press('Back');
  await press('Visits', 'tab');
  act(() => setLink(false));
  await press('Recording PT-0042');

  await screen.findByText('Still recording. The transcript will catch up.');
  expect(microphone.log).not.toContain('recorder stopped');
});

test("a new visit offers the same patient's parked one, in any case", async () => {
  await openApp();
  await record();
  await press('Park');
  await button(/^PT-0042, Parked/);
  await askToRecord(' pt-0042');
  await heading('This patient has a parked visit');
  await press('Resume');

  await button('Pause');
  expect(server.records.visits.size).toBe(1);
});

test("another device's recording can be read but not continued", async () => {
  await openApp(() =>
    server.records.addVisit({ status: 'parked', deviceId: 'other' }),
  );
  await press(/^PT-0042, Parked/);
  await heading('Live transcript');
  expect(
    screen.queryByRole('button', { name: /^(Resume|Finish)$/ }),
  ).toBeNull();
});
