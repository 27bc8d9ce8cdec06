import type { Utterance } from '@chartwren/core';
import { withAfterthoughts } from '../checks/afterthoughts';
import { withoutBorrowedHistory } from '../checks/borrowed';
import { checkFindings } from '../checks/checkFindings';
import type { Claim } from '../checks/claim';
import {
  withoutEchoes,
  withoutRivalValues,
  withSidesCompared,
} from '../checks/consistency';
import {
  withAllergiesJoined,
  withContradictionsMarked,
} from '../checks/contradictions';
import { applyCorrections } from '../checks/corrections';
import { withDrugFates } from '../checks/drugFates';
import { withHearingDoubts } from '../checks/hearing';
import {
  withPlacesNamed,
  withSidesCorrected,
  withSidesNamed,
} from '../checks/places';
import { reconcileDrugs } from '../checks/reconcile';
import { recoverMissed } from '../checks/recovery/recover';
import { withDrugsNamed } from '../checks/references';
import { withRefusals } from '../checks/refusals';
import { withSoftenedDiagnoses } from '../checks/softened';
import { withoutGuesses } from '../checks/risk/guesses';
import { withRisksMarked } from '../checks/risk/risks';
import { withSpeakerNamed } from '../checks/talk/ownWords';
import { withThinGroundMarked } from '../checks/thinGround';
import { withTreatedProblems } from '../checks/treated';
import {
  withClosedWound,
  withHeadingsDeclared,
  withVisitProblem,
  withWellVisitNamed,
} from '../checks/unnamedProblems';
import { withStopNamed } from '../checks/unnamedStop';
import type { Finding, Line } from '../findings/finding';
import { toLines } from '../findings/lines';
import { fileByProblem } from './assembly/filing';
import type { CheckedFact } from './assembly/pieces';
import { mergeRepeats } from './assembly/repeats';
import { withSubjects, withWorriesNamed } from './assembly/subjects';

/** The passes that weigh each claim against the others, in order. */
const WHOLE_VISIT: ((claims: Claim[], lines: Line[]) => Claim[])[] = [
  withoutBorrowedHistory,
  applyCorrections,
  withAfterthoughts,
  withRefusals,
  withDrugFates,
  withStopNamed,
  reconcileDrugs,
  withHeadingsDeclared,
  withClosedWound,
  withVisitProblem,
  withSidesCorrected,
  withSidesCompared,
  withPlacesNamed,
  withSidesNamed,
  withoutRivalValues,
  withoutEchoes,
  withContradictionsMarked,
  withSoftenedDiagnoses,
  withTreatedProblems,
  withWellVisitNamed,
  withSubjects,
  withWorriesNamed,
  withThinGroundMarked,
  withRisksMarked,
  withAllergiesJoined,
];

function toFact(claim: Claim, lines: Line[]): CheckedFact {
  const { kind, text, problem, doubt, first, last } = withSpeakerNamed(
    claim,
    lines,
  );
  const cited = lines.slice(first, last + 1).map(({ utterance }) => utterance);
  return { kind, text, problem, evidence: [...new Set(cited)], doubt };
}

/** The facts for the note, and those that were heard but are less sure. */
export function gatherFacts(
  utterances: Utterance[],
  findings: Finding[],
): { facts: CheckedFact[]; heard: CheckedFact[] } {
  const lines = toLines(utterances);
  const checked = withoutGuesses(
    withDrugsNamed(checkFindings(findings, lines), lines),
  );
  const { claims, heard } = recoverMissed(checked, lines);
  const written = WHOLE_VISIT.reduce(
    (all, pass) => pass(all, lines),
    claims,
  ).map((claim) => withHearingDoubts(claim, lines, utterances));
  const toFacts = (all: Claim[]) => all.map((claim) => toFact(claim, lines));
  return {
    facts: mergeRepeats(fileByProblem(toFacts(written))),
    heard: mergeRepeats(toFacts(heard)),
  };
}
