import type { Terminology } from '../codes/terminology';
import type { DrugName } from '../drugs/drugTable';
import { isDrugWord, isOrdinaryWord, isOtherDrug } from '../drugs/realWords';
import { milligramsIn } from '../drugs/strength';
import type { DrugAction } from '../note/reading/drugActions';
import type { Flag } from './insight';
import { productNamed } from './takenDrugs';

/** A brand that only RxNorm knows is checked by the ingredients that we know. */
export function identifyDrug(
  name: string,
  { imported }: Terminology,
): DrugName | undefined {
  const parts = imported.drugNamed(name)?.parts.split(' ') ?? [];
  const ingredients = parts.flatMap((code) =>
    imported.drugsMadeOf(code).filter((row) => row.code === code),
  );
  const product = productNamed(
    ingredients.map(({ label }) => label).join(', '),
  );
  return product && { ...product, name, kind: 'brand' };
}

/** Silence on a drug must never be taken for its having been checked. */
export function unlistedDrugs(
  drugs: DrugAction[],
  terminology: Terminology,
): Flag[] {
  return drugs.flatMap(({ drug, name, dose, fact }): Flag | [] => {
    if (drug || identifyDrug(name, terminology)) return [];
    const word = name
      .toLowerCase()
      .match(/[a-z]{5,}/g)
      ?.find(
        (it) => isOtherDrug(it) || !(isOrdinaryWord(it) || isDrugWord(it)),
      );
    // A name may be misheard as real words, which its dose then gives away.
    if (!word && milligramsIn(dose ?? '').length === 0) return [];
    const isReal = !!word && (isOtherDrug(word) || terminology.knowsWord(word));
    return {
      kind: 'unknownDrug',
      severity: 'info',
      subject: name.toLowerCase(),
      text: isReal
        ? `"${name}" is outside Chartwren's drug rules and was not checked; check its interactions yourself.`
        : `"${name}" is not a known drug name and may be misheard, so it has no code and was not checked; confirm the name.`,
      sources: [fact],
    };
  });
}
