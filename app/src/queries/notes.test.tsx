import { applyNoteChange, localPatient } from '@chartwren/core';
import { act } from '@testing-library/react-native';
import { pass, restart, runHeadless } from '../../test/device/phone';
import { renderQuery, settle } from '../../test/device/renderQuery';
import {
  addDraft,
  server,
  setLink,
  signInForTest,
} from '../../test/device/signInForTest';
import {
  changeNote,
  useNoteConflicts,
  useSectionDraft,
  useVisitRefusals,
} from './notes';
import { changePatient, finaliseVisit, reopenVisit } from './visitActions';
import { storeVisit } from './visitCache';
import { defineVisitOperation } from './visitOperation';
import { useVisit } from './visits';

let id;
let view;

const shown = () => view.result.current;
const stored = () => server.records.requireVisit(id);
const storedText = () => stored().note.sections[0].body;
const type = (text) => settle(() => shown().draft.setText(text));

async function openEditor() {
  view = await renderQuery(() => {
    const { visit } = useVisit(id);
    return {
      visit,
      draft: useSectionDraft(id, visit.note.sections[0]),
      conflicts: useNoteConflicts(visit),
      refusals: useVisitRefusals(visit),
    };
  });
}

function editElsewhere(body, index = 0) {
  const { key, revision } = stored().note.sections[index];
  const change = {
    type: 'editSection',
    sectionKey: key,
    baseRevision: revision,
  };
  const note = applyNoteChange(stored().note, { ...change, body });
  return server.records.changeVisit(id, { note });
}

runHeadless();

beforeEach(async () => {
  await signInForTest();
  const draft = addDraft();
  id = draft.id;
  storeVisit(draft);
  await openEditor();
});

test('typing saves by itself, and when the editor closes', async () => {
  act(() => shown().draft.setText('Cough.'));
  expect(shown().draft.state).toBe('saving');
  await settle();
  expect(shown().draft).toMatchObject({ state: 'saved', text: 'Cough.' });
  expect(storedText()).toBe('Cough.');

  act(() => shown().draft.setText('Cough. No fever.'));
  view.unmount();
  await pass(0);
  expect(storedText()).toBe('Cough. No fever.');
});

test('offline edits and Finalise outlive a restart, and go as one edit', async () => {
  await settle(() => setLink(false));
  for (const text of ['C', 'Cough', 'Cough for a week.']) await type(text);
  await settle(() => finaliseVisit(shown().visit));
  view.unmount();
  await restart();
  await openEditor();
  expect(shown().draft.text).toBe('Cough for a week.');
  expect(shown().visit).toMatchObject({ status: 'final', waiting: true });

  await settle(() => setLink(true));
  expect(server.callsTo('changeNote')).toHaveLength(1);
  expect(storedText()).toBe('Cough for a week.');
  expect(stored().status).toBe('final');
  expect(shown().visit).toMatchObject({ status: 'final', unsent: false });
});

test('an edit whose reply was lost is no conflict', async () => {
  server.failNext('changeNote', 'lost_reply');
  await type('First.');
  await type('First. Second.');
  await settle(() => setLink(true));
  expect(storedText()).toBe('First. Second.');
  expect(shown().conflicts).toEqual([]);
});

describe('when another device edits the same section', () => {
  beforeEach(async () => {
    // The first edit is tried, so the second cannot be merged into it.
    server.offline = true;
    await type('Mine.');
    await type('Mine, longer.');
    await settle(() => finaliseVisit(shown().visit));
    editElsewhere('Theirs.');
    await settle(() => setLink(true));
  });

  test('both texts are offered, and neither is overwritten or signed', () => {
    expect(shown().conflicts).toMatchObject([
      { title: 'Subjective', mine: 'Mine, longer.', theirs: 'Theirs.' },
    ]);
    expect(shown().draft.text).toBe('Mine, longer.');
    expect(shown().refusals).toMatchObject([{ retry: undefined }]);
    expect([storedText(), stored().status]).toEqual(['Theirs.', 'draft']);
  });

  test.each([
    ['keepMine', 'Mine, longer.'],
    ['keepTheirs', 'Theirs.'],
  ])('%s leaves a draft to be signed anew', async (choice, text) => {
    await settle(shown().conflicts[0][choice]);
    expect([storedText(), stored().status]).toEqual([text, 'draft']);
    expect(shown()).toMatchObject({ draft: { text }, conflicts: [] });

    await settle(() => finaliseVisit(shown().visit));
    expect(stored().status).toBe('final');
    expect(shown().refusals).toEqual([]);
  });
});

test('text that arrives during typing is not overwritten', async () => {
  act(() => shown().draft.setText('Mine.'));
  await settle(() => storeVisit(editElsewhere('Theirs.')));
  expect(shown().conflicts).toMatchObject([
    { mine: 'Mine.', theirs: 'Theirs.' },
  ]);
});

test('a queued Finalise does not sign a note that has changed since', async () => {
  await settle(() => setLink(false));
  await settle(() => finaliseVisit(shown().visit));
  editElsewhere('Wheezes.', 1);
  await settle(() => setLink(true));
  expect(shown().visit).toMatchObject({ status: 'draft', refused: true });
  expect(shown().visit.note.sections[1].body).toBe('Wheezes.');
});

test('an edit to a note that was signed elsewhere keeps its text', async () => {
  server.records.changeVisit(id, { status: 'final' });
  await type('Too late.');
  expect(shown().refusals).toMatchObject([
    { text: 'Too late.', message: 'Only a draft can be changed' },
  ]);
});

test('text past the limit is refused at once, and stays in the editor', async () => {
  const text = 'a'.repeat(50_001);
  await type(text);
  expect(shown().draft).toMatchObject({ text, state: 'failed' });
  expect(shown().draft.error.message).toMatch(/50,000/);
});

test('a refetch does not hide a change that is still queued', async () => {
  server.failNext('changeNote', 'disk_full');
  server.failNext('changeNote', 'disk_full');
  const edits = [{ list: 'allergies', action: 'add', item: 'Penicillin' }];
  await settle(() => changeNote(id, { type: 'editLists', edits }));
  await settle(() => storeVisit(editElsewhere('Wheezes.', 1)));
  expect(stored().note.allergies).toEqual([]);
  expect(shown().visit.note.allergies).toEqual(['Penicillin']);
});

test.each([
  ['Edit', () => reopenVisit(id)],
  ['Change patient', () => changePatient(id, localPatient('PT-0043'))],
])('%s cancels a queued sync', async (_, change) => {
  const sync = defineVisitOperation('syncVisit', { cancelledByEdit: true });
  await settle(() => finaliseVisit(shown().visit));
  await settle(() => setLink(false));
  await settle(() => sync({ params: { id }, body: { revision: 0 } }));
  await settle(change);
  await settle(() => setLink(true));
  expect(server.callsTo('syncVisit')).toEqual([]);
  expect(stored().status).toBe('draft');
});
