import { PRESENT, type Wording } from './wording';

/** Each of the first words before each of the second. */
function pairs(firsts: string, seconds: string): string {
  return firsts
    .split(',')
    .flatMap((first) =>
      seconds.split(',').map((second) => `${first.trim()} ${second.trim()}`),
    )
    .join();
}

const VISIT = 'visit, appointment, review, consultation, attendance, contact';

/** Words whose sense a neighbour decides: a known problem, the main problem. */
export const QUALIFIED: Wording[] = [
  {
    says: [
      pairs('main, chief, primary, principal', 'problem, issue, reason'),
      pairs(
        'reason for, reason for today, reason for this, purpose of, purpose of today, purpose of this',
        VISIT,
      ),
      pairs('referral', 'reason, question'),
      pairs(
        'why is, why are, why did, why has, why have, why was, why were',
        'patient, they, you, we seeing',
      ),
      pairs('visit, referred, attended, attending, came', 'for'),
    ].join(),
    means: ['reason'],
    beside: { plan: [], diagnoses: [] },
  },
  {
    says: [
      pairs('since last, since previous', VISIT),
      pairs('recent, present, current, problem, complaint, its', 'history'),
      pairs(
        'detail of, description of, account of, course of',
        'problem, illness, complaint',
      ),
      pairs('how has, how have', 'it, thing, patient, they, you'),
      'leading up',
    ].join(),
    means: PRESENT,
  },
  {
    says:
      pairs(
        'symptom, system',
        'not present, not reported, absent, ruled out, check',
      ) + ',review of body system',
    means: ['negatives'],
  },
  {
    says:
      pairs(
        `known, existing, chronic, long term, longstanding, old, past, previous,
      prior, established, medical, health, past medical, existing health`,
        'problem, issue, condition, illness',
      ) +
      ',' +
      pairs('chronic, established, existing, previous', 'diagnosis, health'),
    means: ['history'],
    beside: { family: [], plan: [], diagnoses: [] },
  },
  {
    says: pairs(
      'past surgical, previous surgical, prior surgical',
      'procedure',
    ),
    means: ['surgeries'],
  },
  {
    says:
      pairs(
        'existing, ongoing, regular, usual, long term, present',
        'prescription, treatment, therapy',
      ) + ',prescription history',
    means: ['medications'],
    beside: { plan: ['prescriptions'] },
  },
  {
    says:
      pairs(
        'reason to, when should i, when should you, when should they',
        'call, worry, seek, get help',
      ) +
      ',' +
      pairs('warning, red flag, emergency', 'symptom, advice, instruction') +
      ',reason to return,sign to look for',
    means: ['precautions'],
    beside: { story: ['negatives'], negatives: ['negatives'] },
  },
  { says: 'review plan, plan for follow up, see us next', means: ['followUp'] },
  { says: 'exam result, result of exam', means: ['exam'] },
  {
    says: pairs(
      'what we are, what we will be, what is being, what will we, what will be, what should we',
      'do, doing, done',
    ),
    means: ['plan'],
  },
];
