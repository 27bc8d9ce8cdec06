/** Bytes from `start` up to but not including `end`. */
export interface Range {
  start: number;
  end: number;
}

export interface Span extends Range {
  covered: boolean;
}

/** Cuts `whole` into the runs that `parts` cover, and the holes between. */
export function spansOf(whole: Range, parts: Range[]): Span[] {
  const spans: Span[] = [];
  let reached = whole.start;
  const extend = (to: number, covered: boolean): void => {
    const end = Math.min(to, whole.end);
    if (end <= reached) return;
    const last = spans.at(-1);
    if (last?.covered === covered) last.end = end;
    else spans.push({ start: reached, end, covered });
    reached = end;
  };
  for (const part of parts.toSorted((a, b) => a.start - b.start)) {
    extend(part.start, false);
    extend(part.end, true);
  }
  extend(whole.end, false);
  return spans;
}

export function holesIn(whole: Range, parts: Range[]): Range[] {
  return spansOf(whole, parts)
    .filter(({ covered }) => !covered)
    .map(({ start, end }) => ({ start, end }));
}

/** The part of `bytes`, which lie at `at`, that falls within `wanted`. */
export function bytesWithin(
  wanted: Range,
  at: Range,
  bytes: Uint8Array,
): Uint8Array {
  return bytes.subarray(
    Math.max(0, wanted.start - at.start),
    Math.max(0, wanted.end - at.start),
  );
}
