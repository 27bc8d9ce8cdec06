import { expect, test } from 'vitest';
import { charted, noteFrom, textOf } from '../../../test/support/labelledTalk';

test.each([
  [
    'an unnamed dose is not given to an allergen',
    "P I'm allergic to codeine. | > 1 allergy Allergic to codeine. | D Go up to 30 mg. | > 1 plan Increase the dose to 30 mg.",
    ['Allergic to codeine.', '? Increase the dose to 30 mg.'],
  ],
  ['"I have yet to" is no yes', 'D Any seizures? | P I have yet to.', []],
  [
    'a later "not" does not undo what was admitted',
    'D Any fainting? | P I fainted Tuesday. | > 2 story Fainted Tuesday. | P They said to call you. | P I did not.',
    ['Fainted Tuesday.'],
  ],
  [
    'nor does it lose a red flag that the writer left out',
    'D Any fainting? | P I fainted Tuesday. | P They said to call you. | P I did not.',
    ['Reports syncope.'],
  ],
  [
    'a guess at which drug was stopped is marked',
    'D You have the Ambien. | P And my Synthroid. | P I wake up groggy. | D Throw that one out. | > 3 plan Stop Synthroid. @0.4',
    expect.arrayContaining(['? Stop Synthroid.']),
  ],
  [
    'an order is marked when the clinician later gives another schedule',
    'D Start Fosamax 70 mg daily. | > 1 plan Start Fosamax 70 mg daily. | P So, with breakfast. | D The Fosamax is once a week.',
    ['? Start Fosamax 70 mg daily.'],
  ],
  [
    '"every day" says nothing against twice daily',
    'D Start Eliquis 5 mg twice daily. | > 1 plan Start Eliquis 5 mg twice daily. | P Weekends too? | D The Eliquis is every day.',
    ['Start Eliquis 5 mg twice daily.'],
  ],
  [
    "a visitor's phone call is not charted",
    "O Sorry, that's my phone. | O Hello? | O Give the Keppra at noon. | > 1 medication Takes Keppra at noon. | O Okay, bye.",
    [],
  ],
  [
    'what follows the call is charted',
    "P That's my phone. | P Hello? | P I'll call you back. | P I take warfarin. | > 1 medication Takes warfarin.",
    ['Takes warfarin.'],
  ],
  [
    'a phone that only rings ends nothing',
    "O Sorry, that's my phone. | O He takes Keppra. | > 1 medication Takes Keppra.",
    ['Takes Keppra.'],
  ],
  [
    'a person who answers a new question takes over no illness',
    'D Any medical problems? | P Diabetes. | > 2 history History of diabetes. | D Do you live alone? | P Oh no, my wife.',
    ['History of diabetes.'],
  ],
  [
    'a count is a yes',
    'D Any seizures? | P 2 to 3 a month.',
    [expect.stringMatching(/^Reports seizure/)],
  ],
  [
    'a disease that is ruled out just after it is named is marked',
    "D Gout likes the big toe. | > 1 diagnosis [Gout] | D But this isn't gout.",
    ['? Gout'],
  ],
  [
    'the prescription for a raised dose is no second order',
    'D Increase the Zocor to 40 mg daily. | > 1 plan Increase Zocor to 40 mg daily. | D I will start Zocor 40 mg daily. | > 1 plan Start Zocor 40 mg daily.',
    ['Increase Zocor to 40 mg daily.'],
  ],
  [
    'a name that shares only its first letter with the spoken one is marked',
    'P I worry about glaucoma. | D The gout is stable. | > 1 diagnosis [Glaucoma] Stable. @0.5',
    ['? Stable.', 'Gout'],
  ],
  [
    'a misspelt name gives way to the spoken one',
    'D This is diverticulitis. | > 1 diagnosis [Diverticualitis]  @0.5',
    ['Diverticulitis'],
  ],
  ['a fear is no red flag', 'P I feared seizures.', []],
  [
    'a step of the same size leaves the first order',
    'D Start Lantus 10 units. | > 1 plan Start Lantus 10 units. | D Then increase Lantus by 10 units. | > 1 plan Increase Lantus by 10 units.',
    ['Start Lantus 10 units.', 'Increase Lantus by 10 units.'],
  ],
  [
    'once a day is another schedule than twice',
    'D Start Lipitor 40 mg twice daily. | > 1 plan Start Lipitor 40 mg twice daily. | P Really? | D The Lipitor is just once a day.',
    ['? Start Lipitor 40 mg twice daily.'],
  ],
  [
    'an illness is handed back to a relative',
    'P Lupus. | > 1 history History of lupus. | D I see. | P Oh, heavens, no, my aunt.',
    ['Aunt: lupus.'],
  ],
])('%s', (_title, script, facts) => {
  expect(charted(script)).toEqual(facts);
});

test("a companion's words are not quoted as the patient's", () => {
  expect(textOf(noteFrom('O He passed out on Monday.'))).toContain(
    'A companion states, "He passed out on Monday."',
  );
});

test.each([
  ['No longer take Singulair.', []],
  ['No longer needs to take Singulair.', []],
  ['No longer needs to hold Singulair.', ['Singulair']],
])('after the plan "%s", the list is %j', (plan, listed) => {
  const { medications } = noteFrom(`
    P I take Singulair.
    > 1 medication Takes Singulair.
    D ${plan}
    > 1 plan ${plan}`);
  expect(medications).toEqual(listed);
});

test('a complaint since last year still has its side', () => {
  const { problems } = noteFrom(`
    P My right knee has hurt since last year.
    > 1 reason Right knee pain since last year.
    P I put my weight on my left knee.
    > 1 story Puts weight on the left knee.
    D This is knee osteoarthritis.
    > 1 diagnosis [Knee osteoarthritis]`);
  expect(problems).toEqual(['Right knee osteoarthritis']);
});

test('a yes to a red flag that the writer missed is offered', () => {
  const { omissions } = noteFrom(
    'D Any thoughts of suicide?\nP Yes, to be honest.',
  );
  expect(omissions.map(({ fact }) => fact.text)).toEqual([
    'Reports suicidal thoughts.',
  ]);
});

test("an old injury does not lend its side to today's", () => {
  const { problems } = noteFrom(`
    P My left eye got sand in it.
    > 1 story Sand in the left eye.
    D There is a scratch on the right cornea.
    > 1 exam Scratch on the right cornea.
    D It is a corneal abrasion.
    > 1 diagnosis [Corneal abrasion]`);
  expect(problems).toEqual(['Right corneal abrasion']);
});

test('the illness of someone whom a companion names is only offered', () => {
  const { problems, omissions } = noteFrom(
    'O The specialist said Norma has epilepsy.',
  );
  expect(problems).toEqual([]);
  expect(omissions.map(({ fact }) => fact.text)).toEqual([
    'History of epilepsy.',
  ]);
});
