import {
  countSchema,
  factSchema,
  noteSchema,
  utteranceSchema,
} from '@chartwren/core';
import { findingsOf, type Reader } from '@chartwren/scribe/findings/step';
import { draftNote } from '@chartwren/scribe/note/draftNote';
import type { Listener } from '@chartwren/scribe/speech/step';
import type { StepInput, StepKind, StepOutput } from './steps';

export interface Models {
  listener: Listener;
  reader: Reader;
}

const utterancesSchema = utteranceSchema.array();
const findingsSchema = factSchema
  .omit({ evidence: true })
  .extend({ first: countSchema, last: countSchema })
  .array();

/** A long step calls this to show that it has not hung, and ends if it throws. */
type OnAlive = () => void;

/** Runs steps in this process. Junk is never stored, or Retry would reuse it. */
export function runStepsOn({ listener, reader }: Models) {
  const steps: {
    [K in StepKind]: (
      input: StepInput<K>,
      onAlive?: OnAlive,
    ) => Promise<StepOutput<K>>;
  } = {
    speech: async (input, onAlive) => {
      const output = await listener.step(input, onAlive);
      utterancesSchema.parse(output.utterances);
      return output;
    },
    findings: async (input) => {
      const output = await reader.step(input);
      findingsSchema.parse(findingsOf(output.readings));
      return output;
    },
    draft: (input) => Promise.resolve(noteSchema.parse(draftNote(input))),
  };
  return async <K extends StepKind>(
    kind: K,
    input: StepInput<K>,
    onAlive?: OnAlive,
  ): Promise<StepOutput<K>> => steps[kind](input, onAlive);
}
