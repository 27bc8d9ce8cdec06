import { PALETTES, TINTS } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_ON_GROUND = [
  ...Object.entries(TINTS),
  ...['ink', ...Object.keys(TINTS)].flatMap((text) =>
    ['page', 'card', 'well'].map((ground) => [text, ground]),
  ),
  ['onAction', 'action'],
  ['onAction', 'bad'],
];

test.each(['light', 'dark'])('all %s text has a contrast of 4.5', (theme) => {
  const colours = PALETTES[theme];
  const faint = TEXT_ON_GROUND.filter(
    ([text, ground]) => contrast(colours[text], colours[ground]) < 4.5,
  );
  expect(faint).toEqual([]);
});
