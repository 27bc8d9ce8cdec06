import { markedSentences } from '@chartwren/core';
import { NO_HISTORY } from '@chartwren/scribe/history';
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import {
  eventually,
  scriptedModels,
  scriptedWriter,
  startTestServer,
} from '../../../test/support/server';

const write = vi.fn(scriptedWriter.write);

let server, user;
beforeAll(async () => {
  server = await startTestServer({
    models: scriptedModels({ id: 'spied', write }),
  });
  user = await server.signUp();
});
afterAll(() => server.stop());
afterEach(() => vi.restoreAllMocks());

const on = ({ id }, name, body, headers) =>
  user.call(name, { params: { id }, body }, headers);
const subjective = ({ note }) => note.sections[0];
const editOf = (visit, body) => ({
  type: 'editSection',
  sectionKey: 'subjective',
  baseRevision: subjective(visit).revision,
  body,
});
const edit = (visit, body) => on(visit, 'changeNote', editOf(visit, body));
const correct = ({ id }, body, index = 0) =>
  user.call('correctUtterance', { params: { id, index }, body });
const regenerate = async (visit) =>
  user.settled((await on(visit, 'regenerateNote')).id);
const refusal = (promise) =>
  promise.then(
    () => 'accepted',
    ({ code }) => code,
  );

/** A draft whose Regenerate stays under way until `release` is called. */
async function regenerating() {
  const draft = await user.draft('patient: I noticed a rash.');
  await correct(draft, { text: 'I noticed a lump.' });
  let release;
  write.mockImplementationOnce(async (stretch) => {
    await new Promise((resolve) => (release = resolve));
    return scriptedWriter.write(stretch);
  });
  const visit = await on(draft, 'regenerateNote');
  return { visit, release: await eventually(() => release) };
}

describe('edits', () => {
  test('typed text is stored exactly, and a stale write gets 409', async () => {
    const visit = await user.draft();
    const typed = `<b>"O'Neil"</b>; DROP TABLE notes; -- =1+1 \\n 😀`;
    await edit(visit, typed);
    await expect(edit(visit, 'From another device')).rejects.toMatchObject({
      status: 409,
      code: 'stale_revision',
    });
    expect(subjective(await on(visit, 'getVisit')).body).toBe(typed);
  });

  test('an edit sent again under its key is applied once, even after a restart', async () => {
    const visit = await user.draft();
    const again = () =>
      on(visit, 'changeNote', editOf(visit, 'Better.'), {
        'Idempotency-Key': 'edit-1',
      });
    const [first, second] = await Promise.all([again(), again()]);
    await server.restart();
    expect([second, await again()]).toEqual([first, first]);
    expect(first.note.revision).toBe(visit.note.revision + 1);
  });

  test('a section may hold 50,000 characters, and no more', async () => {
    const visit = await user.draft();
    await expect(edit(visit, 'x'.repeat(50_001))).rejects.toThrow(
      /422.*50,000/,
    );
    const longest = 'Ten long. '.repeat(5000);
    expect(subjective(await edit(visit, longest)).body).toBe(longest);
  });

  test('an edit that the disk has no room for gets 507, and changes nothing', async () => {
    const visit = await user.draft();
    const { sqlite } = server.services.db;
    sqlite.exec('VACUUM');
    sqlite.pragma('max_page_count = 1');
    const outcome = await refusal(edit(visit, 'Many words. '.repeat(2000)));
    sqlite.pragma('max_page_count = 1000000');
    expect(outcome).toBe('disk_full');
    expect(await on(visit, 'getVisit')).toEqual(visit);
  });
});

test('if codes and cautions fail, the note is kept and says so until they work', async () => {
  vi.spyOn(server.services.links, 'review').mockImplementationOnce(() => {
    throw new Error('A damaged code table');
  });
  const visit = await user.draft();
  expect(visit.note.notices.join()).toMatch(/Codes and cautions could not/);
  const { note, codes } = await edit(visit, 'Cough.');
  expect(note.notices).toEqual([]);
  expect(codes).not.toEqual([]);
});

