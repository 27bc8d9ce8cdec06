import { availableParallelism } from 'node:os';
import { SOAP_TEMPLATE } from '@chartwren/core';
import { beforeAll, expect, it } from 'vitest';
import { labelledTalk, textOf } from '../../../test/support/labelledTalk';
import { loadWriter } from '../findings/builtInWriter';
import { readAll } from '../findings/reader';
import { findingsOf } from '../findings/step';
import { prepareModel } from '../models/prepareModels';
import { MODELS } from '../models/specs';
import { draftNote } from './draftNote';

let writer;

beforeAll(async () => {
  const folder = await prepareModel(MODELS.writer);
  writer = await loadWriter({
    folder,
    threads: Math.min(2, availableParallelism()),
  });
});

async function noteOf(script) {
  const { utterances } = labelledTalk(script);
  const findings = findingsOf(await readAll(writer, utterances));
  return draftNote({ utterances, findings, template: SOAP_TEMPLATE });
}

it('writes spoken numbers with their values unchanged', async () => {
  const note = await noteOf(`
    D What do you take at night?
    P Clonazepam, point five milligrams.
    D Your temperature is one oh one point four.
    D And your blood pressure is one forty over ninety.`);

  expect(textOf(note)).toMatch(/clonazepam 0\.5 mg.*101\.4.*140\/90/is);
  expect(note.medications).toEqual([
    expect.stringMatching(/^Clonazepam 0\.5 mg/),
  ]);
});

it('writes no examination, order or allergy that nobody spoke of', async () => {
  const note = await noteOf(`
    D What can I do for you?
    P I've had a runny nose and a sore throat since Tuesday.
    D Is it getting any better?
    P A little, yes.
    D Good. Rest and drink plenty of fluids.`);

  expect(textOf(note)).toMatch(/sore throat.*fluids/is);
  expect(note.sections[1].body).toBe('No exam documented.');
  expect(textOf(note)).not.toMatch(/order|refer|allerg|start/i);
  expect([...note.allergies, ...note.medications]).toEqual([]);
});

it('keeps a denial to the end of its list, and no further', async () => {
  const note = await noteOf(`
    D How have you been feeling?
    P No fever, cough, wheeze or chest pain, but dizzy.`);
  const sentences = note.sections[0].sentences.map(({ text }) => text);
  const about = (symptom) =>
    sentences.filter((text) => text.toLowerCase().includes(symptom));

  for (const symptom of ['fever', 'cough', 'wheez', 'chest pain']) {
    expect(about(symptom)).toEqual([
      expect.stringMatching(/\b(?:denies|no) fever\b/i),
    ]);
  }
  expect(about('dizz').join()).toMatch(/^(?!.*\b(?:denies|no)\b).+/i);
  expect(note.problems.join()).not.toMatch(/fever|cough|wheez|chest/i);
});

it('carries facts from the start, middle and end of a long visit', async () => {
  // Together these are over twice the 512 tokens that the writer can read.
  const chat = `
    D And how was the drive over here this morning, with all of the roadworks on the bridge?
    P Oh, it was slow going, but we had the radio on and the time went by quickly enough.
    D They do say that it will all be finished by the spring, though I will believe it when I see it.
    P That is just what they told us last year as well, and the year before that.`.repeat(
    6,
  );
  const note = await noteOf(`
    P I am allergic to penicillin, it gives me hives.${chat}
    D What medicines do you take?
    P I take warfarin, five milligrams daily.${chat}
    D I will order a chest X-ray today.`);

  expect(note.allergies).toEqual([expect.stringMatching(/^Penicillin/)]);
  expect(note.medications).toEqual(['Warfarin 5 mg daily']);
  expect(note.assessmentPlan).toMatch(/chest X-ray/i);
});
