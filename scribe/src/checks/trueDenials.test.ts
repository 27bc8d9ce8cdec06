import { describe, expect, it } from 'vitest';
import { charted } from '../../../test/support/labelledTalk';
import { withoutPartAt } from './rules/listItems';

describe('a true finding', () => {
  it.each([
    [
      'D Does the pain radiate? | P No, it stays in one area.',
      'story',
      'Pain stays in one area.',
    ],
    [
      'D Any other pain? | P No. | P It is worse on stairs.',
      'story',
      'Pain is worse on stairs.',
    ],
    [
      "D Is it crampy? | P It's not crampy, it's an aching pain.",
      'story',
      'Pain is aching rather than crampy.',
    ],
    ['D Do you vape? | P Yes, most days.', 'social', 'Vapes most days.'],
    [
      'D Your E K G shows sinus tachycardia.',
      'result',
      'EKG shows sinus tachycardia.',
    ],
    [
      'P This cough began 2 days ago, I never had one before.',
      'story',
      'Cough began 2 days ago, without prior cough.',
    ],
  ])('stands after "%s"', (talk, kind, text) => {
    const cited = talk.includes(' | P') && !talk.includes('other') ? 2 : 1;
    expect(charted(`${talk} | > ${cited} ${kind} ${text} @0.5`)).toContain(
      text,
    );
  });

  it.each([
    ['D Any pain? | P No.', 'Has pain.'],
    [
      "D How is your head? | P I don't have the headache now.",
      'Has a headache.',
    ],
  ])('is not made of "%s"', (talk, text) => {
    expect(charted(`${talk} | > 2 story ${text} @0.5`)).not.toContain(text);
  });
});

describe('talk that is cut in mid-sentence', () => {
  it('carries a denial over the cut', () => {
    const talk =
      'D on your neck exam there is no | D carotid bruits on your heart exam i hear a murmur | > 1 exam No carotid bruits.';
    expect(charted(talk)).toContain('No carotid bruits.');
  });
});

describe('cutting an item from a list', () => {
  it.each([
    ['Denies blood in the urine or stools.', 'blood', undefined],
    ['Denies fever, blood in the urine or stools.', 'blood', 'Denies fever.'],
    ['Denies blood in the stool or fever.', 'blood', 'Denies fever.'],
    ['Denies discharge being yellow or red.', 'discharge', undefined],
    [
      'Order X-ray to confirm the dislocation and no fractures.',
      'X-ray',
      undefined,
    ],
    [
      'Denies shortness of breath or trouble lying flat.',
      'short',
      'Denies trouble lying flat.',
    ],
    ['Order X-ray of the knee and MRI.', 'X-ray', 'Order MRI.'],
    [
      'Denies rash on the face or near the eyes.',
      'near',
      'Denies rash on the face.',
    ],
  ])('leaves sense of "%s"', (text, word, rest) => {
    expect(withoutPartAt(text, text.indexOf(word))).toBe(rest);
  });
});
