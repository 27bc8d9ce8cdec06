import { findDrugs } from '../../drugs/lexicon';
import { listed } from '../../text/words';
import { CONDITIONS, SYMPTOMS, termsIn } from '../terms';

const LIST =
  /\((?<aside>[^)]+)\)|^(?:Denies|Advised|Order|Reports|No history of|No family history of) (?<list>[^;()]+)(?=[.;])|^Tried (?<tried>[^;()]+?),? with(?:out)? (?:\w+ )?relief/dg;
const CLOSING_CLAUSE =
  /; |, with |(?<=, \w+) and |(?<=^(?:Order|Refer to) .+) (?:for|to) /g;
const HANGS_ON =
  /^(?:in|on|at|near|around|under|behind|with|when|after|during|the) |^(?:others|(?:any|some)one else)$/;
const BETWEEN = /,? (?:or|and) |, /g;
const GOES_ON = / (?:in|on|to|for|with|from|of (?:the|left|right|both)) /;
const SORTS = [
  [...SYMPTOMS, 'sign', ...CONDITIONS],
  ['test', 'treatment'],
];

/** "Near the eyes" says nothing alone, nor does "stools" after "blood in the urine". */
function hangsOn(head: string, item: string): boolean {
  if (HANGS_ON.test(item) || / being /.test(head)) return true;
  if (!GOES_ON.test(head) || findDrugs(item).length > 0) return false;
  const [first] = termsIn(head, ...SORTS.flat());
  const sort = SORTS.find((it) => first && it.includes(first.term.group));
  return termsIn(item, ...(sort ?? SORTS.flat())).length === 0;
}

/** The sentence without the list item, aside or closing clause at `offset`. */
export function withoutPartAt(
  text: string,
  offset: number,
): string | undefined {
  const lists = [...text.matchAll(LIST)].map(
    ({ indices }) =>
      indices?.groups?.aside ?? indices?.groups?.list ?? indices?.groups?.tried,
  );
  const [start, end] =
    lists.find((span) => span && span[0] <= offset && offset < span[1]) ?? [];
  if (start === undefined) {
    const cut = [...text.slice(0, offset).matchAll(CLOSING_CLAUSE)].at(
      -1,
    )?.index;
    return cut && !text.includes(';', offset)
      ? `${text.slice(0, cut)}.`
      : undefined;
  }
  const list = text.slice(start, end);
  const place = text.slice(start, offset).match(BETWEEN)?.length ?? 0;
  const items = list.split(BETWEEN);
  const [head = '', ...later] = items.slice(place);
  const isHead = place === 0 || !HANGS_ON.test(head);
  const next = later.findIndex((item) => !isHead || !hangsOn(head, item));
  const kept = [
    ...items.slice(0, place),
    ...(next < 0 ? [] : later.slice(next)),
  ];
  const [before, after] = [text.slice(0, start), text.slice(end)];
  if (before.endsWith('(')) {
    return (before + kept.join(', ') + after).replace(' ()', '');
  }
  return kept.length > 0
    ? before + listed(kept, / or /.test(list) ? 'or' : 'and') + after
    : undefined;
}
