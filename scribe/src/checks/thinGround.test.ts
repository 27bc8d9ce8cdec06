import { describe, expect, test } from 'vitest';
import { charted } from '../../../test/support/labelledTalk';

describe.each([
  [
    'a refusal',
    'D Did you get the walker? | P No, not so far. | > 2 plan',
    'Declined walker.',
  ],
  [
    'a unit',
    'D Keep the oxygen at 2 overnight when you can. | > 1 plan',
    'Keep oxygen at 2 psi overnight.',
  ],
  [
    'an ending',
    'D Did you finish the tablets? | P There are 3 to go. | > 2 story',
    'Finished the tablets.',
  ],
  [
    'an exception',
    'D does the pain spread | P it does not spread to my hip but it can reach down into my thigh | > 2 story',
    'Pain does not spread.',
  ],
  [
    'a normal result',
    'D On the panel sodium is low, and the rest is normal. | > 1 result',
    'Panel normal.',
  ],
])('%s on thin ground', (_, talk, text) => {
  test('is marked when the writer was unsure', () => {
    expect(charted(`${talk} ${text} @0.28`)).toContain(`? ${text}`);
  });

  test('stands when the writer was sure', () => {
    expect(charted(`${talk} ${text} @0.9`)).toContain(text);
  });
});

test.each([
  [
    "D We could do an MRI. | P I'd like to hold off on the MRI. | > 2 plan",
    'Declined MRI.',
  ],
  [
    'D Did you finish the tablets? | P Yes. | > 2 story',
    'Finished the tablets.',
  ],
  ['P Eggs give me hives. | > 1 allergy', 'Allergic to eggs (hives).'],
  ['D Your cholesterol is high. | > 1 result', 'Cholesterol high.'],
])('low confidence alone marks nothing: %s', (talk, text) => {
  expect(charted(`${talk} ${text} @0.2`)).toContain(text);
});

test('a referral that was already made is marked', () => {
  expect(
    charted(
      'D They sent me to a cardiologist. | > 1 plan Refer to cardiologist.',
    ),
  ).toEqual(['? Refer to cardiologist.']);
});

test('seeing an allergist is no allergy', () => {
  expect(
    charted(
      'P We cut out eggs. | > 1 allergy Allergic to eggs. | P She saw an allergist.',
    ),
  ).toEqual(['? Allergic to eggs.']);
});

test('a garbled dose is marked wherever it is repeated', () => {
  expect(
    charted(
      'D He was taking atenolol, 100, 20 fif- 50 mg by mouth. | > 1 medication Takes atenolol 100, 20 fif-50 mg by mouth. @0.3 | D I asked him to continue it. | > 2 plan Continue atenolol 100, 20 fif-50 mg by mouth. @0.3',
    ),
  ).toContain('? Continue atenolol 100, 20 fif-50 mg by mouth.');
});

describe('what is not lost', () => {
  test('a tablet, when its class is declined by another route', () => {
    expect(
      charted(
        "D Start prednisone 20 mg daily. | > 1 plan Start prednisone 20 mg daily. | P Okay, I'll take it. | D Good. | P Steroid injections scare me, so not those. | > 1 plan Declined steroid injections.",
      ),
    ).toContain('Start prednisone 20 mg daily.');
  });

  test('a support that the writer missed', () => {
    expect(charted("D We'll put you in a padded sling.")).toEqual([
      'Advised sling.',
    ]);
    expect(charted("D If it is broken we'll put you in a cast.")).toEqual([]);
    expect(charted("D I'm not going to put you in a cast.")).toEqual([]);
  });
});

test('what the patient cannot do is not taken for advice', () => {
  const talk = "D So you can't climb stairs now. | P Right. | > 2 plan";
  expect(charted(`${talk} Advised climbing stairs.`)).not.toContain(
    'Advised climbing stairs.',
  );
  const advice = 'D I want you to keep climbing stairs. | > 1 plan';
  expect(charted(`${advice} Advised climbing stairs.`)).toContain(
    'Advised climbing stairs.',
  );
});

test('a disease that is named as an example is no diagnosis', () => {
  const named = (said) => String(charted(`D ${said} | > 1 diagnosis [Gout]`));
  expect(named('Many things swell a toe. Gout, for example.')).not.toMatch(
    /gout/i,
  );
  expect(named('This is gout.')).toMatch(/gout/i);
});
