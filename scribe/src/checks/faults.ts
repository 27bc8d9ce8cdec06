import type { Finding, Line } from '../findings/finding';
import { checkAllergy } from './rules/allergy';
import {
  checkCertainty,
  checkControl,
  checkHistory,
  checkLeaning,
  checkRuledOut,
} from './rules/certainty';
import { checkCondition } from './rules/condition';
import {
  checkAnswer,
  checkDenial,
  checkEcho,
  checkRefusal,
} from './rules/denial';
import { checkDosage } from './rules/dosage';
import { checkDrug } from './rules/drug';
import { checkExamination } from './rules/examination';
import { checkFamily } from './rules/family';
import type { Check, Fault } from './rules/fault';
import { checkFrequency, checkSharedFrequency } from './rules/frequency';
import { checkGossip } from './rules/gossip';
import { checkHyperbole } from './rules/hyperbole';
import { checkIntolerance } from './rules/intolerance';
import { checkKinship } from './rules/kinship';
import {
  checkMeasure,
  checkResult,
  checkVital,
  checkWhoseVital,
} from './rules/measure';
import { checkNegation } from './rules/negation';
import { checkNumbers } from './rules/number';
import { checkAge, checkTrend } from './rules/numberSense';
import { checkOrder } from './rules/order';
import { checkOutcome } from './rules/outcome';
import { checkOwner } from './rules/owner';
import { checkPrescription } from './rules/prescription';
import { checkProblemName } from './rules/problemName';
import { checkReaction } from './rules/reaction';
import { checkSex } from './rules/sex';
import { checkSide } from './rules/side';
import { checkCommand, checkSpeaker } from './rules/source';
import { checkSpelling } from './rules/spelling';
import { checkWording } from './rules/wording';
import { checkSense, checkWorth } from './rules/worth';

/** Whether it belongs at all comes first, then what could do the most harm. */
const CHECKS: Check[] = [
  checkCommand,
  checkSpelling,
  checkWorth,
  checkHyperbole,
  checkSpeaker,
  checkExamination,
  checkOwner,
  checkGossip,
  checkKinship,
  checkFamily,
  checkDrug,
  checkReaction,
  checkIntolerance,
  checkAllergy,
  checkPrescription,
  checkDosage,
  checkFrequency,
  checkSharedFrequency,
  checkNumbers,
  checkTrend,
  checkAge,
  checkMeasure,
  checkVital,
  checkResult,
  checkWhoseVital,
  checkSide,
  checkSex,
  checkProblemName,
  checkCertainty,
  checkLeaning,
  checkRuledOut,
  checkControl,
  checkHistory,
  checkCondition,

  checkOrder,
  checkSense,

  checkDenial,
  checkRefusal,
  checkAnswer,
  checkEcho,
  checkNegation,
  checkOutcome,
  checkWording,
];

/** What is wrong with a finding, held against its lines and their neighbours. */
export function faultsOf(finding: Finding, lines: Line[]): Fault[] {
  return CHECKS.flatMap((check) => check(finding, lines) ?? []);
}
