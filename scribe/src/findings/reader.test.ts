import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toLines } from './lines';
import { createReader, readAll } from './reader';
import {
  FINDINGS_START,
  findingsOf,
  readingNotices,
  rewind,
  STEP_UTTERANCES,
} from './step';

const said = (text, role = 'clinician') => ({
  speaker: 0,
  role,
  start: 0,
  end: 0,
  text,
});
const GAP = { ...said('Phone call', 'unknown'), gap: 'call' };
const finding = (line, text, rest = {}) => ({
  kind: 'story',
  text,
  problem: null,
  first: line,
  last: line,
  corrects: false,
  confidence: 1,
  ...rest,
});

const interview = (exchanges) =>
  Array.from({ length: exchanges }, (_, i) => [
    said(`And how did it feel on day ${i} of the trip?`),
    said(`On day ${i} it was much the same as before.`, 'patient'),
  ]).flat();

/** Charts each line word for word, and remembers what it was shown. */
function copyist(alter = (written, _stretch) => written) {
  const shown = [];
  const write = async (stretch) => {
    shown.push(stretch);
    const findings = stretch.lines
      .map(({ text }, line) =>
        finding(
          line,
          text,
          text.startsWith('This is')
            ? { kind: 'diagnosis', problem: text }
            : {},
        ),
      )
      .slice(stretch.start);
    return alter({ findings, complete: true }, stretch);
  };
  return { id: 'copyist', write, shown };
}

/** Steps as the server does, while utterances arrive in batches of these sizes. */
async function readLive(
  writer,
  utterances,
  sizes,
  { checkpoint, dropped } = rewind([], 0),
) {
  const readings = [];
  let arrived = 0;
  for (const size of [...sizes, Infinity]) {
    arrived += size;
    for (let more = true; more;) {
      const output = await createReader(writer).step({
        checkpoint: JSON.parse(JSON.stringify(checkpoint)),
        utterances: utterances.slice(checkpoint.utterance, arrived),
        final: size === Infinity,
        known: dropped,
      });
      readings.push(...output.readings);
      ({ checkpoint, more } = output);
    }
  }
  return readings;
}

function expectEveryLineOnce(readings, utterances) {
  expect(findingsOf(readings).map(({ first, text }) => [first, text])).toEqual(
    toLines(utterances).map(({ text }, line) => [line, text]),
  );
}

const anyUtterance = fc.oneof(
  { weight: 1, arbitrary: fc.constant(GAP) },
  {
    weight: 20,
    arbitrary: fc
      .tuple(
        fc.array(
          fc.constantFrom(
            'Any fever or chills at all this week?',
            'No.',
            'Um',
            'This is gout.',
            'This is asthma.',
            'Okay, stay on the metformin.',
            'and then it just goes on and on without any stop at all',
          ),
          { minLength: 1, maxLength: 6 },
        ),
        fc.constantFrom('clinician', 'patient', 'unknown'),
      )
      .map(([sentences, role]) => said(sentences.join(' '), role)),
  },
);
const anyTalk = fc.array(anyUtterance, { maxLength: 60, size: 'max' });
const SEEDED = { seed: 1, numRuns: 60 };

test('each line is read once, in the same stretches, however the talk arrives', () =>
  fc.assert(
    fc.asyncProperty(
      anyTalk,
      fc.array(fc.nat(9), { maxLength: 20 }),
      async (talk, sizes) => {
        const whole = await readAll(copyist(), talk);
        expectEveryLineOnce(whole, talk);
        expect(await readLive(copyist(), talk, sizes)).toEqual(whole);
      },
    ),
    SEEDED,
  ));

test('rewinding to a changed or added utterance gives what reading afresh does', () =>
  fc.assert(
    fc.asyncProperty(
      anyTalk,
      fc.nat(),
      anyUtterance,
      async (talk, place, utterance) => {
        const index = place % (talk.length + 1);
        const changed = talk.toSpliced(index, 1, utterance);
        const back = rewind(await readAll(copyist(), talk), index);
        const again = await readLive(copyist(), changed, [], back);
        expect([...back.kept, ...again]).toEqual(
          await readAll(copyist(), changed),
        );
      },
    ),
    SEEDED,
  ));

