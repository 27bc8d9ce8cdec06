import type { Line } from '../../findings/finding';
import { settled } from '../checkFindings';
import type { Claim } from '../claim';
import { isOutsideVisit } from '../talk/interruptions';
import { isClinician } from '../talk/passage';
import { tidied } from '../tidy';
import { recoverNoAllergies, recoverReaction } from './allergies';
import { recoverComplaints } from './complaints';
import { recoverDiagnoses } from './diagnoses';
import { recoverDrugs } from './drugs';
import { recoverExamination } from './examination';
import { recoverFoundProblem } from './foundProblems';
import { recoverKeptForm } from './keptForm';
import { recoverNextVisit, recoverOrders, recoverPrecaution } from './plans';
import { recoverPregnancy } from './pregnancy';
import type { Recovery } from './recovered';
import { recoverOrganTrouble, recoverRedFlags } from './redFlags';
import { recoverSide } from './side';
import { recoverPressure, recoverValues } from './values';

const RECOVERIES: Recovery[] = [
  recoverRedFlags,
  recoverPregnancy,
  recoverValues,
  recoverPressure,
  recoverFoundProblem,
  recoverDiagnoses,
  recoverOrders,
  recoverNextVisit,
  recoverPrecaution,
  recoverExamination,
  recoverDrugs,
  recoverKeptForm,
  recoverNoAllergies,
  recoverReaction,
  recoverComplaints,
  recoverOrganTrouble,
  recoverSide,
];

/** A line is held against the claims within this many lines, about half an hour of talk. */
const REACH = 500;
/** Those claims are picked out once for this many lines. */
const STRIDE = 100;

/**
 * Reads the talk for what the writer left out. What is plain joins the claims,
 * through the same checks; what is less so is returned as `heard`.
 */
export function recoverMissed(
  written: Claim[],
  lines: Line[],
): { claims: Claim[]; heard: Claim[] } {
  const claims = [...written];
  const heard: Claim[] = [];
  const claimsNear = (index: number) =>
    claims.filter(({ last }) => Math.abs(last - index) <= REACH);
  let near: Claim[] = [];
  for (const [index, { text }] of lines.entries()) {
    if (index % STRIDE === 0) near = claimsNear(index);
    if (isOutsideVisit(lines, index)) continue;
    const byClinician = isClinician(lines, index);
    for (const recover of RECOVERIES) {
      for (const { sure, ...found } of recover({
        lines,
        index,
        text,
        byClinician,
        claims: near,
      })) {
        const current = claims.findLast(
          ({ problem, last }) => problem && last <= index,
        );
        const problem = found.problem ?? current?.problem ?? null;
        const checked = tidied({ ...found, problem }).flatMap((it) =>
          settled(it, lines),
        );
        const sound = checked.filter(({ doubt }) => !doubt);
        const into = sure ? claims : heard;
        const place = into.findLastIndex(({ first }) => first <= index) + 1;
        into.splice(place, 0, ...sound);
        if (sure && sound.length > 0) near = claimsNear(index);
      }
    }
  }
  return { claims, heard };
}
