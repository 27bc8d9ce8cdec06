import { isAmong, type DrugName } from '../drugs/drugTable';
import { findDrugs } from '../drugs/lexicon';
import type { Allergy } from '../note/reading/allergies';
import { covers, drugKey } from '../note/reading/currentDrugs';
import { capitalised } from '../text/words';
import { passagesOn } from './discussed';
import { withSource, type Flag, type Sourced } from './insight';
import { drugRules } from './insightRules';
import type { Patient } from './patient';
import type { Taken } from './takenDrugs';

/** Classes so wide that "allergic to an antibiotic" rules out none of them. */
const TOO_WIDE = ['antibiotic', 'antihypertensive', 'antidepressant'];

const OVERRULED =
  /\b(?:not (?:a |an )?(?:true |real )?allerg\w+|isn.t (?:a |an )(?:true |real )?allergy|tolerat\w+|challenge|outgr[eo]w\w*|desensiti\w+|skin test\w*)\b/i;
const CROSS_WEIGHED =
  /\b(?:cross[- ]?react\w*|related|cousin|different (?:class|family)|(?:low|small|tiny) (?:risk|chance)|allerg\w+|should be (?:fine|safe|okay))\b/i;

function isSameDrug(allergen: DrugName, drug: DrugName): boolean {
  return allergen.ingredients.some((it) => drug.ingredients.includes(it));
}

/** Codeine, not acetaminophen, is what an allergy to Tylenol #3 is to. */
function culprit(allergen: DrugName): DrugName {
  const others = allergen.ingredients.filter((it) => it !== 'acetaminophen');
  return others.length > 0 ? { ...allergen, ingredients: others } : allergen;
}

/** How the drug is tied to the allergen, and what shows that it was weighed. */
function linkOf(
  allergy: Allergy & Sourced,
  allergen: DrugName,
  { drug }: Taken,
) {
  const { allergyClasses, crossReactions, severeReactions } = drugRules();
  if (isSameDrug(allergen, drug)) {
    const isAllergy = allergy.status === 'allergy';
    // A side effect that was reported today is known to the clinician.
    return isAllergy || allergy.item
      ? { link: '', weighed: OVERRULED }
      : undefined;
  }
  // A side effect of one drug says little about the rest of its class.
  if (allergy.status === 'intolerance') return undefined;
  const shared = Object.entries(allergyClasses).find(
    ([id]) => allergen.classes.includes(id) && drug.classes.includes(id),
  );
  if (shared) return { link: `, ${shared[1]},`, weighed: OVERRULED };
  if (covers(allergen, drug) && !TOO_WIDE.includes(drugKey(allergen))) {
    return { link: '', weighed: OVERRULED };
  }
  const isSevere = severeReactions.test(allergy.reaction ?? '');
  const crosses = crossReactions.some(
    (rule) =>
      isAmong(allergen, rule.allergy) &&
      isAmong(drug, rule.drugs) &&
      (isSevere || !rule.onlySevere),
  );
  return crosses
    ? { link: ', which can cross-react,', weighed: CROSS_WEIGHED }
    : undefined;
}

export function allergyCautions(patient: Patient): Flag[] {
  const tolerated = patient.allergies
    .filter(({ status, item }) => status === 'denied' && !item)
    .flatMap(({ substance }) => findDrugs(substance));
  return patient.allergies.flatMap((allergy) => {
    const [allergen] = findDrugs(allergy.substance);
    const { status } = allergy;
    if (!allergen || status === 'denied' || status === 'noneKnown') return [];
    const reaction = allergy.reaction ? ` (${allergy.reaction})` : '';
    const stated = withSource(`${allergen.name} ${status}${reaction}`, allergy);
    return patient.drugs.flatMap((taken): Flag | [] => {
      const tie = linkOf(allergy, culprit(allergen), taken);
      const isCleared = () =>
        (!allergy.item && tolerated.some((it) => isSameDrug(it, taken.drug))) ||
        passagesOn(patient, taken).some((text) => tie?.weighed.test(text));
      if (!tie || isCleared()) return [];
      const name = capitalised(withSource(taken.name, taken));
      return {
        kind: 'allergy',
        severity: 'caution',
        subject: `${drugKey(taken.drug)} ${drugKey(allergen)}`,
        text: `${name}${tie.link} conflicts with the ${stated}; confirm the reaction or choose another drug.`,
        sources: [allergy, taken],
      };
    });
  });
}
