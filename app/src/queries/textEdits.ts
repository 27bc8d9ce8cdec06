import type { TextEdit } from '@chartwren/core';

/** Two edits in a row are the later text, built on what the earlier one was. */
export function mergeEdits<Input extends { body: TextEdit }>(
  earlier: Input,
  later: Input,
): Input | undefined {
  if (later.body.basedOn !== earlier.body.version) return undefined;
  return { ...later, body: { ...later.body, basedOn: earlier.body.basedOn } };
}
