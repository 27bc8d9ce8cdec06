import { suggestCode, type CodeSuggestion } from '@chartwren/core';
import type { DrugAction } from '../note/reading/drugActions';
import { capitalised } from '../text/words';
import { spokenProduct } from './products';
import type { Row } from './tables/diagnosisTable';
import { starterProducts } from './tables/starterDrugs';
import type { Terminology } from './terminology';

/** A salt that was spoken must be the product's: succinate is not tartrate. */
function hasSpokenSalt({ label }: Row, { drug }: DrugAction): boolean {
  const [ingredient = '', other] = drug?.ingredients ?? [];
  const named = drug?.concept?.label ?? '';
  return other || !named.startsWith(`${ingredient} `)
    ? true
    : label.includes(named);
}

function productOf(taken: DrugAction, products: Row[]): Row | undefined {
  return spokenProduct(
    products.filter((row) => hasSpokenSalt(row, taken)),
    `${taken.name} ${taken.directions}`,
  );
}

function fromStarter(taken: DrugAction): Row | undefined {
  const { concept, ingredients = [] } = taken.drug ?? {};
  if (!concept) return undefined;
  const products = starterProducts().filter(({ label }) => {
    const parts = label.split(' / ').map((part) => ` ${part}`);
    return (
      parts.length === ingredients.length &&
      ingredients.every((name) => parts.some((it) => it.includes(` ${name} `)))
    );
  });
  const ingredient = { code: concept.rxcui, label: concept.label };
  return productOf(taken, products) ?? ingredient;
}

function rowFor(taken: DrugAction, terminology: Terminology): Row | undefined {
  const { imported } = terminology;
  const source = terminology.flatTable('RxNorm');
  if (Array.isArray(source)) return fromStarter(taken);
  const { drug, name } = taken;
  if (drug?.kind === 'class') return undefined;
  const named =
    (drug?.concept && imported.row(source, drug.concept.rxcui)) ??
    imported.drugNamed(drug?.name ?? name);
  if (!named?.parts) return named;
  const family = imported.drugsMadeOf(named.parts);
  const ofType = (...types: string[]) =>
    family.filter(({ type }) => types.includes(type));
  const branded = ofType('SBD').filter(({ label }) =>
    label.toLowerCase().endsWith(`[${name.toLowerCase()}]`),
  );
  return (
    productOf(taken, branded) ??
    productOf(taken, ofType('SCD')) ??
    (named.type === 'BN' ? (ofType('IN', 'MIN')[0] ?? named) : named)
  );
}

/** A product when strength and form were said; otherwise the ingredient. */
export function suggestMedications(
  drugs: DrugAction[],
  terminology: Terminology,
): CodeSuggestion[] {
  const suggestions = drugs.flatMap((taken) => {
    const row = rowFor(taken, terminology);
    if (!row) return [];
    const { code, label } = row;
    return {
      ...suggestCode({ system: 'RxNorm', code, label }, taken.fact.evidence),
      basis: capitalised(`${taken.name} ${taken.dose ?? ''}`.trim()),
    };
  });
  return [...new Map(suggestions.map((it) => [it.id, it])).values()];
}
