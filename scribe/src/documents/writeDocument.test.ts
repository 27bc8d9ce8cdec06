import {
  documentBlocks,
  READY_TEMPLATES,
  SOAP_TEMPLATE,
  type DocumentKind,
  type FactKind,
  type Note,
} from '@chartwren/core';
import { describe, expect, it } from 'vitest';
import { changeNote } from '../note/changeNote';
import { patientInstructions } from './patientInstructions';
import { noteOfFacts, previewTemplate } from './previewTemplate';
import { todosOf } from './todos';
import { writeDocument } from './writeDocument';

const fact = (kind: FactKind, text: string, problem: string | null = null) => ({
  kind,
  text,
  problem,
  evidence: [0],
});

const note = noteOfFacts(
  [
    fact('reason', 'Ankle swelling.'),
    fact('medication', 'Takes amlodipine 10 mg daily.'),
    fact('allergy', 'Allergic to penicillin (hives).'),
    fact('social', 'Going through a divorce.'),
    fact('exam', 'Blood pressure 150/90.'),
    fact('diagnosis', '', 'Hypertension'),
    fact('plan', 'Stop amlodipine.', 'Hypertension'),
    fact('plan', 'Start losartan 50 mg once daily.', 'Hypertension'),
    fact('suspected', 'Possible heart failure.', 'Heart failure'),
    fact('plan', 'Order an echocardiogram.', 'Heart failure'),
    fact('plan', 'Refer to cardiology.', 'Heart failure'),
    fact('plan', 'If swelling persists, start furosemide.', 'Heart failure'),
    fact(
      'plan',
      'Advised to stay off work for 3 days because of heart failure.',
      'Heart failure',
    ),
    fact('plan', 'Follow up in 2 weeks.'),
    fact('plan', 'Call 911 if chest pain develops.'),
  ],
  SOAP_TEMPLATE,
);

function write(kind: DocumentKind, from = note, details = {}) {
  return writeDocument(kind, from, {
    recipient: '',
    reason: '',
    clinician: 'Dr. Ellery',
    date: '2027-01-07',
    ...details,
  });
}

function edited(from: string, to: string): Note {
  const { key: sectionKey, body, revision: baseRevision } = note.sections[2]!;
  return changeNote(note, {
    type: 'editSection',
    sectionKey,
    baseRevision,
    body: body.replace(from, to),
  });
}

describe('patient instructions', () => {
  it('hold the plan in plain words, and nothing else', () => {
    const blocks = documentBlocks(write('instructions')).map(
      ({ heading, text }) => [heading, text],
    );
    expect(blocks).toEqual([
      [
        'What we saw you for',
        expect.stringContaining('• Heart failure (not yet certain).'),
      ],
      ['Medicines to start', '• Start losartan 50 mg once a day.'],
      ['Medicines to stop', '• Stop amlodipine.'],
      ['What to do', '• Stay off work for 3 days because of heart failure.'],
      ['Tests and care we ordered', '• An echo (a heart scan).'],
      ['Who else you will see', '• We are sending you to the heart clinic.'],
      [
        'What may come next',
        '• If swelling goes on, the plan is to start furosemide.',
      ],
      ['Your next visit', '• Come back in 2 weeks.'],
      ['When to get help', '• Call 911 if chest pain develops.'],
    ]);
  });

  it.each([
    [
      'Increase metformin to 1,000 mg BID.',
      'Medicines to change',
      'Raise metformin to 1,000 mg twice a day.',
    ],
    [
      'Hold warfarin for 5 days.',
      'Medicines to change',
      'Pause warfarin for 5 days.',
    ],
    [
      'Switch lisinopril to losartan 25 mg',
      'Medicines to change',
      'Switch lisinopril to losartan 25 mg.',
    ],
    [
      'lorazepam 0.5 mg po q8h prn',
      'Medicines to start',
      'Lorazepam 0.5 mg by mouth every 8 hours as needed.',
    ],
    [
      'Continue aspirin 81 mg daily.',
      'Medicines to keep taking',
      'Stay on aspirin 81 mg daily.',
    ],
    ['Do not start amoxicillin.', 'What to do', 'Do not start amoxicillin.'],
    [
      'Advised not to stop prednisone.',
      'What to do',
      'Do not stop prednisone.',
    ],
    [
      'Declined atorvastatin.',
      'What we talked about',
      'You said no to atorvastatin.',
    ],
    [
      'Consider sertraline.',
      'What may come next',
      'We may think about sertraline.',
    ],
  ])('put %j under %s', (text, heading, line) => {
    expect(patientInstructions([fact('plan', text)])).toBe(
      `${heading}\n• ${line}`,
    );
  });

  it('follow an edit of the note', () => {
    const instructions = write('instructions', edited('50 mg', '25 mg'));
    expect(instructions).toContain(
      'Medicines to start\n• Start losartan 25 mg once a day.',
    );
    expect(instructions).not.toContain('50 mg');
  });

  it('leave out a sentence while it is marked', () => {
    const marked = structuredClone(note);
    marked.sections[2]!.sentences.find(({ text }) =>
      text.includes('losartan'),
    )!.supported = false;
    expect(write('instructions', marked)).not.toContain('losartan');
  });
});

describe('a referral letter', () => {
  it('takes its reason from the note, and keeps private matters out', () => {
    const letter = write('referral');
    expect(letter).toMatch(/^Dear Colleague,/);
    expect(letter).toContain(
      'Reason for referral: Heart failure (suspected). I am referring to cardiology.',
    );
    expect(letter).toMatch(
      /Medications\n• Losartan 50 mg once daily\n\nAllergies\n• Penicillin/,
    );
    expect(letter).not.toContain('divorce');
  });

  it('leaves a blank where nobody gave a reason', () => {
    const unreferred = edited('Refer to cardiology.', '');
    expect(write('referral', unreferred)).toContain('Reason for referral: ***');
    expect(
      write('referral', unreferred, { reason: 'Second opinion' }),
    ).toContain('Reason for referral: Second opinion');
  });
});

it('gives work or school the date and the limits, but no diagnosis', () => {
  expect(write('absence').split('\n\n')).toEqual([
    'To whom it may concern,',
    'This patient was seen on January 7, 2027.',
    'Medical advice\n• Advised to stay off work for 3 days.',
    'Sincerely,\nDr. Ellery',
  ]);
});

it('lists as To do what was promised, and not what hangs on an "if"', () => {
  expect(
    todosOf(note)
      .map(({ kind, text }) => `${kind}: ${text}`)
      .sort(),
  ).toEqual([
    'order: Order an echocardiogram.',
    'prescription: Start losartan 50 mg once daily.',
    'referral: Refer to cardiology.',
  ]);
});

it.each(READY_TEMPLATES)('previews $name with nothing left out', (template) => {
  const { sections, leftOut } = previewTemplate(template);
  expect(sections.map(({ body }) => body).join()).toContain('losartan 50 mg');
  expect(leftOut).toEqual([]);
});
