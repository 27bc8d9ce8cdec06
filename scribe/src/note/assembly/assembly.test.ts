import { placeFacts, SOAP_TEMPLATE } from '@chartwren/core';
import { describe, expect, it } from 'vitest';
import { fileByProblem } from './filing';
import { mergeRepeats } from './repeats';
import { sectionText } from './sectionText';

/** Each line is "kind [Problem] Sentence.", with "?" after the kind when marked. */
function assembled(...lines) {
  const checked = lines.map((line, at) => {
    const [, kind, mark, problem = null, text] =
      /^(\w+)(\??) (?:\[(.+?)\] ?)?(.*)$/.exec(line);
    return {
      kind,
      problem,
      text,
      evidence: [at],
      doubt: mark ? 'Not said' : null,
    };
  });
  const facts = mergeRepeats(fileByProblem(checked));
  const sections = placeFacts(SOAP_TEMPLATE, facts).sections.map((placed) =>
    sectionText(placed, facts),
  );
  const sentences = sections.flatMap((section) => section.sentences);
  return {
    sentences,
    texts: sentences.map(({ text }) => text),
    bodies: sections.map(({ body }) => body),
  };
}

const textsOf = (kind, findings) =>
  assembled(...findings.map((it) => `${kind} ${it}`)).texts;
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
    ['No prior migraines.', 'She reports no prior migraines.'],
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
    ['Husband has a cold; wears a mask.', 'Husband has a cold; wears a mask.'],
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
      'The patient fell off a ladder.',
      'The pain is sharp and constant.',
      'The patient is worried about a fracture.',
    ]);
    expect(sentences[1].evidence).toEqual([0, 2]);
    expect(sentences[3].facts).toHaveLength(2);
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
    ).toEqual(['She denies fever, nausea or rash.']);
    expect(
      ofHer('negative', ['Denies appetite or skin changes.', 'Denies cough.']),
    ).toEqual(['She denies cough, and denies appetite or skin changes.']);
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

describe('the exam and results', () => {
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
      'Physical exam: Pain with flexion and with extension. Kneecap hurts on palpation.\n\n' +
        'Results: X-ray shows a small cyst. No fracture.',
      'Not discussed.',
    ]);
  });
});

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
    ).toEqual(['Asthma', 'This is mild and well controlled.']);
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

    expect(textsOf('plan', plan)).toEqual([
      'Start naproxen 500 mg twice daily for 5 days.',
      'Advised taking naproxen with food.',
      'Order an ultrasound.',
      'If positive, refer to urology.',
      'The patient was advised to rest.',
      'Follow up in 1 week.',
      'Call if fever develops or for vomiting.',
    ]);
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
      '• Advised less salt.',
      '2. Diabetes',
      '• Order hemoglobin A1c.',
    ]);
  });
});
