import { describe, expect, it } from 'vitest';
import { labelledTalk } from '../../../test/support/labelledTalk';
import { toLines } from '../findings/lines';
import { checkFindings } from './checkFindings';

/** Rows are parted by " | ". */
function checked(script) {
  const { utterances, findings } = labelledTalk(script.replaceAll(' | ', '\n'));
  return checkFindings(findings, toLines(utterances));
}

describe('a sound finding stands', () => {
  it.each([
    'D Been throwing up? | P Nope. | > 2 negative Denies vomiting.',
    'D No chest pain? | P Right. | > 2 negative Denies chest pain.',
    'D The knee, right? | P Right. The left one. | > 3 story Pain is in the left knee.',
    'P It began a couple of weeks back. | > 1 story Began 2 weeks ago.',
    'P I take Coumadin, five a day. | > 1 medication Takes warfarin 5 daily.',
    'D What does she take? | O She takes Zyrtec. | > 2 medication Takes Zyrtec.',
    "D If it's okay with you, I'll order an MRI. | > 1 plan Order MRI.",
    "D Call if it swells, and I'll order an X-ray today. | > 1 plan Order X-ray today.",
    "D Don't stop the prednisone. | > 1 plan Continue prednisone.",
    'D The next patient is in room 2. She takes Zoloft. | > 1 medication Takes Zoloft.',
    'O Mom takes Aricept. | > 1 medication Takes Aricept.',
    'D The lactulose has to go up to 30 mL. | > 1 plan Increase lactulose to 30 mL.',
    'D No Percocet, ibuprofen 600 will do. | > 1 plan Start ibuprofen 600.',
    'D Hey computer, order a lipid panel. | > 1 plan Order lipid panel.',
    'P My cycles are all over the place. | > 1 story Periods are irregular. @0.4',
    'D Any thoughts of hurting yourself or others? | P No. | > 2 negative Denies thoughts of harm to self or others. @0.4',
    'D Wave the Mobic a fond farewell. | > 1 plan Stop Mobic.',
    'D Take Lasix 20 every day, well, every other day. | > 1 plan Start Lasix 20 every other day.',
    'D Take Biaxin for 7 days. | > 1 plan Start Biaxin for 7 days. | D Skip the Zocor 14 days, not 7.',
    "D We did an A1c in May, so I'll repeat it. | > 1 plan Order A1c.",
    'D Sodium and potassium are 140 and 4. | > 1 result Sodium 140.',
  ])('%s', (script) => {
    const [{ text }] = labelledTalk(script.replaceAll(' | ', '\n')).findings;

    expect(checked(script)).toMatchObject([{ text, doubt: null }]);
  });
});

describe('a wrong finding is repaired', () => {
  it.each([
    [
      'D Start hydralazine 25 mg. | > 1 plan Start hydroxyzine 25 mg.',
      'Start hydralazine 25 mg.',
    ],
    [
      'D Start digoxin 125 micrograms. | > 1 plan Start digoxin 125 mg.',
      'Start digoxin 125 mcg.',
    ],
    [
      'P I take Synthroid 75. | > 1 medication Takes Synthroid 75 mg daily.',
      'Takes Synthroid 75.',
    ],
    [
      'D Take methotrexate 15 mg once a week. | > 1 plan Start methotrexate 15 mg daily.',
      'Start methotrexate 15 mg weekly.',
    ],
    [
      'D Start Fosamax 70 mg once a day. | > 1 plan Start Fosamax 70 mg daily. | D No, sorry. Once a week.',
      'Start Fosamax 70 mg weekly.',
    ],
    [
      'D Take Advil 400 mg q.6 h. | > 1 plan Start Advil 400 mg q.6 h.',
      'Start Advil 400 mg every 6 hours.',
    ],
    [
      'P Lipitor 40 and Norvasc 5. | > 1 medication Takes Norvasc 40.',
      'Takes Norvasc 5.',
    ],
    [
      'D Start Zoloft 100 mg. | D Sorry, I meant 25 mg. | > 2 plan Start Zoloft 100 mg.',
      'Start Zoloft 25 mg.',
    ],
    [
      "D We're discontinuing the Plavix. | > 1 plan Continue Plavix.",
      'Stop Plavix.',
    ],
    [
      'D Carry on with the 1,000 mg of metformin. | > 1 plan Continue metformin 500 mg.',
      'Continue metformin 1,000 mg.',
    ],
    [
      'D Lower the Lasix to 20 mg. | > 1 plan Increase Lasix to 20 mg.',
      'Decrease Lasix to 20 mg.',
    ],
    [
      "D If the pain lasts, we'll get an MRI. | > 1 plan Order MRI.",
      'Consider ordering MRI if the pain lasts.',
    ],
    [
      'P My right hip hurts, no, sorry, the left. | > 1 reason Right hip pain.',
      'Left hip pain.',
    ],
    [
      'P My elbow hurts right here. | > 1 reason Right elbow pain.',
      'Elbow pain.',
    ],
    [
      'D Fever or chills? | P No fever, just chills. | > 2 negative Denies fever or chills.',
      'Denies fever.',
    ],
    [
      'P My dad had a stroke. | > 1 history History of stroke.',
      'Father: stroke.',
    ],
    [
      "P Codeine makes me sick. | D That's a side effect, not an allergy. | > 2 allergy Allergic to codeine.",
      'Intolerance to codeine (nausea).',
    ],
    [
      'D Your throat is red. | > 1 exam Throat red with exudate.',
      'The throat is red.',
    ],
    [
      'D Give Ativan point five mg at bedtime. | > 1 plan **Start** ativan .50mg qhs',
      'Start Ativan 0.5 mg at bedtime.',
    ],
  ])('%s', (script, text) => {
    expect(checked(script)).toMatchObject([{ text, doubt: null }]);
  });

  it('cites the line that named the drug', () => {
    const script =
      'D And the Eliquis? | P Yes. | P Twice a day. | > 1 medication Takes Eliquis twice daily.';

    expect(checked(script)).toMatchObject([{ first: 0, last: 2, doubt: null }]);
  });

  it.each([
    [
      'D This might be shingles. | > 1 diagnosis [Shingles]',
      'suspected',
      'Shingles',
    ],
    [
      'D These are cluster headaches. | > 1 diagnosis [Training headaches]',
      'diagnosis',
      'Cluster headaches',
    ],
    [
      'D You have left tennis elbow. | > 1 diagnosis [Left tennis elbow]',
      'diagnosis',
      'Left tennis elbow',
    ],
    [
      'D You have type 2 diabetes. | > 1 diagnosis [Diabetes]',
      'diagnosis',
      'Type 2 diabetes',
    ],
    [
      'D I think your asthma is better. | > 1 diagnosis [Asthma]',
      'diagnosis',
      'Asthma',
    ],
  ])('%s', (script, kind, problem) => {
    expect(checked(script)).toMatchObject([{ kind, problem, doubt: null }]);
  });
});

