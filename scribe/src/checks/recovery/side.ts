import { findSides, PAIRED_PART } from '../sides';
import { around, only, textIn } from '../talk/passage';
import { answersAnother, OF_HABIT, standingSides } from '../talk/spokenSides';
import { recovered, type Recovery } from './recovered';

const REACH = 5;

/** "Which ear?" "The right." The side is kept though it stood alone. */
export const recoverSide: Recovery = ({ lines, index, claims }) => {
  const [said] = standingSides(lines, only(index));
  if (!said?.settles) return [];
  const stands =
    standingSides(lines, around(only(index), 0, REACH))[0]?.side === said.side;
  const isCharted = claims.some(({ problem, text }) =>
    findSides(`${problem ?? ''}. ${text}`).some(
      ({ side, site }) => site && side === said.side,
    ),
  );
  const span = around(only(index), REACH, 0);
  const [part, another] = new Set(
    textIn(lines, span).toLowerCase().match(PAIRED_PART),
  );
  const isAside =
    OF_HABIT.test(textIn(lines, span)) || answersAnother(lines, index);
  return stands && !isCharted && part && !another && !isAside
    ? [recovered('story', `Symptoms are in the ${said.side} ${part}.`, span)]
    : [];
};
