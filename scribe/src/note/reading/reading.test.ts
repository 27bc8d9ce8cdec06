import { expect, it } from 'vitest';
import { survivesMutations } from '../../../../test/support/mutations';
import { typedFacts } from '../typedFacts';
import { readAllergies } from './allergies';
import { currentDrugs } from './currentDrugs';
import { readDrugActions } from './drugActions';
import { readFamilyHistory } from './family';
import { readProblems } from './problems';

const fact = (kind, text) => ({ kind, text, problem: null, evidence: [0] });

it.each([
  ['Start losartan instead of lisinopril.', 'start losartan, stop lisinopril'],
  [
    'Avoid NSAIDs such as Advil; use Tylenol instead.',
    'avoid NSAIDs, avoid Advil, start Tylenol',
  ],
  [
    'Do not start Bactrim because of Coumadin.',
    'declined Bactrim, mentioned Coumadin',
  ],
  ['Avoid stopping prednisone suddenly.', 'mentioned prednisone'],
  ['Avoid alcohol while taking Flagyl.', 'mentioned Flagyl'],
  ['If the culture grows, start amoxicillin.', 'conditional amoxicillin'],
  ['Hold warfarin tonight.', 'hold warfarin'],
  ['Administered ceftriaxone 1 g IM.', 'given ceftriaxone'],
  ['Performed a biopsy using lidocaine.', 'given lidocaine'],
  ['Start zorvaline 5 mg daily.', 'start zorvaline'],
  ["Start children's Tylenol.", 'start Tylenol'],
  ['Start physical therapy.', ''],
])('reads "%s" as: %s', (text, expected) => {
  const actions = readDrugActions([fact('plan', text)]);

  expect(
    actions.map(({ action, name }) => `${action} ${name}`).join(', '),
  ).toBe(expected);
});

it('reads the dose, route and frequency', () => {
  expect(
    readDrugActions([
      fact('plan', 'Start Ativan 0.5 mg by mouth every 8 hours as needed.'),
    ]),
  ).toMatchObject([
    { dose: '0.5 mg', route: 'by mouth', frequency: 'every 8 hours as needed' },
  ]);
});

it.each([
  ['Continue ibuprofen.', ['ibuprofen 400 mg daily']],
  ['Declined an increase in ibuprofen.', ['Advil 400 mg daily']],
  ['Increase Advil.', ['Advil ']],
  ['Increase Advil to twice daily.', ['Advil 400 mg twice daily']],
  ['Start Advil again, 200 mg daily.', ['Advil 200 mg daily']],
  ['Start fast-acting Advil 200 mg.', ['Advil fast-acting 200 mg']],
  ['Avoid NSAIDs.', []],
])('after "%s" the patient takes %j', (text, expected) => {
  const facts = [
    fact('plan', text),
    fact('medication', 'Takes Advil 400 mg daily.'),
  ];

  expect(
    currentDrugs(facts).map(({ name, directions }) => `${name} ${directions}`),
  ).toEqual(expected);
});

it.each([
  ['Allergic to sulfa (hives, wheeze).', 'allergy', 'sulfa'],
  [
    'Intolerance to codeine (nausea); side effect, not an allergy.',
    'intolerance',
    'codeine',
  ],
  ['Not allergic to latex.', 'denied', 'latex'],
  ['No allergies other than aspirin.', 'allergy', 'aspirin'],
  ['No known drug allergies.', 'noneKnown', ''],
])('reads "%s" as %s', (text, status, substance) => {
  expect(readAllergies([fact('allergy', text)])).toMatchObject([
    { status, substance },
  ]);
});

it('tells conditions that last from those that are over', () => {
  const told = [
    'Diabetes for 14 years.',
    'Pneumonia in 2019.',
    'No history of asthma.',
  ];

  expect(readProblems(told.map((text) => fact('history', text)))).toMatchObject(
    [
      { name: 'Diabetes', status: 'history' },
      { name: 'Pneumonia', status: 'resolved' },
    ],
  );
});

it('reads any typed text without failing', async () => {
  const samples = [
    'Stop Lasix 20 mg',
    'Allergic to sulfa (rash)',
    'Dad had gout at 50',
    'h/o gout',
  ];
  const place = { kinds: ['story', 'plan'], problem: null, numbered: false };
  const readers = [
    readDrugActions,
    readAllergies,
    readFamilyHistory,
    readProblems,
  ];

  const { refused } = await survivesMutations(samples, (text) => {
    const facts = typedFacts(text, place);
    return readers.map((read) => read(facts));
  });

  expect(refused).toBe(0);
});
