import { describe, expect, it } from 'vitest';
import { assembled, textsOf } from '../../../../test/support/assembledNote';

const ofHer = (kind, findings) =>
  assembled(
    'story 40-year-old female.',
    ...findings.map((it) => `${kind} ${it}`),
  ).texts.slice(1);

describe('the history', () => {
  it.each([
    [
      'Dry, barking cough at night.',
      'She reports a dry, barking cough at night.',
    ],
    ['Chills for the last 2 days.', 'She reports chills for the last 2 days.'],
    ['Nausea.', 'She reports nausea.'],
    ['No prior migraines.', 'She denies any prior migraines.'],
    ['No relief from ice.', 'She reports no relief from ice.'],
    ['No known sick contacts.', 'She reports no known sick contacts.'],
    ['No strength in the legs.', 'She reports no strength in her legs.'],
    [
      'Unable to stand after the fall.',
      'She was unable to stand after the fall.',
    ],
    ['Appetite normal.', 'Her appetite is normal.'],
    ['Bitten by a cat on Monday.', 'She was bitten by a cat on Monday.'],
    [
      'Very tired for the past month.',
      'She has been very tired for the past month.',
    ],
    ['Hip pain relieved by rest.', 'The hip pain is relieved by rest.'],
    [
      'Appetite is poor; skips lunch.',
      'Her appetite is poor; she skips lunch.',
    ],
    ['Checks blood sugars daily.', 'She checks her blood sugars daily.'],
    [
      'Husband has a cold; wears a mask.',
      'Her husband has a cold; wears a mask.',
    ],
    [
      'Checks the pulse; has been running fast.',
      'She checks the pulse; has been running fast.',
    ],
    ['Taking antacids helped.', 'Taking antacids helped.'],
  ])('completes "%s"', (finding, expected) => {
    expect(ofHer('story', [finding])).toEqual([expected]);
  });

  it('opens with the complaint once, then its onset, and closes with worries', () => {
    const { texts, sentences } = assembled(
      'reason Left wrist pain.',
      'story Worried about a fracture.',
      'story Pain is in the left wrist.',
      'story Pain is sharp.',
      'story Pain is constant.',
      'story Fell off a ladder.',
    );

    expect(texts.slice(1)).toEqual([
      'The patient presents with left wrist pain.',
      'Fell off a ladder.',
      'The pain is sharp and constant.',
      'The patient is worried about a fracture.',
    ]);
    expect(sentences[1].evidence).toEqual([0, 2]);
    expect(sentences[3].facts).toHaveLength(2);
  });

  it.each([
    ['Is a little short of breath.', 'Is slightly short of breath.'],
    ['Is unable to kneel.', 'Unable to kneel.'],
    ['Was tired; does not nap.', 'Was tired; does not nap.'],
    ['Cannot bend the left knee.', 'Cannot bend the left knee.'],
    ['Has not changed soap.', 'Has not changed soap.'],
    ['Has not changed in size.', 'It has not changed in size.'],
    ['Naps for maybe 2 hours.', 'Naps for about 2 hours.'],
    ['Thinks the mole changed.', 'The patient thinks the mole changed.'],
  ])('with no sex given, words "%s" as "%s"', (finding, expected) => {
    expect(textsOf('story', ['40-year-old.', finding])[1]).toBe(expected);
  });

  it('names the patient after a sentence that brings in other people', () => {
    expect(
      textsOf('story', ['Has children who have strep.', 'Feels tired.'])[1],
    ).toBe('The patient feels tired.');
  });

  it("does not open with a relative's complaint, or leave out a second errand", () => {
    expect(assembled('reason Cough.', 'story Son with cough.').texts).toContain(
      'The patient presents with a cough.',
    );
    expect(
      assembled(
        'reason Annual exam.',
        'reason Gout follow-up.',
        'story Feels well.',
      ).texts,
    ).toContain('The patient presents for an annual exam and gout follow-up.');
  });

  it('names the patient again after a sentence about someone else', () => {
    expect(ofHer('story', ['Sister has shingles.', 'Feels tired.'])[1]).toBe(
      'The patient feels tired.',
    );
  });

  it.each([
    [
      ['Neck pain.', 'Pain started 2 days ago.'],
      'presents with neck pain that started 2 days ago.',
    ],
    [
      ['Cough.', 'Cough has been present for 3 weeks.'],
      'presents with a cough for 3 weeks.',
    ],
    [
      ['New patient referral for tremor.', 'Feels well.'],
      'presents as a new patient referral for tremor.',
    ],
    [['Gout.', 'Feels well.'], 'presents for gout.'],
    [
      ['Blisters on the lip.', 'Symptoms for 2 days.'],
      'presents with blisters on the lip for 2 days.',
    ],
    [
      ['Wrist injury.', 'Injury occurred yesterday.'],
      'presents with a wrist injury that occurred yesterday.',
    ],
    [
      ['Possible shingles.', 'Symptoms for 2 days.'],
      'presents with possible shingles.',
    ],
  ])('opens %j in one sentence', ([reason, story], expected) => {
    expect(assembled(`reason ${reason}`, `story ${story}`).texts[0]).toBe(
      `The patient ${expected}`,
    );
  });

  it('brings a late remark back to its symptom, and leaves a bare "pain" with its own', () => {
    const { texts } = assembled(
      'reason Hip pain.',
      'story Pain is dull.',
      'story Has a headache.',
      'story Pain began 2 days ago.',
      'story Hip pain is worse on stairs.',
    );

    expect(texts.slice(1)).toEqual([
      'The patient presents with hip pain.',
      'The pain is dull.',
      'The hip pain is worse on stairs.',
      'The patient has a headache.',
      'The pain began 2 days ago.',
    ]);
  });

  it('lists bare symptoms together, and lends none a word of another', () => {
    expect(
      ofHer('story', ['Fatigue and bloating.', 'Dizziness.', 'Mild nausea.']),
    ).toEqual([
      'She reports fatigue, bloating and dizziness.',
      'She also notes mild nausea.',
    ]);
  });

  it('takes a bare age as who the patient is', () => {
    expect(textsOf('story', ['Age 9.'])).toEqual([
      'The patient is 9 years old.',
    ]);
  });

  it('names a plural subject once', () => {
    expect(
      textsOf('story', [
        'Headaches are dull and constant.',
        'Headaches are worse at night.',
      ]),
    ).toEqual([
      'The headaches are dull and constant.',
      'They are worse at night.',
    ]);
  });

  it('gives each substance its sentence', () => {
    expect(
      ofHer('social', ['Smokes 1 pack daily.', 'Drinks wine on weekends.']),
    ).toEqual(['She smokes 1 pack daily.', 'She drinks wine on weekends.']);
  });

  it('groups a social history by subject', () => {
    expect(
      ofHer('social', [
        'Does not smoke.',
        'Lives alone.',
        'Lives in a condo.',
        'Does not drink alcohol.',
      ]),
    ).toEqual([
      'She lives alone in a condo.',
      'She does not smoke or drink alcohol.',
    ]);
  });

  it('lists denials head to toe, and keeps a shared noun with both its words', () => {
    expect(
      ofHer('negative', ['Denies rash.', 'Denies nausea.', 'Denies fever.']),
    ).toEqual(['The patient denies fever, nausea or rash.']);
    expect(
      ofHer('negative', ['Denies appetite or skin changes.', 'Denies cough.']),
    ).toEqual([
      'The patient denies cough.',
      'Denies appetite or skin changes.',
    ]);
  });

  it('gives the onset once, unless it differs', () => {
    const told = (onset) =>
      assembled(
        'reason Nausea for 9 days.',
        `story Symptoms began ${onset} ago.`,
      ).texts;
    expect(told('about 9 days')).toEqual([
      'The patient presents with nausea for 9 days.',
    ]);
    expect(told('9 weeks')).toContain('Symptoms began 9 weeks ago.');
  });

  it('denies once what a longer list denies too', () => {
    expect(
      textsOf('negative', [
        'Denies burning with urination.',
        'Denies burning or pain with urination.',
      ]),
    ).toEqual(['The patient denies burning or pain with urination.']);
  });

  it('gives a long review of systems a line for each system', () => {
    const { bodies } = assembled(
      'negative Denies rash, cough, fever, chills or wheezing.',
      'negative Denies nausea, vomiting, diarrhea or palpitations.',
      'negative Denies numbness, tingling, dizziness or fatigue.',
    );
    expect(bodies[0].split('\n')).toEqual([
      'Review of systems:',
      'Constitutional: Denies fever, chills or fatigue.',
      'Cardiovascular: Denies palpitations.',
      'Respiratory: Denies cough or wheezing.',
      'Gastrointestinal: Denies nausea, vomiting or diarrhea.',
      'Skin: Denies rash.',
      'Neurological: Denies numbness, tingling or dizziness.',
    ]);
  });

  it('does not list "None" beside a medication', () => {
    expect(
      textsOf('medication', ['Takes no medications.', 'Takes melatonin.']),
    ).toEqual(['Melatonin.', 'No other medications.']);
  });
});

