import { evidenceOf } from '../../note/reading/problems';
import type { DiagnosisTable } from '../tables/diagnosisTable';
import { distinctCodes, type Coded } from './coded';
import { codingRules, isStatus, isSymptom, isUnder } from './codingRules';
import { sideOfTitle } from './titles';
import { regionOf, wordsOf } from './vocabulary';

type Combination = ReturnType<typeof codingRules>['combinations'][number];

function combined(
  codes: Coded[],
  rule: Combination,
  { known, table }: { known: Coded[]; table: DiagnosisTable },
): Coded[] {
  const first = codes.find((coded) => isUnder(coded, rule.has));
  const partners = rule.known ? [...codes, ...known] : codes;
  const partner = partners.find((coded) =>
    isUnder(coded, rule.known ?? rule.with ?? rule.has),
  );
  const row = rule.add ? table.row(rule.add) : undefined;
  if (!first || !partner || (rule.add && !row)) return codes;
  const basis = [...new Set([first.basis, partner.basis])].join('; ');
  const added = row && {
    ...row,
    basis,
    evidence: evidenceOf([first, partner]),
  };
  const at = codes.findIndex((coded) => coded === first || coded === partner);
  const all = [...(added ? codes.toSpliced(at, 0, added) : codes), partner];
  return distinctCodes(all.filter((coded) => !isUnder(coded, rule.drop)));
}

function withCompanions(codes: Coded[], table: DiagnosisTable): Coded[] {
  return codes.flatMap((coded) => {
    const { basis, evidence } = coded;
    const companions = codingRules()
      .companions.filter(({ from }) => isUnder(coded, from))
      .flatMap(({ to }) => to)
      .filter((code) => !codes.some((it) => isUnder(it, [code.slice(0, 3)])))
      .flatMap((code) => table.row(code) ?? []);
    return [coded, ...companions.map((row) => ({ ...row, basis, evidence }))];
  });
}

function isOfSamePart(symptom: Coded, disease: Coded): boolean {
  const sides = new Set([symptom, disease].map((it) => sideOfTitle(it.label)));
  if (sides.has('left') && sides.has('right')) return false;
  const region = regionOf(wordsOf(symptom.label));
  return (
    /^(?:[MS]|R22)/.test(symptom.code) &&
    /^(?:[LMST]|G5|I8)/.test(disease.code) &&
    wordsOf(`${disease.label} ${disease.basis}`).some((it) => region.has(it))
  );
}

function explains(disease: Coded, symptom: Coded): boolean {
  if (disease.code === symptom.code || isStatus(disease)) return false;
  const isListed = codingRules().integral.some(
    ({ from, to }) => isUnder(symptom, from) && isUnder(disease, to),
  );
  if (isSymptom(disease)) return false;
  return isListed || (isSymptom(symptom) && isOfSamePart(symptom, disease));
}

/** "Knee pain" adds nothing to "right knee pain". */
function isVaguer(vague: Coded, precise: Coded): boolean {
  const asked = codingRules().questions[vague.code]?.choices ?? {};
  const sides = vague.question?.choices.map(({ code }) => code) ?? [];
  return [...Object.values(asked), ...sides].includes(precise.code);
}

/** Applies combination codes, and drops what another code already says. */
export function combine(
  codes: Coded[],
  known: Coded[],
  table: DiagnosisTable,
): Coded[] {
  const joined = codingRules().combinations.reduce(
    (current, rule) => combined(current, rule, { known, table }),
    distinctCodes(codes),
  );
  const all = distinctCodes(withCompanions(joined, table));
  return all.filter(
    (coded) =>
      !all.some((other) => explains(other, coded) || isVaguer(coded, other)),
  );
}
