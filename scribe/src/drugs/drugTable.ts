import { items, lazy, readTable } from '../tables';

/** One way of naming a drug, or a class of drugs. */
export interface DrugName {
  /** As it is properly written: "Tylenol", "metoprolol succinate". */
  name: string;
  kind: 'ingredient' | 'brand' | 'class';
  /** With salts folded: "metoprolol". Empty for a class. */
  ingredients: string[];
  /** Ids from drugs/classes.tsv, wider classes included. */
  classes: string[];
  /** The generic concept that it names, if RxNorm has one. */
  concept: { rxcui: string; label: string } | null;
  /** 1 is the most prescribed, 3 the least. */
  tier: number;
}

const classRows = lazy(() =>
  readTable('drugs/classes.tsv', ['id', 'wider', 'words']),
);

const widerClasses = lazy(
  () => new Map(classRows().map(({ id, wider }) => [id, items(wider)])),
);

function withWider(ids: string[]): string[] {
  const all = ids.flatMap((id) => [
    id,
    ...withWider(widerClasses().get(id) ?? []),
  ]);
  return [...new Set(all)];
}

export function isDrugClass(id: string): boolean {
  return widerClasses().has(id);
}

const FORM = / \((.+)\)/;

function productNames(): DrugName[] {
  const rows = readTable('drugs/drugs.tsv', [
    'name',
    'rxcui',
    'tier',
    'classes',
    'others',
    'label',
  ]);
  const byName = new Map(rows.map((row) => [row.name, row]));
  return rows.flatMap((row) => {
    const ingredients = row.name.replace(FORM, '').split(' / ');
    const parts = ingredients.flatMap((part) => byName.get(part) ?? []);
    const coded = FORM.test(row.name) && !row.rxcui ? parts[0] : row;
    const drug = {
      ingredients,
      classes: withWider([row, ...parts].flatMap((it) => items(it.classes))),
      concept: coded?.rxcui
        ? {
            rxcui: coded.rxcui,
            label: coded.label || coded.name.replace(FORM, ' $1'),
          }
        : null,
      tier: Number(row.tier),
    };
    const names = [row.name.replace(FORM, ' $1'), ...items(row.others)];
    return names.map((name, at): DrugName => {
      const isBrand = at > 0 && /^[A-Z]/.test(name);
      return { ...drug, name, kind: isBrand ? 'brand' : 'ingredient' };
    });
  });
}

function classNames(): DrugName[] {
  return classRows().flatMap(({ id, words }) =>
    items(words).map((name): DrugName => ({
      name,
      kind: 'class',
      ingredients: [],
      classes: withWider([id]),
      concept: null,
      tier: 2,
    })),
  );
}

export const drugNames = lazy(() => [...classNames(), ...productNames()]);

/** `group` lists ingredients and class ids, as rule files do. */
export function isAmong(drug: DrugName, group: string[]): boolean {
  return group.some(
    (name) => drug.ingredients.includes(name) || drug.classes.includes(name),
  );
}
