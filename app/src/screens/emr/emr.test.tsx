import { localPatient } from '@chartwren/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { addDraft, server, setLink } from '../../../test/device/signInForTest';
import {
  announced,
  button,
  heading,
  openApp,
  press,
  type,
} from '../../../test/renderApp';
import { queueSync } from '../../queries/emrSync';
import { reopenVisit } from '../../queries/visitActions';
import { startUpkeep } from '../../services/upkeep';
import { findWorkspace } from '../../services/workspace';
import { rememberPatient } from '../../store/patientStore';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const now = new Date().toISOString();
const CONNECTED = {
  status: 'connected',
  practiceId: '7',
  providerId: 'p',
  connectedAt: now,
};
const patient = {
  key: 'emr:q',
  emrPatientId: 'q',
  displayLabel: 'Marlo Quennell',
  dob: '1968-03-14',
};
const appointment = {
  emrAppointmentId: 'a',
  patientKey: patient.key,
  patient,
  start: now,
  durationMin: 15,
  reason: 'Cough',
  cachedAt: now,
};
const task = {
  id: 't',
  text: 'Recheck BP',
  reason: 'High.',
  priority: 1,
  done: false,
  sources: [],
};
const brief = {
  id: 'b',
  patientKey: patient.key,
  appointmentId: 'a',
  origin: 'chart',
  summary: 'A summary.',
  lines: [{ title: null, text: 'A summary.', facts: [] }],
  checklist: [task],
  createdAt: now,
};

const serveEmr = () =>
  server.handle({
    getSchedule: () => ({
      appointments: [appointment],
      cachedAt: now,
      stale: false,
    }),
    searchEmrPatients: () => ({ patients: [patient], more: false }),
    findBrief: () => ({ brief: null }),
    buildBrief: () => brief,
    tickChecklistItem: () => ({
      ...brief,
      checklist: [{ ...task, done: true }],
    }),
  });

function connect() {
  serveEmr();
  server.handle({ getEmrConnection: () => CONNECTED });
  return CONNECTED;
}

async function comeBackOnline() {
  const stopUpkeep = startUpkeep(findWorkspace());
  await act(async () => setLink(true));
  stopUpkeep();
}

test("a phone connects through the system's sign-in browser", async () => {
  const url = 'https://chartwren.example/emr/start?link=x';
  const finish = jest.fn(connect);
  await openApp(() =>
    server.handle({ startEmrSignIn: () => ({ url }), finishEmrSignIn: finish }),
  );
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: 'chartwren://emr#emr-code=abc',
  });

  await press('Settings', 'tab');
  await type('Practice ID', '7');
  await press('Connect to the EMR');
  await button('Disconnect');
  expect(openAuthSessionAsync.mock.calls[0][0]).toBe(url);
  expect(finish.mock.calls[0][0].body).toEqual({ code: 'abc' });
});

test('emr_expired from any call prompts to reconnect', async () => {
  await openApp(connect);
  await button(/Marlo Quennell, Cough/);
  server.failNext('getSchedule', 'emr_expired');
  await press('Pick date');
  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    new Date(2020, 1, 29),
  );
  await press('Show this date');
  await heading('February 2020');
  await button('Reconnect');
  expect(announced().join()).toContain('Your EMR sign-in has expired');
});

test('a tick made offline shows at once, and is sent later', async () => {
  await openApp(connect);
  await press(/Marlo Quennell, Cough/);
  const box = () => screen.findByRole('checkbox', { name: /Recheck BP/ });
  expect(await box()).toHaveProp('accessibilityHint', 'High priority');

  act(() => setLink(false));
  fireEvent.press(await box());
  await screen.findByText('1 of 1 done');
  const sent = jest.fn(() => brief);
  server.handle({ tickChecklistItem: sent });
  await comeBackOnline();
  await waitFor(() => expect(sent).toHaveBeenCalledTimes(1));
});

test('recording can start though the brief has failed', async () => {
  await openApp(connect);
  server.failNext('buildBrief', 'emr_unavailable');
  await press(/Marlo Quennell, Cough/);
  await button('Build brief');
  await press('Start recording');
  expect(await heading('Ask before you record')).toBeOnTheScreen();
});

test('New visit asks for a patient when none is selected', async () => {
  await openApp(connect);
  await press('New visit');
  await heading('Who is this visit for?');
  fireEvent.changeText(
    screen.getAllByLabelText('Search patients').at(-1),
    'quen',
  );
  await press('Marlo Quennell, Born 14 Mar 1968');
  await heading('Ask before you record');
  expect(announced()).toContain('1 patient found');
});

test('with no EMR, a patient who has a final note is offered a brief', async () => {
  const typed = localPatient('PT-0042');
  await openApp(() => {
    serveEmr();
    addDraft({
      patientKey: typed.key,
      patient: typed,
      status: 'final',
      finalisedAt: now,
    });
    return rememberPatient(typed);
  });
  await press('Pre-visit brief for PT-0042');
  expect(await screen.findByText('A summary.')).toBeOnTheScreen();
});

test('Edit cancels a sync that is queued', async () => {
  const visit = await openApp(() => {
    connect();
    return addDraft({
      patientKey: patient.key,
      patient,
      status: 'final',
      finalisedAt: now,
    });
  });
  await act(async () => {
    setLink(false);
    await queueSync(visit);
    await reopenVisit(visit.id);
  });
  const sync = jest.fn();
  const reopen = jest.fn(() => ({ ...visit, status: 'draft' }));
  server.handle({ syncVisit: sync, reopenVisit: reopen });
  await comeBackOnline();
  await waitFor(() => expect(reopen).toHaveBeenCalled());
  expect(sync).not.toHaveBeenCalled();
});
