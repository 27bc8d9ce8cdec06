import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writerOn } from './builtInWriter';
import { END, MARKS, targetText } from './format';

const split = (text) => [...(text.match(/ ?(?:\p{L}+|\S)/gu) ?? []), END];

/** A network that offers `offer(pieces so far)`, and counts its passes. */
function networkOf(offer) {
  const network = {
    passes: 0,
    split,
    async begin() {
      let fed = [];
      return {
        state: (layer, position) => Float32Array.of(position),
        async feed(position, pieces) {
          network.passes++;
          fed = [...fed.slice(0, position), ...pieces];
          return pieces.map((_, i) => offer(fed.slice(1, position + i + 1)));
        },
      };
    },
  };
  return network;
}

/** A network that believes in each of these whole answers to this degree. */
function believing(answers) {
  return networkOf((written) => {
    const beliefs = new Map();
    for (const [answer, belief] of Object.entries(answers)) {
      const pieces = split(` ${answer}`);
      if (written.some((piece, i) => piece !== pieces[i])) continue;
      const next = pieces[written.length];
      beliefs.set(next, (beliefs.get(next) ?? 0) + belief);
    }
    const total = [...beliefs.values()].reduce((a, b) => a + b, 0);
    return [...beliefs]
      .map(([piece, belief]) => ({ piece, chance: belief / total }))
      .sort((a, b) => b.chance - a.chance);
  });
}

function write(network, texts, start = 0, critic?) {
  const lines = texts.map((text, utterance) => ({
    role: 'clinician',
    text,
    utterance,
  }));
  return writerOn(network, 'scripted', critic).write({
    lines,
    start,
    problem: null,
  });
}

async function sentences(answers, texts, start?) {
  const { findings, complete } = await write(believing(answers), texts, start);
  expect(complete).toBe(true);
  return findings.map(({ text }) => text);
}

test('an answer written for training reads back as its findings', async () => {
  const findings = [
    {
      first: 0,
      last: 1,
      kind: 'history',
      problem: null,
      text: 'Has von Willebrand disease.',
    },
    { first: 1, last: 1, kind: 'diagnosis', problem: 'Gout', text: '' },
    {
      first: 2,
      last: 2,
      kind: 'plan',
      problem: 'Gout',
      text: 'Start colchicine 0.6 mg.',
      corrects: true,
    },
    {
      first: 2,
      last: 2,
      kind: 'plan',
      problem: null,
      text: 'Follow up (by phone).',
    },
  ].map((finding) => ({ corrects: false, confidence: 1, ...finding }));
  const network = believing({ [targetText(findings, null, '')]: 1 });
  expect(await write(network, ['A.', 'B.', '0.6'])).toMatchObject({
    findings,
    complete: true,
  });
});

test('the critic sees the surprises and states of a finding, and its verdicts are kept', async () => {
  const network = believing({
    'und und social Retired.': 0.6,
    'und und social Retires.': 0.2,
    none: 0.2,
  });
  const { findings } = await write(network, ['Retired.'], 0, (signs) => [
    ...signs,
  ]);
  const [{ verdicts: signs, confidence }] = findings;
  expect(signs.slice(1, 4)).toEqual(
    [0.8, 1, 0.75].map((it) => expect.closeTo(-Math.log(it))),
  );
  // The kind, the word and the stop follow the start and two marks.
  expect(signs.slice(-2)).toEqual([4, 5]);
  expect(confidence).toBeCloseTo(0.75);
});

test('small talk gives no findings', async () => {
  expect(await sentences({ none: 1 }, ['Nice weather.'])).toEqual([]);
});

test('words copied from the talk take fewer passes than tokens', async () => {
  const text =
    'Keep the foot raised on a pillow when you sit down in the evening.';
  const network = believing({ [`und und plan ${text}`]: 1 });
  expect((await write(network, [text])).findings).toMatchObject([{ text }]);
  expect(network.passes).toBeLessThan(split(text).length * 0.75);
});

