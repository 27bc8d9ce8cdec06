import { screen, waitFor } from '@testing-library/react-native';
import { addDraft, server } from '../../../test/device/signInForTest';
import { button, heading, openApp, press, type } from '../../../test/renderApp';

async function openVisits(arrange) {
  await openApp(arrange);
  await press('Visits', 'tab');
}

test('groups are counted headings, in the order that work moves', async () => {
  const statuses = ['failed', 'final', 'draft', 'parked', 'draft', 'recording'];
  await openVisits(() => statuses.map((status) => addDraft({ status })));
  await heading('Final · 1');

  const groups = screen.getAllByRole('heading', { name: / · / });
  expect(groups.map(({ props }) => props.children)).toEqual([
    'Recording · 1',
    'Parked · 1',
    'Draft · 2',
    'Final · 1',
    'Failed · 1',
  ]);
  expect(screen.getByRole('tab', { name: 'Visits' })).toBeSelected();
  expect(await button('All')).toBeSelected();
});

test('a search with no match says so, and can be cleared', async () => {
  await openVisits(addDraft);
  await type('Search by patient identifier', 'PT-0099');
  await heading('No visits match');
  await press('Clear the search');
  expect(await button(/^PT-0042, Draft/)).toBeOnTheScreen();
});

test('Delete needs no swipe, names the patient, and can be cancelled', async () => {
  await openVisits(addDraft);
  await press('More actions for PT-0042');
  await press('Delete');
  await heading('Delete the visit with PT-0042?');
  await press('Cancel');
  expect(server.callsTo('deleteVisit')).toEqual([]);

  await press('More actions for PT-0042');
  await press('Delete');
  await press('Delete');
  await heading('No visits yet');
  await waitFor(() => expect(server.records.visits.size).toBe(0));
});

test('a list that fails to load offers Retry, and does not claim to be empty', async () => {
  await openApp();
  await heading('Ready for your first visit');
  server.failNext('listVisits', 'internal');
  await press('Visits', 'tab');
  await screen.findByText('Couldn’t load this');
  expect(screen.queryByText('No visits yet')).toBeNull();

  await press('Retry');
  await heading('No visits yet');
});
