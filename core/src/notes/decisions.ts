import { z } from 'zod';
import { idSchema } from '../fields';
import {
  codeEntrySchema,
  codeSuggestionSchema,
  insightSchema,
  suggestCode,
  type CodeEntry,
  type CodeSuggestion,
  type Suggestions,
} from './suggestions';

/** Everything a clinician can do to a draft's codes and insights. */
export const decisionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('code'),
    id: idSchema,
    state: codeSuggestionSchema.shape.state,
  }),
  z.object({
    type: z.literal('insight'),
    id: idSchema,
    state: insightSchema.shape.state,
  }),
  z.object({
    type: z.literal('answer'),
    id: idSchema,
    code: codeEntrySchema.shape.code,
  }),
  codeEntrySchema.extend({
    type: z.literal('addCode'),
    /** Shown until the server answers, which takes the label from its table. */
    label: z.string().max(4000).default(''),
  }),
]);
export type Decision = z.infer<typeof decisionSchema>;

function withAnswer(
  codes: CodeSuggestion[],
  id: string,
  answer: string,
): CodeSuggestion[] {
  const asked = codes.find((code) => code.id === id);
  const choice = asked?.question?.choices.find(({ code }) => code === answer);
  if (!asked || !choice) return codes;
  const { code, label } = choice;
  return codes
    .filter((other) => other === asked || other.code !== code)
    .map((other) =>
      other === asked
        ? { ...asked, code, label, origin: 'chosen', state: 'accepted' }
        : other,
    );
}

function withCode(codes: CodeSuggestion[], entry: CodeEntry): CodeSuggestion[] {
  const listed = codes.find(
    ({ system, code }) => system === entry.system && code === entry.code,
  );
  if (listed) {
    return codes.map((code) =>
      code === listed ? { ...code, state: 'accepted' } : code,
    );
  }
  const added = suggestCode(entry, []);
  // An answered suggestion keeps the id of the code that it began as.
  const id = `added-${added.id}`;
  return [...codes, { ...added, id, origin: 'added', state: 'accepted' }];
}

/**
 * Pure, so the app can replay it offline. A decision on something that an
 * edit has since removed changes nothing.
 */
export function applyDecision<T extends Suggestions>(
  visit: T,
  decision: Decision,
): T {
  const { codes, insights } = visit;
  switch (decision.type) {
    case 'code':
      return { ...visit, codes: withState(codes, decision) };
    case 'insight':
      return { ...visit, insights: withState(insights, decision) };
    case 'answer':
      return { ...visit, codes: withAnswer(codes, decision.id, decision.code) };
    case 'addCode':
      return { ...visit, codes: withCode(codes, decision) };
  }
}

function withState<T extends { id: string; state: string }>(
  items: T[],
  { id, state }: Pick<T, 'id' | 'state'>,
): T[] {
  return items.map((item) => (item.id === id ? { ...item, state } : item));
}