describe('Regenerate', () => {
  test('it uses a corrected transcript, and can be undone', async () => {
    const visit = await user.draft('patient: I noticed a rash.');
    const { transcript } = await correct(visit, {
      text: 'I noticed a lump for three days.',
    });
    expect(transcript.text).toBe('I noticed a lump for 3 days.');
    const fresh = await regenerate(visit);
    expect(subjective(fresh).body).toMatch(/lump/);
    expect(fresh).toMatchObject({ status: 'draft', canUndoRegenerate: true });

    const undone = await on(visit, 'undoRegenerate');
    expect(subjective(undone).body).toBe(subjective(visit).body);
    expect(await refusal(edit(fresh, 'Late'))).toBe('stale_revision');
    expect(await refusal(user.finalise(fresh))).toBe('stale_revision');
  });

  test('a corrected speaker takes the voice that has that role', async () => {
    const visit = await user.draft();
    const { transcript } = await correct(visit, { role: 'clinician' }, 1);
    expect(transcript.utterances[1]).toMatchObject({
      role: 'clinician',
      speaker: 0,
    });
    expect(await refusal(correct(visit, { text: 'x' }, 99))).toBe('not_found');
  });

  test('it does not ask the writer about talk that is unchanged', async () => {
    const visit = await user.draft();
    write.mockClear();
    expect(subjective(await regenerate(visit)).body).toBe(
      subjective(visit).body,
    );
    expect(write).not.toHaveBeenCalled();
  });

  test('an edit made while it runs stays, with the new text offered', async () => {
    const { visit, release } = await regenerating();
    expect(visit).toMatchObject({ status: 'draft', regenerating: true });
    await edit(visit, 'My own words.');
    release();
    const section = subjective(await user.settled(visit.id));
    expect(section.body).toBe('My own words.');
    expect(section.offered.body).toMatch(/lump/);
  });

  test('a note finalised while it runs is left as it was signed', async () => {
    const { visit, release } = await regenerating();
    const signed = await user.finalise(visit);
    release();
    await user.draft();
    expect(await on(visit, 'getVisit')).toEqual(signed);
  });

  test('Undo is withdrawn once it would destroy an edit', async () => {
    const visit = await edit(await regenerate(await user.draft()), 'Mine.');
    expect(visit.canUndoRegenerate).toBe(false);
    expect(await refusal(on(visit, 'undoRegenerate'))).toBe('wrong_state');
  });

  test('if it fails, the draft stays, with the reason', async () => {
    const visit = await user.draft();
    await correct(visit, { text: 'Something else.' });
    write.mockRejectedValueOnce(new Error('junk'));
    expect(await regenerate(visit)).toMatchObject({
      status: 'draft',
      errorCode: 'model_failed',
      note: visit.note,
    });
    expect((await regenerate(visit)).errorCode).toBeNull();
  });
});

describe('Finalise', () => {
  test('it is for the exact revision that was seen', async () => {
    const seen = await user.draft();
    const edited = await edit(seen, 'Changed elsewhere.');
    expect(await refusal(user.finalise(seen))).toBe('stale_revision');
    const signed = await user.finalise(edited);
    expect(signed).toMatchObject({
      status: 'final',
      finalisedAt: expect.any(String),
    });
    expect(await user.finalise(edited)).toEqual(signed);
  });

  test('a marked sentence blocks it until it is dealt with', async () => {
    const visit = await user.draft(
      'patient: My knee hurts. => medication: Takes warfarin 5 mg daily.',
    );
    const [{ sectionKey, index }] = markedSentences(visit.note);
    expect(visit.toCheck).toBe(1);
    expect(await refusal(user.finalise(visit))).toBe('wrong_state');

    const kept = await on(visit, 'changeNote', {
      type: 'keepSentence',
      sectionKey,
      index,
      baseRevision: 0,
    });
    expect(await user.finalise(kept)).toMatchObject({
      status: 'final',
      toCheck: 0,
    });
  });

  test('a final note changes only after Edit, and each version is kept', async () => {
    const draft = await user.draft();
    const signed = await user.finalise(await edit(draft, 'First.'));
    expect(await refusal(edit(signed, 'Second.'))).toBe('wrong_state');
    expect(await refusal(on(signed, 'regenerateNote'))).toBe('wrong_state');
    const reopened = await on(signed, 'reopenVisit');
    expect(reopened).toMatchObject({ status: 'draft', finalisedAt: null });
    await user.finalise(await edit(reopened, 'Second.'));

    const { versions } = await on(draft, 'listNoteVersions');
    expect(
      versions.map((version) => [version.cause, subjective(version).body]),
    ).toEqual([
      ['generated', subjective(draft).body],
      ['finalised', 'First.'],
      ['finalised', 'Second.'],
    ]);
  });

  test.each([
    [
      'has begun',
      () => vi.spyOn(server.services.links, 'syncBegun').mockReturnValue(true),
    ],
    [
      'is done',
      (id) =>
        server.services.visits.markSynced(
          server.services.owners.of(user.id),
          id,
        ),
    ],
  ])('once a sync %s, neither note nor patient can change', async (_, sync) => {
    const visit = await user.finalise(await user.draft());
    sync(visit.id);
    expect(await refusal(on(visit, 'reopenVisit'))).toBe('wrong_state');
    expect(
      await refusal(on(visit, 'changePatient', { patientKey: 'local:B' })),
    ).toBe('wrong_state');
  });
});

describe("the patient's history", () => {
  const allergy = { text: 'Penicillin', date: '2024-05-01', source: 'chart' };
  const PRESCRIBING =
    'doctor: For the sinusitis, start amoxicillin 500 mg 3 times daily. => plan/Sinusitis: Start amoxicillin 500 mg 3 times daily.';

  test('Change patient returns a final note to draft, without the old chart', async () => {
    vi.spyOn(server.services.links, 'history').mockImplementation(
      async (_, { patientKey }) => ({
        ...NO_HISTORY,
        allergies: patientKey === 'local:A' ? [allergy] : [],
      }),
    );
    const visit = await user.finalise(
      await user.draft(PRESCRIBING, { patientKey: 'local:A' }),
    );
    expect(JSON.stringify(visit.insights)).toMatch(/penicillin/i);

    const moved = await on(visit, 'changePatient', { patientKey: 'local: B ' });
    expect(moved).toMatchObject({
      status: 'draft',
      patientKey: 'local:B',
      note: visit.note,
    });
    expect(JSON.stringify(moved)).not.toMatch(/penicillin/i);
  });

  test('a chart that cannot be read holds up no note, and the note says so', async () => {
    vi.spyOn(server.services.links, 'history').mockRejectedValue(
      new Error('down'),
    );
    expect((await user.draft()).note.notices.join()).toMatch(
      /chart could not be read/,
    );
  });
});
