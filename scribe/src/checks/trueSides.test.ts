import { describe, expect, it } from 'vitest';
import { charted } from '../../../test/support/labelledTalk';
import { assertedTokens } from '../codes/diagnoses/asserted';

const BURSITIS =
  "P My left hip hurts. | > 1 reason Left hip pain. | D That's bursitis of the left hip. | > 1 diagnosis [Left hip bursitis]";

describe('a side', () => {
  it('holds until the clinician turns to the other one', () => {
    expect(
      charted(
        'D Starting with the right eye. | D There are drusen in the macula. | > 1 exam Drusen in the right macula. | D Now the left eye.',
      ),
    ).toEqual(['Drusen in the right macula.']);
  });

  it.each([
    ["P My mother has that. Actually, it's her right hip.", 'Left'],
    ['P I broke one years ago. Actually, it was my right hip.', 'Left'],
    ["P It began years ago. Actually, it's my right hip.", 'Right'],
    ["O Actually, it's her right hip.", 'Right'],
  ])('after "%s" is %s', (remark, side) => {
    expect(charted(`${BURSITIS} | ${remark}`)).toEqual([
      `${side} hip pain.`,
      `${side} hip bursitis`,
    ]);
  });
});

describe('who said it', () => {
  it.each([
    ['Correct.', ['Follow up in 2 weeks.']],
    ["That's not correct.", []],
    ['Okay.', []],
  ])("holds a patient's plan against the reply %s", (reply, facts) => {
    expect(
      charted(
        `P So I come back in 2 weeks. | > 1 plan Follow up in 2 weeks. | D ${reply}`,
      ),
    ).toEqual(facts);
  });

  it("files a companion's illness under who they are", () => {
    expect(
      charted(
        "D Anything new in the family? | O I'm his sister. I was diagnosed with colon cancer. | > 2 family Mother: colon cancer.",
      ),
    ).toEqual(['Sister: colon cancer.']);
  });

  it("marks, and does not drop, an interpreter's first person", () => {
    expect(
      charted(
        "O I'm the interpreter. | D Any illnesses? | O I have asthma. | > 1 history History of asthma.",
      ),
    ).toEqual(['? History of asthma.']);
  });
});

it.each([
  ["Call us once you're pregnant.", false],
  ['Trying to get pregnant.', false],
  ["You're pregnant.", true],
  ["We'll scan once you're 20 weeks pregnant.", true],
])('reads a pregnancy in "%s": %s', (text, isStated) => {
  expect(
    assertedTokens(text).some(({ start }) =>
      text.startsWith('pregnant', start),
    ),
  ).toBe(isStated);
});
