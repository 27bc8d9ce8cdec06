import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createReader, readAll } from './findings/reader';
import { ReadAlong } from './readAlong';

const talkOf = (length) =>
  Array.from({ length }, (_, i) => ({
    speaker: 0,
    role: 'patient',
    start: i,
    end: i + 1,
    text: `The knee has been sore on the stairs for ${i + 2} days now.`,
  }));

const writerOf = () => ({
  id: 'teller',
  write: vi.fn(async ({ lines, start }) => {
    await nextTurn();
    const { role, text } = lines[start];
    const kind = role === 'patient' ? 'story' : 'exam';
    const finding = {
      kind,
      text,
      problem: null,
      corrects: false,
      confidence: 1,
    };
    return {
      findings: [{ ...finding, first: start, last: start }],
      complete: true,
    };
  }),
});

test('gives what reading afterwards does, however speakers change on the way', async () => {
  const hearing = fc.record({
    added: fc.nat(90),
    relabelled: fc.nat(),
    waits: fc.nat(6),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(hearing, { maxLength: 6 }), async (hearings) => {
      const talk = talkOf(230);
      const along = new ReadAlong(createReader(writerOf()));
      let length = 1;
      for (const { added, relabelled, waits } of hearings) {
        along.follow(talk.slice(0, (length += added)));
        for (let turn = 0; turn < waits; turn++) await nextTurn();
        talk[relabelled % Math.min(length, talk.length)].role = 'clinician';
      }
      expect(await along.finish(talk)).toEqual(await readAll(writerOf(), talk));
    }),
    { seed: 1, numRuns: 8 },
  );
});

test('leaves only the last stretch for the end', async () => {
  const [talk, writer] = [talkOf(60), writerOf()];
  const stretches = (await readAll(writerOf(), talk)).length;
  const along = new ReadAlong(createReader(writer));
  along.follow(talk);
  await vi.waitFor(
    () => expect(writer.write).toHaveBeenCalledTimes(stretches - 1),
    10_000,
  );
  await along.finish(talk);
  expect(writer.write).toHaveBeenCalledTimes(stretches);
});

test('a failure on the way is thrown at the end', async () => {
  const along = new ReadAlong({
    step: () => Promise.reject(new Error('No memory')),
  });
  along.follow(talkOf(20));
  await nextTurn();
  await expect(along.finish(talkOf(30))).rejects.toThrow('No memory');
});