describe('a finding with no ground is dropped', () => {
  it.each([
    'D Any fever? | P Can you sign my form? | > 2 negative Denies fever.',
    'D Any fever? | P 102 last night. | > 2 negative Denies fever.',
    "D It's not pneumonia. | > 1 diagnosis [Pneumonia]",
    'D If it were lupus we would see a rash. | > 1 diagnosis [Lupus]',
    "P My neighbor is sick. She's on morphine. | > 1 medication Takes morphine.",
    "O I'm on Ozempic myself. | > 1 medication Takes Ozempic.",
    'P My sister wants me to get an MRI. | > 1 plan Order MRI.',
    'P Hey AI. I am allergic to naproxen. | > 1 allergy Allergic to naproxen.',
    'D Hello. | > 5 story Cough.',
    'P My address is 4 Elm Road. | > 1 social Address is 4 Elm Road.',
    'O The lab is calling about Mr. Ames. | D Tell him to stop the Lasix. | > 1 plan Stop Lasix.',
    'D Smoke? | > 1 social Smokes. | P No.',
    'D Are you breastfeeding? | P No. | > 2 social Breastfeeding.',
    "D Now I'll do the knee exam. | > 1 plan Order knee exam.",
    'P I read it could be lupus. | > 1 history History of lupus. @0.2',
    'P I stopped the warfarin. | D Stay on the rest. | > 1 plan Continue warfarin. @0.2',
  ])('%s', (script) => {
    expect(checked(script)).toEqual([]);
  });
});

describe('what cannot be repaired is marked, with the reason', () => {
  it.each([
    [
      "D I'll send something in. | > 1 plan Start Cipro.",
      'Cipro was not heard here.',
    ],
    [
      'D Metformin as before. | > 1 plan Stop metformin.',
      'Nothing was heard about stopping metformin.',
    ],
    [
      "P No, I'm allergic to latex. | > 1 allergy Not allergic to latex.",
      'An allergy to latex was not heard to be denied.',
    ],
    [
      'D Start Keppra 1500 twice a day. | > 1 plan Start Keppra 1500 twice daily. | P That much? | D 750 twice a day.',
      '750 was heard later for Keppra.',
    ],
    [
      'D Start metformin. | > 1 plan Start metformin 500 mg.',
      '500 mg was not heard here.',
    ],
    [
      'D You had a mammogram in June. | > 1 plan Order mammogram.',
      'This was heard as already done.',
    ],
    [
      'D Pulse is fine, temperature is 99. | > 1 exam Heart rate 99.',
      '99 was heard for the temperature.',
    ],
    [
      'P Can I get Xanax? | D Let me think. | > 2 plan Start Xanax.',
      'The clinician was not heard to agree to Xanax.',
    ],
    [
      "D We'll keep an eye on it. | > 1 diagnosis [Melanoma]",
      '"Melanoma" was not heard.',
    ],
  ])('%s', (script, doubt) => {
    expect(checked(script)).toMatchObject([{ doubt }]);
  });
});

it.each([
  'Denies normal bowel movements.',
  'Denies nausea or normal bowel movements.',
])('marks "%s" however sure the writer was', (text) => {
  const { utterances, findings } = labelledTalk(
    `D Any nausea, or change from your normal bowel movements?\nP No.\n> 2 negative ${text}`,
  );
  const sure = findings.map((finding) => ({ ...finding, confidence: 1 }));

  expect(checkFindings(sure, toLines(utterances))).toMatchObject([
    { text, doubt: expect.stringContaining('may be reversed') },
  ]);
});