describe('joining changes no meaning', () => {
  it.each([
    ['story', ['Tried heat.', 'Tried naproxen without relief.']],
    ['story', ['Pain comes and goes.', 'Pain is 4/10.']],
    ['story', ['Symptoms began 3 days ago.', 'Flew home 3 days ago.']],
    ['social', ['Smokes.', 'Drinks 2 beers daily.']],
    ['social', ['Does not smoke.', 'Does not live with anyone who smokes.']],
    ['exam', ['No knee pain.', 'No knee pain at rest.']],
    [
      'exam',
      [
        'Reflexes 1 on the left, 2 on the right.',
        'Reflexes 2 on the left, 1 on the right.',
      ],
    ],
  ])('keeps both %s facts of %j', (kind, findings) => {
    const { sentences, texts } = assembled(
      ...findings.map((it) => `${kind} ${it}`),
    );

    expect(sentences.flatMap(({ facts }) => facts)).toHaveLength(2);
    expect(texts.join(' ')).not.toMatch(/heat and|smokes and/i);
  });

  it('keeps "as needed", and lends no drug the frequency of another', () => {
    expect(
      textsOf('medication', [
        'Takes aspirin.',
        'Takes albuterol.',
        'Takes albuterol as needed.',
      ]),
    ).toEqual(['Albuterol as needed and aspirin.']);
  });

  it('leaves a marked finding on its own', () => {
    const { sentences } = assembled(
      'story Pain is sharp.',
      'story? Pain is constant.',
    );

    expect(sentences.map(({ text, supported }) => [text, supported])).toEqual([
      ['The pain is sharp.', true],
      ['It is constant.', false],
    ]);
  });
});

