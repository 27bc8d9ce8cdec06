import type { CodeSuggestion } from '@chartwren/core';

const BASIS_GONE =
  'The note no longer supports this code. Reject it, or add its reason to the note.';

function withDecision(
  fresh: CodeSuggestion,
  earlier: CodeSuggestion,
): CodeSuggestion {
  const { id, state, origin, code, label } = earlier;
  return { ...fresh, id, state, origin, code, label };
}

/** An answered question still stands for the code that asked it. */
function isSame(fresh: CodeSuggestion, earlier: CodeSuggestion): boolean {
  return (
    fresh.id === earlier.id ||
    (fresh.system === earlier.system && fresh.code === earlier.code)
  );
}

/**
 * Carries the clinician's decisions over to fresh suggestions. An accepted code
 * never vanishes: if the note has lost its basis, it stays with a warning.
 */
export function keepCodeDecisions(
  fresh: CodeSuggestion[],
  previous: CodeSuggestion[],
): CodeSuggestion[] {
  const decided = previous.filter(
    ({ state, origin }) => state !== 'suggested' || origin,
  );
  const renewed = fresh.map((code) => {
    const earlier = decided.find((other) => isSame(code, other));
    return earlier ? withDecision(code, earlier) : code;
  });
  const orphans = decided
    .filter((earlier) => !fresh.some((code) => isSame(code, earlier)))
    .map((earlier) => {
      const isDoubtful =
        earlier.state === 'accepted' && earlier.origin !== 'added';
      return { ...earlier, warning: isDoubtful ? BASIS_GONE : undefined };
    });
  const all = [...renewed, ...orphans];
  return [...new Map(all.map((code) => [code.id, code])).values()];
}
