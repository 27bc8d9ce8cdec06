import { describe, expect, it } from 'vitest';
import { assembled, textsOf } from '../../../../test/support/assembledNote';

const planOf = (...lines) => assembled(...lines).bodies[2].split(/\n+/);
const linesOf = (...actions) => planOf(...actions.map((it) => `plan ${it}`));

describe('the assessment and plan', () => {
  it('says nothing under a heading that the heading says', () => {
    expect(
      textsOf('suspected', ['[Gout] Probable gout from dehydration.']),
    ).toEqual(['Probable gout from dehydration']);
    expect(
      textsOf('diagnosis', [
        '[Asthma] Asthma is mild.',
        '[Asthma] Well controlled.',
      ]),
    ).toEqual(['Asthma, mild, well controlled']);
  });

  it('does not spell out its heading again', () => {
    expect(
      planOf(
        'suspected [Left ACL tear] Likely anterior cruciate ligament tear of the left knee, given laxity.',
      ),
    ).toEqual(['1. Likely left ACL tear', 'This is based on laxity.']);
  });

  it('keeps a hedge that the heading lacks', () => {
    const reasons =
      'Likely pneumonia given fever, crackles at the right base and a week of productive cough.';

    expect(planOf(`diagnosis [Pneumonia] ${reasons}`)).toContain(reasons);
  });

  it('keeps a condition with its drug, unless it is about the course of the illness', () => {
    expect(
      linesOf(
        'Start senna.',
        'If needed, take a second tablet.',
        'If pain persists, order CT.',
        'Order TSH.',
      ),
    ).toEqual([
      '• Start senna. If needed, take a second tablet.',
      '• Order TSH.',
      '• If pain persists, order a CT.',
    ]);
  });

  it('does not retell a result under its diagnosis', () => {
    const found = 'Biopsy shows melanoma.';

    expect(planOf(`result ${found}`, `diagnosis [Melanoma] ${found}`)).toEqual([
      '1. Melanoma',
    ]);
  });

  it('puts a side before the part that has it', () => {
    expect(
      planOf('exam Left hip is tender.', 'diagnosis [Bursitis of the hip]'),
    ).toEqual(['1. Bursitis of the left hip']);
  });

  it('takes the side of a positive test only when no other problem could own it', () => {
    const visit = [
      'exam Tinel positive on the right.',
      'diagnosis [Carpal tunnel syndrome]',
    ];

    expect(assembled(...visit).texts).toContain('Right carpal tunnel syndrome');
    expect(
      assembled(...visit, 'diagnosis [Cubital tunnel syndrome]').texts,
    ).toContain('Carpal tunnel syndrome');
  });

  it('goes from drugs to precautions, with a drug on one line', () => {
    const plan = [
      'Call if fever develops.',
      'Call for vomiting.',
      'Advised to rest.',
      'Order ultrasound.',
      'If positive, refer to urology.',
      'Start naproxen 500 mg twice daily.',
      'Follow up.',
      'Follow up in 1 week.',
      'Start naproxen for 5 days.',
      'Advised taking naproxen with food.',
    ];

    expect(linesOf(...plan)).toEqual([
      '• Start naproxen 500 mg twice daily for 5 days. Recommended taking naproxen with food.',
      '• Order an ultrasound. If positive, refer to urology.',
      '• Advised to rest.',
      '• Follow up in 1 week. Call if fever develops or for vomiting.',
    ]);
  });

  it('lists orders together only if they end alike and nothing hangs on one', () => {
    expect(
      linesOf(
        'Order repeat lipid panel.',
        'Order TSH.',
        'Order MRI in 3 months.',
        'Order EKG.',
        'If abnormal, refer to cardiology.',
      ),
    ).toEqual([
      '• Order TSH and a repeat lipid panel.',
      '• Order an MRI in 3 months.',
      '• Order an EKG. If abnormal, refer to cardiology.',
    ]);
  });

  it('puts like advice on one line, and a marked action on its own', () => {
    expect(
      planOf(
        'plan Advised rest.',
        'plan? Advised heat.',
        'plan Avoid stairs.',
        'plan Advised ice at night.',
      ),
    ).toEqual([
      '• Recommended ice at night and rest.',
      '• Recommended heat.',
      '• Avoid stairs.',
    ]);
  });

  it('lists no advice after a limit', () => {
    expect(linesOf('Advised limiting salt.', 'Advised walking daily.')).toEqual(
      ['• Recommended limiting salt.', '• Recommended walking daily.'],
    );
  });

  it('leads with an ambulance that is wanted now, and closes with one that may be', () => {
    const aspirin = 'Start aspirin.';
    expect(linesOf(aspirin, 'Call an ambulance.')[0]).toBe(
      '• Call an ambulance.',
    );
    expect(linesOf('Call 911 after the third dose.', aspirin)[0]).toBe(
      `• ${aspirin}`,
    );
  });

  it.each([
    ['Advised smoking worsens asthma.'],
    ['Advised driving at night is unsafe.'],
    ['Advised risk of bleeding.'],
    ['Avoid alcohol.', 'Avoid driving for 2 weeks.'],
    ['Start sertraline 50 mg in the morning.', 'Start sertraline at bedtime.'],
    ['Start metformin 500 mg daily.', 'Start metformin 500 mg twice daily.'],
    ['Start amoxicillin.', 'If rash gets worse, stop it.', 'Start loratadine.'],
  ])('leaves "%s" and what follows it as they were said', (...plan) => {
    expect(textsOf('plan', plan)).toEqual(plan);
  });

  it('lends no action the side, route or verb of another', () => {
    expect(
      linesOf(
        'Order X-ray of the left knee.',
        'Order X-ray of the right knee and left ankle.',
      ).join(),
    ).toContain('left knee');
    expect(
      linesOf('Continue topical diclofenac.', 'Continue metoprolol succinate.'),
    ).toEqual(['• Continue metoprolol succinate and topical diclofenac.']);
    expect(
      textsOf('plan', [
        'Advised skipping breakfast.',
        'Advised drinking water.',
      ]),
    ).toHaveLength(2);
  });

  it('joins an order to its purpose, but not to that of another site', () => {
    const order = 'Order ultrasound of the neck.';

    expect(linesOf(order, 'Order ultrasound to exclude an abscess.')).toEqual([
      '• Order an ultrasound of the neck to exclude an abscess.',
    ]);
    expect(linesOf(order, 'Order ultrasound for the liver.')).toHaveLength(2);
  });

  it('heads the complaint with the new diagnosis that accounts for it, never an old one', () => {
    const visit = [
      'reason Cough.',
      'plan [Cough] Order chest X-ray.',
      'diagnosis [Asthma]',
    ];

    expect(planOf(...visit)).toEqual(['1. Asthma', '• Order a chest X-ray.']);
    expect(planOf('history History of asthma.', ...visit)).toEqual([
      '1. Cough',
      '• Order a chest X-ray.',
      '2. Asthma',
    ]);
  });

  it('does not doubt a symptom for the sake of its cause', () => {
    expect(
      planOf('suspected [Dizziness] Dizziness may be due to dehydration.')[0],
    ).toBe('1. Dizziness');
    expect(
      planOf('suspected [Seizure] Episode may be due to a seizure.')[0],
    ).toBe('1. Suspected seizure');
  });

  it('puts a problem with a change before one that is left alone', () => {
    expect(
      planOf(
        'plan [Eczema] Continue emollients.',
        'plan [Anemia] Order ferritin.',
      )[0],
    ).toBe('1. Anemia');
  });

  it('does not join two durations of a drug', () => {
    const plan = [
      'Start prednisone 40 mg for 5 days.',
      'Start prednisone for 2 weeks.',
    ];

    expect(textsOf('plan', plan)).toEqual(plan);
  });

  it('files the usual care of a problem under it, but leaves a stop where it was said', () => {
    const { bodies } = assembled(
      'diagnosis [Hypertension]',
      'diagnosis [Diabetes]',
      'plan [Hypertension] Stop glipizide.',
      'plan [Hypertension] Order hemoglobin A1c.',
      'plan Advised less salt.',
    );

    expect(bodies[2].split(/\n+/)).toEqual([
      '1. Hypertension',
      '• Stop glipizide.',
      '• Recommended less salt.',
      '2. Diabetes',
      '• Order hemoglobin A1c.',
    ]);
  });
});

it('keeps a procedure that was done apart from advice about it', () => {
  expect(
    linesOf('Performed Epley maneuver.', 'Advised the Epley maneuver at home.'),
  ).toHaveLength(2);
});

describe('a line of the plan', () => {
  it('holds several pieces of advice only if each is short', () => {
    expect(
      linesOf(
        'Advised rest.',
        'Advised ice.',
        'Advised keeping the leg raised when sitting.',
      ),
    ).toEqual([
      '• Recommended rest and ice.',
      '• Recommended keeping the leg raised when sitting.',
    ]);
  });

  it.each([
    ['Follow up in 14 days.', 'Follow up in 2 weeks.', 'Follow up in 14 days.'],
    ['Order A1c today.', 'Order fasting A1c.', 'Order fasting A1c today.'],
  ])('joins "%s" and "%s"', (first, second, both) => {
    expect(linesOf(first, second)).toEqual([`• ${both}`]);
  });
});
