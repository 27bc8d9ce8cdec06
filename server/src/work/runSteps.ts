import { noteSchema, utteranceSchema } from '@chartwren/core';
import type { Reader } from '@chartwren/scribe/findings/step';
import { draftNote } from '@chartwren/scribe/note/draftNote';
import type { Listener } from '@chartwren/scribe/speech/step';
import type { RunStep, StepInput, StepKind, StepOutput } from './steps';

export interface Models {
  listener: Listener;
  reader: Reader;
}

const utterancesSchema = utteranceSchema.array();

/** Runs steps in this process. What reaches a clinician is checked for form. */
export function runStepsOn({ listener, reader }: Models): RunStep {
  const steps: {
    [K in StepKind]: (input: StepInput<K>) => Promise<StepOutput<K>>;
  } = {
    speech: async (input) => {
      const output = await listener.step(input);
      utterancesSchema.parse(output.utterances);
      return output;
    },
    findings: (input) => reader.step(input),
    draft: (input) => Promise.resolve(noteSchema.parse(draftNote(input))),
  };
  return async (kind, input) => steps[kind](input);
}
