import { expect, test } from 'vitest';
import { charted, noteFrom } from '../../../test/support/labelledTalk';

const TAKES = 'P I take lisinopril. | > 1 medication Takes lisinopril.';

test.each([
  'P I took my lisinopril this morning. | > 1 medication Took lisinopril this morning.',
  'P My lisinopril is out.',
  "D We'll stop the lisinopril if you get dizzy.",
  "D We'll stop the lisinopril once you're pregnant.",
  'P This lisinopril expired last year. | D Throw that bottle out.',
  'D Lisinopril can swell the lips. | D If that happens, call me. Stop taking it.',
])('a drug stays on the list after "%s"', (talk) => {
  const note = noteFrom(`${TAKES} | ${talk}`.replaceAll(' | ', '\n'));
  expect(note.medications.join()).toMatch(/lisinopril/i);
});

test.each([
  'D Lisinopril can swell the lips. | D Stop taking it.',
  'D The lisinopril is out.',
])('a drug is stopped by "%s"', (talk) => {
  expect(charted(`${TAKES} | ${talk}`)).toContain('Stop lisinopril.');
});

test.each([
  ['D Your A1c was 7. | D 5 last time.', '2 result A1c 7.5.'],
  ['D your creatinine was point 9', '1 result Creatinine 0.9.'],
  ['P I fell on June nineteenth.', '1 story Fell on June 19.'],
  ['P I fell on May twenty-sixth.', '1 story Fell on May 26.'],
  ['P I walk half a mile.', '1 story Walks 0.5 miles.'],
  [
    'D Start vitamin D 2000iu daily.',
    '1 plan Start vitamin D 2000 units daily.',
  ],
  [
    'D Take Delsym every 12 hours, the cough can hang on 3 weeks.',
    '1 plan Start Delsym every 12 hours.',
  ],
  [
    "D Let's refer you to physical therapy if you're still in pain then we might get an MRI.",
    '1 plan Refer to physical therapy.',
  ],
  [
    "D Increase the lisinopril to 40 mg and I'll add 25 mg per day of hydrochlorothiazide.",
    '1 plan Increase lisinopril to 40 mg.',
  ],
])('what was said in "%s" stands', (talk, finding) => {
  expect(charted(`${talk} | > ${finding}`)).toContain(
    finding.replace(/^\d \w+ /, ''),
  );
});

test('a prescription gives its dose to a bare order', () => {
  expect(
    charted(
      "D Let's start Nexium. | > 1 plan Start Nexium. | D I'll send Nexium 40 mg twice daily. | > 1 plan Order Nexium 40 mg twice daily.",
    ),
  ).toContain('Start Nexium 40 mg twice daily.');
});