test.each([
  ['a line that was not shown', 'auf auf exam Pulse 165.'],
  ['a kind that does not exist', 'und und vitals Pulse 165.'],
  ['a heading on an examination', 'und und exam [Heart] Pulse 165.'],
  ['a sentence with no end', 'und und exam Pulse'],
  ['a number that was not said', 'und und exam Pulse 170.'],
  ['part of a number that was', 'und und exam Pulse 16.'],
  ['a word that nothing bears out', 'und und exam Irregular pulse 165.'],
])('passes over %s for the next best answer', async (_, wrong) => {
  const answers = { [wrong]: 0.7, 'und und exam Pulse 165.': 0.3 };
  expect(await sentences(answers, ['Your pulse is 165.'])).toEqual([
    'Pulse 165.',
  ]);
});

test('a said number is never forced on a model that does not believe in it', async () => {
  const answers = {
    'und und story Cough for 3 days.': 0.999,
    'und und story Cough for 40 days.': 0.001,
  };
  expect(
    await sentences(answers, ["I'm 40, with a cough since Monday."]),
  ).toEqual(['Cough for 3 days.']);
});

test('does not end while most belief lies on the lines ahead', async () => {
  const answers = {
    none: 0.4,
    'und der social Lives alone.': 0.31,
    'der der social Lives alone.': 0.29,
  };
  expect(
    await sentences(answers, ['Who is at home?', 'I live alone.']),
  ).toEqual(['Lives alone.']);
});

test.each([
  ['Start cephalexin.', ['Start cephalexin.']],
  ['Follow up today.', []],
])('a skipped drug gets a turn, and "%s" leaves %j', async (sentence, kept) => {
  const answers = { none: 0.9, [`und und plan ${sentence}`]: 0.1 };
  expect(await sentences(answers, ['Cephalexin from today.'])).toEqual(kept);
});

test('a finding that ends in the earlier lines is left to their own reading', async () => {
  const answers = { 'und und social Lives alone. der der social Retired.': 1 };
  expect(await sentences(answers, ['I live alone.', 'Retired.'], 1)).toEqual([
    'Retired.',
  ]);
});

test('a finding is not written twice', async () => {
  const once = 'und und social Retired.';
  expect(
    await sentences({ [`${once} ${once} ${once}`]: 0.8, [once]: 0.2 }, [
      'Retired.',
    ]),
  ).toEqual(['Retired.']);
});

test.each([
  ['loops', 'Sore' + ' and very sore'.repeat(5), 'Sore.'],
  [
    'runs out of room',
    MARKS.flatMap((a) => MARKS.slice(0, 8).map((b) => a + b)).join(' '),
    'Sore.',
  ],
  ['is given more than it can read', 'Sore', '-'.repeat(600)],
])('an answer that %s is not complete', async (_, sentence, talk) => {
  const written = await write(
    believing({ [`und und story ${sentence}.`]: 1 }),
    [talk],
  );
  expect(written).toEqual({ findings: [], complete: false });
});

test('whatever the model offers, findings are well formed and decoding ends', async () => {
  const PIECES = [
    END,
    ...split(' und der von mit plan exam diagnosis! [ Rest] 5. none').slice(
      0,
      -1,
    ),
  ];
  const offers = fc.infiniteStream(
    fc.shuffledSubarray(PIECES, { minLength: 10 }),
  );
  let count = 0;
  await fc.assert(
    fc.asyncProperty(offers, async (stream) => {
      const network = networkOf(() =>
        stream
          .next()
          .value.map((piece, rank) => ({ piece, chance: 0.5 ** (rank + 1) })),
      );
      for (const { first, last, kind, problem, text } of (
        await write(network, ['A.', 'B.', 'Aspirin.'], 1)
      ).findings) {
        count++;
        expect(first <= last && last >= 1 && last <= 2).toBe(true);
        expect(kind === 'diagnosis' ? problem : text).toMatch(/^[^[\]<]+$/);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(count).toBeGreaterThan(100);
});
