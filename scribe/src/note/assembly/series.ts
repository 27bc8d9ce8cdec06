import { termsIn } from '../../checks/terms';
import { listed } from '../../text/words';
import { runsOf } from './pieces';

const LONGEST_PLAIN = 5;

/** "Cisplatin chemotherapy" and "etoposide chemotherapy" name it once. */
function withTreatmentOnce(items: string[]): string[] {
  const ending = /^\w+( \w+)$/.exec(items[0] ?? '')?.[1] ?? '';
  const isShared =
    termsIn(ending, 'treatment').length > 0 &&
    items.every((item) => item.slice(item.indexOf(' ')) === ending);
  return items.map((item, at) =>
    isShared && at < items.length - 1 ? item.slice(0, -ending.length) : item,
  );
}

/** A list, parted more strongly when its items are phrases or lists themselves. */
export function series(items: string[], joint: 'and' | 'or' = 'and'): string {
  const isPlain = items.every(
    (item) =>
      !/,| (?:and|or|for) /.test(item) &&
      item.split(' ').length <= LONGEST_PLAIN,
  );
  if (isPlain || items.length < 2)
    return listed(withTreatmentOnce(items), joint);
  const others = items.slice(0, -1);
  const mark = others.some((item) => item.includes(', ')) ? '; ' : ', ';
  const isNested =
    joint === 'and' && others.some((it) => / (?:and|or) /.test(it));
  return `${others.join(mark)}${mark}${isNested ? 'as well as' : joint} ${items.at(-1)}`;
}

/** As few parts as keep near `longest` characters, and of like length. */
export function inEvenParts<T>(
  items: T[],
  textOf: (item: T) => string,
  longest: number,
): [T, ...T[]][] {
  const lengthOf = (part: T[]) => part.map(textOf).join(', ').length;
  const whole = lengthOf(items);
  const share = whole / Math.ceil(whole / longest);
  return runsOf(
    items,
    (part, next) => lengthOf(part) + textOf(next).length / 2 <= share,
  );
}
