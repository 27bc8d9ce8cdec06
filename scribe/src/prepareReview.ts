import { codingRules } from './codes/diagnoses/codingRules';
import { termsByFirstWord } from './codes/tables/starterDiagnoses';
import * as insightRules from './insights/insightRules';

/** Reads the tables and rules now, so that the first draft need not wait. */
export function prepareReview(): void {
  const tables = [
    termsByFirstWord,
    codingRules,
    ...Object.values(insightRules),
  ];
  for (const read of tables) read();
}
