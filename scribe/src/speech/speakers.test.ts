import { describe, expect, test } from 'vitest';
import { seededRandom } from '../../../test/support/mutations';
import { hearSpeakers, newSpeakers } from './speakers';

const LINES = {
  sibling: 'My hip hurts, and I have a cold in my chest.',
  clinician: 'Does your knee hurt?',
  patient: 'My knee hurts when I take the stairs.',
};

/** The role given to each sentence, when they come five to a window. */
function listenTo(spokenBy) {
  const random = seededRandom(3);
  const noise = () => Float32Array.from({ length: 96 }, () => random(100));
  const timbre = { clinician: noise(), patient: noise(), sibling: noise() };
  const speakers = newSpeakers();
  const roles = [];
  let furthestBack = 0;
  for (let at = 0; at < spokenBy.length; at += 5) {
    const window = spokenBy.slice(at, at + 5).map((who, i) => ({
      index: at + i,
      text: LINES[who],
      voice: noise().map((value, d) => value + timbre[who][d]),
      weight: 25,
    }));
    for (const [index, role] of hearSpeakers(speakers, window)) {
      roles[index] = role;
      furthestBack = Math.max(furthestBack, at - index);
    }
  }
  return { roles, furthestBack, remembered: speakers.sentences.length };
}

const dialogue = (length) =>
  Array.from({ length }, (_, i) => (i % 2 ? 'clinician' : 'patient'));
const monologue = (length) => Array(length).fill('clinician');

describe('speakers', () => {
  test('the one who asks is the clinician, whoever speaks first', () => {
    expect(listenTo(dialogue(30)).roles).toEqual(dialogue(30));
  });

  test('one voice is never split in two', () => {
    expect(new Set(listenTo(monologue(200)).roles)).toEqual(
      new Set(['unknown']),
    );
  });

  test('the patient is known again after a long monologue', () => {
    const visit = [...dialogue(80), ...monologue(600), ...dialogue(20)];
    const { roles, remembered } = listenTo(visit);
    expect(roles).toEqual(visit);
    expect(remembered).toBeLessThan(150);
  });

  test('a new voice does not reopen talk from long ago', () => {
    const visit = [
      ...dialogue(80),
      ...monologue(600),
      ...Array(200).fill('sibling'),
    ];
    const { roles, furthestBack } = listenTo(visit);
    expect(roles.slice(0, 80)).toEqual(dialogue(80));
    expect(furthestBack).toBeLessThan(300);
  });

  test('a second voice that joins late is found', () => {
    const visit = [...monologue(100), ...dialogue(40)];
    expect(listenTo(visit).roles).toEqual(visit);
  });
});
