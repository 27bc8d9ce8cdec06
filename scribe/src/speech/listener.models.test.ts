import { beforeAll, describe, expect, test } from 'vitest';
import { seededRandom } from '../../../test/support/mutations';
import { turnsOf } from '../../../test/support/visitScript';
import { speak, toPcm } from '../../../test/support/voice';
import { RATE } from '../audio/samples';
import { openListener } from '../scribe';

const SECOND = 2 * RATE;
const silence = (seconds) => Buffer.alloc(2 * Math.round(seconds * RATE));

let listener;
beforeAll(async () => {
  listener = await openListener({});
});

/** Sends the audio in 30-second chunks, as a device does. */
async function hear(...parts) {
  const audio = Buffer.concat(parts);
  const utterances = [];
  let last;
  for (let at = 0; at < audio.length; at += 30 * SECOND) {
    const bytes = audio.subarray(at, at + 30 * SECOND);
    last = await listener.step({
      checkpoint: last?.checkpoint ?? null,
      pieces: [{ segment: 0, format: 'pcm', bytes }],
      final: at + bytes.length === audio.length,
      mode: 'visit',
    });
    for (const { index, role } of last.relabelled)
      utterances[index].role = role;
    utterances.push(...last.utterances);
  }
  const text = utterances.map((utterance) => utterance.text).join(' ');
  return { utterances, text, speechSeconds: last.speechSeconds };
}

describe('the real speech model', () => {
  const random = seededRandom(7);
  const hiss = () => random(2001) / 1000 - 1;
  let [rumble, click] = [0, 0];

  test.each([
    ['silence', () => 0],
    [
      'a fan',
      (i) => (rumble += (hiss() - rumble) / 20) + Math.sin(i / 21) / 20,
    ],
    ['typing', () => hiss() * (click = random(2500) ? click * 0.99 : 0.7)],
  ])('invents no words in two minutes of %s', async (_, sample) => {
    const noise = Float32Array.from({ length: 120 * RATE }, (_, i) =>
      sample(i),
    );
    expect(await hear(toPcm(noise))).toMatchObject({
      text: '',
      speechSeconds: 0,
    });
  });

  test('keeps each numbered sentence once, at every shift', async () => {
    const numbers = Array.from({ length: 18 }, (_, i) => 21 + i);
    const lines = numbers.map((n) => `D Please go to room ${n} and wait.`);
    const speech = await speak(turnsOf(lines.join('\n')));
    for (let tenths = 0; tenths <= 10; tenths++) {
      const { text } = await hear(silence(tenths / 10), speech);
      expect(text.match(/\d+/g).map(Number)).toEqual(numbers);
    }
  });

  test('keeps a drug and its dose whole across the edge of a chunk', async () => {
    const speech = await speak(
      turnsOf('D Start metformin five hundred milligrams twice daily.'),
    );
    for (let start = 27; start < 30; start += 0.3) {
      const { text } = await hear(silence(start), speech, silence(1));
      expect(text.toLowerCase().match(/metformin|\d+ mg/g)).toEqual([
        'metformin',
        '500 mg',
      ]);
    }
  });

  test('gives each quick answer to the patient', async () => {
    const asked =
      'a fever,a cough,a rash,chest pain,headaches,nausea,chills,back pain,dizziness,a sore throat';
    const answers = 'No,Yes,No,No,Yes,No,No,Yes,No,Yes'.split(',');
    const lines = asked
      .split(',')
      .map((symptom, i) => `D Have you had ${symptom}?\nP ${answers[i]}.`);
    const { utterances } = await hear(await speak(turnsOf(lines.join('\n'))));
    const patient = utterances.filter(({ role }) => role === 'patient');
    expect(patient.map(({ text }) => text.replace(/\W/g, ''))).toEqual(answers);
  });
});
