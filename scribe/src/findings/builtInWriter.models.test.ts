import { beforeAll, expect, test } from 'vitest';
import { openWriter } from '../scribe';
import { parseTranscript } from '../text/parseTranscript';
import { readAll } from './reader';
import { findingsOf } from './step';

let writer;
beforeAll(async () => {
  writer = await openWriter({});
});

const read = async (talk) =>
  findingsOf(await readAll(writer, parseTranscript(talk)));
const holding = (kind, words, rest = {}) =>
  expect.objectContaining({
    kind,
    text: expect.stringMatching(words),
    ...rest,
  });

test('charts what was said, with its kind, its problem and its lines', async () => {
  const findings = await read(`
    doctor: Any fever or chills?
    patient: No.
    doctor: Your blood pressure is one forty over ninety.
    doctor: This is gout. Start colchicine point six milligrams twice a day.`);
  expect(findings).toEqual(
    expect.arrayContaining([
      holding('negative', /Denies fever/, { first: 0, last: 1 }),
      holding('exam', /140\/90/, { first: 2, last: 2 }),
      holding('plan', /colchicine 0\.6 mg twice/, { problem: 'Gout' }),
    ]),
  );
});

test("facts at the start, middle and end of talk twice the model's context are all found", async () => {
  const chat = `
    doctor: Did you have any luck finding somewhere to park out there this morning?
    patient: In the end, yes, but I had to go all the way round the block.`.repeat(
    14,
  );
  const findings = await read(`
    patient: I am allergic to penicillin, it gives me hives.${chat}
    patient: I take levothyroxine 88 micrograms every morning.${chat}
    doctor: I am ordering a chest x-ray.`);
  expect(findings).toEqual(
    expect.arrayContaining([
      holding('allergy', /penicillin/),
      holding('medication', /levothyroxine 88 mcg/),
      holding('plan', /chest x-ray/i),
    ]),
  );
});

test('eight visits at once each give what they give alone', async () => {
  const drugs =
    'warfarin digoxin lithium metformin sertraline losartan prednisone tramadol'.split(
      ' ',
    );
  const visits = drugs.map((drug) => `patient: I take ${drug} every day.`);
  const together = await Promise.all(visits.map(read));
  for (const [index, visit] of visits.entries()) {
    expect(together[index]).toEqual([holding('medication', drugs[index])]);
    expect(await read(visit)).toEqual(together[index]);
  }
});
