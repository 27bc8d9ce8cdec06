import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { lazy } from '../tables';
import { drugNames, type DrugName } from './drugTable';

/** Spellings that sound the same, which a recogniser picks between freely. */
const RESPELLINGS: [RegExp, string][] = [
  [/[^a-z]/g, ''],
  [/ph/g, 'f'],
  [/th/g, 't'],
  [/^x|z|c(?=[eiy])/g, 's'],
  [/x/g, 'ks'],
  [/qu/g, 'kw'],
  [/ch(?=[lr])|ck|c/g, 'k'],
  [/y|ee|ea/g, 'i'],
  [/oo|eu/g, 'u'],
  [/(.)\1/g, '$1'],
  [/e$/, ''],
];

/** Vowels go wrong or trade places with an "r", and a closing "l" is heard as "o". */
const CONFUSIONS: [RegExp, string][] = [
  [/ow?$/, 'al'],
  [/[aeiou]+/g, 'a'],
  [/(?<=.)a?ra?/g, 'ra'],
  [/b/g, 'v'],
  [/d/g, 't'],
];

/** A word's opening is heard best, so each letter of it that agrees counts. */
const OPENING = { letters: 6, bonus: 0.022 };
/** A rare drug must be heard almost exactly; a common one may be further off. */
const TIER_BONUS = [0, 0.15, 0.06, -0.06];
const CHART_BONUS = 0.06;
/** Two different drugs this close in score cannot be told apart. */
const MARGIN = 0.04;

interface Shape {
  spelling: string;
  /** With the sounds that are most often confused made alike. */
  rhythm: string;
  sound: string;
}

function respelled(word: string, changes: [RegExp, string][]): string {
  return changes.reduce((text, [from, to]) => text.replace(from, to), word);
}

function shapeOf(name: string): Shape {
  const spelling = respelled(name.toLowerCase(), RESPELLINGS);
  return {
    spelling,
    rhythm: respelled(spelling, CONFUSIONS),
    sound: doubleMetaphone(spelling)[0],
  };
}

function similarity(a: string, b: string): number {
  return 1 - distance(a, b) / Math.max(a.length, b.length, 1);
}

function likenessOf(a: Shape, b: Shape): number {
  const total =
    2 * similarity(a.spelling, b.spelling) +
    similarity(a.rhythm, b.rhythm) +
    similarity(a.sound, b.sound);
  return total / 4;
}

function sharedOpening(a: Shape, b: Shape): number {
  const opening = [...a.rhythm.slice(0, OPENING.letters)];
  const differs = opening.findIndex((letter, at) => b.rhythm[at] !== letter);
  return differs < 0 ? opening.length : differs;
}

const targets = lazy(() =>
  drugNames()
    .filter(({ name }) => /^[a-z]{5,}$/i.test(name))
    .map((drug) => ({ drug, shape: shapeOf(drug.name) })),
);

function identity({ ingredients, classes }: DrugName): string {
  return (ingredients.length ? ingredients : classes).join();
}

export interface SoundAlike {
  drug: DrugName;
  /** 1 when it is spelled as it sounds. */
  likeness: number;
  /** Likeness, raised for a like opening, for a common drug and for one in the chart. */
  score: number;
  /** It differs only in the sounds that a recogniser confuses. */
  hasSameRhythm: boolean;
}

/** The one drug that sounds most like `heard`, unless another comes close. */
export function closestDrug(
  heard: string,
  chart: ReadonlySet<string>,
): SoundAlike | undefined {
  const heardShape = shapeOf(heard);
  const ranked = targets()
    .filter(
      ({ shape }) =>
        Math.abs(shape.spelling.length - heardShape.spelling.length) <= 4,
    )
    .map(({ drug, shape }) => {
      const likeness = likenessOf(heardShape, shape);
      const charted = drug.ingredients.some((part) => chart.has(part));
      const bonus =
        sharedOpening(heardShape, shape) * OPENING.bonus +
        (TIER_BONUS[drug.tier] ?? 0) +
        (charted ? CHART_BONUS : 0);
      const hasSameRhythm = shape.rhythm === heardShape.rhythm;
      return { drug, likeness, score: likeness + bonus, hasSameRhythm };
    })
    .sort((a, b) => b.score - a.score);
  const [best] = ranked;
  if (!best) return undefined;
  const hasRival = ranked.some(
    ({ drug, score, likeness }) =>
      (best.score - score < MARGIN || likeness > best.likeness - MARGIN) &&
      identity(drug) !== identity(best.drug),
  );
  if (!hasRival) return best;
  // Frequency never outweighs a name that is spelled just as it sounds.
  return ranked.find(({ likeness }) => likeness === 1);
}