describe('repeats', () => {
  it.each([
    [
      ['story No prior concussion.', 'history No prior concussion.'],
      'No prior concussion.',
    ],
    [
      ['history Prior hip surgery.', 'history Hip replacement in 2019.'],
      'Hip replacement in 2019.',
    ],
    [
      ['exam Calf is tender.', 'exam Calf is tender, with no warmth.'],
      'Calf is tender, with no warmth.',
    ],
    [
      ['result MRI shows a cyst.', 'reasoning MRI shows a cyst.'],
      'MRI shows a cyst.',
    ],
    [['plan Order blood work.', 'plan Order TSH.'], 'Order TSH.'],
    [['plan Start antibiotic.', 'plan Start cephalexin.'], 'Start cephalexin.'],
    [
      ['plan Discussed surgery.', 'plan Schedule appendectomy.'],
      'Schedule appendectomy.',
    ],
    [
      ['plan Return in 2 weeks.', 'plan Follow up in 2 weeks.'],
      'Return in 2 weeks.',
    ],
  ])('writes %j once, with the evidence of both', (lines, text) => {
    expect(assembled(...lines).sentences).toMatchObject([
      { text, evidence: [0, 1] },
    ]);
  });

  it.each([
    ['story Chest pain.', 'history Chest pain in 2019.'],
    ['story Knee swelling.', 'exam Knee swelling.'],
    ['plan Order CT.', 'plan Refer to urology once the CT is back.'],
    ['plan Stop NSAIDs.', 'plan Stop naproxen.'],
    ['plan Order TSH today.', 'plan Order repeat TSH in 6 weeks.'],
    ['plan Consider MRI.', 'plan Order X-ray before an MRI.'],
    ['plan Discussed risks of surgery.', 'plan Schedule surgery.'],
  ])('keeps both "%s" and "%s"', (...lines) => {
    expect(assembled(...lines).sentences).toHaveLength(2);
  });

  it.each([
    ['family', 'Mother: melanoma.', 'Maternal aunt: melanoma.'],
    ['family', 'Father: fatal stroke at 50.', 'Brother: fatal stroke at 50.'],
    ['story', 'Cough and fever.', 'Son has cough and fever.'],
    ['story', 'Left knee pain.', 'Right knee pain and left hip pain.'],
    ['story', 'Worse with rest.', 'Better with rest and worse with walking.'],
    ['social', 'Smokes cigarettes.', 'Quit smoking cigarettes.'],
    ['story', 'Able to bear weight.', 'Unable to bear weight.'],
    ['medication', 'Takes ibuprofen.', 'Cannot take ibuprofen.'],
    ['plan', 'Advised ice.', 'Advised against ice.'],
    [
      'plan',
      'Order CT of the head.',
      'Order CT of the chest and MRI of the head.',
    ],
    ['result', 'Sodium 130.', 'Sodium 140, glucose 130.'],
    ['history', 'Colonoscopy.', 'Due for colonoscopy.'],
    ['history', 'Stroke.', 'Possible stroke.'],
    ['exam', 'Tender above the knee.', 'Tender below the knee.'],
    [
      'medication',
      'Takes Lantus 10 units in the morning.',
      'Takes Lantus 10 units in the evening.',
    ],
    [
      'plan',
      'Start prednisone 40 mg for 5 days.',
      'Start prednisone 40 mg for 5 weeks.',
    ],
    ['plan', 'Start Zestril 10 mg.', 'Start Zestril 20 mg and Norvasc 10 mg.'],
  ])('takes the %s "%s" for no repeat of "%s"', (kind, ...findings) => {
    for (const told of [findings, findings.toReversed()]) {
      const { sentences } = assembled(...told.map((it) => `${kind} ${it}`));

      expect(sentences.flatMap(({ facts }) => facts)).toHaveLength(2);
    }
  });
});

