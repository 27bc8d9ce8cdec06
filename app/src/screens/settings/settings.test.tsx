import { act, screen, waitFor } from '@testing-library/react-native';
import {
  addDraft,
  SAMPLE_LOGIN,
  server,
  setLink,
} from '../../../test/device/signInForTest';
import { button, heading, openApp, press, type } from '../../../test/renderApp';
import { finaliseVisit } from '../../queries/visitActions';
import { saveFile } from '../../services/saveFile';

async function openSettings(arrange) {
  const arranged = await openApp(arrange);
  await press('Settings', 'tab');
  return arranged;
}

test('each preference tells a screen reader its state', async () => {
  await openSettings();
  await press('Appearance, System');
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  await press('Dark', 'radio');
  await button('Appearance, Dark');
  expect(
    screen.getByRole('switch', { name: /^Clear audio/ }),
  ).not.toBeChecked();
});

test('a lost device is signed out after a question', async () => {
  const lost = {
    id: 'lost',
    name: 'Old phone',
    current: false,
    lastSeenAt: '2024-03-01T09:00:00Z',
  };
  await openSettings(() =>
    server.handle({ listDevices: () => ({ devices: [lost] }) }),
  );
  await press('Devices');
  await press('Sign out Old phone');
  await heading('Sign out Old phone?');
  expect(server.callsTo('revokeDevice')).toEqual([]);
  await press('Sign out');
  await waitFor(() => expect(server.callsTo('revokeDevice')).toHaveLength(1));
});

test('signing out warns of work that has not been sent', async () => {
  const draft = await openSettings(addDraft);
  await act(async () => {
    setLink(false);
    await finaliseVisit(draft);
  });
  await press('Sign out');
  expect(
    await screen.findByText(/haven’t reached the server/),
  ).toBeOnTheScreen();
});

test('Delete account offers every page of records, then needs the password', async () => {
  await openSettings(() => {
    const visits = [addDraft(), addDraft()].map((visit) => ({
      ...visit,
      versions: [],
      documents: [],
      todos: [],
    }));
    server.handle({
      exportDictations: () => ({ dictations: [], nextCursor: null }),
      exportBriefs: () => ({ briefs: [], nextCursor: null }),
      listPhrases: () => ({ phrases: [] }),
      listTemplates: () => ({ templates: [] }),
      exportVisits: ({ query: { cursor } }) => ({
        visits: [visits[cursor ? 1 : 0]],
        nextCursor: cursor ? null : 'more',
      }),
    });
  });
  await press('Delete account');
  await press('Export my records');
  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  expect(JSON.parse(saveFile.mock.lastCall[0].text).visits).toHaveLength(2);

  await type('Password', 'not the password');
  await press('Delete account');
  await screen.findByText('The password is incorrect');
  await type('Password', SAMPLE_LOGIN.password);
  await press('Delete account');
  await heading(`Delete the account of ${SAMPLE_LOGIN.email}?`);
  expect(server.callsTo('deleteAccount')).toEqual([]);
  await press('Delete');
  await button('Sign in');
});
