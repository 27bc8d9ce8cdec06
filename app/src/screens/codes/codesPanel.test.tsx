import { sampleDraft } from '@chartwren/dev/memoryApi/sampleDraft';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addDraft, server, setLink } from '../../../test/device/signInForTest';
import { button, heading, openApp, press } from '../../../test/renderApp';

const CAUTION = {
  id: 'a',
  text: 'Two drugs clash.',
  severity: 'caution',
  state: 'open',
  evidence: [0],
};

async function openDraft(fields) {
  const { id } = await openApp(() => addDraft({ ...sampleDraft(), ...fields }));
  await press(/^Visits/, 'tab');
  await press(/^PT-0042, /);
  await heading('Codes');
  return () => server.records.requireVisit(id);
}

test('decisions can be undone, and the last of each reaches the server', async () => {
  const stored = await openDraft({ insights: [CAUTION] });
  await press(/^Reject code/);
  await screen.findByText('Rejected');
  await press(/^Accept code/);
  await press('Dismiss: Two drugs clash.');
  await press('Undo: Two drugs clash.');
  await press('Acknowledge: Two drugs clash.');
  await waitFor(() =>
    expect(stored()).toMatchObject({
      codes: [{ state: 'accepted' }],
      insights: [{ state: 'acknowledged' }],
    }),
  );

  act(() => setLink(false));
  expect(await button('Add a code')).toBeDisabled();
});

test("a final note's codes still show their sources, but cannot be changed", async () => {
  await openDraft({ status: 'final' });
  expect(screen.queryByRole('button', { name: /^Accept code/ })).toBeNull();
  await screen.findByText('Nothing flagged');
  await press(/Show sources$/);
  await heading('Where this came from');
});
