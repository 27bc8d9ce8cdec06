import { z } from 'zod';
import { ruleFile, wordsSchema } from '../../rules';

const prefixes = z.string().transform((list) => list.split(' '));
const drugs = z.array(z.string());

/** A mapping from one list of codes to another. */
const pairs = z
  .record(z.string(), prefixes)
  .transform((record) =>
    Object.entries(record).map(([from, to]) => ({ from: from.split(' '), to })),
  );

export const codingRules = ruleFile(
  'codes/coding.yaml',
  z.strictObject({
    symptoms: prefixes,
    encounters: prefixes,
    integral: pairs,
    combinations: z.array(
      z.strictObject({
        has: prefixes,
        with: prefixes.optional(),
        known: prefixes.optional(),
        drop: prefixes.default([]),
        add: z.string().optional(),
      }),
    ),
    companions: pairs,
    questions: z.record(
      z.string(),
      z.object({ text: z.string(), choices: z.record(z.string(), z.string()) }),
    ),
    longTermDrugs: z.array(
      z.object({ drugs, for: prefixes, code: z.string() }),
    ),
    plannedEncounters: z.array(
      z.object({
        words: wordsSchema,
        drugs: drugs.optional(),
        unless: prefixes.optional(),
        code: z.string(),
      }),
    ),
    drugAllergies: z.array(z.object({ drugs, code: z.string() })),
    neverTogether: pairs,
  }),
);

export function isUnder({ code }: { code: string }, list: string[]): boolean {
  return list.some((prefix) => code.startsWith(prefix));
}

export function isSymptom(row: { code: string }): boolean {
  return isUnder(row, codingRules().symptoms);
}

/** External causes, histories and encounters, as against diseases. */
export function isStatus({ code }: { code: string }): boolean {
  return code >= 'V';
}

/** An external cause, such as a dog's bite, follows the injury's own code. */
export function isCause({ code }: { code: string }): boolean {
  return /^[V-Y]/.test(code);
}

export function isDisease(row: { code: string }): boolean {
  return !isSymptom(row) && !isStatus(row);
}
