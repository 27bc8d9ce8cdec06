/** Words that turn a statement into another, by what they make of it. */
const TURNS: Record<string, RegExp> = {
  no: /\b(?:no|not|never|without|denies|cannot|unable|against)\b/i,
  ended: /\b(?:former|quit|used to|(?<!on and )off(?! and on))\b/i,
  possible: /\b(?:possibl[ey]|suspected)\b/i,
  unlikely: /\bunlikely\b/i,
  wanted: /\b(?:(?:over)?due for|needs|wants)\b/i,
  declined: /\bdeclined\b/i,
  if: /\bif\b/i,
  consider: /\bconsider\b/i,
  avoid: /\bavoid\b/i,
};
/** Words that only narrow it. */
const NARROWING =
  /\b(?:(?:twice|times) daily|twice|once|daily|evening|before|after|until|next|above|below|complete|as needed|unsure)\b/g;

/** What `ideasOf` passes over in a text, though it changes what is stated. */
export function stanceOf(text: string): Set<string> {
  return new Set([
    ...Object.entries(TURNS).flatMap(([turn, words]) =>
      words.test(text) ? turn : [],
    ),
    ...(text.toLowerCase().match(NARROWING) ?? []),
  ]);
}

export function isTurn(stance: string): boolean {
  return stance in TURNS;
}
