import type { NoteTemplate } from './template';

type Row = [key: string, title: string, instruction: string];

function template(name: string, rows: Row[]): NoteTemplate {
  return {
    name,
    sections: rows.map(([key, title, instruction], order) => ({
      key,
      title,
      instruction,
      order,
    })),
  };
}

const SUBJECTIVE: Row = [
  'subjective',
  'Subjective',
  'Reason for the visit, present illness and pertinent negatives, then past history, medications, allergies, family and social history.',
];
const OBJECTIVE: Row = [
  'objective',
  'Objective',
  'Vital signs, exam findings and results.',
];
const ASSESSMENT_PLAN: Row = [
  'assessmentPlan',
  'Assessment & Plan',
  'By problem: diagnosis, reasoning, medication changes, orders, advice and follow-up.',
];
const COMPLAINT: Row = ['complaint', 'Chief complaint', 'In one line.'];
const ILLNESS: Row = [
  'presentIllness',
  'History of present illness',
  'Onset, course and symptoms, as a paragraph.',
];
const PAST: Row = ['pastHistory', 'Past medical history', 'As a list.'];
const DRUGS: Row = ['medications', 'Medications and allergies', 'As a list.'];
const FAMILY: Row = ['familyHistory', 'Family history', 'As a list.'];
const SOCIAL: Row = [
  'socialHistory',
  'Social history',
  'Home, work and habits.',
];
const BACKGROUND: Row = [
  'background',
  'Background',
  'Past medical, family and social history.',
];
const EXAM: Row = ['exam', 'Physical exam', 'One finding per line.'];
const RESULTS: Row = ['results', 'Results', 'Labs and imaging, as a list.'];

export const SOAP_TEMPLATE = template('SOAP', [
  SUBJECTIVE,
  OBJECTIVE,
  ASSESSMENT_PLAN,
]);

/** Each has a place for every kind of fact. */
export const READY_TEMPLATES: NoteTemplate[] = [
  SOAP_TEMPLATE,
  template('APSO', [ASSESSMENT_PLAN, SUBJECTIVE, OBJECTIVE]),
  template('History and physical', [
    COMPLAINT,
    ILLNESS,
    PAST,
    ['surgicalHistory', 'Past surgical history', 'As a list.'],
    ['medications', 'Medications', 'Current medications, as a list.'],
    ['allergies', 'Allergies', 'With the reaction, as a list.'],
    FAMILY,
    SOCIAL,
    ['systems', 'Review of systems', 'Symptoms asked about and denied.'],
    ['vitals', 'Vital signs', 'As a paragraph.'],
    EXAM,
    RESULTS,
    ASSESSMENT_PLAN,
  ]),
  template('Follow-up', [
    [
      'interval',
      'Interval history',
      'Reason for the visit, symptoms since the last visit and pertinent negatives.',
    ],
    DRUGS,
    BACKGROUND,
    OBJECTIVE,
    ASSESSMENT_PLAN,
    ['followUp', 'Follow-up', 'When to return, and warning signs.'],
  ]),
  template('Annual wellness', [
    [
      'concerns',
      'Concerns today',
      'Reason for the visit, symptoms and pertinent negatives.',
    ],
    PAST,
    DRUGS,
    FAMILY,
    SOCIAL,
    ['function', 'Function and mood', 'Daily activities, falls and mood.'],
    ['prevention', 'Screening and immunizations', 'As a list.'],
    ['advanceCare', 'Advance care planning', 'As a paragraph.'],
    OBJECTIVE,
    ASSESSMENT_PLAN,
  ]),
  template('Well-child', [
    [
      'interval',
      'Interval history',
      'Reason for the visit, symptoms and pertinent negatives.',
    ],
    ['routines', 'Feeding, elimination and sleep', 'As a paragraph.'],
    ['development', 'Development', 'Milestones, as a list.'],
    BACKGROUND,
    DRUGS,
    ['growth', 'Growth and vital signs', 'As a list.'],
    ['exam', 'Physical exam and results', 'One finding per line.'],
    ['immunizations', 'Immunizations', 'As a list.'],
    ASSESSMENT_PLAN,
    ['guidance', 'Anticipatory guidance', 'As a list.'],
  ]),
  template('Psychiatry', [
    COMPLAINT,
    ILLNESS,
    ['psychiatricHistory', 'Past psychiatric history', 'As a paragraph.'],
    ['substances', 'Substance use', 'Tobacco, alcohol and drug use.'],
    DRUGS,
    BACKGROUND,
    ['mentalStatus', 'Mental status exam', 'One finding per line.'],
    ['measures', 'Physical findings and results', 'With rating scales.'],
    ['risk', 'Risk assessment', 'Suicide, self-harm and access to means.'],
    ASSESSMENT_PLAN,
  ]),
  template('Orthopedic', [
    COMPLAINT,
    [
      'presentIllness',
      'History of present illness',
      'Mechanism of injury, symptoms and course, as a paragraph.',
    ],
    ['treatmentsTried', 'Treatment to date', 'As a paragraph.'],
    BACKGROUND,
    DRUGS,
    EXAM,
    ['results', 'Imaging and other results', 'As a list.'],
    ASSESSMENT_PLAN,
    ['restrictions', 'Activity and work status', 'As a list.'],
  ]),
  template('Procedure', [
    [
      'indication',
      'Indication',
      'Reason for the visit, symptoms and pertinent negatives, as a paragraph.',
    ],
    BACKGROUND,
    DRUGS,
    ['findings', 'Findings', 'Vital signs, exam findings and results.'],
    ['diagnosis', 'Assessment', 'Diagnosis and reasoning, by problem.'],
    ['consent', 'Consent', 'Risks and benefits, as discussed.'],
    ['procedure', 'Procedure', 'What was done today, as a paragraph.'],
    ['aftercare', 'Aftercare and plan', 'As a list.'],
  ]),
];
