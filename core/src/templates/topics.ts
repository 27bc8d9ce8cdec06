import { z } from 'zod';
import type { Fact, FactKind } from '../notes/fact';
import { CUES } from './topicCues';

interface TopicRule {
  /** The kinds of fact that can be about it. */
  kinds: FactKind[];
  /** Words that such a fact must hold. Without them, it takes whole kinds. */
  cue?: RegExp;
}

const TOLD: FactKind[] = ['story', 'negative', 'history', 'social'];
const DAILY_LIFE: FactKind[] = ['social', 'story', 'negative'];

/**
 * What a section can collect. Where a fact is about several topics, the one
 * listed first is the most specific.
 */
const TOPICS = {
  risk: { kinds: [...TOLD, 'exam', 'reasoning'], cue: CUES.risk },
  advanceCare: { kinds: [...TOLD, 'plan'], cue: CUES.advanceCare },
  immunizations: { kinds: ['history', 'story', 'plan'], cue: CUES.vaccines },
  screening: {
    kinds: ['history', 'story', 'result', 'plan'],
    cue: CUES.screening,
  },
  birth: { kinds: ['history', 'story'], cue: CUES.birth },
  surgeries: { kinds: ['history'], cue: CUES.surgeries },
  admissions: { kinds: ['history'], cue: CUES.admissions },
  obstetric: { kinds: TOLD, cue: CUES.obstetric },
  psychiatric: { kinds: ['history'], cue: CUES.psychiatric },
  sexual: { kinds: TOLD, cue: CUES.sexual },
  tobacco: { kinds: ['social', 'history'], cue: CUES.tobacco },
  alcohol: { kinds: ['social', 'history'], cue: CUES.alcohol },
  drugUse: { kinds: ['social', 'history'], cue: CUES.drugUse },
  exposures: { kinds: DAILY_LIFE, cue: CUES.exposures },
  homeReadings: { kinds: ['story', 'result'], cue: CUES.homeReadings },
  adherence: {
    kinds: ['story', 'negative', 'medication'],
    cue: CUES.adherence,
  },
  treatmentsTried: { kinds: ['story'], cue: CUES.treatmentsTried },
  injury: { kinds: ['story'], cue: CUES.injury },
  pain: { kinds: ['story'], cue: CUES.pain },
  worries: { kinds: ['story'], cue: CUES.worries },
  development: { kinds: [...TOLD, 'exam'], cue: CUES.development },
  function: { kinds: DAILY_LIFE, cue: CUES.function },
  sleep: { kinds: DAILY_LIFE, cue: CUES.sleep },
  diet: { kinds: ['social', 'story'], cue: CUES.diet },
  elimination: { kinds: DAILY_LIFE, cue: CUES.elimination },
  mood: { kinds: DAILY_LIFE, cue: CUES.mood },
  exercise: { kinds: ['social'], cue: CUES.exercise },
  work: { kinds: ['social'], cue: CUES.work },
  home: { kinds: ['social'], cue: CUES.home },

  growth: { kinds: ['exam', 'result'], cue: CUES.growth },
  vitals: { kinds: ['exam'], cue: CUES.vitals },
  scores: { kinds: ['result', 'exam'], cue: CUES.scores },
  mentalStatus: { kinds: ['exam'], cue: CUES.mentalStatus },
  heartExam: { kinds: ['exam'], cue: CUES.heart },
  lungExam: { kinds: ['exam'], cue: CUES.lungs },
  abdomenExam: { kinds: ['exam'], cue: CUES.abdomen },
  eyeExam: { kinds: ['exam'], cue: CUES.eyes },
  headExam: { kinds: ['exam'], cue: CUES.head },
  nerveExam: { kinds: ['exam'], cue: CUES.nerves },
  skinExam: { kinds: ['exam'], cue: CUES.skin },
  jointExam: { kinds: ['exam'], cue: CUES.joints },
  imaging: { kinds: ['result'], cue: CUES.imaging },
  labs: { kinds: ['result'], cue: CUES.labs },

  consent: { kinds: ['plan'], cue: CUES.consent },
  procedures: { kinds: ['plan'], cue: CUES.procedures },
  precautions: { kinds: ['plan'], cue: CUES.precautions },
  followUp: { kinds: ['plan'], cue: CUES.followUp },
  referrals: { kinds: ['plan'], cue: CUES.referrals },
  orders: { kinds: ['plan'], cue: CUES.orders },
  restrictions: { kinds: ['plan'], cue: CUES.restrictions },
  prescriptions: { kinds: ['plan'], cue: CUES.prescriptions },
  advice: { kinds: ['plan'], cue: CUES.advice },

  reason: { kinds: ['reason'] },
  story: { kinds: ['story'] },
  negatives: { kinds: ['negative'] },
  history: { kinds: ['history'] },
  medications: { kinds: ['medication'] },
  allergies: { kinds: ['allergy'] },
  family: { kinds: ['family'] },
  social: { kinds: ['social'] },
  exam: { kinds: ['exam'] },
  results: { kinds: ['result'] },
  diagnoses: { kinds: ['diagnosis', 'suspected'] },
  reasoning: { kinds: ['reasoning', 'suspected'] },
  plan: { kinds: ['plan'] },
  summary: { kinds: ['reason', 'diagnosis', 'suspected'] },
} satisfies Record<string, TopicRule>;

export type Topic = keyof typeof TOPICS;

export const ALL_TOPICS = Object.keys(TOPICS) as Topic[];

export const topicSchema = z.enum(ALL_TOPICS);

export function topicKinds(topic: Topic): FactKind[] {
  return TOPICS[topic].kinds;
}

/** A broad topic takes every fact of its kinds. */
export function isBroadTopic(topic: Topic): boolean {
  return !('cue' in TOPICS[topic]);
}

/** What a fact is about, the most specific topic first. */
export function topicsOf({ kind, text }: Pick<Fact, 'kind' | 'text'>): Topic[] {
  return ALL_TOPICS.filter((topic) => {
    const { kinds, cue }: TopicRule = TOPICS[topic];
    return kinds.includes(kind) && (cue?.test(text) ?? true);
  });
}
