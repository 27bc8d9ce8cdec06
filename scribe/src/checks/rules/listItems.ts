import { listed } from '../../text/words';

const LIST =
  /\((?<aside>[^)]+)\)|^(?:Denies|Advised|Order|Reports|No history of|No family history of) (?<list>[^;()]+)(?=[.;])|^Tried (?<tried>[^;()]+?),? with(?:out)? (?:\w+ )?relief/dg;
const CLOSING_CLAUSE =
  /; |, with |(?<=, \w+) and |(?<=^(?:Order|Refer to) .+) (?:for|to) /g;
const HANGS_ON =
  /^(?:in|on|at|near|around|under|behind|with|when|after|during|the) |^(?:others|(?:any|some)one else)$/;
const BETWEEN = /,? (?:or|and) |, /g;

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
  // "Or near the eyes" says nothing without the item that it hangs on.
  const next = items.findIndex(
    (item, at) => at > place && !HANGS_ON.test(item),
  );
  const kept = items.filter((_, at) =>
    place === 0 ? next > 0 && at >= next : at !== place,
  );
  const [before, after] = [text.slice(0, start), text.slice(end)];
  if (before.endsWith('(')) {
    return (before + kept.join(', ') + after).replace(' ()', '');
  }
  return kept.length > 0
    ? before + listed(kept, / or /.test(list) ? 'or' : 'and') + after
    : undefined;
}
