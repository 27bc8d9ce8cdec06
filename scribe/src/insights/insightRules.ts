import { z } from 'zod';
import { drugNamed } from '../drugs/lexicon';
import { isDrugClass } from '../drugs/drugTable';
import { ruleFile, wordsSchema } from '../rules';

/** V8 compiles a pattern on its first two runs, which no visit should wait for. */
const words = wordsSchema.transform((pattern) => {
  pattern.test('first');
  pattern.test('second');
  return pattern;
});

const drugOrClass = z
  .string()
  .refine(
    (name) => isDrugClass(name) || drugNamed(name)?.ingredients[0] === name,
    { error: ({ input }) => `${String(input)} is not in the drug table` },
  );
const drugs = z.array(drugOrClass);
const flag = z.boolean().default(false);
const advice = { reason: z.string(), step: z.string(), onlyNew: flag };

export const interactionRules = ruleFile(
  'insights/interactions.yaml',
  z.array(
    z.strictObject({
      a: drugs,
      b: drugs,
      alongside: drugs.optional(),
      discussed: words.optional(),
      ...advice,
    }),
  ),
);

export const drugRules = ruleFile(
  'insights/drugs.yaml',
  z.strictObject({
    allergyClasses: z.record(drugOrClass, z.string()),
    crossReactions: z.array(
      z.strictObject({ allergy: drugs, drugs, onlySevere: flag }),
    ),
    severeReactions: words,
    duplicateClasses: z.record(drugOrClass, z.string()),
    mostMilligrams: z.record(drugOrClass, z.tuple([z.number(), z.number()])),
    weeklyFrom: z.record(drugOrClass, z.number()),
    monitoring: z.array(
      z.strictObject({
        drugs,
        needs: z.string(),
        tests: z.array(z.string()),
        months: z.number(),
        atStart: flag,
        said: words,
      }),
    ),
    sideEffects: z.array(z.strictObject({ drugs, symptom: z.string(), words })),
  }),
);

export const conditionRules = ruleFile(
  'insights/conditions.yaml',
  z.strictObject({
    conditions: z.array(
      z.strictObject({
        name: z.string(),
        words,
        said: words,
        nameAsSaid: flag,
        mustBeCurrent: flag,
        inFamilyToo: flag,
        ifSuspected: flag,
        fromAge: z.number().optional(),
        against: z.array(z.strictObject({ drugs, ...advice })),
      }),
    ),
    kidneys: z.strictObject({
      words,
      said: words,
      stages: z.record(z.string(), z.number()),
      unstaged: z.number(),
      against: z.array(z.strictObject({ drugs, below: z.number(), ...advice })),
    }),
    children: z.array(z.strictObject({ drugs, under: z.number(), ...advice })),
  }),
);

export const findingRules = ruleFile(
  'insights/findings.yaml',
  z.strictObject({
    redFlags: z.array(
      z.strictObject({
        name: z.string(),
        words,
        alongside: words.optional(),
        drugs: drugs.optional(),
        addressed: words,
        step: z.string(),
      }),
    ),
    familyScreening: z.array(
      z.strictObject({
        words,
        byAge: z.number().optional(),
        anyRelative: flag,
        addressed: words,
        step: z.string(),
      }),
    ),
    cost: z.strictObject({ words, skipping: words, addressed: words }),
    questions: z.strictObject({ words, answers: words }),
    anyTest: words,
    abnormalResults: z.record(z.string(), words),
    worthNotingFrom: z.record(z.string(), z.array(z.number())),
  }),
);
