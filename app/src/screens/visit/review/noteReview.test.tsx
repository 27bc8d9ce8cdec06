import { applyNoteChange, withBody } from '@chartwren/core';
import { sampleDraft } from '@chartwren/dev/memoryApi/sampleDraft';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  addDraft,
  server,
  setLink,
} from '../../../../test/device/signInForTest';
import {
  announced,
  button,
  heading,
  openApp,
  press,
  type,
} from '../../../../test/renderApp';

/** Opens the sample draft, as `alter` leaves it. Gives the server's copy. */
async function openDraft(alter = () => {}) {
  const { id } = await openApp(() => {
    const draft = sampleDraft();
    alter(draft);
    return addDraft(draft);
  });
  await press(/^PT-0042, Draft/);
  await heading('Subjective');
  return () => server.records.requireVisit(id);
}

const markObjective = ({ note }) =>
  Object.assign(note.sections[1].sentences[0], {
    supported: false,
    doubt: 'Nobody said "clear".',
  });

test("a screen reader reaches a sentence's sources, with what was heard", async () => {
  await openDraft(({ transcript }) => {
    transcript.utterances[0].mended = [
      { heard: 'dry off', written: 'dry cough' },
    ];
  });
  await press('More actions for Subjective');
  await press('Sources');
  await press('Reports a dry cough for 3 days., 1 transcript line');

  await heading('Where this came from');
  expect(await button(/^Source, Patient, 00:00, I have had/)).toHaveTextContent(
    /Heard “dry off”, written as dry cough/,
  );
});

test('a marked sentence blocks Finalise until it is kept', async () => {
  const stored = await openDraft(markObjective);
  expect(await button('Finalise')).toBeDisabled();
  await press('1 sentence to check, Review');
  await screen.findByText(/Nobody said "clear"/);
  await press('Keep: Lungs are clear.');
  await screen.findByRole('button', { name: 'Finalise', disabled: false });
  await press('Finalise');

  await waitFor(() => expect(stored().status).toBe('final'));
  expect(stored().note.sections[1].sentences[0].origin).toBe('confirmed');
  expect(announced()).toContain('The note is signed');
  expect(screen.queryByRole('button', { name: 'Edit Subjective' })).toBeNull();
});

test('Finalise signs the keys typed a moment before it', async () => {
  const stored = await openDraft();
  await press('Edit Subjective');
  await type('Subjective', 'Cough for 5 days.');
  await press('Finalise');

  await waitFor(() => expect(stored().status).toBe('final'));
  expect(stored().note.sections[0].body).toBe('Cough for 5 days.');
});

test('after Finalise, even offline, Next to sign opens the oldest draft', async () => {
  await openDraft(() => {
    addDraft({ patientKey: 'local:PT-2', startedAt: '2024-03-02T09:00:00Z' });
    addDraft({ patientKey: 'local:PT-1', startedAt: '2024-03-01T09:00:00Z' });
  });
  act(() => setLink(false));
  await press('Finalise');
  await screen.findByText('Waiting for connection');
  await button('Next to sign, PT-1');

  act(() => setLink(true));
  await press('Next to sign, PT-1');
  expect(await heading('PT-1')).toBeOnTheScreen();
});

test('one problem can be copied alone, marked as a draft', async () => {
  await openDraft(({ note }) =>
    Object.assign(
      note.sections[2],
      withBody([], '1. Cough\n• Rest.\n\n2. Gout\n• Ice.'),
    ),
  );
  await press('More actions for Assessment & Plan');
  await press('Copy problem: Gout');

  await waitFor(() => expect(server.callsTo('recordExport')).toHaveLength(1));
  expect(setStringAsync).toHaveBeenLastCalledWith('DRAFT\n\n2. Gout\n• Ice.');
});

test('one tap adds what was heard but not written', async () => {
  const stored = await openDraft(({ note }) => {
    const fact = {
      kind: 'allergy',
      text: 'Allergic to latex.',
      problem: null,
      evidence: [0],
    };
    note.omissions = [{ id: 'latex', sectionKey: 'subjective', fact }];
  });
  await heading('Heard, not in the note');
  await press('Add to the note: Allergic to latex.');

  await waitFor(() =>
    expect(stored().note.sections[0].body).toContain('latex'),
  );
  expect(screen.queryByText('Heard, not in the note')).toBeNull();
});

test('an empty list never reads as a denial, and takes a new item', async () => {
  const stored = await openDraft();
  expect(screen.getAllByText('None mentioned')).toHaveLength(3);
  await press('Add an allergy');
  await type('Allergy', ' Latex ');
  await press('Close');
  await press('Keep editing');
  await press('Save');

  await button('Remove Latex');
  await waitFor(() => expect(stored().note.allergies).toEqual(['Latex']));
});

test('text offered by Regenerate replaces an edit only when chosen', async () => {
  const stored = await openDraft((draft) => {
    draft.canUndoRegenerate = true;
    draft.note.sections[0].offered = withBody([], 'Coughing for 3 days.');
  });
  await screen.findByText('Reports a dry cough for 3 days.');
  await button(/^Undo/);
  await press('Use new text: Subjective');
  await waitFor(() =>
    expect(stored().note.sections[0].body).toBe('Coughing for 3 days.'),
  );
});

test('after an edit on two devices both texts are offered', async () => {
  const stored = await openDraft();
  await press('Edit Subjective');
  const theirs = {
    type: 'editSection',
    sectionKey: 'subjective',
    baseRevision: 0,
    body: 'Theirs.',
  };
  server.records.changeVisit(stored().id, {
    note: applyNoteChange(stored().note, theirs),
  });
  await type('Subjective', 'Mine.');
  await press('Done');

  await screen.findAllByText('Theirs.');
  expect(screen.getByText('Mine.')).toBeOnTheScreen();
  expect(await button('Finalise')).toBeDisabled();
  await press('Keep this device’s text');
  await waitFor(() => expect(stored().note.sections[0].body).toBe('Mine.'));
});

test("a line's speaker and words can be corrected", async () => {
  const stored = await openDraft();
  await press(/^Patient, 00:00/);
  await press('Someone else');
  await type('What was said', 'She has had a dry cough.');
  await press('Save');

  await waitFor(() =>
    expect(stored().transcript.utterances[0]).toMatchObject({
      role: 'other',
      text: 'She has had a dry cough.',
    }),
  );
});

test('Change patient names both patients before it moves the visit', async () => {
  const stored = await openDraft();
  await press('More actions for PT-0042');
  await press('Change patient');
  await type('Patient identifier', 'PT-0043');
  await press('Continue');
  await screen.findByText(/from PT-0042 to PT-0043/);
  expect(stored().patientKey).toBe('local:PT-0042');

  await press('Change patient');
  await waitFor(() => expect(stored().patientKey).toBe('local:PT-0043'));
});

test('a failed visit gives its reason, and Retry sends it again', async () => {
  const errorMessage = 'The model stopped answering';
  await openApp(() =>
    server.records.addVisit({ status: 'failed', errorMessage }),
  );
  await press(/^PT-0042, Failed/);
  await screen.findByText(errorMessage);
  await press('Retry');
  await waitFor(() => expect(server.callsTo('processVisit')).toHaveLength(1));
});
