import {
  ASSESSMENT,
  BACKGROUND,
  OBJECTIVE,
  SUBJECTIVE,
  type Wording,
} from './wording';

export const WHOLE_PARTS: Wording[] = [
  {
    says: `subjective, subj, s, patient report, patient reported, anamnesis,
      what the patient said, what the patient says, what the patient told,
      what you told, what you said, client report, self report`,
    means: SUBJECTIVE,
  },
  {
    says: 'history, clinical history, patient history, case history',
    means: SUBJECTIVE,
    open: true,
    weak: true,
  },
  {
    says: `background, bg, context, relevant history, pertinent history,
      other history, additional history, about you, risk factor`,
    means: BACKGROUND,
    open: true,
    weak: true,
  },
  { says: 'pfsh, pmfsh, pmfs', means: ['history', 'family', 'social'] },
  { says: 'objective, obj, o, objective data', means: OBJECTIVE },
  {
    says: `finding, found, what we saw, what i saw, what i observed, sign,
      measure`,
    means: OBJECTIVE,
    open: true,
    weak: true,
  },
  {
    says: 'ap, assessment plan, problem oriented plan, problem based plan',
    means: [...ASSESSMENT, 'plan'],
  },
  {
    says: `mdm, medical decision making, decision making, ed course,
      clinical decision making, hospital course`,
    means: [...ASSESSMENT, 'plan'],
    open: true,
  },
  {
    says: `summary, overview, synopsis, one liner, at a glance, key point,
      bottom line, tldr, recap, headline, takeaway, snapshot`,
    means: ['summary'],
    open: true,
    weak: true,
  },
  {
    says: `note, everything else, anything else, whole visit, entire visit,
      miscellaneous, misc, comment, additional information, other information,
      encounter, remark, progress note, soap, h and p, consultation note`,
    means: [...SUBJECTIVE, ...OBJECTIVE, ...ASSESSMENT, 'plan'],
    open: true,
    weak: true,
  },
];
