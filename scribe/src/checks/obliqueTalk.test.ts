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
    'D You have the Ambien. | P And my Synthroid. | D Throw that one out. | > 2 plan Stop Synthroid. @0.4',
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
    "O Sorry, that's my phone. | O Hello? | O Give the Keppra at noon. | > 1 medication Takes Keppra at noon.",
    [],
  ],
  [
    'a phone that only rings ends nothing',
    "O Sorry, that's my phone. | O He takes Keppra. | > 1 medication Takes Keppra.",
    ['Takes Keppra.'],
  ],
  [
    'a companion names the patient',
    'O The specialist said Norma has epilepsy.',
    ['History of epilepsy.'],
  ],
  [
    'a companion tells of a pregnancy',
    "O She's 20 weeks pregnant.",
    ['Currently 20 weeks pregnant.'],
  ],
  [
    "a relative's pregnancy is not the patient's",
    "O My sister drove us. | O She's 20 weeks pregnant.",
    [],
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

test('a drug that the plan ends in other words leaves the list', () => {
  const { medications } = noteFrom(`
    P I take Singulair.
    > 1 medication Takes Singulair.
    D We won't go back to the Singulair.
    > 1 plan No longer take Singulair.`);
  expect(medications).toEqual([]);
});

test("an old injury does not lend its side to today's", () => {
  const { problems } = noteFrom(`
    P My left eye got sand in it.
    > 1 story Sand in the left eye.
    D There is a scratch on the right cornea.
    > 1 exam Scratch on the right cornea.
    D It is a corneal abrasion.
    > 1 diagnosis [Corneal abrasion]`);
  expect(problems).toEqual(['Corneal abrasion']);
});
