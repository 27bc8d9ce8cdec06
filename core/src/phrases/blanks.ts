const BLANK = /\*{3,}/g;

/** The `***` blanks that are left to fill in. */
export function findBlanks(text: string): { start: number; end: number }[] {
  return [...text.matchAll(BLANK)].map(({ 0: stars, index }) => ({
    start: index,
    end: index + stars.length,
  }));
}

export function countBlanks(text: string): number {
  return findBlanks(text).length;
}
