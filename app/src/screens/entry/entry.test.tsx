import { act, screen } from '@testing-library/react-native';
import {
  addDraft,
  microphone,
  SAMPLE_LOGIN,
  server,
  signInForTest,
} from '../../../test/device/signInForTest';
import {
  announced,
  heading,
  openApp,
  press,
  renderApp,
  type,
} from '../../../test/renderApp';
import { lockNow } from '../../store/lockStore';
import { restoreSignIn } from '../../store/signInStore';

// This is what the system says of a permission that it has not yet asked for.
beforeEach(() => {
  microphone.permission = 'denied';
});

async function openSignedOut() {
  await restoreSignIn();
  renderApp();
  await type('Server address', 'scribe.clinic.example');
}

test('a phone sends no password to an address without HTTPS', async () => {
  await openSignedOut();
  await type('Server address', 'http://scribe.clinic.example');
  await type('E-mail', SAMPLE_LOGIN.email);
  await type('Password', SAMPLE_LOGIN.password);
  await press('Sign in');

  await screen.findByText(/https/i);
  expect(server.callsTo('signIn')).toEqual([]);
});

test('a wrong password is announced, and what was typed stays', async () => {
  await openSignedOut();
  await type('E-mail', SAMPLE_LOGIN.email);
  await type('Password', 'not the password');
  await press('Sign in');

  await screen.findByText('E-mail or password is incorrect');
  expect(announced()).toContain('E-mail or password is incorrect');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    SAMPLE_LOGIN.email,
  );
});

test('sign-up names the password rule, then asks for the code and the microphone', async () => {
  await openSignedOut();
  await press('Create account');
  await type('Display name', 'Rowan Ellery');
  await type('E-mail', ' R.Ellery@Clinic.example ');
  await type('Password', 'short');
  await press('Create account');
  await screen.findByText('A password is 12 to 128 characters');
  expect(server.callsTo('signUp')).toEqual([]);

  await type('Password', 'a few plain words');
  await press('Create account');
  await screen.findByText('Enter the code we sent to r.ellery@clinic.example');
  await type('Code', '123456');
  await press('Confirm');
  await heading('Let Chartwren listen');
  microphone.permission = 'granted';
  await press('Allow microphone');
  await heading('Ready for your first visit');
});

test('a reset does not say whether the account exists', async () => {
  await openSignedOut();
  await press('Forgot password?');
  await heading('Reset your password');
  await type('E-mail', SAMPLE_LOGIN.email);
  await press('Send code');
  await screen.findByText(/^If clinician@example.org has an account/);

  await type('Code', '123456');
  await type('New password', 'another few words');
  await press('Confirm');
  await heading('Let Chartwren listen');
  expect(server.records.password).toBe('another few words');
});

test('the microphone can be left for later', async () => {
  await signInForTest();
  renderApp();
  await press('Not now');
  expect(await heading('Today')).toBeOnTheScreen();
});

test('the lock hides every patient, even one in an open sheet', async () => {
  await openApp(addDraft);
  await press('More actions for PT-0042');
  await heading('PT-0042');

  await act(async () => lockNow());
  await heading('Chartwren is locked');
  expect(screen.queryByText(/PT-0042/)).toBeNull();
});
