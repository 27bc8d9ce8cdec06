import type { Finding, Line } from '../findings/finding';
import { checkAllergy } from './rules/allergy';
import { checkCertainty, checkHistory } from './rules/certainty';
import { checkCondition, checkFollowUp, checkOrder } from './rules/condition';
import { checkAnswer, checkDenial, checkRefusal } from './rules/denial';
import { checkDosage } from './rules/dosage';
import { checkDrug } from './rules/drug';
import type { Check, Fault } from './rules/fault';
import { checkFrequency } from './rules/frequency';
import { checkNegation } from './rules/negation';
import { checkNumbers } from './rules/number';
import { checkOwner } from './rules/owner';
import { checkPrescription } from './rules/prescription';
import { checkProblemName } from './rules/problemName';
import { checkSex } from './rules/sex';
import { checkSide } from './rules/side';
import { checkCommand, checkSpeaker } from './rules/source';
import { checkWording } from './rules/wording';
import { checkSense, checkWorth } from './rules/worth';

/** Whether it belongs at all comes first, then what could do the most harm. */
const CHECKS: Check[] = [
  checkCommand,
  checkWorth,
  checkSpeaker,
  checkOwner,
  checkDrug,
  checkAllergy,
  checkPrescription,
  checkDosage,
  checkFrequency,
  checkNumbers,
  checkSide,
  checkSex,
  checkProblemName,
  checkCertainty,
  checkHistory,
  checkCondition,
  checkFollowUp,
  checkOrder,
  checkSense,
  checkDenial,
  checkRefusal,
  checkAnswer,
  checkNegation,
  checkWording,
];

/** What is wrong with a finding, held against its lines and their neighbours. */
export function faultsOf(finding: Finding, lines: Line[]): Fault[] {
  return CHECKS.flatMap((check) => check(finding, lines) ?? []);
}
