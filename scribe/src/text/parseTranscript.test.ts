import { describe, expect, test } from 'vitest';
import { survivesMutations } from '../../../test/support/mutations';
import { parseTranscript } from './parseTranscript';

const CLEAN = "doctor: Any fever?\npatient: It's one oh one. Plan: rest.\n";
const AS_SAVED = {
  brackets: "[doctor] Any fever?\n[patient] It's one oh one. Plan: rest.",
  'other case and Windows line ends':
    '\uFEFFDOCTOR: Any fever?\r\n\r\nPatient : It’s one oh one. Plan: rest.\r\n',
  'a title':
    "Visit transcript\nDate: 4 May\n\nDr. Okoye: Any fever?\nPt: It's one oh one. Plan: rest.",
  'wrapped lines': "D:\nAny fever?\nP: It's one\n  oh one.\nPlan: rest.",
  times:
    "[00:01] Doctor: Any fever?\nPatient (0:04): It's one oh one. Plan: rest.",
  Markdown:
    "# Visit\n- **Doctor:** Any fever?\n- **Patient**: It's one oh one. Plan: rest.",
  captions:
    "WEBVTT\n\n1\n00:00:01.000 --> 00:00:04.000\nDoctor: Any fever?\n\n2\n00:00:04.000 --> 00:00:06.000\nPatient: It's one oh one. Plan: rest.",
  'names on their own lines':
    "Doctor  0:03\nAny fever?\n\nPatient\nIt's one oh one. Plan: rest.",
  'numbered lines':
    "99. Doctor: Any fever?\n100. Patient: It's one oh one. Plan: rest.",
  'lost line ends': "Doctor: Any fever? Patient: It's one oh one. Plan: rest.",
  'a spreadsheet of one column': `"Doctor: Any fever?"\nPatient: It's one oh one. Plan: rest.`,
  'a spreadsheet of two columns': `speaker,text\ndoctor,Any fever?\n"patient","It's one oh one. Plan: rest."`,
  'clock times and spans':
    "10:03 AM Doctor: Any fever?\n[00:05 - 00:09] Ms. Ada Obi: It's one oh one. Plan: rest.",
  'headings and italics':
    "## Doctor: Any fever?\n_Patient:_ It's one oh one. Plan: rest.",
  'slips of the hand':
    "(Doctor) Any fever?\nPatient; It's one oh one. Plan: rest.",
  'tabs and dashes':
    "Doctor\tAny fever?\nPatient - It's one oh one. Plan: rest.",
};

describe('parseTranscript', () => {
  test('gives a turn per line, with digits for spoken numbers', () => {
    expect(parseTranscript(CLEAN)).toEqual([
      { speaker: 0, role: 'clinician', start: 0, end: 0, text: 'Any fever?' },
      {
        speaker: 1,
        role: 'patient',
        start: 0,
        end: 0,
        text: "It's 101. Plan: rest.",
      },
    ]);
  });

  test.each(Object.entries(AS_SAVED))('reads %s the same', (_, text) => {
    expect(parseTranscript(text)).toEqual(parseTranscript(CLEAN));
  });

  test('takes no wrapped word for a speaker', () => {
    const turns = parseTranscript(
      'Patient: "Thanks", I told the\ndoctor\nthen.',
    );
    expect(turns).toMatchObject([
      { text: '"Thanks", I told the doctor then.' },
    ]);
  });

  test('tells companions from the patient', () => {
    const turns = parseTranscript("patient: Hi.\nPatient's wife: He snores.");
    expect(turns.map(({ role }) => role)).toEqual(['patient', 'other']);
  });

  test.each([
    [' \n', /empty/],
    ['Just some prose.', /Start each turn with its speaker/],
    ['doctor: Hi.\nAnna: Hi.\ndoctor: Pain?\nAnna: No.', /who "anna" is/],
  ])('refuses %j, naming the cause', (text, message) => {
    expect(() => parseTranscript(text)).toThrow(message);
  });

  test('survives mutated transcripts', async () => {
    const samples = Object.values(AS_SAVED);
    const { parsed } = await survivesMutations(samples, parseTranscript);
    expect(parsed).toBeGreaterThan(0);
  });
});

test.each([
  ['take two . five of amlodipine', 'take 2.5 of amlodipine'],
  ['it was a hundred . four today', 'it was 100.4 today'],
  ['the zero . zero five cream', 'the 0.05 cream'],
  ['your level is 7 . 3 now', 'your level is 7.3 now'],
  ['it was a seven . three days ago .', 'it was a 7 . 3 days ago .'],
])(
  'a stop between numbers is a point only in unpunctuated talk: %s',
  (said, text) => {
    expect(parseTranscript(`doctor: ${said}`)[0].text).toBe(text);
  },
);

test('joins a negation that was typed in two words', () => {
  expect(parseTranscript("doctor: i do n't see it")).toMatchObject([
    { text: "i don't see it" },
  ]);
});