describe('chart wording', () => {
  it.each([
    ['exam', 'Belly is a little bit tender.', 'Abdomen is slightly tender.'],
    [
      'exam',
      'A little red bump on the shin.',
      'A little red bump on the shin.',
    ],
    ['exam', 'Vital signs look good.', 'Vital signs are reassuring.'],
    ['exam', 'Tremor is fine and rapid.', 'Tremor is fine and rapid.'],
    [
      'exam',
      'Blood pressure is high normal.',
      'Blood pressure is high normal.',
    ],
    ['medication', 'Takes MOM for constipation.', 'MOM for constipation.'],
    ['history', 'Has a-fib.', 'Has A-fib.'],
    ['history', 'Has prader-Willi syndrome.', 'Has Prader-Willi syndrome.'],
    ['exam', 'Nails normal.', 'Nails are normal.'],
    ['exam', 'Feet normal.', 'Feet are normal.'],
    ['exam', 'Neurovascularly intact.', 'Neurovascularly intact.'],
    ['exam', 'Soft nontender.', 'Soft nontender.'],
    ['exam', 'Appears stable.', 'Appears stable.'],
    ['exam', 'Feet appear normal.', 'Feet appear normal.'],
    ['result', 'Vitamin b12 is low.', 'Vitamin B12 is low.'],
    [
      'history',
      'Left colles fracture in 2011.',
      'Left Colles fracture in 2011.',
    ],
    [
      'history',
      'Says, "my belly was pretty bad."',
      'Says, "my belly was pretty bad."',
    ],
  ])('words the %s "%s"', (kind, finding, expected) => {
    expect(textsOf(kind, [finding])).toEqual([expected]);
  });

  it('names a shared treatment once', () => {
    expect(
      textsOf('medication', [
        'Receives carboplatin chemotherapy.',
        'Receives paclitaxel chemotherapy.',
      ]),
    ).toEqual(['Carboplatin and paclitaxel chemotherapy.']);
  });
});

