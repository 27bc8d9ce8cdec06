import { expect, test } from 'vitest';
import { reviewOf, verbatim } from '../../../test/support/reviewed';

const cautionsOn = (talk: string) =>
  reviewOf(verbatim(...talk.split(' | '), 'plan Follow up in 3 months.'))
    .insights.filter(({ severity }) => severity === 'caution')
    .map(({ text }) => text);

test.each([
  [
    'medication Takes warfarin. | P I bumped my head on Sunday.',
    /head injury.*warfarin/i,
  ],
  ["O She's thirsty all the time and she's lost 5 pounds.", /diabetes/],
  ["reason Headache. | P It's the worst I've ever had.", /subarachnoid/],
  [
    'medication Takes methimazole. | P I have a sore throat.',
    /agranulocytosis/,
  ],
  ["P I've been seeing a bunch of floaters since Monday.", /retinal/],
  ['P My boyfriend choked me last week.', /safety/],
])('raises a caution for %s', (talk, caution) => {
  expect(cautionsOn(talk)).toEqual([expect.stringMatching(caution)]);
});

test.each([
  'P I hit my head on the cabinet.',
  "medication Takes Eliquis. | P I fell but I didn't hit my head.",
  'medication Takes Eliquis. | P My husband hit his head last week.',
  'medication Takes Eliquis. | P You hit the nail on the head.',
  'P I drink coffee all day. | P I lost 10 pounds on the diet.',
  "P He ran the light and he hit me on the driver's side.",
  'P My water pill is the little pink one.',
  'P I thought about not being around smokers.',
  'story Wound is 3 days old. | story Fever.',
  'medication Takes Plavix. | P I have a bump on my head, a cyst.',
  'P I wanted to die of embarrassment.',
  'P I was coughing up blood. | P Well, I thought I was.',
  "D Any coughing up blood? | P Coughing up blood, I'd have come sooner. No ma'am.",
])('raises none for %s', (talk) => {
  expect(cautionsOn(talk)).toEqual([]);
});