test.each([
  ['a relabelled speaker', { role: 'clinician' }],
  [
    'a correction that adds a line',
    { text: 'On day 1 it was the same. Much worse.' },
  ],
])('after %s, only its own stretch is read again', async (_, change) => {
  const talk = interview(30);
  const back = rewind(await readAll(copyist(), talk), 1);
  const writer = copyist();
  const changed = talk.with(1, { ...talk[1], ...change });
  expectEveryLineOnce(await readLive(writer, changed, [], back), changed);
  expect(writer.shown).toHaveLength(1);
});

test('a long visit is read whole, and no question is parted from its answer', async () => {
  const [writer, talk] = [copyist(), interview(2 * STEP_UTTERANCES)];
  expectEveryLineOnce(await readAll(writer, talk), talk);
  expect(new Set(writer.shown.map(({ lines }) => lines.at(-1).role))).toEqual(
    new Set(['patient']),
  );
  expect(
    Math.max(...writer.shown.map(({ lines }) => lines.length)),
  ).toBeLessThan(12);
});

test.each([
  ['gaps', GAP],
  ['fillers', said('Um.')],
])('a long run of %s does not stall reading', async (_, utterance) => {
  const talk = [
    said('Breathe in.'),
    ...Array(3 * STEP_UTTERANCES).fill(utterance),
    said('Lungs are clear.'),
  ];
  const whole = await readAll(copyist(), talk);
  expectEveryLineOnce(whole, talk);
  expect(await readLive(copyist(), talk, [7, 193, 1])).toEqual(whole);
});

test('a step does bounded work, and only the open stretch is left for Finish', async () => {
  const reader = createReader(copyist());
  const utterances = interview(16);
  const from = ({ checkpoint }, final) =>
    reader.step({
      checkpoint,
      utterances: utterances.slice(checkpoint.utterance),
      final,
    });
  const first = await from({ checkpoint: FINDINGS_START }, false);
  const second = await from(first, false);
  const last = await from(second, true);
  expect(
    [first, second, last].map(({ readings, more }) => [readings.length, more]),
  ).toEqual([
    [3, true],
    [2, false],
    [1, false],
  ]);
});

test('an answer is never shown with a question from before a gap', async () => {
  const writer = copyist();
  await readAll(writer, [
    said('This is gout.'),
    said('Any chest pain?'),
    GAP,
    said('No.', 'patient'),
  ]);
  expect(writer.shown[1]).toMatchObject({
    lines: [{ text: 'No.' }],
    start: 0,
    problem: 'This is gout.',
  });
});

test('an answer that was cut short is read again in parts', async () => {
  const talk = interview(6);
  const short = copyist(({ findings }) => ({
    findings: findings.slice(0, 2),
    complete: findings.length <= 2,
  }));
  expectEveryLineOnce(await readAll(short, talk), talk);
});

test('a line that cannot be read is kept in the words of its speaker', async () => {
  const lost = copyist(() => ({
    findings: [finding(0, 'Pain pain pain')],
    complete: false,
  }));
  const readings = await readAll(lost, [said('It burns at night.', 'patient')]);
  expect(findingsOf(readings)).toEqual([
    finding(0, '"It burns at night."', { confidence: 0 }),
  ]);
});

test.each([
  ['You are on gabapentin.', 'Increase gabapentin to 300 mg.'],
  ['You are on gabapentin and allopurinol.', 'Increase bupropion to 300 mg.'],
])('after "%s", an unheard drug gives "%s"', async (mention, expected) => {
  const guesser = copyist(({ findings }, { lines }) => {
    const [drug = 'bupropion'] = /gabapentin/.exec(lines[0].text) ?? [];
    const raised = findings.filter(({ text }) => text.includes('300'));
    return {
      complete: true,
      findings: raised.map((it) => ({
        ...it,
        kind: 'plan',
        text: `Increase ${drug} to 300 mg.`,
      })),
    };
  });
  const readings = await readAll(guesser, [
    said(mention),
    ...interview(7),
    said('Go up to 300 mg.'),
  ]);
  expect(findingsOf(readings)).toMatchObject([
    { text: expected, first: 15, last: 15 },
  ]);
});

test('a stand-in writer is reported, and its stretch is offered to the first again', async () => {
  const talk = interview(9);
  const failing = copyist((written, { start }) => ({
    ...written,
    fellBack: start === 0,
  }));
  const readings = await readAll(failing, talk);
  expect(readingNotices(readings)).toEqual([
    expect.stringContaining('built-in writer wrote part of this note'),
  ]);

  const mended = copyist();
  expect(
    readingNotices(await readLive(mended, talk, [], rewind(readings, 0))),
  ).toEqual([]);
  expect(mended.shown).toHaveLength(1);
});
