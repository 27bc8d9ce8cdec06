import { only } from '../talk/passage';
import {
  citing,
  clinicianStates,
  eachStatedTerm,
  namesTerm,
  recovered,
  type Heard,
  type Recovery,
} from './recovered';

const PRESSURE =
  /(?<![\d/])(?:[89]\d|[12]\d\d)\/(?:[4-9]\d|1[0-4]\d)(?![\d/]| ?m)/;
const VALUE =
  /^(?:'s)?(?: (?:is|was|of|today|here|level|came back|at|now))* (\d{1,3}(?:\.\d+)?%?(?: (?:pounds|kg))?)(?![\d/]|\.\d| (?:times|days?|weeks?|months?|years?|mg|hours?|\d))/i;
const A_TARGET =
  /\b(?:if|goal|target|under|below|above|over|want|should|home|last (?:time|visit|year)|than)\b/i;

function isWritten({ claims }: Heard, value: string): boolean {
  return claims.some(({ text }) => text.includes(value.replace(/[% ].*/, '')));
}

/** A vital sign or a result, said with its name. */
export const recoverValues = eachStatedTerm((heard, { term, start, end }) => {
  const { text, index, claims } = heard;
  const value = VALUE.exec(text.slice(end))?.[1];
  if (!value || A_TARGET.test(text.slice(0, start)) || isWritten(heard, value))
    return [];
  const isFirst = !citing(claims, index).some((claim) =>
    namesTerm(claim, term),
  );
  if (term.group === 'vital')
    return [recovered('exam', `${term.name} ${value}.`, only(index), isFirst)];
  const name = text.slice(start, end).replace(/'s$/, '');
  return term.group === 'test'
    ? [recovered('result', `${name} ${value}.`, only(index), isFirst)]
    : [];
});

/** A blood pressure is known by its shape alone. */
export const recoverPressure: Recovery = (heard) => {
  const { text, index, claims } = heard;
  const pressure = clinicianStates(heard) && PRESSURE.exec(text);
  if (
    !pressure ||
    isWritten(heard, pressure[0]) ||
    A_TARGET.test(text.slice(0, pressure.index))
  )
    return [];
  const isFirst = !claims.some(
    (claim) => claim.kind === 'exam' && PRESSURE.test(claim.text),
  );
  return [
    recovered('exam', `Blood pressure ${pressure[0]}.`, only(index), isFirst),
  ];
};
