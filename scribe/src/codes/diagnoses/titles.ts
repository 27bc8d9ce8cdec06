import type { Side } from '../../checks/sides';

/** The parts of a title that hold when nothing is said of them. */
const UNSPOKEN = new RegExp(
  [
    ', (?:initial|subsequent) encounter.*|, sequela$',
    String.raw`\([^)]*\)|\[[^\]]*\]`,
    '\\bwithout foreign body',
    '\\bwithout (?!aura|loss of consciousness)[^,]*',
    '\\bnot (?:intractable|elsewhere classified|specified as[^,]*)',
    '\\bunspecified (?:as|whether) [^,]*',
    '\\b(?:stage unspecified|unspecified (?:stage|severity|trimester|cause|organism))',
    '\\b(?:uncomplicated|displaced)\\b',
  ].join('|'),
  'gi',
);

/** Right heart failure is a condition of its own, and not one side's. */
const SIDE = /\b(?:right|left|bilateral)\b(?! heart| ventric| bundle)/gi;

/** What must have been said for a title to hold. */
export function spokenPart(title: string): string {
  return title.replace(UNSPOKEN, ' ');
}

export function withoutSide(title: string): string {
  return title.replace(SIDE, ' ');
}

/** Laterality has no fixed place in a code, so it is read from the title. */
export function sideOfTitle(title: string): Side | undefined {
  return title.match(SIDE)?.[0].toLowerCase() as Side | undefined;
}