describe('the exam and results', () => {
  it.each([
    [
      'result',
      ['CT of the head shows atrophy.', 'CT of the head shows no bleed.'],
      'CT of the head shows atrophy and no bleed.',
    ],
    [
      'result',
      ['CT of the head shows no bleed.', 'CT of the head shows atrophy.'],
      'CT of the head shows atrophy and no bleed.',
    ],
    [
      'result',
      ['CT last year showed a cyst.', 'CT shows a stone.'],
      'CT last year showed a cyst. CT shows a stone.',
    ],
    [
      'result',
      ['CT shows resolved pneumonia.', 'CT shows effusion.'],
      'CT shows resolved pneumonia. CT shows effusion.',
    ],
    [
      'exam',
      ['Decreased sensation over the foot.', 'Swelling over the foot.'],
      'Decreased sensation over the foot. Swelling over the foot.',
    ],
    [
      'exam',
      ['Blood pressure 152/94.', 'Blood pressure is elevated.'],
      'Blood pressure is elevated at 152/94.',
    ],
    [
      'exam',
      ['Mild effusion of the knee.', 'Small effusion around the knee.'],
      'Mild effusion of the knee.',
    ],
    [
      'result',
      ['EKG is normal.', 'EKG shows no ischemia.'],
      'EKG is normal and shows no ischemia.',
    ],
    ['result', ['TSH 9.2.', 'TSH elevated.'], 'TSH is elevated at 9.2.'],
    [
      'result',
      ['Sodium normal.', 'Potassium normal.'],
      'Sodium and potassium are normal.',
    ],
    [
      'exam',
      ['No bony tenderness.', 'No swelling.'],
      'No swelling or bony tenderness.',
    ],
    [
      'exam',
      ['Mild swelling of the wrist.', 'Bruising of the wrist.'],
      'Mild swelling of the wrist. Bruising of the wrist.',
    ],
  ])(
    'joins the %s findings %j only if they keep their meaning',
    (kind, findings, expected) => {
      expect(textsOf(kind, findings).join(' ')).toBe(expected);
    },
  );

  it('parts findings of different systems, and ends with the remainder', () => {
    const { bodies } = assembled(
      'exam Rest of exam normal.',
      'exam Abdomen soft; no wheezes.',
    );

    expect(bodies[1].split('\n').slice(1)).toEqual([
      'Respiratory: No wheezes.',
      'Abdomen: Soft.',
      'Other: Rest of exam is normal.',
    ]);
  });

  it.each([
    [
      'exam',
      'Sensation in the toes intact.',
      'Sensation in the toes is intact.',
    ],
    [
      'exam',
      'Tenderness over the lower back.',
      'Tenderness over the lower back.',
    ],
    [
      'result',
      'Potassium slightly low at 3.3.',
      'Potassium is slightly low at 3.3.',
    ],
    ['result', 'TSH 6.1 last month.', 'TSH was 6.1 last month.'],
    ['result', 'MRI 2 years ago normal.', 'MRI 2 years ago normal.'],
  ])('words the %s "%s"', (kind, finding, expected) => {
    expect(textsOf(kind, [finding])).toEqual([expected]);
  });

  it('puts a finding where it was made', () => {
    const { bodies } = assembled(
      'plan Order knee exam.',
      'exam Pain with flexion.',
      'exam Pain with extension.',
      'story Kneecap hurts on palpation.',
      'result X-ray shows small cyst.',
      'exam No fracture.',
    );

    expect(bodies).toEqual([
      'Not discussed.',
      'Physical exam:\nMusculoskeletal: Pain with flexion and with extension. Kneecap hurts on palpation.\n\n' +
        'Results: X-ray shows a small cyst. No fracture.',
      'Not discussed.',
    ]);
  });
});

describe('what only shares its words stays apart', () => {
  it.each([
    ['plan Order CBC.', 'plan Order repeat CBC in 3 months.', /CBC/g],
    [
      'plan Follow up in 2 weeks.',
      'plan Follow up in 2 weeks with cardiology.',
      /2 weeks/g,
    ],
    [
      'plan Follow up in 2 weeks.',
      'plan Follow up with Dr. Rao in 2 weeks.',
      /2 weeks/g,
    ],
    ['diagnosis [Diabetes]', 'diagnosis [Gestational diabetes]', /diabetes/gi],
    ['history Diabetes.', 'history Gestational diabetes.', /diabetes/gi],
  ])('%s and %s', (a, b, shared) => {
    expect(assembled(a, b).texts.join(' ').match(shared)).toHaveLength(2);
    expect(assembled(b, a).texts.join(' ').match(shared)).toHaveLength(2);
  });

  it.each(['Chest X-ray', 'X-ray'])('an unnamed X-ray after "%s"', (study) => {
    const results = [`${study} shows a nodule.`, 'X-ray shows a fracture.'];

    expect(textsOf('result', results)).toEqual(results);
  });
});

it('never turns a denied "normal" into "abnormal"', () => {
  expect(textsOf('negative', ['Denies normal sleep.'])).toEqual([
    'The patient denies normal sleep.',
  ]);
});

it('names a spot once for all that it lacks', () => {
  expect(
    textsOf('exam', [
      'No bruising or edema of the left ankle.',
      'No effusion of the left ankle.',
      'No edema of the right ankle.',
    ]),
  ).toEqual([
    'No bruising, edema or effusion of the left ankle.',
    'No edema of the right ankle.',
  ]);
});
