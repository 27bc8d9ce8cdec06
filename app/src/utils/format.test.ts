import { formatLength, formatTimer, initials } from './format';

test.each([
  [0, '00:00', '0 s'],
  [59.9, '00:59', '59 s'],
  [372, '06:12', '6 min 12 s'],
  [540, '09:00', '9 min'],
  [3600, '1:00:00', '1 h'],
  [7505, '2:05:05', '2 h 5 min'],
])('%d seconds read %s and %s', (seconds, timer, length) => {
  expect([formatTimer(seconds), formatLength(seconds)]).toEqual([
    timer,
    length,
  ]);
});

test.each([
  ['Dr. Rowan Ellery, MD', 'RE'],
  ['Drew', 'D'],
  ['élise van der Berg', 'ÉB'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, letters) => {
  expect(initials(name)).toBe(letters);
});
