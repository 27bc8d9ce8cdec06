import { readSettings, SETTING_NAMES } from '@chartwren/server/settings';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';

const read = (file) => readFileSync(file, 'utf8');
const rows = [
  ...read('docs/operating.md').matchAll(/^\| `(CHARTWREN_\w+)` +\|([^|]*)/gm),
];

test("the manual's table has every setting, and no other", () => {
  expect(rows.map(([, name]) => name).sort()).toEqual(SETTING_NAMES.toSorted());
});

test('each number that it gives as a default is the default', () => {
  const stated = rows
    .map(([, name, cell]) => [name, /`([\d.]+)`/.exec(cell)?.[1]])
    .filter(([, value]) => value);
  expect(stated).not.toEqual([]);
  expect(readSettings(Object.fromEntries(stated))).toEqual(readSettings({}));
});

test('the sample settings are valid as they come, and with every line turned on', () => {
  const sample = read('deploy/chartwren.env');
  for (const text of [sample, sample.replace(/^#(?=CHARTWREN)/gm, '')]) {
    const env = parseEnv(text);
    expect(SETTING_NAMES).toEqual(expect.arrayContaining(Object.keys(env)));
    expect(readSettings(env).dataFolder).toBe('/var/lib/chartwren/data');
  }
});
