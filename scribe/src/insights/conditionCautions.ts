import { isAmong } from '../drugs/drugTable';
import { drugKey } from '../note/reading/currentDrugs';
import { capitalised } from '../text/words';
import { wasWeighed } from './discussed';
import { withSource, type Flag, type Sourced } from './insight';
import { conditionRules } from './insightRules';
import { findStated, recordedStatements, type Patient } from './patient';
import { spokenOfPatient } from './spokenOfPatient';

interface Rule {
  drugs: string[];
  reason: string;
  step: string;
  onlyNew: boolean;
}

/** A state of the patient's, with the drugs that it speaks against. */
interface Hazard extends Sourced {
  id: string;
  /** It follows the drug's name: "with heart failure". */
  wording: string;
  said?: RegExp;
  against: Rule[];
}

function findSpoken(patient: Patient, words: RegExp, mustBeCurrent: boolean) {
  const spoken = spokenOfPatient(patient, words).filter(
    ({ text }) => !patient.reading.isStruckOff(text),
  );
  return findStated(spoken, words, { mustBeCurrent, mustBeSure: true });
}

function inSentence(name: string): string {
  return /[A-Z]{2}/.test(name) ? name : name.toLowerCase();
}

function conditionHazards(patient: Patient): Hazard[] {
  const { statements, reading, history, age } = patient;
  const family = [
    ...reading.family.map(({ fact }) => fact),
    ...recordedStatements(history.familyHistory),
  ];
  return conditionRules().conditions.flatMap((rule) => {
    const { name, words, said, against, mustBeCurrent, inFamilyToo } = rule;
    const found =
      findStated(inFamilyToo ? [...statements, ...family] : statements, words, {
        mustBeCurrent,
        ofAnyone: inFamilyToo,
      }) ?? findSpoken(patient, words, mustBeCurrent);
    const suspected =
      rule.ifSuspected &&
      reading.problems.find(
        (problem) => problem.status === 'suspected' && words.test(problem.name),
      );
    if (suspected && !found) {
      const wording = `with suspected ${inSentence(suspected.name)}`;
      return { evidence: suspected.evidence, id: name, wording, said, against };
    }
    if (!found || (age ?? 0) < (rule.fromAge ?? 0)) return [];
    const asSaid = inSentence(found.said);
    const wording = `with ${withSource(rule.nameAsSaid ? asSaid : name, found)}`;
    return { ...found, id: name, wording, said, against };
  });
}

function kidneyFunction(patient: Patient) {
  const { statements, results } = patient;
  const { words, stages, unstaged } = conditionRules().kidneys;
  const measured = results.find(({ test }) => test === 'egfr');
  const [value] = measured?.result.values ?? [];
  if (measured && value !== undefined) {
    const name = `reduced kidney function (eGFR ${Math.round(value)})`;
    return { source: measured, egfr: value, name };
  }
  const staged = statements.filter(({ text }) =>
    /stage|dialysis|ESRD/i.test(text),
  );
  const stated =
    findStated([...staged, ...statements], words) ??
    findSpoken(patient, words, false);
  if (!stated) return undefined;
  const stage = /dialysis|ESRD|end.stage/i.test(stated.text)
    ? '5'
    : /stage (\d[ab]?)/i.exec(stated.text)?.[1]?.toLowerCase();
  const name = `${stage ? `stage ${stage} ` : ''}kidney disease`;
  // Patients are told their eGFR as a percentage.
  const percent = /\b(\d\d)%/.exec(stated.text)?.[1];
  const egfr =
    stages[stage ?? ''] ?? Math.min(unstaged, Number(percent ?? unstaged));
  return { source: stated, egfr, name };
}

function kidneyHazards(patient: Patient): Hazard[] {
  const { said, against } = conditionRules().kidneys;
  const kidneys = kidneyFunction(patient);
  if (!kidneys) return [];
  return [
    {
      ...kidneys.source,
      id: 'kidneys',
      wording: `with ${withSource(kidneys.name, kidneys.source)}`,
      said,
      against: against.filter(({ below }) => kidneys.egfr < below),
    },
  ];
}

function ageHazards({ age }: Patient): Hazard[] {
  if (age === undefined) return [];
  const against = conditionRules().children.filter(({ under }) => age < under);
  return [{ id: 'age', wording: `at age ${age}`, against, evidence: [] }];
}

/** A drug against a condition, pregnancy, kidney function or a child's age. */
export function conditionCautions(patient: Patient): Flag[] {
  const systemic = patient.drugs.filter(({ isLocal }) => !isLocal);
  if (systemic.length === 0) return [];
  const hazards = [conditionHazards, kidneyHazards, ageHazards].flatMap(
    (find) => find(patient),
  );
  return hazards.flatMap((hazard) =>
    systemic.flatMap((taken): Flag | [] => {
      const rule = hazard.against.find(
        ({ drugs, onlyNew }) =>
          isAmong(taken.drug, drugs) && (taken.isNew || !onlyNew),
      );
      const namesIt = (text: string) => hazard.said?.test(text) ?? false;
      if (!rule || wasWeighed(patient, taken, namesIt)) return [];
      const name = capitalised(withSource(taken.name, taken));
      return {
        kind: 'condition',
        severity: 'caution',
        subject: `${drugKey(taken.drug)} ${hazard.id}`,
        text: `${name} ${hazard.wording} ${rule.reason}; ${rule.step}.`,
        sources: [hazard, taken],
      };
    }),
  );
}
