import {
  SOAP_TEMPLATE,
  suggestCode,
  toTranscript,
  type Utterance,
  type VisitDetail,
} from '@chartwren/core';

/** What was said, and what was written of it in each section. */
const LINES = [
  [
    'patient',
    'I have had a dry cough for three days.',
    'Reports a dry cough for 3 days.',
  ],
  ['clinician', 'Your lungs sound clear.', 'Lungs are clear.'],
  [
    'clinician',
    'Come back in a week if it has not settled.',
    'Return in 1 week if the cough persists.',
  ],
] as const;

/** The note that the in-memory server gives every recording. */
export function sampleDraft(): Partial<VisitDetail> {
  const utterances = LINES.map(([role, text], index): Utterance => {
    const speaker = role === 'patient' ? 0 : 1;
    return { speaker, role, text, start: index * 4, end: index * 4 + 3 };
  });
  const sections = SOAP_TEMPLATE.sections.map(({ key, title, order }) => {
    const text = LINES[order]?.[2] ?? '';
    const sentence = {
      text,
      evidence: [order],
      supported: true,
      doubt: null,
      origin: 'generated' as const,
      facts: [],
    };
    const unedited = { revision: 0, edited: false, offered: null };
    return {
      key,
      title,
      order,
      body: text,
      sentences: [sentence],
      ...unedited,
    };
  });
  const cough = { code: 'R05.1', label: 'Acute cough' };

  return {
    status: 'draft',
    transcript: toTranscript(utterances),
    codes: [suggestCode({ system: 'ICD-10-CM', ...cough }, [0])],
    note: {
      sections,
      assessmentPlan: LINES[2][2],
      problems: ['Cough'],
      allergies: [],
      medications: [],
      familyHistory: [],
      stoppedMedications: [],
      listEdits: [],
      omissions: [],
      notices: [],
      template: SOAP_TEMPLATE,
      revision: 0,
      editedAt: new Date().toISOString(),
    },
  };
}
