import { drugNames } from '../../drugs/drugTable';
import { lazy, readTable } from '../../tables';
import type { Row } from './diagnosisTable';

/** The RxNorm release that the starter tables were checked against. */
export const STARTER_RELEASE = '2026-07-06';

export const starterProducts = lazy((): Row[] =>
  readTable('drugs/products.tsv', ['code', 'label']),
);

export const starterDrugs = lazy((): Row[] => {
  const concepts = drugNames().flatMap(({ concept }) => concept ?? []);
  const labels = new Map(concepts.map(({ rxcui, label }) => [rxcui, label]));
  const ingredients = [...labels].map(([code, label]) => ({ code, label }));
  return [...ingredients, ...starterProducts()];
});
