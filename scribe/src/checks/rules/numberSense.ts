import { around, textIn } from '../talk/passage';
import type { Check } from './fault';

const TREND =
  /(?<![\d/.-])(\d+(?:\.\d+)?)%?(?: today)?,? (up|down) from (\d+(?:\.\d+)?)(?![\d/-])/;

/** "7.8, down from 7.5" has its direction wrong, or its values swapped. */
export const checkTrend: Check = ({ text }) => {
  const [, now, direction, before] = TREND.exec(text) ?? [];
  if (!direction || Number(now) > Number(before) === (direction === 'up'))
    return undefined;
  return { doubt: `${now} is not ${direction} from ${before}.` };
};

/** "42 years", said of how long, is no age. */
export const checkAge: Check = (finding, lines) => {
  const age = /^(\d+)-year-old\.$/.exec(finding.text)?.[1];
  const talk = age ? textIn(lines, around(finding, 2, 0)) : '';
  return talk.includes(`${age} years`) && !/\b(?:old|age)\b/i.test(talk)
    ? { doubt: 'This was not heard as an age.', mend: [] }
    : undefined;
};
