import { markedSentences } from '@chartwren/core';
import { mendDrugNames } from '@chartwren/scribe/drugs/mender';
import { NO_HISTORY } from '@chartwren/scribe/history';
import { afterAll, expect, test, vi } from 'vitest';
import {
  eventually,
  scriptedAudio,
  scriptedListener,
  scriptedModels,
  startTestServer,
} from '../../../test/support/server';

const MISHEARD = 'patient: I take metropolol.';
const CHARTED = {
  text: 'Metoprolol 25 mg',
  date: '2026-05-01',
  source: 'chart',
};

async function hearAndMend(input) {
  const output = await scriptedListener.step(input);
  const utterances = output.utterances.map((utterance) => ({
    ...utterance,
    ...mendDrugNames(utterance.text, input),
  }));
  return { ...output, utterances };
}

async function write({ lines }) {
  const findings = lines.map(({ text }, line) => ({
    kind: 'medication',
    problem: null,
    text: text.replace('I take', 'Takes'),
    first: line,
    last: line,
    corrects: false,
    confidence: 1,
  }));
  return { findings, complete: true };
}

const step = vi.fn(hearAndMend);
const server = await startTestServer({
  models: { ...scriptedModels({ id: 'copyist', write }), listener: { step } },
});
afterAll(() => server.stop());
server.services.links.history = async (_, { patientKey }) => ({
  ...NO_HISTORY,
  medications: patientKey.startsWith('local:taker') ? [CHARTED] : [],
});
const user = await server.signUp();

const draft = (talk = MISHEARD) =>
  user.draft(talk, { patientKey: 'local:taker' });
const on = ({ id }, name, body) => user.call(name, { params: { id }, body });
const move = (visit, patientKey = 'local:other') =>
  on(visit, 'changePatient', { patientKey });

test("Change patient takes the old chart's spelling out of the transcript and the note", async () => {
  const visit = await user.finalise(await draft());
  expect(visit.note.medications.join()).toMatch(/metoprolol/i);

  const moved = await move(visit);
  expect(JSON.stringify(moved)).not.toMatch(/metoprolol/i);
  expect(moved.transcript.text).toBe('I take metropolol.');
  expect(markedSentences(moved.note)).toMatchObject([
    { sentence: { text: expect.stringMatching(/metropolol/) } },
  ]);
  const { revision } = visit.note;
  await expect(on(visit, 'finaliseVisit', { revision })).rejects.toMatchObject({
    code: 'stale_revision',
  });

  await on(visit, 'regenerateNote');
  expect(JSON.stringify(await user.settled(visit.id))).not.toMatch(
    /metoprolol/i,
  );
});

test.each([
  ['the new chart has it', MISHEARD, 'local:taker-2'],
  [
    'it was also said plainly',
    `${MISHEARD}\npatient: I take metoprolol.`,
    'local:other',
  ],
])('the note keeps a drug when %s', async (_, talk, patientKey) => {
  const visit = await draft(talk);
  expect((await move(visit, patientKey)).note).toEqual(visit.note);
});

test('typed text is left as it is', async () => {
  const visit = await draft();
  const { key, revision } = visit.note.sections[0];
  const body = 'Asked about metoprolol.';
  await on(visit, 'changeNote', {
    type: 'editSection',
    sectionKey: key,
    baseRevision: revision,
    body,
  });
  expect((await move(visit)).note.sections[0].body).toBe(body);
});

test('speech that was being heard with the old chart is heard again', async () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  step
    .mockClear()
    .mockImplementationOnce((input) => held.then(() => hearAndMend(input)));
  const visit = await user.startVisit({ patientKey: 'local:taker' });
  const audio = scriptedAudio(MISHEARD);
  await user.upload(visit.id, audio);
  const [input] = await eventually(() => step.mock.calls[0]);
  expect(input.knownDrugs).toEqual([CHARTED.text]);

  await move(visit);
  release();
  const { transcript } = await user.finish(visit.id, audio);
  expect(transcript.text).toBe('I take metropolol.');
});
