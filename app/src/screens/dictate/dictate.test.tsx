import { act, screen, waitFor } from '@testing-library/react-native';
import { DICTATED } from '../../../../dev/memoryApi/writingHandlers';
import { framesOnServer } from '../../../test/device/phone';
import {
  microphone,
  server,
  setLink,
} from '../../../test/device/signInForTest';
import { button, heading, openApp, press, type } from '../../../test/renderApp';
import { kindOf } from '../../recording/kinds';
import { requireWorkspace } from '../../services/workspace';

const stored = async () =>
  (await server.call('listDictations', { query: {} })).dictations;

function saveElsewhere(text, basedOn = null) {
  const choice = {
    kind: 'letter',
    patient: null,
    createdAt: '2027-01-07T09:00:00Z',
  };
  return server.call('saveDictation', {
    params: { id: 'letter' },
    body: { ...choice, text, version: text, basedOn, heard: {} },
  });
}

async function openDictate(arrange) {
  await openApp(arrange);
  await press('Dictate', 'tab');
}

test('what is dictated offline follows the typed text once the link is back', async () => {
  await openDictate();
  await screen.findByText('No dictations yet');
  await act(async () => setLink(false));
  await type('Dictation text', 'Typed.');
  await press('Start dictating');
  await screen.findAllByText('00:01', {}, { timeout: 15_000 });
  await press('Stop dictating');
  await button('Start dictating');
  expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();

  await act(async () => setLink(true));
  await act(() => requireWorkspace().outbox.drain());
  await screen.findByDisplayValue(`Typed. ${DICTATED}`);
  const [{ takes }] = await stored();
  expect(server.records.audioOf(takes[0].id)[0].length).toBeGreaterThan(0);
});

test('a dictation that a restored server has forgotten is made again', async () => {
  await openDictate();
  await press('Letter');
  await type('Dictation text', 'Typed.');
  await press('Start dictating');
  await waitFor(() => expect(server.records.uploads.size).toBe(1), {
    timeout: 15_000,
  });
  server.records.dictations.clear();
  server.records.uploads.clear();
  await press('Stop dictating');

  await screen.findByDisplayValue(`Typed. ${DICTATED}`);
  const [{ kind, takes }] = await stored();
  expect(kind).toBe('letter');
  expect(framesOnServer(takes[0].id)).toEqual(
    microphone.captured.get(takes[0].id),
  );
});

test('at its limit a dictation stops, names the limit and keeps the text', async () => {
  const kind = kindOf({ kind: 'dictation' });
  expect(kind.limitSeconds).toBe(30 * 60);
  const shortened = jest.replaceProperty(kind, 'limitSeconds', 2);
  await openDictate();
  await press('Start dictating');
  await screen
    .findByText(/dictate for 30 minutes at a time/, {}, { timeout: 15_000 })
    .finally(() => shortened.restore());
  await screen.findByDisplayValue(DICTATED);
  await button('Start dictating');
});

test('a refused microphone makes no dictation', async () => {
  microphone.permission = 'blocked';
  await openDictate();
  await press('Letter');
  await press('Start dictating');
  await button('Open settings');
  expect(await stored()).toEqual([]);
});

test.each([
  ['Keep mine', 'Mine'],
  ['Keep the saved text', 'Theirs'],
])('after two devices edit, "%s" settles it', async (choice, text) => {
  await openDictate(() => saveElsewhere('First'));
  await press(/^First/);
  await screen.findByDisplayValue('First');
  await type('Dictation text', 'Mine');
  await saveElsewhere('Theirs', 'First');

  await screen.findByText('Theirs');
  await press(choice);
  await waitFor(() => expect(screen.queryByText(choice)).toBeNull());
  await waitFor(async () => expect(await stored()).toMatchObject([{ text }]));
  await screen.findByDisplayValue(text);
});

test('text past the limit is refused by name, and kept', async () => {
  const long = 'x'.repeat(50_001);
  await openDictate();
  await type('Dictation text', long);
  await press('Save');
  await screen.findByText('Text is limited to 50,000 characters');
  expect(screen.getByDisplayValue(long)).toBeOnTheScreen();
});

test('deleting a dictation asks first', async () => {
  await openDictate(() => saveElsewhere('First'));
  await press('More actions for First');
  await press('Delete');
  await heading('Delete “First”?');
  expect(await stored()).toHaveLength(1);
  await press('Delete');
  await waitFor(async () => expect(await stored()).toEqual([]));
});

test('a trigger that is in use is refused beside its field', async () => {
  const body = { trigger: 'sign off', body: 'Yours' };
  await openDictate(() =>
    server.call('savePhrase', { params: { id: 'a' }, body }),
  );
  await press('Quick phrases', 'tab');
  await press('Add phrase');
  await type('Trigger', 'Sign Off');
  await type('Phrase', 'Best wishes');
  await press('Save phrase');
  await screen.findByText('Another phrase already has this trigger');
  expect(server.callsTo('savePhrase')).toHaveLength(1);
});
