import { ChartwrenError, type ErrorCode } from '@chartwren/core';
import { StepInterrupted, type StepOutput } from './steps';

/** A step's result or error, in a form that can cross between processes. */
export type Outcome =
  | { output: StepOutput }
  | { failure: { code: ErrorCode; message: string } }
  | { interrupted: true }
  | { error: Error };

export async function outcomeOf(
  step: () => Promise<StepOutput>,
): Promise<Outcome> {
  try {
    return { output: await step() };
  } catch (error) {
    if (error instanceof StepInterrupted) return { interrupted: true };
    if (error instanceof ChartwrenError) {
      return { failure: { code: error.code, message: error.message } };
    }
    return { error: error instanceof Error ? error : new Error(String(error)) };
  }
}

export function outputOf(outcome: Outcome): StepOutput {
  if ('output' in outcome) return outcome.output;
  if ('interrupted' in outcome) throw new StepInterrupted();
  if ('error' in outcome) throw outcome.error;
  throw new ChartwrenError(outcome.failure.code, outcome.failure.message);
}
