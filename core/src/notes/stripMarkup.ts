const TAGS =
  'a|b|i|u|s|p|br|hr|em|strong|span|div|ul|ol|li|h[1-6]|code|pre|sub|sup|table|tr|td|th|pad|unk';

/** Each pattern needs the shape of markup, so "<70", "#30" and "2+" stay. */
const MARKUP: [RegExp, string][] = [
  [/^[ \t]*```.*$/gm, ''],
  [/^[ \t]*([-*_=])(?:[ \t]*\1){2,}[ \t]*$/gm, ''],
  [/^[ \t]*#{1,6}[ \t]+(?!\d+\b(?!\.))/gm, ''],
  [/^[ \t]*>[ \t]+(?=[A-Za-z])/gm, ''],
  [/^[ \t]*[*•][ \t]+/gm, ''],
  [/^[ \t]*-[ \t]+(?=[A-Z*])/gm, ''],
  [new RegExp(`</?(?:${TAGS})(?:\\s+[\\w-]+="[^"]*")*\\s*/?>`, 'gi'), ''],
  [/!?\[([^\][\n]+)\]\((?:https?:|mailto:|[#/])[^)\s]*\)/g, '$1'],
  [/(?<![\w*])(\*{1,3}|_{1,3}|~~)(?=\S)([^\n]*?\S)\1(?![\w*])/g, '$2'],
  [/`+|\*{2,}/g, ''],
];

/** For generated text only: what a clinician types is never stripped. */
export function stripMarkup(text: string): string {
  return MARKUP.reduce(
    (plain, [pattern, replacement]) => plain.replace(pattern, replacement),
    text,
  ).trim();
}
